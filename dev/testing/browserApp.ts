// Builds, serves and opens the browser entry point, for browser tests and benchmarks.
import { once } from "node:events"
import { existsSync } from "node:fs"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { delimiter, join } from "node:path"
import { StartupError } from "@chalkpost/server/src/errors"
import send from "@fastify/send"
import { REPOSITORY_DIRECTORY, runExpo } from "../scripts/expoCli"

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"]

export function findChromium(): string {
	const { CHROMIUM_PATH, PATH = "" } = process.env
	const candidates = CHROMIUM_PATH
		? [CHROMIUM_PATH]
		: CHROMIUM_NAMES.flatMap((name) =>
				PATH.split(delimiter).map((directory) => join(directory, name)),
			)
	const executablePath = candidates.find(existsSync)
	if (!executablePath)
		throw new StartupError("Chromium was not found. Set CHROMIUM_PATH to its executable.")
	return executablePath
}

export interface BrowserApp {
	url: string
	close(): Promise<void>
}

/** Exports a production bundle to a temporary directory and serves it on a free loopback port. */
export async function serveBrowserApp(): Promise<BrowserApp> {
	const outputDirectory = await mkdtemp(join(tmpdir(), "chalkpost-export-"))
	await runExpo({
		projectDirectory: join(REPOSITORY_DIRECTORY, "dev/browser"),
		args: ["export", "--platform", "web", "--output-dir", outputDirectory],
	})
	const server = createServer((request, response) => {
		const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1")
		void send(request, pathname, { root: outputDirectory }).then(
			({ statusCode, headers, stream }) => stream.pipe(response.writeHead(statusCode, headers)),
		)
	})
	await once(server.listen(0, "127.0.0.1"), "listening")
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close().closeAllConnections()
			await rm(outputDirectory, { recursive: true })
		},
	}
}
