import { callApi, sendMessage, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer, takeEvents } from "@chalkpost/dev/testing/classroom"
import { attemptRequest } from "@chalkpost/dev/testing/outcomes"
import { expect, test } from "vitest"

const server = await startSuiteServer()

test.each([
	["student", /^s[2-9a-hjkmnp-z]{5}$/, "free"],
	["teacher", /^t[2-9a-hjkmnp-z]{5}$/, "standard"],
])(
	"a new %s gets a code matching %s and plan %s, whatever the request claims",
	async (role, codePattern, plan) => {
		const request = { role, displayName: "  Zoë\u202e  ", code: "s22222", plan: "pro" }
		const { user } = await callApi(server, "POST", "/auth/signup", request)
		expect(user.code).not.toBe(request.code)
		expect(user).toEqual({
			id: expect.any(String),
			code: expect.stringMatching(codePattern),
			role,
			displayName: "Zoë",
			avatarUrl: null,
			plan,
			planExpiresAt: null,
			pushEnabled: true,
			codeEnabled: true,
			createdAt: expect.any(String),
			deletedAt: null,
		})
	},
)

test.each([
	[{ role: "student", displayName: "\u200b\u200b" }, "body.displayName"],
	[{ role: "student", displayName: "a".repeat(41) }, "body.displayName"],
	[{ role: "admin", displayName: "Amira" }, "body.role"],
])("sign-up with %j is refused and names %s", async (request, parameter) => {
	expect(await sendRequest(server, "POST", "/auth/signup", request)).toMatchObject({
		status: 400,
		body: { error: "invalid_request", message: expect.stringContaining(parameter) },
	})
})

test("an update changes the name and the switches, and never the role, code or plan", async () => {
	const student = await signUp(server, "student", "Amira Haddad")
	const changes = { displayName: "李明", pushEnabled: false, codeEnabled: false }
	await callApi(student, "PATCH", "/me", {
		...changes,
		role: "teacher",
		plan: "pro",
		code: "t22222",
	})
	expect(await callApi(student, "GET", "/me")).toEqual({ ...student.user, ...changes })
})

test.each([{}, { verified: true }, { displayName: "A", pushEnabled: false }])(
	"the update %j is refused and changes nothing",
	async (changes) => {
		const teacher = await signUp(server, "teacher", "Ms Okafor")
		expect(await attemptRequest(teacher, "PATCH", "/me", changes)).toBe("invalid_request")
		expect(await callApi(teacher, "GET", "/me")).toEqual(teacher.user)
	},
)

test("a new name reaches the user's groups and their old and new messages", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	await sendMessage(student.socket, group.id, "Before")
	await callApi(student, "PATCH", "/me", { displayName: "Amira H." })
	await callApi(student, "PATCH", "/me", { displayName: "Amira H.", codeEnabled: false })
	await sendMessage(student.socket, group.id, "After")
	const renamed = { senderDisplayName: "Amira H." }
	expect(await takeEvents(owner)).toMatchObject([
		{ name: "message:new" },
		{ name: "member:changed", payload: { changeType: "updated", userIds: [] } },
		{ name: "message:new", payload: { message: renamed } },
	])
	const { messages } = await callApi(owner, "GET", `${groupPath}/messages`)
	expect(messages).toMatchObject([renamed, renamed])
})
