import type { RecoveryKeyResponse, SignInResponse } from "@chalkpost/protocol"
import type { ServerContext } from "../context"
import { ApiError } from "../errors"
import { lockCaller, type Caller } from "./authentication"
import { generateRecoveryKey, generateToken, hashSecret } from "./secrets"
import { serializeUser, updateUser } from "./users"

export function signIn(context: ServerContext, normalizedKey: string): Promise<SignInResponse> {
	return context.database.transaction().execute(async (transaction) => {
		// The share lock makes a concurrent key replacement wait, and then revoke the new token.
		const user = await transaction
			.selectFrom("users")
			.selectAll()
			.where("recoveryKeyHash", "=", hashSecret(normalizedKey))
			.forShare()
			.executeTakeFirst()
		if (!user) throw new ApiError("unauthorized", "body.recoveryKey matches no account")
		await context.throttle.consumePoint("authenticationsPerAccount", user.id)
		const { token, tokenHash } = generateToken()
		await transaction
			.insertInto("authTokens")
			.values({ tokenHash, userId: user.id, createdAt: context.clock.getCurrentTime() })
			.execute()
		return { token, user: serializeUser(user, context.clock) }
	})
}

export async function signOut(context: ServerContext, { tokenHash }: Caller): Promise<void> {
	await context.database.deleteFrom("authTokens").where("tokenHash", "=", tokenHash).execute()
	context.broadcaster.disconnectTokens([tokenHash])
}

/** Revokes the previous key and every token except the caller's. */
export async function replaceRecoveryKey(
	context: ServerContext,
	caller: Caller,
): Promise<RecoveryKeyResponse> {
	const { recoveryKey, recoveryKeyHash } = generateRecoveryKey()
	const revokedTokens = await context.database.transaction().execute(async (transaction) => {
		await lockCaller(transaction, caller)
		await updateUser(transaction, caller.id, { recoveryKeyHash })
		return transaction
			.deleteFrom("authTokens")
			.where("userId", "=", caller.id)
			.where("tokenHash", "!=", caller.tokenHash)
			.returning("tokenHash")
			.execute()
	})
	context.broadcaster.disconnectTokens(revokedTokens.map((row) => row.tokenHash))
	return { recoveryKey }
}
