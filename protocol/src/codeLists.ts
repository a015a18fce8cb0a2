import {
	CODE_LENGTH,
	CODE_PATTERN,
	findCodeProblem,
	normalizeCode,
	type CodeProblem,
} from "./memberCodes"
import { convertFullWidthToAscii, lowercaseAscii } from "./text"

export type CodeListEntry =
	| { kind: "code"; code: string }
	| { kind: "malformed"; code: string; problem: CodeProblem }
	| { kind: "no_code" }

/** `line` is the trimmed source line. It can contain names, so it must stay on the device. */
export type CodeListRow = CodeListEntry & { line: string }

const MAX_MISTYPED_CODE_LENGTH = CODE_LENGTH + 2
const LINE_BREAK_PATTERN = /[\n-\r\u0085\u2028\u2029]/
const FIELD_PATTERN = /[^\s,;|"'<>()\u3001\u201e\p{Pi}\p{Pf}]+/gu
const EMAIL_OR_URL_PATTERN = /.@|:\/\/|^www\./
const STUDENT_NUMBER_PATTERN = /^.\d+$/
// The first alternative keeps "s7k-2mq" and "s7k 2mq" whole, so that a row reports the separator.
// Letters of caseless scripts end a word, because Chinese and Japanese text has no spaces.
const WORD_PATTERN =
	/[st](?:\w\w\p{Pd}|(?:\d\w|\w\d) )[a-z\d]{3}(?![\p{L}\p{Nd}])|[\u0300-\u036f\p{Lu}\p{Ll}\p{Nd}]+/gu

/** Every issued code contains a digit, which distinguishes it from names such as "steven". */
function isCodeCandidate(word: string): boolean {
	if (!/\p{Nd}/u.test(word)) return false
	const problem = findCodeProblem(word)
	if (!problem) return true
	if (STUDENT_NUMBER_PATTERN.test(word)) return false
	// Excludes usernames such as "ssmith2031", but not two codes without a separator.
	if (word.length > MAX_MISTYPED_CODE_LENGTH) return problem.kind === "too_long"
	return /^[st].{3}/.test(word) || CODE_PATTERN.test(`s${word.slice(1)}`)
}

function findCodeCandidates(line: string): string[] {
	const words = lowercaseAscii(convertFullWidthToAscii(line))
		.replace(FIELD_PATTERN, (field) => (EMAIL_OR_URL_PATTERN.test(field) ? "," : field))
		.match(WORD_PATTERN)
	return words?.filter(isCodeCandidate) ?? []
}

function hasStudentNumberAndCode(candidates: string[]): boolean {
	return new Set(candidates.map((word) => STUDENT_NUMBER_PATTERN.test(word))).size === 2
}

function createCodeEntry(code: string): Exclude<CodeListEntry, { kind: "no_code" }> {
	const problem = findCodeProblem(code)
	return problem ? { kind: "malformed", code, problem } : { kind: "code", code }
}

/**
 * Returns one row per distinct code or malformed code in `text`, in order, and one `no_code` row
 * per other non-blank line without a well-formed code. Adjacent words are never joined into a code.
 */
export function parseCodeList(text: string): CodeListRow[] {
	const lines = text
		.replace(/\p{Cf}/gu, "")
		.split(LINE_BREAK_PATTERN)
		.filter((line) => line.match(FIELD_PATTERN))
		.map((line) => ({ line: line.trim(), candidates: findCodeCandidates(line) }))
	// "s23456" is well-formed but never issued. A column of them would exhaust the miss quota.
	const hasStudentNumberColumn =
		lines.filter(({ candidates }) => hasStudentNumberAndCode(candidates)).length > 1

	const seenCodes = new Set<string>()
	return lines.flatMap(({ line, candidates }): CodeListRow[] => {
		const codes = candidates.filter(
			(word) => !(hasStudentNumberColumn && STUDENT_NUMBER_PATTERN.test(word)),
		)
		const newCodes = [...new Set(codes)].filter((code) => !seenCodes.has(code))
		for (const code of newCodes) seenCodes.add(code)
		return newCodes.length > 0 || codes.some((code) => CODE_PATTERN.test(code))
			? newCodes.map((code) => ({ ...createCodeEntry(code), line }))
			: [{ kind: "no_code", line }]
	})
}

export type CodeInput = Exclude<CodeListEntry, { kind: "no_code" }> | { kind: "list" }

/** Interprets the raw value of the single-code field: a code, a sentence with one, or a list. */
export function parseCodeInput(rawInput: string): CodeInput {
	const wholeInput = createCodeEntry(normalizeCode(rawInput))
	if (wholeInput.kind === "code") return wholeInput
	const [firstRow, ...otherRows] = parseCodeList(rawInput).filter((row) => row.kind !== "no_code")
	const isSpacedCode =
		wholeInput.code.length <= MAX_MISTYPED_CODE_LENGTH && /^\w*$/.test(wholeInput.code)
	// "s7k2 mqq" is one code that is too long, not a sentence around the incomplete code "s7k2".
	if (!firstRow || (isSpacedCode && firstRow.kind === "malformed")) return wholeInput
	return otherRows.length > 0 ? { kind: "list" } : createCodeEntry(normalizeCode(firstRow.code))
}
