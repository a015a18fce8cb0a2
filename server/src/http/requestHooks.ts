import type { IncomingHttpHeaders } from "node:http"
import { assertTokenValid, authenticateToken, type Caller } from "../accounts/authentication"
import type { ServerContext } from "../context"
import { getNetworkAddress } from "../limits/networkAddress"
import type { HttpApp } from "./httpApp"

declare module "fastify" {
	interface FastifyContextConfig {
		/** Exempts the route from authentication. */
		isPublic?: boolean
	}
	interface FastifyRequest {
		/** Unset on public routes. */
		caller: Caller
		/** The subject of per-address quotas. */
		networkAddress: string
	}
}

function hasBody(headers: IncomingHttpHeaders): boolean {
	return "transfer-encoding" in headers || Number(headers["content-length"]) > 0
}

/** Authenticates and throttles every request before its body is read. */
export function registerRequestHooks(app: HttpApp, context: ServerContext): void {
	app.decorateRequest("caller")
	app.decorateRequest("networkAddress", {
		getter() {
			return getNetworkAddress(this.ip)
		},
	})
	app.addHook("onRequest", async (request, reply) => {
		reply.header("cache-control", "no-store")
		// Many clients send their default content type without a body, which Fastify would refuse.
		if (!hasBody(request.headers)) delete request.headers["content-type"]
		if (request.is404 || request.routeOptions.config.isPublic) return
		const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1]
		request.caller = await authenticateToken(context, token)
		await context.throttle.consumePoint("requestsPerAccount", request.caller.id)
	})
	app.addHook("preHandler", async ({ caller, body }) => {
		if (caller && body !== undefined) await assertTokenValid(context, caller)
	})
}
