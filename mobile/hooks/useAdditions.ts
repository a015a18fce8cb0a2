import type { UserPreview } from "@chalkpost/protocol"
import { useRef, useState } from "react"
import { AccessibilityInfo } from "react-native"
import { getFailure } from "../helpers/clientError"
import { getLookupFailureText, TEXT_BY_ADD_REFUSAL } from "../helpers/codeText"
import { useSession } from "./useSession"

type AdditionOutcome =
	{ status: "added"; user: UserPreview } | { status: "failed"; problemText: string }
export type Addition = { code: string } & ({ status: "pending" } | AdditionOutcome)

interface Additions {
	/** Latest first, with one entry per code. */
	additions: Addition[]
	/** Runs in the background, so that the next code can be typed at once. */
	addCode: (code: string, lookupResult: Promise<UserPreview | null>) => void
	removeAddition: (code: string) => void
}

/** Tracks the codes that were submitted one at a time while the screen has been open. */
export function useAdditions(groupId: string): Additions {
	const { groupActions } = useSession()
	const [additions, setAdditions] = useState<Addition[]>([])
	const pendingCodesRef = useRef(new Set<string>())

	function removeAddition(code: string): void {
		setAdditions((current) => current.filter((addition) => addition.code !== code))
	}

	function recordAddition(addition: Addition): void {
		removeAddition(addition.code)
		setAdditions((current) => [addition, ...current])
	}

	async function requestAddition(
		code: string,
		lookupResult: Promise<UserPreview | null>,
	): Promise<AdditionOutcome> {
		try {
			const [result] = (await lookupResult) ? await groupActions.addMembers(groupId, [code]) : []
			if (!result?.user) return { status: "failed", problemText: TEXT_BY_ADD_REFUSAL.not_found }
			if (result.status === "added") return { status: "added", user: result.user }
			return { status: "failed", problemText: TEXT_BY_ADD_REFUSAL[result.status] }
		} catch (error) {
			return { status: "failed", problemText: getLookupFailureText(getFailure(error)) }
		}
	}

	function addCode(code: string, lookupResult: Promise<UserPreview | null>): void {
		const pendingCodes = pendingCodesRef.current
		if (pendingCodes.has(code)) return
		pendingCodes.add(code)
		recordAddition({ code, status: "pending" })
		void requestAddition(code, lookupResult).then((outcome) => {
			pendingCodes.delete(code)
			recordAddition({ code, ...outcome })
			AccessibilityInfo.announceForAccessibility(
				outcome.status === "added" ? `Added ${outcome.user.displayName}` : outcome.problemText,
			)
		})
	}

	return { additions, addCode, removeAddition }
}
