import {
	MAX_CODES_PER_REQUEST,
	type AddMemberResult,
	type CodeListRow,
	type CodeLookupResult,
	type UserPreview,
} from "@chalkpost/protocol"
import { useState } from "react"
import useSWR from "swr"
import { getFailure, type Failure } from "../helpers/clientError"
import {
	findAddRefusal,
	getCodeProblemText,
	listCodes,
	TEXT_BY_ADD_REFUSAL,
} from "../helpers/codeText"
import type { GroupState } from "../types/groupState"
import { useSession } from "./useSession"

/** A longer line, such as a message full of codes, does not identify one row. */
const MAX_TITLE_LENGTH = 48

type ReviewOutcome =
	| { kind: "problem"; title: string; text: string }
	| { kind: "refused"; user: UserPreview; text: string }
	| { kind: "addable"; user: UserPreview; isSelected: boolean }
	| { kind: "added"; user: UserPreview }

/** `index` is the row's index in the pasted list; `code` is "" for a line without one. */
export type ReviewRow = ReviewOutcome & { index: number; code: string; line: string }

type CodeResult = CodeLookupResult & Partial<AddMemberResult>

interface CodeListReviewState {
	/** Excludes rows whose lookup is pending or has failed. */
	reviewRows: ReviewRow[]
	selectedCodes: string[]
	hasUnknownCodes: boolean
	lookupFailure: Failure | null
	retryLookup: () => void
	toggleCode: (code: string) => void
	replaceCode: (index: number, code: string) => void
	addSelectedCodes: () => Promise<void>
}

function getRowTitle(row: CodeListRow, rows: CodeListRow[]): string {
	const characters = Array.from(row.line.replace(/\s+/g, " "))
	const isTruncated = characters.length > MAX_TITLE_LENGTH
	if (row.kind === "no_code")
		return characters.slice(0, MAX_TITLE_LENGTH).join("") + (isTruncated ? "…" : "")
	const isLineSpecific =
		!isTruncated &&
		row.line.toLowerCase().includes(row.code) &&
		rows.every((other) => other === row || other.line !== row.line)
	return isLineSpecific ? characters.join("") : row.code
}

/** Previews and adds a parsed list. Only codes are sent to the server, each at most once. */
export function useCodeListReview(
	initialRows: CodeListRow[],
	group: GroupState,
): CodeListReviewState {
	const { api, userId, groupActions } = useSession()
	const [rows, setRows] = useState(initialRows)
	const [resultsByCode, setResultsByCode] = useState<Record<string, CodeResult | undefined>>({})
	const [deselectedCodes, setDeselectedCodes] = useState<Record<string, boolean>>({})

	function recordResults(results: CodeResult[]): void {
		setResultsByCode((current) => ({
			...current,
			...Object.fromEntries(results.map((result) => [result.code, result])),
		}))
	}

	// Editing lines without a code can take a list past the limit.
	const unknownCodes = listCodes(rows)
		.filter((code) => !resultsByCode[code])
		.slice(0, MAX_CODES_PER_REQUEST)
	const lookup = useSWR<void, unknown>(
		unknownCodes.length > 0 ? ["codes", unknownCodes] : null,
		async () => recordResults((await api.lookUpCodes(unknownCodes)).results),
	)

	function getOutcome(row: CodeListRow): ReviewOutcome | null {
		const createProblem = (text: string): ReviewOutcome => ({
			kind: "problem",
			title: getRowTitle(row, rows),
			text,
		})
		if (row.kind === "no_code") return createProblem("No code on this line")
		if (row.kind === "malformed") return createProblem(getCodeProblemText(row.problem))
		const result = resultsByCode[row.code]
		if (!result) return null
		const { user, status = findAddRefusal(user, userId, group) } = result
		if (!user) return createProblem(TEXT_BY_ADD_REFUSAL.not_found)
		if (status === "added") return { kind: "added", user }
		if (status) return { kind: "refused", user, text: TEXT_BY_ADD_REFUSAL[status] }
		return { kind: "addable", user, isSelected: !deselectedCodes[row.code] }
	}

	const reviewRows = rows.flatMap((row, index): ReviewRow[] => {
		const outcome = getOutcome(row)
		return outcome
			? [{ ...outcome, index, line: row.line, code: row.kind === "no_code" ? "" : row.code }]
			: []
	})
	const selectedCodes = reviewRows
		.flatMap((row) => (row.kind === "addable" && row.isSelected ? row.code : []))
		.slice(0, MAX_CODES_PER_REQUEST)

	return {
		reviewRows,
		selectedCodes,
		hasUnknownCodes: unknownCodes.length > 0,
		lookupFailure: lookup.error && !lookup.isValidating ? getFailure(lookup.error) : null,
		retryLookup: () => void lookup.mutate(),
		toggleCode: (code) => setDeselectedCodes((current) => ({ ...current, [code]: !current[code] })),
		replaceCode(editedIndex, code) {
			// Saving an unknown code unchanged looks it up again; its owner may have turned it on.
			if (!resultsByCode[code]?.user) setResultsByCode({ ...resultsByCode, [code]: undefined })
			setRows(
				rows.flatMap((row, index): CodeListRow[] => {
					if (index === editedIndex) return [{ kind: "code", code, line: row.line }]
					return row.kind === "code" && row.code === code ? [] : [row]
				}),
			)
		},
		async addSelectedCodes() {
			recordResults(await groupActions.addMembers(group.summary.id, selectedCodes))
		},
	}
}
