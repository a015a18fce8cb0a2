import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { parseCodeInput } from "./codeLists"
import { CODE_ALPHABET, CODE_PATTERN, findCodeProblem, normalizeCode } from "./memberCodes"

fc.configureGlobal({ seed: 1, numRuns: 500 })

const codeArbitrary = fc.stringMatching(CODE_PATTERN)

test("the alphabet is the digits and lowercase letters without 0, o, 1, l and i", () => {
	expect(CODE_ALPHABET).toBe("0123456789abcdefghijklmnopqrstuvwxyz".replace(/[0o1li]/g, ""))
})

describe("parseCodeInput", () => {
	test.each([
		"s7k2mq",
		"S7K2MQ",
		"\u200bS7K2MQ\u00a0",
		"\u202as7k2mq\u202c\n",
		"s7k2mq\ufe0f",
		"s7k 2mq",
		"s 7 k 2 m q",
		"s7k-2mq",
		"s7k\u20132mq",
		"s7k\u22122mq",
		"ｓ７ｋ２ｍｑ",
		"“s7k2mq”.",
		"Add me to your class on Chalkpost. My code is s7k2mq.",
		"My code: S7K-2MQ",
		"s7k2mq s7k2mq",
	])("finds the code in %j", (input) => {
		expect(parseCodeInput(input)).toEqual({ kind: "code", code: "s7k2mq" })
	})

	test.each([
		["s7k2m0", "0"],
		["S7K2MI", "i"],
		["S7K2Mİ", "İ"],
		["s7\u212a2mq", "\u212a"],
		["s7к2mq", "к"],
		["s7k2 m0", "0"],
		["sl", "l"],
		["s7😀", "😀"],
	])("names the invalid character of %j without correcting it", (input, character) => {
		expect(parseCodeInput(input).problem).toEqual({ kind: "invalid_character", character })
	})

	test.each([
		["57k2mq", "57k2mq", "invalid_prefix"],
		["s7k2mqq", "s7k2mqq", "too_long"],
		["s7k2-mqq", "s7k2mqq", "too_long"],
		["", "", "too_short"],
		["s7k2 m", "s7k2m", "too_short"],
		["My code is sb6tq", "sb6tq", "too_short"],
	])("reports %j as %j with problem %s", (input, code, kind) => {
		expect(parseCodeInput(input)).toEqual({ kind: "malformed", code, problem: { kind } })
	})

	test.each(["s7k2mq s3vd8n", "Amira s7k2mq\nKofi sb6tq"])("treats %j as a list", (input) => {
		expect(parseCodeInput(input)).toEqual({ kind: "list" })
	})

	test("reports every proper prefix of a code as too short", () => {
		fc.assert(
			fc.property(codeArbitrary, fc.nat(5), (code, length) => {
				const prefix = code.slice(0, length)
				const expected = { kind: "malformed", code: prefix, problem: { kind: "too_short" } }
				expect(parseCodeInput(prefix.toUpperCase())).toEqual(expected)
			}),
		)
	})
})

describe("normalizeCode", () => {
	const spellingArbitrary = fc.record({
		isUppercase: fc.boolean(),
		isFullWidth: fc.boolean(),
		padding: fc.constantFrom("", " ", "\t", "-", "\u2011", "\u00a0", "\u00ad", "\u200b", "\ufeff"),
	})

	test("restores a code from any letter case, width and padding", () => {
		const spellingsArbitrary = fc.array(spellingArbitrary, { minLength: 6, maxLength: 6 })
		fc.assert(
			fc.property(codeArbitrary, spellingsArbitrary, (code, spellings) => {
				const characters = spellings.map(({ isUppercase, isFullWidth, padding }, index) => {
					const codePoint = (isUppercase ? code.toUpperCase() : code).charCodeAt(index)
					return String.fromCharCode(codePoint + (isFullWidth ? 0xfee0 : 0)) + padding
				})
				expect(normalizeCode(characters.join(""))).toBe(code)
			}),
		)
	})

	test("is idempotent", () => {
		fc.assert(
			fc.property(fc.string({ unit: "binary" }).map(normalizeCode), (normalized) => {
				expect(normalizeCode(normalized)).toBe(normalized)
			}),
		)
	})

	test("never repairs a code with an excluded character", () => {
		const characterArbitrary = fc.constantFrom(..."0oO1lLiI")
		fc.assert(
			fc.property(codeArbitrary, fc.nat(5), characterArbitrary, (code, index, character) => {
				const mistyped = code.slice(0, index) + character + code.slice(index + 1)
				expect(findCodeProblem(normalizeCode(mistyped))).toEqual(
					index === 0
						? { kind: "invalid_prefix" }
						: { kind: "invalid_character", character: character.toLowerCase() },
				)
			}),
		)
	})
})
