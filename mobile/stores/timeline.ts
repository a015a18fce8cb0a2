// Pure functions over a group's loaded messages. Each is idempotent, so changes can be replayed.
import type { Member, Message, MessagePage, ServerEvent } from "@chalkpost/protocol"
import type { Timeline } from "../types/groupState"

export const EMPTY_TIMELINE: Timeline = { messages: [], cursor: null, hasOlder: false }

const DELETED_SENDER = { senderId: null, senderDisplayName: null }

/** Returns `message` as `event` changes it; the same object if it is unaffected. */
export function applyEventToMessage(message: Message, { name, payload }: ServerEvent): Message {
	if (name === "message:deleted" && payload.messageId === message.id) {
		return mergeMessageVersions(message, payload.message)
	}
	const isSenderDeleted =
		name === "member:changed" &&
		payload.changeType === "account_deleted" &&
		payload.userIds.some((userId) => userId === message.senderId)
	return isSenderDeleted ? { ...message, ...DELETED_SENDER } : message
}

/** Deletion of a message or of its sender is permanent, so an older version cannot undo it. */
function mergeMessageVersions(held: Message, incoming: Message): Message {
	const message = held.deleted || !incoming.deleted ? held : incoming
	const isSenderDeleted = held.senderId === null || incoming.senderId === null
	return isSenderDeleted && message.senderId !== null ? { ...message, ...DELETED_SENDER } : message
}

/** Ignores messages older than the loaded range, which would leave a gap in it. */
export function mergeMessages(timeline: Timeline, incomingMessages: Message[]): Timeline {
	const firstSequence = timeline.hasOlder ? (timeline.messages[0]?.sequence ?? 0) : 0
	const messagesBySequence = new Map(
		timeline.messages.map((message) => [message.sequence, message]),
	)
	let hasChanged = false
	for (const incoming of incomingMessages) {
		if (incoming.sequence < firstSequence) continue
		const held = messagesBySequence.get(incoming.sequence)
		const message = held?.id === incoming.id ? mergeMessageVersions(held, incoming) : incoming
		messagesBySequence.set(incoming.sequence, message)
		hasChanged ||= message !== held
	}
	if (!hasChanged) return timeline
	const messages = [...messagesBySequence.values()].sort(
		(left, right) => left.sequence - right.sequence,
	)
	return { ...timeline, messages }
}

/** `event` must have the revision that follows `timeline.cursor`. */
export function applyEventToTimeline(timeline: Timeline, event: ServerEvent): Timeline {
	const { messages } =
		event.name === "message:new"
			? mergeMessages(timeline, [event.payload.message])
			: { messages: timeline.messages.map((message) => applyEventToMessage(message, event)) }
	return { ...timeline, messages, cursor: event.payload.revision }
}

/** Copies the names of `members` to their messages, which then keep them if the sender leaves. */
export function renameSenders(timeline: Timeline, members: Member[]): Timeline {
	const namesById = new Map(members.map((member) => [member.userId, member.displayName]))
	let hasChanged = false
	const messages = timeline.messages.map((message) => {
		const senderDisplayName = namesById.get(message.senderId ?? "") ?? message.senderDisplayName
		if (senderDisplayName === message.senderDisplayName) return message
		hasChanged = true
		return { ...message, senderDisplayName }
	})
	return hasChanged ? { ...timeline, messages } : timeline
}

export function applyNewestPage(timeline: Timeline, page: MessagePage): Timeline {
	const newerMessages = timeline.messages.filter((message) => message.sequence > page.revision)
	return {
		messages: [...page.messages, ...newerMessages],
		cursor: page.revision,
		hasOlder: page.hasMore,
	}
}

/** `page` is the response to `?after=afterRevision`. */
export function applyChangePage(
	timeline: Timeline,
	afterRevision: number,
	page: MessagePage,
): Timeline {
	if (timeline.cursor === null || timeline.cursor < afterRevision) return timeline
	return {
		...mergeMessages(timeline, page.messages),
		cursor: Math.max(timeline.cursor, page.revision),
	}
}

/** `page` is the response to `?before=beforeSequence`. */
export function applyOlderPage(
	timeline: Timeline,
	beforeSequence: number,
	page: MessagePage,
): Timeline {
	if (timeline.cursor === null || timeline.messages[0]?.sequence !== beforeSequence) return timeline
	return {
		messages: [...page.messages, ...timeline.messages],
		// A deletion after the page's snapshot was ignored as out of range, so it must be replayed.
		cursor: Math.min(timeline.cursor, page.revision),
		hasOlder: page.hasMore,
	}
}
