import { SYNC_REQUIRED_EVENT, type ServerEvent } from "@chalkpost/protocol"
import type { DefaultEventsMap, Server, Socket } from "socket.io"

interface SocketData {
	userId: string
	tokenHash: string
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>
export type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>

/** Reaches the sockets of every server process. */
export interface Broadcaster {
	emitEvent(userIds: string[], event: ServerEvent): void
	/** Tells the clients of `userIds` that they may have missed events. */
	requestSync(userIds: string[]): void
	disconnectTokens(tokenHashes: string[]): void
}

/**
 * Returns the rooms of a socket: its user id and its token hash. There are no per-group rooms;
 * recipients are listed from the memberships at the time of each change, so removal is exact.
 */
export function getSocketRooms({ userId, tokenHash }: SocketData): string[] {
	return [userId, tokenHash]
}

export function createBroadcaster(io: SocketServer): Broadcaster {
	// Socket.IO treats an empty room list as "every socket", so each method guards against it.
	return {
		emitEvent(userIds, { name, payload }) {
			if (userIds.length > 0) io.to(userIds).emit(name, payload)
		},
		requestSync(userIds) {
			if (userIds.length > 0) io.to(userIds).emit(SYNC_REQUIRED_EVENT)
		},
		disconnectTokens(tokenHashes) {
			if (tokenHashes.length === 0) return
			// The Redis adapter routes the second call through Redis even for this process's sockets.
			io.local.in(tokenHashes).disconnectSockets(true)
			io.in(tokenHashes).disconnectSockets(true)
		},
	}
}
