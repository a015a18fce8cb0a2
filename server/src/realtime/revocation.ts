import type { ServerContext } from "../context"
import { prepareStatement } from "../database/queries"
import type { ClientSocket } from "./broadcaster"

const selectTokenHashes = prepareStatement<[tokenHashes: string[]], { tokenHash: string }>(
	"select_token_hashes",
	`SELECT token_hash AS "tokenHash" FROM auth_tokens WHERE token_hash = ANY($1)`,
)

/**
 * Disconnects those of `sockets` whose token is revoked. `Broadcaster.disconnectTokens` misses a
 * socket during its handshake, and the sockets of other processes during a Redis outage.
 */
export async function disconnectRevokedSockets(
	{ pool }: ServerContext,
	sockets: ClientSocket[],
): Promise<void> {
	const rows = await selectTokenHashes(
		pool,
		sockets.map((socket) => socket.data.tokenHash),
	)
	const validHashes = new Set(rows.map((row) => row.tokenHash))
	for (const socket of sockets) {
		if (!validHashes.has(socket.data.tokenHash)) socket.disconnect(true)
	}
}
