import { callApi, emitEvent, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	connectAccount,
	createClassroom,
	promoteToAdmin,
	runConcurrently,
	signInAgain,
	startSuiteServer,
	takeEvents,
	upgradeToPro,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences, getOutcome } from "@chalkpost/dev/testing/outcomes"
import { acquireRowLock, raceBehindLock } from "@chalkpost/dev/testing/rowLocks"
import { INDEFINITE_MUTE_TIMESTAMP } from "@chalkpost/protocol"
import { describe, expect, test } from "vitest"

const HOUR_MS = 3_600_000

const server = await startSuiteServer()

async function createModeratedClassroom() {
	const classroom = await createClassroom(server)
	const { owner, student, group, groupPath } = classroom
	const studentPath = `${groupPath}/members/${student.user.id}`
	return {
		...classroom,
		studentPath,
		muteStudent: (muteDuration) => callApi(owner, "PATCH", studentPath, { muteDuration }),
		sendAsStudent: () => attemptSend(student, group.id).then(getOutcome),
	}
}

describe("mutes", () => {
	test.each([
		["hour", 1],
		["day", 24],
		["week", 168],
	])("a mute of one %s ends after %i hours on the server's clock", async (duration, hours) => {
		const { owner, muteStudent, sendAsStudent } = await createModeratedClassroom()
		await upgradeToPro(owner)
		await muteStudent(duration)
		server.clock.offsetMs = (hours - 0.1) * HOUR_MS
		expect(await sendAsStudent()).toBe("muted")
		server.clock.offsetMs = hours * HOUR_MS
		expect(await sendAsStudent()).toBe("ok")
	})

	test("an indefinite mute survives leaving and re-adding, and ends by unmuting", async () => {
		const { owner, student, groupPath, studentPath, muteStudent, sendAsStudent } =
			await createModeratedClassroom()
		await muteStudent("indefinite")
		await callApi(student, "DELETE", studentPath)
		await callApi(owner, "POST", `${groupPath}/members`, { codes: [student.user.code] })
		server.clock.offsetMs = 100_000 * HOUR_MS
		expect(await sendAsStudent()).toBe("muted")
		expect(await muteStudent(null)).toHaveProperty("mutedUntil", null)
		expect(await sendAsStudent()).toBe("ok")
	})

	test("only admins and the muted member learn who is muted", async () => {
		const { owner, student, classmate, groupPath, muteStudent } = await createModeratedClassroom()
		await muteStudent("indefinite")
		expect(await takeEvents(classmate)).toMatchObject([
			{ payload: { changeType: "updated", userIds: [] } },
		])
		const visibleValues = await Promise.all(
			[owner, student, classmate].map(async (viewer) => {
				const { members } = await callApi(viewer, "GET", groupPath)
				return members.find(({ userId }) => userId === student.user.id).mutedUntil
			}),
		)
		expect(visibleValues).toEqual([INDEFINITE_MUTE_TIMESTAMP, INDEFINITE_MUTE_TIMESTAMP, null])
	})
})

test("promotion ends a mute, admins cannot be muted, and the owner keeps their role", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, student, groupPath } = classroom
	const attemptChange = (actor, method, target, body) =>
		attemptRequest(actor, method, `${groupPath}/members/${target.user.id}`, body)
	expect(await attemptChange(owner, "PATCH", teacher, { muteDuration: "indefinite" })).toBe("ok")
	await promoteToAdmin(classroom, teacher)
	expect(await callApi(teacher, "GET", groupPath)).toMatchObject({
		role: "admin",
		mutedUntil: null,
	})
	const outcomes = await Promise.all([
		attemptChange(owner, "PATCH", teacher, { muteDuration: "indefinite" }),
		attemptChange(teacher, "PATCH", owner, { muteDuration: "hour" }),
		attemptChange(owner, "PATCH", student, { role: "admin" }),
		attemptChange(owner, "PATCH", owner, { role: "member" }),
		attemptChange(teacher, "DELETE", owner),
	])
	expect(countOccurrences(outcomes)).toEqual({ forbidden: 5 })
})

describe("removal", () => {
	test("both sockets of a removed member receive the removal and nothing after it", async () => {
		const { owner, student, group, groupPath, studentPath } = await createModeratedClassroom()
		const devices = [student, await connectAccount(await signInAgain(student))]
		const joinGroup = ({ socket }) => emitEvent(socket, "group:join", { groupId: group.id })
		expect(await joinGroup(student)).toEqual({ ok: true, revision: group.revision })

		await callApi(owner, "DELETE", studentPath)
		await sendMessage(owner.socket, group.id, "After the removal")
		await callApi(owner, "PATCH", groupPath, { name: "Renamed", adminOnly: true })
		for (const device of devices) {
			expect(await joinGroup(device)).toEqual({ ok: false, reason: "not_found" })
			expect(await takeEvents(device)).toMatchObject([
				{ payload: { changeType: "removed", userIds: [student.user.id] } },
			])
			expect(await callApi(device, "GET", "/groups")).toEqual({ groups: [] })
		}
	})

	test("under load, no later send is stored from or delivered to the member", async () => {
		const { owner, student, classmate, group, groupPath, studentPath } =
			await createModeratedClassroom()
		for (let round = 0; round < 10; round++) {
			await callApi(owner, "POST", `${groupPath}/members`, { codes: [student.user.code] })
			const { revision } = await callApi(owner, "GET", groupPath)
			await takeEvents(student)
			await Promise.all([
				callApi(owner, "DELETE", studentPath),
				runConcurrently(6, async (index) => {
					for (let count = 0; count < 5; count++)
						await attemptSend(index % 2 ? student : classmate, group.id)
				}),
			])

			const events = (await takeEvents(student)).map(({ payload }) => payload)
			const removal = events.find(({ changeType }) => changeType === "removed")
			expect(events).toHaveLength(removal.revision - revision)
			expect(events.filter((event) => event.revision > removal.revision)).toEqual([])
			const { messages } = await callApi(
				owner,
				"GET",
				`${groupPath}/messages?after=${removal.revision}`,
			)
			expect(messages.filter(({ senderId }) => senderId === student.user.id)).toEqual([])
		}
	})

	test("a send that listed its recipients before a removal is not delivered to the member", async () => {
		const { owner, student, classmate, group, studentPath } = await createModeratedClassroom()
		await raceBehindLock(
			await acquireRowLock(server, "groups", group.id),
			() => callApi(owner, "DELETE", studentPath),
			() => sendMessage(classmate.socket, group.id, "After the removal"),
		)
		expect(await takeEvents(student)).toMatchObject([{ name: "member:changed" }])
	})
})

test.each([
	["removal", "not_found", ({ owner, studentPath }) => callApi(owner, "DELETE", studentPath)],
	["mute", "muted", ({ muteStudent }) => muteStudent("indefinite")],
	[
		"lock",
		"admin_only",
		({ owner, groupPath }) => callApi(owner, "PATCH", groupPath, { adminOnly: true }),
	],
])(
	"a send that was authorized before a %s commits is refused as %s",
	async (_name, expected, applyChange) => {
		const classroom = await createModeratedClassroom()
		const lock = await acquireRowLock(server, "groups", classroom.group.id)
		const [, outcome] = await raceBehindLock(
			lock,
			() => applyChange(classroom),
			classroom.sendAsStudent,
		)
		expect(outcome).toBe(expected)
		expect(await callApi(classroom.owner, "GET", classroom.groupPath)).toHaveProperty(
			"latestMessage",
			null,
		)
	},
)
