import type { IncomingMessage, Server, ServerResponse } from "node:http"
import { MAX_PAYLOAD_BYTES } from "@chalkpost/protocol"
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify"
import {
	serializerCompiler,
	validatorCompiler,
	type ZodTypeProvider,
} from "fastify-type-provider-zod"
import { z } from "zod"
import type { ServerConfig } from "../config"
import { ApiError } from "../errors"
import { sendErrorResponse } from "./errorResponses"
import { LOG_SERIALIZERS } from "./logSerializers"

const IDLE_CONNECTION_TIMEOUT_MS = 120_000

declare module "fastify" {
	// Inputs of the generated API reference.
	interface FastifySchema {
		summary?: string
		consumes?: readonly string[]
	}
}

export type HttpApp = FastifyInstance<
	Server,
	IncomingMessage,
	ServerResponse,
	FastifyBaseLogger,
	ZodTypeProvider
>

export const NO_CONTENT_RESPONSE = { 204: z.undefined() }

export function createHttpApp({ logLevel, trustedProxies }: ServerConfig): HttpApp {
	const app = Fastify({
		logger: { level: logLevel, serializers: LOG_SERIALIZERS },
		// Fastify's `true` would trust every hop, including entries that the client wrote.
		trustProxy: trustedProxies === "direct_peer" ? (_address, hop) => hop === 0 : trustedProxies,
		bodyLimit: MAX_PAYLOAD_BYTES,
		connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
		// Requests that arrive on open connections during shutdown are served.
		return503OnClosing: false,
		frameworkErrors: sendErrorResponse,
	})
	app.setValidatorCompiler(validatorCompiler)
	app.setSerializerCompiler(serializerCompiler)
	app.setErrorHandler(sendErrorResponse)
	app.setNotFoundHandler((request) => {
		throw new ApiError("not_found", `No ${request.method} route matches the request path`)
	})
	return app.withTypeProvider<ZodTypeProvider>()
}
