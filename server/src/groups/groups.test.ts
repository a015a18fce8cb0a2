import { callApi, createGroup, sendMessage, signUp } from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	connectAccount,
	createClassroom,
	runConcurrently,
	sendMessages,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences, getOutcome } from "@chalkpost/dev/testing/outcomes"
import { PLAN_LIMITS } from "@chalkpost/protocol"
import { describe, expect, test } from "vitest"

const server = await startSuiteServer()

function attemptCreation(account, request = { name: "9B Science" }) {
	return attemptRequest(account, "POST", "/groups", request)
}

async function listGroups(account) {
	return (await callApi(account, "GET", "/groups")).groups
}

test("a new group has its creator as owner and reaches their sockets", async () => {
	const teacher = await connectAccount(await signUp(server, "teacher", "Ms Okafor"))
	const userId = teacher.user.id
	const group = await callApi(teacher, "POST", "/groups", { name: " 9B ", subject: " Science " })
	expect(group).toMatchObject({
		name: "9B",
		subject: "Science",
		ownerId: userId,
		adminOnly: false,
		memberCount: 1,
		members: [{ userId, role: "owner", userRole: "teacher" }],
		latestMessage: null,
		planLimits: PLAN_LIMITS.standard,
		addedByDisplayName: null,
	})
	expect(await takeEvents(teacher)).toMatchObject([
		{
			payload: {
				groupId: group.id,
				revision: group.revision,
				changeType: "added",
				userIds: [userId],
			},
		},
	])
})

test.each([
	["student", { name: "9B Science" }, "forbidden"],
	["teacher", { name: " " }, "invalid_request"],
	["teacher", { name: "a".repeat(61) }, "invalid_request"],
])("creation by a %s with %j is refused as %s", async (role, request, expected) => {
	const account = await signUp(server, role, "Sam Rivera")
	expect(await attemptCreation(account, request)).toBe(expected)
	expect(await listGroups(account)).toEqual([])
})

test("Standard owns exactly 3 groups under concurrent requests", async () => {
	// The teacher's membership in another group does not count.
	const { teacher } = await createClassroom(server)
	const createConcurrently = async () =>
		countOccurrences(await runConcurrently(12, () => attemptCreation(teacher)))
	expect(await createConcurrently()).toEqual({ ok: 3, group_limit: 9 })
	const ownedGroups = (await listGroups(teacher)).filter(({ role }) => role === "owner")
	expect(ownedGroups).toHaveLength(3)
	await callApi(teacher, "DELETE", `/groups/${ownedGroups[0].id}`)
	expect(await createConcurrently()).toEqual({ ok: 1, group_limit: 11 })
})

test("each change emits one event at the next revision, and a repeat emits none", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	for (const changes of [
		{ subject: "Physics" },
		{ adminOnly: true },
		{ name: "9C", subject: "" },
	]) {
		await runConcurrently(2, () => callApi(owner, "PATCH", groupPath, changes))
	}
	const expectedEvents = [
		["group:changed", { name: group.name, subject: "Physics", iconUrl: null }],
		["group:locked", { adminOnly: true }],
		["group:changed", { name: "9C", subject: null, iconUrl: null }],
	].map(([name, fields], index) => ({
		name,
		payload: { ...fields, groupId: group.id, revision: group.revision + 1 + index },
	}))
	expect(await takeEvents(student)).toEqual(expectedEvents)
	expect(await listGroups(student)).toMatchObject([
		{ name: "9C", subject: null, adminOnly: true, revision: group.revision + 3 },
	])
})

test("the list is ordered by latest activity and holds each latest message", async () => {
	const { owner, student, group } = await createClassroom(server)
	server.clock.offsetMs += 1_000
	const newerGroup = await createGroup(owner, "9B Maths", [student])
	expect(await listGroups(student)).toMatchObject([{ id: newerGroup.id }, { id: group.id }])
	server.clock.offsetMs += 1_000
	const latestMessage = await sendMessage(owner.socket, group.id, "Hello")
	expect(await listGroups(student)).toMatchObject([{ latestMessage }, { latestMessage: null }])
})

test("deleting a group removes every member and erases its messages", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	await sendMessage(student.socket, group.id, "Hello")
	await callApi(owner, "DELETE", groupPath)
	for (const account of [owner, student]) {
		expect((await takeEvents(account)).at(-1).payload).toMatchObject({
			changeType: "removed",
			userIds: expect.arrayContaining(group.members.map(({ userId }) => userId)),
		})
		expect(await listGroups(account)).toEqual([])
		expect(getOutcome(await attemptSend(account, group.id))).toBe("not_found")
	}
	const { rows } = await server.context.pool.query("SELECT FROM messages WHERE group_id = $1", [
		group.id,
	])
	expect(rows).toEqual([])
})

test("accounts, groups and messages survive a restart", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	await sendMessage(owner.socket, group.id, "Hello")
	const fetchState = () =>
		Promise.all(
			["/me", groupPath, `${groupPath}/messages`].map((path) => callApi(student, "GET", path)),
		)
	const expected = await fetchState()
	await server.restart()
	expect(await fetchState()).toEqual(expected)
})

describe("the unread count", () => {
	async function getUnreadCount(account) {
		return (await listGroups(account))[0].unreadMessageCount
	}

	test("counts other people's undeleted messages after a cursor that only advances", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		const messages = await sendMessages(owner, group.id, 3)
		await sendMessage(student.socket, group.id, "Own message")
		await callApi(owner, "DELETE", `${groupPath}/messages/${messages[1].id}`)
		const counts = [await getUnreadCount(student)]
		for (const { sequence } of [messages[0], messages[2], messages[0]]) {
			await callApi(student, "PUT", `${groupPath}/read`, { sequence })
			counts.push(await getUnreadCount(student))
		}
		expect(counts).toEqual([2, 1, 0, 0])
	})

	test("is not suppressed by a cursor beyond the latest message, and stops at 100", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		await callApi(student, "PUT", `${groupPath}/read`, { sequence: 1_000 })
		await sendMessages(owner, group.id, 101)
		expect(await getUnreadCount(student)).toBe(100)
	})
})
