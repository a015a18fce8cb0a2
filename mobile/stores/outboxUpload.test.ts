import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { POLL_OPTIONS } from "@chalkpost/dev/testing/appClient"
import {
	createChat,
	dropEvents,
	listAppFiles,
	listEntries,
	pickFile,
	restartApp,
	waitForEntries,
} from "@chalkpost/dev/testing/appScenario"
import { advanceClock } from "@chalkpost/dev/testing/fakeTime"
import { createPdfOfSize } from "@chalkpost/dev/testing/fileFixtures"
import { suspendNextCall } from "@chalkpost/dev/testing/gate"
import { startInterceptedServer } from "@chalkpost/dev/testing/interceptedServer"
import { BYTES_PER_MEGABYTE } from "@chalkpost/protocol"
import { expect, test, vi } from "vitest"
import { ClientError } from "../helpers/clientError"

const server = await startInterceptedServer()

const countUploads = (session) =>
	server.takeRequests(session).filter((line) => line.endsWith("/files")).length

/** Queues a file and then a text, and suspends the first call of `target[method]`. */
async function enqueueUntil({ session, device, groupId }, target, method) {
	const gate = suspendNextCall(target, method)
	const enqueued = Promise.all([
		session.outbox.enqueueMessage(groupId, "File", pickFile(device)),
		session.outbox.enqueueMessage(groupId, "Text"),
	])
	await gate.entered
	return { gate, enqueued }
}

async function expectDelivered({ session, device, fetchTexts }, texts) {
	await waitForEntries(session, [])
	expect(await fetchTexts()).toEqual(texts)
	expect(listAppFiles(device)).toEqual([])
	expect(session.outbox.store.getState().uploadProgress).toEqual({})
}

test("a queued file survives a purge of the picker's cache and a restart", async () => {
	const chat = await createChat(server)
	const file = { ...pickFile(chat.device), fileName: "Declaração 作业.pdf" }
	chat.device.setNetwork(false)
	await chat.session.outbox.enqueueMessage(chat.groupId, null, file)
	chat.device.files.delete(file.uri)
	const { session } = await restartApp(chat, true)

	await expectDelivered({ ...chat, session }, [null])
	const [{ attachment }] = session.groups.getGroup(chat.groupId).timeline.messages
	expect(attachment.fileName).toBe(file.fileName)
	expect(await callApi(chat.owner, "GET", attachment.url)).toEqual(createPdfOfSize(1_000))
})

test("a text does not overtake a file that is still being copied", async () => {
	const chat = await createChat(server)
	const { gate, enqueued } = await enqueueUntil(chat, chat.device.localFiles, "importFile")
	gate.open()
	await enqueued

	await expectDelivered(chat, ["File", "Text"])
})

test("a copy that finishes after sign-out is deleted", async () => {
	const chat = await createChat(server)
	const { gate, enqueued } = await enqueueUntil(chat, chat.device.localFiles, "importFile")
	await chat.app.signOut()
	gate.open()

	await expect(enqueued).rejects.toMatchObject({ reason: "storage_failed" })
	expect(listAppFiles(chat.device)).toEqual([])
})

test("progress pauses the deadlines of the group's entries", async () => {
	const chat = await createChat(server)
	const { api, outbox } = chat.session
	const { gate, enqueued } = await enqueueUntil(chat, api, "uploadAttachment")
	await enqueued
	const [, , { onProgress }] = api.uploadAttachment.mock.lastCall
	for (const fraction of [0.1, 0.2, 0.3, 0.4, 0.5]) {
		advanceClock(10_000)
		onProgress(fraction)
	}

	expect(listEntries(chat.session)).toMatchObject([{ status: "sending" }, { status: "sending" }])
	expect(Object.values(outbox.store.getState().uploadProgress)).toEqual([0.5])
	gate.open()
	await expectDelivered(chat, ["File", "Text"])
})

test("cancelling aborts the upload, deletes the file and sends the next entry", async () => {
	const chat = await createChat(server)
	const responseGate = server.holdResponse(chat.session, /\/files$/)
	const { gate } = await enqueueUntil(chat, chat.session.api, "uploadAttachment")
	gate.open()
	await responseGate.entered
	chat.session.outbox.removeEntry(listEntries(chat.session)[0].clientId)

	await expectDelivered(chat, ["Text"])
})

test("the end of the session cancels an upload", async () => {
	const chat = await createChat(server)
	const { api } = chat.session
	const { gate } = await enqueueUntil(chat, api, "uploadAttachment")
	chat.session.close()
	gate.open()

	await expect(api.uploadAttachment.mock.results[0].value).rejects.toMatchObject({
		reason: "cancelled",
	})
	expect(countUploads(chat.session)).toBe(0)
})

test("an upload whose response is lost is repeated and posted once", async () => {
	const chat = await createChat(server)
	server.dropResponse(chat.session, /\/files$/)
	await chat.session.outbox.enqueueMessage(chat.groupId, "File", pickFile(chat.device))

	await expectDelivered(chat, ["File"])
	expect(countUploads(chat.session)).toBe(2)
})

test("an upload that is interrupted twice fails with its cause", async () => {
	const { session, device, groupId } = await createChat(server)
	const upload = vi
		.spyOn(session.api, "uploadAttachment")
		.mockRejectedValue(new ClientError("network", "ECONNRESET"))
	await session.outbox.enqueueMessage(groupId, "File", pickFile(device))

	await expect
		.poll(() => session.outbox.store.getState().entries, POLL_OPTIONS)
		.toMatchObject([{ status: "failed", failure: { reason: "network" } }])
	expect(upload).toHaveBeenCalledTimes(2)
})

test("an expired attachment is uploaded again", async () => {
	const chat = await createChat(server)
	await enqueueUntil(chat, chat.session.connection, "emitEvent")
	server.clock.offsetMs = 86_400_000
	// The server deletes expired uploads when it starts.
	await server.restart()

	await expectDelivered({ ...chat, ...(await restartApp(chat, true)) }, ["File", "Text"])
	expect(countUploads(chat.session)).toBe(2)
})

test("Retry after a lost acknowledgement neither uploads nor posts twice", async () => {
	const chat = await createChat(server)
	const { connection } = chat.session
	await enqueueUntil(chat, connection, "emitEvent")
	dropEvents(chat.session)
	await connection.emitEvent(...connection.emitEvent.mock.lastCall)
	advanceClock(60_000)
	const { session } = await restartApp(chat, false)
	expect(listEntries(session)).toMatchObject([{ status: "failed" }, { status: "failed" }])

	for (const { clientId } of listEntries(session)) session.outbox.retryMessage(clientId)
	chat.device.setNetwork(true)

	await expectDelivered({ ...chat, session }, ["File", "Text"])
	expect(countUploads(session)).toBe(1)
})

test.each([
	["unsupported_file_type", Buffer.from("Plain text"), {}],
	[
		"file_too_large",
		createPdfOfSize(11 * BYTES_PER_MEGABYTE),
		{ maxFileBytes: 10 * BYTES_PER_MEGABYTE },
	],
])(
	"an upload refused with %s fails once and keeps its text and file",
	async (reason, bytes, details) => {
		const { session, device, groupId } = await createChat(server)
		await session.outbox.enqueueMessage(groupId, "File", pickFile(device, bytes))

		await waitForEntries(session, [
			{ status: "failed", text: "File", failure: { reason, details } },
		])
		expect(listAppFiles(device)).toHaveLength(1)
		expect(countUploads(session)).toBe(1)
	},
)
