import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { readConfig, type ServerConfig } from "@chalkpost/server/src/config"
import { DEFAULT_RATE_LIMITS, type RateLimits } from "@chalkpost/server/src/limits/rateLimits"
import { createTemporaryDatabase } from "../server/databases"
import {
	startDevelopmentServer,
	type DependencyOverrides,
	type DevelopmentServer,
} from "../server/startServer"

export const UNLIMITED_RATE_LIMITS = Object.fromEntries(
	Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1e9 }]),
) as RateLimits

export interface TestServerOptions {
	config?: Partial<ServerConfig>
	dependencies?: DependencyOverrides
}

/** `close` stops the server and keeps its data. */
export interface TestServer extends DevelopmentServer {
	/** Starts a new server with the same port, data and clock, closing the current one if it runs. */
	restart(): Promise<void>
	/** Closes the server and deletes its database and files. */
	destroy(): Promise<void>
}

/** Starts the development server on a free port, a temporary database and a temporary directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
	const database = await createTemporaryDatabase()
	const temporaryDirectory = await mkdtemp(join(tmpdir(), "chalkpost-files-"))
	const config: ServerConfig = {
		...readConfig({ DATABASE_URL: database.databaseUrl, PORT: "0", LOG_LEVEL: "error" }),
		fileStorageDirectory: temporaryDirectory,
		...options.config,
	}
	let running: DevelopmentServer | null = await startDevelopmentServer(config, options.dependencies)
	const port = Number(new URL(running.url).port)

	async function close(): Promise<void> {
		const closing = running?.close()
		running = null
		await closing
	}

	const server: TestServer = {
		...running,
		close,
		async restart() {
			await close()
			running = await startDevelopmentServer(
				{ ...config, port },
				options.dependencies,
				server.clock,
			)
			Object.assign(server, running, { close })
		},
		async destroy() {
			await close()
			await database.dropDatabase()
			await rm(temporaryDirectory, { recursive: true, force: true })
		},
	}
	return server
}
