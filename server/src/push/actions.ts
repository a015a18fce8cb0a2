import type { PushTokenRequest } from "@chalkpost/protocol"
import { lockCaller, type Caller } from "../accounts/authentication"
import type { ServerContext } from "../context"

/** Bounds one member's share of a notification. The earliest sign-ins lose their push token. */
const MAX_PUSH_TOKENS_PER_ACCOUNT = 10

/** Binds the push token to the caller's auth token, replacing any earlier binding of either. */
export function registerPushToken(
	{ database }: ServerContext,
	caller: Caller,
	{ token, platform }: PushTokenRequest,
): Promise<void> {
	const authTokenHash = caller.tokenHash
	return database.transaction().execute(async (transaction) => {
		await lockCaller(transaction, caller)
		await transaction.deleteFrom("pushTokens").where("authTokenHash", "=", authTokenHash).execute()
		const excessTokens = transaction
			.selectFrom("pushTokens")
			.innerJoin("authTokens", "authTokens.tokenHash", "pushTokens.authTokenHash")
			.select("token")
			.where("userId", "=", caller.id)
			.orderBy("createdAt", "desc")
			.offset(MAX_PUSH_TOKENS_PER_ACCOUNT - 1)
		await transaction.deleteFrom("pushTokens").where("token", "in", excessTokens).execute()
		await transaction
			.insertInto("pushTokens")
			.values({ token, platform, authTokenHash })
			.onConflict((conflict) => conflict.column("token").doUpdateSet({ platform, authTokenHash }))
			.execute()
	})
}

/** Notifies the members other than `senderId`. Never rejects: a failure is only logged. */
export async function notifyMembers(
	{ database, pushSender, logger }: ServerContext,
	groupId: string,
	groupName: string,
	senderId: string,
): Promise<void> {
	if (!pushSender) return
	try {
		const tokens = await database
			.selectFrom("memberships")
			.innerJoin("users", "users.id", "memberships.userId")
			.innerJoin("authTokens", "authTokens.userId", "users.id")
			.innerJoin("pushTokens", "pushTokens.authTokenHash", "authTokens.tokenHash")
			.select(["pushTokens.token", "pushTokens.platform"])
			.where("memberships.groupId", "=", groupId)
			.where("memberships.removed", "=", false)
			.where("users.pushEnabled", "=", true)
			.where("users.id", "!=", senderId)
			.execute()
		if (tokens.length > 0) await pushSender.sendNotification({ groupId, groupName, tokens })
	} catch (error) {
		logger.warn({ err: error, groupId }, "Push notification failed")
	}
}
