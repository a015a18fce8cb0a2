// Makes races deterministic: a test holds a row lock until the racing operations wait for it.
import { onTestFinished, vi } from "vitest"
import type { TestServer } from "./testServer"

const POLL_OPTIONS = { interval: 5, timeout: 30_000 }

export interface RowLock {
	/** Resolves when `sessionCount` sessions of the server's database wait for any lock. */
	waitUntilBlocked(sessionCount: number): Promise<void>
	release(): void
}

/** Call inside a test, whose end releases the lock at the latest. */
export async function acquireRowLock(
	{ context: { pool } }: TestServer,
	table: "groups" | "users",
	id: string,
	mode: "NO KEY UPDATE" | "KEY SHARE" = "NO KEY UPDATE",
): Promise<RowLock> {
	const client = await pool.connect()
	let isReleased = false

	function release(): void {
		// Closing the connection ends its transaction.
		if (!isReleased) client.release(true)
		isReleased = true
	}

	onTestFinished(release)
	await client.query("BEGIN")
	await client.query(`SELECT FROM ${table} WHERE id = $1 FOR ${mode}`, [id])
	return {
		release,
		async waitUntilBlocked(sessionCount) {
			await vi.waitUntil(async () => {
				const { rowCount } = await pool.query(
					"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
				)
				return rowCount === sessionCount
			}, POLL_OPTIONS)
		},
	}
}

/** Runs both operations until they block, then releases `lock`, which the first one acquires. */
export async function raceBehindLock<First, Second>(
	lock: RowLock,
	startFirst: () => Promise<First>,
	startSecond: () => Promise<Second>,
): Promise<[First, Second]> {
	const first = startFirst()
	await lock.waitUntilBlocked(1)
	const second = startSecond()
	await lock.waitUntilBlocked(2)
	lock.release()
	return Promise.all([first, second])
}
