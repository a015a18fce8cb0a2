import {
	createGroupRequestSchema,
	groupDetailSchema,
	groupListSchema,
	idParamsSchema,
	updateGroupRequestSchema,
} from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { MULTIPART_CONTENT_TYPES, receiveUpload } from "../files/upload"
import { NO_CONTENT_RESPONSE, type HttpApp } from "../http/httpApp"
import { authorizeGroupAdmin, createGroup, deleteGroup, setGroupIcon, updateGroup } from "./actions"
import { getGroupDetail, listGroups } from "./queries"

export function registerGroupRoutes(app: HttpApp, context: ServerContext): void {
	const response = { 200: groupDetailSchema }

	app.get("/groups", {
		schema: {
			summary: "List the caller's groups, latest activity first",
			response: { 200: groupListSchema },
		},
		handler: async ({ caller }) => ({ groups: await listGroups(context, caller.id) }),
	})

	app.post("/groups", {
		schema: { summary: "Create a group (teachers only)", body: createGroupRequestSchema, response },
		handler: ({ caller, body }) => createGroup(context, caller.id, body),
	})

	app.get("/groups/:id", {
		schema: { summary: "Get a group with its members and pins", params: idParamsSchema, response },
		handler: ({ caller, params }) => getGroupDetail(context, params.id, caller.id),
	})

	app.patch("/groups/:id", {
		schema: {
			summary: "Edit or lock a group (admins only)",
			params: idParamsSchema,
			body: updateGroupRequestSchema,
			response,
		},
		handler: ({ caller, params, body }) => updateGroup(context, params.id, caller.id, body),
	})

	app.delete("/groups/:id", {
		schema: {
			summary: "Delete a group with its messages and files (owner only)",
			params: idParamsSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, params }, reply) => {
			await deleteGroup(context, params.id, caller.id)
			reply.code(204)
		},
	})

	app.put("/groups/:id/icon", {
		schema: {
			summary: "Set a group's icon (admins only)",
			params: idParamsSchema,
			consumes: MULTIPART_CONTENT_TYPES,
			response,
		},
		handler: async (request) => {
			const { caller, params } = request
			await authorizeGroupAdmin(context, params.id, caller.id)
			return receiveUpload(context, request, "icon", (file) =>
				setGroupIcon(context, params.id, caller.id, file),
			)
		},
	})

	app.delete("/groups/:id/icon", {
		schema: { summary: "Delete a group's icon (admins only)", params: idParamsSchema, response },
		handler: ({ caller, params }) => setGroupIcon(context, params.id, caller.id, null),
	})
}
