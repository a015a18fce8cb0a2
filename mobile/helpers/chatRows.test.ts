import { afterEach, expect, test, vi } from "vitest"
import { buildChatRows } from "./chatRows"

const MESSAGES = [
	{ id: "first", sentAt: "2026-01-07T12:50:00.000Z" },
	{ id: "second", sentAt: "2026-01-07T13:10:00.000Z" },
]

/** Lists the rows from the top of the screen to the bottom. */
function listRows(timeZone, messages, entries = []) {
	vi.stubEnv("TZ", timeZone)
	const rows = buildChatRows(messages, entries)
	expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length)
	return rows.map(({ kind, key }) => (kind === "day" ? kind : key)).reverse()
}

afterEach(() => vi.unstubAllEnvs())

test("an empty chat has no separator", () => {
	expect(listRows("UTC", [])).toEqual([])
})

test("days follow the device's time zone", () => {
	expect(listRows("UTC", MESSAGES)).toEqual(["day", "first", "second"])
	expect(listRows("Australia/Sydney", MESSAGES)).toEqual(["day", "first", "day", "second"])
})

test("unsent entries come last, and only one from a later day adds a separator", () => {
	const entries = [
		{ clientId: "earlier", queuedAt: Date.parse("2026-01-06T09:00Z") },
		{ clientId: "same", queuedAt: Date.parse("2026-01-07T23:59Z") },
		{ clientId: "later", queuedAt: Date.parse("2026-01-08T00:00Z") },
	]
	expect(listRows("UTC", MESSAGES, entries).slice(2)).toEqual([
		"second",
		"earlier",
		"same",
		"day",
		"later",
	])
})
