import { Socket } from "node:net"
import { userInfo } from "node:os"
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely"
import pg from "pg"
import { describeError, StartupError } from "../errors"
import { migrateDatabase } from "./migrate"
import type { Database, Tables } from "./schema"

const POOL_SIZE = 10
const CONNECTION_TIMEOUT_MS = 10_000

export interface DatabaseConnection {
	database: Database
	/** The pool behind `database`, for prepared statements. */
	pool: pg.Pool
}

/** pg's `query_timeout` would return the connection to the pool with its statement still running. */
function createSocketWithTimeout(timeoutMs: number): Socket {
	const socket = new Socket()
	return socket.setTimeout(timeoutMs, () => {
		const error = new Error(`The database connection had no traffic for ${timeoutMs} ms`)
		socket.destroy(Object.assign(error, { code: "ETIMEDOUT" }))
	})
}

/** A `timeoutMs` of 0 lets a statement or transaction run without limit. */
export function createPool(databaseUrl: string, timeoutMs = 0): pg.Pool {
	// pg reads its default user from the USER variable, which can be unset.
	pg.defaults.user ||= userInfo().username
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		max: POOL_SIZE,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
		stream: () => createSocketWithTimeout(timeoutMs),
		// Releases the row locks of a process that PostgreSQL can no longer reach.
		idle_in_transaction_session_timeout: timeoutMs,
	})
	// A lost connection rejects its queries and leaves the pool. It also emits "error", on the pool
	// while idle and on the client while checked out, which ends the process if unhandled.
	pool.on("error", () => undefined)
	pool.on("connect", (client) => client.on("error", () => undefined))
	return pool
}

function createConnection(databaseUrl: string, timeoutMs?: number): DatabaseConnection {
	const pool = createPool(databaseUrl, timeoutMs)
	const database = new Kysely<Tables>({
		dialect: new PostgresDialect({ pool }),
		plugins: [new CamelCasePlugin()],
	})
	return { database, pool }
}

async function assertUsableDatabase(pool: pg.Pool): Promise<void> {
	try {
		const { rows } = await pool.query<{ server_encoding: string }>("SHOW server_encoding")
		const encoding = rows[0]?.server_encoding
		if (encoding !== "UTF8") throw new Error(`server_encoding is ${encoding}`)
	} catch (error) {
		throw new StartupError(
			`Cannot open the database at DATABASE_URL (${describeError(error)}). ` +
				"Start PostgreSQL, and set DATABASE_URL to an existing UTF-8 database that its user owns.",
		)
	}
}

/** Applies pending migrations, which `timeoutMs` does not limit. `pool.end()` closes the result. */
export async function openDatabase(
	databaseUrl: string,
	timeoutMs?: number,
): Promise<DatabaseConnection> {
	const { database, pool } = createConnection(databaseUrl)
	try {
		await assertUsableDatabase(pool)
		await migrateDatabase(database)
	} finally {
		await pool.end()
	}
	return createConnection(databaseUrl, timeoutMs)
}
