import { findCodeProblem, MAX_GROUP_MEMBERS, type UserPreview } from "@chalkpost/protocol"
import { useId, useRef, useState } from "react"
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

/** Returns a key that is new whenever `code` changes, even to an earlier value. */
function useLookupKey(code: string): string {
	const instanceId = useId()
	const [entry, setEntry] = useState({ code, index: 0 })
	if (entry.code !== code) setEntry({ code, index: entry.index + 1 })
	return `${instanceId}:${entry.index}:${code}`
}

/** Looks up `code` once each time it is entered, as soon as it is well-formed. */
export function useCodeLookup(code: string, group: GroupState): CodeLookup {
	const { api, userId } = useSession()
	const key = useLookupKey(code)
	const requestsRef = useRef(new Map<string, Promise<UserPreview | null>>())
	const problem = findCodeProblem(code)

	function sendLookup(): Promise<UserPreview | null> {
		const request = api.lookUpCode(code).catch((error: unknown) => {
			if (getFailure(error).reason === "not_found") return null
			requestsRef.current.delete(key)
			throw error
		})
		requestsRef.current.set(key, request)
		return request
	}

	// SWR stores results by key, so a slow response for a previous code is never returned.
	const {
		data: user,
		error,
		isValidating,
		mutate,
	} = useSWR<UserPreview | null, unknown>(problem ? null : key, sendLookup)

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
		getResult: () => requestsRef.current.get(key) ?? sendLookup(),
	}
}
