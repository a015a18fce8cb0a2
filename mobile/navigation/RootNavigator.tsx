import {
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native"
import { useEffect, useState, type ReactNode } from "react"
import { SWRConfig, type SWRConfiguration } from "swr"
import { useStore } from "zustand"
import { LoadingState } from "../components/ui/EmptyState"
import { theme } from "../helpers/theme"
import { useApp } from "../hooks/useApp"
import { SessionReactContext } from "../hooks/useSession"
import type { AuthState } from "../stores/client"
import { closeOverlays, showDialog } from "../stores/overlays"
import type { SignedInStackParams } from "../types/navigation"
import { subscribeToPushMessages, subscribeToRemovalNotices } from "./sessionListeners"
import { SignedInStack } from "./SignedInStack"
import { SignedOutStack } from "./SignedOutStack"

const CONTAINER_PROPS = {
	theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.colors.canvas } },
	documentTitle: { enabled: false },
}

/** A lookup can cost quota, so nothing is refetched automatically. Each session has its own cache. */
const SWR_CONFIGURATION: SWRConfiguration = {
	provider: () => new Map(),
	revalidateOnFocus: false,
	revalidateOnReconnect: false,
	shouldRetryOnError: false,
	dedupingInterval: 0,
}

function SessionNavigator({
	session,
	isNewAccount,
	isPersisted,
}: Extract<AuthState, { status: "signed_in" }>): ReactNode {
	const navigator = useNavigationContainerRef<SignedInStackParams>()
	const [isReady, setIsReady] = useState(false)

	useEffect(
		() => (isReady ? subscribeToPushMessages(session, navigator) : undefined),
		[isReady, session, navigator],
	)
	useEffect(() => subscribeToRemovalNotices(session, navigator), [session, navigator])
	useEffect(() => {
		if (!isPersisted) {
			showDialog({
				title: "This phone couldn’t save your sign-in",
				message:
					"Write down your recovery key now. You’ll need it the next time you open Chalkpost.",
			})
		}
		// An open overlay can contain this user's data.
		return closeOverlays
	}, [isPersisted])

	return (
		<SessionReactContext value={session}>
			<SWRConfig value={SWR_CONFIGURATION}>
				<NavigationContainer ref={navigator} onReady={() => setIsReady(true)} {...CONTAINER_PROPS}>
					<SignedInStack isNewAccount={isNewAccount} />
				</NavigationContainer>
			</SWRConfig>
		</SessionReactContext>
	)
}

export function RootNavigator(): ReactNode {
	const state = useStore(useApp().client.store)
	if (state.status === "loading") return <LoadingState />
	if (state.status === "signed_in") return <SessionNavigator key={state.session.token} {...state} />
	return (
		<NavigationContainer {...CONTAINER_PROPS}>
			<SignedOutStack />
		</NavigationContainer>
	)
}
