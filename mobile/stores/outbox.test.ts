import { callApi, createGroup } from "@chalkpost/dev/server/scriptedClient"
import {
	createChat,
	dropEvents,
	flushEvents,
	listEntries,
	listTexts,
	reconnectPhone,
	restartApp,
	serializePhone,
	waitForEntries,
} from "@chalkpost/dev/testing/appScenario"
import { startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { advanceClock, installFakeTimers } from "@chalkpost/dev/testing/fakeTime"
import { createGate } from "@chalkpost/dev/testing/gate"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { expect, test, vi } from "vitest"
import { ClientError } from "../helpers/clientError"

const server = await startSuiteServer()

async function createOfflineChat(...texts) {
	const chat = await createChat(server)
	chat.device.setNetwork(false)
	for (const text of texts) await chat.session.outbox.enqueueMessage(chat.groupId, text)
	return chat
}

/** The server stores the message, the phone goes offline without a reply, and the entry fails. */
async function loseAcknowledgement({ session, device, groupId }) {
	const { emitEvent } = session.connection
	dropEvents(session)
	const spy = vi
		.spyOn(session.connection, "emitEvent")
		.mockImplementationOnce(async (...parameters) => {
			await emitEvent(...parameters)
			advanceClock(30_000)
			device.setNetwork(false)
			throw new ClientError("network", "The acknowledgement was lost")
		})
	await session.outbox.enqueueMessage(groupId, "My answer")
	await waitForEntries(session, [{ status: "failed" }])
	return spy
}

test("an entry is persisted before its first attempt, and deleted after its acknowledgement", async () => {
	const { session, device, groupId, fetchTexts } = await createChat(server)
	const listOutboxKeys = () => [...device.rows.keys()].filter((key) => key.includes(":outbox:"))
	const { multiSet } = device.keyValueStorage
	const gate = createGate()
	vi.spyOn(device.keyValueStorage, "multiSet").mockImplementationOnce((rows) =>
		multiSet(rows).then(gate.enter),
	)
	await session.outbox.enqueueMessage(groupId, "My answer")
	await gate.entered
	await flushEvents(session)
	expect(listOutboxKeys()).toHaveLength(1)
	expect(await fetchTexts()).toEqual([])

	gate.open()
	await waitForEntries(session, [])

	expect(await fetchTexts()).toEqual(["My answer"])
	expect(listOutboxKeys()).toEqual([])
})

test("entries survive a restart and are sent in order", async () => {
	const texts = ["1", "2", "3", "4", "5"]
	const chat = await createOfflineChat(...texts)
	const { getAllKeys } = chat.device.keyValueStorage
	chat.device.keyValueStorage.getAllKeys = async () => (await getAllKeys()).reverse()
	const { session } = await restartApp(chat, true)
	await waitForEntries(session, [])

	expect(await chat.fetchTexts()).toEqual(texts)
})

test("a transient refusal delays its own group only, and is repeated in order", async () => {
	const { session, owner, student, groupId, fetchTexts } = await createChat(server)
	const otherGroup = await createGroup(owner, "9B Art", [student])
	await waitUntil(() => session.groups.getGroup(otherGroup.id))
	const emitEvent = vi.spyOn(session.connection, "emitEvent")
	emitEvent.mockRejectedValueOnce(new ClientError("service_unavailable", "The server is draining"))
	await session.outbox.enqueueMessage(groupId, "1")
	await session.outbox.enqueueMessage(groupId, "2")
	await session.outbox.enqueueMessage(otherGroup.id, "Other")
	await waitForEntries(session, [])

	expect(emitEvent.mock.calls.map(([, { text }]) => text)).toEqual(["1", "Other", "1", "2"])
	expect(await fetchTexts()).toEqual(["1", "2"])
})

test("an entry fails after 30 s offline, and then only Retry sends it", async () => {
	const chat = await createOfflineChat()
	const { session } = chat
	installFakeTimers()
	await session.outbox.enqueueMessage(chat.groupId, "My answer")
	vi.advanceTimersByTime(29_999)
	expect(listEntries(session)).toMatchObject([{ status: "sending" }])
	vi.advanceTimersByTime(1)
	expect(listEntries(session)).toMatchObject([{ status: "failed", failure: null }])
	vi.useRealTimers()

	await reconnectPhone(chat)
	expect(await chat.fetchTexts()).toEqual([])
	const [{ clientId }] = listEntries(session)
	session.outbox.retryMessage(clientId)
	await waitForEntries(session, [])

	expect(session.groups.getGroup(chat.groupId).timeline.messages).toMatchObject([
		{ clientId, text: "My answer" },
	])
})

test("a deadline that passed while timers were paused fails the entry before any send", async () => {
	const chat = await createOfflineChat("My answer")
	advanceClock(30_000)
	await reconnectPhone(chat)

	expect(listEntries((await restartApp(chat, false)).session)).toMatchObject([{ status: "failed" }])
	expect(await chat.fetchTexts()).toEqual([])
})

test("Retry after a lost acknowledgement reuses the clientId and stores one message", async () => {
	const chat = await createChat(server)
	const { session } = chat
	const emitEvent = await loseAcknowledgement(chat)
	// Without a catch-up, only the second acknowledgement can confirm the entry.
	vi.spyOn(session.synchronizer, "synchronizeAll").mockResolvedValue()
	await reconnectPhone(chat)
	const [{ clientId }] = listEntries(session)
	session.outbox.retryMessage(clientId)
	await waitForEntries(session, [])

	expect(emitEvent.mock.calls.map(([, payload]) => payload.clientId)).toEqual([clientId, clientId])
	expect(await chat.fetchTexts()).toEqual(["My answer"])
	expect(listTexts(session, chat.groupId)).toEqual(["My answer"])
})

test("a catch-up confirms an entry whose acknowledgement was lost", async () => {
	const chat = await createChat(server)
	await loseAcknowledgement(chat)
	await reconnectPhone(chat)

	expect(listEntries(chat.session)).toEqual([])
	expect(listTexts(chat.session, chat.groupId)).toEqual(["My answer"])
})

test("a refused entry keeps its text and the reason across a restart", async () => {
	const chat = await createOfflineChat("My answer")
	await callApi(chat.owner, "PATCH", chat.groupPath, { adminOnly: true })
	await reconnectPhone(chat)
	const expected = [{ status: "failed", text: "My answer", failure: { reason: "admin_only" } }]
	await waitForEntries(chat.session, expected)

	expect(listEntries((await restartApp(chat, false)).session)).toMatchObject(expected)
})

test("a removal while offline deletes the group's entries unsent", async () => {
	const chat = await createOfflineChat("My answer")
	await chat.removeStudent()
	await reconnectPhone(chat)
	await waitForEntries(chat.session, [])

	expect(await chat.fetchTexts()).toEqual([])
	expect(serializePhone(chat)).not.toContain(chat.groupId)
})

test("an entry that cannot be persisted fails unsent, and Retry sends it", async () => {
	const { session, device, groupId, fetchTexts } = await createChat(server)
	const multiSet = vi
		.spyOn(device.keyValueStorage, "multiSet")
		.mockRejectedValue(new Error("SQLITE_FULL"))
	await session.outbox.enqueueMessage(groupId, "My answer")
	await waitForEntries(session, [{ status: "failed", failure: { reason: "storage_failed" } }])
	expect(await fetchTexts()).toEqual([])

	multiSet.mockRestore()
	session.outbox.retryMessage(listEntries(session)[0].clientId)
	await waitForEntries(session, [])

	expect(await fetchTexts()).toEqual(["My answer"])
})
