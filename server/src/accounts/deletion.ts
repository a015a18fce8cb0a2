import type { DeletionPreview } from "@chalkpost/protocol"
import { retireCode } from "../codes/issuance"
import type { ServerContext } from "../context"
import type { Database } from "../database/schema"
import { deleteFileRow } from "../files/fileRows"
import { purgeDeletedFiles } from "../files/retention"
import { lockGroupsOfUser } from "../groups/access"
import { deleteLockedGroup } from "../groups/actions"
import { runGroupTransaction } from "../groups/groupTransaction"
import { updateMembership } from "../members/memberships"
import { lockCaller, type Caller } from "./authentication"

type Succession = DeletionPreview["groups"][number] & { successorId: string | null }

/** Lists the groups that `ownerId` owns, each with its earliest promoted admin. */
export function listSuccessions(database: Database, ownerId: string): Promise<Succession[]> {
	return database
		.selectFrom("groups")
		.leftJoin("memberships", (join) =>
			join
				.onRef("memberships.groupId", "=", "groups.id")
				.on("memberships.role", "=", "admin")
				.on("memberships.removed", "=", false),
		)
		.leftJoin("users", "users.id", "memberships.userId")
		.distinctOn(["groups.name", "groups.id"])
		.select([
			"groups.id",
			"groups.name",
			"users.id as successorId",
			"users.displayName as successorDisplayName",
		])
		.where("groups.ownerId", "=", ownerId)
		.orderBy("groups.name")
		.orderBy("groups.id")
		.orderBy("memberships.promotedRevision")
		.execute()
}

export async function deleteAccount(context: ServerContext, caller: Caller): Promise<void> {
	const revokedTokens = await runGroupTransaction(context, async (groupTransaction) => {
		const { transaction, recordEvent } = groupTransaction
		const user = await lockCaller(transaction, caller)
		const memberships = await lockGroupsOfUser(transaction, user.id)
		const remainingGroupIds = new Set(memberships.map(({ groupId }) => groupId))

		for (const { id, successorId } of await listSuccessions(transaction, user.id)) {
			if (successorId === null) {
				await deleteLockedGroup(groupTransaction, id)
				remainingGroupIds.delete(id)
			} else {
				await updateMembership(transaction, id, successorId, { role: "owner" })
				await transaction
					.updateTable("groups")
					.set({ ownerId: successorId })
					.where("id", "=", id)
					.execute()
			}
		}

		for (const groupId of remainingGroupIds) {
			const changedRevision = await recordEvent(groupId, "member:changed", {
				changeType: "account_deleted",
				userIds: [user.id],
			})
			await transaction
				.updateTable("messages")
				.set({ senderId: null, changedRevision })
				.where("senderId", "=", user.id)
				.where("groupId", "=", groupId)
				.execute()
		}

		await retireCode(transaction, user.code, context.clock.getCurrentTime())
		await deleteFileRow(transaction, user.avatarFileId)
		const tokens = await transaction
			.deleteFrom("authTokens")
			.where("userId", "=", user.id)
			.returning("tokenHash")
			.execute()
		await transaction.deleteFrom("users").where("id", "=", user.id).execute()
		return tokens
	})
	context.broadcaster.disconnectTokens(revokedTokens.map((row) => row.tokenHash))
	await purgeDeletedFiles(context)
}
