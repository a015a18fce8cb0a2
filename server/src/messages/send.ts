import { randomUUID } from "node:crypto"
import { canSendMessage, type Message, type SendMessagePayload } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { getViolatedConstraint, isDatabaseUnavailableError } from "../database/errors"
import { ApiError, assertAllowed } from "../errors"
import { createAttachmentNotFoundError, loadUploadedAttachment } from "../files/attachments"
import { getOptionalFileUrl } from "../files/fileUrls"
import { createGroupNotFoundError, loadGroupAccess } from "../groups/access"
import { notifyMembers } from "../push/actions"
import { insertMessage } from "./messageInsert"
import { loadMessages } from "./queries"
import { reloadSendAccess, type SendAccess } from "./sendAccess"

/** Stores and emits the message. Resolves to undefined, with no effect, if `access` is outdated. */
async function publishMessage(
	context: ServerContext,
	access: SendAccess | undefined,
	senderId: string,
	{ groupId, clientId, text = null, attachmentId = null }: SendMessagePayload,
): Promise<Message | undefined> {
	const sender = access?.membersById.get(senderId)
	if (!access || !sender) throw createGroupNotFoundError()
	const now = context.clock.getCurrentTime()
	assertAllowed(canSendMessage(sender, access, now), "message:send")
	const attachment = attachmentId
		? await loadUploadedAttachment(context.database, groupId, senderId, attachmentId)
		: null

	const id = randomUUID()
	const sentAt = now.toISOString()
	const { accessVersion } = access
	const row = { id, groupId, accessVersion, senderId, clientId, text, attachmentId, sentAt }
	const sequence = await insertMessage(context.pool, row).catch((error: unknown) => {
		// If the connection was lost, the message may be stored, and its retry will emit nothing.
		if (isDatabaseUnavailableError(error)) context.broadcaster.requestSync(access.memberIds)
		const isAttachmentUnavailable = getViolatedConstraint(error)?.startsWith("messages_attachment")
		throw isAttachmentUnavailable ? createAttachmentNotFoundError() : error
	})
	if (sequence === undefined) return undefined

	const message: Message = {
		id,
		groupId,
		clientId,
		sequence,
		senderId,
		senderDisplayName: sender.displayName,
		text,
		attachment,
		sentAt,
		deleted: false,
	}
	const senderAvatarUrl = getOptionalFileUrl(sender.avatarFileId)
	context.broadcaster.emitEvent(access.memberIds, {
		name: "message:new",
		payload: { groupId, revision: sequence, message, senderAvatarUrl },
	})
	void notifyMembers(context, groupId, access.groupName, senderId)
	return message
}

async function publishWithCurrentAccess(
	context: ServerContext,
	senderId: string,
	payload: SendMessagePayload,
): Promise<Message> {
	const { pool, sendAccessCache, clock } = context
	const cachedAccess = sendAccessCache.get(payload.groupId)
	const sender = cachedAccess?.membersById.get(senderId)
	let message: Message | undefined
	if (
		cachedAccess &&
		sender &&
		canSendMessage(sender, cachedAccess, clock.getCurrentTime()).allowed
	) {
		message = await publishMessage(context, cachedAccess, senderId, payload)
	}
	while (!message) {
		const access = await reloadSendAccess(pool, sendAccessCache, payload.groupId)
		message = await publishMessage(context, access, senderId, payload)
	}
	return message
}

/**
 * For a current member, a repeated `clientId` resolves to the stored message and emits nothing,
 * even if the send would now be refused.
 */
export async function sendMessage(
	context: ServerContext,
	senderId: string,
	payload: SendMessagePayload,
): Promise<Message> {
	try {
		return await context.sendQueue.enqueueSend(payload.groupId, () =>
			publishWithCurrentAccess(context, senderId, payload),
		)
	} catch (error) {
		const isDuplicate = getViolatedConstraint(error) === "messages_client_id_key"
		if (!isDuplicate && !(error instanceof ApiError)) throw error
		await loadGroupAccess(context.database, payload.groupId, senderId)
		const [storedMessage] = await loadMessages(context.database, (query) =>
			query
				.where("senderId", "=", senderId)
				.where("groupId", "=", payload.groupId)
				.where("clientId", "=", payload.clientId),
		)
		if (!storedMessage) throw error
		return storedMessage
	}
}
