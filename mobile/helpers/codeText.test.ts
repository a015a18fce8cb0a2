import { parseCodeList } from "@chalkpost/protocol"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { expect, test } from "vitest"
import {
	countHeadingRows,
	getCodeProblemText,
	getCodeShareText,
	getDisplayedCode,
	getListProblemText,
	getLookupFailureText,
	getRowTitle,
	listCodes,
	replaceRowCode,
} from "./codeText"

test.each([
	["Maya s7k-2mq", "Split by a dash. Tap Edit if it is one code"],
	["Maya s7k–2mq", "Split by a dash. Tap Edit if it is one code"],
	["Maya s7k 2mq", "Split by a space. Tap Edit if it is one code"],
	["Amira s8p0ra", "Codes never use 0, o, 1, l or i. Check the “0”"],
	["Amira s8pära", "Codes never use “ä”"],
	["Kofi sb6tq", "Too short: a code has six characters"],
	["Kofi sb6tq2x", "Too long: a code has six characters"],
	["Lin 57k2mq", "Codes start with s or t"],
])("the line %j is explained as %j", (line, expectedText) => {
	expect(getCodeProblemText(parseCodeList(line)[0].problem)).toBe(expectedText)
})

test.each([
	["9B codes\nName;Code\nMaya;s7k2mq", 2],
	["Class 9B\ns7k2mq", 1],
	["NAME\tMEMBER CODE\nLin\t\nMaya\ts7k2mq", 1],
	["Name;Code\nAmira;s8p0ra\nLin;", 1],
	["Maya;s7k2mq\nLin;no code yet", 0],
	["Maya\nLin", 0],
])("the list %j starts with %i heading rows", (text, expectedCount) => {
	expect(countHeadingRows(parseCodeList(text))).toBe(expectedCount)
})

test.each([
	["Maya\t\tS7K2MQ", ["Maya S7K2MQ"]],
	["s7k2mq, s3vd8n", ["s7k2mq", "s3vd8n"]],
	[`${"word ".repeat(20)}s7k2mq`, ["s7k2mq"]],
	["😀".repeat(57), [`${"😀".repeat(56)}…`]],
])("the rows of %j have the titles %j", (text, expectedTitles) => {
	const rows = parseCodeList(text)
	expect(rows.map((row) => getRowTitle(row, rows))).toEqual(expectedTitles)
})

test.each([
	["Teresa;S9EJR5", ["Teresa;s9ejr4"]],
	["Teresa s9e-jr4", ["Teresa s9ejr4"]],
	["Teresa", ["Teresa s9ejr4"]],
	["s9ejr5, s7k2mq", ["s9ejr4", "s7k2mq"]],
])("correcting the first row of %j gives the titles %j", (text, expectedTitles) => {
	const rows = parseCodeList(text)
	rows[0] = replaceRowCode(rows[0], rows, "s9ejr4")
	expect(rows.map((row) => getRowTitle(row, rows))).toEqual(expectedTitles)
})

test("a list needs one code, which can be malformed, and has at most 200", () => {
	const getProblemText = (text) => getListProblemText(parseCodeList(text))
	expect(getProblemText(" \n")).toMatch(/at least one code/)
	expect(getProblemText("Steven\nTeresa")).toMatch(/no code in this text/)
	expect(getProblemText("Amira s8p0ra")).toBeNull()
	expect(getProblemText(createUnissuedCodes(200).join())).toBeNull()
	expect(getProblemText(createUnissuedCodes(201).join())).toMatch(/201 codes.*up to 200/)
})

test("the Share text yields its code, alone and in a list", () => {
	const codes = ["s7k2mq", "t4n8wd"]
	expect(codes.map(getCodeShareText).map(getDisplayedCode)).toEqual(codes)
	expect(listCodes(parseCodeList(codes.map(getCodeShareText).join("\n")))).toEqual(codes)
})

test("a list in the single field is never displayed as its first code", () => {
	expect(getDisplayedCode("s7k2mq S3VD8N")).toBe("s7k2mqs3vd8n")
})

test("an exhausted miss quota names the time to wait", () => {
	expect(getLookupFailureText({ reason: "rate_limited", details: { retryAfterSeconds: 61 } })).toBe(
		"Too many wrong codes. Please wait 2 minutes.",
	)
})
