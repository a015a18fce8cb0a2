import { once } from "node:events"
import { connectSocket, emitEvent, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	createClassroom,
	startSuiteServer,
	upgradeToPro,
} from "@chalkpost/dev/testing/classroom"
import { HTTP_STATUS_BY_REASON } from "@chalkpost/protocol"
import fc from "fast-check"
import { afterEach, expect, test, vi } from "vitest"
import { CLIENT_EVENT_HANDLERS } from "../realtime/clientEvents"

const routes = []
const server = await startSuiteServer({
	dependencies: {
		registerPlugins: async (app) => void app.addHook("onRoute", (route) => void routes.push(route)),
	},
})
const logError = vi.spyOn(server.context.logger, "error")
afterEach(() => expect(logError.mock.calls.splice(0)).toEqual([]))

const CLIENT_ERROR_REASONS = Object.keys(HTTP_STATUS_BY_REASON).filter(
	(reason) => HTTP_STATUS_BY_REASON[reason] < 500,
)
const MALFORMED_VALUES = [
	...[
		undefined,
		null,
		true,
		-1,
		0.5,
		2 ** 31 - 1,
		2 ** 31,
		1e308,
		[],
		[null],
		["\0"],
		{ toString: 1 },
	],
	...["", "ab\0c", "ab\ud800", "\udc00ab", "x".repeat(5_000)],
	...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed: 1, numRuns: 10 }),
]
const MALFORMED_URL_VALUES = [
	"",
	"%00",
	"%",
	"%ED%A0%80",
	"-1",
	"1e3",
	"2147483647",
	"2147483648",
	"9".repeat(400),
	"..%2F",
	"1&limit=2",
]
const MALFORMED_BODIES = [
	"",
	"{",
	'{"__proto__":{"a":1}}',
	'{"sequence":1e999}',
	"[".repeat(30_000) + "]".repeat(30_000),
	Buffer.from([0x22, 0xff, 0x22]),
]

/** Returns each malformed value, alone and in place of each field of `validPayload`. */
function createMalformedPayloads(validPayload) {
	return MALFORMED_VALUES.flatMap((value) => [
		value,
		...Object.keys(validPayload).map((key) => ({ ...validPayload, [key]: value })),
	])
}

function createMalformedRequests({ method, url, schema }, validFields) {
	const fillPath = (fields) => url.replace(/:(\w+)/g, (_, name) => fields[name])
	const listKeys = (objectSchema) => Object.keys(objectSchema?.shape ?? {})
	const validPath = fillPath(validFields)
	const validBodies = (schema.body ? (schema.body.options ?? [schema.body]) : []).map((option) =>
		Object.fromEntries(
			listKeys(option).map((key) => [key, validFields[key] ?? option.shape[key].options[0]]),
		),
	)
	for (const body of validBodies) schema.body.parse(body)
	const paths = MALFORMED_URL_VALUES.flatMap((value) => [
		...listKeys(schema.params).map((key) => fillPath({ ...validFields, [key]: value })),
		...listKeys(schema.querystring).map((key) => `${validPath}?${key}=${value}`),
	])
	const bodies = [
		...(method === "GET" ? [] : MALFORMED_BODIES),
		...validBodies.flatMap(createMalformedPayloads).map((body) => JSON.stringify(body)),
	]
	const validRequest = { path: validPath, body: JSON.stringify(validBodies[0]) }
	return [
		...paths.map((path) => ({ ...validRequest, path })),
		...bodies.map((body) => ({ ...validRequest, body })),
		...["authorization", "content-type", "x-forwarded-for"].map((name) => ({
			...validRequest,
			headers: { [name]: "Bearer \xff;=" },
		})),
	]
}

async function createClassroomWithMessage() {
	const classroom = await createClassroom(server)
	await upgradeToPro(classroom.owner)
	const message = await sendMessage(classroom.owner.socket, classroom.group.id, "Hello")
	return { ...classroom, messageId: message.id }
}

test.each(routes.filter(({ method }) => method !== "HEAD"))(
	"$method $url never answers 5xx",
	async (route) => {
		const { owner, student, group, messageId } = await createClassroomWithMessage()
		const validFields = {
			...{ id: group.id, messageId, userId: student.user.id, recoveryKey: owner.recoveryKey },
			...{ code: student.user.code, codes: [student.user.code], token: "a", receipt: "a" },
			...{ displayName: "Zoë", pushEnabled: true, codeEnabled: true, muteDuration: "hour" },
			...{ name: "9B", subject: "Science", adminOnly: false, sequence: 1 },
		}
		for (const { path, body, headers } of createMalformedRequests(route, validFields)) {
			const response = await fetch(server.url + path, {
				method: route.method,
				body,
				headers: {
					authorization: `Bearer ${owner.token}`,
					...(body !== undefined && { "content-type": "application/json" }),
					...headers,
				},
			})
			const responseText = await response.text()
			const description = `${path} ${body}`.slice(0, 200)
			expect(response.status, description).toBeLessThan(500)
			if (!response.ok)
				expect(CLIENT_ERROR_REASONS, description).toContain(JSON.parse(responseText).error)
		}
	},
)

test.each(Object.keys(CLIENT_EVENT_HANDLERS))(
	"%s causes no server error, with or without a callback",
	async (eventName) => {
		const { owner, group, messageId } = await createClassroomWithMessage()
		const validPayload = {
			groupId: group.id,
			clientId: "a",
			text: "Hello",
			attachmentId: null,
			messageId,
			pinned: true,
		}
		for (const payload of [...createMalformedPayloads(validPayload), Buffer.from("a")]) {
			owner.socket.emit(eventName, payload, "not a callback")
			const { reason } = await emitEvent(owner.socket, eventName, payload)
			expect([undefined, ...CLIENT_ERROR_REASONS]).toContain(reason)
		}
		expect((await owner.socket.emitWithAck(eventName)).reason).toBe("invalid_request")
		expect((await emitEvent(owner.socket, eventName, validPayload)).ok).toBe(true)
	},
)

test("an unknown event name is refused", async () => {
	const { owner } = await createClassroom(server)
	for (const eventName of ["message:new", "error", "__proto__", "constructor", "", 1]) {
		expect(await emitEvent(owner.socket, eventName, {})).toEqual({
			ok: false,
			reason: "invalid_request",
		})
	}
})

test("a malformed handshake token is refused", async () => {
	for (const token of MALFORMED_VALUES) {
		await expect(connectSocket({ url: server.url, token })).rejects.toThrow("unauthorized")
	}
})

test.each(["9", "2[", "2{}", '2[{"toString":1}]', '2["disconnect"]', '5999999999-["a"]'])(
	"the invalid packet %s closes only its own connection",
	async (packet) => {
		const { owner, student, group } = await createClassroom(server)
		student.socket.io.engine.write(packet)
		await once(student.socket, "disconnect")
		expect((await attemptSend(owner, group.id)).ok).toBe(true)
	},
)
