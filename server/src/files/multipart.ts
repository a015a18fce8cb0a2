import { createWriteStream } from "node:fs"
import { pipeline } from "node:stream/promises"
import { MAX_PAYLOAD_BYTES } from "@chalkpost/protocol"
import type { MultipartFile } from "@fastify/multipart"
import type { FastifyRequest } from "fastify"
import { ApiError } from "../errors"

const WRITE_BUFFER_BYTES = 1_048_576

function createMalformedBodyError(): ApiError {
	return new ApiError(
		"invalid_request",
		'Expected a complete multipart/form-data body with one file part named "file"',
	)
}

function createFileTooLargeError(maxFileBytes: number): ApiError {
	return new ApiError("file_too_large", `file exceeds maxFileBytes ${maxFileBytes}`, {
		maxFileBytes,
	})
}

/** Also bounds the whole body, because the parser discards text outside a file without limit. */
function findFilePart(
	request: FastifyRequest,
	maxFileBytes: number,
): Promise<MultipartFile | undefined> {
	const maxBodyBytes = maxFileBytes + MAX_PAYLOAD_BYTES
	return new Promise((resolve, reject) => {
		if (Number(request.headers["content-length"]) > maxBodyBytes) {
			return reject(createFileTooLargeError(maxFileBytes))
		}
		request
			.file({ limits: { fileSize: maxFileBytes, files: 1, fields: 4, fieldSize: 4_096 } })
			.then(resolve, () => reject(createMalformedBodyError()))
		let receivedBytes = 0
		request.raw.on("data", (chunk: Buffer) => {
			receivedBytes += chunk.length
			if (receivedBytes > maxBodyBytes) reject(createFileTooLargeError(maxFileBytes))
		})
	})
}

/** React Native percent-encodes a part's file name, so the text field `fileName` has priority. */
function getRawFileName({ fields, filename }: MultipartFile): string {
	const [field] = [fields.fileName].flat()
	return (
		(field?.type === "field" && typeof field.value === "string" && field.value) || filename || ""
	)
}

/** Streams the request's file part to `path`, flushes it, and resolves to its unsanitized name. */
export async function saveFilePart(
	request: FastifyRequest,
	path: string,
	maxFileBytes: number,
): Promise<string> {
	const part = await findFilePart(request, maxFileBytes)
	if (part?.fieldname !== "file") throw createMalformedBodyError()

	const { file } = part
	function abortAtLimit(): void {
		file.destroy(createFileTooLargeError(maxFileBytes))
	}
	// Without this, the parser reads and discards the rest of an oversized part.
	if (file.truncated) abortAtLimit()
	else file.once("limit", abortAtLimit)

	const output = createWriteStream(path, { flush: true, highWaterMark: WRITE_BUFFER_BYTES })
	try {
		await pipeline(file, output)
	} catch (error) {
		// A pending open() would otherwise create the file after the caller has deleted it.
		if (!output.closed) await new Promise<void>((resolve) => output.once("close", resolve))
		const isSystemError = (error as NodeJS.ErrnoException).syscall !== undefined
		throw error instanceof ApiError || isSystemError ? error : createMalformedBodyError()
	}
	return getRawFileName(part)
}
