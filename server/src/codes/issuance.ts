import type { UserRole } from "@chalkpost/protocol"
import { lockCaller, type Caller } from "../accounts/authentication"
import { updateUser } from "../accounts/users"
import type { ServerContext } from "../context"
import type { Database, UserRow } from "../database/schema"
import { ApiError } from "../errors"
import { consumeQuotas } from "../limits/quotas"
import type { CodeGenerator } from "./codeGenerator"

const MAX_CODE_ATTEMPTS = 5

/**
 * Calls `insertCode` with generated codes until one is inserted. `insertCode` resolves to
 * undefined if the primary key of `member_codes` rejects the code.
 */
export async function issueCode<Result>(
	codeGenerator: CodeGenerator,
	role: UserRole,
	insertCode: (code: string) => Promise<Result | undefined>,
): Promise<Result> {
	for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
		const result = await insertCode(codeGenerator.generateCode(role))
		if (result !== undefined) return result
	}
	throw new ApiError(
		"code_unavailable",
		`${MAX_CODE_ATTEMPTS} generated codes for role ${role} were already issued`,
	)
}

export async function retireCode(transaction: Database, code: string, now: Date): Promise<void> {
	await transaction.insertInto("retiredCodes").values({ code, retiredAt: now }).execute()
}

/** Issues a new code to the caller and retires the previous one. */
export async function replaceCode(
	context: ServerContext,
	caller: Caller,
	networkAddress: string,
): Promise<UserRow> {
	await consumeQuotas(
		context,
		[
			{ name: "codeReplacementsPerAccount", subject: caller.id },
			{ name: "codesIssuedPerAddress", subject: networkAddress },
		],
		1,
	)
	const now = context.clock.getCurrentTime()
	return context.database.transaction().execute(async (transaction) => {
		const user = await lockCaller(transaction, caller)
		const issued = await issueCode(context.codeGenerator, user.role, (code) =>
			transaction
				.insertInto("memberCodes")
				.values({ code, issuedAt: now })
				.onConflict((conflict) => conflict.doNothing())
				.returning("code")
				.executeTakeFirst(),
		)
		await retireCode(transaction, user.code, now)
		return updateUser(transaction, user.id, { code: issued.code })
	})
}
