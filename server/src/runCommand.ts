import { StartupError } from "./errors"

/** Runs a command's entry point. A `StartupError` is printed as one line, without a stack. */
export function runCommand(command: () => Promise<void>): void {
	command().catch((error: unknown) => {
		console.error(error instanceof StartupError ? error.message : error)
		process.exit(1)
	})
}

const SHUTDOWN_TIMEOUT_MS = 25_000

/** Calls `shutDown` once on SIGINT or SIGTERM, and exits when it settles or times out. */
export function registerShutdownHandler(shutDown: () => Promise<void>): void {
	let isShuttingDown = false
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => {
			// npm forwards a terminal's Ctrl-C, so the process can receive the signal twice.
			if (isShuttingDown) return
			isShuttingDown = true
			setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS)
			runCommand(async () => {
				await shutDown()
				process.exit(0)
			})
		})
	}
}
