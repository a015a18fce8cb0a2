import { once } from "node:events"
import {
	callApi,
	connectSocket,
	createFileForm,
	sendRequest,
} from "@chalkpost/dev/server/scriptedClient"
import { attemptSend, createClassroom, runConcurrently } from "@chalkpost/dev/testing/classroom"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import {
	expectExactlyOnceStorage,
	listStoredMessages,
	sendMessagesDuringFault,
} from "@chalkpost/dev/testing/messageLoad"
import { startDatabaseProxy } from "@chalkpost/dev/testing/tcpProxy"
import { createTestDeployment } from "@chalkpost/dev/testing/testDeployment"
import { startTestServer } from "@chalkpost/dev/testing/testServer"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { SYNC_REQUIRED_EVENT } from "@chalkpost/protocol"
import { expect, onTestFinished, test } from "vitest"
import { createPool } from "../database/connection"

/** Runs `injectFault` under socket and HTTP load, and asserts that every refusal is a 503. */
async function runLoadDuringFault(classroom, injectFault) {
	const { owner, groupPath } = classroom
	let attempts
	const httpLoad = runConcurrently(4, async (workerIndex) => {
		for (let index = 0; index < 200 && !attempts; index++) {
			const [method, body] = workerIndex ? ["GET"] : ["PATCH", { name: `Name ${index}` }]
			expect([200, 503]).toContain((await sendRequest(owner, method, groupPath, body)).status)
		}
	})
	const socketLoad = sendMessagesDuringFault(classroom, injectFault).then(
		(result) => (attempts = result),
	)
	await Promise.all([httpLoad, socketLoad])
	for (const { acknowledgement } of attempts) {
		expect([undefined, "service_unavailable"]).toContain(acknowledgement.reason)
	}
	return attempts
}

async function createProxiedClassroom(config = {}) {
	const { proxy, proxiedUrl } = await startDatabaseProxy((await createTestDeployment()).databaseUrl)
	const server = await startTestServer({
		config: { databaseUrl: proxiedUrl, logLevel: "silent", ...config },
	})
	onTestFinished(() => server.destroy())
	return { proxy, server, ...(await createClassroom(server)) }
}

test("during an outage the process answers 503 and signs nobody out, and then recovers", async () => {
	const deployment = await createTestDeployment()
	const { proxy, proxiedUrl } = await startDatabaseProxy(deployment.databaseUrl)
	const classroom = await createClassroom(
		await deployment.startProcess({ DATABASE_URL: proxiedUrl }),
	)
	const { student, group } = classroom
	const attempts = await runLoadDuringFault(classroom, () => {
		proxy.mode = "refuse"
		proxy.closeConnections()
	})
	for (const path of ["/health", "/me"]) {
		expect(await sendRequest(student, "GET", path)).toMatchObject({
			status: 503,
			body: { error: "service_unavailable" },
		})
	}
	await expect(connectSocket(student)).rejects.toThrow("service_unavailable")

	proxy.mode = "forward"
	await expectExactlyOnceStorage(classroom, attempts)
	expect((await attemptSend(student, group.id)).ok).toBe(true)
})

test("the process survives PostgreSQL terminating its sessions under load", async () => {
	const { databaseUrl, startProcess } = await createTestDeployment()
	const classroom = await createClassroom(await startProcess())
	const pool = createPool(databaseUrl)
	onTestFinished(() => pool.end())
	await pool.query("SELECT 1")
	const attempts = await runLoadDuringFault(classroom, () =>
		pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`),
	)
	await waitUntil(async () => (await sendRequest(classroom.owner, "GET", "/health")).status === 200)
	await expectExactlyOnceStorage(classroom, attempts)
})

test("a silent network partition times out with 503", async () => {
	const { proxy, server, student } = await createProxiedClassroom({ databaseTimeoutMs: 3_000 })
	const { rows } = await server.context.pool.query("SHOW idle_in_transaction_session_timeout")
	expect(rows).toEqual([{ idle_in_transaction_session_timeout: "3s" }])
	proxy.mode = "discard"
	expect((await sendRequest(student, "GET", "/me")).status).toBe(503)
	proxy.mode = "forward"
	await waitUntil(async () => (await sendRequest(student, "GET", "/me")).status === 200)
})

test("a send whose commit is unconfirmed makes members catch up, and is stored once", async () => {
	const { proxy, ...classroom } = await createProxiedClassroom()
	const { student, classmate, group } = classroom
	const fields = { clientId: "unconfirmed" }
	const syncRequest = once(classmate.socket, SYNC_REQUIRED_EVENT)
	proxy.injectFault = (chunk) => chunk.includes(fields.clientId) && "drop_response"
	expect((await attemptSend(student, group.id, fields)).reason).toBe("service_unavailable")
	await syncRequest
	proxy.injectFault = undefined
	const { message } = await attemptSend(student, group.id, fields)
	expect(await listStoredMessages(classroom)).toEqual([message])
})

test("an avatar whose commit is unconfirmed keeps its bytes", async () => {
	const { proxy, student } = await createProxiedClassroom()
	proxy.injectFault = (chunk) => chunk.includes("commit") && "drop_response"
	const form = createFileForm(await createPhoto(), "a.jpg")
	expect((await sendRequest(student, "PUT", "/me/avatar", form)).status).toBe(503)
	const avatarUrl = await waitUntil(async () => (await callApi(student, "GET", "/me")).avatarUrl)
	expect((await sendRequest(student, "GET", avatarUrl)).status).toBe(200)
})
