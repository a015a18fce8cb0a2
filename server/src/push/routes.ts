import { pushTokenRequestSchema } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { NO_CONTENT_RESPONSE, type HttpApp } from "../http/httpApp"
import { registerPushToken } from "./actions"

export function registerPushRoutes(app: HttpApp, context: ServerContext): void {
	app.put("/me/push-token", {
		schema: {
			summary: "Bind a device's push token to this auth token",
			body: pushTokenRequestSchema,
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller, body }, reply) => {
			await registerPushToken(context, caller, body)
			reply.code(204)
		},
	})
}
