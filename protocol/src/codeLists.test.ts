import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { parseCodeList } from "./codeLists"
import { CODE_PATTERN, findCodeProblem } from "./memberCodes"

fc.configureGlobal({ seed: 1, numRuns: 500 })

const CODES = ["s7k2mq", "s3vd8n", "sw52kc"]

function summarizeRows(text) {
	return parseCodeList(text).map(({ kind, code, problem }) =>
		problem ? `${code}: ${problem.kind}` : (code ?? kind),
	)
}

describe("a list of codes", () => {
	test.each([", ", ";", "\t", " ", "\r\n", "\r", "\n\n", "\u2028", "/", "-", "，", "\u00a0"])(
		"splits at %j",
		(separator) => expect(summarizeRows(CODES.join(separator))).toEqual(CODES),
	)

	test.each(
		Object.entries({
			"mixed separators": "s7k2mq, s3vd8n; sw52kc",
			"numbers and bullets": "1. s7k2mq\n2) Sandra - s3vd8n\n• (sw52kc).",
			"typographic quotes": "“s7k2mq”„s3vd8n“«sw52kc»",
			"quoted addresses": "“amira@school.example”:“s7k2mq” 's3vd8n' 「sw52kc」",
			Markdown: "| `s7k2mq` | **s3vd8n** | _sw52kc_ |",
			JSON: JSON.stringify(CODES),
			emoji: "✔️s7k2mq 2️⃣s3vd8n sw52kc❤️",
			"text without spaces": "李明s7k2mq，コードはs3vd8nです、sw52kc",
			links: "s7k2mq https://school.example/s9ejr4 s3vd8n www.school.example/t4xw9d sw52kc",
			usernames: "ssmith2031\ts7k2mq\nstudent2024\ts3vd8n\nk.mensah14\tsw52kc",
			"student numbers": "S10234,s7k2mq\n20270114,s3vd8n\ns2345678,sw52kc",
			"student numbers in the code format": "s23456\ts7k2mq\ns23457\ts3vd8n\ns23458\tsw52kc",
			"chat timestamps": [
				"\u200e[07/01/2027, 14:32:10] Amira: my code is S7K2MQ!",
				"1/7/27, 2:35\u202fPM - +44 7700 900234: s3vd8n",
				"2027-01-07T23:45:52Z Steven (Sat 3rd): thanks, sw52kc",
			].join("\n"),
			"a repeated code": "s7k2mq\ns3vd8n\nAmira S7K2MQ\nsw52kc sw52kc",
		}),
	)("finds only the codes among %s", (_description, text) => {
		expect(summarizeRows(text)).toEqual(CODES)
	})
})

describe("rows with names", () => {
	test("looks up no name and keeps the lines without a code", () => {
		expect(
			parseCodeList('9B codes\nName;Code\n"Park, Steven";S3VD8N\nTeresa Sharma;s9ejr4'),
		).toEqual([
			{ kind: "no_code", line: "9B codes" },
			{ kind: "no_code", line: "Name;Code" },
			{ kind: "code", code: "s3vd8n", line: '"Park, Steven";S3VD8N' },
			{ kind: "code", code: "s9ejr4", line: "Teresa Sharma;s9ejr4" },
		])
	})

	test.each(["Sam\tsam234@school.example\ts7k2mq", "Sara 9B\ts7k2mq", "Sara-9B s7k2mq"])(
		"finds one code in %j",
		(text) => expect(summarizeRows(text)).toEqual(["s7k2mq"]),
	)

	test.each([
		["Amira s8p0ra", "s8p0ra", { kind: "invalid_character", character: "0" }],
		["Kofi sb6tq", "sb6tq", { kind: "too_short" }],
		["Kofi 57k2mq", "57k2mq", { kind: "invalid_prefix" }],
		["s7k2mqs3vd8n", "s7k2mqs3vd8n", { kind: "too_long" }],
		["s7k-2mq", "s7k-2mq", { kind: "invalid_character", character: "-" }],
		["Amira S7K 2MQ", "s7k 2mq", { kind: "invalid_character", character: " " }],
		["s٧k٢mq", "s٧k٢mq", { kind: "invalid_character", character: "٧" }],
	])("shows the cause for %j", (line, code, problem) => {
		expect(parseCodeList(line)).toEqual([{ kind: "malformed", code, problem, line }])
		expect(summarizeRows(`${line}, sw52kc`)).toEqual([`${code}: ${problem.kind}`, "sw52kc"])
	})

	test("keeps a line whose only candidate repeats an earlier malformed word", () => {
		expect(summarizeRows("Amira\tSet2\nKofi\tSet2")).toEqual(["set2: too_short", "no_code"])
	})

	test("treats an all-digit code as a student number only in a column beside codes", () => {
		const table = "s23456\ts7k2mq\ns23457\ts3vd8n\ns23458\t"
		expect(summarizeRows(table)).toEqual(["s7k2mq", "s3vd8n", "no_code"])
		expect(summarizeRows("s23456\ns23457, s7k2mq")).toEqual(["s23456", "s23457", "s7k2mq"])
	})
})

