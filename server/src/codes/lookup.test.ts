import { callApi, createGroup, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { signUpMany, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { attemptRequest } from "@chalkpost/dev/testing/outcomes"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { expect, test } from "vitest"

const server = await startSuiteServer()
const teacher = await signUp(server, "teacher", "Ms Okafor")
const student = await signUp(server, "student", "Amira Haddad")
const group = await createGroup(teacher, "9B Science")
const { code } = student.user
const [unknownCode] = createUnissuedCodes(1)
const expectedPreview = { id: student.user.id, displayName: "Amira Haddad", role: "student" }

function createLookupRequests(rawCode) {
	return [
		["GET", `/users/by-code/${encodeURIComponent(rawCode)}`],
		["POST", "/users/by-code", { codes: [rawCode] }],
		["POST", `/groups/${group.id}/members`, { codes: [rawCode] }],
	]
}

test("a preview is the id, name and role, for any spelling of the code", async () => {
	for (const rawCode of [code, `\u200b${code.toUpperCase()}\u00a0`, code.replace(/^.../, "$&-")]) {
		expect(await callApi(teacher, ...createLookupRequests(rawCode)[0])).toEqual(expectedPreview)
	}
})

test("a list is answered once per distinct code, in order", async () => {
	const codes = [unknownCode, code.toUpperCase(), ` ${code}`, unknownCode]
	expect((await callApi(teacher, "POST", "/users/by-code", { codes })).results).toEqual([
		{ code: unknownCode, user: null },
		{ code, user: expectedPreview },
	])
})

test("every route refuses a malformed code and a user id", async () => {
	const rawCodes = ["s7k2m0", "57k2mq", `${code}q`, code.slice(0, 5), student.user.id]
	for (const request of rawCodes.flatMap(createLookupRequests)) {
		expect(await attemptRequest(teacher, ...request)).toBe("invalid_request")
	}
})

test.each([
	[0, /body\.codes.*1/],
	[201, /body\.codes.*200/],
])("a list of %i codes is refused with the limit", async (count, expectedMessage) => {
	const codes = createUnissuedCodes(count)
	const { body } = await sendRequest(teacher, "POST", "/users/by-code", { codes })
	expect(body).toEqual({
		error: "invalid_request",
		message: expect.stringMatching(expectedMessage),
	})
})

test("a student is refused alike for an issued and an unknown code", async () => {
	const requests = [teacher.user.code, unknownCode].flatMap((rawCode) =>
		createLookupRequests(rawCode).slice(0, 2),
	)
	for (const request of requests)
		expect(await attemptRequest(student, ...request)).toBe("forbidden")
})

test("retired, disabled and unknown codes get byte-identical answers on every route", async () => {
	async function fetchRawResponse(requestedCode, [method, path, body]) {
		const response = await fetch(server.url + path, {
			method,
			headers: { authorization: `Bearer ${teacher.token}`, "content-type": "application/json" },
			body: JSON.stringify(body),
		})
		const headers = [...response.headers].filter(([name]) => name !== "date")
		// A list result echoes the requested code.
		const text = (await response.text()).replace(requestedCode, unknownCode)
		return { status: response.status, headers, text }
	}

	const accounts = await signUpMany(server, "student", 3)
	await callApi(accounts[0], "POST", "/me/code")
	await callApi(accounts[1], "DELETE", "/me")
	await callApi(accounts[2], "PATCH", "/me", { codeEnabled: false })
	const [expected, ...answers] = await Promise.all(
		[unknownCode, ...accounts.map(({ user }) => user.code)].map((value) =>
			Promise.all(createLookupRequests(value).map((request) => fetchRawResponse(value, request))),
		),
	)
	expect(expected.map(({ status }) => status)).toEqual([404, 200, 200])
	expect(answers).toEqual([expected, expected, expected])
})

test("a disabled code works again once it is enabled", async () => {
	await callApi(student, "PATCH", "/me", { codeEnabled: false })
	await callApi(student, "PATCH", "/me", { codeEnabled: true })
	expect(await callApi(teacher, "GET", `/users/by-code/${code}`)).toEqual(expectedPreview)
})
