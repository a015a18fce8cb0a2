// The real server, with hooks that record, delay, drop or replace the HTTP responses of one token.
import type { FastifyReply, FastifyRequest } from "fastify"
import { onTestFinished } from "vitest"
import { startSuiteServer } from "./classroom"
import { createGate, type Gate } from "./gate"
import type { TestServer } from "./testServer"

interface Caller {
	token: string
}

interface Interceptor {
	hook: "onRequest" | "onSend"
	token: string
	pattern: RegExp
	intercept(reply: FastifyReply): unknown
}

/** A `pattern` is tested against "METHOD /path?query". Each fault applies to one request. */
export interface InterceptedServer extends TestServer {
	/** Removes and returns the recorded requests of `caller`. */
	takeRequests(caller: Caller): string[]
	/** Computes the response, and sends it when the gate opens. */
	holdResponse(caller: Caller, pattern: RegExp): Gate
	/** Handles the request, and closes the connection instead of responding. */
	dropResponse(caller: Caller, pattern: RegExp): void
	/** Responds without handling the request. A string `body` is sent as HTML. */
	replaceResponse(caller: Caller, pattern: RegExp, status: number, body: string | object): void
}

/** Await at the top level of a test file. */
export async function startInterceptedServer(): Promise<InterceptedServer> {
	const interceptors = new Set<Interceptor>()
	const requestsByToken = new Map<string, string[]>()

	async function runHook(
		hook: Interceptor["hook"],
		request: FastifyRequest,
		reply: FastifyReply,
	): Promise<void> {
		const token = request.headers.authorization?.replace("Bearer ", "") ?? ""
		const requestLine = `${request.method} ${request.url}`
		if (hook === "onRequest")
			requestsByToken.set(token, [...(requestsByToken.get(token) ?? []), requestLine])
		const interceptor = [...interceptors].find(
			(other) => other.hook === hook && other.token === token && other.pattern.test(requestLine),
		)
		if (!interceptor) return
		interceptors.delete(interceptor)
		await interceptor.intercept(reply)
	}

	const server = await startSuiteServer({
		dependencies: {
			async registerPlugins(app) {
				app.addHook("onRequest", (request, reply) => runHook("onRequest", request, reply))
				app.addHook("onSend", (request, reply) => runHook("onSend", request, reply))
			},
		},
	})
	const faults: Omit<InterceptedServer, keyof TestServer> = {
		takeRequests: ({ token }) => requestsByToken.get(token)?.splice(0) ?? [],
		holdResponse({ token }, pattern) {
			const gate = createGate()
			interceptors.add({ hook: "onSend", token, pattern, intercept: gate.enter })
			onTestFinished(gate.open)
			return gate
		},
		dropResponse({ token }, pattern) {
			interceptors.add({ hook: "onSend", token, pattern, intercept: ({ raw }) => raw.destroy() })
		},
		replaceResponse({ token }, pattern, status, body) {
			const type = typeof body === "string" ? "text/html" : "application/json"
			const intercept = (reply: FastifyReply): unknown => reply.code(status).type(type).send(body)
			interceptors.add({ hook: "onRequest", token, pattern, intercept })
		},
	}
	return Object.assign(server, faults)
}
