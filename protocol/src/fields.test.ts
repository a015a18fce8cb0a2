import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
	displayNameSchema,
	groupNameSchema,
	messageTextSchema,
	recoveryKeySchema,
	subjectSchema,
} from "./fields"
import { formatRecoveryKey } from "./recoveryKeys"
import { normalizeMessageText, normalizeName } from "./text"

describe("displayNameSchema", () => {
	test.each([
		["李明", "李明"],
		["  Zoë  ", "Zoë"],
		["Amira\r\n\tHaddad", "Amira Haddad"],
		["Ko\0f\u007fi", "Kofi"],
		["\u202eMs Okafor\u202c\u2066", "Ms Okafor"],
		["علی\u200cرضا", "علی\u200cرضا"],
		["Mia 👩\u200d🔬", "Mia 👩\u200d🔬"],
	])("parses %j as %j", (input, expected) => {
		expect(displayNameSchema.parse(input)).toBe(expected)
	})

	test.each(["", " A ", "\u200b\u200b", "\u200d\u200d", "\u3164\u3164", "\u2800\u2800"])(
		"refuses %j",
		(input) => expect(displayNameSchema.safeParse(input).error.issues[0].code).toBe("too_small"),
	)
})

test.each([
	["displayNameSchema", 40, displayNameSchema],
	["groupNameSchema", 60, groupNameSchema],
	["subjectSchema", 60, subjectSchema],
	["messageTextSchema", 4_000, messageTextSchema],
])("%s accepts %i code points after trimming and never truncates", (_name, maximum, schema) => {
	const text = "😀".repeat(maximum)
	expect(schema.parse(` ${text} `)).toBe(text)
	expect(schema.safeParse(`${text}a`).error.issues[0].code).toBe("too_big")
})

test("a blank subject or message text becomes null, and a blank group name is refused", () => {
	expect(subjectSchema.parse(" \u200b")).toBeNull()
	expect(messageTextSchema.parse("\n\u200b")).toBeNull()
	expect(groupNameSchema.safeParse(" \u200b").success).toBe(false)
})

test("message text keeps tabs and line breaks and loses other control characters", () => {
	expect(messageTextSchema.parse("a\r\n\tb\0\rc\u001b")).toBe("a\n\tb\nc")
})

test.each(Object.entries({ normalizeName, normalizeMessageText }))(
	"%s is idempotent and returns text that PostgreSQL can store",
	(_name, normalizeText) => {
		const unit = fc.constantFrom(..."a é\0\t\r\n\u0085\u200b\u200d\u202e\ufeff", "\ud83d", "\ude00")
		fc.assert(
			fc.property(fc.string({ unit }).map(normalizeText), (normalized) => {
				expect(normalizeText(normalized)).toBe(normalized)
				expect(normalized.isWellFormed()).toBe(true)
				expect(normalized).not.toContain("\0")
			}),
			{ seed: 1, numRuns: 1_000 },
		)
	},
)

describe("recoveryKeySchema", () => {
	test.each([
		"abcd-efgh-jkmn-pqrs-2345",
		" ABCD EFGH JKMN\nPQRS 2345\n",
		"AbcdEfghJkmnPqrs2345",
		"“abcd–efgh–jkmn–pqrs–2345”.",
	])("accepts %j", (input) => {
		expect(formatRecoveryKey(recoveryKeySchema.parse(input))).toBe("abcd-efgh-jkmn-pqrs-2345")
	})

	test.each(["s7k2mq", "abcd-efgh-jkmn-pqrs-2340", "abcd-efgh-jkmn-pqrs-23456"])(
		"refuses %j",
		(input) => expect(recoveryKeySchema.safeParse(input).success).toBe(false),
	)
})
