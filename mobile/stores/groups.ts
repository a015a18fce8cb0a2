import {
	MESSAGE_PAGE_SIZE,
	type GroupDetail,
	type GroupSummary,
	type ServerEvent,
} from "@chalkpost/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Failure } from "../helpers/clientError"
import type { GroupCache } from "../services/groupCache"
import type { GroupsById, GroupState } from "../types/groupState"
import { advanceReadCursor, applyResponse, markStale, replayEvents } from "./groupState"

export interface GroupsState {
	groupsById: GroupsById
	/** Whether the server's list has been received since the app started. */
	isListLoaded: boolean
	/** The failure of the latest attempt to fetch the list. */
	listFailure: Failure | null
}

interface EventLog {
	/** Recent events, kept to fill gaps and to replay over slow responses. */
	eventsByRevision: Map<number, ServerEvent>
	/** The highest revision that the server is known to have reached. */
	knownRevision: number
	/** Responses up to this revision predate the user's removal. */
	removalRevision: number
	removalCount: number
}

type GroupResponse = GroupSummary | GroupDetail

/** The client's replica of its groups. It performs no network request. */
export interface Groups {
	store: StoreApi<GroupsState>
	getGroup(groupId: string): GroupState | undefined
	/** Has no effect if the group is not held, or if its timeline would lose a change. */
	updateGroup(groupId: string, update: (group: GroupState) => GroupState): void
	/** Ignores a response that is older than the held state, so it cannot undo a lock or a removal. */
	receiveGroup(response: GroupResponse): void
	/**
	 * Call before a request. Returns a `receiveGroup` for its response that also detects a removal
	 * during the request and a database restore before it.
	 */
	beginRequest(): (response: GroupResponse) => void
	receiveEvent(event: ServerEvent): void
	/** A group held at a higher `revision` is only marked stale: the user may have been re-added. */
	removeGroup(groupId: string, revision: number): void
	recordRevision(groupId: string, revision: number): void
	getKnownRevision(groupId: string): number
	/** Whether the server is known to be ahead of the held summary. */
	hasRevisionGap(groupId: string): boolean
	/** Also covers a recently deleted message outside the timeline, such as an old pin. */
	isMessageDeleted(groupId: string, messageId: string): boolean
	/** Returns the function that unsubscribes `listener`. */
	subscribeToRemovals(listener: (removedGroup: GroupSummary) => void): () => void
}

