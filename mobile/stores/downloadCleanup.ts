import type { Message } from "@chalkpost/protocol"
import { ignoreError } from "../helpers/clientError"
import type { LocalFiles } from "../services/adapters"
import { getDownloadDirectory } from "../services/localPaths"
import type { SessionContext } from "./sessionContext"

/** Deletes `directory` and every cached image, since expo-image cannot evict a single one. */
export async function deleteLocalCopies(localFiles: LocalFiles, directory: string): Promise<void> {
	await Promise.allSettled([localFiles.deletePath(directory), localFiles.clearImageCache()])
}

export function deleteFilesOfGroup(
	{ userId, dependencies }: SessionContext,
	groupId: string,
): void {
	void deleteLocalCopies(dependencies.localFiles, getDownloadDirectory(userId, groupId))
}

/** Deletes the local files of those `messages` that are deleted. Call it before applying them. */
export function deleteFilesOfDeletedMessages(
	{ userId, groups, dependencies: { localFiles } }: SessionContext,
	messages: Message[],
): void {
	for (const { id, groupId, sequence } of messages.filter((message) => message.deleted)) {
		const directory = getDownloadDirectory(userId, groupId, id)
		const timeline = groups.getGroup(groupId)?.timeline
		const held = timeline?.messages.find((message) => message.id === id)
		// A message older than the loaded range can have been displayed in an earlier run.
		const isImageCached = held ? held.attachment?.thumbnailUrl : sequence <= (timeline?.cursor ?? 0)
		if (isImageCached) void deleteLocalCopies(localFiles, directory)
		else localFiles.deletePath(directory).catch(ignoreError)
	}
}
