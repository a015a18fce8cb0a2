import { MAX_GROUP_MEMBERS, MAX_PINNED_MESSAGES } from "@chalkpost/protocol"
import type { z } from "zod"
import type { Failure, FailureReason } from "./clientError"
import { formatWaitDuration } from "./dates"
import { formatCount, formatFileSize } from "./formatting"

export const ADMIN_ONLY_NOTICE = "Only admins can send messages"
export const MUTED_NOTICE = "You are muted"

const TEXT_BY_REASON: Record<Exclude<FailureReason, "rate_limited" | "file_too_large">, string> = {
	network: "Can’t reach Chalkpost. Check your connection.",
	timeout: "Chalkpost is taking too long to answer.",
	service_unavailable: "Chalkpost can’t do this right now. Please wait a moment.",
	internal_error: "Something went wrong.",
	invalid_request: "Chalkpost couldn’t accept that. Check what you entered.",
	body_too_large: "That is too much to send at once.",
	unauthorized: "You are signed out. Please sign in again.",
	forbidden: "You aren’t allowed to do that.",
	not_found: "This is no longer available.",
	group_limit: "Your plan has no room for another group.",
	pro_required: "The group’s owner needs Pro for this.",
	admin_only: ADMIN_ONLY_NOTICE,
	muted: MUTED_NOTICE,
	group_full: `This group is too full. A group can have up to ${formatCount(MAX_GROUP_MEMBERS, "member")}.`,
	pin_limit: `A group can have up to ${MAX_PINNED_MESSAGES} pinned messages. Unpin one first.`,
	unsupported_file_type:
		"This file can’t be shared. Chalkpost takes photos (JPG, PNG, HEIC), PDFs and Word documents. For anything else, save it as a PDF.",
	code_unavailable: "We couldn’t make you a code this time.",
	billing_unavailable:
		"Pro can’t be bought in the app. Ask whoever runs your school’s Chalkpost to turn it on, then tap Restore.",
	cancelled: "Upload cancelled",
	storage_failed: "Your phone couldn’t save this. Free up some space.",
	file_missing: "This file is no longer available.",
	camera_denied: "Chalkpost isn’t allowed to use the camera. You can allow it in Settings.",
	no_application: "No app on this phone can open this file.",
}

export function getWaitText({ details }: Failure): string {
	const { retryAfterSeconds } = details
	return `Please wait ${retryAfterSeconds ? formatWaitDuration(retryAfterSeconds) : "a moment"}.`
}

function getFileLimitText({ sizeBytes, maxFileBytes, maxImagePixels }: Failure["details"]): string {
	if (maxImagePixels)
		return `This image is too large. The limit is ${maxImagePixels / 1e6} megapixels.`
	if (!maxFileBytes) return "This file is too large."
	const limit = formatFileSize(maxFileBytes)
	const size = sizeBytes ? formatFileSize(sizeBytes) : "too large"
	return `This file is ${size === limit ? `just over ${size}` : size}. You can send files up to ${limit}.`
}

export function getFailureText(failure: Failure): string {
	if (failure.reason === "rate_limited")
		return `You’ve done that too often. ${getWaitText(failure)}`
	if (failure.reason === "file_too_large") return getFileLimitText(failure.details)
	return TEXT_BY_REASON[failure.reason]
}

/** Returns the text for the length violation that a `protocol` text schema reported, if any. */
export function getLengthErrorText(error: z.ZodError | undefined): string | null {
	const issue = error?.issues[0]
	if (issue?.code === "too_big")
		return `Use at most ${formatCount(Number(issue.maximum), "character")}.`
	if (issue?.code !== "too_small") return null
	return issue.minimum > 1 ? `Enter at least ${issue.minimum} characters.` : "This can’t be empty."
}
