import { hash, randomBytes } from "node:crypto"
import { formatRecoveryKey, RECOVERY_KEY_LENGTH } from "@chalkpost/protocol"
import { drawRandomCharacters } from "../codes/codeGenerator"

/** Tokens have 256 random bits and recovery keys 99, so a salted or slow hash would add nothing. */
export function hashSecret(secret: string): string {
	return hash("sha256", secret, "base64url")
}

export function generateToken(): { token: string; tokenHash: string } {
	const token = randomBytes(32).toString("base64url")
	return { token, tokenHash: hashSecret(token) }
}

export function generateRecoveryKey(): { recoveryKey: string; recoveryKeyHash: string } {
	const normalizedKey = drawRandomCharacters(RECOVERY_KEY_LENGTH)
	return {
		recoveryKey: formatRecoveryKey(normalizedKey),
		recoveryKeyHash: hashSecret(normalizedKey),
	}
}
