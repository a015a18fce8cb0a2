import {
	MAX_CODES_PER_REQUEST,
	type AddMemberResult,
	type CodeListRow,
	type CodeProblem,
	type UserPreview,
} from "@chalkpost/protocol"
import type { GroupState } from "../types/groupState"
import type { Failure } from "./clientError"
import { getFailureText, getWaitText } from "./failureText"

export type AddRefusal = Exclude<AddMemberResult["status"], "added">

export const TEXT_BY_ADD_REFUSAL: Record<AddRefusal, string> = {
	not_found: "No user with this code",
	already_member: "Already a member",
	own_code: "This is your code",
}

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

export function getCodeProblemText(problem: CodeProblem): string {
	switch (problem.kind) {
		case "invalid_prefix":
			return "Codes start with s or t"
		case "too_short":
			return "Too short: a code has six characters"
		case "too_long":
			return "Too long: a code has six characters"
		case "invalid_character":
			return "0o1li".includes(problem.character)
				? `Codes never use 0, o, 1, l or i. Check the “${problem.character}”`
				: `Codes never use “${problem.character}”`
	}
}

export function listCodes(rows: CodeListRow[]): string[] {
	return rows.flatMap((row) => (row.kind === "code" ? row.code : []))
}

/** Returns why `rows` cannot be reviewed, or null if they can. */
export function getListProblemText(rows: CodeListRow[]): string | null {
	if (rows.length === 0) return "Paste or type at least one code."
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
