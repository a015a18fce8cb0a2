import { attachmentSchema, idParamsSchema } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import type { HttpApp } from "../http/httpApp"
import { authorizeAttachmentUpload, createAttachment } from "./attachments"
import { sendFile } from "./download"
import { MULTIPART_CONTENT_TYPES, receiveUpload } from "./upload"

export function registerFileRoutes(app: HttpApp, context: ServerContext): void {
	app.post("/groups/:id/files", {
		schema: {
			summary: "Upload an attachment for a later message:send",
			params: idParamsSchema,
			consumes: MULTIPART_CONTENT_TYPES,
			response: { 200: attachmentSchema },
		},
		handler: async (request) => {
			const { caller, params } = request
			await authorizeAttachmentUpload(context, params.id, caller.id)
			return receiveUpload(context, request, "attachment", (file) =>
				createAttachment(context, params.id, caller.id, file),
			)
		},
	})

	app.get("/files/:id", {
		schema: { summary: "Download a file; honors Range", params: idParamsSchema },
		handler: (request, reply) => sendFile(context, request, reply, "content"),
	})

	app.get("/files/:id/thumbnail", {
		schema: {
			summary: "Download the JPEG thumbnail of an image attachment",
			params: idParamsSchema,
		},
		handler: (request, reply) => sendFile(context, request, reply, "thumbnail"),
	})
}
