import { INDEFINITE_MUTE_TIMESTAMP } from "@chalkpost/protocol"
import dayjs from "dayjs"
import { formatCount } from "./formatting"

type Timestamp = string | number | Date

export function formatTime(timestamp: Timestamp): string {
	return dayjs(timestamp).format("HH:mm")
}

export function formatDate(timestamp: Timestamp): string {
	return dayjs(timestamp).format("D MMMM YYYY")
}

/** Counts calendar days in the device's time zone. */
function countDaysSince(timestamp: Timestamp, now: Date): number {
	return dayjs(now).startOf("day").diff(dayjs(timestamp).startOf("day"), "day")
}

export function getNextMidnight(now: Date): Date {
	return dayjs(now).add(1, "day").startOf("day").toDate()
}

export function formatDayLabel(timestamp: Timestamp, now: Date): string {
	const dayCount = countDaysSince(timestamp, now)
	if (dayCount === 0) return "Today"
	if (dayCount === 1) return "Yesterday"
	const date = dayjs(timestamp)
	return date.isSame(now, "year") ? date.format("dddd D MMMM") : formatDate(timestamp)
}

export function formatActivityTime(timestamp: Timestamp, now: Date): string {
	const dayCount = countDaysSince(timestamp, now)
	if (dayCount <= 0) return formatTime(timestamp)
	const date = dayjs(timestamp)
	if (dayCount < 7) return date.format("ddd")
	return date.format(date.isSame(now, "year") ? "D MMM" : "MMM YYYY")
}

/** Returns " until 14:30", with the date for a later day, or "" for an indefinite mute. */
export function formatMuteSuffix(mutedUntil: string, now: Date): string {
	if (mutedUntil >= INDEFINITE_MUTE_TIMESTAMP) return ""
	const end = dayjs(mutedUntil)
	return ` until ${end.format(end.isSame(now, "day") ? "HH:mm" : "D MMM, HH:mm")}`
}

/** Rounds up, so that the wait is over when the displayed time has passed. */
export function formatWaitDuration(seconds: number): string {
	if (seconds < 60) return formatCount(seconds, "second")
	if (seconds <= 3_600) return formatCount(Math.ceil(seconds / 60), "minute")
	return formatCount(Math.ceil(seconds / 3_600), "hour")
}
