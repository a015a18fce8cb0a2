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
import { advanceReadCursor, applyResponse, replayEvents } from "./groupState"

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
}

/** The client's replica of its groups. It performs no network request. */
export interface Groups {
	store: StoreApi<GroupsState>
	getGroup(groupId: string): GroupState | undefined
	/** Has no effect if the group is not held. */
	updateGroup(groupId: string, update: (group: GroupState) => GroupState): void
	/** Ignores a response that is older than the held state, so it cannot undo a lock or a removal. */
	receiveGroup(response: GroupSummary | GroupDetail): void
	receiveEvent(event: ServerEvent): void
	/** Ignores a removal at a `revision` lower than the held one. */
	removeGroup(groupId: string, revision: number): void
	/** Replaces everything held about a group whose revision decreased in a database restore. */
	resetGroup(response: GroupSummary | GroupDetail): void
	recordRevision(groupId: string, revision: number): void
	getKnownRevision(groupId: string): number
	/** Whether the server is known to be ahead of the held summary. */
	hasRevisionGap(groupId: string): boolean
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
		if (held)
			setGroup(groupId, replayEvents(update(held), getEventLog(groupId).eventsByRevision, userId))
	}

	function removeGroup(groupId: string, revision: number): void {
		if (revision < (getGroup(groupId)?.summary.revision ?? 0)) return
		const eventLog = getEventLog(groupId)
		eventLog.removalRevision = Math.max(eventLog.removalRevision, revision)
		eventLog.eventsByRevision.clear()
		setGroup(groupId, undefined)
	}

	return {
		store,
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

		receiveGroup(response) {
			const { eventsByRevision, removalRevision } = getEventLog(response.id)
			if (response.revision <= removalRevision) return
			recordRevision(response.id, response.revision)
			const held = getGroup(response.id)
			const group = replayEvents(applyResponse(held, response), eventsByRevision, userId)
			if (held && group.summary.revision < held.summary.revision) return
			setGroup(response.id, advanceReadCursor(group, held?.summary.lastReadSequence ?? 0))
		},

		resetGroup(response) {
			eventLogs.delete(response.id)
			setGroup(response.id, applyResponse(undefined, response))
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
