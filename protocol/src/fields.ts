// Input fields shared by HTTP requests, socket events and the app's forms.
import { z } from "zod"
import {
	MAX_DISPLAY_NAME_LENGTH,
	MAX_GROUP_NAME_LENGTH,
	MAX_MESSAGE_LENGTH,
	MAX_REVISION,
	MAX_SUBJECT_LENGTH,
	MIN_DISPLAY_NAME_LENGTH,
} from "./limits"
import { CODE_PATTERN, normalizeCode } from "./memberCodes"
import { normalizeRecoveryKey, RECOVERY_KEY_PATTERN } from "./recoveryKeys"
import { countCodePoints, normalizeMessageText, normalizeName } from "./text"

/** A length violation is reported with the issue code `too_small` or `too_big`. */
function createTextSchema(
	normalizeText: (rawText: string) => string,
	minimum: number,
	maximum: number,
): z.ZodString {
	return z
		.string()
		.overwrite(normalizeText)
		.superRefine((text, context) => {
			const length = countCodePoints(text)
			const message = `expected ${minimum} to ${maximum} code points, received ${length}`
			if (length < minimum) {
				context.addIssue({ code: "too_small", origin: "string", minimum, message })
			} else if (length > maximum) {
				context.addIssue({ code: "too_big", origin: "string", maximum, message })
			}
		})
}

/** Lowercased, so that ids compare equal as strings exactly when they do in PostgreSQL. */
export const idFieldSchema = z.guid().toLowerCase()
export const revisionSchema = z.int().min(0).max(MAX_REVISION)

export const displayNameSchema = createTextSchema(
	normalizeName,
	MIN_DISPLAY_NAME_LENGTH,
	MAX_DISPLAY_NAME_LENGTH,
)
export const groupNameSchema = createTextSchema(normalizeName, 1, MAX_GROUP_NAME_LENGTH)
export const subjectSchema = createTextSchema(normalizeName, 0, MAX_SUBJECT_LENGTH)
	.transform((subject) => subject || null)
	.nullable()
export const messageTextSchema = createTextSchema(normalizeMessageText, 0, MAX_MESSAGE_LENGTH)
	.transform((text) => text || null)
	.nullable()

export const memberCodeSchema = z.string().overwrite(normalizeCode).regex(CODE_PATTERN)
export const recoveryKeySchema = z
	.string()
	.overwrite(normalizeRecoveryKey)
	.regex(RECOVERY_KEY_PATTERN)

/** An opaque identifier of printable ASCII characters. */
export function createOpaqueStringSchema(maxLength: number): z.ZodString {
	return z
		.string()
		.max(maxLength)
		.regex(/^[ -~]+$/)
}
