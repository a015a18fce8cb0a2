import { once } from "node:events"
import { createServer } from "node:net"
import { networkInterfaces } from "node:os"
import { join } from "node:path"
import { setTimeout as delay } from "node:timers/promises"
import { describeError, StartupError } from "@chalkpost/server/src/errors"
import { REPOSITORY_DIRECTORY, spawnExpo } from "../scripts/expoCli"

const POLL_INTERVAL_MS = 250

export type EntryPoint = "browser" | "phone"

/** Returns the address at which `entryPoint` reaches this computer. */
export function getHostAddress(entryPoint: EntryPoint): string {
	if (entryPoint === "browser") return "127.0.0.1"
	const lanInterface = Object.values(networkInterfaces())
		.flat()
		.find((entry) => entry?.family === "IPv4" && !entry.internal)
	if (!lanInterface)
		throw new StartupError("No network interface has an IPv4 address. Join the phone's network.")
	return lanInterface.address
}

/** Returns `port`, or a free port if it is 0. Expo CLI would prompt for another if it were in use. */
export async function resolveBundlerPort(port: number): Promise<number> {
	const probe = createServer().listen(port, "127.0.0.1")
	await once(probe, "listening").catch((error: unknown) => {
		throw new StartupError(`Cannot listen (${describeError(error)}). Set APP_PORT to a free port.`)
	})
	const address = probe.address() as { port: number }
	await once(probe.close(), "close")
	return address.port
}

/** Starts Metro, which lives as long as this process, and resolves to its URL once it is ready. */
export async function startBundler(
	entryPoint: EntryPoint,
	port: number,
	apiUrl: string,
): Promise<string> {
	const isLoopback = entryPoint === "browser" || new URL(apiUrl).hostname === "127.0.0.1"
	const modeArgs = [
		entryPoint === "browser" ? "--web" : "--dev-client",
		isLoopback ? "--localhost" : "--lan",
	]
	const bundler = spawnExpo(
		{
			projectDirectory: join(REPOSITORY_DIRECTORY, "dev", entryPoint),
			args: ["start", "--port", String(port), ...modeArgs],
			// Expo CLI binds "localhost", which can otherwise resolve to ::1 only.
			environment: { EXPO_PUBLIC_API_URL: apiUrl, NODE_OPTIONS: "--dns-result-order=ipv4first" },
		},
		"inherit",
	)
	process.on("exit", () => bundler.kill())
	bundler.on("exit", (exitCode) => {
		if (exitCode) process.exit(exitCode)
	})

	const origin = `http://127.0.0.1:${port}`
	while (!(await fetch(`${origin}/status`).catch(() => null))) await delay(POLL_INTERVAL_MS)
	if (entryPoint === "phone") return `http://${new URL(apiUrl).hostname}:${port}`
	// The first bundle can take a minute, during which a browser would display a blank page.
	const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1]
	await (await fetch(origin + bundlePath)).arrayBuffer()
	return origin
}
