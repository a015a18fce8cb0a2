import { once } from "node:events"
import { createServer } from "node:net"
import { spawnServer } from "@chalkpost/dev/testing/serverProcess"
import { createTestDeployment } from "@chalkpost/dev/testing/testDeployment"
import { expect, onTestFinished, test } from "vitest"

// CLOSING_PORT stands for a port of the test that is in use and closes every connection.
test.each([
	["DATABASE_URL", "", /^DATABASE_URL is missing or invalid: set it to a URL/],
	[
		"DATABASE_URL",
		"postgresql://user:secret@127.0.0.1:CLOSING_PORT/a",
		/DATABASE_URL \(.+\)\. Start PostgreSQL/,
	],
	["DATABASE_URL", "postgresql://user:secret@127.0.0.1:port/a", /DATABASE_URL \(Invalid URL\)/],
	["REDIS_URL", "redis://:secret@127.0.0.1:CLOSING_PORT", /REDIS_URL \(.+\)\. Start Redis/],
	["FILE_STORAGE_DIRECTORY", "package.json/files", /ENOTDIR.+Set it to a writable directory/],
	["PORT", "CLOSING_PORT", /EADDRINUSE.+PORT to a free port/],
])("%s=%s ends the process with one line of cause and fix", async (name, value, expectedLine) => {
	const { environment } = await createTestDeployment()
	const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1")
	onTestFinished(() => void listener.close())
	await once(listener, "listening")
	const server = spawnServer({
		...environment,
		PORT: "0",
		[name]: value.replace("CLOSING_PORT", listener.address().port),
	})
	onTestFinished(() => server.stop("SIGKILL"))
	expect(await server.exitCode).toBe(1)
	expect(server.getOutput().split("\n")).toEqual([expect.stringMatching(expectedLine), ""])
	expect(server.getOutput()).not.toContain("secret")
})
