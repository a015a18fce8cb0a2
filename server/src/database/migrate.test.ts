import { runConcurrently } from "@chalkpost/dev/testing/classroom"
import { createTestDeployment } from "@chalkpost/dev/testing/testDeployment"
import { expect, test } from "vitest"
import { openDatabase } from "./connection"

async function migrateAndQuery(databaseUrl, statement) {
	const { pool } = await openDatabase(databaseUrl)
	return (await pool.query(statement).finally(() => pool.end())).rows
}

test("concurrent and repeated starts apply each migration once", async () => {
	const { databaseUrl } = await createTestDeployment()
	const listMigrations = () =>
		migrateAndQuery(databaseUrl, "SELECT * FROM kysely_migration ORDER BY name")
	const concurrentResults = await runConcurrently(6, listMigrations)
	const migrations = await listMigrations()
	expect(migrations[0].name).toBe("0001-initial-schema")
	expect(concurrentResults).toEqual(Array(6).fill(migrations))
})

test("a database that a newer release migrated is refused", async () => {
	const { databaseUrl } = await createTestDeployment()
	await migrateAndQuery(
		databaseUrl,
		"INSERT INTO kysely_migration VALUES ('9999-newer', '9999-01-01')",
	)
	await expect(openDatabase(databaseUrl)).rejects.toThrow(/9999-newer.+newest release/)
})
