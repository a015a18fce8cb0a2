import {
	INITIAL_PLAN_BY_ROLE,
	type Plan,
	type SignUpRequest,
	type SignUpResponse,
} from "@chalkpost/protocol"
import { issueCode } from "../codes/issuance"
import type { ServerContext } from "../context"
import { createBatchedQuery } from "../database/batching"
import { prepareRowListStatement } from "../database/queries"
import type { UserRow } from "../database/schema"
import { consumeQuotas } from "../limits/quotas"
import { generateRecoveryKey, generateToken } from "./secrets"
import { serializeUser, USER_COLUMNS } from "./users"

interface NewAccountRow extends SignUpRequest {
	code: string
	plan: Plan
	recoveryKeyHash: string
	tokenHash: string
	createdAt: Date
}

// One statement, so an account whose code collides, even within the batch, is neither inserted nor
// returned. Inserting in code order prevents a deadlock between batches.
const insertAccounts = prepareRowListStatement<NewAccountRow, UserRow & { tokenHash: string }>(
	"insert_accounts",
	{
		code: "text",
		role: "text",
		displayName: "text",
		plan: "text",
		recoveryKeyHash: "text",
		tokenHash: "text",
		createdAt: "timestamptz",
	},
	(input) => `WITH candidates AS (
		SELECT DISTINCT ON (code) * FROM ${input} ORDER BY code
	), new_codes AS (
		INSERT INTO member_codes (code, issued_at) SELECT code, created_at FROM candidates
		ON CONFLICT DO NOTHING RETURNING code
	), new_users AS (
		INSERT INTO users (code, created_at, role, display_name, plan, recovery_key_hash)
		SELECT code, created_at, role, display_name, plan, recovery_key_hash
		FROM candidates JOIN new_codes USING (code)
		RETURNING ${USER_COLUMNS}
	), new_accounts AS (
		SELECT new_users.*, token_hash AS "tokenHash" FROM new_users JOIN candidates USING (code)
	), new_tokens AS (
		INSERT INTO auth_tokens (token_hash, user_id, created_at)
		SELECT "tokenHash", id, "createdAt" FROM new_accounts
	)
	SELECT * FROM new_accounts`,
)

const insertAccount = createBatchedQuery(async (pool, rows: NewAccountRow[]) => {
	const accounts = await insertAccounts(pool, rows)
	return rows.map((row) => accounts.find(({ tokenHash }) => tokenHash === row.tokenHash))
})

export async function signUp(
	context: ServerContext,
	networkAddress: string,
	{ role, displayName }: SignUpRequest,
): Promise<SignUpResponse> {
	await consumeQuotas(context, [{ name: "codesIssuedPerAddress", subject: networkAddress }], 1)
	const { token, tokenHash } = generateToken()
	const { recoveryKey, recoveryKeyHash } = generateRecoveryKey()
	const createdAt = context.clock.getCurrentTime()
	const plan = INITIAL_PLAN_BY_ROLE[role]
	const columns = { role, displayName, plan, recoveryKeyHash, tokenHash, createdAt }
	const user = await issueCode(context.codeGenerator, role, (code) =>
		insertAccount(context.pool, { ...columns, code }),
	)
	return { token, recoveryKey, user: serializeUser(user, context.clock) }
}
