import { SYNC_REQUIRED_EVENT } from "@chalkpost/protocol"
import { createAdapter } from "@socket.io/redis-adapter"
import { Redis } from "ioredis"
import type { ServerContext } from "../context"
import { describeError, StartupError } from "../errors"
import type { SocketServer } from "./broadcaster"
import { disconnectRevokedSockets } from "./revocation"

/** Shares broadcasts with the other processes on `redisUrl`. Returns the function that detaches. */
export async function attachRedisAdapter(
	io: SocketServer,
	context: ServerContext,
	redisUrl: string,
): Promise<() => void> {
	// The adapter does not handle a rejected PUBLISH, so commands are queued during an outage.
	const publisher = new Redis(redisUrl, { lazyConnect: true, maxRetriesPerRequest: null })
	const subscriber = publisher.duplicate()
	const clients = [publisher, subscriber]
	let lastError: unknown
	for (const client of clients) client.on("error", (error) => (lastError = error))

	function disconnectClients(): void {
		for (const client of clients) client.disconnect()
	}

	async function recoverFromOutage(): Promise<void> {
		// The reply follows the resubscription, so no later broadcast is missed.
		await subscriber.ping()
		io.local.emit(SYNC_REQUIRED_EVENT)
		await disconnectRevokedSockets(context, [...io.sockets.sockets.values()])
	}

	try {
		await Promise.all(clients.map((client) => client.connect()))
		io.adapter(createAdapter(publisher, subscriber))
		await subscriber.ping()
	} catch (error) {
		disconnectClients()
		throw new StartupError(
			`Cannot connect to REDIS_URL (${describeError(lastError ?? error)}). ` +
				"Start Redis, or unset REDIS_URL to run a single process.",
		)
	}

	subscriber.on("reconnecting", () => context.logger.warn("The Redis connection is down"))
	subscriber.on("ready", () => {
		recoverFromOutage().catch((error: unknown) =>
			context.logger.error({ err: error }, "Recovery from a Redis outage failed"),
		)
	})
	return disconnectClients
}
