import { ApiError } from "../errors"
import type { RateLimits } from "./rateLimits"

export function createRateLimitError(
	rateLimits: RateLimits,
	name: keyof RateLimits,
	retryAfterMs: number,
): ApiError {
	const { points, windowSeconds } = rateLimits[name]
	return new ApiError("rate_limited", `${name} is limited to ${points} per ${windowSeconds} s`, {
		retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / 1_000)),
	})
}
