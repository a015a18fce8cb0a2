import { INDEFINITE_MUTE_TIMESTAMP } from "@chalkpost/protocol"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import {
	formatActivityTime,
	formatDayLabel,
	formatMuteSuffix,
	formatTime,
	formatWaitDuration,
	getNextMidnight,
} from "./dates"

/** Thursday 8 January, 09:00 in Sydney. */
const NOW = new Date("2026-01-07T22:00Z")

beforeEach(() => void vi.stubEnv("TZ", "Australia/Sydney"))
afterEach(() => vi.unstubAllEnvs())

test.each([
	["2026-01-07T13:10Z", "00:10", "Today", "00:10"],
	["2026-01-07T12:50Z", "23:50", "Yesterday", "Wed"],
	["2026-01-02T01:00Z", "12:00", "Friday 2 January", "Fri"],
	["2026-01-01T01:00Z", "12:00", "Thursday 1 January", "1 Jan"],
	["2025-12-31T01:00Z", "12:00", "31 December 2025", "Dec 2025"],
])("%s is %s under %j, and %j in the group list", (timestamp, time, dayLabel, activityTime) => {
	expect(formatTime(timestamp)).toBe(time)
	expect(formatDayLabel(timestamp, NOW)).toBe(dayLabel)
	expect(formatActivityTime(timestamp, NOW)).toBe(activityTime)
})

test.each([
	[23, "2026-10-04T00:00+10:00", "2026-10-05T00:00+11:00"],
	[25, "2026-04-05T00:00+11:00", "2026-04-06T00:00+10:00"],
])("a day of %i hours counts as one day", (_hourCount, start, end) => {
	expect(getNextMidnight(new Date(start))).toEqual(new Date(end))
	expect(formatDayLabel(start, new Date(Date.parse(end) - 1))).toBe("Today")
	expect(formatDayLabel(start, new Date(end))).toBe("Yesterday")
})

test.each([
	["2026-01-08T03:30:00.000Z", " until 14:30"],
	["2026-01-08T13:00:00.000Z", " until 9 Jan, 00:00"],
	[INDEFINITE_MUTE_TIMESTAMP, ""],
])("formatMuteSuffix(%s) is %j", (mutedUntil, expected) => {
	expect(formatMuteSuffix(mutedUntil, NOW)).toBe(expected)
})

test.each([
	[1, "1 second"],
	[59, "59 seconds"],
	[60, "1 minute"],
	[61, "2 minutes"],
	[3_600, "60 minutes"],
	[3_601, "2 hours"],
])("formatWaitDuration(%i) is %s", (seconds, expected) => {
	expect(formatWaitDuration(seconds)).toBe(expected)
})
