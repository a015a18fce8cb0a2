import {
	idParamsSchema,
	messagePageQuerySchema,
	messagePageSchema,
	messageParamsSchema,
} from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { NO_CONTENT_RESPONSE, type HttpApp } from "../http/httpApp"
import { deleteMessage } from "./actions"
import { getMessagePage } from "./pages"

export function registerMessageRoutes(app: HttpApp, context: ServerContext): void {
	app.get("/groups/:id/messages", {
		schema: {
			summary:
				"Get the newest messages, those before a sequence, or those created or changed after a revision",
			params: idParamsSchema,
			querystring: messagePageQuerySchema,
			response: { 200: messagePageSchema },
		},
		handler: ({ caller, params, query }) => getMessagePage(context, params.id, caller.id, query),
	})

	app.delete("/groups/:id/messages/:messageId", {
		schema: {
			summary: "Delete a message (its sender or an admin)",
			params: messageParamsSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, params }, reply) => {
			await deleteMessage(context, params.id, caller.id, params.messageId)
			reply.code(204)
		},
	})
}
