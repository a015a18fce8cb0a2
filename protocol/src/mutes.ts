export const MUTE_DURATIONS = ["hour", "day", "week", "indefinite"] as const
export type MuteDuration = (typeof MUTE_DURATIONS)[number]

/** The `mutedUntil` value of a mute that lasts until an admin ends it. */
export const INDEFINITE_MUTE_TIMESTAMP = "9999-12-31T00:00:00.000Z"

const HOUR_MS = 3_600_000
const TIMED_MUTE_MS = { hour: HOUR_MS, day: 24 * HOUR_MS, week: 7 * 24 * HOUR_MS }

export function computeMutedUntil(duration: MuteDuration, now: Date): Date {
	return new Date(
		duration === "indefinite" ? INDEFINITE_MUTE_TIMESTAMP : now.getTime() + TIMED_MUTE_MS[duration],
	)
}

export function isMuted(mutedUntil: Date | string | null, now: Date): boolean {
	return mutedUntil !== null && new Date(mutedUntil) > now
}
