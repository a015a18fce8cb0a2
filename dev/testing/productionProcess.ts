import { onTestFinished } from "vitest"
import { startServerProcess, type ServerProcess } from "./serverProcess"
import type { TestServer } from "./testServer"

/** Runs the production entry point on the data of `server` until the current test ends. */
export async function startProductionProcess(
	{ context: { config } }: TestServer,
	environment: Record<string, string> = {},
): Promise<ServerProcess> {
	const serverProcess = await startServerProcess({
		DATABASE_URL: config.databaseUrl,
		FILE_STORAGE_DIRECTORY: config.fileStorageDirectory,
		...environment,
	})
	onTestFinished(async () => void (await serverProcess.stop()))
	return serverProcess
}
