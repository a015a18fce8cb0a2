import assert from "node:assert/strict"
import { readdir, readFile } from "node:fs/promises"
import { join, relative } from "node:path"
import { REPOSITORY_DIRECTORY, runExpo } from "./expoCli"

const PLATFORMS = ["ios", "android"]

async function readSourcePaths(bundleDirectory: string): Promise<string[]> {
	const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith(".map"))
	const maps = await Promise.all(
		mapNames.map((name) => readFile(join(bundleDirectory, name), "utf8")),
	)
	return maps.flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources)
}

/** Exports the project for iOS and Android. Rejects if a bundle contains a file from dev/. */
export async function checkBundles(
	projectDirectory: string,
	outputDirectory: string,
): Promise<void> {
	await runExpo({
		projectDirectory,
		args: [
			...["export", "--source-maps", "--output-dir", outputDirectory],
			...PLATFORMS.flatMap((platform) => ["--platform", platform]),
			// The Hermes compiler for Linux is an x86-64 executable.
			...(process.arch === "x64" ? [] : ["--no-bytecode"]),
		],
	})
	const entryPath = `/${relative(REPOSITORY_DIRECTORY, projectDirectory)}/index.ts`
	for (const platform of PLATFORMS) {
		const sourcePaths = await readSourcePaths(join(outputDirectory, "_expo/static/js", platform))
		// With another path format, the search for dev/ would pass without matching anything.
		assert.ok(sourcePaths.includes(entryPath), `The ${platform} source map lacks ${entryPath}`)
		const devPaths = sourcePaths.filter((path) => path.startsWith("/dev/"))
		assert.ok(devPaths.length === 0, `The ${platform} bundle contains ${devPaths.join(", ")}`)
	}
}
