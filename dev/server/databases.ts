import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { readConfig } from "@chalkpost/server/src/config"
import { createPool } from "@chalkpost/server/src/database/connection"
import { describeError, StartupError } from "@chalkpost/server/src/errors"
import pg from "pg"

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql"
// Invalid authorization, invalid password and insufficient privilege.
const ROLE_SQLSTATES = ["28000", "28P01", "42501"]
// Unlike `URL`, this accepts PostgreSQL's form with a user and no host.
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)(?:\/([^?]*))?/

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
	return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${databaseName}`)
}

/** Returns `DATABASE_URL`, or the URL of `chalkpost_dev` on the local server. */
export function getDevelopmentDatabaseUrl(): string {
	const defaultUrl = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
		? `postgresql:///chalkpost_dev?host=${DEBIAN_SOCKET_DIRECTORY}`
		: "postgresql://127.0.0.1:5432/chalkpost_dev"
	return readConfig({ DATABASE_URL: process.env.DATABASE_URL || defaultUrl }).databaseUrl
}

async function withMaintenanceDatabase(
	databaseUrl: string,
	runQueries: (pool: pg.Pool) => Promise<unknown>,
): Promise<void> {
	const pool = createPool(replaceDatabaseName(databaseUrl, "postgres"))
	try {
		await runQueries(pool)
	} catch (error) {
		const isRoleError =
			error instanceof pg.DatabaseError && ROLE_SQLSTATES.includes(error.code ?? "")
		const fix = isRoleError
			? "Run `sudo -u postgres createuser --createdb $USER`"
			: "Start PostgreSQL"
		throw new StartupError(
			`Cannot use PostgreSQL (${describeError(error)}). ` +
				`${fix}, or set DATABASE_URL to a server and a role that can create databases.`,
		)
	} finally {
		await pool.end()
	}
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
	const databaseName = decodeURIComponent(DATABASE_URL_PATTERN.exec(databaseUrl)?.[2] ?? "")
	if (!databaseName) {
		throw new StartupError("DATABASE_URL names no database. Append one, such as /chalkpost_dev.")
	}
	await withMaintenanceDatabase(databaseUrl, async (pool) => {
		const { rowCount } = await pool.query("SELECT FROM pg_database WHERE datname = $1", [
			databaseName,
		])
		if (rowCount) return
		await pool.query(
			`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
		)
	})
}

export interface TemporaryDatabase {
	databaseUrl: string
	dropDatabase(): Promise<void>
}

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
	const databaseName = `chalkpost_test_${randomBytes(8).toString("hex")}`
	const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName)
	await createDatabaseIfMissing(databaseUrl)
	return {
		databaseUrl,
		dropDatabase: () =>
			withMaintenanceDatabase(databaseUrl, (pool) =>
				pool.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
			),
	}
}
