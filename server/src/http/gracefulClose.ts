import type { Socket } from "node:net"
import type { HttpApp } from "./httpApp"

const IDLE_CONNECTION_SWEEP_MS = 100

/** Returns a function that closes `app` and destroys the connections still open after `graceMs`. */
export function prepareGracefulClose(app: HttpApp, graceMs: number): () => Promise<void> {
	// `closeAllConnections` omits WebSockets, whose close handshake an offline phone never completes.
	const connections = new Set<Socket>()
	app.server.on("connection", (connection) => {
		connections.add(connection)
		connection.on("close", () => connections.delete(connection))
	})
	return async () => {
		// Node closes only the keep-alive connections that are idle when close() is called.
		const sweepTimer = setInterval(
			() => app.server.closeIdleConnections(),
			IDLE_CONNECTION_SWEEP_MS,
		)
		const graceTimer = setTimeout(() => {
			for (const connection of connections) connection.destroy()
		}, graceMs)
		await app.close()
		clearInterval(sweepTimer)
		clearTimeout(graceTimer)
	}
}
