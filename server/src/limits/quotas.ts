import type { ServerContext } from "../context"
import { prepareStatement } from "../database/queries"
import { createRateLimitError } from "./rateLimitError"
import type { QuotaName } from "./rateLimits"

export interface Quota {
	name: QuotaName
	/** The user id or network address that the points are counted for. */
	subject: string
}

// Locks every row, then charges each the same amount: `points`, capped at the smallest remainder.
// It charges nothing if a row is missing. The commit is asynchronous so that the row locks are not
// held during a disk flush; a PostgreSQL crash can lose under a second of consumption.
const chargeQuotas = prepareStatement<
	[names: string[], keys: string[], limits: number[], expiries: Date[], now: Date, points: number],
	{ name: QuotaName; remainingPoints: number; expiresAt: Date }
>(
	"charge_quotas",
	`WITH locked AS MATERIALIZED (
		SELECT name, key, max_points,
			CASE WHEN expires_at > $5 THEN used_points ELSE 0 END AS used_points,
			CASE WHEN expires_at > $5 THEN expires_at ELSE next_expires_at END AS expires_at
		FROM unnest($1::text[], $2::text[], $3::int[], $4::timestamptz[])
			AS requested (name, key, max_points, next_expires_at)
		JOIN quotas USING (key)
		ORDER BY key
		FOR UPDATE OF quotas
	), charge AS (
		SELECT least($6::int, min(max_points - used_points)) AS points
		FROM locked HAVING count(*) = cardinality($2)
	), updated AS (
		UPDATE quotas
		SET used_points = locked.used_points + charge.points, expires_at = locked.expires_at
		FROM locked, charge
		WHERE quotas.key = locked.key AND charge.points > 0
	)
	SELECT name, max_points - used_points AS "remainingPoints", expires_at AS "expiresAt",
		set_config('synchronous_commit', 'off', true)
	FROM locked ORDER BY expires_at DESC`,
)

const createQuotaRows = prepareStatement<[keys: string[]], never>(
	"create_quota_rows",
	`INSERT INTO quotas (key, used_points, expires_at)
	SELECT key, 0, '-infinity' FROM unnest($1::text[]) AS key ORDER BY key
	ON CONFLICT DO NOTHING`,
)

/**
 * Atomically consumes `points` from every quota, or rejects with `rate_limited`. An exhausted
 * quota also refuses zero points. A refused call consumes the smallest remainder from every quota,
 * so once one is exhausted the others reveal nothing about `points`.
 */
export async function consumeQuotas(
	context: ServerContext,
	quotas: Quota[],
	points: number,
): Promise<void> {
	const { rateLimits } = context.config
	const now = context.clock.getCurrentTime()
	const keys = quotas.map(({ name, subject }) => `${name}:${subject}`)
	const rows = await chargeQuotas(
		context.pool,
		quotas.map(({ name }) => name),
		keys,
		quotas.map(({ name }) => rateLimits[name].points),
		quotas.map(({ name }) => new Date(now.getTime() + rateLimits[name].windowSeconds * 1_000)),
		now,
		points,
	)
	if (rows.length < quotas.length) {
		await createQuotaRows(context.pool, keys)
		return consumeQuotas(context, quotas, points)
	}
	// Which quota a refusal names must not depend on `points`, or it would reveal the miss count.
	const smallestRemainder = Math.max(0, Math.min(...rows.map((row) => row.remainingPoints)))
	const limitingQuota = rows.find((row) => row.remainingPoints <= smallestRemainder)
	if (limitingQuota && smallestRemainder < Math.max(points, 1)) {
		const retryAfterMs = limitingQuota.expiresAt.getTime() - now.getTime()
		throw createRateLimitError(rateLimits, limitingQuota.name, retryAfterMs)
	}
}

export async function deleteExpiredQuotas({ database, clock }: ServerContext): Promise<void> {
	const expiredKeys = database
		.selectFrom("quotas")
		.select("key")
		.where("expiresAt", "<=", clock.getCurrentTime())
		.forUpdate()
		.skipLocked()
	await database.deleteFrom("quotas").where("key", "in", expiredKeys).execute()
}
