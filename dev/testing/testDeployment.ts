// Production server processes on temporary data. Call inside a test, whose end releases everything.
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFinished } from "vitest"
import { createTemporaryDatabase } from "../server/databases"
import { startServerProcess, type ServerProcess } from "./serverProcess"

export interface TestDeployment {
	databaseUrl: string
	environment: Record<string, string>
	startProcess(overrides?: Record<string, string>): Promise<ServerProcess>
}

export async function createTestDeployment(): Promise<TestDeployment> {
	const database = await createTemporaryDatabase()
	onTestFinished(() => database.dropDatabase())
	const directory = await mkdtemp(join(tmpdir(), "chalkpost-files-"))
	onTestFinished(() => rm(directory, { recursive: true }))
	const environment = { DATABASE_URL: database.databaseUrl, FILE_STORAGE_DIRECTORY: directory }
	return {
		databaseUrl: database.databaseUrl,
		environment,
		async startProcess(overrides) {
			const serverProcess = await startServerProcess({ ...environment, ...overrides })
			onTestFinished(async () => void (await serverProcess.stop("SIGKILL")))
			return serverProcess
		},
	}
}
