import type pg from "pg"
import type { Database } from "./schema"

export type PreparedStatement<Values extends unknown[], Row> = (
	pool: pg.Pool,
	...values: Values
) => Promise<Row[]>

/** Defines a statement that PostgreSQL parses once per connection, which Kysely cannot do. */
export function prepareStatement<Values extends unknown[], Row extends pg.QueryResultRow>(
	name: string,
	text: string,
): PreparedStatement<Values, Row> {
	return async (pool, ...values) => (await pool.query<Row>({ name, text, values })).rows
}

/** Runs the queries of `read` against one snapshot. */
export function readSnapshot<Result>(
	database: Database,
	read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
	return database
		.transaction()
		.setIsolationLevel("repeatable read")
		.setAccessMode("read only")
		.execute(read)
}
