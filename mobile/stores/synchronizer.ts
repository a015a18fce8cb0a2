import type { ServerEvent } from "@chalkpost/protocol"
import { getFailure } from "../helpers/clientError"
import { createRetryingTask, type RetryingTask } from "../helpers/retryingTask"
import { deleteFilesOfDeletedMessages } from "./downloadCleanup"
import { fetchGroupChanges, fetchGroupList, isTimelineBehind } from "./groupFetches"
import { markStale } from "./groupState"
import type { SessionContext } from "./sessionContext"

/** Decides when the replica is fetched. No method rejects: failed fetches are retried. */
export interface Synchronizer {
	receiveEvent(event: ServerEvent): void
	/** Fetches the group list, then the open group, then every other outdated group. */
	synchronizeAll(): Promise<void>
	/** Fetches the group's detail now, and its messages if they are behind. */
	refreshGroup(groupId: string): Promise<void>
	/** Fetches the group shortly, unless events bring it up to date first. */
	scheduleRefresh(groupId: string): void
	/** Keeps the group's detail current until the returned function is called. */
	openGroup(groupId: string): () => void
}

export function createSynchronizer(context: SessionContext): Synchronizer {
	const { userId, groups, connection, signal } = context
	const groupTasks = new Map<string, RetryingTask>()
	const openGroupIds: string[] = []

	function isOnline(): boolean {
		return connection.store.getState().status === "online"
	}

	function isRefreshRequired(groupId: string): boolean {
		if (!isOnline()) return false
		if (groups.hasRevisionGap(groupId)) return true
		const group = groups.getGroup(groupId)
		if (!group) return false
		return (
			group.isReadPending ||
			isTimelineBehind(group) ||
			(group.isStale && openGroupIds.includes(groupId))
		)
	}

	function getGroupTask(groupId: string): RetryingTask {
		const task =
			groupTasks.get(groupId) ??
			createRetryingTask(
				() => fetchGroupChanges(context, groupId),
				() => isRefreshRequired(groupId),
				signal,
			)
		groupTasks.set(groupId, task)
		return task
	}

	const listTask = createRetryingTask(
		async () => {
			const listedIds = await fetchGroupList(context)
			const heldIds = Object.keys(groups.store.getState().groupsById)
			// One group at a time, which spreads the load when every client reconnects at once.
			for (const groupId of new Set([...openGroupIds, ...listedIds, ...heldIds])) {
				if (isOnline()) await getGroupTask(groupId).run()
			}
		},
		() => isOnline() && groups.store.getState().listFailure !== null,
		signal,
	)

	async function joinGroup(groupId: string): Promise<void> {
		const initialRevision = groups.getKnownRevision(groupId)
		try {
			const { revision } = await connection.emitEvent("group:join", { groupId })
			groups.recordRevision(groupId, revision)
			// No event announces a database restore, or to a co-admin a change of the owner's plan.
			if (revision < initialRevision || groups.getGroup(groupId)?.summary.role === "admin") {
				groups.updateGroup(groupId, markStale)
			}
		} catch (error) {
			if (getFailure(error).reason === "not_found") groups.removeGroup(groupId, initialRevision)
		}
		if (isRefreshRequired(groupId)) await getGroupTask(groupId).run()
	}

	return {
		synchronizeAll: () => listTask.run(),
		scheduleRefresh: (groupId) => getGroupTask(groupId).schedule(),

		async refreshGroup(groupId) {
			const task = getGroupTask(groupId)
			// A running fetch may predate the caller's change, and would clear the flag.
			await task.waitUntilIdle()
			groups.updateGroup(groupId, markStale)
			await task.run()
		},

		receiveEvent(event) {
			const { name, payload } = event
			if (name === "message:deleted") deleteFilesOfDeletedMessages(context, [payload.message])
			groups.receiveEvent(event)
			const task = getGroupTask(payload.groupId)
			const isUrgent =
				name === "member:changed" &&
				(payload.userIds.includes(userId) || openGroupIds.includes(payload.groupId))
			if (isUrgent) void task.run()
			else task.schedule()
		},

		openGroup(groupId) {
			openGroupIds.push(groupId)
			void joinGroup(groupId)
			return () => void openGroupIds.splice(openGroupIds.indexOf(groupId), 1)
		},
	}
}
