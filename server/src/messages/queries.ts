import type { Message } from "@chalkpost/protocol"
import { sql, type Selectable, type SelectQueryBuilder } from "kysely"
import type { Database, Tables } from "../database/schema"
import { ApiError } from "../errors"
import { serializeAttachment, type AttachmentColumns } from "../files/fileUrls"

type MessageRow = Omit<Selectable<Tables["messages"]>, "changedRevision" | "attachmentId"> & {
	senderDisplayName: string | null
	file: AttachmentColumns | null
}
type MessageQuery = SelectQueryBuilder<Tables, "messages", MessageRow>

const SENDER_DISPLAY_NAME = sql<string | null>`(
	SELECT display_name FROM users WHERE id = messages.sender_id
)`

const ATTACHED_FILE = sql<AttachmentColumns | null>`(
	SELECT json_build_object(
		'id', id, 'kind', kind, 'fileName', file_name, 'mimeType', mime_type, 'sizeBytes', size_bytes
	) FROM files WHERE id = messages.attachment_id
)`

/** Loads the messages that `applyFilter` selects. The caller must have authorized the access. */
export async function loadMessages(
	database: Database,
	applyFilter: (query: MessageQuery) => MessageQuery,
): Promise<Message[]> {
	const rows = await applyFilter(
		database
			.selectFrom("messages")
			.select(["id", "groupId", "clientId", "sequence", "senderId", "text", "sentAt", "deleted"])
			.select([SENDER_DISPLAY_NAME.as("senderDisplayName"), ATTACHED_FILE.as("file")]),
	).execute()
	return rows.map(({ file, ...row }) => ({
		...row,
		attachment: file && serializeAttachment(file),
		sentAt: row.sentAt.toISOString(),
	}))
}

/** Returns the messages in the order of `messageIds`. */
export async function loadMessagesById(
	database: Database,
	messageIds: string[],
): Promise<Message[]> {
	if (messageIds.length === 0) return []
	return loadMessages(database, (query) =>
		query
			.where(sql<boolean>`id = ANY(${messageIds})`)
			.orderBy(sql`array_position(${messageIds}::uuid[], id)`),
	)
}

export async function loadGroupMessage(
	database: Database,
	groupId: string,
	messageId: string,
): Promise<Message> {
	const [message] = await loadMessagesById(database, [messageId])
	if (message?.groupId !== groupId) {
		throw new ApiError("not_found", `messageId ${messageId} matches no message of the group`)
	}
	return message
}
