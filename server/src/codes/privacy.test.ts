import { callApi, emitEvent, sendMessage, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import {
	createClassroom,
	signInAgain,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest } from "@chalkpost/dev/testing/outcomes"
import { startProductionProcess } from "@chalkpost/dev/testing/productionProcess"
import { expect, test } from "vitest"

const server = await startSuiteServer()

function findSecrets(text, accounts) {
	return accounts
		.flatMap(({ user, token, recoveryKey }) => [user.code, token, recoveryKey])
		.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()))
}

/** Sends requests that hold the student's code and are refused at each stage of the server. */
async function collectErrors({ owner, student, classmate, groupPath }) {
	const { code } = student.user
	const responses = await Promise.all([
		sendRequest({ url: owner.url }, "GET", `/users/by-code/${code}`),
		sendRequest(classmate, "GET", `/users/by-code/${code}`),
		sendRequest(classmate, "POST", `${groupPath}/members`, { codes: [code] }),
		sendRequest(owner, "GET", `/users/by-code/${code}0`),
		sendRequest(owner, "GET", `/users/by-code/${code}%`),
		sendRequest(owner, "GET", `/users/by-code/${code.repeat(30)}`),
		sendRequest(owner, "GET", `/users/by-code/${code}/avatar?code=${code}`),
		sendRequest(owner, "DELETE", `/users/by-code/${code}`),
		sendRequest(owner, "DELETE", `${groupPath}/members/${code}`),
		sendRequest(owner, "POST", "/users/by-code", { codes: [code, `${code}q`] }),
		sendRequest(owner, "POST", "/users/by-code", { codes: code }),
		sendRequest(owner, "POST", "/auth/signin", { recoveryKey: code }),
	])
	for (const { body } of responses) expect(body).toHaveProperty("error")
	return responses.map(({ body }) => body)
}

test("no member list, message, event, preview or error contains a code", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, student, classmate, group, groupPath } = classroom
	const accounts = [owner, teacher, student, classmate]
	const memberPath = `${groupPath}/members/${student.user.id}`
	const message = await sendMessage(student.socket, group.id, "Hello")
	await emitEvent(owner.socket, "pin:set", {
		groupId: group.id,
		messageId: message.id,
		pinned: true,
	})
	await callApi(owner, "DELETE", memberPath)
	await callApi(owner, "POST", `${groupPath}/members`, { codes: [student.user.code] })

	const outputs = [
		await callApi(owner, "GET", `/users/by-code/${student.user.code}`),
		await callApi(owner, "PATCH", memberPath, { muteDuration: "indefinite" }),
		await collectErrors(classroom),
	]
	for (const account of accounts) {
		for (const path of ["/groups", groupPath, `${groupPath}/messages`, "/me/deletion-preview"]) {
			outputs.push(await callApi(account, "GET", path))
		}
		const events = await takeEvents(account)
		expect(events).toHaveLength(5)
		outputs.push(events)
	}
	expect(findSecrets(JSON.stringify(outputs), accounts)).toEqual([])
})

test("no production log line contains a code, token or recovery key", async () => {
	const production = await startProductionProcess(server)
	const classroom = await createClassroom(production)
	const { owner, student, classmate } = classroom
	await callApi(owner, "GET", `/users/by-code/${student.user.code}`)
	await signInAgain(student)
	await collectErrors(classroom)
	// PostgreSQL's error for a violated constraint quotes the whole row, with its code.
	await server.context.pool.query("ALTER TABLE users ADD CHECK (push_enabled)")
	expect(await attemptRequest(student, "PATCH", "/me", { pushEnabled: false })).toBe(
		"internal_error",
	)

	await production.stop()
	const log = production.getOutput()
	expect(log).toContain("/users/by-code/:code")
	expect(log).toContain("violates check constraint")
	expect(findSecrets(log, [owner, student, classmate])).toEqual([])
})
