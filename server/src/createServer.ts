import { MAX_PAYLOAD_BYTES } from "@chalkpost/protocol"
import helmet from "@fastify/helmet"
import multipart from "@fastify/multipart"
import { Server } from "socket.io"
import { registerAccountRoutes } from "./accounts/routes"
import { registerCodeRoutes } from "./codes/routes"
import type { ServerConfig } from "./config"
import type { ServerContext, ServerDependencies } from "./context"
import { openDatabase } from "./database/connection"
import { describeError, StartupError } from "./errors"
import { registerFileRoutes } from "./files/routes"
import { prepareStorageDirectory } from "./files/storage"
import { registerGroupRoutes } from "./groups/routes"
import { prepareGracefulClose } from "./http/gracefulClose"
import { registerHealthRoute } from "./http/healthRoute"
import { createHttpApp } from "./http/httpApp"
import { registerRequestHooks } from "./http/requestHooks"
import { createThrottle } from "./limits/throttle"
import { startMaintenance } from "./maintenance"
import { registerMemberRoutes } from "./members/routes"
import { registerMessageRoutes } from "./messages/routes"
import { createSendAccessCache } from "./messages/sendAccess"
import { createSendQueue } from "./messages/sendQueue"
import { registerPlanRoutes } from "./plans/routes"
import { registerPushRoutes } from "./push/routes"
import { createBroadcaster, type SocketServer } from "./realtime/broadcaster"
import { attachRedisAdapter } from "./realtime/redis"
import { registerSocketHandlers } from "./realtime/socketHandlers"

// Every client reconnects at once after a restart, which overflows Node's default of 511.
const LISTEN_BACKLOG = 4_096

export interface ChalkpostServer {
	context: ServerContext
	/** Listens on the configured host and port, and resolves to the base URL. */
	listen(): Promise<string>
	/** Finishes running requests and events, then releases every resource. */
	close(): Promise<void>
}

/** Migrates the database and builds the server, without listening. */
export async function createServer(
	config: ServerConfig,
	dependencies: ServerDependencies,
): Promise<ChalkpostServer> {
	await prepareStorageDirectory(config.fileStorageDirectory)
	const app = createHttpApp(config)
	const closeHttpApp = prepareGracefulClose(app, config.shutdownGraceMs)
	const io: SocketServer = new Server(app.server, {
		serveClient: false,
		maxHttpBufferSize: MAX_PAYLOAD_BYTES,
	})
	const context: ServerContext = {
		...dependencies,
		...(await openDatabase(config.databaseUrl, config.databaseTimeoutMs)),
		config,
		logger: app.log,
		broadcaster: createBroadcaster(io),
		throttle: createThrottle(config.rateLimits),
		sendAccessCache: createSendAccessCache(),
		sendQueue: createSendQueue(),
	}

	await dependencies.registerPlugins?.(app)
	await app.register(helmet)
	await app.register(multipart)
	registerRequestHooks(app, context)
	registerAccountRoutes(app, context)
	registerCodeRoutes(app, context)
	registerPlanRoutes(app, context)
	registerPushRoutes(app, context)
	registerGroupRoutes(app, context)
	registerMemberRoutes(app, context)
	registerMessageRoutes(app, context)
	registerFileRoutes(app, context)
	registerHealthRoute(app, context)
	await app.ready()

	const socketHandlers = registerSocketHandlers(io, context)
	const detachRedis = config.redisUrl
		? await attachRedisAdapter(io, context, config.redisUrl)
		: null
	const stopMaintenance = await startMaintenance(context, io)
	const listenOptions = { host: config.host, port: config.port, backlog: LISTEN_BACKLOG }

	return {
		context,
		listen: () =>
			app.listen(listenOptions).catch((error: unknown) => {
				throw new StartupError(
					`Cannot listen (${describeError(error)}). Set HOST to a local address and PORT to a free port.`,
				)
			}),
		async close() {
			stopMaintenance()
			await socketHandlers.drainSockets()
			await closeHttpApp()
			detachRedis?.()
			await context.pool.end()
		},
	}
}
