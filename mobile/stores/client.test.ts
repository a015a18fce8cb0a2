import { callApi, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import {
	createTestDevice,
	launchApp,
	launchSignedInApp,
	POLL_OPTIONS,
} from "@chalkpost/dev/testing/appClient"
import {
	createChat,
	flushEvents,
	listAppFiles,
	listEntries,
	pickFile,
	restartApp,
	serializePhone,
	waitForEntries,
} from "@chalkpost/dev/testing/appScenario"
import { suspendNextCall } from "@chalkpost/dev/testing/gate"
import { startInterceptedServer } from "@chalkpost/dev/testing/interceptedServer"
import { expectFreshReplica } from "@chalkpost/dev/testing/replicaAssertions"
import { startStubServer } from "@chalkpost/dev/testing/stubServer"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { describe, expect, onTestFinished, test, vi } from "vitest"
import { ClientError } from "../helpers/clientError"

const server = await startInterceptedServer()
const SIGNED_OUT = { status: "signed_out", expiredAccount: null }
const KEYCHAIN_ERROR = new Error("The keychain is unavailable")

const waitForSignOut = (app) => waitUntil(() => app.store.getState().status === "signed_out")

/** The phone holds a cached group, a draft and a queued file whose upload never starts. */
async function createChatWithLocalData() {
	const chat = await createChat(server)
	const { session, device, groupId } = chat
	const gate = suspendNextCall(session.api, "uploadAttachment")
	session.drafts.saveDraft(groupId, { text: "Private draft", file: null })
	await session.outbox.enqueueMessage(groupId, "Private message", pickFile(device))
	await gate.entered
	return chat
}

function expectNoLocalData({ app, device }) {
	expect(app.store.getState()).toEqual(SIGNED_OUT)
	expect([...device.rows, ...device.secrets, ...listAppFiles(device)]).toEqual([])
}

describe("launch", () => {
	test("a failed token read offers sign-in and erases nothing", async () => {
		const { app, device, student } = await createChat(server)
		app.stop()
		const getSecret = vi.spyOn(device.secretStorage, "getSecret").mockRejectedValue(KEYCHAIN_ERROR)
		expect((await launchApp(device)).store.getState()).toEqual(SIGNED_OUT)

		getSecret.mockRestore()
		expect((await launchApp(device)).getSession().userId).toBe(student.user.id)
	})

	test("a token with no cache fetches everything", async () => {
		const chat = await createChat(server)
		chat.device.setNetwork(false)
		await chat.postMessage("Homework")
		chat.device.rows.clear()
		const phone = await restartApp(chat, false)
		expect(phone.session.groups.store.getState().groupsById).toEqual({})
		chat.device.setNetwork(true)

		await expectFreshReplica(phone)
	})

	test("stopping a slow start does not close the session of the next start", async () => {
		const { app, device } = await createChat(server)
		app.stop()
		const sessions = []
		app.store.subscribe(({ session }) => sessions.push(session))
		const gate = suspendNextCall(device.keyValueStorage, "getAllKeys")
		app.start()()
		onTestFinished(app.start())
		await gate.entered
		await new Promise(setImmediate)
		gate.open()
		await waitUntil(() => sessions.length === 2)

		expect(sessions.map(({ signal }) => signal.aborted)).toEqual([true, false])
	})

	test("without secure storage, sign-up and sign-out still work", async () => {
		const device = createTestDevice(server.url)
		for (const method of Object.keys(device.secretStorage)) {
			vi.spyOn(device.secretStorage, method).mockRejectedValue(KEYCHAIN_ERROR)
		}
		const app = await launchApp(device)
		await app.signUp({ role: "student", displayName: "Li Ming" })
		expect(app.store.getState()).toMatchObject({ isNewAccount: true, isPersisted: false })

		await app.signOut()
		expectNoLocalData({ app, device })
	})
})

describe("a refused token", () => {
	test.each([
		["a network error"],
		["the server's 503", 503, { error: "service_unavailable", message: "" }],
		["a proxy's 401", 401, "<h1>Unauthorized</h1>"],
		["a proxy's 404", 404, "<h1>Not Found</h1>"],
	])("%s neither signs out nor removes a group", async (_name, ...response) => {
		const { session, groupId } = await createChat(server)
		if (response.length > 0) server.replaceResponse(session, /groups/, ...response)
		else server.dropResponse(session, /groups/)
		await session.synchronizer.refreshGroup(groupId)
		await flushEvents(session)

		expect(session.groups.getGroup(groupId).isStale).toBe(true)
		expect(session.signal.aborted).toBe(false)
	})

	test("a proxy's 401 to the socket handshake shows the cache as offline", async () => {
		const chat = await createChat(server)
		chat.device.apiUrl = await startStubServer((_request, response) =>
			response.writeHead(401).end("unauthorized"),
		)
		const { session } = await restartApp(chat, true)
		await waitUntil(() => session.connection.store.getState().status === "offline")

		expect(session.signal.aborted).toBe(false)
		expect(session.groups.getGroup(chat.groupId)).toBeDefined()
	})

	test("the server's 401 deletes the cache and keeps the outbox for the next sign-in", async () => {
		const chat = await createChatWithLocalData()
		const { app, device, student } = chat
		await callApi({ url: server.url, token: chat.session.token }, "POST", "/auth/signout")
		await waitForSignOut(app)
		expect(JSON.stringify([...device.rows])).not.toContain("9B Science")

		const restartedApp = await launchApp(device)
		const { expiredAccount } = restartedApp.store.getState()
		expect(expiredAccount).toMatchObject({ user: student.user, recoveryKey: student.recoveryKey })
		const session = await restartedApp.signIn(
			student.recoveryKey.toUpperCase().replaceAll("-", " "),
		)
		await waitForEntries(session, [])

		expect(await chat.fetchTexts()).toEqual(["Private message"])
		expect(session.drafts.getDraft(chat.groupId).text).toBe("Private draft")
	})
})

describe("sign-out", () => {
	test("after A queues a message and signs out, B neither sees nor sends it", async () => {
		const chat = await createChatWithLocalData()
		await chat.app.signOut()
		const phone = await launchSignedInApp(chat.owner, chat.device)

		expect(listEntries(phone.session)).toEqual([])
		expect(serializePhone(phone)).not.toContain("Private")
		expect(listAppFiles(chat.device)).toEqual([])
		expect(JSON.stringify([...chat.device.secrets])).not.toContain(chat.student.recoveryKey)
		expect(await chat.fetchTexts()).toEqual([])
	})

	test.each([
		["the network returns", (device) => device.setNetwork(true)],
		["the app is launched again", launchApp],
	])("a failed revocation is repeated when %s", async (_name, triggerRetry) => {
		const chat = await createChatWithLocalData()
		const { session, device } = chat
		const getTokenStatus = async () =>
			(await sendRequest({ url: server.url, token: session.token }, "GET", "/me")).status
		server.replaceResponse(session, /signout/, 502, "Bad Gateway")
		await chat.app.signOut()
		await waitUntil(() => server.takeRequests(session).includes("POST /auth/signout"))
		expect(await getTokenStatus()).toBe(200)

		await triggerRetry(device)

		await expect.poll(getTokenStatus, POLL_OPTIONS).toBe(401)
		await waitUntil(() => device.secrets.size === 0)
		expectNoLocalData(chat)
	})

	test("the user stays signed in if the credentials cannot be deleted", async () => {
		const { app, device, session } = await createChat(server)
		vi.spyOn(device.secretStorage, "deleteSecret").mockRejectedValue(KEYCHAIN_ERROR)

		await expect(app.signOut()).rejects.toMatchObject({ reason: "storage_failed" })
		expect(session.signal.aborted).toBe(false)
	})
})

test("a return to the foreground reconnects although no network change was reported", async () => {
	const { session, device } = await createChat(server)
	device.setNetwork(false)
	device.setForeground(true)
	await expect.poll(() => session.connection.store.getState().status, POLL_OPTIONS).toBe("online")
})

describe("account deletion", () => {
	const UNAUTHORIZED = { reason: "unauthorized" }

	test("a 401 that overtakes the response never yields an expiredAccount", async () => {
		const chat = await createChatWithLocalData()
		const states = []
		chat.app.store.subscribe((state) => states.push(state))
		const gate = server.holdResponse(chat.session, /DELETE \/me/)
		const deletion = chat.app.deleteAccount()
		await gate.entered
		await waitUntil(() => chat.session.connection.store.getState().status !== "online")
		await expect(chat.session.api.getUser()).rejects.toMatchObject(UNAUTHORIZED)
		gate.open()
		await deletion

		expect(states).toEqual([SIGNED_OUT])
		expectNoLocalData(chat)
	})

	test.each([
		["the socket's refused reconnect", waitForSignOut],
		["a repeated request", (app) => app.deleteAccount()],
	])("after a lost response, %s completes it", async (_name, completeDeletion) => {
		const chat = await createChatWithLocalData()
		server.dropResponse(chat.session, /DELETE \/me/)
		await expect(chat.app.deleteAccount()).rejects.toMatchObject({ reason: "network" })
		await completeDeletion(chat.app)

		expectNoLocalData(chat)
	})

	test("after a failed attempt, a later 401 keeps the recovery key", async () => {
		const { app, session } = await createChat(server)
		vi.spyOn(session.api, "deleteUser").mockRejectedValue(new ClientError("timeout", "No response"))
		const getUser = vi.spyOn(session.api, "getUser")
		await expect(app.deleteAccount()).rejects.toMatchObject({ reason: "timeout" })
		await waitUntil(() => getUser.mock.settledResults.some(({ type }) => type === "fulfilled"))

		await callApi({ url: server.url, token: session.token }, "POST", "/auth/signout")
		await waitForSignOut(app)
		expect(app.store.getState().expiredAccount).toEqual(session.account.store.getState())
	})

	test("a request with a revoked token is not reported as a deletion", async () => {
		const { app, session, student } = await createChat(server)
		const gate = suspendNextCall(session.api, "deleteUser")
		const deletion = app.deleteAccount()
		await callApi(student, "POST", "/me/recovery-key")
		gate.open()

		await expect(deletion).rejects.toMatchObject(UNAUTHORIZED)
		await waitForSignOut(app)
		expect(app.store.getState().expiredAccount.user).toEqual(student.user)
	})
})
