import { spawn, type ChildProcess } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"
import { join } from "node:path"
import { text as readText } from "node:stream/consumers"

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, "../..")

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli")
const OFFLINE_ENVIRONMENT = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
	BROWSER: "none",
}

export interface ExpoCommand {
	projectDirectory: string
	args: string[]
	environment?: Record<string, string>
}

/** Starts Expo CLI without network access or prompts. */
export function spawnExpo(
	{ projectDirectory, args, environment }: ExpoCommand,
	output: "inherit" | "pipe",
): ChildProcess {
	return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
		cwd: projectDirectory,
		env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
		stdio: ["ignore", output, output],
	})
}

/** Runs Expo CLI to completion. Rejects with its output if it fails. */
export async function runExpo(command: ExpoCommand): Promise<void> {
	const child = spawnExpo(command, "pipe")
	const outputs = [child.stdout, child.stderr].flatMap((stream) => (stream ? readText(stream) : []))
	await once(child, "close")
	if (child.exitCode === 0) return
	throw new Error(
		`expo ${command.args.join(" ")} failed:\n${(await Promise.all(outputs)).join("\n")}`,
	)
}
