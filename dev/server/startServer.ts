import { createCodeGenerator } from "@chalkpost/server/src/codes/codeGenerator"
import type { ServerConfig } from "@chalkpost/server/src/config"
import type { ServerDependencies } from "@chalkpost/server/src/context"
import { createServer, type ChalkpostServer } from "@chalkpost/server/src/createServer"
import cors from "@fastify/cors"
import {
	createAdjustableClock,
	createFakeReceiptVerifier,
	createRecordingPushSender,
	type AdjustableClock,
	type RecordingPushSender,
} from "./standIns"

export interface DevelopmentServer extends Omit<ChalkpostServer, "listen"> {
	url: string
	clock: AdjustableClock
	pushSender: RecordingPushSender
}

export type DependencyOverrides = Partial<Omit<ServerDependencies, "clock">>

/** Starts the real server with stand-ins, for `npm run dev` and for tests. */
export async function startDevelopmentServer(
	config: ServerConfig,
	overrides: DependencyOverrides = {},
	clock: AdjustableClock = createAdjustableClock(),
): Promise<DevelopmentServer> {
	const pushSender = createRecordingPushSender()
	const server = await createServer(config, {
		clock,
		pushSender,
		codeGenerator: createCodeGenerator(),
		receiptVerifier: createFakeReceiptVerifier(clock),
		async registerPlugins(app) {
			// The browser entry point is served from another loopback port.
			await app.register(cors, {
				origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
				methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
				maxAge: 7_200,
			})
		},
		...overrides,
	})
	return { ...server, url: await server.listen(), clock, pushSender }
}
