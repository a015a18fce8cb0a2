import type { UserRole } from "./entities"
import { convertFullWidthToAscii, lowercaseAscii } from "./text"

/** Digits and lowercase letters, without 0, o, 1, l and i. */
export const CODE_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
export const CODE_LENGTH = 6
export const CODE_PREFIX_BY_ROLE: Record<UserRole, string> = { teacher: "t", student: "s" }
export const CODE_PATTERN = new RegExp(`^[st][${CODE_ALPHABET}]{${CODE_LENGTH - 1}}$`)

// U+FE00 to U+FE0F are variation selectors, and U+2212 is the minus sign.
const IGNORED_CHARACTER_PATTERN = /[\ufe00-\ufe0f\s\p{Pd}\u2212\p{Cf}]/gu

/** Lowercases `rawCode` and removes whitespace, dashes and invisible characters. */
export function normalizeCode(rawCode: string): string {
	return lowercaseAscii(convertFullWidthToAscii(rawCode)).replace(IGNORED_CHARACTER_PATTERN, "")
}

export type CodeProblem =
	| { kind: "invalid_prefix" }
	| { kind: "invalid_character"; character: string }
	| { kind: "too_short" }
	| { kind: "too_long" }

/** Returns the first format violation of `normalizedCode`, or null if it is well-formed. */
export function findCodeProblem(normalizedCode: string): CodeProblem | null {
	if (CODE_PATTERN.test(normalizedCode)) return null
	if (/^[^st]/.test(normalizedCode)) return { kind: "invalid_prefix" }
	const character = Array.from(normalizedCode).find((value) => !CODE_ALPHABET.includes(value))
	if (character !== undefined) return { kind: "invalid_character", character }
	return { kind: normalizedCode.length < CODE_LENGTH ? "too_short" : "too_long" }
}
