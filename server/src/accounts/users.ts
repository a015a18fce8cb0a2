import { getPlanLimits, type User } from "@chalkpost/protocol"
import type { Updateable } from "kysely"
import type { Clock } from "../context"
import type { Database, Tables, UserRow } from "../database/schema"
import { ApiError } from "../errors"
import { getOptionalFileUrl } from "../files/fileUrls"

/** The select list of a `UserRow`, for prepared statements. */
export const USER_COLUMNS = `users.id, users.code, users.role, users.plan, users.verified,
	users.code_enabled AS "codeEnabled", users.display_name AS "displayName",
	users.avatar_file_id AS "avatarFileId", users.plan_expires_at AS "planExpiresAt",
	users.push_enabled AS "pushEnabled", users.created_at AS "createdAt"`

export function serializeUser(user: UserRow, clock: Clock): User {
	return {
		id: user.id,
		code: user.code,
		role: user.role,
		displayName: user.displayName,
		avatarUrl: getOptionalFileUrl(user.avatarFileId),
		plan: getPlanLimits(user, clock.getCurrentTime()).plan,
		planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
		pushEnabled: user.pushEnabled,
		codeEnabled: user.codeEnabled,
		createdAt: user.createdAt.toISOString(),
		// Deleting an account deletes its row.
		deletedAt: null,
	}
}

function createDeletedAccountError(): ApiError {
	return new ApiError("unauthorized", "The account was deleted during the request")
}

/** Lock order: a transaction locks users before groups, and groups before memberships. */
export function lockUser(transaction: Database, userId: string): Promise<UserRow> {
	return transaction
		.selectFrom("users")
		.selectAll()
		.where("id", "=", userId)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(createDeletedAccountError)
}

export function updateUser(
	database: Database,
	userId: string,
	changes: Updateable<Tables["users"]>,
): Promise<UserRow> {
	return database
		.updateTable("users")
		.set(changes)
		.where("id", "=", userId)
		.returningAll()
		.executeTakeFirstOrThrow(createDeletedAccountError)
}
