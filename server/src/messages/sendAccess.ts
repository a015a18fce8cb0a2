import type { MemberRole } from "@chalkpost/protocol"
import { LRUCache } from "lru-cache"
import type pg from "pg"
import { prepareStatement } from "../database/queries"

const MAX_CACHED_MEMBERSHIPS = 50_000

interface GroupColumns {
	groupName: string
	adminOnly: boolean
	accessVersion: number
}

export interface Sender {
	userId: string
	role: MemberRole
	mutedUntil: Date | null
	displayName: string
	avatarFileId: string | null
}

/** Everything that a send reads about a group. Valid while `accessVersion` is unchanged. */
export interface SendAccess extends GroupColumns {
	membersById: Map<string, Sender>
	memberIds: string[]
}

/** An entry can be outdated: the insert validates it, and a refusal must reload it first. */
export type SendAccessCache = LRUCache<string, SendAccess>

export function createSendAccessCache(): SendAccessCache {
	return new LRUCache({
		maxSize: MAX_CACHED_MEMBERSHIPS,
		sizeCalculation: (access) => access.memberIds.length,
	})
}

const selectSendAccess = prepareStatement<[groupId: string], GroupColumns & Sender>(
	"select_send_access",
	`SELECT groups.name AS "groupName", admin_only AS "adminOnly", access_version AS "accessVersion",
		user_id AS "userId", memberships.role, muted_until AS "mutedUntil",
		display_name AS "displayName", avatar_file_id AS "avatarFileId"
	FROM groups
	JOIN memberships ON memberships.group_id = groups.id AND NOT removed
	JOIN users ON users.id = memberships.user_id
	WHERE groups.id = $1`,
)

/** Replaces the cache entry of `groupId`. Resolves to undefined if the group does not exist. */
export async function reloadSendAccess(
	pool: pg.Pool,
	cache: SendAccessCache,
	groupId: string,
): Promise<SendAccess | undefined> {
	const rows = await selectSendAccess(pool, groupId)
	const access = rows[0] && {
		groupName: rows[0].groupName,
		adminOnly: rows[0].adminOnly,
		accessVersion: rows[0].accessVersion,
		membersById: new Map(rows.map((row) => [row.userId, row])),
		memberIds: rows.map((row) => row.userId),
	}
	cache.set(groupId, access)
	return access
}
