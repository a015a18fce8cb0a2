import { CODE_ALPHABET, normalizeCode } from "./memberCodes"

export const RECOVERY_KEY_LENGTH = 20
export const RECOVERY_KEY_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${RECOVERY_KEY_LENGTH}}$`)

/** Returns the characters of `rawKey` in lowercase, without spacing or punctuation. */
export function normalizeRecoveryKey(rawKey: string): string {
	return normalizeCode(rawKey).replace(/\p{P}/gu, "")
}

/** Returns `normalizedKey` as five hyphenated groups of four characters. */
export function formatRecoveryKey(normalizedKey: string): string {
	return normalizedKey.replace(/(.{4})(?=.)/g, "$1-")
}
