import { callApi, emitEvent } from "@chalkpost/dev/server/scriptedClient"
import { POLL_OPTIONS } from "@chalkpost/dev/testing/appClient"
import {
	createChat,
	dropEvents,
	flushEvents,
	listTexts,
	reconnectPhone,
	restartApp,
	serializePhone,
} from "@chalkpost/dev/testing/appScenario"
import { runConcurrently } from "@chalkpost/dev/testing/classroom"
import { startInterceptedServer } from "@chalkpost/dev/testing/interceptedServer"
import { expectFreshReplica } from "@chalkpost/dev/testing/replicaAssertions"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { describe, expect, test, vi } from "vitest"

const server = await startInterceptedServer()

const getSummary = ({ session, groupId }) => session.groups.getGroup(groupId).summary

test("holding 10, missing 11 and 12 and receiving 13 yields each message once, in order", async () => {
	const { session, groupId, postMessage } = await createChat(server)
	await postMessage("10")
	await flushEvents(session)
	const receiveEvent = dropEvents(session)
	await postMessage("11")
	await postMessage("12")
	await flushEvents(session)
	receiveEvent.mockRestore()
	await postMessage("13")

	await expect
		.poll(() => listTexts(session, groupId), POLL_OPTIONS)
		.toEqual(["10", "11", "12", "13"])
})

test("a pinned message deleted while offline leaves no text in state or storage", async () => {
	const chat = await createChat(server)
	const message = await chat.postMessage("The answer is 42")
	await emitEvent(chat.owner.socket, "pin:set", {
		groupId: chat.groupId,
		messageId: message.id,
		pinned: true,
	})
	await flushEvents(chat.session)
	chat.device.setNetwork(false)
	await chat.deleteMessage(message)
	// The chat, the pin and the preview, each in state and in storage.
	expect(serializePhone(chat).match(/The answer/g)).toHaveLength(6)

	await reconnectPhone(chat)

	expect(serializePhone(chat)).not.toContain("The answer")
})

test("three unread messages with one deleted count 2, and 0 after reading offline", async () => {
	const chat = await createChat(server)
	const [message] = await runConcurrently(3, () => chat.postMessage("Homework"))
	await chat.deleteMessage(message)
	await flushEvents(chat.session)
	expect(getSummary(chat).unreadMessageCount).toBe(2)

	chat.device.setNetwork(false)
	chat.session.groupActions.markGroupRead(chat.groupId)
	expect(getSummary(chat).unreadMessageCount).toBe(0)

	await expectFreshReplica(await restartApp(chat, true))
	expect(await callApi(chat.student, "GET", chat.groupPath)).toMatchObject({
		unreadMessageCount: 0,
	})
})

test("contiguous events cause no request, and a current group is not fetched again", async () => {
	const { session, groupId, postMessage, deleteMessage } = await createChat(server)
	server.takeRequests(session)
	session.synchronizer.openGroup(groupId)
	await deleteMessage(await postMessage("Homework"))
	await flushEvents(session)
	await session.synchronizer.synchronizeAll()

	expect(server.takeRequests(session).filter((line) => line.includes("/groups"))).toEqual([
		"GET /groups",
	])
})

test.each([
	["sync:required", ({ student }) => server.context.broadcaster.requestSync([student.user.id])],
	["a return to the foreground", ({ device }) => device.setForeground(true)],
])("%s recovers a lost final event", async (_name, triggerSync) => {
	const chat = await createChat(server)
	dropEvents(chat.session)
	await chat.postMessage("Homework")
	triggerSync(chat)

	await expectFreshReplica(chat)
})

test("a failed synchronization is repeated", async () => {
	const chat = await createChat(server)
	chat.device.setNetwork(false)
	await chat.postMessage("Homework")
	server.replaceResponse(chat.session, /GET \/groups$/, 502, "Bad Gateway")
	await reconnectPhone(chat)

	await expectFreshReplica(chat)
	expect(chat.session.groups.store.getState().listFailure).toBeNull()
})

