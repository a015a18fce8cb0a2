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
import { describe, expect, test } from "vitest"

const server = await startSuiteServer()

test("a message reaches every member, the sender included, and no outsider", async () => {
	const { owner, student, classmate, group, groupPath } = await createClassroom(server)
	const outsider = await connectAccount(await signUp(server, "teacher", "Mr Novak"))
	const { message } = await attemptSend(student, group.id, {
		clientId: "first",
		text: " Hi\r\nall ",
	})
	const revision = group.revision + 1
	expect(message).toEqual({
		id: expect.any(String),
		groupId: group.id,
		clientId: "first",
		sequence: revision,
		senderId: student.user.id,
		senderDisplayName: student.user.displayName,
		text: "Hi\nall",
		attachment: null,
		sentAt: expect.any(String),
		deleted: false,
	})
	for (const account of [owner, student, classmate]) {
		expect(await takeEvents(account)).toMatchObject([
			{ name: "message:new", payload: { groupId: group.id, revision, message } },
		])
	}
	expect(await takeEvents(outsider)).toEqual([])
	expect(await callApi(owner, "GET", `${groupPath}/messages`)).toEqual({
		messages: [message],
		revision,
		hasMore: false,
	})
})

test("concurrent sends get contiguous sequences", async () => {
	const { student, group } = await createClassroom(server)
	const messages = await sendMessages(student, group.id, 40)
	expect(messages.map(({ sequence }) => sequence - group.revision - 1)).toEqual([
		...Array(40).keys(),
	])
})

test("4,000 code points are stored whole, and longer or invisible text is refused", async () => {
	const { student, group, groupPath } = await createClassroom(server)
	const longestText = "😀".repeat(4_000)
	await sendMessage(student.socket, group.id, longestText)
	for (const text of [`${longestText}a`, " \u200b\n", undefined]) {
		expect(await attemptSend(student, group.id, { text })).toEqual({
			ok: false,
			reason: "invalid_request",
		})
	}
	expect(await callApi(student, "GET", groupPath)).toHaveProperty("latestMessage.text", longestText)
})

describe("a repeated clientId", () => {
	const clientId = "repeated"

	test("stores and emits one message, also when the repeats are concurrent", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		const acknowledgements = await runConcurrently(8, (index) =>
			attemptSend(student, group.id, { clientId, text: `Attempt ${index}` }),
		)
		const { messages, revision } = await callApi(owner, "GET", `${groupPath}/messages`)
		expect(acknowledgements).toEqual(Array(8).fill({ ok: true, message: messages[0] }))
		expect(revision).toBe(group.revision + 1)
		expect(await takeEvents(owner)).toHaveLength(1)
	})

	test("is a new message for another sender or in another group", async () => {
		const { owner, student, group } = await createClassroom(server)
		const otherGroup = await createGroup(owner, "9B Maths")
		const acknowledgements = [
			await attemptSend(owner, group.id, { clientId }),
			await attemptSend(student, group.id, { clientId }),
			await attemptSend(owner, otherGroup.id, { clientId }),
		]
		expect(new Set(acknowledgements.map(({ message }) => message.id)).size).toBe(3)
	})

	test("returns the stored state to a member who cannot send, and nothing after removal", async () => {
		const { owner, student, group, groupPath } = await createClassroom(server)
		const repeatSend = () => attemptSend(student, group.id, { clientId })
		const { message } = await repeatSend()
		await callApi(owner, "PATCH", groupPath, { adminOnly: true })
		expect(await repeatSend()).toEqual({ ok: true, message })
		await callApi(owner, "PATCH", groupPath, { adminOnly: false })
		await callApi(owner, "DELETE", `${groupPath}/messages/${message.id}`)
		expect(await repeatSend()).toEqual({
			ok: true,
			message: { ...message, deleted: true, text: null },
		})
		await callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`)
		expect(await repeatSend()).toEqual({ ok: false, reason: "not_found" })
	})
})