describe("a saved class list", () => {
	const table = [
		["Name", "Born", "Email", "Code"],
		["Park, Steven", "14/03/2012", "spark7@school.example", CODES[0]],
		["Teresa O'Shea", "2012-09-23", "tshea2@school.example", CODES[1]],
		["李明", "2 Sept 2011", "", CODES[2]],
	]
	const formatArbitrary = fc.record({
		separator: fc.constantFrom(",", ", ", ";", "\t", " | ", "   "),
		quotes: fc.constantFrom(["", ""], ['"', '"'], ["'", "'"], ["“", "”"], ['="', '"']),
		caseMethod: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
		titleRows: fc.subarray(["sep=;", "Class 9B Science", "Exported 07.01.2027 14:32"]),
		blankRowCellCounts: fc.subarray([0, 4]),
		lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
		byteOrderMark: fc.constantFrom("", "\ufeff"),
		columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
	})

	function formatTable({ separator, quotes, titleRows, columnOrder, lineEnd, ...format }) {
		const formatRow = (cells) => cells.map((cell) => quotes.join(cell)).join(separator)
		const blankRows = format.blankRowCellCounts.map((count) => separator.repeat(count))
		const lines = table.flatMap((row) => [
			formatRow(columnOrder.map((index) => row[index])),
			...blankRows,
		])
		const text = format.byteOrderMark + [...titleRows, ...lines, ""].join(lineEnd)
		return text[format.caseMethod]()
	}

	test("gives the same codes for any separator, quotes, case, title, blank rows and line end", () => {
		fc.assert(
			fc.property(formatArbitrary, (format) => {
				const headingRows = Array(format.titleRows.length + 1).fill("no_code")
				expect(summarizeRows(formatTable(format))).toEqual([...headingRows, ...CODES])
			}),
		)
	})
})

describe("properties", () => {
	const codeArbitrary = fc.stringMatching(CODE_PATTERN).filter((code) => /.(\d\D|\D\d)/.test(code))
	const nameArbitrary = fc.stringMatching(/^[STA][a-z]{1,7}( [A-Z][a-z]{1,7})?$/)
	const fragmentArbitrary = fc.oneof(
		codeArbitrary,
		fc.stringMatching(/^[st][a-z0-9]{0,7}$/),
		fc.constantFrom(" ", "\n", "\t", "-", ",", "@", "set2"),
		fc.string({ unit: "binary", maxLength: 2 }),
	)
	const textArbitrary = fc
		.array(fragmentArbitrary, { size: "medium" })
		.map((parts) => parts.join(""))

	test("returns exactly the distinct codes of named rows, in order", () => {
		fc.assert(
			fc.property(fc.array(fc.tuple(nameArbitrary, codeArbitrary)), (rows) => {
				const text = [...rows, ...rows].map((cells) => cells.join(" ")).join("\n")
				expect(summarizeRows(text)).toEqual([...new Set(rows.map(([, code]) => code))])
			}),
		)
	})

	test("never joins two words into a code", () => {
		const separatorArbitrary = fc.constantFrom(" ", "-", "\t", ",", "\n")
		const indexArbitrary = fc.integer({ min: 1, max: 5 })
		fc.assert(
			fc.property(codeArbitrary, indexArbitrary, separatorArbitrary, (code, index, separator) => {
				const rows = parseCodeList(code.slice(0, index) + separator + code.slice(index))
				expect(rows.filter((row) => row.kind === "code")).toEqual([])
			}),
		)
	})

	test("classifies every row of arbitrary text by the code format, without duplicates", () => {
		fc.assert(
			fc.property(textArbitrary, (text) => {
				const rows = parseCodeList(text).filter((row) => row.kind !== "no_code")
				expect(new Set(rows.map((row) => row.code)).size).toBe(rows.length)
				for (const row of rows) expect(row.problem ?? null).toEqual(findCodeProblem(row.code))
			}),
		)
	})

	test("omits a line with a letter or digit only if it repeats a well-formed code", () => {
		fc.assert(
			fc.property(textArbitrary, (text) => {
				const shownLines = parseCodeList(text).map((row) => row.line)
				for (const line of text.split("\n").filter((value) => /[\p{L}\p{N}]/u.test(value))) {
					const rows = parseCodeList(line)
					expect(rows.some((row) => row.kind === "code" || shownLines.includes(row.line))).toBe(
						true,
					)
				}
			}),
		)
	})
})
