import type { User } from "@chalkpost/protocol"
import { createContext, use } from "react"
import { useStore } from "zustand"
import type { Session } from "../stores/session"

export const SessionReactContext = createContext<Session | null>(null)

export function useSession(): Session {
	const session = use(SessionReactContext)
	if (!session) throw new Error("useSession requires a SessionReactContext provider")
	return session
}

export function useUser(): User {
	return useStore(useSession().account.store, (state) => state.user)
}

export function useIsOffline(): boolean {
	return useStore(useSession().connection.store, (state) => state.status === "offline")
}

export function useIsForeground(): boolean {
	return useStore(useSession().connection.store, (state) => state.isForeground)
}
