import { canSendMessage, type Attachment } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import type { Database } from "../database/schema"
import { ApiError, assertAllowed } from "../errors"
import { loadGroupAccess } from "../groups/access"
import { changeGroup } from "../groups/groupTransaction"
import { insertFileRow, type StoredFile } from "./fileRows"
import { serializeAttachment } from "./fileUrls"

export async function authorizeAttachmentUpload(
	{ database, clock }: ServerContext,
	groupId: string,
	userId: string,
): Promise<void> {
	const { group, membership } = await loadGroupAccess(database, groupId, userId)
	assertAllowed(canSendMessage(membership, group, clock.getCurrentTime()), "Attachment upload")
}

export async function createAttachment(
	context: ServerContext,
	groupId: string,
	userId: string,
	file: StoredFile,
): Promise<Attachment> {
	await changeGroup(context, groupId, userId, ({ transaction }) =>
		insertFileRow(transaction, file, groupId),
	)
	return serializeAttachment(file)
}

export function createAttachmentNotFoundError(): ApiError {
	return new ApiError(
		"not_found",
		"attachmentId matches no unsent upload of the caller to the group",
	)
}

export async function loadUploadedAttachment(
	database: Database,
	groupId: string,
	uploaderId: string,
	attachmentId: string,
): Promise<Attachment> {
	const file = await database
		.selectFrom("files")
		.selectAll()
		.where("id", "=", attachmentId)
		.where("purpose", "=", "attachment")
		.where("groupId", "=", groupId)
		.where("uploaderId", "=", uploaderId)
		.executeTakeFirstOrThrow(createAttachmentNotFoundError)
	return serializeAttachment(file)
}
