import type { FastifyBaseLogger } from "fastify"
import { Redis } from "ioredis"

/**
 * Drops and records a message that it cannot deliver. The Redis adapter ignores the result of
 * `publish`, so a rejection would end the process, and a queue would grow throughout an outage.
 */
export class RedisPublisher extends Redis {
	/** Stays true until the reader resets it. */
	hasDroppedMessages = false
	private isFailing = false

	constructor(
		redisUrl: string,
		socketTimeout: number,
		private readonly logger: FastifyBaseLogger,
	) {
		super(redisUrl, {
			lazyConnect: true,
			socketTimeout,
			enableOfflineQueue: false,
			autoResendUnfulfilledCommands: false,
			maxRetriesPerRequest: 0,
		})
	}

	override async publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
		try {
			// Despite enableOfflineQueue, ioredis buffers PUBLISH during an unanswered handshake.
			if (this.status !== "ready") throw new Error(`The connection status is ${this.status}`)
			const receiverCount = await super.publish(channel, message)
			if (this.isFailing) this.logger.info("Redis publishing has resumed")
			this.isFailing = false
			return receiverCount
		} catch (error) {
			// Redis can quote the arguments of a refused command, and these contain message text.
			if (!this.isFailing)
				this.logger.warn({ errorType: (error as Error).name }, "Redis publishing failed")
			this.hasDroppedMessages = this.isFailing = true
			return 0
		}
	}
}
