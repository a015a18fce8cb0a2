// Requests that bring the replica up to date. Each tolerates events that arrive while it runs.
import { MESSAGE_PAGE_SIZE, type GroupDetail, type GroupSummary } from "@chalkpost/protocol"
import { getFailure } from "../helpers/clientError"
import type { GroupState, Timeline } from "../types/groupState"
import { deleteFilesOfDeletedMessages } from "./downloadCleanup"
import type { Groups } from "./groups"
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

/** `initialRevision` was known before the request, so only a database restore yields a lower one. */
function receiveFetchedGroup(
	groups: Groups,
	response: GroupSummary | GroupDetail,
	initialRevision: number,
): void {
	if (response.revision < initialRevision) groups.resetGroup(response)
	else groups.receiveGroup(response)
}

export async function fetchGroupList({ api, groups }: SessionContext): Promise<void> {
	const initialRevisions = new Map(
		Object.keys(groups.store.getState().groupsById).map((id) => [id, groups.getKnownRevision(id)]),
	)
	try {
		for (const summary of (await api.listGroups()).groups) {
			receiveFetchedGroup(groups, summary, initialRevisions.get(summary.id) ?? 0)
			initialRevisions.delete(summary.id)
		}
	} catch (error) {
		groups.store.setState({ listFailure: getFailure(error) })
		throw error
	}
	for (const [groupId, revision] of initialRevisions) groups.removeGroup(groupId, revision)
	groups.store.setState({ isListLoaded: true, listFailure: null })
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

async function fetchMissedMessages(
	context: SessionContext,
	{ summary, timeline: { cursor } }: GroupState,
): Promise<void> {
	const { api, groups } = context
	if (cursor !== null && summary.revision - cursor <= MESSAGE_PAGE_SIZE) {
		const page = await api.getMessages(summary.id, { after: cursor })
		deleteFilesOfDeletedMessages(context, page.messages)
		updateTimeline(groups, summary.id, (timeline) => applyChangePage(timeline, cursor, page))
	} else {
		const page = await api.getMessages(summary.id)
		updateTimeline(groups, summary.id, (timeline) => applyNewestPage(timeline, page))
	}
}

/** Sends the read cursor and fetches the detail and the messages, each only if it is outdated. */
export async function fetchGroupChanges(context: SessionContext, groupId: string): Promise<void> {
	const { api, groups } = context
	const initialRevision = groups.getKnownRevision(groupId)
	try {
		let group = groups.getGroup(groupId)
		if (group?.isReadPending) await sendReadCursor(context, group.summary)
		if (group?.isStale || groups.hasRevisionGap(groupId)) {
			receiveFetchedGroup(groups, await api.getGroup(groupId), initialRevision)
		}
		group = groups.getGroup(groupId)
		if (group && isTimelineBehind(group)) await fetchMissedMessages(context, group)
	} catch (error) {
		if (getFailure(error).reason !== "not_found") throw error
		groups.removeGroup(groupId, initialRevision)
	}
}

export async function fetchOlderMessages(
	{ api, groups }: SessionContext,
	groupId: string,
): Promise<void> {
	const before = groups.getGroup(groupId)?.timeline.messages[0]?.sequence
	if (before === undefined) return
	const page = await api.getMessages(groupId, { before })
	updateTimeline(groups, groupId, (timeline) => applyOlderPage(timeline, before, page))
}
