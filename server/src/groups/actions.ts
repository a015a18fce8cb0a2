import {
	canCreateGroup,
	canDeleteGroup,
	canManageGroup,
	getPlanLimits,
	type CreateGroupRequest,
	type GroupDetail,
	type UpdateGroupRequest,
} from "@chalkpost/protocol"
import { lockUser } from "../accounts/users"
import type { ServerContext } from "../context"
import type { GroupRow } from "../database/schema"
import { assertAllowed } from "../errors"
import { deleteFileRow, insertFileRow, type StoredFile } from "../files/fileRows"
import { getOptionalFileUrl } from "../files/fileUrls"
import { purgeDeletedFiles } from "../files/retention"
import { listMemberIds } from "../members/memberships"
import { loadGroupAccess, type GroupAccess } from "./access"
import { changeGroup, runGroupTransaction, type GroupTransaction } from "./groupTransaction"
import { loadGroupDetail } from "./queries"

export function assertGroupAdmin({ membership }: GroupAccess): void {
	assertAllowed(canManageGroup(membership.role), `Group management by role ${membership.role}`)
}

/** Refuses a non-admin before costly work. The change itself must check again under the lock. */
export async function authorizeGroupAdmin(
	context: ServerContext,
	groupId: string,
	userId: string,
): Promise<void> {
	assertGroupAdmin(await loadGroupAccess(context.database, groupId, userId))
}

export function createGroup(
	context: ServerContext,
	userId: string,
	request: CreateGroupRequest,
): Promise<GroupDetail> {
	return runGroupTransaction(context, async ({ transaction, recordEvent }) => {
		const now = context.clock.getCurrentTime()
		// The user's row lock serializes concurrent creations, so the count stays valid.
		const limits = getPlanLimits(await lockUser(transaction, userId), now)
		const ownedGroups = await transaction
			.selectFrom("groups")
			.select("id")
			.where("ownerId", "=", userId)
			.execute()
		assertAllowed(
			canCreateGroup(limits, ownedGroups.length),
			`Owning ${ownedGroups.length + 1} groups on plan ${limits.plan}`,
		)
		const { id: groupId } = await transaction
			.insertInto("groups")
			.values({ ...request, ownerId: userId, createdAt: now })
			.returning("id")
			.executeTakeFirstOrThrow()
		await transaction
			.insertInto("memberships")
			.values({ groupId, userId, role: "owner", joinedAt: now })
			.execute()
		await recordEvent(groupId, "member:changed", { changeType: "added", userIds: [userId] })
		return loadGroupDetail(transaction, groupId, userId, now)
	})
}

async function updateGroupAppearance(
	{ transaction, recordEvent, group }: GroupTransaction & GroupAccess,
	changes: Partial<Pick<GroupRow, "name" | "subject" | "iconFileId">>,
): Promise<void> {
	const { name = group.name, subject = group.subject, iconFileId = group.iconFileId } = changes
	if (name === group.name && subject === group.subject && iconFileId === group.iconFileId) return
	await transaction
		.updateTable("groups")
		.set({ name, subject, iconFileId })
		.where("id", "=", group.id)
		.execute()
	const iconUrl = getOptionalFileUrl(iconFileId)
	await recordEvent(group.id, "group:changed", { name, subject, iconUrl })
}

export function updateGroup(
	context: ServerContext,
	groupId: string,
	userId: string,
	{ adminOnly, ...appearance }: UpdateGroupRequest,
): Promise<GroupDetail> {
	return changeGroup(context, groupId, userId, async (change) => {
		const { transaction, recordEvent, group } = change
		assertGroupAdmin(change)
		await updateGroupAppearance(change, appearance)
		if (adminOnly !== undefined && adminOnly !== group.adminOnly) {
			await transaction.updateTable("groups").set({ adminOnly }).where("id", "=", groupId).execute()
			await recordEvent(groupId, "group:locked", { adminOnly })
		}
		return loadGroupDetail(transaction, groupId, userId, context.clock.getCurrentTime())
	})
}

/** Deletes the previous icon. A null `file` leaves the group without one. */
export async function setGroupIcon(
	context: ServerContext,
	groupId: string,
	userId: string,
	file: StoredFile | null,
): Promise<GroupDetail> {
	const detail = await changeGroup(context, groupId, userId, async (change) => {
		assertGroupAdmin(change)
		if (file) await insertFileRow(change.transaction, file, groupId)
		await updateGroupAppearance(change, { iconFileId: file?.id ?? null })
		await deleteFileRow(change.transaction, change.group.iconFileId)
		return loadGroupDetail(change.transaction, groupId, userId, context.clock.getCurrentTime())
	})
	await purgeDeletedFiles(context)
	return detail
}

/** The deletion cascades to memberships, messages and files. */
export async function deleteLockedGroup(
	{ transaction, recordEvent }: GroupTransaction,
	groupId: string,
): Promise<void> {
	const userIds = await listMemberIds(transaction, groupId)
	await recordEvent(groupId, "member:changed", { changeType: "removed", userIds })
	await transaction.deleteFrom("groups").where("id", "=", groupId).execute()
}

export async function deleteGroup(
	context: ServerContext,
	groupId: string,
	userId: string,
): Promise<void> {
	await changeGroup(context, groupId, userId, (change) => {
		const { role } = change.membership
		assertAllowed(canDeleteGroup(role), `Group deletion by role ${role}`)
		return deleteLockedGroup(change, groupId)
	})
	await purgeDeletedFiles(context)
}
