import { createAdapter } from "@socket.io/redis-adapter"
import { Redis } from "ioredis"
import type { ServerContext } from "../context"
import { describeError, StartupError } from "../errors"
import type { SocketServer } from "./broadcaster"
import { startOutageMonitor } from "./outageMonitor"
import { RedisPublisher } from "./redisPublisher"

/** A connection that leaves a command unanswered for this long is replaced. */
const REPLY_TIMEOUT_MS = 5_000

/** Shares broadcasts with the other processes on `redisUrl`. Returns the function that detaches. */
export async function attachRedisAdapter(
	io: SocketServer,
	context: ServerContext,
	redisUrl: string,
): Promise<() => void> {
	const publisher = new RedisPublisher(redisUrl, REPLY_TIMEOUT_MS, context.logger)
	// ioredis does not handle the rejection of its own resubscription, so commands never expire.
	const subscriber = new Redis(redisUrl, {
		lazyConnect: true,
		socketTimeout: REPLY_TIMEOUT_MS,
		maxRetriesPerRequest: null,
	})
	const clients = [publisher, subscriber]
	let lastError: unknown
	for (const client of clients) client.on("error", (error) => (lastError = error))

	function disconnectClients(): void {
		for (const client of clients) client.disconnect()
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

	const stopOutageMonitor = startOutageMonitor(io, context, publisher, subscriber)
	return () => {
		stopOutageMonitor()
		disconnectClients()
	}
}
