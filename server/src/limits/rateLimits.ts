/** At most `points` per fixed window, which starts when the first point is consumed. */
export interface RateLimit {
	points: number
	windowSeconds: number
}

const HOUR_SECONDS = 3_600
const DAY_SECONDS = 86_400

/** Counted in PostgreSQL, so they hold across processes and restarts. */
const QUOTA_LIMITS = {
	codeMissesPerAccount: { points: 50, windowSeconds: HOUR_SECONDS },
	codeMissesPerAddress: { points: 500, windowSeconds: DAY_SECONDS },
	// One subscriber can hold an IPv6 /48, which has 65,536 per-address quotas.
	codeMissesPerSitePrefix: { points: 2_000, windowSeconds: DAY_SECONDS },
	// A whole school can share one address.
	codesIssuedPerAddress: { points: 5_000, windowSeconds: DAY_SECONDS },
	codeReplacementsPerAccount: { points: 3, windowSeconds: DAY_SECONDS },
}

/** Counted in the memory of each process. */
const THROTTLE_LIMITS = {
	socketEventsPerAccount: { points: 50, windowSeconds: 10 },
	requestsPerAccount: { points: 1_200, windowSeconds: 60 },
	// Counts sign-ins and socket handshakes.
	authenticationsPerAccount: { points: 300, windowSeconds: 60 },
	uploadsPerAccount: { points: 200, windowSeconds: HOUR_SECONDS },
}

export type QuotaName = keyof typeof QUOTA_LIMITS
export type ThrottleName = keyof typeof THROTTLE_LIMITS
export type RateLimits = Record<QuotaName | ThrottleName, RateLimit>

export const DEFAULT_RATE_LIMITS: RateLimits = { ...QUOTA_LIMITS, ...THROTTLE_LIMITS }