export async function loadGroups(userId: string, cache: GroupCache): Promise<Groups> {
	const groupsById = await cache.loadGroups()
	const store = createStore<GroupsState>(() => ({
		groupsById,
		isListLoaded: false,
		listFailure: null,
	}))
	const eventLogs = new Map<string, EventLog>()

	function getGroup(groupId: string): GroupState | undefined {
		return store.getState().groupsById[groupId]
	}

	function getEventLog(groupId: string): EventLog {
		const eventLog = eventLogs.get(groupId) ?? {
			eventsByRevision: new Map<number, ServerEvent>(),
			knownRevision: getGroup(groupId)?.summary.revision ?? 0,
			removalRevision: 0,
			removalCount: 0,
		}
		eventLogs.set(groupId, eventLog)
		return eventLog
	}

	function recordRevision(groupId: string, revision: number): void {
		const eventLog = getEventLog(groupId)
		eventLog.knownRevision = Math.max(eventLog.knownRevision, revision)
	}

	function setGroup(groupId: string, group: GroupState | undefined): void {
		const { [groupId]: held, ...otherGroups } = store.getState().groupsById
		if (group === held) return
		cache.saveGroup(groupId, group)
		store.setState({ groupsById: group ? { ...otherGroups, [groupId]: group } : otherGroups })
	}

	function updateGroup(groupId: string, update: (group: GroupState) => GroupState): void {
		const held = getGroup(groupId)
		if (!held) return
		const group = replayEvents(update(held), getEventLog(groupId).eventsByRevision, userId)
		if ((group.timeline.cursor ?? 0) >= (held.timeline.cursor ?? 0)) setGroup(groupId, group)
	}

	function removeGroup(groupId: string, revision: number): void {
		if (revision < (getGroup(groupId)?.summary.revision ?? 0)) {
			return updateGroup(groupId, markStale)
		}
		const eventLog = getEventLog(groupId)
		eventLog.removalCount++
		eventLog.removalRevision = Math.max(eventLog.removalRevision, revision)
		eventLog.eventsByRevision.clear()
		setGroup(groupId, undefined)
	}

	function receiveGroup(response: GroupResponse): void {
		const { eventsByRevision, removalRevision } = getEventLog(response.id)
		if (response.revision <= removalRevision) return
		recordRevision(response.id, response.revision)
		const held = getGroup(response.id)
		const group = replayEvents(applyResponse(held, response), eventsByRevision, userId)
		// A replayed `member:changed` lacks its fields, so a stale result would undo a mute or a role.
		const completeRevision = group.isStale ? response.revision : group.summary.revision
		if (held && completeRevision < held.summary.revision) return
		setGroup(response.id, advanceReadCursor(group, held?.summary.lastReadSequence ?? 0))
	}

	/** Whether `response` contradicts what was known before its request, as after a restore. */
	function isRolledBack(
		{ id, revision, latestMessage }: GroupResponse,
		initialLog: EventLog,
	): boolean {
		const held = getGroup(id)?.summary
		return (
			revision < initialLog.knownRevision ||
			revision <= initialLog.removalRevision ||
			(revision === held?.revision && latestMessage?.id !== held.latestMessage?.id)
		)
	}

	for (const { summary } of Object.values(groupsById)) recordRevision(summary.id, summary.revision)

	return {
		store,
		receiveGroup,
		getGroup,
		updateGroup,
		removeGroup,
		recordRevision,
		getKnownRevision: (groupId) => getEventLog(groupId).knownRevision,

		subscribeToRemovals: (listener) =>
			store.subscribe((state, previousState) => {
				for (const { summary } of Object.values(previousState.groupsById)) {
					if (!state.groupsById[summary.id]) listener(summary)
				}
			}),

		hasRevisionGap(groupId) {
			const { knownRevision, removalRevision } = getEventLog(groupId)
			return knownRevision > (getGroup(groupId)?.summary.revision ?? removalRevision)
		},

		isMessageDeleted(groupId, messageId) {
			const messages = [...getEventLog(groupId).eventsByRevision.values()]
				.flatMap(({ name, payload }) => (name === "message:deleted" ? payload.message : []))
				.concat(getGroup(groupId)?.timeline.messages ?? [])
			return messages.some(({ id, deleted }) => deleted && id === messageId)
		},

		beginRequest() {
			const initialLogs = new Map([...eventLogs].map(([id, eventLog]) => [id, { ...eventLog }]))
			return (response) => {
				const initialLog = initialLogs.get(response.id)
				if (getEventLog(response.id).removalCount > (initialLog?.removalCount ?? 0)) {
					// If the user was re-added, the resulting revision gap causes another request.
					recordRevision(response.id, response.revision)
				} else if (initialLog && isRolledBack(response, initialLog)) {
					eventLogs.delete(response.id)
					setGroup(response.id, applyResponse(undefined, response))
					recordRevision(response.id, response.revision)
				} else {
					receiveGroup(response)
				}
			}
		},

		receiveEvent(event) {
			const { name, payload } = event
			const { groupId, revision } = payload
			recordRevision(groupId, revision)
			if (
				name === "member:changed" &&
				payload.changeType === "removed" &&
				payload.userIds.includes(userId)
			) {
				return removeGroup(groupId, revision)
			}
			const { eventsByRevision } = getEventLog(groupId)
			eventsByRevision.set(revision, event)
			if (eventsByRevision.size > MESSAGE_PAGE_SIZE)
				eventsByRevision.delete(Math.min(...eventsByRevision.keys()))
			updateGroup(groupId, (group) => group)
		},
	}
}
