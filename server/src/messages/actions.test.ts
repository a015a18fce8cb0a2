import { callApi, emitEvent, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import {
	createClassroom,
	promoteToAdmin,
	runConcurrently,
	sendMessages,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { countOccurrences, getOutcome } from "@chalkpost/dev/testing/outcomes"
import { expect, test } from "vitest"

const server = await startSuiteServer()

function setPin({ socket }, { id, groupId }, pinned = true) {
	return emitEvent(socket, "pin:set", { groupId, messageId: id, pinned }).then(getOutcome)
}

test("pins reach members in the order of pinning, and a repeat emits nothing", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const [older, newer] = await sendMessages(student, group.id, 2)
	await takeEvents(student)
	for (const message of [newer, older, newer]) await setPin(owner, message)
	expect(await callApi(student, "GET", groupPath)).toMatchObject({
		pinnedMessageIds: [newer.id, older.id],
		pinnedMessages: [newer, older],
	})
	expect(await runConcurrently(2, () => setPin(owner, newer, false))).toEqual(["ok", "ok"])
	expect(await takeEvents(student)).toEqual(
		[[newer], [newer, older], [older]].map((pinnedMessages, index) => ({
			name: "pin:changed",
			payload: { groupId: group.id, revision: newer.sequence + 1 + index, pinnedMessages },
		})),
	)
})

test("concurrent pins by two admins stop at 10", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, group, groupPath } = classroom
	await promoteToAdmin(classroom, teacher)
	const messages = await sendMessages(owner, group.id, 20)
	const outcomes = await Promise.all(
		messages.map((message, index) => setPin(index % 2 ? owner : teacher, message)),
	)
	expect(countOccurrences(outcomes)).toEqual({ ok: 10, pin_limit: 10 })
	const { pinnedMessages } = await callApi(owner, "GET", groupPath)
	expect(pinnedMessages).toHaveLength(10)

	expect(await setPin(owner, pinnedMessages[0])).toBe("ok")
	await setPin(owner, pinnedMessages[0], false)
	expect(await setPin(owner, messages[outcomes.indexOf("pin_limit")])).toBe("ok")
})

test("deleting a pinned message unpins it and erases its text everywhere, once", async () => {
	const { owner, student, classmate, group, groupPath } = await createClassroom(server)
	const sent = await sendMessage(student.socket, group.id, "My address is 12 Elm Road")
	await setPin(owner, sent)
	await takeEvents(classmate)
	await runConcurrently(2, () => callApi(student, "DELETE", `${groupPath}/messages/${sent.id}`))
	expect(await setPin(owner, sent)).toBe("not_found")

	const message = { ...sent, deleted: true, text: null }
	const revision = sent.sequence + 2
	expect(await takeEvents(classmate)).toEqual([
		{
			name: "message:deleted",
			payload: { groupId: group.id, revision, messageId: sent.id, message },
		},
	])
	expect(await callApi(classmate, "GET", groupPath)).toMatchObject({
		pinnedMessageIds: [],
		pinnedMessages: [],
		latestMessage: message,
	})
	const catchUpPage = await callApi(classmate, "GET", `${groupPath}/messages?after=${revision - 1}`)
	expect(catchUpPage.messages).toEqual([message])
	const { rows } = await server.context.pool.query("SELECT text FROM messages WHERE id = $1", [
		sent.id,
	])
	expect(rows).toEqual([{ text: null }])
})
