import { callApi } from "@chalkpost/dev/server/scriptedClient"
import {
	createChat,
	dropEvents,
	flushEvents,
	reconnectPhone,
	restartApp,
	serializePhone,
} from "@chalkpost/dev/testing/appScenario"
import { runConcurrently, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { expectFreshReplica } from "@chalkpost/dev/testing/replicaAssertions"
import { expect, test } from "vitest"

const server = await startSuiteServer()

/** Returns the function that rolls the rows of `groupId` back to their current values. */
async function backUpGroup(groupId) {
	const { pool } = server.context
	const backup = new Map()
	for (const table of ["groups", "memberships", "messages"]) {
		const column = table === "groups" ? "id" : "group_id"
		const { rows } = await pool.query(`SELECT * FROM ${table} WHERE ${column} = $1`, [groupId])
		backup.set(table, JSON.stringify(rows))
	}
	return async () => {
		await pool.query("DELETE FROM groups WHERE id = $1", [groupId])
		for (const [table, json] of backup) {
			await pool.query(
				`INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
				[json],
			)
		}
	}
}

/** The phone holds two revisions that the backup lacks. */
async function createChatAheadOfBackup() {
	const chat = await createChat(server)
	await chat.postMessage("In the backup")
	const restoreBackup = await backUpGroup(chat.groupId)
	await chat.postMessage("Rolled back")
	await callApi(chat.owner, "PATCH", chat.groupPath, { name: "Rolled back" })
	await flushEvents(chat.session)
	expect(serializePhone(chat)).toContain("Rolled back")
	return { ...chat, restoreBackup }
}

test.each([
	["below", 1],
	["equal to", 2],
	["above", 3],
])(
	"a restored group whose revision is %s the cached one is fetched anew",
	async (_name, messageCount) => {
		const chat = await createChatAheadOfBackup()
		const phone = await restartApp(chat, false)
		await chat.restoreBackup()
		await runConcurrently(messageCount, () => chat.postMessage("After the restore"))
		await reconnectPhone(phone)

		expect(serializePhone(phone)).not.toContain("Rolled back")
		await expectFreshReplica(phone)
	},
)

test("opening a chat detects a restore that did not close the socket", async () => {
	const chat = await createChatAheadOfBackup()
	await chat.restoreBackup()
	chat.session.synchronizer.openGroup(chat.groupId)

	await expectFreshReplica(chat)
})

test.each([
	["received", () => undefined],
	["lost", dropEvents],
])("a restore undoes a removal whose event was %s", async (_name, prepareSession) => {
	const chat = await createChat(server)
	const restoreBackup = await backUpGroup(chat.groupId)
	prepareSession(chat.session)
	await chat.removeStudent()
	await flushEvents(chat.session)
	await chat.session.synchronizer.synchronizeAll()
	expect(chat.session.groups.getGroup(chat.groupId)).toBeUndefined()
	await restoreBackup()
	await chat.session.synchronizer.synchronizeAll()

	await expectFreshReplica(chat)
})
