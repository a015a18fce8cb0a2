import { FILE_TYPES, normalizeFileName, type ErrorResponse } from "@chalkpost/protocol"
import send from "@fastify/send"
import { create as createContentDisposition } from "content-disposition"
import type { FastifyReply, FastifyRequest } from "fastify"
import { sql } from "kysely"
import type { ServerContext } from "../context"
import type { Database, FileRow } from "../database/schema"
import { ApiError } from "../errors"
import { IS_AVATAR_VISIBLE_IN_GROUP } from "../members/queries"
import { getStorageName, type FileVariant } from "./storage"

const READ_BUFFER_BYTES = 262_144

function createFileNotFoundError(): ApiError {
	return new ApiError("not_found", "params.id matches no file that the caller may read")
}

function loadReadableFile(database: Database, fileId: string, userId: string): Promise<FileRow> {
	const callerGroupIds = sql`(
		SELECT group_id FROM memberships WHERE user_id = ${userId} AND NOT removed
	)`
	return database
		.selectFrom("files")
		.selectAll()
		.where("id", "=", fileId)
		.where(
			sql<boolean>`CASE purpose
				WHEN 'avatar' THEN uploader_id = ${userId} OR EXISTS (
					SELECT FROM memberships JOIN users ON users.id = memberships.user_id
					WHERE users.avatar_file_id = ${fileId} AND NOT removed
						AND memberships.group_id IN ${callerGroupIds} AND ${IS_AVATAR_VISIBLE_IN_GROUP}
				)
				ELSE group_id IN ${callerGroupIds}
			END`,
		)
		.executeTakeFirstOrThrow(createFileNotFoundError)
}

export async function sendFile(
	context: ServerContext,
	request: FastifyRequest<{ Params: { id: string } }>,
	reply: FastifyReply,
	variant: Exclude<FileVariant, "upload">,
): Promise<FastifyReply> {
	const file = await loadReadableFile(context.database, request.params.id, request.caller.id)
	// RFC 9110 answers a suffix longer than the file with all of it; @fastify/send answers 416.
	const suffixLength = Number(/^bytes=-(\d+)$/.exec(request.headers.range ?? "")?.[1])
	if (suffixLength > file.sizeBytes) request.headers.range = "bytes=0-"
	const { statusCode, headers, stream, type } = await send(
		request.raw,
		getStorageName(file.id, variant),
		{
			root: context.config.fileStorageDirectory,
			highWaterMark: READ_BUFFER_BYTES,
		},
	)
	if (statusCode === 404) throw createFileNotFoundError()
	if (statusCode >= 500) throw new Error(`Reading file ${file.id} failed with status ${statusCode}`)
	reply.code(statusCode)
	if (type === "error") {
		if (statusCode === 416) reply.header("content-range", headers["Content-Range"])
		return reply.send({
			error: "invalid_request",
			message: "The Range or precondition header cannot be satisfied",
		} satisfies ErrorResponse)
	}
	const { fileName, mimeType } =
		variant === "thumbnail"
			? { ...FILE_TYPES.jpg, fileName: normalizeFileName(file.fileName, FILE_TYPES.jpg) }
			: file
	return reply
		.headers(headers)
		.header("cache-control", "no-store")
		.header("content-disposition", createContentDisposition(fileName))
		.type(mimeType)
		.send(stream)
}
