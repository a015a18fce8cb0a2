import { sql } from "kysely"
import type { ServerContext } from "../context"
import { deleteStoredBytes } from "./storage"

const UNSENT_UPLOAD_RETENTION_MS = 86_400_000

/** Ensures that the bytes of `fileId` are deleted even if the process dies during the upload. */
export async function scheduleUploadDeletion(
	{ database, clock }: ServerContext,
	fileId: string,
): Promise<void> {
	const dueAt = new Date(clock.getCurrentTime().getTime() + UNSENT_UPLOAD_RETENTION_MS)
	await database.insertInto("pendingFileDeletions").values({ fileId, dueAt }).execute()
}

export async function deleteUnsentAttachments({ database, clock }: ServerContext): Promise<void> {
	await database
		.deleteFrom("files")
		.where("purpose", "=", "attachment")
		.where(
			"createdAt",
			"<=",
			new Date(clock.getCurrentTime().getTime() - UNSENT_UPLOAD_RETENTION_MS),
		)
		.where(sql<boolean>`NOT EXISTS (SELECT FROM messages WHERE attachment_id = files.id)`)
		.execute()
}

/**
 * Deletes the bytes that are due: those of `onlyFileId` if it is given, and none if it is null.
 * Never rejects: a failed deletion stays queued for maintenance.
 */
export async function purgeDeletedFiles(
	context: ServerContext,
	onlyFileId?: string | null,
): Promise<void> {
	if (onlyFileId === null) return
	const { database, clock, config, logger } = context

	function logFailure(error: unknown): never[] {
		logger.error({ err: error }, "File deletion failed")
		return []
	}

	const query = database
		.selectFrom("pendingFileDeletions")
		.select("fileId")
		.where("dueAt", "<=", clock.getCurrentTime())
	const dueFiles = await (onlyFileId ? query.where("fileId", "=", onlyFileId) : query)
		.execute()
		.catch(logFailure)
	for (const { fileId } of dueFiles) {
		await deleteStoredBytes(config.fileStorageDirectory, fileId)
			.then(() =>
				database.deleteFrom("pendingFileDeletions").where("fileId", "=", fileId).execute(),
			)
			.catch(logFailure)
	}
}
