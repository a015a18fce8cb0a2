import { createContext, use } from "react"
import type { AppDependencies } from "../services/adapters"
import type { Client } from "../stores/client"

interface AppContextValue {
	client: Client
	dependencies: AppDependencies
}

export const AppReactContext = createContext<AppContextValue | null>(null)

export function useApp(): AppContextValue {
	const value = use(AppReactContext)
	if (!value) throw new Error("useApp requires a AppReactContext provider")
	return value
}
