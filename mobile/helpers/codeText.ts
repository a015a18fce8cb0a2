import {
	MAX_CODES_PER_REQUEST,
	normalizeCode,
	parseCodeInput,
	type AddMemberResult,
	type CodeListRow,
	type CodeProblem,
	type UserPreview,
} from "@chalkpost/protocol"
import type { GroupState } from "../types/groupState"
import type { Failure } from "./clientError"
import { getFailureText, getWaitText } from "./failureText"

const MAX_ROW_TITLE_LENGTH = 56

type AddRefusal = Exclude<AddMemberResult["status"], "added">

export const TEXT_BY_ADD_REFUSAL: Record<AddRefusal, string> = {
	not_found: "No user with this code",
	already_member: "Already a member",
	own_code: "This is your code",
}

export const NO_CODE_TEXT = "No code on this line"

/** Predicts the server's refusal to add `user`, the result of a lookup by `callerId`. */
export function findAddRefusal(
	user: UserPreview | null,
	callerId: string,
	{ detail }: GroupState,
): AddRefusal | null {
	if (!user) return "not_found"
	if (user.id === callerId) return "own_code"
	return detail?.members.some(({ userId }) => userId === user.id) ? "already_member" : null
}

/** Returns the normalized, possibly malformed code that the field's tiles display. */
export function getDisplayedCode(rawValue: string): string {
	const input = parseCodeInput(rawValue)
	return input.kind === "list" ? normalizeCode(rawValue) : input.code
}

function getCharacterProblemText(character: string): string {
	// `parseCodeList` never joins words, and reports the separator of "s7k-2mq" or "s7k 2mq".
	if (/[ \p{Pd}]/u.test(character))
		return `Split by a ${character === " " ? "space" : "dash"}. Tap Edit if it is one code`
	if ("0o1li".includes(character))
		return `Codes never use 0, o, 1, l or i. Check the “${character}”`
	return `Codes never use “${character}”`
}

export function getCodeProblemText(problem: CodeProblem): string {
	switch (problem.kind) {
		case "invalid_prefix":
			return "Codes start with s or t"
		case "too_short":
			return "Too short: a code has six characters"
		case "too_long":
			return "Too long: a code has six characters"
		case "invalid_character":
			return getCharacterProblemText(problem.character)
	}
}

export function listCodes(rows: CodeListRow[]): string[] {
	return rows.flatMap((row) => (row.kind === "code" ? row.code : []))
}

/**
 * Counts the title and header lines that precede the first code. A line below a header such as
 * "Name;Code" is not one of them: it is probably a person whose code is missing.
 */
export function countHeadingRows(rows: CodeListRow[]): number {
	const firstCodeIndex = rows.findIndex(({ kind }) => kind !== "no_code")
	const leadingRows = rows.slice(0, Math.max(firstCodeIndex, 0))
	const headerIndex = leadingRows.map(({ line }) => /\bcode\b/i.test(line)).lastIndexOf(true)
	return headerIndex === -1 ? leadingRows.length : headerIndex + 1
}

export function truncateRowTitle(text: string): string {
	const characters = Array.from(text)
	if (characters.length <= MAX_ROW_TITLE_LENGTH) return text
	return `${characters.slice(0, MAX_ROW_TITLE_LENGTH).join("")}…`
}

/** Returns the pasted line if it identifies `row` among `rows`, and the code otherwise. */
export function getRowTitle(row: CodeListRow, rows: CodeListRow[]): string {
	const title = truncateRowTitle(row.line.replace(/\s+/g, " "))
	if (row.kind === "no_code") return title
	const isLineSpecific =
		title.toLowerCase().includes(row.code) &&
		rows.every((other) => other === row || other.line !== row.line)
	return isLineSpecific ? title : row.code
}

/** Also writes `code` into the line, so that the row's title keeps the pasted name. */
export function replaceRowCode(row: CodeListRow, rows: CodeListRow[], code: string): CodeListRow {
	if (row.kind === "no_code") return { kind: "code", code, line: `${row.line} ${code}` }
	const title = getRowTitle(row, rows)
	// `row.code` has only letters, digits and a separator, so it needs no escaping.
	const line = title === row.code ? row.line : title.replace(new RegExp(row.code, "i"), code)
	return { kind: "code", code, line }
}

/** Returns why `rows` cannot be reviewed, or null if they can. */
export function getListProblemText(rows: CodeListRow[]): string | null {
	if (rows.length === 0) return "Paste or type at least one code."
	if (rows.every(({ kind }) => kind === "no_code"))
		return "There is no code in this text. A code has six characters and starts with s or t."
	const codeCount = listCodes(rows).length
	if (codeCount <= MAX_CODES_PER_REQUEST) return null
	return `This list has ${codeCount} codes. You can add up to ${MAX_CODES_PER_REQUEST} at a time, so split it up.`
}

export function getLookupFailureText(failure: Failure): string {
	if (failure.reason === "rate_limited") return `Too many wrong codes. ${getWaitText(failure)}`
	if (failure.reason === "network") return "You’re offline. Connect to add members."
	return getFailureText(failure)
}

/** The sentence has no other word with a digit, so `parseCodeList` finds only `code` in it. */
export function getCodeShareText(code: string): string {
	return `Add me to your class on Chalkpost. My code is ${code}`
}

/** Makes a screen reader pronounce each character. */
export function spellCharacters(text: string): string {
	return Array.from(text).join(", ")
}
