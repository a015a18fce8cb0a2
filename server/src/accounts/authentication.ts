import type { ServerContext } from "../context"
import { createBatchedQuery } from "../database/batching"
import { prepareRowListStatement } from "../database/queries"
import type { Database, UserRow } from "../database/schema"
import { ApiError } from "../errors"
import { hashSecret } from "./secrets"
import { lockUser, USER_COLUMNS } from "./users"

/** An authenticated user and the hash of the token that they presented. */
export interface Caller extends UserRow {
	tokenHash: string
}

const selectCallers = prepareRowListStatement<Pick<Caller, "tokenHash">, Caller>(
	"select_callers",
	{ tokenHash: "text" },
	(input) => `SELECT ${USER_COLUMNS}, token_hash AS "tokenHash"
	FROM ${input} JOIN auth_tokens USING (token_hash) JOIN users ON users.id = auth_tokens.user_id`,
)

const findCaller = createBatchedQuery(async (pool, tokens: Pick<Caller, "tokenHash">[]) => {
	const callers = await selectCallers(pool, tokens)
	return tokens.map((token) => callers.find(({ tokenHash }) => tokenHash === token.tokenHash))
})

function createInvalidTokenError(): ApiError {
	return new ApiError("unauthorized", "The bearer token is missing, unknown or revoked")
}

export async function authenticateToken(context: ServerContext, token: unknown): Promise<Caller> {
	const caller =
		typeof token === "string" && (await findCaller(context.pool, { tokenHash: hashSecret(token) }))
	if (!caller) throw createInvalidTokenError()
	return caller
}

/** A client can delay a request body, so the token is checked again once the body has arrived. */
export async function assertTokenValid({ pool }: ServerContext, caller: Caller): Promise<void> {
	if (!(await findCaller(pool, caller))) throw createInvalidTokenError()
}

/** Locks the caller's user and token rows. Rejects if the token was revoked in the meantime. */
export async function lockCaller(transaction: Database, caller: Caller): Promise<UserRow> {
	const user = await lockUser(transaction, caller.id)
	await transaction
		.selectFrom("authTokens")
		.select("tokenHash")
		.where("tokenHash", "=", caller.tokenHash)
		.forKeyShare()
		.executeTakeFirstOrThrow(createInvalidTokenError)
	return user
}
