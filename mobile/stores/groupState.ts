// Pure functions that apply server events and responses to one group.
import {
	MAX_UNREAD_COUNT,
	type GroupDetail,
	type GroupSummary,
	type Message,
	type ServerEvent,
	type ServerEventFields,
} from "@chalkpost/protocol"
import type { GroupDetailFields, GroupState } from "../types/groupState"
import {
	applyEventToMessage,
	applyEventToTimeline,
	EMPTY_TIMELINE,
	renameSenders,
} from "./timeline"

function revealSenderAvatar(
	detail: GroupDetailFields,
	{ message, senderAvatarUrl }: ServerEventFields["message:new"],
): GroupDetailFields {
	const sender = detail.members.find((member) => member.userId === message.senderId)
	if (!sender || sender.avatarUrl === senderAvatarUrl) return detail
	const members = detail.members.map((member) =>
		member === sender ? { ...member, avatarUrl: senderAvatarUrl } : member,
	)
	return { ...detail, members }
}

function retainPins(detail: GroupDetailFields, pinnedMessageIds: string[]): GroupDetailFields {
	const pinnedMessages = detail.pinnedMessages.filter(({ id }) => pinnedMessageIds.includes(id))
	return pinnedMessages.length === detail.pinnedMessages.length
		? detail
		: { ...detail, pinnedMessages }
}

/** `event` must have the revision that follows `group.summary.revision`. */
function applyEventToSummary(group: GroupState, event: ServerEvent, userId: string): GroupState {
	const { name, payload } = event
	const summary = { ...group.summary, revision: payload.revision }
	let { detail, isStale } = group
	const isUnread = (message: Message): boolean =>
		message.senderId !== userId && message.sequence > summary.lastReadSequence
	summary.latestMessage &&= applyEventToMessage(summary.latestMessage, event)

	switch (name) {
		case "message:new":
			summary.latestMessage = payload.message
			if (isUnread(payload.message) && summary.unreadMessageCount < MAX_UNREAD_COUNT)
				summary.unreadMessageCount++
			detail &&= revealSenderAvatar(detail, payload)
			break
		case "message:deleted":
			// A saturated count cannot be decremented, because the true count is unknown.
			if (summary.unreadMessageCount === MAX_UNREAD_COUNT) isStale = true
			else if (isUnread(payload.message)) summary.unreadMessageCount--
			summary.pinnedMessageIds = summary.pinnedMessageIds.filter((id) => id !== payload.messageId)
			detail &&= retainPins(detail, summary.pinnedMessageIds)
			break
		case "pin:changed":
			summary.pinnedMessageIds = payload.pinnedMessages.map(({ id }) => id)
			detail &&= { ...detail, pinnedMessages: payload.pinnedMessages }
			break
		case "member:changed":
			isStale = true
			detail &&= {
				...detail,
				pinnedMessages: detail.pinnedMessages.map((pin) => applyEventToMessage(pin, event)),
			}
			break
		case "group:locked":
			summary.adminOnly = payload.adminOnly
			break
		case "group:changed":
			Object.assign(summary, {
				name: payload.name,
				subject: payload.subject,
				iconUrl: payload.iconUrl,
			})
			break
	}
	return { ...group, summary, detail, isStale }
}

/** Advances the summary and the timeline, each over the contiguous revisions that follow its own. */
export function replayEvents(
	initialGroup: GroupState,
	eventsByRevision: ReadonlyMap<number, ServerEvent>,
	userId: string,
): GroupState {
	let group = initialGroup
	let event: ServerEvent | undefined
	while ((event = eventsByRevision.get(group.summary.revision + 1))) {
		group = applyEventToSummary(group, event, userId)
	}
	while (
		group.timeline.cursor !== null &&
		(event = eventsByRevision.get(group.timeline.cursor + 1))
	) {
		group = { ...group, timeline: applyEventToTimeline(group.timeline, event) }
	}
	return group
}

/** Returns the state at `response.revision`, with the timeline of `held`. */
export function applyResponse(
	held: GroupState | undefined,
	response: GroupSummary | GroupDetail,
): GroupState {
	const state = { timeline: held?.timeline ?? EMPTY_TIMELINE, isReadPending: false }
	if ("members" in response) {
		const { members, pinnedMessages, planLimits, addedByDisplayName, ...summary } = response
		const detail = { members, pinnedMessages, planLimits, addedByDisplayName }
		const timeline = renameSenders(state.timeline, members)
		return { ...state, summary, detail, timeline, isStale: false }
	}
	return {
		...state,
		summary: response,
		detail: held?.detail ? retainPins(held.detail, response.pinnedMessageIds) : null,
		isStale: !held || held.isStale || held.summary.revision < response.revision,
	}
}

export function markStale(group: GroupState): GroupState {
	return group.isStale ? group : { ...group, isStale: true }
}

/** Moves the read cursor forward to `sequence`, ahead of the server's. */
export function advanceReadCursor(group: GroupState, sequence: number): GroupState {
	const { lastReadSequence, latestMessage, unreadMessageCount } = group.summary
	if (sequence <= lastReadSequence) return group
	const isFullyRead = sequence >= (latestMessage?.sequence ?? 0)
	return {
		...group,
		summary: {
			...group.summary,
			lastReadSequence: sequence,
			unreadMessageCount: isFullyRead ? 0 : unreadMessageCount,
		},
		isStale: group.isStale || !isFullyRead,
		isReadPending: true,
	}
}
