import { ClientError } from "../helpers/clientError"
import { getOutboxFilePath } from "../services/localPaths"
import type { FileMetadata } from "../types/files"
import type { OutboxEntry } from "../types/outbox"
import type { Outbox } from "./outbox"
import type { SessionContext } from "./sessionContext"

/**
 * Uploads the entry's `file` and resolves to the attachment id. The upload is cancelled if the
 * entry fails or is removed. While it progresses, the deadlines of its group's entries are paused.
 */
export async function uploadEntryFile(
	{ userId, api, dependencies }: SessionContext,
	outbox: Outbox,
	{ clientId, groupId }: OutboxEntry,
	file: FileMetadata,
): Promise<string> {
	const controller = new AbortController()
	let lastProgressTime = Date.now()

	function abortUnlessSending(): void {
		if (outbox.getEntry(clientId)?.status !== "sending") controller.abort()
	}

	function recordProgress(fraction: number): void {
		if (controller.signal.aborted) return
		const pausedMs = Date.now() - lastProgressTime
		lastProgressTime += pausedMs
		outbox.store.setState(({ entries, uploadProgress }) => ({
			uploadProgress: { ...uploadProgress, [clientId]: fraction },
			entries: entries.map((entry) =>
				entry.groupId === groupId && entry.status === "sending"
					? { ...entry, deadline: entry.deadline + pausedMs }
					: entry,
			),
		}))
	}

	const unsubscribe = outbox.store.subscribe(abortUnlessSending)
	try {
		const uri = await dependencies.localFiles.getFileUri(getOutboxFilePath(userId, clientId))
		if (!uri)
			throw new ClientError("file_missing", `The outbox has no file for clientId ${clientId}`)
		const attachment = await api.uploadAttachment(
			groupId,
			{ ...file, uri },
			{ signal: controller.signal, onProgress: recordProgress },
		)
		outbox.updateEntry(clientId, { attachmentId: attachment.id })
		return attachment.id
	} finally {
		unsubscribe()
		const { [clientId]: _fraction, ...uploadProgress } = outbox.store.getState().uploadProgress
		outbox.store.setState({ uploadProgress })
	}
}
