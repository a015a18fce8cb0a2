import { spawn, type ChildProcess } from "node:child_process"
import { once } from "node:events"
import { connect, createServer, type AddressInfo } from "node:net"
import { setTimeout as delay } from "node:timers/promises"
import { fileURLToPath } from "node:url"

const PROJECT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url))
const PRODUCTION_SCRIPT = "server/src/main.ts"
const LOOPBACK_ADDRESS = "127.0.0.1"
const START_TIMEOUT_MS = 45_000
const POLL_INTERVAL_MS = 25

export interface SpawnedProcess {
	child: ChildProcess
	/** Resolves to the exit code, or to null after a fatal signal, once the output is complete. */
	exitCode: Promise<number | null>
	/** Returns stdout and stderr, interleaved. */
	getOutput(): string
	/** Sends `signal` (default SIGTERM) unless the process has exited, and resolves to `exitCode`. */
	stop(signal?: NodeJS.Signals): Promise<number | null>
}

export interface ServerProcess extends SpawnedProcess {
	url: string
	port: number
}

export async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, LOOPBACK_ADDRESS)
	await once(server, "listening")
	const { port } = server.address() as AddressInfo
	await once(server.close(), "close")
	return port
}

/** Spawns `command` in the project directory. Of the server's settings, it inherits none. */
export function spawnProcess(
	command: string,
	commandArguments: string[],
	environment: Record<string, string> = {},
): SpawnedProcess {
	const inheritedEntries = Object.entries(process.env).filter(([name]) =>
		/^(PATH|HOME|USER|TMPDIR|PG.*)$/.test(name),
	)
	const child = spawn(command, commandArguments, {
		cwd: PROJECT_DIRECTORY,
		env: { ...Object.fromEntries(inheritedEntries), NODE_ENV: "production", ...environment },
		stdio: ["ignore", "pipe", "pipe"],
	})
	let output = ""
	for (const stream of [child.stdout, child.stderr]) {
		stream.setEncoding("utf8").on("data", (text: string) => (output += text))
	}
	child.on("error", (error) => (output += `Cannot run ${command} from PATH: ${error.message}\n`))
	const killChild = (): boolean => child.kill("SIGKILL")
	process.once("exit", killChild)
	const exitCode = new Promise<number | null>((resolve) => child.once("close", resolve))
	void exitCode.then(() => process.off("exit", killChild))
	return {
		child,
		exitCode,
		getOutput: () => output,
		stop(signal = "SIGTERM") {
			child.kill(signal)
			return exitCode
		},
	}
}

async function isPortOpen(port: number): Promise<boolean> {
	const socket = connect(port, LOOPBACK_ADDRESS)
	try {
		await once(socket, "connect")
		return true
	} catch {
		return false
	} finally {
		socket.destroy()
	}
}

/** Resolves when `port` accepts connections. Rejects with the output if `spawned` exits first. */
export async function waitUntilListening(spawned: SpawnedProcess, port: number): Promise<void> {
	const { child } = spawned
	const deadline = Date.now() + START_TIMEOUT_MS
	while (!(await isPortOpen(port))) {
		if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
			await spawned.stop("SIGKILL")
			throw new Error(`${child.spawnfile} did not listen on port ${port}:\n${spawned.getOutput()}`)
		}
		await delay(POLL_INTERVAL_MS)
	}
}

/** Runs `script` as `npm start` runs the server, without waiting for it to listen. */
export function spawnServer(
	environment: Record<string, string>,
	script = PRODUCTION_SCRIPT,
): SpawnedProcess {
	return spawnProcess(process.execPath, ["--import", "tsx", script], environment)
}

/** Runs `script`, which must listen on `HOST` and `PORT`. `PORT` defaults to a free port. */
export async function startServerProcess(
	environment: Record<string, string>,
	script = PRODUCTION_SCRIPT,
): Promise<ServerProcess> {
	const port = Number(environment.PORT) || (await findFreePort())
	const spawned = spawnServer({ ...environment, HOST: LOOPBACK_ADDRESS, PORT: `${port}` }, script)
	await waitUntilListening(spawned, port)
	return { ...spawned, port, url: `http://${LOOPBACK_ADDRESS}:${port}` }
}
