import { createWriteStream } from "node:fs"
import { pipeline } from "node:stream/promises"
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
	const part = await request
		.file({ limits: { fileSize: maxFileBytes, files: 1, fields: 4, fieldSize: 4_096 } })
		.catch(() => undefined)
	if (part?.fieldname !== "file") throw createMalformedBodyError()

	const { file } = part
	function abortAtLimit(): void {
		file.destroy(
			new ApiError("file_too_large", `file exceeds maxFileBytes ${maxFileBytes}`, { maxFileBytes }),
		)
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
