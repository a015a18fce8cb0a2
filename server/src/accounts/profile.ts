import type { UpdateProfileRequest } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import type { UserRow } from "../database/schema"
import { deleteFileRow, insertFileRow, type StoredFile } from "../files/fileRows"
import { purgeDeletedFiles } from "../files/retention"
import { lockGroupsOfUser } from "../groups/access"
import { runGroupTransaction, type GroupTransaction } from "../groups/groupTransaction"
import { lockCaller, type Caller } from "./authentication"
import { updateUser } from "./users"

async function recordProfileChange(
	{ transaction, recordEvent }: GroupTransaction,
	userId: string,
): Promise<void> {
	for (const { groupId, removed } of await lockGroupsOfUser(transaction, userId)) {
		if (removed) continue
		await recordEvent(groupId, "member:changed", { changeType: "updated", userIds: [] })
	}
}

export function updateProfile(
	context: ServerContext,
	caller: Caller,
	changes: UpdateProfileRequest,
): Promise<UserRow> {
	return runGroupTransaction(context, async (groupTransaction) => {
		const previousUser = await lockCaller(groupTransaction.transaction, caller)
		const user = await updateUser(groupTransaction.transaction, caller.id, changes)
		if (user.displayName !== previousUser.displayName) {
			await recordProfileChange(groupTransaction, user.id)
		}
		return user
	})
}

/** Deletes the previous avatar. A null `file` leaves the caller without one. */
export async function setAvatar(
	context: ServerContext,
	caller: Caller,
	file: StoredFile | null,
): Promise<UserRow> {
	const updatedUser = await runGroupTransaction(context, async (groupTransaction) => {
		const { transaction } = groupTransaction
		const user = await lockCaller(transaction, caller)
		if (!file && !user.avatarFileId) return user
		await recordProfileChange(groupTransaction, user.id)
		await deleteFileRow(transaction, user.avatarFileId)
		if (file) await insertFileRow(transaction, file, null)
		return updateUser(transaction, user.id, { avatarFileId: file?.id ?? null })
	})
	await purgeDeletedFiles(context)
	return updatedUser
}