describe.each([
	["list", /GET \/groups$/, ({ session }) => session.synchronizer.synchronizeAll()],
	[
		"detail",
		/GET \/groups\/[\w-]+$/,
		({ session, groupId }) => session.synchronizer.refreshGroup(groupId),
	],
])("a slow %s response", (_name, pattern, sendRequest) => {
	/** Delivers the response after `applyChange`, and returns every summary that it publishes. */
	async function raceResponse(chat, applyChange) {
		const gate = server.holdResponse(chat.session, pattern)
		const request = sendRequest(chat)
		await gate.entered
		await applyChange()
		await flushEvents(chat.session)
		const summaries = []
		chat.session.groups.store.subscribe(({ groupsById }) => {
			summaries.push(...Object.values(groupsById).map(({ summary }) => summary))
		})
		gate.open()
		await request
		return summaries
	}

	test("cannot undo a lock", async () => {
		const chat = await createChat(server)
		const summaries = await raceResponse(chat, () =>
			callApi(chat.owner, "PATCH", chat.groupPath, { adminOnly: true }),
		)

		expect([...summaries, getSummary(chat)].filter(({ adminOnly }) => !adminOnly)).toEqual([])
	})

	test("cannot undo a removal", async () => {
		const chat = await createChat(server)
		chat.session.drafts.saveDraft(chat.groupId, { text: "Dear", file: null })

		expect(await raceResponse(chat, chat.removeStudent)).toEqual([])
		expect(chat.device.rows.size).toBe(0)
	})

	test("cannot undo a removal whose event is lost", async () => {
		const chat = await createChat(server)
		dropEvents(chat.session)
		await chat.postMessage("Homework")

		expect(
			await raceResponse(chat, () => chat.session.groupActions.leaveGroup(chat.groupId)),
		).toEqual([])
	})

	test("applies a removal even if a late event advanced the group meanwhile", async () => {
		const chat = await createChat(server)
		const { receiveEvent } = chat.session.synchronizer
		const droppedCalls = dropEvents(chat.session).mock.calls
		await chat.postMessage("Homework")
		await chat.removeStudent()
		await flushEvents(chat.session)
		await raceResponse(chat, () => receiveEvent(droppedCalls[0][0]))

		expect(serializePhone(chat)).not.toContain(chat.groupId)
	})
})

test("a slow list response cannot undo a mute", async () => {
	const chat = await createChat(server)
	const { owner, student, session, groupId, groupPath } = chat
	const gate = server.holdResponse(session, /GET \/groups$/)
	const request = session.synchronizer.synchronizeAll()
	await gate.entered
	session.synchronizer.openGroup(groupId)
	await callApi(owner, "PATCH", `${groupPath}/members/${student.user.id}`, {
		muteDuration: "indefinite",
	})
	const mutedUntilValues = new Set([await waitUntil(() => getSummary(chat).mutedUntil)])
	session.groups.store.subscribe(() => mutedUntilValues.add(getSummary(chat).mutedUntil))
	gate.open()
	await request

	expect(mutedUntilValues).not.toContain(null)
})

test("more than 200 revisions behind, the newest page replaces the cache", async () => {
	const chat = await createChat(server)
	const message = await chat.postMessage("The answer is 42")
	await flushEvents(chat.session)
	chat.device.files.set(
		`users/${chat.session.userId}/downloads/${chat.groupId}/${message.id}/a.pdf`,
		new Blob(),
	)
	chat.device.setNetwork(false)
	await chat.deleteMessage(message)
	await runConcurrently(200, () => chat.postMessage("Homework"))
	await reconnectPhone(chat)

	expect(server.takeRequests(chat.session).join()).not.toContain("after=")
	expect(serializePhone(chat)).not.toContain("The answer")
	expect(chat.device.files.size).toBe(0)
	await expectFreshReplica(chat)
})

test("an older page cannot undo deletions made during its request", async () => {
	const chat = await createChat(server)
	const { session, groupId, postMessage, deleteMessage } = chat
	chat.device.setNetwork(false)
	const [first, second] = [await postMessage("1"), await postMessage("2"), await postMessage("3")]
	await runConcurrently(200, () => postMessage("Homework"))
	await reconnectPhone(chat)
	const clearImageCache = vi.spyOn(chat.device.localFiles, "clearImageCache")
	const gate = server.holdResponse(session, /before=/)
	const request = session.groupActions.loadOlderMessages(groupId)
	await gate.entered

	// The first deletion arrives as an event, and the second through a catch-up.
	await deleteMessage(first)
	await flushEvents(session)
	dropEvents(session)
	await deleteMessage(second)
	await session.synchronizer.synchronizeAll()
	gate.open()
	await request

	expect(listTexts(session, groupId).slice(0, 3)).toEqual([null, null, "3"])
	expect(session.groups.getGroup(groupId).timeline.hasOlder).toBe(false)
	expect(clearImageCache).toHaveBeenCalled()
})

test("a rename leaves the previous name nowhere in an open group", async () => {
	const chat = await createChat(server)
	const { session, groupId } = chat
	await chat.postMessage("Homework")
	session.synchronizer.openGroup(groupId)
	await callApi(chat.owner, "PATCH", "/me", { displayName: "Dr Okafor" })
	await waitUntil(
		() => session.groups.getGroup(groupId).detail.members[0].displayName === "Dr Okafor",
	)

	expect(serializePhone(chat)).not.toContain("Ms Okafor")
})
