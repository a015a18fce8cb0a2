import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"
import { onTestFinished } from "vitest"

/** Resolves to the URL of a loopback HTTP server. Call inside a test, whose end closes it. */
export async function startStubServer(handleRequest: RequestListener): Promise<string> {
	const server = createServer(handleRequest).listen(0, "127.0.0.1")
	onTestFinished(() => server.close().closeAllConnections())
	await once(server, "listening")
	return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}
