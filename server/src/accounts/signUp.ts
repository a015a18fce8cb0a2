import {
	INITIAL_PLAN_BY_ROLE,
	type Plan,
	type SignUpRequest,
	type SignUpResponse,
	type UserRole,
} from "@chalkpost/protocol"
import { issueCode } from "../codes/issuance"
import type { ServerContext } from "../context"
import { prepareStatement } from "../database/queries"
import type { UserRow } from "../database/schema"
import { consumeQuotas } from "../limits/quotas"
import { generateRecoveryKey, generateToken } from "./secrets"
import { serializeUser, USER_COLUMNS } from "./users"

// One statement, so a code collision inserts nothing and returns no row.
const insertAccount = prepareStatement<
	[
		code: string,
		now: Date,
		role: UserRole,
		displayName: string,
		plan: Plan,
		recoveryKeyHash: string,
		tokenHash: string,
	],
	UserRow
>(
	"insert_account",
	`WITH new_code AS (
		INSERT INTO member_codes (code, issued_at) VALUES ($1, $2)
		ON CONFLICT DO NOTHING RETURNING code
	), new_user AS (
		INSERT INTO users (code, created_at, role, display_name, plan, recovery_key_hash)
		SELECT code, $2, $3, $4, $5, $6 FROM new_code
		RETURNING ${USER_COLUMNS}
	), new_token AS (
		INSERT INTO auth_tokens (token_hash, user_id, created_at) SELECT $7, id, $2 FROM new_user
	)
	SELECT * FROM new_user`,
)

export async function signUp(
	context: ServerContext,
	networkAddress: string,
	{ role, displayName }: SignUpRequest,
): Promise<SignUpResponse> {
	await consumeQuotas(context, [{ name: "codesIssuedPerAddress", subject: networkAddress }], 1)
	const { token, tokenHash } = generateToken()
	const { recoveryKey, recoveryKeyHash } = generateRecoveryKey()
	const now = context.clock.getCurrentTime()
	const plan = INITIAL_PLAN_BY_ROLE[role]
	const user = await issueCode(context.codeGenerator, role, async (code) => {
		const rows = await insertAccount(
			context.pool,
			code,
			now,
			role,
			displayName,
			plan,
			recoveryKeyHash,
			tokenHash,
		)
		return rows[0]
	})
	return { token, recoveryKey, user: serializeUser(user, context.clock) }
}
