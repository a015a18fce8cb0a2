import type { Attachment } from "@chalkpost/protocol"

export type AttachmentColumns = Omit<Attachment, "url" | "thumbnailUrl">

function getFileUrl(fileId: string): string {
	return `/files/${fileId}`
}

export function getOptionalFileUrl(fileId: string | null): string | null {
	return fileId && getFileUrl(fileId)
}

export function serializeAttachment(file: AttachmentColumns): Attachment {
	const { id, kind, fileName, mimeType, sizeBytes } = file
	const url = getFileUrl(id)
	const thumbnailUrl = kind === "image" ? `${url}/thumbnail` : null
	return { id, kind, fileName, mimeType, sizeBytes, url, thumbnailUrl }
}
