import { randomUUID } from "node:crypto"
import { callApi, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import {
	createClassroom,
	runConcurrently,
	sendMessages,
	startSuiteServer,
	takeEvents,
	type Classroom,
} from "@chalkpost/dev/testing/classroom"
import { acquireRowLock } from "@chalkpost/dev/testing/rowLocks"
import { describe, expect, test } from "vitest"
import { loadGroupAccess } from "../groups/access"
import { insertMessage, type NewMessageRow } from "./messageInsert"

const server = await startSuiteServer()
const { database, pool, sendQueue } = server.context

async function createRow(classroom?: Classroom): Promise<NewMessageRow> {
	const { group, student } = classroom ?? (await createClassroom(server))
	const access = await loadGroupAccess(database, group.id, student.user.id)
	return {
		id: randomUUID(),
		groupId: group.id,
		accessVersion: access.group.accessVersion,
		senderId: student.user.id,
		clientId: randomUUID(),
		text: "Hello",
		attachmentId: null,
		sentAt: new Date().toISOString(),
	}
}

/** Returns the id of the inserting transaction for each of `rows` that is stored. */
async function listTransactionIds(rows: NewMessageRow[]): Promise<string[]> {
	const result = await pool.query<{ xmin: string }>(
		"SELECT xmin FROM messages WHERE id = ANY($1)",
		[rows.map(({ id }) => id)],
	)
	return result.rows.map(({ xmin }) => xmin)
}

/**
 * Inserts `row` in one batch with the rows of two other groups, and asserts that those two share a
 * commit. Then calls `afterCommit` and resolves to the result for `row`.
 */
async function insertWithOtherGroups(
	row: NewMessageRow,
	afterCommit?: () => void,
): Promise<number | undefined> {
	const otherRows = await runConcurrently(2, () => createRow())
	const sequence = insertMessage(pool, row)
	sequence.catch(() => undefined)
	await Promise.all(otherRows.map((otherRow) => insertMessage(pool, otherRow)))
	const transactionIds = await listTransactionIds(otherRows)
	expect(transactionIds).toEqual([expect.any(String), transactionIds[0]])
	afterCommit?.()
	return sequence
}

test("sends that wait for one group's lock keep their order and delay no other group", async () => {
	const [locked, other] = await Promise.all([createClassroom(server), createClassroom(server)])
	const sendCount = pool.options.max * 3
	const lock = await acquireRowLock(server, "groups", locked.group.id)
	const waitingMessages = sendMessages(locked.student, locked.group.id, sendCount)
	await takeEvents(locked.student)
	await sendMessage(other.student.socket, other.group.id, "Hello")
	lock.release()
	expect((await waitingMessages).map(({ text }) => text)).toEqual(
		Array.from({ length: sendCount }, (_, index) => `Message ${index}`),
	)
})

test.each([
	["ETIMEDOUT", "rejected"],
	["EINVAL", "fulfilled"],
])("a send queued behind one that fails with %s is %s", async (code, expectedStatus) => {
	const groupId = randomUUID()
	const results = await Promise.allSettled([
		sendQueue.enqueueSend(groupId, () => Promise.reject(Object.assign(new Error(code), { code }))),
		sendQueue.enqueueSend(groupId, () => Promise.resolve()),
	])
	expect(results[1].status).toBe(expectedStatus)
	expect(await sendQueue.enqueueSend(groupId, () => Promise.resolve("sent"))).toBe("sent")
})

describe("a batch commits the rows of other groups despite", () => {
	test("a locked group", async () => {
		const row = await createRow()
		const lock = await acquireRowLock(server, "groups", row.groupId)
		expect(await insertWithOtherGroups(row, () => lock.release())).toBeTypeOf("number")
	})

	test("a locked sender", async () => {
		const row = await createRow()
		const transaction = await database.startTransaction().execute()
		await transaction
			.selectFrom("users")
			.select("id")
			.where("id", "=", row.senderId)
			.forUpdate()
			.execute()
		const sequence = await insertWithOtherGroups(row, () => void transaction.rollback().execute())
		expect(sequence).toBeTypeOf("number")
	})

	test("a removed sender, whose row is not stored", async () => {
		const classroom = await createClassroom(server)
		const row = await createRow(classroom)
		await callApi(classroom.owner, "DELETE", `${classroom.groupPath}/members/${row.senderId}`)
		expect(await insertWithOtherGroups(row)).toBeUndefined()
		expect(await listTransactionIds([row])).toEqual([])
	})

	test("a repeated clientId", async () => {
		const row = await createRow()
		await insertMessage(pool, row)
		await expect(insertWithOtherGroups({ ...row, id: randomUUID() })).rejects.toMatchObject({
			constraint: "messages_client_id_key",
		})
	})

	test("a deleted attachment", async () => {
		const row = { ...(await createRow()), attachmentId: randomUUID() }
		await expect(insertWithOtherGroups(row)).rejects.toMatchObject({
			constraint: "messages_attachment_fkey",
		})
	})
})

test("a row that makes its batch fail does not fail the other rows", async () => {
	const rows = [{ ...(await createRow()), text: "\0" }, await createRow()]
	const results = await Promise.allSettled(rows.map((row) => insertMessage(pool, row)))
	expect(results).toMatchObject([{ status: "rejected" }, { value: expect.any(Number) }])
})
