import type { ServerContext } from "./context"
import { deleteUnsentAttachments, purgeDeletedFiles } from "./files/retention"
import { deleteExpiredQuotas } from "./limits/quotas"
import type { SocketServer } from "./realtime/broadcaster"
import { disconnectRevokedSockets } from "./realtime/revocation"

const CLEANUP_INTERVAL_MS = 3_600_000
const TOKEN_CHECK_INTERVAL_MS = 15_000

/** Safe to run in several processes at once. */
export async function deleteExpiredData(context: ServerContext): Promise<void> {
	await deleteExpiredQuotas(context)
	await deleteUnsentAttachments(context)
	await purgeDeletedFiles(context)
}

/** Runs each periodic task now and on its interval. Returns the function that stops them. */
export async function startMaintenance(
	context: ServerContext,
	io: SocketServer,
): Promise<() => void> {
	async function scheduleTask(
		task: () => Promise<void>,
		intervalMs: number,
	): Promise<NodeJS.Timeout> {
		const runTask = (): Promise<void> =>
			task().catch((error: unknown) => context.logger.error({ err: error }, "Maintenance failed"))
		await runTask()
		return setInterval(() => void runTask(), intervalMs)
	}

	const timers = await Promise.all([
		scheduleTask(() => deleteExpiredData(context), CLEANUP_INTERVAL_MS),
		scheduleTask(
			() => disconnectRevokedSockets(context, [...io.sockets.sockets.values()]),
			TOKEN_CHECK_INTERVAL_MS,
		),
	])
	return () => timers.forEach(clearInterval)
}
