import { canLookUpCodes, type CodeLookupResult, type UserPreview } from "@chalkpost/protocol"
import type { Caller } from "../accounts/authentication"
import type { ServerContext } from "../context"
import { createBatchedQuery } from "../database/batching"
import { prepareStatement } from "../database/queries"
import { assertAllowed } from "../errors"
import { getSitePrefix } from "../limits/networkAddress"
import { consumeQuotas, type Quota } from "../limits/quotas"

const selectUsersByCode = prepareStatement<[codes: string[]], UserPreview & { code: string }>(
	"select_users_by_code",
	`SELECT code, id, display_name AS "displayName", role
	FROM users WHERE code = ANY($1) AND code_enabled`,
)

const resolveCodes = createBatchedQuery(async (pool, codeLists: string[][]) => {
	const rows = await selectUsersByCode(pool, codeLists.flat())
	const usersByCode = new Map(rows.map(({ code, ...user }) => [code, user]))
	return codeLists.map((codes) =>
		codes.map((code) => ({ code, user: usersByCode.get(code) ?? null })),
	)
})

function listMissQuotas(caller: Caller, networkAddress: string): Quota[] {
	const quotas: Quota[] = [{ name: "codeMissesPerAccount", subject: caller.id }]
	if (caller.verified) return quotas
	quotas.push({ name: "codeMissesPerAddress", subject: networkAddress })
	const sitePrefix = getSitePrefix(networkAddress)
	if (sitePrefix) quotas.push({ name: "codeMissesPerSitePrefix", subject: sitePrefix })
	return quotas
}

/**
 * The only function that resolves codes for a client. Returns one result per distinct code, in
 * order. Hits and misses execute the same statements, so a hit cannot overtake concurrent misses
 * that are about to exhaust a quota.
 */
export async function lookUpCodes(
	context: ServerContext,
	caller: Caller,
	networkAddress: string,
	codes: string[],
): Promise<CodeLookupResult[]> {
	assertAllowed(canLookUpCodes(caller.role), `Code lookup by role ${caller.role}`)
	const results = await resolveCodes(context.pool, [...new Set(codes)])
	const missCount = results.filter(({ user }) => user === null).length
	await consumeQuotas(context, listMissQuotas(caller, networkAddress), missCount)
	return results
}
