import NetInfo from "@react-native-community/netinfo"
import { randomUUID } from "expo-crypto"
import { AppState } from "react-native"
import type { ClientDependencies } from "../adapters"

// By default NetInfo polls a third-party URL to test internet reachability.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** The adapters whose libraries work on every platform. */
export const commonAdapters: Pick<ClientDependencies, "generateUuid" | "subscribeToDevice"> = {
	generateUuid: randomUUID,
	subscribeToDevice(listener) {
		// `isConnected` is null while the state is unknown.
		const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
			listener.onNetworkChange(isConnected !== false),
		)
		const appStateSubscription = AppState.addEventListener("change", (state) =>
			listener.onForegroundChange(state === "active"),
		)
		return () => {
			unsubscribeFromNetwork()
			appStateSubscription.remove()
		}
	},
}
