import { callApi, createGroup, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { runConcurrently, signUpMany, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { acquireRowLock } from "@chalkpost/dev/testing/rowLocks"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { beforeEach, expect, test, vi } from "vitest"
import { DEFAULT_RATE_LIMITS } from "../limits/rateLimits"
import { createCodeGenerator } from "./codeGenerator"

const SIGN_UP_REQUEST = { role: "student", displayName: "Kofi Mensah" }

const generateCode = vi.fn(createCodeGenerator().generateCode)
const server = await startSuiteServer({
	config: { rateLimits: DEFAULT_RATE_LIMITS },
	dependencies: { codeGenerator: { generateCode } },
})
let student

beforeEach(async () => {
	generateCode.mockReset()
	student = await signUp(server, "student", "Amira Haddad")
	generateCode.mockClear()
})

function queueCodes(...codes) {
	for (const code of codes) generateCode.mockReturnValueOnce(code)
}

async function countAccountRows() {
	const { rows } = await server.context.pool.query(
		`SELECT (SELECT count(*) FROM users) AS users, (SELECT count(*) FROM auth_tokens) AS tokens,
			(SELECT count(*) FROM member_codes) AS codes, (SELECT count(*) FROM retired_codes) AS retired`,
	)
	return rows[0]
}

test("Acceptance 2: a sign-up that draws an existing code twice receives the new code", async () => {
	queueCodes(student.user.code, student.user.code, "s7k2mq")
	expect((await signUp(server, "student", "Kofi Mensah")).user.code).toBe("s7k2mq")
	expect(await callApi(student, "GET", "/me")).toEqual(student.user)
})

test("draws that the generator rejects do not count among the 5 tries", async () => {
	const draws = ["exy69", "teven", "3vd8n"]
	generateCode.mockImplementation(createCodeGenerator(() => draws.shift()).generateCode)
	expect((await signUp(server, "student", "Kofi Mensah")).user.code).toBe("s3vd8n")
	expect(generateCode).toHaveBeenCalledOnce()
})

test.each([
	["/auth/signup", SIGN_UP_REQUEST],
	["/me/code", undefined],
])("POST %s changes nothing after 5 collisions, and succeeds after 4", async (path, body) => {
	const rowCounts = await countAccountRows()
	queueCodes(...Array(9).fill(student.user.code))
	const refusal = await sendRequest(student, "POST", path, body)
	expect(refusal).toMatchObject({ status: 503, body: { error: "code_unavailable" } })
	expect(refusal.body.message).not.toContain(student.user.code)
	expect(generateCode).toHaveBeenCalledTimes(5)
	expect(await countAccountRows()).toEqual(rowCounts)
	expect(await attemptRequest(student, "POST", path, body)).toBe("ok")
})

test("concurrent sign-ups from a generator of 8 codes never share one", async () => {
	const codes = createUnissuedCodes(8)
	// Consecutive calls draw the same code, so that concurrent inserts conflict.
	generateCode.mockImplementation(() => codes[Math.floor(generateCode.mock.calls.length / 5) % 8])
	const responses = await runConcurrently(40, () =>
		sendRequest(server, "POST", "/auth/signup", SIGN_UP_REQUEST),
	)
	const results = responses.map(({ body }) => body.user?.code ?? body.error)
	expect(results.sort()).toEqual([...Array(32).fill("code_unavailable"), ...codes])
})

test("150 sign-ups from one address all succeed", async () => {
	const students = await signUpMany(server, "student", 150)
	expect(new Set(students.map(({ user }) => user.code)).size).toBe(150)
})

test.each([
	["POST", "/me/code"],
	["DELETE", "/me"],
])(
	"a code that %s %s retires is not reissued during or after the request",
	async (method, path) => {
		const { id, code } = student.user

		async function signUpDrawingRetiredCode() {
			queueCodes(code)
			return (await signUp(server, "student", "Kofi Mensah")).user.code
		}

		// This mode blocks only the transaction's last statement, which follows the retirement.
		const lock = await acquireRowLock(server, "users", id, "KEY SHARE")
		const retirement = callApi(student, method, path)
		await lock.waitUntilBlocked(1)
		expect(await signUpDrawingRetiredCode()).not.toBe(code)
		lock.release()
		await retirement
		expect(await signUpDrawingRetiredCode()).not.toBe(code)
		const { rows } = await server.context.pool.query("SELECT code FROM retired_codes")
		expect(rows).toContainEqual({ code })
	},
)

test("a new code keeps every class and identifies the same user", async () => {
	const teacher = await signUp(server, "teacher", "Ms Okafor")
	const group = await createGroup(teacher, "9B Science", [student])
	const { code } = await callApi(student, "POST", "/me/code")
	expect(code).not.toBe(student.user.code)
	expect(await callApi(teacher, "GET", `/users/by-code/${code}`)).toHaveProperty(
		"id",
		student.user.id,
	)
	expect(await callApi(student, "GET", "/groups")).toMatchObject({ groups: [{ id: group.id }] })
})

test("an account gets exactly 3 new codes a day, also under concurrency", async () => {
	const replaceCode = () => attemptRequest(student, "POST", "/me/code")
	expect(countOccurrences(await runConcurrently(8, replaceCode))).toEqual({
		ok: 3,
		rate_limited: 5,
	})
	server.clock.offsetMs = 86_400_000
	expect(await replaceCode()).toBe("ok")
})
