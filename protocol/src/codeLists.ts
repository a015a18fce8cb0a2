import { CODE_PATTERN, findCodeProblem, normalizeCode, type CodeProblem } from "./memberCodes"
import { convertFullWidthToAscii } from "./text"

export type CodeListEntry =
	| { kind: "code"; code: string }
	| { kind: "malformed"; code: string; problem: CodeProblem }
	| { kind: "no_code" }

/** `line` is the trimmed source line. It can contain names, so it must stay on the device. */
export type CodeListRow = CodeListEntry & { line: string }

const LINE_BREAK_PATTERN = /[\n-\r\u0085\u2028\u2029]/
const FIELD_SEPARATOR_PATTERN = /[\s,;|"'<>()\u3001]+/
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u
const EMAIL_OR_URL_PATTERN = /.@|:\/\/|^www\./i

/** Every issued code contains a digit, which distinguishes it from names such as "steven". */
function isCodeCandidate(word: string): boolean {
	if (!/\d/.test(word)) return false
	if (CODE_PATTERN.test(word)) return true
	// Excludes dates and student numbers such as "s10234".
	if (!/\D/.test(word.slice(1))) return false
	return /^[st].{3}/.test(word) || CODE_PATTERN.test(`s${word.slice(1)}`)
}

function parseLine(line: string): CodeListEntry[] {
	const fields = convertFullWidthToAscii(line).split(FIELD_SEPARATOR_PATTERN).filter(Boolean)
	const entries = fields
		.filter((field) => !EMAIL_OR_URL_PATTERN.test(field))
		.flatMap((field) => field.split(WORD_SEPARATOR_PATTERN))
		.map(normalizeCode)
		.filter(isCodeCandidate)
		.map(createCodeEntry)
	return entries.length === 0 && fields.length > 0 ? [{ kind: "no_code" }] : entries
}

function createCodeEntry(code: string): Exclude<CodeListEntry, { kind: "no_code" }> {
	const problem = findCodeProblem(code)
	return problem ? { kind: "malformed", code, problem } : { kind: "code", code }
}

/**
 * Returns one row per distinct code or malformed code in `text`, in order, and one `no_code` row
 * per other non-blank line. Adjacent words are never joined into a code.
 */
export function parseCodeList(text: string): CodeListRow[] {
	const seenCodes = new Set<string>()
	const rows: CodeListRow[] = []
	for (const line of text.replace(/\p{Cf}/gu, "").split(LINE_BREAK_PATTERN)) {
		for (const entry of parseLine(line)) {
			if (entry.kind !== "no_code") {
				if (seenCodes.has(entry.code)) continue
				seenCodes.add(entry.code)
			}
			rows.push({ ...entry, line: line.trim() })
		}
	}
	return rows
}

export type CodeInput = Exclude<CodeListEntry, { kind: "no_code" }> | { kind: "list" }

/** Interprets the raw value of the single-code field: a code, a sentence with one, or a list. */
export function parseCodeInput(rawInput: string): CodeInput {
	const wholeInput = createCodeEntry(normalizeCode(rawInput))
	if (wholeInput.kind === "code") return wholeInput
	const [firstRow, ...otherRows] = parseCodeList(rawInput).filter((row) => row.kind !== "no_code")
	if (otherRows.length > 0) return { kind: "list" }
	return firstRow ? createCodeEntry(firstRow.code) : wholeInput
}
