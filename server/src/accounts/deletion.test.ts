import { callApi, createGroup, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	createClassroom,
	promoteToAdmin,
	runConcurrently,
	signUpMany,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { acquireRowLock, raceBehindLock } from "@chalkpost/dev/testing/rowLocks"
import { describe, expect, test } from "vitest"

const ANONYMOUS_SENDER = { senderId: null, senderDisplayName: null }

const server = await startSuiteServer()

function deleteAccount(account) {
	return attemptRequest(account, "DELETE", "/me")
}

test("deletion removes the profile and memberships and anonymizes past messages", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const message = await sendMessage(student.socket, group.id, "Hello")
	await takeEvents(owner)
	await deleteAccount(student)

	const payload = {
		groupId: group.id,
		revision: message.sequence + 1,
		changeType: "account_deleted",
		userIds: [student.user.id],
	}
	expect(await takeEvents(owner)).toEqual([{ name: "member:changed", payload }])
	const detail = await callApi(owner, "GET", groupPath)
	expect(detail).toMatchObject({
		memberCount: 3,
		latestMessage: { ...message, ...ANONYMOUS_SENDER },
	})
	expect(JSON.stringify(detail)).not.toContain(student.user.id)
	const { rowCount } = await server.context.pool.query("SELECT FROM users WHERE id = $1", [
		student.user.id,
	])
	expect(rowCount).toBe(0)
})

test("catch-up carries the anonymized messages, also in a group that the user left", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const message = await sendMessage(student.socket, group.id, "Hello")
	await callApi(student, "DELETE", `${groupPath}/members/${student.user.id}`)
	const { revision } = await callApi(owner, "GET", groupPath)
	await deleteAccount(student)
	expect(await callApi(owner, "GET", `${groupPath}/messages?after=${revision}`)).toEqual({
		messages: [{ ...message, ...ANONYMOUS_SENDER }],
		revision: revision + 1,
		hasMore: false,
	})
})

describe("succession", () => {
	test("a group without an admin is deleted for every member, as previewed", async () => {
		const { owner, student, group } = await createClassroom(server)
		await sendMessage(owner.socket, group.id, "Hello")
		expect((await callApi(owner, "GET", "/me/deletion-preview")).groups).toEqual([
			{ id: group.id, name: group.name, successorDisplayName: null },
		])
		await deleteAccount(owner)
		expect(await takeEvents(student)).toMatchObject([
			{ name: "message:new" },
			{ payload: { changeType: "removed", userIds: expect.arrayContaining([student.user.id]) } },
		])
		expect(await callApi(student, "GET", "/groups")).toEqual({ groups: [] })
	})

	test("the earliest promoted current admin inherits, even beyond their group limit", async () => {
		const classroom = await createClassroom(server)
		const { owner, teacher, student, group, groupPath } = classroom
		const [formerAdmin, successor] = await signUpMany(server, "teacher", 2)
		await runConcurrently(3, () => createGroup(successor, "Own class"))
		const codes = [formerAdmin.user.code, successor.user.code]
		await callApi(owner, "POST", `${groupPath}/members`, { codes })
		for (const admin of [formerAdmin, teacher, successor]) await promoteToAdmin(classroom, admin)
		await callApi(owner, "DELETE", `${groupPath}/members/${formerAdmin.user.id}`)
		await callApi(owner, "PATCH", `${groupPath}/members/${teacher.user.id}`, { role: "member" })
		// Promoting a current admin again keeps their position.
		for (const admin of [teacher, successor]) await promoteToAdmin(classroom, admin)

		expect((await callApi(owner, "GET", "/me/deletion-preview")).groups).toEqual([
			{ id: group.id, name: group.name, successorDisplayName: successor.user.displayName },
		])
		await deleteAccount(owner)
		expect(await callApi(successor, "GET", groupPath)).toMatchObject({
			role: "owner",
			ownerId: successor.user.id,
			planLimits: { plan: "standard" },
		})
		expect(await callApi(teacher, "GET", groupPath)).toHaveProperty("role", "admin")
		expect(await callApi(student, "GET", groupPath)).toHaveProperty("addedByDisplayName", null)
	})
})

describe.each([
	["first", true],
	["second", false],
])("a racing deletion that commits %s", (_position, isDeletionFirst) => {
	/** Resolves to the result of `startOperation`, which must lock the row of `group`. */
	async function raceDeletion(account, group, startOperation) {
		const lock = await acquireRowLock(server, "groups", group.id)
		const startDeletion = () => callApi(account, "DELETE", "/me")
		return isDeletionFirst
			? (await raceBehindLock(lock, startDeletion, startOperation))[1]
			: (await raceBehindLock(lock, startOperation, startDeletion))[0]
	}

	test("leaves no membership from an add", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		await callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`)
		const { results } = await raceDeletion(student, group, () =>
			callApi(owner, "POST", `${groupPath}/members`, { codes: [student.user.code] }),
		)
		expect(results[0].status).toBe(isDeletionFirst ? "not_found" : "added")
		expect(await callApi(owner, "GET", groupPath)).toHaveProperty("memberCount", 3)
	})

	test("leaves no attributed message from a send", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		// The deletion can close the socket before the acknowledgement arrives.
		await raceDeletion(student, group, () => Promise.allSettled([attemptSend(student, group.id)]))
		const { messages } = await callApi(owner, "GET", `${groupPath}/messages`)
		expect(messages).toMatchObject(isDeletionFirst ? [] : [ANONYMOUS_SENDER])
	})

	test("leaves no ownerless group when the successor deletes their account too", async () => {
		const classroom = await createClassroom(server)
		const { owner, teacher, student, group } = classroom
		await promoteToAdmin(classroom, teacher)
		expect(await raceDeletion(owner, group, () => deleteAccount(teacher))).toBe("ok")
		expect(await callApi(student, "GET", "/groups")).toEqual({ groups: [] })
	})
})

test("concurrent deletions, renames and adds across shared groups never deadlock", async () => {
	const teachers = await signUpMany(server, "teacher", 5)
	const students = await signUpMany(server, "student", 5)
	const groupPaths = []
	for (const owner of teachers) {
		const admins = teachers.filter((teacher) => teacher !== owner)
		const groupPath = `/groups/${(await createGroup(owner, "Shared class", admins)).id}`
		await Promise.all(admins.map((admin) => promoteToAdmin({ owner, groupPath }, admin)))
		groupPaths.push(groupPath)
	}

	const [survivor, ...deletedAccounts] = [...teachers, ...students]
	const codes = deletedAccounts.map(({ user }) => user.code)
	const outcomes = await Promise.all(
		deletedAccounts.flatMap((account, index) => [
			attemptRequest(survivor, "POST", `${groupPaths[index % 5]}/members`, { codes }),
			attemptRequest(survivor, "PATCH", "/me", { displayName: `Name ${index}` }),
			deleteAccount(account),
		]),
	)
	expect(countOccurrences(outcomes)).toEqual({ ok: 27 })
	const { groups } = await callApi(survivor, "GET", "/groups")
	expect(groups).toMatchObject(Array(5).fill({ role: "owner", memberCount: 1 }))
})
