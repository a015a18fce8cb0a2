// The only functions that authorize access to a group. A non-member gets the same `not_found` as
// for a group that does not exist.
import type { MemberIdentity } from "@chalkpost/protocol"
import type { Database, GroupRow } from "../database/schema"
import { ApiError } from "../errors"

export interface GroupAccess {
	group: GroupRow
	membership: MemberIdentity & { mutedUntil: Date | null }
}

export function createGroupNotFoundError(): ApiError {
	return new ApiError("not_found", "The group id matches none of the caller's groups")
}

export async function loadGroupAccess(
	database: Database,
	groupId: string,
	userId: string,
): Promise<GroupAccess> {
	const { role, mutedUntil, ...group } = await database
		.selectFrom("groups")
		.innerJoin("memberships", "memberships.groupId", "groups.id")
		.selectAll("groups")
		.select(["memberships.role", "memberships.mutedUntil"])
		.where("groups.id", "=", groupId)
		.where("memberships.userId", "=", userId)
		.where("memberships.removed", "=", false)
		.executeTakeFirstOrThrow(createGroupNotFoundError)
	return { group, membership: { userId, role, mutedUntil } }
}

export async function lockGroupAccess(
	transaction: Database,
	groupId: string,
	userId: string,
): Promise<GroupAccess> {
	await transaction
		.selectFrom("groups")
		.select("id")
		.where("id", "=", groupId)
		.forNoKeyUpdate()
		.execute()
	// A second statement has a new snapshot, which includes the previous lock holder's changes.
	return loadGroupAccess(transaction, groupId, userId)
}

/**
 * Locks, in id order, every group that `userId` is or was a member of. The transaction must hold
 * the user's row lock, which prevents new memberships.
 */
export async function lockGroupsOfUser(
	transaction: Database,
	userId: string,
): Promise<{ groupId: string; removed: boolean }[]> {
	const groupIds = transaction
		.selectFrom("memberships")
		.select("groupId")
		.where("userId", "=", userId)
	await transaction
		.selectFrom("groups")
		.select("id")
		.where("id", "in", groupIds)
		.orderBy("id")
		.forNoKeyUpdate()
		.execute()
	return groupIds.select("removed").execute()
}
