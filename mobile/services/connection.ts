import {
	SYNC_REQUIRED_EVENT,
	type Acknowledgement,
	type ClientEventContracts,
	type ClientEventName,
	type ServerEvent,
} from "@chalkpost/protocol"
import { io } from "socket.io-client"
import { createStore, type StoreApi } from "zustand/vanilla"
import { ClientError } from "../helpers/clientError"
import type { ClientDependencies } from "./adapters"
import { REQUEST_TIMEOUT_MS } from "./httpClient"

const MANUAL_RECONNECT_DELAY_MS = 1_000

export interface ConnectionState {
	/** "offline" once the device has no network or a connection attempt has failed. */
	status: "connecting" | "online" | "offline"
	isForeground: boolean
}

export interface ConnectionListener {
	onEvent(event: ServerEvent): void
	/** Called whenever events may have been missed. */
	onSyncRequired(): void
	onUnauthorized(): void
}

/** Owns the socket and the device's network and foreground states. */
export interface Connection {
	store: StoreApi<ConnectionState>
	open(listener: ConnectionListener): void
	/** Throws while offline. Guards an `operation` whose failure would leave its outcome unknown. */
	assertReachable(operation: string): void
	/** Resolves to the acknowledgement's fields, or rejects with a `ClientError`. Never buffers. */
	emitEvent<Name extends ClientEventName>(
		name: Name,
		payload: ClientEventContracts[Name]["payload"],
	): Promise<ClientEventContracts[Name]["result"]>
}

/** The connection closes when `signal` aborts. */
export function createConnection(
	{ apiUrl, subscribeToDevice }: ClientDependencies,
	token: string,
	signal: AbortSignal,
): Connection {
	const store = createStore<ConnectionState>(() => ({ status: "connecting", isForeground: true }))
	const socket = io(apiUrl, {
		auth: { token },
		autoConnect: false,
		forceNew: true,
		transports: ["websocket", "polling"],
		tryAllTransports: true,
		timeout: REQUEST_TIMEOUT_MS,
	})

	function open(listener: ConnectionListener): void {
		let hasNetwork = true
		let reconnectTimer: ReturnType<typeof setTimeout> | undefined

		function connectSocket(): void {
			hasNetwork = true
			socket.connect()
		}

		function disconnectSocket(): void {
			hasNetwork = false
			clearTimeout(reconnectTimer)
			socket.disconnect()
			store.setState({ status: "offline" })
		}

		function handleConnectionLoss(status: ConnectionState["status"]): void {
			if (!hasNetwork) return
			store.setState({ status })
			// Socket.IO does not reconnect after a server-side disconnect or a refused handshake.
			if (socket.active) return
			clearTimeout(reconnectTimer)
			reconnectTimer = setTimeout(
				() => socket.connect(),
				MANUAL_RECONNECT_DELAY_MS * (1 + Math.random()),
			)
		}

		socket.on("connect", () => {
			store.setState({ status: "online" })
			listener.onSyncRequired()
		})
		socket.on("disconnect", () => handleConnectionLoss("connecting"))
		socket.on("connect_error", ({ message }) => {
			if (message === "unauthorized") listener.onUnauthorized()
			else handleConnectionLoss("offline")
		})
		socket.onAny((name: string, payload?: ServerEvent["payload"]) => {
			if (name === SYNC_REQUIRED_EVENT) listener.onSyncRequired()
			else if (payload?.groupId) listener.onEvent({ name, payload } as ServerEvent)
		})
		socket.connect()

		const unsubscribeFromDevice = subscribeToDevice({
			onNetworkChange(isAvailable) {
				if (isAvailable === hasNetwork) return
				if (isAvailable) connectSocket()
				else disconnectSocket()
			},
			onForegroundChange(isForeground) {
				store.setState({ isForeground })
				if (!isForeground) return
				if (socket.connected) listener.onSyncRequired()
				// iOS reports no network change while the app is in the background.
				else if (!hasNetwork) connectSocket()
			},
		})
		signal.addEventListener("abort", () => {
			unsubscribeFromDevice()
			disconnectSocket()
		})
	}

	return {
		store,
		open,
		assertReachable(operation) {
			if (store.getState().status === "offline") {
				throw new ClientError("network", `Cannot run ${operation} while offline`)
			}
		},
		async emitEvent(name, payload) {
			if (!socket.connected)
				throw new ClientError("network", `Cannot emit ${name} while disconnected`)
			const acknowledgement = (await socket
				.timeout(REQUEST_TIMEOUT_MS)
				.emitWithAck(name as string, payload)
				.catch((error: unknown) => {
					if (!socket.connected) throw new ClientError("network", String(error))
					// The connection is probably half-open, which the heartbeat would detect much later.
					socket.io.engine.close()
					throw new ClientError(
						"timeout",
						`${name} was not acknowledged in ${REQUEST_TIMEOUT_MS} ms`,
					)
				})) as Acknowledgement<ClientEventContracts[typeof name]["result"]>
			if (acknowledgement.ok) return acknowledgement
			const { ok: _ok, reason, ...details } = acknowledgement
			throw new ClientError(reason, `${name} was refused: ${reason}`, details)
		},
	}
}
