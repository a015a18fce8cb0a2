import { findCodeProblem, MAX_GROUP_MEMBERS, type UserPreview } from "@chalkpost/protocol"
import { useRef } from "react"
import useSWR from "swr"
import { getFailure } from "../helpers/clientError"
import {
	findAddRefusal,
	getCodeProblemText,
	getLookupFailureText,
	TEXT_BY_ADD_REFUSAL,
} from "../helpers/codeText"
import type { GroupState } from "../types/groupState"
import { useSession } from "./useSession"

export type LookupState =
	| { kind: "incomplete" }
	| { kind: "pending" }
	| { kind: "problem"; text: string; onRetry?: () => void }
	| { kind: "refused"; text: string; user: UserPreview }
	| { kind: "addable"; user: UserPreview }

interface CodeLookup {
	state: LookupState
	/** Returns the result for the current code, reusing its request, since each miss costs quota. */
	getResult: () => Promise<UserPreview | null>
}

/** Looks up `code` once, as soon as it is well-formed. */
export function useCodeLookup(code: string, group: GroupState): CodeLookup {
	const { api, userId } = useSession()
	const requestRef = useRef<{ code: string; result: Promise<UserPreview | null> }>(null)
	const problem = findCodeProblem(code)

	function sendLookup(): Promise<UserPreview | null> {
		const result = api.lookUpCode(code).catch((error: unknown) => {
			if (getFailure(error).reason === "not_found") return null
			throw error
		})
		requestRef.current = { code, result }
		return result
	}

	// SWR stores results by key, so a slow response for a previous code is never returned.
	const {
		data: user,
		error,
		isValidating,
		mutate,
	} = useSWR<UserPreview | null, unknown>(problem ? null : ["code", code], sendLookup)

	function getState(): LookupState {
		if (problem?.kind === "too_short") return { kind: "incomplete" }
		if (problem) return { kind: "problem", text: getCodeProblemText(problem) }
		if (isValidating) return { kind: "pending" }
		if (error)
			return {
				kind: "problem",
				text: getLookupFailureText(getFailure(error)),
				onRetry: () => void mutate(),
			}
		if (user === undefined) return { kind: "pending" }
		if (user === null) return { kind: "problem", text: TEXT_BY_ADD_REFUSAL.not_found }
		const refusal = findAddRefusal(user, userId, group)
		if (refusal) return { kind: "refused", user, text: TEXT_BY_ADD_REFUSAL[refusal] }
		if (group.summary.memberCount < MAX_GROUP_MEMBERS) return { kind: "addable", user }
		return { kind: "problem", text: getLookupFailureText({ reason: "group_full", details: {} }) }
	}

	return {
		state: getState(),
		getResult: () => (requestRef.current?.code === code ? requestRef.current.result : sendLookup()),
	}
}
