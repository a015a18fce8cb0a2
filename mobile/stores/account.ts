import type { UpdateProfileRequest, User } from "@chalkpost/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import { ClientError, ignoreError } from "../helpers/clientError"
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
	/** Signs every other device out. If it rejects after sending, `recoveryKey` stays null. */
	replaceRecoveryKey(): Promise<void>
}

export function createAccount(
	{ api, connection, signal }: SessionContext,
	credentialStorage: CredentialStorage,
	{ token, ...initialState }: Credentials,
): Account {
	const store = createStore<AccountState>(() => initialState)
	const enqueueTask = createSerialQueue()
	let changeCount = 0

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
			changeCount++
			await updateState({ user })
		})
	}

	async function refreshUser(): Promise<void> {
		const initialChangeCount = changeCount
		const user = await api.getUser()
		// A response that predates a change must not bring back the previous code or name.
		if (changeCount === initialChangeCount && !shallow(user, store.getState().user))
			await updateState({ user })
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
				if (connection.store.getState().status === "offline") {
					throw new ClientError("network", "Cannot replace the recovery key while offline")
				}
				// The response can be lost after the server has revoked the stored key.
				const { recoveryKey } = store.getState()
				store.setState({ recoveryKey: null })
				await persistState(store.getState()).catch((error: unknown) => {
					store.setState({ recoveryKey })
					throw error
				})
				await updateState(await api.replaceRecoveryKey())
			}),
	}
}
