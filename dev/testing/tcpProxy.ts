import { once } from "node:events"
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from "node:net"
import pg from "pg"
import { onTestFinished } from "vitest"

export interface TcpProxy {
	port: number
	/** `refuse` closes new connections. `discard` drops bytes silently, as a network partition does. */
	mode: "forward" | "refuse" | "discard"
	/** Decides per client chunk. `drop_response` delivers the chunk and then closes the connection. */
	injectFault?: (chunk: Buffer) => "drop_request" | "drop_response" | false
	closeConnections(): void
}

/** Forwards a free loopback port to `target`. Call inside a test, whose end closes the proxy. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
	const clients = new Set<Socket>()
	const server = createServer({ noDelay: true }, (client) => {
		const upstream = connect(target).setNoDelay()
		clients.add(client)
		for (const socket of [client, upstream]) socket.on("error", () => undefined)
		client.on("data", (chunk) => {
			const fault = proxy.injectFault?.(chunk)
			if (proxy.mode === "forward" && fault !== "drop_request") upstream.write(chunk)
			if (fault) client.destroy()
		})
		upstream.on("data", (chunk) => proxy.mode === "forward" && client.write(chunk))
		upstream.on("close", () => client.end())
		client.on("close", () => {
			clients.delete(client)
			upstream.end()
		})
		if (proxy.mode === "refuse") client.destroy()
	}).listen(0, "127.0.0.1")
	await once(server, "listening")
	const proxy: TcpProxy = {
		port: (server.address() as AddressInfo).port,
		mode: "forward",
		closeConnections: () => clients.forEach((client) => client.destroy()),
	}
	onTestFinished(() => {
		server.close()
		proxy.closeConnections()
	})
	return proxy
}

/** `proxiedUrl` reaches the database of `databaseUrl` through `proxy`. */
export async function startDatabaseProxy(
	databaseUrl: string,
): Promise<{ proxy: TcpProxy; proxiedUrl: string }> {
	const { host, port } = new pg.Client(databaseUrl)
	const proxy = await startTcpProxy(
		host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
	)
	const separator = databaseUrl.includes("?") ? "&" : "?"
	return {
		proxy,
		proxiedUrl: `${databaseUrl}${separator}host=127.0.0.1&port=${proxy.port}&sslmode=disable`,
	}
}
