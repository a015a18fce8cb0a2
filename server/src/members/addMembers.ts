import { MAX_GROUP_MEMBERS, type AddMemberResult } from "@chalkpost/protocol"
import { sql } from "kysely"
import type { Caller } from "../accounts/authentication"
import { lookUpCodes } from "../codes/lookup"
import type { ServerContext } from "../context"
import type { Database } from "../database/schema"
import { ApiError } from "../errors"
import { lockGroupAccess, type GroupAccess } from "../groups/access"
import { assertGroupAdmin, authorizeGroupAdmin } from "../groups/actions"
import { runGroupTransaction } from "../groups/groupTransaction"
import { listMemberIds } from "./memberships"

/** Returns those of `codes` that are still enabled, and keeps them so until the commit. */
async function lockEnabledCodes(transaction: Database, codes: string[]): Promise<Set<string>> {
	const { rows } = await sql<{ code: string }>`
		SELECT code FROM users WHERE code = ANY(${codes}) AND code_enabled ORDER BY code FOR SHARE
	`.execute(transaction)
	return new Set(rows.map((row) => row.code))
}

/** A re-added member keeps `muted_until`, so leaving does not end a mute. */
async function upsertMemberships(
	transaction: Database,
	{ group, membership }: GroupAccess,
	userIds: string[],
	now: Date,
): Promise<void> {
	await sql`
		INSERT INTO memberships (group_id, user_id, role, last_read_sequence, added_by_user_id, joined_at)
		SELECT ${group.id}, user_id, 'member', ${group.revision}, ${membership.userId}, ${now}
		FROM unnest(${userIds}::uuid[]) AS user_id
		ON CONFLICT (group_id, user_id) DO UPDATE SET
			removed = false, role = excluded.role, last_read_sequence = excluded.last_read_sequence,
			added_by_user_id = excluded.added_by_user_id, joined_at = excluded.joined_at
	`.execute(transaction)
}

/** Adds the users of `codes` in one transaction with one event, or none if they do not all fit. */
export async function addMembers(
	context: ServerContext,
	groupId: string,
	caller: Caller,
	networkAddress: string,
	codes: string[],
): Promise<AddMemberResult[]> {
	await authorizeGroupAdmin(context, groupId, caller.id)
	// Outside the transaction, so that a rollback does not refund the miss quotas.
	const lookupResults = await lookUpCodes(context, caller, networkAddress, codes)

	return runGroupTransaction(context, async ({ transaction, recordEvent }) => {
		const enabledCodes = await lockEnabledCodes(transaction, codes)
		const access = await lockGroupAccess(transaction, groupId, caller.id)
		assertGroupAdmin(access)
		const memberIds = new Set(await listMemberIds(transaction, groupId))

		const results = lookupResults.map(({ code, user }): AddMemberResult => {
			if (!user || !enabledCodes.has(code)) return { code, user: null, status: "not_found" }
			if (user.id === caller.id) return { code, user, status: "own_code" }
			return { code, user, status: memberIds.has(user.id) ? "already_member" : "added" }
		})
		const userIds = results.flatMap(({ status, user }) =>
			user && status === "added" ? user.id : [],
		)
		if (userIds.length === 0) return results
		if (memberIds.size + userIds.length > MAX_GROUP_MEMBERS) {
			throw new ApiError(
				"group_full",
				`Adding ${userIds.length} to ${memberIds.size} members exceeds the limit of ${MAX_GROUP_MEMBERS}`,
			)
		}
		await upsertMemberships(transaction, access, userIds, context.clock.getCurrentTime())
		await recordEvent(groupId, "member:changed", { changeType: "added", userIds })
		return results
	})
}
