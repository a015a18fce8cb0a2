import { Migrator, type Migration } from "kysely"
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
	if (error) throw error as Error
}
