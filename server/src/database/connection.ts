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

export function createPool(databaseUrl: string): pg.Pool {
	// pg reads its default user from the USER variable, which can be unset.
	pg.defaults.user ||= userInfo().username
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		max: POOL_SIZE,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
	})
	// A lost connection rejects its queries and leaves the pool. It also emits "error", on the pool
	// while idle and on the client while checked out, which ends the process if unhandled.
	pool.on("error", () => undefined)
	pool.on("connect", (client) => client.on("error", () => undefined))
	return pool
}

/** Connects to `databaseUrl` and applies pending migrations. `pool.end()` closes the result. */
export async function openDatabase(databaseUrl: string): Promise<DatabaseConnection> {
	const pool = createPool(databaseUrl)
	const database = new Kysely<Tables>({
		dialect: new PostgresDialect({ pool }),
		plugins: [new CamelCasePlugin()],
	})
	try {
		const { rows } = await pool.query<{ server_encoding: string }>("SHOW server_encoding")
		const encoding = rows[0]?.server_encoding
		if (encoding !== "UTF8") throw new Error(`server_encoding is ${encoding}`)
		await migrateDatabase(database)
	} catch (error) {
		await pool.end()
		throw new StartupError(
			`Cannot open the database at DATABASE_URL (${describeError(error)}). ` +
				"Start PostgreSQL, and set DATABASE_URL to an existing UTF-8 database that its user owns.",
		)
	}
	return { database, pool }
}
