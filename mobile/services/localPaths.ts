// The directory layout of `LocalFiles`. Outbox paths are a stored format.

export function getUserDirectory(userId: string): string {
	return `users/${userId}`
}

export function getOutboxFilePath(userId: string, clientId: string): string {
	return `${getUserDirectory(userId)}/outbox/${clientId}`
}

/** Each omitted argument widens the result to the enclosing directory. */
export function getDownloadDirectory(userId: string, groupId?: string, messageId?: string): string {
	return [getUserDirectory(userId), "downloads", groupId, messageId].filter(Boolean).join("/")
}
