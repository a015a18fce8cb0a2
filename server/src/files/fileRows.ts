import type { Database, FileRow } from "../database/schema"

/** A file whose bytes are durable on disk but which has no `files` row yet. */
export type StoredFile = Omit<FileRow, "groupId">

/** Also cancels the deletion that was scheduled when the upload began. */
export async function insertFileRow(
	transaction: Database,
	file: StoredFile,
	groupId: string | null,
): Promise<void> {
	await transaction
		.deleteFrom("pendingFileDeletions")
		.where("fileId", "=", file.id)
		.returning("fileId")
		.executeTakeFirstOrThrow()
	await transaction
		.insertInto("files")
		.values({ ...file, groupId })
		.execute()
}

/** A trigger queues the bytes for `purgeDeletedFiles`. A null `fileId` has no effect. */
export async function deleteFileRow(transaction: Database, fileId: string | null): Promise<void> {
	if (fileId) await transaction.deleteFrom("files").where("id", "=", fileId).execute()
}
