import type pg from "pg"
import { createBatchedQuery } from "../database/batching"
import { isRowError } from "../database/errors"
import { prepareRowListStatement, type RowListStatement } from "../database/queries"

export interface NewMessageRow {
	id: string
	groupId: string
	/** The group's `access_version` under which the send was authorized. */
	accessVersion: number
	senderId: string
	clientId: string
	text: string | null
	attachmentId: string | null
	sentAt: string
}

interface InsertedRow {
	id: string
	sequence: number
}

// Under READ COMMITTED, a statement that waited for the group's lock re-evaluates only that row,
// not joined membership rows. Comparing `access_version` is what detects a concurrent removal.
function prepareInsert(
	name: string,
	inputFilter = "",
): RowListStatement<NewMessageRow, InsertedRow> {
	return prepareRowListStatement(
		name,
		{
			id: "uuid",
			groupId: "uuid",
			accessVersion: "int",
			senderId: "uuid",
			clientId: "text",
			text: "text",
			attachmentId: "uuid",
			sentAt: "timestamptz",
		},
		(input) => `WITH candidates AS (
			SELECT input.* FROM ${input} ${inputFilter}
		), accepted AS (
			UPDATE groups SET revision = revision + 1 FROM candidates
			WHERE groups.id = group_id AND groups.access_version = candidates.access_version
			RETURNING candidates.*, revision
		)
		INSERT INTO messages
			(group_id, sequence, changed_revision, id, sender_id, client_id, text, attachment_id, sent_at)
		SELECT group_id, revision, revision, id, sender_id, client_id, text, attachment_id, sent_at
		FROM accepted
		RETURNING id, sequence`,
	)
}

const insertMessages = prepareInsert("insert_messages")

// Skips every row that would wait for a lock or violate `messages_client_id_key`.
const insertUncontendedMessages = prepareInsert(
	"insert_uncontended_messages",
	`JOIN groups ON groups.id = group_id
	JOIN users ON users.id = sender_id
	WHERE (
		SELECT true FROM messages
		WHERE (sender_id, group_id, client_id) = (input.sender_id, input.group_id, input.client_id)
	) IS NULL
	FOR NO KEY UPDATE OF groups SKIP LOCKED
	FOR KEY SHARE OF users SKIP LOCKED`,
)

/** One row's error rolls back the batch; the rows are then inserted separately. */
function discardRolledBackBatch(error: unknown): InsertedRow[] {
	if (!isRowError(error)) throw error
	return []
}

const insertInBatch = createBatchedQuery(async (pool, rows: NewMessageRow[]) => {
	const insertedRows =
		rows.length > 1 ? await insertUncontendedMessages(pool, rows).catch(discardRolledBackBatch) : []
	return rows.map((row) => insertedRows.find(({ id }) => id === row.id))
})

/**
 * Resolves to the message's sequence after the commit, or to undefined, with no effect, if
 * `row.accessVersion` is outdated. A row that its batch did not insert gets a statement of its own,
 * so that its wait or failure affects no other group.
 */
export async function insertMessage(
	pool: pg.Pool,
	row: NewMessageRow,
): Promise<number | undefined> {
	// An attachment has a row lock and constraints that the batch does not check.
	const batchedRow = row.attachmentId === null ? await insertInBatch(pool, row) : undefined
	const insertedRow = batchedRow ?? (await insertMessages(pool, [row]))[0]
	return insertedRow?.sequence
}
