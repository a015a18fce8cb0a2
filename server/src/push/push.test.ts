import { once } from "node:events"
import { createServer } from "node:http"
import { json } from "node:stream/consumers"
import { callApi, sendMessage, signUp } from "@chalkpost/dev/server/scriptedClient"
import {
	createClassroom,
	runConcurrently,
	signInAgain,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { startProductionProcess } from "@chalkpost/dev/testing/productionProcess"
import { describe, expect, onTestFinished, test } from "vitest"
import { notifyMembers } from "./actions"

const server = await startSuiteServer()

async function registerPushToken(account, token = crypto.randomUUID()) {
	const request = { token, platform: "android" }
	await callApi(account, "PUT", "/me/push-token", request)
	return request
}

/** Resolves to the tokens that a message from the owner is pushed to. */
async function listNotifiedTokens({ owner, group }) {
	await notifyMembers(server.context, group.id, group.name, owner.user.id)
	return server.pushSender.notifications.splice(0).flatMap(({ tokens }) => tokens)
}

describe("recipients", () => {
	test("are every device of the other members", async () => {
		const classroom = await createClassroom(server)
		const { owner, student, teacher } = classroom
		const outsider = await signUp(server, "student", "Zoë Park")
		await Promise.all([owner, outsider].map((account) => registerPushToken(account)))
		const devices = [teacher, student, await signInAgain(student)]
		const expected = await Promise.all(devices.map((device) => registerPushToken(device)))
		expect(new Set(await listNotifiedTokens(classroom))).toEqual(new Set(expected))
	})

	test("are at most the 10 latest devices of an account", async () => {
		const classroom = await createClassroom(server)
		const tokens = []
		for (let index = 0; index < 12; index++) {
			server.clock.offsetMs += 1_000
			tokens.push(await registerPushToken(await signInAgain(classroom.student)))
		}
		expect(new Set(await listNotifiedTokens(classroom))).toEqual(new Set(tokens.slice(2)))
	})

	test.each(
		Object.entries({
			"turning notifications off": (student) =>
				callApi(student, "PATCH", "/me", { pushEnabled: false }),
			"sign-out": (student) => callApi(student, "POST", "/auth/signout"),
			"a new key on another device": async (student) =>
				callApi(await signInAgain(student), "POST", "/me/recovery-key"),
			"account deletion": (student) => callApi(student, "DELETE", "/me"),
			leaving: (student, groupPath) =>
				callApi(student, "DELETE", `${groupPath}/members/${student.user.id}`),
		}),
	)("exclude a token after %s", async (_description, applyChange) => {
		const classroom = await createClassroom(server)
		const pushToken = await registerPushToken(classroom.student)
		expect(await listNotifiedTokens(classroom)).toEqual([pushToken])
		await applyChange(classroom.student, classroom.groupPath)
		expect(await listNotifiedTokens(classroom)).toEqual([])
	})
})

test("registering a push token again moves it, and replaces that auth token's previous one", async () => {
	const [previous, next] = await runConcurrently(2, () => createClassroom(server))
	const pushToken = await registerPushToken(previous.student)
	await registerPushToken(next.student)
	await runConcurrently(2, () => registerPushToken(next.student, pushToken.token))
	expect(await listNotifiedTokens(previous)).toEqual([])
	// A sign-out that was queued offline can arrive after the next user's registration.
	await callApi(previous.student, "POST", "/auth/signout")
	expect(await listNotifiedTokens(next)).toEqual([pushToken])
})

test("production posts to PUSH_WEBHOOK_URL off the send path, and survives its failures", async () => {
	const webhook = createServer().listen(0, "127.0.0.1")
	await once(webhook, "listening")
	onTestFinished(() => webhook.close().closeAllConnections())
	const production = await startProductionProcess(server, {
		PUSH_WEBHOOK_URL: `http://relay:p%40ssword@127.0.0.1:${webhook.address().port}/push?key=webhook-key`,
	})
	const { owner, student, group } = await createClassroom(production)
	const pushToken = await registerPushToken(student)

	for (const respond of [
		(response) => response.writeHead(500).end(),
		(response) => response.writeHead(307, { location: "/redirected" }).end(),
		(response) => response.destroy(),
		(response) => response.writeHead(204).end(),
	]) {
		// The send is acknowledged while the webhook has not yet responded.
		const [[request, response]] = await Promise.all([
			once(webhook, "request"),
			sendMessage(owner.socket, group.id, "Private text"),
		])
		expect(request).toMatchObject({ method: "POST", url: "/push?key=webhook-key" })
		expect(request.headers).toMatchObject({
			"content-type": "application/json",
			authorization: `Basic ${btoa("relay:p@ssword")}`,
		})
		expect(await json(request)).toEqual({
			groupId: group.id,
			groupName: group.name,
			tokens: [pushToken],
		})
		respond(response)
	}
	expect(await takeEvents(student)).toHaveLength(4)
	const listLoggedFailures = () => production.getOutput().match(/Push notification failed/g)
	await expect.poll(listLoggedFailures, { timeout: 30_000 }).toHaveLength(3)
	expect(production.getOutput()).not.toMatch(/ssword|webhook-key/)
})
