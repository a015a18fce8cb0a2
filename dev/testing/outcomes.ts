// Reduces responses and acknowledgements to one comparable string: "ok" or the error reason.
import type { Acknowledgement, ErrorReason, ErrorResponse } from "@chalkpost/protocol"
import { sendRequest } from "../server/scriptedClient"

export type Outcome = "ok" | ErrorReason

/** Takes the arguments of `sendRequest`. */
export async function attemptRequest(...request: Parameters<typeof sendRequest>): Promise<Outcome> {
	const { status, body } = await sendRequest<ErrorResponse>(...request)
	return status < 300 ? "ok" : body.error
}

export function getOutcome(acknowledgement: Acknowledgement<object>): Outcome {
	return acknowledgement.ok ? "ok" : acknowledgement.reason
}

export function countOccurrences(values: string[]): Record<string, number> {
	const counts: Record<string, number> = {}
	for (const value of values) counts[value] = (counts[value] ?? 0) + 1
	return counts
}
