import { HTTP_STATUS_BY_REASON, MAX_PAYLOAD_BYTES, type ErrorResponse } from "@chalkpost/protocol"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { ApiError, convertToApiError } from "../errors"

const BODY_DRAIN_TIMEOUT_MS = 10_000

function convertRequestError(error: FastifyError, request: FastifyRequest): ApiError {
	const issue = error.validation?.[0]
	if (issue) {
		const path = [error.validationContext, ...issue.instancePath.split("/")].filter(Boolean)
		return new ApiError("invalid_request", `${path.join(".")}: ${issue.message}`)
	}
	if (error.statusCode === 413) {
		return new ApiError("body_too_large", `The request body exceeds ${MAX_PAYLOAD_BYTES} bytes`)
	}
	if (error.statusCode !== undefined && error.statusCode < 500) {
		// Only the body parser's messages are forwarded: the router's contain the request URL.
		const isBodyError = error.code?.startsWith("FST_ERR_CTP")
		return new ApiError(
			"invalid_request",
			isBodyError ? error.message : `Malformed request (${error.code})`,
		)
	}
	return convertToApiError(error, request.log)
}

/** Most clients read the response only after writing the whole body, so it is discarded briefly. */
function drainUnreadBody({ raw }: FastifyRequest): void {
	if (raw.complete) return
	raw.unpipe().resume()
	setTimeout(() => {
		if (!raw.complete) raw.destroy()
	}, BODY_DRAIN_TIMEOUT_MS).unref()
}

export function sendErrorResponse(
	error: FastifyError,
	request: FastifyRequest,
	reply: FastifyReply,
): void {
	const { reason, message, details } = convertRequestError(error, request)
	drainUnreadBody(request)
	if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds)
	const response: ErrorResponse = { error: reason, message, ...details }
	reply.code(HTTP_STATUS_BY_REASON[reason]).send(response)
}
