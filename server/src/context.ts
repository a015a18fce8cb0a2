import type { FastifyBaseLogger, FastifyInstance } from "fastify"
import type { CodeGenerator } from "./codes/codeGenerator"
import type { ServerConfig } from "./config"
import type { DatabaseConnection } from "./database/connection"
import type { Throttle } from "./limits/throttle"
import type { SendAccessCache } from "./messages/sendAccess"
import type { SendQueue } from "./messages/sendQueue"
import type { ReceiptVerifier } from "./plans/actions"
import type { PushSender } from "./push/pushSender"
import type { Broadcaster } from "./realtime/broadcaster"

/** Every rule reads the time from here, never from SQL's `now()`. */
export interface Clock {
	getCurrentTime(): Date
}

export const systemClock: Clock = { getCurrentTime: () => new Date() }

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
	clock: Clock
	codeGenerator: CodeGenerator
	/** If omitted, `POST /me/plan` answers `billing_unavailable`. */
	receiptVerifier?: ReceiptVerifier
	/** If omitted, no notification is sent. */
	pushSender?: PushSender
	/** Called before any hook or route is added. */
	registerPlugins?: (app: FastifyInstance) => Promise<void>
}

/** The first argument of every action. */
export interface ServerContext extends ServerDependencies, DatabaseConnection {
	config: ServerConfig
	logger: FastifyBaseLogger
	broadcaster: Broadcaster
	throttle: Throttle
	sendAccessCache: SendAccessCache
	sendQueue: SendQueue
}
