import type pg from "pg"
import type { ServerContext } from "../context"
import { createBatchedQuery } from "../database/batching"
import { prepareRowListStatement, prepareStatement } from "../database/queries"
import { createRateLimitError } from "./rateLimitError"
import type { QuotaName } from "./rateLimits"

export interface Quota {
	name: QuotaName
	/** The user id or network address that the points are counted for. */
	subject: string
}

interface QuotaWindow {
	name: QuotaName
	key: string
	maxPoints: number
	now: Date
	/** The expiry of a window that starts at `now`. */
	nextExpiresAt: Date
}

interface ChargeRequest {
	windows: QuotaWindow[]
	points: number
}

/** A quota's state before a charge. */
interface QuotaState {
	name: QuotaName
	remainingPoints: number
	expiresAt: Date
}

// Locks every row, then charges each the same amount: `points`, capped at the smallest remainder.
// It charges nothing if a row is missing. The commit is asynchronous so that the row locks are not
// held during a disk flush; a PostgreSQL crash can lose under a second of consumption.
const chargeQuotas = prepareRowListStatement<QuotaWindow & { points: number }, QuotaState>(
	"charge_quotas",
	{
		name: "text",
		key: "text",
		maxPoints: "int",
		points: "int",
		now: "timestamptz",
		nextExpiresAt: "timestamptz",
	},
	(input) => `WITH requested AS (
		SELECT * FROM ${input}
	), locked AS MATERIALIZED (
		SELECT name, key, max_points, points,
			CASE WHEN expires_at > now THEN used_points ELSE 0 END AS used_points,
			CASE WHEN expires_at > now THEN expires_at ELSE next_expires_at END AS expires_at
		FROM requested JOIN quotas USING (key)
		ORDER BY key
		FOR UPDATE OF quotas
	), charge AS (
		SELECT min(least(points, max_points - used_points)) AS points
		FROM locked HAVING count(*) = (SELECT count(*) FROM requested)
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

async function chargeOrCreateQuotas(
	pool: pg.Pool,
	{ windows, points }: ChargeRequest,
): Promise<QuotaState[]> {
	const charges = windows.map((window) => ({ ...window, points }))
	const keys = windows.map(({ key }) => key)
	for (;;) {
		const states = await chargeQuotas(pool, charges)
		if (states.length === windows.length) return states
		await createQuotaRows(pool, keys)
	}
}

function getSmallestRemainder(states: QuotaState[]): number {
	return Math.max(0, Math.min(...states.map((state) => state.remainingPoints)))
}

// Concurrent requests for the same quotas are charged as one sum. Each resolves to the states that
// it would have read if they had been charged one after another.
const chargeInBatch = createBatchedQuery(
	async (pool, requests: ChargeRequest[]) => {
		const totalPoints = requests.reduce((sum, { points }) => sum + points, 0)
		const windows = requests[0]?.windows ?? []
		const states = await chargeOrCreateQuotas(pool, { windows, points: totalPoints })
		let precedingPoints = 0
		return requests.map(({ points }) => {
			const chargedPoints = Math.min(precedingPoints, getSmallestRemainder(states))
			precedingPoints += points
			return states.map((state) => ({
				...state,
				remainingPoints: state.remainingPoints - chargedPoints,
			}))
		})
	},
	({ windows }) => windows.map(({ key }) => key).join(),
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
	const windows = quotas.map(({ name, subject }) => ({
		name,
		key: `${name}:${subject}`,
		maxPoints: rateLimits[name].points,
		now,
		nextExpiresAt: new Date(now.getTime() + rateLimits[name].windowSeconds * 1_000),
	}))
	const rows = await chargeInBatch(context.pool, { windows, points })
	// Which quota a refusal names must not depend on `points`, or it would reveal the miss count.
	const smallestRemainder = getSmallestRemainder(rows)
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
