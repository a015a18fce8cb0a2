import type { Acknowledgement } from "@chalkpost/protocol"
import { authenticateToken } from "../accounts/authentication"
import type { ServerContext } from "../context"
import { convertToApiError } from "../errors"
import { getSocketRooms, type ClientSocket, type SocketServer } from "./broadcaster"
import { handleClientEvent } from "./clientEvents"
import { disconnectRevokedSockets } from "./revocation"

type AcknowledgementCallback = (acknowledgement: Acknowledgement<object>) => void

export interface SocketHandlers {
	/** Refuses new events, waits for running ones, and closes every connection. */
	drainSockets(): Promise<void>
}

export function registerSocketHandlers(io: SocketServer, context: ServerContext): SocketHandlers {
	const runningEvents = new Set<Promise<void>>()
	let isDraining = false

	function receiveEvent(socket: ClientSocket, eventName: string, eventArguments: unknown[]): void {
		const acknowledge = eventArguments.find((argument) => typeof argument === "function") as
			AcknowledgementCallback | undefined
		if (isDraining) return acknowledge?.({ ok: false, reason: "service_unavailable" })
		const runningEvent = handleClientEvent(
			context,
			socket.data.userId,
			eventName,
			eventArguments[0],
		).then((acknowledgement) => {
			runningEvents.delete(runningEvent)
			acknowledge?.(acknowledgement)
		})
		runningEvents.add(runningEvent)
	}

	async function authenticateSocket(socket: ClientSocket): Promise<void> {
		const { id, tokenHash } = await authenticateToken(context, socket.handshake.auth.token)
		await context.throttle.consumePoint("authenticationsPerAccount", id)
		socket.data = { userId: id, tokenHash }
	}

	// The message of a `connect_error` is an error reason. Only "unauthorized" refuses the token.
	io.use((socket, next) => {
		if (isDraining) return next(new Error("service_unavailable"))
		authenticateSocket(socket).then(
			() => next(),
			(error: unknown) => next(new Error(convertToApiError(error, context.logger).reason)),
		)
	})

	io.on("connection", (socket) => {
		void socket.join(getSocketRooms(socket.data))
		socket.onAny((eventName: string, ...eventArguments: unknown[]) =>
			receiveEvent(socket, eventName, eventArguments),
		)
		// If the check fails, closing the transport makes the client reconnect and authenticate.
		disconnectRevokedSockets(context, [socket]).catch(() => socket.conn.close())
	})

	return {
		async drainSockets() {
			isDraining = true
			io.engine.use((_request: unknown, _response: unknown, next: (error: Error) => void) =>
				next(new Error("service_unavailable")),
			)
			await Promise.all(runningEvents)
			// Buffered acknowledgements are written in the next event loop iteration.
			await new Promise(setImmediate)
			io.engine.close()
		},
	}
}
