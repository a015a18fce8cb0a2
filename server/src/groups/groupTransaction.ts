import type { ServerEvent, ServerEventFields, ServerEventName } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { isDatabaseUnavailableError } from "../database/errors"
import type { Database } from "../database/schema"
import { listMemberIds } from "../members/memberships"
import { lockGroupAccess, type GroupAccess } from "./access"

export interface GroupTransaction {
	transaction: Database
	/**
	 * Increments the revision of the locked group `groupId` and resolves to the new value. After the
	 * commit, the event is emitted to the users who are members now and to `fields.userIds`.
	 */
	recordEvent: <Name extends ServerEventName>(
		groupId: string,
		name: Name,
		fields: ServerEventFields[Name],
	) => Promise<number>
}

export async function runGroupTransaction<Result>(
	context: ServerContext,
	applyChange: (groupTransaction: GroupTransaction) => Promise<Result>,
): Promise<Result> {
	const pendingEvents: { recipientIds: string[]; event: ServerEvent }[] = []

	function createGroupTransaction(transaction: Database): GroupTransaction {
		return {
			transaction,
			async recordEvent(groupId, name, fields) {
				const { revision } = await transaction
					.updateTable("groups")
					.set((builder) => ({
						revision: builder("revision", "+", 1),
						accessVersion: builder("accessVersion", "+", 1),
					}))
					.where("id", "=", groupId)
					.returning("revision")
					.executeTakeFirstOrThrow()
				const event = { name, payload: { ...fields, groupId, revision } } as ServerEvent
				const recipientIds = await listMemberIds(transaction, groupId)
				if (event.name === "member:changed") recipientIds.push(...event.payload.userIds)
				pendingEvents.push({ recipientIds, event })
				return revision
			},
		}
	}

	try {
		const result = await context.database
			.transaction()
			.execute((transaction) => applyChange(createGroupTransaction(transaction)))
		for (const { recipientIds, event } of pendingEvents) {
			context.broadcaster.emitEvent(recipientIds, event)
		}
		return result
	} catch (error) {
		// If the connection was lost during COMMIT, the change may be stored.
		if (isDatabaseUnavailableError(error)) {
			context.broadcaster.requestSync(pendingEvents.flatMap(({ recipientIds }) => recipientIds))
		}
		throw error
	}
}

/** Runs `applyChange` with the row of `groupId` locked, if `userId` is a current member. */
export function changeGroup<Result>(
	context: ServerContext,
	groupId: string,
	userId: string,
	applyChange: (change: GroupTransaction & GroupAccess) => Promise<Result>,
): Promise<Result> {
	return runGroupTransaction(context, async (groupTransaction) => {
		const access = await lockGroupAccess(groupTransaction.transaction, groupId, userId)
		return applyChange({ ...groupTransaction, ...access })
	})
}
