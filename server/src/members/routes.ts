import {
	addMembersResponseSchema,
	codesRequestSchema,
	idParamsSchema,
	memberParamsSchema,
	memberSchema,
	readCursorRequestSchema,
	updateMemberRequestSchema,
} from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { NO_CONTENT_RESPONSE, type HttpApp } from "../http/httpApp"
import { advanceReadCursor, dismissAddedByNotice, removeMember, updateMember } from "./actions"
import { addMembers } from "./addMembers"

export function registerMemberRoutes(app: HttpApp, context: ServerContext): void {
	app.post("/groups/:id/members", {
		schema: {
			summary: "Add members by code (admins only)",
			params: idParamsSchema,
			body: codesRequestSchema,
			response: { 200: addMembersResponseSchema },
		},
		handler: async ({ caller, networkAddress, params, body }) => ({
			results: await addMembers(context, params.id, caller, networkAddress, body.codes),
		}),
	})

	app.patch("/groups/:id/members/:userId", {
		schema: {
			summary: "Mute or unmute a member (admins only), or change their role (owner only)",
			params: memberParamsSchema,
			body: updateMemberRequestSchema,
			response: { 200: memberSchema },
		},
		handler: ({ caller, params, body }) =>
			updateMember(context, params.id, caller.id, params.userId, body),
	})

	app.delete("/groups/:id/members/:userId", {
		schema: {
			summary: "Remove a member (admins only); the caller's own id leaves the group",
			params: memberParamsSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, params }, reply) => {
			await removeMember(context, params.id, caller.id, params.userId)
			reply.code(204)
		},
	})

	app.put("/groups/:id/read", {
		schema: {
			summary: "Advance the caller's read cursor",
			params: idParamsSchema,
			body: readCursorRequestSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, params, body }, reply) => {
			await advanceReadCursor(context, params.id, caller.id, body.sequence)
			reply.code(204)
		},
	})

	app.delete("/groups/:id/added-by", {
		schema: {
			summary: "Dismiss the notice of who added the caller",
			params: idParamsSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, params }, reply) => {
			await dismissAddedByNotice(context, params.id, caller.id)
			reply.code(204)
		},
	})
}
