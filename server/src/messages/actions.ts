import { canChangePins, canDeleteMessage, type SetPinPayload } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import type { Database } from "../database/schema"
import { ApiError, assertAllowed } from "../errors"
import { deleteFileRow } from "../files/fileRows"
import { purgeDeletedFiles } from "../files/retention"
import { changeGroup } from "../groups/groupTransaction"
import { loadGroupMessage, loadMessagesById } from "./queries"

async function updatePinnedMessageIds(
	transaction: Database,
	groupId: string,
	pinnedMessageIds: string[],
): Promise<void> {
	await transaction
		.updateTable("groups")
		.set({ pinnedMessageIds })
		.where("id", "=", groupId)
		.execute()
}

/** Erases the message's text and file, and unpins it. */
export async function deleteMessage(
	context: ServerContext,
	groupId: string,
	userId: string,
	messageId: string,
): Promise<void> {
	const deletedFileId = await changeGroup(context, groupId, userId, async (change) => {
		const { transaction, recordEvent, group, membership } = change
		const message = await loadGroupMessage(transaction, groupId, messageId)
		assertAllowed(
			canDeleteMessage(membership, message.senderId),
			`Deletion of another user's message by role ${membership.role}`,
		)
		if (message.deleted) return null

		const changedRevision = await recordEvent(groupId, "message:deleted", {
			messageId,
			message: { ...message, deleted: true, text: null, attachment: null },
		})
		await transaction
			.updateTable("messages")
			.set({ deleted: true, text: null, attachmentId: null, changedRevision })
			.where("id", "=", messageId)
			.execute()
		const fileId = message.attachment?.id ?? null
		await deleteFileRow(transaction, fileId)
		const remainingPinIds = group.pinnedMessageIds.filter((id) => id !== messageId)
		await updatePinnedMessageIds(transaction, groupId, remainingPinIds)
		return fileId
	})
	await purgeDeletedFiles(context, deletedFileId)
}

export function setPin(
	context: ServerContext,
	userId: string,
	{ groupId, messageId, pinned }: SetPinPayload,
): Promise<void> {
	return changeGroup(context, groupId, userId, async (change) => {
		const { transaction, recordEvent, group, membership } = change
		const message = await loadGroupMessage(transaction, groupId, messageId)
		const pinIds = group.pinnedMessageIds.filter((id) => id !== messageId)
		if (pinned) pinIds.push(messageId)
		assertAllowed(
			canChangePins(membership.role, pinIds.length),
			`Setting ${pinIds.length} pins by role ${membership.role}`,
		)
		if (pinIds.length === group.pinnedMessageIds.length) return
		if (message.deleted) throw new ApiError("not_found", `messageId ${messageId} is deleted`)

		await updatePinnedMessageIds(transaction, groupId, pinIds)
		const pinnedMessages = await loadMessagesById(transaction, pinIds)
		await recordEvent(groupId, "pin:changed", { pinnedMessages })
	})
}
