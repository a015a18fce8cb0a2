// The entry point of `npm run dev` and `npm run dev:phone`.
import { join } from "node:path"
import { parseEnvironment, portSchema, readConfig } from "@chalkpost/server/src/config"
import { registerShutdownHandler, runCommand } from "@chalkpost/server/src/runCommand"
import { z } from "zod"
import { REPOSITORY_DIRECTORY } from "../scripts/expoCli"
import { getHostAddress, resolveBundlerPort, startBundler } from "./bundler"
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from "./databases"
import { seedEmptyDatabase } from "./seed"
import { startDevelopmentServer } from "./startServer"
import { formatTestLogins } from "./testLogins"

runCommand(async () => {
	const entryPoint = process.argv[2] === "phone" ? "phone" : "browser"
	const { APP_PORT } = parseEnvironment(
		z.object({ APP_PORT: portSchema.default(8081) }),
		process.env,
	)
	const config = readConfig({
		...process.env,
		DATABASE_URL: getDevelopmentDatabaseUrl(),
		HOST: process.env.HOST || getHostAddress(entryPoint),
		FILE_STORAGE_DIRECTORY:
			process.env.FILE_STORAGE_DIRECTORY || join(REPOSITORY_DIRECTORY, "dev/data/files"),
		LOG_LEVEL: process.env.LOG_LEVEL || "warn",
	})
	const bundlerPort = await resolveBundlerPort(APP_PORT)

	await createDatabaseIfMissing(config.databaseUrl)
	const server = await startDevelopmentServer(config)
	await seedEmptyDatabase(server)
	registerShutdownHandler(() => server.close())
	const appUrl = await startBundler(entryPoint, bundlerPort, server.url)

	const instruction =
		entryPoint === "browser"
			? "Open it in two tabs to be two users."
			: "Open it in a development build."
	console.log(`\nChalkpost is running at ${appUrl}`)
	console.log(`${instruction} The API is at ${server.url}. Ctrl-C stops everything.`)
	console.log(`\nTest logins (choose "I already have an account"):`)
	console.log(await formatTestLogins(server.context.database))
})
