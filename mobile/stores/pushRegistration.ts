import { createStore, type StoreApi } from "zustand/vanilla"
import { ignoreError } from "../helpers/clientError"
import { createSerialQueue } from "../helpers/serialQueue"
import type { PushPermission } from "../services/adapters"
import type { Account } from "./account"
import type { GroupsState } from "./groups"
import type { SessionContext } from "./sessionContext"

export type PushPermissionStore = StoreApi<{ permission: PushPermission }>

function hasGroups({ groupsById }: GroupsState): boolean {
	return Object.keys(groupsById).length > 0
}

/** Tracks the OS permission, requests it once the user has a class, and registers the token. */
export function startPushRegistration(
	{ api, groups, connection, signal, dependencies: { push } }: SessionContext,
	account: Account,
): PushPermissionStore {
	const store = createStore<{ permission: PushPermission }>(() => ({ permission: "undetermined" }))
	const enqueueTask = createSerialQueue()
	let hasRequestedPermission = false
	let registeredToken: string | null = null

	async function updateRegistration(): Promise<void> {
		let permission = await push.getPermissionStatus()
		if (signal.aborted) return
		const isPermissionNeeded =
			hasGroups(groups.store.getState()) && account.store.getState().user.pushEnabled
		if (permission === "undetermined" && isPermissionNeeded && !hasRequestedPermission) {
			hasRequestedPermission = true
			permission = await push.requestPermission()
		}
		store.setState({ permission })
		const pushToken = permission === "granted" ? await push.getToken() : null
		if (!pushToken || pushToken.token === registeredToken) return
		await api.registerPushToken(pushToken)
		registeredToken = pushToken.token
	}

	// A failed registration is repeated on the next reconnect or return to the foreground.
	const refreshRegistration = (): void => void enqueueTask(updateRegistration).catch(ignoreError)

	groups.store.subscribe((state, previousState) => {
		if (hasGroups(state) && !hasGroups(previousState)) refreshRegistration()
	})
	connection.store.subscribe(refreshRegistration)
	account.store.subscribe(refreshRegistration)
	return store
}
