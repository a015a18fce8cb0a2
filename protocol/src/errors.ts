import { z } from "zod"

export const HTTP_STATUS_BY_REASON = {
	invalid_request: 400,
	unauthorized: 401,
	forbidden: 403,
	group_limit: 403,
	pro_required: 403,
	admin_only: 403,
	muted: 403,
	not_found: 404,
	group_full: 409,
	pin_limit: 409,
	file_too_large: 413,
	body_too_large: 413,
	unsupported_file_type: 415,
	rate_limited: 429,
	internal_error: 500,
	code_unavailable: 503,
	billing_unavailable: 503,
	service_unavailable: 503,
} as const

export type ErrorReason = keyof typeof HTTP_STATUS_BY_REASON

const errorDetailsSchema = z.object({
	/** Set with `file_too_large`. */
	maxFileBytes: z.int().optional(),
	/** Set with `file_too_large` if the pixel count, not the byte count, exceeds its limit. */
	maxImagePixels: z.int().optional(),
	/** Set with `rate_limited`; equal to the `Retry-After` header. */
	retryAfterSeconds: z.int().optional(),
})
export type ErrorDetails = z.infer<typeof errorDetailsSchema>

export const errorResponseSchema = z.object({
	error: z.enum(Object.keys(HTTP_STATUS_BY_REASON) as ErrorReason[]),
	message: z.string(),
	...errorDetailsSchema.shape,
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
