import { findCodeProblem, type UserPreview } from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"
import { AccessibilityInfo } from "react-native"
import { getFailure } from "../helpers/clientError"
import { getCodeProblemText, getLookupFailureText, TEXT_BY_ADD_REFUSAL } from "../helpers/codeText"
import { showDialog } from "../stores/overlays"
import { useSession } from "./useSession"

type AdditionOutcome =
	| { status: "added"; user: UserPreview }
	| { status: "refused"; user: UserPreview; problemText: string }
	| { status: "failed"; problemText: string }
export type Addition = { code: string } & ({ status: "pending" } | AdditionOutcome)

type LookUpUser = () => Promise<UserPreview | null>

interface Additions {
	/** Latest first, with one entry per code. */
	additions: Addition[]
	/** Runs in the background, so that the next code can be typed at once. `code` can be malformed. */
	addCode: (code: string, lookUpUser: LookUpUser) => void
	removeAddition: (code: string) => void
}

/** Tracks the codes that were submitted one at a time while the screen has been open. */
export function useAdditions(groupId: string): Additions {
	const { groupActions, signal } = useSession()
	const navigation = useNavigation()
	const [additions, setAdditions] = useState<Addition[]>([])
	const pendingCodesRef = useRef(new Set<string>())

	function removeAddition(code: string): void {
		setAdditions((current) => current.filter((addition) => addition.code !== code))
	}

	async function requestAddition(code: string, lookUpUser: LookUpUser): Promise<AdditionOutcome> {
		const problem = findCodeProblem(code)
		if (problem) return { status: "failed", problemText: getCodeProblemText(problem) }
		try {
			const [result] = (await lookUpUser()) ? await groupActions.addMembers(groupId, [code]) : []
			if (!result?.user) return { status: "failed", problemText: TEXT_BY_ADD_REFUSAL.not_found }
			const { status, user } = result
			if (status === "added") return { status, user }
			return { status: "refused", user, problemText: TEXT_BY_ADD_REFUSAL[status] }
		} catch (error) {
			return { status: "failed", problemText: getLookupFailureText(getFailure(error)) }
		}
	}

	function reportOutcome(outcome: AdditionOutcome): void {
		if (signal.aborted) return
		if (outcome.status === "failed" && !navigation.isFocused()) {
			return showDialog({
				title: "Not everyone was added",
				message: "A code you just entered didn’t go through. Check the members in Group info.",
			})
		}
		AccessibilityInfo.announceForAccessibility(
			outcome.status === "added" ? `Added ${outcome.user.displayName}` : outcome.problemText,
		)
	}

	function addCode(code: string, lookUpUser: LookUpUser): void {
		const pendingCodes = pendingCodesRef.current
		if (pendingCodes.has(code)) return
		pendingCodes.add(code)
		const previousAddition = additions.find((addition) => addition.code === code)
		removeAddition(code)
		setAdditions((current) => [{ code, status: "pending" }, ...current])
		void requestAddition(code, lookUpUser).then((outcome) => {
			pendingCodes.delete(code)
			// A code that is entered twice keeps its Undo.
			const isRepeated = outcome.status === "refused" && previousAddition?.status === "added"
			const addition = isRepeated ? previousAddition : { code, ...outcome }
			setAdditions((current) => current.map((other) => (other.code === code ? addition : other)))
			reportOutcome(outcome)
		})
	}

	return { additions, addCode, removeAddition }
}
