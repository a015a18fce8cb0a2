import { isAdminRole, type Member, type MemberIdentity } from "@chalkpost/protocol"
import { sql } from "kysely"
import type { Database } from "../database/schema"
import { ApiError } from "../errors"
import { getOptionalFileUrl } from "../files/fileUrls"

/**
 * For a joined `memberships` and `users` row: whether that group's members may see the user's
 * avatar. A student must have posted there, or adding a guessed code would reveal a child's photo.
 */
export const IS_AVATAR_VISIBLE_IN_GROUP = sql<boolean>`(
	users.avatar_file_id IS NOT NULL AND (users.role = 'teacher' OR (
		SELECT true FROM messages
		WHERE sender_id = memberships.user_id AND group_id = memberships.group_id
		ORDER BY client_id LIMIT 1
	) IS NOT NULL)
)`

/** Lists the current members as `viewer` may see them, or only `userId` if it is given. */
export async function listMembers(
	database: Database,
	groupId: string,
	viewer: MemberIdentity,
	userId?: string,
): Promise<Member[]> {
	const query = database
		.selectFrom("memberships")
		.innerJoin("users", "users.id", "memberships.userId")
		.select(["userId", "displayName", "avatarFileId", "joinedAt", "mutedUntil"])
		.select(["memberships.role", "users.role as userRole"])
		.select(IS_AVATAR_VISIBLE_IN_GROUP.as("isAvatarVisible"))
		.where("groupId", "=", groupId)
		.where("removed", "=", false)
		.orderBy("joinedAt")
		.orderBy("userId")
	const rows = await (userId ? query.where("userId", "=", userId) : query).execute()
	return rows.map(({ avatarFileId, isAvatarVisible, mutedUntil, ...row }) => {
		const isViewer = row.userId === viewer.userId
		const isMuteVisible = isViewer || isAdminRole(viewer.role)
		return {
			...row,
			avatarUrl: isViewer || isAvatarVisible ? getOptionalFileUrl(avatarFileId) : null,
			joinedAt: row.joinedAt.toISOString(),
			mutedUntil: isMuteVisible && mutedUntil ? mutedUntil.toISOString() : null,
		}
	})
}

export async function loadMember(
	database: Database,
	groupId: string,
	viewer: MemberIdentity,
	userId: string,
): Promise<Member> {
	const [member] = await listMembers(database, groupId, viewer, userId)
	if (!member) throw new ApiError("not_found", `userId ${userId} is not a member of the group`)
	return member
}
