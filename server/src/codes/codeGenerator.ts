import { randomInt } from "node:crypto"
import { CODE_ALPHABET, CODE_LENGTH, CODE_PREFIX_BY_ROLE, type UserRole } from "@chalkpost/protocol"
import { containsBlockedWord } from "./blockedWords"

export interface CodeGenerator {
	generateCode(role: UserRole): string
}

/** Returns `length` independent, uniformly distributed characters of `CODE_ALPHABET`. */
export function drawRandomCharacters(length: number): string {
	return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("")
}

/**
 * A digit and a second letter let `parseCodeList` distinguish a code from a name such as "teresa"
 * and from a student number such as "s23456".
 */
export function isIssuableCode(code: string): boolean {
	return /\d/.test(code) && /.[a-z]/.test(code) && !containsBlockedWord(code)
}

/** Uses rejection sampling, so the result is uniform over the issuable codes. */
export function createCodeGenerator(
	drawCharacters: (length: number) => string = drawRandomCharacters,
): CodeGenerator {
	return {
		generateCode(role) {
			for (;;) {
				const code = CODE_PREFIX_BY_ROLE[role] + drawCharacters(CODE_LENGTH - 1)
				if (isIssuableCode(code)) return code
			}
		},
	}
}
