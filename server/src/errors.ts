import type { ErrorDetails, ErrorReason, Permission } from "@chalkpost/protocol"
import type { FastifyBaseLogger } from "fastify"
import { isDatabaseUnavailableError } from "./database/errors"

/** A refusal that is sent to the client. `message` must contain no secret and no member code. */
export class ApiError extends Error {
	constructor(
		readonly reason: ErrorReason,
		message: string,
		readonly details: ErrorDetails = {},
	) {
		super(message)
	}
}

/** An operator error. `message` is one line that names the cause and the fix. */
export class StartupError extends Error {}

export function describeError(error: unknown): string {
	if (!(error instanceof Error)) return String(error)
	// The AggregateError of a failed dual-stack connection has a code but no message.
	return error.message || ((error as NodeJS.ErrnoException).code ?? error.name)
}

export function assertAllowed(permission: Permission, operation: string): void {
	if (!permission.allowed) {
		throw new ApiError(permission.reason, `${operation} is not permitted: ${permission.reason}`)
	}
}

/** Converts `error` to the refusal for the client, and logs it unless it already is one. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
	if (error instanceof ApiError) return error
	logger.error({ err: error }, "Operation failed")
	if (isDatabaseUnavailableError(error)) {
		return new ApiError("service_unavailable", "The database is unavailable")
	}
	const { code } = error as NodeJS.ErrnoException
	if (code === "ENOSPC" || code === "EDQUOT") {
		return new ApiError("service_unavailable", `FILE_STORAGE_DIRECTORY is full (${code})`)
	}
	return new ApiError("internal_error", "Unexpected server error")
}
