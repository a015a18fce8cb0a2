import {
	compareGroupsByActivity,
	MAX_UNREAD_COUNT,
	type GroupDetail,
	type GroupSummary,
} from "@chalkpost/protocol"
import { sql } from "kysely"
import type { ServerContext } from "../context"
import { createOpaqueRowCount, readSnapshot } from "../database/queries"
import type { Database } from "../database/schema"
import { getOptionalFileUrl } from "../files/fileUrls"
import { listMembers } from "../members/queries"
import { loadMessagesById } from "../messages/queries"
import { loadPlanLimits } from "../plans/actions"
import { createGroupNotFoundError } from "./access"

const LATEST_MESSAGE_ID = sql<string | null>`(
	SELECT id FROM messages WHERE group_id = groups.id ORDER BY sequence DESC LIMIT 1
)`

const UNREAD_MESSAGE_COUNT = sql<number>`(
	SELECT count(*)::int FROM (
		SELECT FROM messages
		WHERE group_id = groups.id AND sequence > memberships.last_read_sequence
			AND NOT deleted AND sender_id IS DISTINCT FROM memberships.user_id
		ORDER BY sequence DESC LIMIT ${createOpaqueRowCount(MAX_UNREAD_COUNT)}
	) AS unread_messages
)`

/** Loads every group of `userId`, or only `groupId` if it is given. */
async function loadGroupSummaries(
	snapshot: Database,
	userId: string,
	groupId?: string,
): Promise<GroupSummary[]> {
	const query = snapshot
		.selectFrom("memberships")
		.innerJoin("groups", "groups.id", "memberships.groupId")
		.select(["id", "name", "subject", "iconFileId", "ownerId", "adminOnly", "pinnedMessageIds"])
		.select(["createdAt", "revision", "role", "mutedUntil", "joinedAt", "lastReadSequence"])
		.select([
			LATEST_MESSAGE_ID.as("latestMessageId"),
			UNREAD_MESSAGE_COUNT.as("unreadMessageCount"),
			sql<number>`(
				SELECT count(*)::int FROM memberships WHERE group_id = groups.id AND NOT removed
			)`.as("memberCount"),
		])
		.where("userId", "=", userId)
		.where("removed", "=", false)
	const rows = await (groupId ? query.where("groupId", "=", groupId) : query).execute()

	const latestMessages = await loadMessagesById(
		snapshot,
		rows.flatMap((row) => row.latestMessageId ?? []),
	)
	const latestMessagesById = new Map(latestMessages.map((message) => [message.id, message]))
	return rows.map(({ iconFileId, latestMessageId, ...row }) => ({
		...row,
		iconUrl: getOptionalFileUrl(iconFileId),
		createdAt: row.createdAt.toISOString(),
		joinedAt: row.joinedAt.toISOString(),
		mutedUntil: row.mutedUntil?.toISOString() ?? null,
		latestMessage: latestMessagesById.get(latestMessageId ?? "") ?? null,
	}))
}

export async function listGroups(context: ServerContext, userId: string): Promise<GroupSummary[]> {
	const groups = await readSnapshot(context.database, (snapshot) =>
		loadGroupSummaries(snapshot, userId),
	)
	return groups.sort(compareGroupsByActivity)
}

/** `snapshot` is a read snapshot, or a transaction that holds the group's lock. */
export async function loadGroupDetail(
	snapshot: Database,
	groupId: string,
	userId: string,
	now: Date,
): Promise<GroupDetail> {
	const [summary] = await loadGroupSummaries(snapshot, userId, groupId)
	if (!summary) throw createGroupNotFoundError()
	const addedBy = await snapshot
		.selectFrom("memberships")
		.innerJoin("users", "users.id", "memberships.addedByUserId")
		.select("displayName")
		.where("groupId", "=", groupId)
		.where("userId", "=", userId)
		.executeTakeFirst()
	return {
		...summary,
		members: await listMembers(snapshot, groupId, { userId, role: summary.role }),
		pinnedMessages: await loadMessagesById(snapshot, summary.pinnedMessageIds),
		planLimits: await loadPlanLimits(snapshot, summary.ownerId, now),
		addedByDisplayName: addedBy?.displayName ?? null,
	}
}

export function getGroupDetail(
	context: ServerContext,
	groupId: string,
	userId: string,
): Promise<GroupDetail> {
	return readSnapshot(context.database, (snapshot) =>
		loadGroupDetail(snapshot, groupId, userId, context.clock.getCurrentTime()),
	)
}
