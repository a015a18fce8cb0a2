import {
	MAX_CODES_PER_REQUEST,
	type AddMemberResult,
	type CodeListRow,
	type CodeLookupResult,
	type UserPreview,
} from "@chalkpost/protocol"
import { useId, useState } from "react"
import useSWR from "swr"
import { getFailure, type Failure } from "../helpers/clientError"
import {
	countHeadingRows,
	findAddRefusal,
	getCodeProblemText,
	getRowTitle,
	listCodes,
	NO_CODE_TEXT,
	replaceRowCode,
	TEXT_BY_ADD_REFUSAL,
} from "../helpers/codeText"
import type { GroupState } from "../types/groupState"
import { useSession } from "./useSession"

type ReviewOutcome =
	| { kind: "problem"; title: string; text: string }
	| { kind: "heading" | "unchecked"; title: string }
	| { kind: "refused"; user: UserPreview; text: string }
	| { kind: "addable"; user: UserPreview; isSelected: boolean }
	| { kind: "added"; user: UserPreview }

/** `index` is the row's index in the pasted list; `code` is "" for a line without one. */
export type ReviewRow = ReviewOutcome & { index: number; code: string; line: string }

type CodeResult = CodeLookupResult & Partial<AddMemberResult>

interface CodeListReviewState {
	reviewRows: ReviewRow[]
	selectedCodes: string[]
	hasUncheckedCodes: boolean
	/** Whether a corrected code is selected but not added yet. */
	hasUnsavedEdits: boolean
	lookupFailure: Failure | null
	retryLookup: () => void
	toggleCode: (code: string) => void
	replaceCode: (index: number, code: string) => void
	addSelectedCodes: () => Promise<void>
}

/** Previews and adds a parsed list. Only codes are sent to the server, and each is looked up once. */
export function useCodeListReview(
	initialRows: CodeListRow[],
	group: GroupState,
): CodeListReviewState {
	const { api, userId, groupActions } = useSession()
	const [rows, setRows] = useState(initialRows)
	const [resultsByCode, setResultsByCode] = useState<Record<string, CodeResult | undefined>>({})
	const [deselectedCodes, setDeselectedCodes] = useState<Record<string, boolean>>({})
	const [submittedCodes, setSubmittedCodes] = useState<string[]>([])
	const headingRows = initialRows.slice(0, countHeadingRows(initialRows))

	function recordResults(results: CodeResult[]): void {
		setResultsByCode((current) => ({
			...current,
			...Object.fromEntries(results.map((result) => [result.code, result])),
		}))
	}

	// Editing lines without a code can take a list past the limit.
	const uncheckedCodes = listCodes(rows)
		.filter((code) => !resultsByCode[code])
		.slice(0, MAX_CODES_PER_REQUEST)
	// The fetcher updates this instance's state, so another instance must not share its request.
	const instanceId = useId()
	const lookup = useSWR<void, unknown>(
		uncheckedCodes.length > 0 ? [instanceId, uncheckedCodes] : null,
		async () => recordResults((await api.lookUpCodes(uncheckedCodes)).results),
	)

	function getOutcome(row: CodeListRow): ReviewOutcome {
		const createProblem = (text: string): ReviewOutcome => ({
			kind: "problem",
			title: getRowTitle(row, rows),
			text,
		})
		if (headingRows.includes(row)) return { kind: "heading", title: getRowTitle(row, rows) }
		if (row.kind === "no_code") return createProblem(NO_CODE_TEXT)
		if (row.kind === "malformed") return createProblem(getCodeProblemText(row.problem))
		const result = resultsByCode[row.code]
		if (!result) return { kind: "unchecked", title: getRowTitle(row, rows) }
		const { user, status = findAddRefusal(user, userId, group) } = result
		if (!user) return createProblem(TEXT_BY_ADD_REFUSAL.not_found)
		// The member list can be updated before the response arrives, and the response can be lost.
		const isOwnAddition = status === "already_member" && submittedCodes.includes(row.code)
		if (status === "added" || isOwnAddition) return { kind: "added", user }
		if (status) return { kind: "refused", user, text: TEXT_BY_ADD_REFUSAL[status] }
		return { kind: "addable", user, isSelected: !deselectedCodes[row.code] }
	}

	const reviewRows = rows.map((row, index): ReviewRow => ({
		...getOutcome(row),
		index,
		line: row.line,
		code: row.kind === "no_code" ? "" : row.code,
	}))
	const selectedCodes = reviewRows
		.flatMap((row) => (row.kind === "addable" && row.isSelected ? row.code : []))
		.slice(0, MAX_CODES_PER_REQUEST)
	const initialCodes = new Set(listCodes(initialRows))

	return {
		reviewRows,
		selectedCodes,
		hasUncheckedCodes: uncheckedCodes.length > 0,
		hasUnsavedEdits: selectedCodes.some((code) => !initialCodes.has(code)),
		lookupFailure: lookup.error && !lookup.isValidating ? getFailure(lookup.error) : null,
		retryLookup: () => void lookup.mutate(),
		toggleCode: (code) => setDeselectedCodes((current) => ({ ...current, [code]: !current[code] })),
		replaceCode(editedIndex, code) {
			// Saving an unknown code unchanged looks it up again; its owner may have turned it on.
			if (!resultsByCode[code]?.user) setResultsByCode({ ...resultsByCode, [code]: undefined })
			setRows(
				rows.flatMap((row, index): CodeListRow[] => {
					if (index === editedIndex) return [replaceRowCode(row, rows, code)]
					return row.kind === "code" && row.code === code ? [] : [row]
				}),
			)
		},
		async addSelectedCodes() {
			setSubmittedCodes([...submittedCodes, ...selectedCodes])
			recordResults(await groupActions.addMembers(group.summary.id, selectedCodes))
		},
	}
}
