import type { ClientDependencies } from "../services/adapters"
import type { Api } from "../services/api"
import type { Connection } from "../services/connection"
import type { UserStorage } from "../services/userStorage"
import type { Groups } from "./groups"

/** What the stores of one signed-in user share. */
export interface SessionContext {
	userId: string
	dependencies: ClientDependencies
	api: Api
	connection: Connection
	storage: UserStorage
	groups: Groups
	/** Aborts when the session ends. */
	signal: AbortSignal
}
