import { sql, type RawBuilder } from "kysely"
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

export type RowListStatement<InputRow, Row> = (
	pool: pg.Pool,
	inputRows: InputRow[],
) => Promise<Row[]>

/**
 * Defines a statement over a short, non-empty list of rows, prepared once per row count. With array
 * parameters instead, PostgreSQL plans every execution again. `createText` receives the rows as a
 * relation named `input`, whose snake_case columns have the SQL types in `columnTypes`.
 */
export function prepareRowListStatement<InputRow, Row extends pg.QueryResultRow>(
	name: string,
	columnTypes: Record<keyof InputRow, string>,
	createText: (inputRelation: string) => string,
): RowListStatement<InputRow, Row> {
	const keys = Object.keys(columnTypes) as (keyof InputRow & string)[]
	const columnNames = keys.map((key) => key.replace(/[A-Z]/g, "_$&").toLowerCase())
	const statementsByRowCount: PreparedStatement<unknown[], Row>[] = []

	function formatRelation(rowCount: number): string {
		let parameterCount = 0
		const rows = Array.from({ length: rowCount }, () =>
			keys.map((key) => `$${++parameterCount}::${columnTypes[key]}`).join(),
		)
		return `(VALUES (${rows.join("), (")})) AS input (${columnNames.join()})`
	}

	return (pool, inputRows) => {
		const rowCount = inputRows.length
		const runStatement = (statementsByRowCount[rowCount] ??= prepareStatement(
			`${name}_${rowCount}`,
			createText(formatRelation(rowCount)),
		))
		return runStatement(pool, ...inputRows.flatMap((row) => keys.map((key) => row[key])))
	}
}

/**
 * Returns a LIMIT or OFFSET value that the planner cannot read, so that it scans the index in order
 * and stops early. For a constant above the row count of the average group, it would instead read
 * and sort every row of a large group.
 */
export function createOpaqueRowCount(rowCount: number): RawBuilder<number> {
	return sql`(SELECT ${rowCount}::int)`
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
