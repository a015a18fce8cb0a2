import { countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { CODE_ALPHABET, CODE_PATTERN, parseCodeList } from "@chalkpost/protocol"
import fc from "fast-check"
import { expect, test } from "vitest"
import { createCodeGenerator, drawRandomCharacters, isIssuableCode } from "./codeGenerator"

test.each(["s7k2mq", "s3vd8n", "sw52kc", "s9ejr4"])("%s is issuable", (code) => {
	expect(isIssuableCode(code)).toBe(true)
})

test.each([
	["no digit", ["steven", "teresa", "thanks"]],
	["only digits", ["s23457", "t98732"]],
	["a name", ["sarah7", "sara9b", "sam234", "tanya8"]],
	["a name in digit look-alikes", ["st3v3n", "t3r35a", "s4ndr4"]],
	["an offensive word", ["sexy69", "sfuck2", "t7kkk3", "s8rape"]],
	["an offensive word in digit look-alikes", ["s3xy8h", "tw4t8c", "sh455d", "sfvck8"]],
])("a code with %s is not issuable", (_description, codes) => {
	expect(codes.filter((code) => CODE_PATTERN.test(code) && !isIssuableCode(code))).toEqual(codes)
})

test("the generator returns its first issuable draw, which a pasted list recognizes", () => {
	const drawArbitrary = fc.oneof(
		fc.stringMatching(CODE_PATTERN).map((code) => code.slice(1)),
		fc.stringMatching(/^([2-9]{5}|[a-h]{5}|[a4][s5][s5]k8)$/),
	)
	const roleArbitrary = fc.constantFrom("student", "teacher")
	fc.assert(
		fc.property(roleArbitrary, fc.array(drawArbitrary), (role, randomDraws) => {
			const draws = [...randomDraws, "7k2mq"]
			const expected = draws.map((draw) => role[0] + draw).find(isIssuableCode)
			const code = createCodeGenerator(() => draws.shift()).generateCode(role)
			expect(code).toBe(expected)
			const rows = parseCodeList(`Steven\ts23456\t${code}\nTeresa\ts23457\t${code}`)
			expect(rows).toMatchObject([{ kind: "code", code }])
		}),
		{ seed: 1, numRuns: 1_000 },
	)
})

test("drawRandomCharacters is uniform over the alphabet", () => {
	const expectedCount = 10_000
	const counts = countOccurrences([...drawRandomCharacters(expectedCount * CODE_ALPHABET.length)])
	expect(Object.keys(counts).sort().join("")).toBe(CODE_ALPHABET)
	const chiSquared = Object.values(counts).reduce(
		(sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
		0,
	)
	// A uniform source exceeds 120 with a probability near 1e-12. `byte % 31` scores about 900.
	expect(chiSquared).toBeLessThan(120)
})
