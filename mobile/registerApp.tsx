import { registerRootComponent } from "expo"
import { App } from "./App"
import type { AppDependencies } from "./services/adapters"

/** Called once by each entry point. */
export function registerApp(dependencies: AppDependencies): void {
	registerRootComponent(() => <App dependencies={dependencies} />)
}
