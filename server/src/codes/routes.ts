import {
	codeLookupResponseSchema,
	codeParamsSchema,
	codesRequestSchema,
	userPreviewSchema,
	userSchema,
} from "@chalkpost/protocol"
import { serializeUser } from "../accounts/users"
import type { ServerContext } from "../context"
import { ApiError } from "../errors"
import type { HttpApp } from "../http/httpApp"
import { replaceCode } from "./issuance"
import { lookUpCodes } from "./lookup"

export function registerCodeRoutes(app: HttpApp, context: ServerContext): void {
	app.post("/me/code", {
		schema: { summary: "Issue a new code and retire the old one", response: { 200: userSchema } },
		handler: async ({ caller, networkAddress }) =>
			serializeUser(await replaceCode(context, caller, networkAddress), context.clock),
	})

	app.get("/users/by-code/:code", {
		schema: {
			summary: "Look up one code (teachers only)",
			params: codeParamsSchema,
			response: { 200: userPreviewSchema },
		},
		handler: async ({ caller, networkAddress, params }) => {
			const [result] = await lookUpCodes(context, caller, networkAddress, [params.code])
			if (!result?.user) throw new ApiError("not_found", "params.code matches no user")
			return result.user
		},
	})

	app.post("/users/by-code", {
		schema: {
			summary: "Look up a list of codes (teachers only)",
			body: codesRequestSchema,
			response: { 200: codeLookupResponseSchema },
		},
		handler: async ({ caller, networkAddress, body }) => ({
			results: await lookUpCodes(context, caller, networkAddress, body.codes),
		}),
	})
}
