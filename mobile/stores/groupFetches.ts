// Requests that bring the replica up to date. Each tolerates events that arrive while it runs.
import { MESSAGE_PAGE_SIZE, type GroupSummary, type MessagePage } from "@chalkpost/protocol"
import { getFailure } from "../helpers/clientError"
import type { GroupState, Timeline } from "../types/groupState"
import { deleteFilesOfDeletedMessages, deleteFilesOfGroup } from "./downloadCleanup"
import type { Groups } from "./groups"
import { markStale } from "./groupState"
import type { SessionContext } from "./sessionContext"
import { applyChangePage, applyNewestPage, applyOlderPage } from "./timeline"

export function isTimelineBehind({ timeline, summary }: GroupState): boolean {
	return timeline.cursor === null || timeline.cursor < summary.revision
}

export function updateTimeline(
	groups: Groups,
	groupId: string,
	update: (timeline: Timeline) => Timeline,
): void {
	groups.updateGroup(groupId, (group) => {
		const timeline = update(group.timeline)
		return timeline === group.timeline ? group : { ...group, timeline }
	})
}

/** Resolves to the ids of the listed groups, latest activity first. */
export async function fetchGroupList({ api, groups }: SessionContext): Promise<string[]> {
	const initialRevisions = new Map(
		Object.keys(groups.store.getState().groupsById).map((id) => [id, groups.getKnownRevision(id)]),
	)
	const receiveGroup = groups.beginRequest()
	const { groups: summaries } = await api.listGroups().catch((error: unknown) => {
		groups.store.setState({ listFailure: getFailure(error) })
		throw error
	})
	for (const summary of summaries) {
		receiveGroup(summary)
		initialRevisions.delete(summary.id)
	}
	for (const [groupId, revision] of initialRevisions) groups.removeGroup(groupId, revision)
	groups.store.setState({ isListLoaded: true, listFailure: null })
	return summaries.map(({ id }) => id)
}

async function sendReadCursor(
	{ api, groups }: SessionContext,
	{ id, lastReadSequence }: GroupSummary,
): Promise<void> {
	await api.setReadCursor(id, lastReadSequence)
	groups.updateGroup(id, (group) => ({
		...group,
		isReadPending: group.summary.lastReadSequence > lastReadSequence,
	}))
}

/** Resolves to null, with no effect, unless one page of changes continues the held timeline. */
async function fetchChangePage(
	context: SessionContext,
	{ summary, timeline: { cursor, messages } }: GroupState,
): Promise<MessagePage | null> {
	if (cursor === null || summary.revision - cursor > MESSAGE_PAGE_SIZE) return null
	// The page overlaps the timeline by one message, which a restored database no longer has even
	// if its revision has since passed `cursor`.
	const lastMessage = messages.filter(({ sequence }) => sequence <= cursor).at(-1)
	const after = lastMessage ? lastMessage.sequence - 1 : 0
	const page = await context.api.getMessages(summary.id, { after })
	const isContinuation = !lastMessage || page.messages.some(({ id }) => id === lastMessage.id)
	if (page.hasMore || !isContinuation) return null
	deleteFilesOfDeletedMessages(context, page.messages)
	updateTimeline(context.groups, summary.id, (timeline) => applyChangePage(timeline, after, page))
	return page
}

async function fetchNewestPage(
	context: SessionContext,
	{ summary, timeline: { cursor } }: GroupState,
): Promise<MessagePage> {
	const page = await context.api.getMessages(summary.id)
	// Any of the skipped revisions can have deleted a downloaded attachment.
	if (cursor !== null) deleteFilesOfGroup(context, summary.id)
	updateTimeline(context.groups, summary.id, (timeline) => applyNewestPage(timeline, page))
	return page
}

async function fetchMissedMessages(context: SessionContext, group: GroupState): Promise<void> {
	const { id, revision } = group.summary
	const page = (await fetchChangePage(context, group)) ?? (await fetchNewestPage(context, group))
	context.groups.recordRevision(id, page.revision)
	// After a restore no page reaches `revision`; fetching the detail resets the group.
	if (page.revision < revision) context.groups.updateGroup(id, markStale)
}

/** Sends the read cursor and fetches the detail and the messages, each only if it is outdated. */
export async function fetchGroupChanges(context: SessionContext, groupId: string): Promise<void> {
	const { api, groups } = context
	const initialRevision = groups.getKnownRevision(groupId)
	try {
		let group = groups.getGroup(groupId)
		if (group?.isReadPending) await sendReadCursor(context, group.summary)
		if (group?.isStale || groups.hasRevisionGap(groupId)) {
			const receiveGroup = groups.beginRequest()
			receiveGroup(await api.getGroup(groupId))
		}
		group = groups.getGroup(groupId)
		if (group && isTimelineBehind(group)) await fetchMissedMessages(context, group)
	} catch (error) {
		if (getFailure(error).reason !== "not_found") throw error
		groups.removeGroup(groupId, initialRevision)
		// The group advanced during the request, so the refusal may predate a re-addition.
		if (groups.getGroup(groupId)) await fetchGroupChanges(context, groupId)
	}
}

export async function fetchOlderMessages(context: SessionContext, groupId: string): Promise<void> {
	const { api, groups } = context
	const initialTimeline = groups.getGroup(groupId)?.timeline
	const before = initialTimeline?.messages[0]?.sequence
	if (before === undefined) return
	const page = await api.getMessages(groupId, { before })
	updateTimeline(groups, groupId, (timeline) => applyOlderPage(timeline, before, page))
	// The page is discarded if a catch-up overtook it, since it can hold text deleted meanwhile.
	const timeline = groups.getGroup(groupId)?.timeline
	const isDiscarded = timeline?.hasOlder && timeline.messages[0]?.sequence === before
	if (isDiscarded && timeline.cursor !== initialTimeline?.cursor)
		await fetchOlderMessages(context, groupId)
}
