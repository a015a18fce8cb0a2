import type { Attachment } from "@chalkpost/protocol"
import { ClientError, ignoreError } from "../helpers/clientError"
import { downloadAttachment } from "../services/downloads"
import type { TransferOptions } from "../services/httpClient"
import { getDownloadDirectory } from "../services/localPaths"
import type { LocalFile } from "../types/files"
import type { SessionContext } from "./sessionContext"

/** Keeps no file if the session, the membership or the message ended during the download. */
export async function downloadMessageAttachment(
	{ userId, api, dependencies, groups, signal }: SessionContext,
	groupId: string,
	messageId: string,
	attachment: Attachment,
	options: TransferOptions,
): Promise<LocalFile> {
	const directory = getDownloadDirectory(userId, groupId, messageId)
	const file = await downloadAttachment(api, dependencies, directory, attachment, options)
	if (signal.aborted || !groups.getGroup(groupId) || groups.isMessageDeleted(groupId, messageId)) {
		await dependencies.localFiles.deletePath(directory).catch(ignoreError)
		throw new ClientError("file_missing", `messageId ${messageId} is no longer accessible`)
	}
	return file
}
