import type {
	AddMemberResult,
	CreateGroupRequest,
	GroupDetail,
	Message,
	UpdateGroupRequest,
	UpdateMemberRequest,
} from "@chalkpost/protocol"
import { getFailure } from "../helpers/clientError"
import type { LocalFile } from "../types/files"
import { fetchOlderMessages } from "./groupFetches"
import { advanceReadCursor } from "./groupState"
import type { SessionContext } from "./sessionContext"
import type { Synchronizer } from "./synchronizer"

/** The user's changes to groups. Each rejects with a `ClientError` if the server did not apply it. */
export interface GroupActions {
	/** Resolves to the new group's id. */
	createGroup(request: CreateGroupRequest): Promise<string>
	updateGroup(groupId: string, changes: UpdateGroupRequest): Promise<void>
	setGroupIcon(groupId: string, file: LocalFile | null): Promise<void>
	deleteGroup(groupId: string): Promise<void>
	leaveGroup(groupId: string): Promise<void>
	/** Whether this device is leaving or deleting `groupId`, so that its removal is expected. */
	isExitingGroup(groupId: string): boolean
	addMembers(groupId: string, codes: string[]): Promise<AddMemberResult[]>
	updateMember(groupId: string, userId: string, changes: UpdateMemberRequest): Promise<void>
	removeMember(groupId: string, userId: string): Promise<void>
	dismissAddedByNotice(groupId: string): Promise<void>
	setPin(message: Message, pinned: boolean): Promise<void>
	deleteMessage(message: Message): Promise<void>
	loadOlderMessages(groupId: string): Promise<void>
	markGroupRead(groupId: string): void
}

/** A repeated DELETE, after a lost response, has already achieved its purpose. */
function ignoreNotFound(error: unknown): void {
	if (getFailure(error).reason !== "not_found") throw error
}

export function createGroupActions(
	context: SessionContext,
	synchronizer: Synchronizer,
): GroupActions {
	const { userId, api, groups, connection } = context
	const exitingGroupIds = new Set<string>()

	async function exitGroup(groupId: string, request: Promise<void>): Promise<void> {
		exitingGroupIds.add(groupId)
		try {
			await request.catch(ignoreNotFound)
			groups.removeGroup(groupId, groups.getKnownRevision(groupId))
		} finally {
			exitingGroupIds.delete(groupId)
		}
	}

	/** The result of `request` is then visible even if its event is lost. */
	async function refreshAfter<Result>(groupId: string, request: Promise<Result>): Promise<Result> {
		const result = await request
		void synchronizer.refreshGroup(groupId)
		return result
	}

	async function changeGroup(groupId: string, request: Promise<GroupDetail>): Promise<void> {
		const receiveGroup = groups.beginRequest()
		receiveGroup(await request)
		synchronizer.scheduleRefresh(groupId)
	}

	return {
		async createGroup(request) {
			const group = await api.createGroup(request)
			groups.receiveGroup(group)
			synchronizer.scheduleRefresh(group.id)
			return group.id
		},
		updateGroup: (groupId, changes) => changeGroup(groupId, api.updateGroup(groupId, changes)),
		setGroupIcon: (groupId, file) => changeGroup(groupId, api.setGroupIcon(groupId, file)),
		deleteGroup: (groupId) => exitGroup(groupId, api.deleteGroup(groupId)),
		leaveGroup: (groupId) => exitGroup(groupId, api.removeMember(groupId, userId)),
		isExitingGroup: (groupId) => exitingGroupIds.has(groupId),
		addMembers: async (groupId, codes) =>
			(await refreshAfter(groupId, api.addMembers(groupId, codes))).results,
		async updateMember(groupId, memberId, changes) {
			await refreshAfter(groupId, api.updateMember(groupId, memberId, changes))
		},
		removeMember: (groupId, memberId) =>
			refreshAfter(groupId, api.removeMember(groupId, memberId).catch(ignoreNotFound)),
		dismissAddedByNotice: (groupId) => refreshAfter(groupId, api.dismissAddedByNotice(groupId)),
		async setPin({ groupId, id }, pinned) {
			await connection.emitEvent("pin:set", { groupId, messageId: id, pinned })
		},
		deleteMessage: ({ groupId, id }) => refreshAfter(groupId, api.deleteMessage(groupId, id)),
		loadOlderMessages: (groupId) => fetchOlderMessages(context, groupId),
		markGroupRead(groupId) {
			groups.updateGroup(groupId, (group) =>
				advanceReadCursor(group, group.timeline.messages.at(-1)?.sequence ?? 0),
			)
			synchronizer.scheduleRefresh(groupId)
		},
	}
}
