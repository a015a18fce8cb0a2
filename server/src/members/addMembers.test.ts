import { callApi, signUp } from "@chalkpost/dev/server/scriptedClient"
import {
	connectAccount,
	createClassroom,
	promoteToAdmin,
	runConcurrently,
	sendMessages,
	signUpMany,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { acquireRowLock, raceBehindLock } from "@chalkpost/dev/testing/rowLocks"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { MAX_GROUP_MEMBERS } from "@chalkpost/protocol"
import { expect, test } from "vitest"

const server = await startSuiteServer()
const [unknownCode, ...fillerCodes] = createUnissuedCodes(MAX_GROUP_MEMBERS)

function listCodes(accounts) {
	return accounts.map(({ user }) => user.code)
}

async function addCodes(admin, groupPath, codes) {
	return (await callApi(admin, "POST", `${groupPath}/members`, { codes })).results
}

function insertMembers(groupId, count) {
	return server.context.pool.query(
		`WITH new_codes AS (
			INSERT INTO member_codes SELECT unnest($2::text[]), now() RETURNING code
		), new_users AS (
			INSERT INTO users (code, role, display_name, plan, recovery_key_hash, created_at)
			SELECT code, 'student', 'Student', 'free', code, now() FROM new_codes RETURNING id
		)
		INSERT INTO memberships (group_id, user_id, role, joined_at)
		SELECT $1, id, 'member', now() FROM new_users`,
		[groupId, fillerCodes.slice(0, count)],
	)
}

test("each distinct code gets its outcome, in order", async () => {
	const { owner, student, groupPath } = await createClassroom(server)
	const newcomer = await signUp(server, "student", "Zoë Park")
	const codes = [
		unknownCode,
		...listCodes([owner, newcomer, student]),
		newcomer.user.code.toUpperCase(),
	]
	const createResult = ({ user: { code, id, displayName, role } }, status) => ({
		code,
		status,
		user: { id, displayName, role },
	})
	expect(await addCodes(owner, groupPath, codes)).toEqual([
		{ code: unknownCode, status: "not_found", user: null },
		createResult(owner, "own_code"),
		createResult(newcomer, "added"),
		createResult(student, "already_member"),
	])
})

test("two admins adding one list at once add each member once, with one event", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, student, group, groupPath } = classroom
	await promoteToAdmin(classroom, teacher)
	const newcomers = await signUpMany(server, "student", 30)
	const connectedNewcomer = await connectAccount(newcomers[0])
	await takeEvents(student)

	const results = await raceBehindLock(
		await acquireRowLock(server, "groups", group.id),
		() => addCodes(owner, groupPath, listCodes(newcomers)),
		() => addCodes(teacher, groupPath, listCodes(newcomers).reverse()),
	)
	const statuses = results.flat().map(({ status }) => status)
	expect(countOccurrences(statuses)).toEqual({ added: 30, already_member: 30 })
	const { memberCount, members, revision } = await callApi(connectedNewcomer, "GET", groupPath)
	expect([memberCount, members.length]).toEqual([34, 34])
	const userIds = newcomers.map(({ user }) => user.id)
	for (const account of [student, connectedNewcomer]) {
		expect(await takeEvents(account)).toEqual([
			{
				name: "member:changed",
				payload: { groupId: group.id, revision, changeType: "added", userIds },
			},
		])
	}
})

test("a group stops at 1,000 members, and a list that does not fit adds nobody", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	await insertMembers(group.id, MAX_GROUP_MEMBERS - group.memberCount - 2)
	const newcomers = await signUpMany(server, "student", 5)
	const attemptAdd = (accounts) =>
		attemptRequest(owner, "POST", `${groupPath}/members`, { codes: listCodes(accounts) })

	expect(await attemptAdd(newcomers.slice(0, 3))).toBe("group_full")
	const outcomes = await runConcurrently(4, (index) => attemptAdd([newcomers[index]]))
	expect(countOccurrences(outcomes)).toEqual({ ok: 2, group_full: 2 })
	expect(await attemptAdd([student])).toBe("ok")
	await callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`)
	expect(await attemptAdd([newcomers[4]])).toBe("ok")
	expect(await callApi(owner, "GET", groupPath)).toHaveProperty("memberCount", 1_000)
})

test("a re-added admin joins as a member, sees the history and has nothing unread", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, group, groupPath } = classroom
	await promoteToAdmin(classroom, teacher)
	await callApi(teacher, "DELETE", `${groupPath}/members/${teacher.user.id}`)
	const messages = await sendMessages(owner, group.id, 2)
	await addCodes(owner, groupPath, [teacher.user.code])
	expect(await callApi(teacher, "GET", groupPath)).toMatchObject({
		role: "member",
		unreadMessageCount: 0,
	})
	expect(await callApi(teacher, "GET", `${groupPath}/messages`)).toMatchObject({ messages })
})

test("a member sees who added them until they dismiss the notice", async () => {
	const { owner, student, classmate, groupPath } = await createClassroom(server)
	await callApi(student, "DELETE", `${groupPath}/added-by`)
	const details = await Promise.all(
		[student, classmate].map((account) => callApi(account, "GET", groupPath)),
	)
	expect(details.map((detail) => detail.addedByDisplayName)).toEqual([null, owner.user.displayName])
})

test.each([
	["replaced", ["POST", "/me/code"]],
	["disabled", ["PATCH", "/me", { codeEnabled: false }]],
])("a code that is %s between the look-up and the add adds nobody", async (_change, request) => {
	const { owner, student, groupPath } = await createClassroom(server)
	const { id, code } = student.user
	await callApi(student, "DELETE", `${groupPath}/members/${id}`)
	const [, results] = await raceBehindLock(
		await acquireRowLock(server, "users", id),
		() => callApi(student, ...request),
		() => addCodes(owner, groupPath, [code]),
	)
	expect(results).toEqual([{ code, status: "not_found", user: null }])
	expect(await callApi(student, "GET", "/groups")).toEqual({ groups: [] })
})
