import { Migrator, type Migration } from "kysely"
import { describeError, StartupError } from "../errors"
import * as initialSchema from "./migrations/0001-initial-schema"
import type { Database } from "./schema"

/** A released migration is never edited; a schema change appends an entry. */
const MIGRATIONS: Record<string, Migration> = { "0001-initial-schema": initialSchema }

/** Applies pending migrations in one transaction. Concurrent callers are serialized by a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
	const migrator = new Migrator({
		db: database.withoutPlugins(),
		provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
	})
	const { error } = await migrator.migrateToLatest()
	if (error) {
		throw new StartupError(
			`Cannot migrate the database at DATABASE_URL (${describeError(error)}). ` +
				"Run the newest release, as the role that owns the database.",
		)
	}
}
