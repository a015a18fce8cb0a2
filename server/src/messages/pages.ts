import { MAX_REVISION, type MessagePage, type MessagePageQuery } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { createOpaqueRowCount, readSnapshot } from "../database/queries"
import type { Database, GroupRow } from "../database/schema"
import { loadGroupAccess } from "../groups/access"
import { loadMessages } from "./queries"

async function loadHistoryPage(
	snapshot: Database,
	group: GroupRow,
	beforeSequence: number,
	limit: number,
): Promise<MessagePage> {
	const messages = await loadMessages(snapshot, (query) =>
		query
			.where("groupId", "=", group.id)
			.where("sequence", "<", beforeSequence)
			.orderBy("sequence", "desc")
			.limit(createOpaqueRowCount(limit + 1)),
	)
	return {
		messages: messages.slice(0, limit).reverse(),
		revision: group.revision,
		hasMore: messages.length > limit,
	}
}

/** The page exceeds `limit` if its last revision changed several messages. */
async function loadChangePage(
	snapshot: Database,
	group: GroupRow,
	afterRevision: number,
	limit: number,
): Promise<MessagePage> {
	async function findChangedRevision(after: number, offset: number): Promise<number | undefined> {
		const row = await snapshot
			.selectFrom("messages")
			.select("changedRevision")
			.where("groupId", "=", group.id)
			.where("changedRevision", ">", after)
			.orderBy("changedRevision")
			.offset(createOpaqueRowCount(offset))
			.limit(1)
			.executeTakeFirst()
		return row?.changedRevision
	}

	const lastRevision = await findChangedRevision(afterRevision, limit - 1)
	const hasMore =
		lastRevision !== undefined && (await findChangedRevision(lastRevision, 0)) !== undefined
	const revision = hasMore ? lastRevision : group.revision
	const messages = await loadMessages(snapshot, (query) =>
		query
			.where("groupId", "=", group.id)
			.where("changedRevision", ">", afterRevision)
			.where("changedRevision", "<=", revision),
	)
	return {
		messages: messages.sort((left, right) => left.sequence - right.sequence),
		revision,
		hasMore,
	}
}

export function getMessagePage(
	context: ServerContext,
	groupId: string,
	userId: string,
	{ before = MAX_REVISION, after, limit }: MessagePageQuery,
): Promise<MessagePage> {
	return readSnapshot(context.database, async (snapshot) => {
		const { group } = await loadGroupAccess(snapshot, groupId, userId)
		return after === undefined
			? loadHistoryPage(snapshot, group, before, limit)
			: loadChangePage(snapshot, group, after, limit)
	})
}
