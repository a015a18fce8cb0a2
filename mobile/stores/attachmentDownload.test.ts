import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { createChat, flushEvents, listAppFiles } from "@chalkpost/dev/testing/appScenario"
import { createPdfOfSize } from "@chalkpost/dev/testing/fileFixtures"
import { suspendNextCall } from "@chalkpost/dev/testing/gate"
import { startInterceptedServer } from "@chalkpost/dev/testing/interceptedServer"
import { uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { BYTES_PER_MEGABYTE } from "@chalkpost/protocol"
import { describe, expect, test, vi } from "vitest"
import { updateTimeline } from "./groupFetches"

const server = await startInterceptedServer()
const TWO_RANGE_PDF = createPdfOfSize(4 * BYTES_PER_MEGABYTE + 1_000)

async function createChatWithFile(bytes) {
	const chat = await createChat(server)
	const { body: attachment } = await uploadAttachment(
		chat.owner,
		chat.groupId,
		bytes,
		"50% #1?.pdf",
	)
	const message = await chat.postMessage("Worksheet", attachment.id)
	await flushEvents(chat.session)
	server.takeRequests(chat.session)
	const downloadFile = (options = {}) =>
		chat.session.downloadAttachment(chat.groupId, message.id, attachment, options)
	return { ...chat, message, downloadFile }
}

async function expectCompleteFile({ device }, { uri }) {
	expect(listAppFiles(device)).toEqual([uri])
	expect(TWO_RANGE_PDF.equals(Buffer.from(await device.files.get(uri).arrayBuffer()))).toBe(true)
}

test("a file is downloaded in ranges with progress, and only once", async () => {
	const chat = await createChatWithFile(TWO_RANGE_PDF)
	const fractions = []
	const file = await chat.downloadFile({ onProgress: (fraction) => fractions.push(fraction) })

	await expectCompleteFile(chat, file)
	expect(file.fileName).toBe("50_ _1_.pdf")
	expect(fractions).toEqual([...fractions].sort((left, right) => left - right))
	expect(fractions.at(-1)).toBe(1)
	expect(await chat.downloadFile()).toEqual(file)
	expect(server.takeRequests(chat.session)).toHaveLength(2)
})

test.each([
	["network", ({ session }) => server.dropResponse(session, /files/)],
	[
		"service_unavailable",
		({ session }) => server.replaceResponse(session, /files/, 502, "Bad Gateway"),
	],
	["cancelled", (_chat, controller) => controller.abort()],
	["storage_failed", ({ device }) => device.files.clear()],
])(
	"a %s failure between ranges leaves no file, and a retry succeeds",
	async (reason, injectFault) => {
		const chat = await createChatWithFile(TWO_RANGE_PDF)
		const controller = new AbortController()
		const { appendBytes } = chat.device.localFiles
		vi.spyOn(chat.device.localFiles, "appendBytes").mockImplementationOnce((path, bytes) =>
			appendBytes(path, bytes).then(() => injectFault(chat, controller)),
		)

		await expect(chat.downloadFile({ signal: controller.signal })).rejects.toMatchObject({ reason })
		expect(listAppFiles(chat.device)).toEqual([])
		await expectCompleteFile(chat, await chat.downloadFile())
	},
)

describe.each([
	[
		"deleting the message",
		({ deleteMessage, message, session }) =>
			deleteMessage(message).then(() => flushEvents(session)),
	],
	[
		"removal from the group",
		({ removeStudent, session }) => removeStudent().then(() => flushEvents(session)),
	],
	["sign-out", ({ app }) => app.signOut()],
])("%s", (_name, endAccess) => {
	test("deletes the download", async () => {
		const chat = await createChatWithFile()
		await chat.downloadFile()
		await endAccess(chat)

		expect(listAppFiles(chat.device)).toEqual([])
		await expect(chat.downloadFile()).rejects.toThrow()
	})

	test("discards a running download", async () => {
		const chat = await createChatWithFile()
		const gate = suspendNextCall(chat.device.localFiles, "appendBytes")
		const download = chat.downloadFile()
		await gate.entered
		await endAccess(chat)
		gate.open()

		await expect(download).rejects.toMatchObject({ reason: "file_missing" })
		expect(listAppFiles(chat.device)).toEqual([])
	})
})

test("the deletion of a message older than the timeline is known", async () => {
	const { session, owner, groupId, message, postMessage } = await createChatWithFile(
		createPdfOfSize(1_000),
	)
	const latestMessage = await postMessage("Later")
	await flushEvents(session)
	updateTimeline(session.groups, groupId, (timeline) => ({
		...timeline,
		messages: [latestMessage],
		hasOlder: true,
	}))
	expect(session.groups.isMessageDeleted(groupId, message.id)).toBe(false)

	await callApi(owner, "DELETE", `/groups/${groupId}/messages/${message.id}`)
	await flushEvents(session)
	expect(session.groups.isMessageDeleted(groupId, message.id)).toBe(true)
})
