import type { UpdateObject } from "kysely"
import type { Database, Tables } from "../database/schema"

export async function listMemberIds(database: Database, groupId: string): Promise<string[]> {
	const rows = await database
		.selectFrom("memberships")
		.select("userId")
		.where("groupId", "=", groupId)
		.where("removed", "=", false)
		.execute()
	return rows.map((row) => row.userId)
}

export async function updateMembership(
	database: Database,
	groupId: string,
	userId: string,
	changes: UpdateObject<Tables, "memberships">,
): Promise<void> {
	await database
		.updateTable("memberships")
		.set(changes)
		.where("groupId", "=", groupId)
		.where("userId", "=", userId)
		.execute()
}
