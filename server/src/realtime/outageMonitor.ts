import { SYNC_REQUIRED_EVENT } from "@chalkpost/protocol"
import type { Redis } from "ioredis"
import type { ServerContext } from "../context"
import type { SocketServer } from "./broadcaster"
import type { RedisPublisher } from "./redisPublisher"
import { disconnectRevokedSockets } from "./revocation"

const CHECK_INTERVAL_MS = 1_000

/** Sent to the other processes by one that could not publish. */
const BROADCASTS_DROPPED_EVENT = "broadcasts:dropped"

/**
 * While broadcasts may be missing, polls the database for revoked tokens. Once they arrive again,
 * tells this process's clients to catch up. Returns the function that stops monitoring.
 */
export function startOutageMonitor(
	io: SocketServer,
	context: ServerContext,
	publisher: RedisPublisher,
	subscriber: Redis,
): () => void {
	let interruptionCount = 0
	let recoveredCount = 0

	function recordInterruption(): void {
		if (interruptionCount++ === recoveredCount)
			context.logger.warn("Redis broadcasts are interrupted")
	}

	async function checkConnections(): Promise<void> {
		if (publisher.hasDroppedMessages) {
			// If this message is dropped too, the flag is set again.
			publisher.hasDroppedMessages = false
			io.serverSideEmit(BROADCASTS_DROPPED_EVENT)
		}
		const observedCount = interruptionCount
		const isSubscribed = subscriber.status === "ready"
		// PING times out on a dead connection, and its reply follows that of a resubscription.
		if (isSubscribed) await subscriber.ping()
		if (observedCount <= recoveredCount) return
		await disconnectRevokedSockets(context, [...io.sockets.sockets.values()])
		if (!isSubscribed || observedCount <= recoveredCount) return
		recoveredCount = observedCount
		io.local.emit(SYNC_REQUIRED_EVENT)
		context.logger.info("Redis broadcasts have resumed")
	}

	subscriber.on("reconnecting", recordInterruption)
	io.on(BROADCASTS_DROPPED_EVENT, recordInterruption)
	const timer = setInterval(() => {
		checkConnections().catch((error: unknown) =>
			context.logger.error({ err: error }, "Redis outage check failed"),
		)
	}, CHECK_INTERVAL_MS)
	return () => clearInterval(timer)
}
