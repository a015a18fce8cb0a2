import {
	joinGroupPayloadSchema,
	sendMessagePayloadSchema,
	setPinPayloadSchema,
	type Acknowledgement,
	type ClientEventContracts,
	type ClientEventName,
} from "@chalkpost/protocol"
import type { z } from "zod"
import type { ServerContext } from "../context"
import { ApiError, convertToApiError } from "../errors"
import { loadGroupAccess } from "../groups/access"
import { setPin } from "../messages/actions"
import { sendMessage } from "../messages/send"

function parsePayload<Payload>(schema: z.ZodType<Payload>, rawPayload: unknown): Payload {
	const result = schema.safeParse(rawPayload)
	if (result.success) return result.data
	const problems = result.error.issues.map(
		({ path, message }) => `${["payload", ...path].join(".")}: ${message}`,
	)
	throw new ApiError("invalid_request", problems.join("; "))
}

export const CLIENT_EVENT_HANDLERS: {
	[Name in ClientEventName]: (
		context: ServerContext,
		userId: string,
		rawPayload: unknown,
	) => Promise<ClientEventContracts[Name]["result"]>
} = {
	async "message:send"(context, userId, rawPayload) {
		const payload = parsePayload(sendMessagePayloadSchema, rawPayload)
		return { message: await sendMessage(context, userId, payload) }
	},
	async "pin:set"(context, userId, rawPayload) {
		await setPin(context, userId, parsePayload(setPinPayloadSchema, rawPayload))
		return {}
	},
	async "group:join"(context, userId, rawPayload) {
		const { groupId } = parsePayload(joinGroupPayloadSchema, rawPayload)
		const { group } = await loadGroupAccess(context.database, groupId, userId)
		return { revision: group.revision }
	},
}

/** Never rejects: every failure becomes a negative acknowledgement. */
export async function handleClientEvent(
	context: ServerContext,
	userId: string,
	eventName: string,
	rawPayload: unknown,
): Promise<Acknowledgement<object>> {
	try {
		await context.throttle.consumePoint("socketEventsPerAccount", userId)
		if (!Object.hasOwn(CLIENT_EVENT_HANDLERS, eventName)) {
			throw new ApiError("invalid_request", "The event name is unknown")
		}
		const handleEvent = CLIENT_EVENT_HANDLERS[eventName as ClientEventName]
		return { ok: true, ...(await handleEvent(context, userId, rawPayload)) }
	} catch (error) {
		const { reason, details } = convertToApiError(error, context.logger)
		return { ok: false, reason, ...details }
	}
}
