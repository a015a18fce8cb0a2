import type { ErrorDetails, ErrorReason } from "@chalkpost/protocol"

export type FailureReason =
	| ErrorReason
	| "network"
	| "timeout"
	| "cancelled"
	| "storage_failed"
	| "file_missing"
	| "camera_denied"
	| "no_application"

export interface Failure {
	reason: FailureReason
	/** `sizeBytes` is the size of the refused file. */
	details: ErrorDetails & { sizeBytes?: number }
}

export class ClientError extends Error implements Failure {
	readonly reason: FailureReason
	readonly details: Failure["details"]

	constructor(reason: FailureReason, message: string, details: Failure["details"] = {}) {
		super(message)
		this.reason = reason
		this.details = details
	}
}

/** Returns the serializable form of `error`. */
export function getFailure(error: unknown): Failure {
	return error instanceof ClientError
		? { reason: error.reason, details: error.details }
		: { reason: "internal_error", details: {} }
}

const TRANSIENT_REASONS: FailureReason[] = [
	"network",
	"timeout",
	"service_unavailable",
	"internal_error",
]

/** Whether repeating the same call immediately can succeed. */
export function isTransientFailure({ reason }: Failure): boolean {
	return TRANSIENT_REASONS.includes(reason)
}

export function throwStorageError(cause: unknown): never {
	throw new ClientError("storage_failed", `Writing to device storage failed: ${String(cause)}`)
}

/** The rejection handler of a best-effort operation. */
export function ignoreError(): undefined {
	return undefined
}
