import type { Message } from "@chalkpost/protocol"
import { ignoreError } from "../helpers/clientError"
import type { LocalFiles } from "../services/adapters"
import { getDownloadDirectory } from "../services/localPaths"
import type { SessionContext } from "./sessionContext"

/** Deletes `directory` and every cached image, since expo-image cannot evict a single one. */
export async function deleteLocalCopies(localFiles: LocalFiles, directory: string): Promise<void> {
	await Promise.allSettled([localFiles.deletePath(directory), localFiles.clearImageCache()])
}

/** Deletes the local files of those `messages` that are deleted. Call it before applying them. */
export function deleteFilesOfDeletedMessages(
	{ userId, groups, dependencies: { localFiles } }: SessionContext,
	messages: Message[],
): void {
	for (const { id, groupId } of messages.filter((message) => message.deleted)) {
		const directory = getDownloadDirectory(userId, groupId, id)
		const held = groups.getGroup(groupId)?.timeline.messages.find((message) => message.id === id)
		if (held?.attachment?.thumbnailUrl) void deleteLocalCopies(localFiles, directory)
		else localFiles.deletePath(directory).catch(ignoreError)
	}
}
