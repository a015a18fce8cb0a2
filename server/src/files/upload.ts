import { randomUUID } from "node:crypto"
import { rename, rm, stat, writeFile } from "node:fs/promises"
import { FILE_TYPES, getPlanLimits, normalizeFileName, type FileType } from "@chalkpost/protocol"
import type { FastifyRequest } from "fastify"
import { assertTokenValid } from "../accounts/authentication"
import type { ServerContext } from "../context"
import { isDatabaseUnavailableError } from "../database/errors"
import { ApiError } from "../errors"
import type { StoredFile } from "./fileRows"
import { assertPixelCount, encodeImage } from "./images"
import { saveFilePart } from "./multipart"
import { scheduleUploadDeletion } from "./retention"
import { deleteStoredBytes, flushDirectory, getStoragePath } from "./storage"
import { detectFileType } from "./typeDetection"

export const MULTIPART_CONTENT_TYPES = ["multipart/form-data"]

/** Replaces the `upload` variant of `fileId` with its final variants, and returns their type. */
async function convertUpload(
	directory: string,
	fileId: string,
	purpose: StoredFile["purpose"],
	maxFileBytes: number,
): Promise<FileType> {
	const uploadPath = getStoragePath(directory, fileId, "upload")
	const contentPath = getStoragePath(directory, fileId, "content")
	const isAttachment = purpose === "attachment"
	const fileType = await detectFileType(uploadPath)
	if (!fileType || (!isAttachment && fileType.kind !== "image")) {
		const allowedTypes = isAttachment ? Object.keys(FILE_TYPES).join(", ") : "jpg, png"
		throw new ApiError("unsupported_file_type", `The content of file is none of: ${allowedTypes}`)
	}
	if (fileType.kind !== "image") {
		await rename(uploadPath, contentPath)
		return fileType
	}

	await assertPixelCount(uploadPath, maxFileBytes)
	const outputType = isAttachment ? fileType : FILE_TYPES.jpg
	const content = await encodeImage(uploadPath, isAttachment ? "original" : "avatar", outputType)
	await writeFile(contentPath, content, { flush: true })
	if (isAttachment) {
		const thumbnail = await encodeImage(uploadPath, "thumbnail", FILE_TYPES.jpg)
		await writeFile(getStoragePath(directory, fileId, "thumbnail"), thumbnail, { flush: true })
	}
	await rm(uploadPath)
	return outputType
}

/**
 * Stores the request's file durably, outside any transaction, and then calls `commitFile`, which
 * must insert its row. If any step fails, the bytes are deleted.
 */
export async function receiveUpload<Result>(
	context: ServerContext,
	request: FastifyRequest,
	purpose: StoredFile["purpose"],
	commitFile: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
	const { caller } = request
	await context.throttle.consumePoint("uploadsPerAccount", caller.id)
	const { maxFileBytes } = getPlanLimits(caller, context.clock.getCurrentTime())
	const directory = context.config.fileStorageDirectory
	const id = randomUUID()
	await scheduleUploadDeletion(context, id)
	try {
		const rawName = await saveFilePart(
			request,
			getStoragePath(directory, id, "upload"),
			maxFileBytes,
		)
		const fileType = await convertUpload(directory, id, purpose, maxFileBytes)
		await flushDirectory(directory)
		await assertTokenValid(context, caller)
		return await commitFile({
			id,
			purpose,
			uploaderId: caller.id,
			kind: fileType.kind,
			mimeType: fileType.mimeType,
			fileName: normalizeFileName(purpose === "attachment" ? rawName : purpose, fileType),
			sizeBytes: (await stat(getStoragePath(directory, id, "content"))).size,
			createdAt: context.clock.getCurrentTime(),
		})
	} catch (error) {
		// If the connection was lost during COMMIT, the row may exist. If it does not, the scheduled
		// deletion still applies.
		if (!isDatabaseUnavailableError(error)) await deleteStoredBytes(directory, id)
		throw error
	}
}
