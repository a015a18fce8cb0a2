import type { UpdateProfileRequest, User } from "@chalkpost/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import { getFailure, ignoreError } from "../helpers/clientError"
import { createSerialQueue } from "../helpers/serialQueue"
import type { Credentials, CredentialStorage } from "../services/credentialStorage"
import type { LocalFile } from "../types/files"
import type { SessionContext } from "./sessionContext"

export type AccountState = Omit<Credentials, "token">

export interface Account {
	store: StoreApi<AccountState>
	refreshUser(): Promise<void>
	updateProfile(changes: UpdateProfileRequest): Promise<void>
	setAvatar(file: LocalFile | null): Promise<void>
	replaceCode(): Promise<void>
	/** Signs every other device out. If its outcome is unknown, `recoveryKey` stays null. */
	replaceRecoveryKey(): Promise<void>
}

export function createAccount(
	{ api, connection, signal }: SessionContext,
	credentialStorage: CredentialStorage,
	{ token, ...initialState }: Credentials,
): Account {
	const store = createStore<AccountState>(() => initialState)
	const enqueueTask = createSerialQueue()
	let requestCount = 0
	let appliedRequestIndex = 0

	async function persistState(state: AccountState): Promise<void> {
		if (!signal.aborted) await credentialStorage.writeCredentials({ ...state, token })
	}

	async function updateState(changes: Partial<AccountState>): Promise<void> {
		store.setState(changes)
		await persistState(store.getState()).catch(ignoreError)
	}

	function changeUser(sendChange: () => Promise<User>): Promise<void> {
		return enqueueTask(async () => {
			const user = await sendChange()
			appliedRequestIndex = ++requestCount
			await updateState({ user })
		})
	}

	async function refreshUser(): Promise<void> {
		const requestIndex = ++requestCount
		const user = await api.getUser()
		// A slow response must not bring back the previous code, name or plan.
		if (requestIndex < appliedRequestIndex) return
		appliedRequestIndex = requestIndex
		if (!shallow(user, store.getState().user)) await updateState({ user })
	}

	return {
		store,
		refreshUser,
		updateProfile: (changes) => changeUser(() => api.updateUser(changes)),
		setAvatar: (file) => changeUser(() => api.setAvatar(file)),
		replaceCode: () =>
			changeUser(() => api.replaceCode()).catch((error: unknown) => {
				// If only the response was lost, the displayed code is already retired.
				refreshUser().catch(ignoreError)
				throw error
			}),
		replaceRecoveryKey: () =>
			enqueueTask(async () => {
				connection.assertReachable("replaceRecoveryKey")
				// The response can be lost after the server has revoked the stored key.
				const { recoveryKey } = store.getState()
				store.setState({ recoveryKey: null })
				await persistState(store.getState()).catch((error: unknown) => {
					store.setState({ recoveryKey })
					throw error
				})
				await api.replaceRecoveryKey().then(updateState, async (error: unknown) => {
					if (getFailure(error).reason === "rate_limited") await updateState({ recoveryKey })
					throw error
				})
			}),
	}
}
