import { getPlanLimits, type PlanLimits } from "@chalkpost/protocol"
import { lockCaller, type Caller } from "../accounts/authentication"
import { updateUser } from "../accounts/users"
import type { ServerContext } from "../context"
import type { Database, UserRow } from "../database/schema"
import { ApiError } from "../errors"

export interface VerifiedPurchase {
	/** Identical for every receipt of one purchase, renewals included. */
	purchaseId: string
	/** Null if the purchase never lapses. */
	expiresAt: Date | null
}

export interface ReceiptVerifier {
	/** Resolves to null unless `receipt` proves a purchase of Pro. */
	verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>
}

export async function loadPlanLimits(
	database: Database,
	userId: string,
	now: Date,
): Promise<PlanLimits> {
	const subscription = await database
		.selectFrom("users")
		.select(["plan", "planExpiresAt"])
		.where("id", "=", userId)
		.executeTakeFirstOrThrow()
	return getPlanLimits(subscription, now)
}

/** Grants Pro for a verified `receipt`. A receipt never shortens the caller's current Pro term. */
export async function redeemReceipt(
	{ database, receiptVerifier }: ServerContext,
	caller: Caller,
	receipt: string,
): Promise<UserRow> {
	if (caller.role !== "teacher") {
		throw new ApiError("forbidden", `Role ${caller.role} cannot change plans`)
	}
	if (!receiptVerifier) {
		throw new ApiError("billing_unavailable", "The server has no ReceiptVerifier")
	}
	const purchase = await receiptVerifier.verifyReceipt(receipt)
	if (!purchase) throw new ApiError("invalid_request", "body.receipt failed verification")
	const { purchaseId, expiresAt } = purchase

	return database.transaction().execute(async (transaction) => {
		const user = await lockCaller(transaction, caller)
		// The no-op update makes RETURNING yield the existing row on a conflict.
		const purchaser = await transaction
			.insertInto("purchases")
			.values({ purchaseId, userId: user.id })
			.onConflict((conflict) => conflict.column("purchaseId").doUpdateSet({ purchaseId }))
			.returning("userId")
			.executeTakeFirstOrThrow()
		if (purchaser.userId !== user.id) {
			throw new ApiError("forbidden", "body.receipt was redeemed by another account")
		}
		const hasLongerTerm =
			user.plan === "pro" && (user.planExpiresAt ?? Infinity) >= (expiresAt ?? Infinity)
		if (hasLongerTerm) return user
		return updateUser(transaction, user.id, { plan: "pro", planExpiresAt: expiresAt })
	})
}
