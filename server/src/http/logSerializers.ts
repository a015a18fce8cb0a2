import type { FastifyLoggerOptions } from "fastify"

/**
 * Allow-lists of logged fields. A request URL can contain a member code, so the route pattern
 * replaces it. A PostgreSQL error's `detail` can contain row values, so it is omitted.
 */
export const LOG_SERIALIZERS: FastifyLoggerOptions["serializers"] = {
	req: (request) => ({ method: request.method, route: request.routeOptions.url }),
	err: (error) => ({
		type: error.name,
		code: error.code,
		message: error.message,
		stack: error.stack ?? "",
	}),
}
