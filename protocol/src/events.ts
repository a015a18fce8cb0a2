import { z } from "zod"
import type { Message } from "./entities"
import type { ErrorDetails, ErrorReason } from "./errors"
import { createOpaqueStringSchema, idFieldSchema, messageTextSchema } from "./fields"

export const sendMessagePayloadSchema = z
	.object({
		groupId: idFieldSchema,
		clientId: createOpaqueStringSchema(128),
		text: messageTextSchema.optional(),
		attachmentId: idFieldSchema.nullish(),
	})
	.refine(
		(payload) => Boolean(payload.text ?? payload.attachmentId),
		"expected visible text or an attachmentId",
	)
export type SendMessagePayload = z.infer<typeof sendMessagePayloadSchema>

export const setPinPayloadSchema = z.object({
	groupId: idFieldSchema,
	messageId: idFieldSchema,
	pinned: z.boolean(),
})
export type SetPinPayload = z.infer<typeof setPinPayloadSchema>

export const joinGroupPayloadSchema = z.object({ groupId: idFieldSchema })
export type JoinGroupPayload = z.infer<typeof joinGroupPayloadSchema>

/** The payload of each client event and the fields of its successful acknowledgement. */
export interface ClientEventContracts {
	"message:send": { payload: SendMessagePayload; result: { message: Message } }
	"pin:set": { payload: SetPinPayload; result: object }
	"group:join": { payload: JoinGroupPayload; result: { revision: number } }
}
export type ClientEventName = keyof ClientEventContracts

export type Acknowledgement<Result> =
	({ ok: true } & Result) | ({ ok: false; reason: ErrorReason } & ErrorDetails)

export type MemberChangeType = "added" | "removed" | "account_deleted" | "updated"

/** The fields of each server event, apart from `groupId` and `revision`. */
export interface ServerEventFields {
	/** A student's first message in a group makes `senderAvatarUrl` available to its members. */
	"message:new": { message: Message; senderAvatarUrl: string | null }
	/** `message` is the deleted message, with null `text` and `attachment`. */
	"message:deleted": { messageId: string; message: Message }
	"pin:changed": { pinnedMessages: Message[] }
	"member:changed": { changeType: MemberChangeType; userIds: string[] }
	"group:locked": { adminOnly: boolean }
	"group:changed": { name: string; subject: string | null; iconUrl: string | null }
}
export type ServerEventName = keyof ServerEventFields

export type ServerEventPayload<Name extends ServerEventName> = ServerEventFields[Name] & {
	groupId: string
	revision: number
}

/** Any server event, discriminated by `name`. */
export type ServerEvent = {
	[Name in ServerEventName]: { name: Name; payload: ServerEventPayload<Name> }
}[ServerEventName]

/** A server event without a payload: events may have been lost, so the client must catch up. */
export const SYNC_REQUIRED_EVENT = "sync:required"
