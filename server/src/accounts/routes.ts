import {
	deletionPreviewSchema,
	recoveryKeyResponseSchema,
	signInRequestSchema,
	signInResponseSchema,
	signUpRequestSchema,
	signUpResponseSchema,
	updateProfileRequestSchema,
	userSchema,
} from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { MULTIPART_CONTENT_TYPES, receiveUpload } from "../files/upload"
import { NO_CONTENT_RESPONSE, type HttpApp } from "../http/httpApp"
import { replaceRecoveryKey, signIn, signOut } from "./credentials"
import { deleteAccount, listSuccessions } from "./deletion"
import { setAvatar, updateProfile } from "./profile"
import { signUp } from "./signUp"
import { serializeUser } from "./users"

export function registerAccountRoutes(app: HttpApp, context: ServerContext): void {
	const { clock } = context

	app.post("/auth/signup", {
		config: { isPublic: true },
		schema: {
			summary: "Create an account",
			body: signUpRequestSchema,
			response: { 200: signUpResponseSchema },
		},
		handler: ({ networkAddress, body }) => signUp(context, networkAddress, body),
	})

	app.post("/auth/signin", {
		config: { isPublic: true },
		schema: {
			summary: "Exchange a recovery key for a token",
			body: signInRequestSchema,
			response: { 200: signInResponseSchema },
		},
		handler: ({ body }) => signIn(context, body.recoveryKey),
	})

	app.post("/auth/signout", {
		schema: {
			summary: "Revoke this token, its sockets and its push token",
			response: NO_CONTENT_RESPONSE,
		},
		handler: async ({ caller }, reply) => {
			await signOut(context, caller)
			reply.code(204)
		},
	})

	app.get("/me", {
		schema: { summary: "Get the caller's profile", response: { 200: userSchema } },
		handler: ({ caller }) => serializeUser(caller, clock),
	})

	app.patch("/me", {
		schema: {
			summary: "Update the caller's profile",
			body: updateProfileRequestSchema,
			response: { 200: userSchema },
		},
		handler: async ({ caller, body }) =>
			serializeUser(await updateProfile(context, caller, body), clock),
	})

	app.delete("/me", {
		schema: { summary: "Delete the account and retire its code", response: NO_CONTENT_RESPONSE },
		handler: async ({ caller }, reply) => {
			await deleteAccount(context, caller)
			reply.code(204)
		},
	})

	app.get("/me/deletion-preview", {
		schema: {
			summary: "List the groups that account deletion would transfer or delete",
			response: { 200: deletionPreviewSchema },
		},
		handler: async ({ caller }) => ({ groups: await listSuccessions(context.database, caller.id) }),
	})

	app.post("/me/recovery-key", {
		schema: {
			summary: "Issue a new recovery key; revoke the old key and every other token",
			response: { 200: recoveryKeyResponseSchema },
		},
		handler: ({ caller }) => replaceRecoveryKey(context, caller),
	})

	app.put("/me/avatar", {
		schema: {
			summary: "Set the caller's avatar",
			consumes: MULTIPART_CONTENT_TYPES,
			response: { 200: userSchema },
		},
		handler: (request) =>
			receiveUpload(context, request, "avatar", async (file) =>
				serializeUser(await setAvatar(context, request.caller, file), clock),
			),
	})

	app.delete("/me/avatar", {
		schema: { summary: "Delete the caller's avatar", response: { 200: userSchema } },
		handler: async ({ caller }) => serializeUser(await setAvatar(context, caller, null), clock),
	})
}
