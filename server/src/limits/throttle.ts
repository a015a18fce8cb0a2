import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible"
import { createRateLimitError } from "./rateLimitError"
import type { RateLimits, ThrottleName } from "./rateLimits"

export interface Throttle {
	/** Rejects with `rate_limited` if `userId` has exhausted the limit `name`. */
	consumePoint(name: ThrottleName, userId: string): Promise<void>
}

export function createThrottle(rateLimits: RateLimits): Throttle {
	const limiters: Partial<Record<ThrottleName, RateLimiterMemory>> = {}
	return {
		async consumePoint(name, userId) {
			const { points, windowSeconds } = rateLimits[name]
			limiters[name] ??= new RateLimiterMemory({ points, duration: windowSeconds })
			try {
				await limiters[name].consume(userId)
			} catch (rejection) {
				if (!(rejection instanceof RateLimiterRes)) throw rejection
				throw createRateLimitError(rateLimits, name, rejection.msBeforeNext)
			}
		},
	}
}
