import { once } from "node:events"
import { readdirSync } from "node:fs"
import { connect } from "node:net"
import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom } from "@chalkpost/dev/testing/classroom"
import {
	expectExactlyOnceStorage,
	listAcknowledgedMessages,
	listStoredMessages,
	sendMessagesDuringFault,
} from "@chalkpost/dev/testing/messageLoad"
import { createTestDeployment } from "@chalkpost/dev/testing/testDeployment"
import { startTestServer } from "@chalkpost/dev/testing/testServer"
import {
	MULTIPART_EPILOGUE,
	startUpload,
	UNTERMINATED_FILE_PART,
	uploadAttachment,
} from "@chalkpost/dev/testing/uploads"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { expect, onTestFinished, test } from "vitest"
import { deleteExpiredData } from "../maintenance"

async function startProcessWithPartialUpload() {
	const { databaseUrl, environment, startProcess } = await createTestDeployment()
	const config = { databaseUrl, fileStorageDirectory: environment.FILE_STORAGE_DIRECTORY }
	const server = await startProcess()
	const classroom = await createClassroom(server)
	const upload = startUpload(classroom.student, classroom.group.id)
	upload.request.write(UNTERMINATED_FILE_PART)
	await waitUntil(() => readdirSync(config.fileStorageDirectory).length === 1)
	return {
		config,
		server,
		classroom,
		upload,
		restartProcess: () => startProcess({ PORT: `${server.port}` }),
	}
}

test("SIGKILL under load loses nothing acknowledged, and retries duplicate nothing", async () => {
	const { config, server, classroom, restartProcess } = await startProcessWithPartialUpload()
	const { body: attachment } = await uploadAttachment(classroom.owner, classroom.group.id)
	const attempts = await sendMessagesDuringFault(classroom, () => server.stop("SIGKILL"))
	expect(attempts.some(({ acknowledgement }) => !acknowledgement)).toBe(true)

	await restartProcess()
	await expectExactlyOnceStorage(classroom, attempts)
	expect(await callApi(classroom.owner, "GET", attachment.url)).toHaveLength(attachment.sizeBytes)

	const nextDayServer = await startTestServer({ config })
	onTestFinished(() => nextDayServer.destroy())
	nextDayServer.clock.offsetMs = 86_400_000
	await deleteExpiredData(nextDayServer.context)
	expect(readdirSync(config.fileStorageDirectory)).toEqual([])
})

test("SIGTERM acknowledges running sends, completes a running upload and exits with 0", async () => {
	const { server, classroom, upload, restartProcess } = await startProcessWithPartialUpload()
	const disconnection = once(classroom.owner.socket, "disconnect")
	const attempts = await sendMessagesDuringFault(classroom, () => server.child.kill("SIGTERM"))
	// socket.io-client would not reconnect after "io server disconnect".
	expect((await disconnection)[0]).toBe("transport close")
	upload.request.end(MULTIPART_EPILOGUE)
	expect((await upload.response).status).toBe(200)
	expect(await server.exitCode).toBe(0)

	await restartProcess()
	expect(await listStoredMessages(classroom)).toEqual(listAcknowledgedMessages(attempts))
})

test("shutdown closes unresponsive connections after the grace period", async () => {
	const server = await startTestServer({ config: { shutdownGraceMs: 100 } })
	const port = Number(new URL(server.url).port)
	const [httpSocket, webSocket] = [connect(port, "127.0.0.1"), connect(port, "127.0.0.1")]
	httpSocket.write(
		"POST /auth/signup HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n" +
			"Content-Length: 10\r\nExpect: 100-continue\r\n\r\n",
	)
	webSocket.write(
		"GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: localhost\r\n" +
			"Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n" +
			"Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n",
	)
	await Promise.all([once(httpSocket, "data"), once(webSocket, "data")])
	const closeEvents = Promise.all([once(httpSocket, "close"), once(webSocket, "close")])
	await server.destroy()
	expect(await closeEvents).toEqual([[false], [false]])
})
