import {
	callApi,
	connectSocket,
	createFileForm,
	emitEvent,
	sendRequest,
} from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	connectAccount,
	createClassroom,
	runConcurrently,
	signInAgain,
	startSuiteServer,
} from "@chalkpost/dev/testing/classroom"
import { startUpload, uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { expect, test } from "vitest"
import { signUp } from "../accounts/signUp"
import { DEFAULT_RATE_LIMITS } from "../limits/rateLimits"

const server = await startSuiteServer({ config: { rateLimits: DEFAULT_RATE_LIMITS } })

/** Sends `requestCount` requests, 20 at a time, and returns their distinct statuses. */
async function collectStatuses(requestCount, sendOneRequest) {
	const statuses = new Set()
	await runConcurrently(20, async () => {
		while (requestCount-- > 0) statuses.add((await sendOneRequest()).status)
	})
	return [...statuses]
}

test("an account has 50 socket events per 10 seconds across its sockets", async () => {
	const { student, classmate, group } = await createClassroom(server)
	const secondDevice = await connectAccount(await signInAgain(student))
	const acknowledgements = await runConcurrently(51, (index) =>
		emitEvent((index % 2 ? student : secondDevice).socket, "group:join", { groupId: group.id }),
	)
	const refusals = acknowledgements.filter(({ ok }) => !ok)
	expect(refusals).toMatchObject([{ reason: "rate_limited" }])
	expect(refusals[0].retryAfterSeconds).toBeLessThanOrEqual(10)
	expect((await attemptSend(classmate, group.id)).ok).toBe(true)
})

test("an account has 300 sign-ins and socket handshakes a minute", async () => {
	const { student } = await createClassroom(server)
	const signIn = () =>
		sendRequest(server, "POST", "/auth/signin", { recoveryKey: student.recoveryKey })
	// The classroom's socket was the first.
	expect(await collectStatuses(299, signIn)).toEqual([200])
	expect((await signIn()).status).toBe(429)
	await expect(connectSocket(student)).rejects.toThrow("rate_limited")
})

test("an account has 1,200 requests a minute across its tokens", async () => {
	const { student, classmate } = await createClassroom(server)
	expect(await collectStatuses(1_200, () => sendRequest(student, "GET", "/me"))).toEqual([200])
	const { status, headers, body } = await sendRequest(await signInAgain(student), "GET", "/groups")
	expect([status, body.message]).toEqual([429, "requestsPerAccount is limited to 1200 per 60 s"])
	expect(headers.get("retry-after")).toBe(`${body.retryAfterSeconds}`)
	expect((await sendRequest(classmate, "GET", "/me")).status).toBe(200)
})

test("an account has 200 uploads an hour, avatars and refused files included", async () => {
	const { student, classmate, group } = await createClassroom(server)
	const form = createFileForm(Buffer.from("text"), "a.jpg")
	expect(await collectStatuses(200, () => sendRequest(student, "PUT", "/me/avatar", form))).toEqual(
		[415],
	)
	expect(await startUpload(student, group.id).response).toMatchObject({
		status: 429,
		body: { message: "uploadsPerAccount is limited to 200 per 3600 s" },
	})
	expect((await uploadAttachment(classmate, group.id)).status).toBe(200)
})

test("a JSON body has at most 64 KB", async () => {
	const body = { role: "student", displayName: "Zoe", padding: "" }
	body.padding = "x".repeat(65_536 - JSON.stringify(body).length)
	expect((await sendRequest(server, "POST", "/auth/signup", body)).status).toBe(200)
	body.padding += "x"
	expect(await sendRequest(server, "POST", "/auth/signup", body)).toMatchObject({
		status: 413,
		body: { error: "body_too_large" },
	})
})

test("a socket frame over 64 KB closes the connection with code 1009", async () => {
	const { student, group } = await createClassroom(server)
	const closeDetails = new Promise((resolve) =>
		student.socket.on("disconnect", (_, details) => resolve(details)),
	)
	expect((await attemptSend(student, group.id, { padding: "x".repeat(65_000) })).ok).toBe(true)
	await expect(attemptSend(student, group.id, { padding: "x".repeat(65_536) })).rejects.toThrow(
		"disconnected",
	)
	expect((await closeDetails).context.code).toBe(1_009)
})

test("a request has at most 200 codes", async () => {
	const { owner, student, groupPath } = await createClassroom(server)
	for (const path of ["/users/by-code", `${groupPath}/members`]) {
		const sendCodes = (count) =>
			sendRequest(owner, "POST", path, { codes: Array(count).fill(student.user.code) })
		expect((await sendCodes(200)).status).toBe(200)
		expect(await sendCodes(201)).toMatchObject({
			status: 400,
			body: { message: expect.stringMatching(/^body\.codes.*200/) },
		})
	}
})

test("a group has at most 1,000 members", async () => {
	const { owner, group, groupPath } = await createClassroom(server)
	async function addStudents(count) {
		const accounts = await runConcurrently(count, (index) =>
			signUp(server.context, `address ${index}`, { role: "student", displayName: "Zoe" }),
		)
		const codes = accounts.map(({ user }) => user.code)
		return sendRequest(owner, "POST", `${groupPath}/members`, { codes })
	}
	for (let count = group.memberCount; count < 1_000; count += 50)
		await addStudents(Math.min(50, 1_000 - count))
	expect(await addStudents(1)).toMatchObject({ status: 409, body: { error: "group_full" } })
	expect((await callApi(owner, "GET", groupPath)).memberCount).toBe(1_000)
})
