import { randomUUID } from "node:crypto"
import { FAKE_RECEIPT_PREFIX } from "@chalkpost/dev/fakeReceipts"
import {
	callApi,
	connectSocket,
	createGroup,
	emitEvent,
	sendRequest,
	signUp,
} from "@chalkpost/dev/server/scriptedClient"
import { startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { getOutcome } from "@chalkpost/dev/testing/outcomes"
import {
	createImageForm,
	createPermissionScenario,
} from "@chalkpost/dev/testing/permissionScenario"
import { expect, test } from "vitest"
import { CLIENT_EVENT_HANDLERS } from "./realtime/clientEvents"

/** Actors run in key order, so the least privileged act before a success changes the group. */
function defineRule(owner, coAdmin, member, muted, nonMember, missingToken = "unauthorized") {
	return { missingToken, outsider: nonMember, removed: nonMember, muted, member, coAdmin, owner }
}

const PUBLIC = defineRule("ok", "ok", "ok", "ok", "ok", "ok")
const SIGNED_IN = defineRule("ok", "ok", "ok", "ok", "ok")
const TEACHERS = defineRule("ok", "ok", "forbidden", "forbidden", "ok")
const MEMBERS = defineRule("ok", "ok", "ok", "ok", "not_found")
const SENDERS = defineRule("ok", "ok", "ok", "muted", "not_found")
const LOCKED_SENDERS = defineRule("ok", "ok", "admin_only", "admin_only", "not_found")
const ADMINS = defineRule("ok", "ok", "forbidden", "forbidden", "not_found")
const OWNER = defineRule("ok", "forbidden", "forbidden", "forbidden", "not_found")

const IMAGE_FORM = await createImageForm()
const registeredRoutes = []
const server = await startSuiteServer({
	dependencies: {
		async registerPlugins(app) {
			// Fastify derives a HEAD route with the same hooks and handler from each GET route.
			app.addHook("onRoute", ({ method, url }) => {
				registeredRoutes.push(`${method === "HEAD" ? "GET" : method} ${url}`)
			})
		},
	},
})
const stranger = await signUp(server, "student", "Zoë Park")
const CODES = { codes: [stranger.user.code] }

const createSendPayload = (ids) => ({ groupId: ids.group, clientId: randomUUID(), text: "Hello" })
const createPinPayload = (ids) => ({ groupId: ids.group, messageId: ids.message, pinned: true })
const createJoinPayload = (ids) => ({ groupId: ids.group })
const lockGroup = ({ actors, ids }) =>
	callApi(actors.owner, "PATCH", `/groups/${ids.group}`, { adminOnly: true })
const restoreTarget = ({ ids }) =>
	server.context.pool.query("UPDATE memberships SET removed = false WHERE user_id = $1", [ids.user])

// Columns: route or client event, rule, body or a function of the scenario's ids, options.
const TABLE = [
	["GET /health", PUBLIC],
	["POST /auth/signup", PUBLIC, { role: "student", displayName: "Mia Chen" }],
	["POST /auth/signin", PUBLIC, { recoveryKey: stranger.recoveryKey }],
	["POST /auth/signout", SIGNED_IN],
	["GET /me", SIGNED_IN],
	["PATCH /me", SIGNED_IN, { displayName: "Renamed" }],
	["DELETE /me", SIGNED_IN],
	["GET /me/deletion-preview", SIGNED_IN],
	["POST /me/code", SIGNED_IN],
	["POST /me/recovery-key", SIGNED_IN],
	["PUT /me/avatar", SIGNED_IN, IMAGE_FORM],
	["DELETE /me/avatar", SIGNED_IN],
	["PUT /me/push-token", SIGNED_IN, { token: "device", platform: "ios" }],
	["GET /plans", SIGNED_IN],
	["POST /me/plan", TEACHERS, () => ({ receipt: FAKE_RECEIPT_PREFIX + randomUUID() })],
	["GET /users/by-code/:code", TEACHERS],
	["POST /users/by-code", TEACHERS, CODES],
	["GET /groups", SIGNED_IN],
	["POST /groups", TEACHERS, { name: "9B Maths" }],
	["GET /groups/:id", MEMBERS],
	["PATCH /groups/:id", ADMINS, { name: "Renamed" }, { variant: "name" }],
	["PATCH /groups/:id", ADMINS, { adminOnly: true }, { variant: "adminOnly" }],
	["DELETE /groups/:id", OWNER],
	["PUT /groups/:id/icon", ADMINS, IMAGE_FORM],
	["DELETE /groups/:id/icon", ADMINS],
	["PUT /groups/:id/read", MEMBERS, { sequence: 1 }],
	["DELETE /groups/:id/added-by", MEMBERS],
	["POST /groups/:id/members", ADMINS, CODES],
	["PATCH /groups/:id/members/:userId", ADMINS, { muteDuration: "hour" }, { variant: "mute" }],
	["PATCH /groups/:id/members/:userId", OWNER, { role: "admin" }, { variant: "role" }],
	[
		"PATCH /groups/:id/members/:userId",
		{ ...OWNER, owner: "forbidden" },
		{ muteDuration: null },
		{ variant: "own mute", targetsActor: true },
	],
	["DELETE /groups/:id/members/:userId", ADMINS, undefined, { prepare: restoreTarget }],
	[
		"DELETE /groups/:id/members/:userId",
		{ ...MEMBERS, owner: "forbidden" },
		undefined,
		{ variant: "leaving", targetsActor: true },
	],
	["GET /groups/:id/messages", MEMBERS],
	["DELETE /groups/:id/messages/:messageId", ADMINS],
	["POST /groups/:id/files", SENDERS, IMAGE_FORM],
	["POST /groups/:id/files", LOCKED_SENDERS, IMAGE_FORM, { variant: "locked", prepare: lockGroup }],
	["GET /files/:id", MEMBERS],
	["GET /files/:id", MEMBERS, undefined, { variant: "avatar", file: "avatar" }],
	["GET /files/:id", MEMBERS, undefined, { variant: "icon", file: "icon" }],
	["GET /files/:id/thumbnail", MEMBERS],
	["message:send", SENDERS, createSendPayload],
	["message:send", LOCKED_SENDERS, createSendPayload, { variant: "locked", prepare: lockGroup }],
	["pin:set", ADMINS, createPinPayload],
	["group:join", MEMBERS, createJoinPayload],
].map(([operation, rule, body, options]) => ({ operation, rule, body, ...options }))

/** Resolves to the refusal's body, or to `{ error: "ok" }` for a success. */
async function performOperation(row, actor, ids) {
	const { operation, file = "attachment", targetsActor } = row
	const body = typeof row.body === "function" ? row.body(ids) : row.body
	if (operation in CLIENT_EVENT_HANDLERS) {
		try {
			const socket = actor.socket ?? (await connectSocket(actor))
			return { error: getOutcome(await emitEvent(socket, operation, body)) }
		} catch (connectionError) {
			return { error: connectionError.message }
		}
	}
	const [method, path] = operation
		.replace("/groups/:id", `/groups/${ids.group}`)
		.replace("/files/:id", `/files/${ids[file]}`)
		.replace(":userId", (targetsActor && actor.user?.id) || ids.user)
		.replace(":messageId", ids.message)
		.replace(":code", stranger.user.code)
		.split(" ")
	const response = await sendRequest(actor, method, path, body)
	return response.status < 300 ? { error: "ok" } : response.body
}

/** Every change to a group raises its revision. */
async function readRevisions() {
	return (await server.context.pool.query("SELECT id, revision FROM groups ORDER BY id")).rows
}

test("the table lists every registered route and client event", () => {
	expect(new Set(TABLE.map(({ operation }) => operation))).toEqual(
		new Set([...registeredRoutes, ...Object.keys(CLIENT_EVENT_HANDLERS)]),
	)
})

test.each(TABLE.map((row) => [row.operation, row.variant ?? "", row]))(
	"%s %s",
	async (_operation, _variant, row) => {
		const scenario = await createPermissionScenario(server)
		const outcomes = {}
		for (const actorName of Object.keys(row.rule)) {
			await row.prepare?.(scenario)
			const revisions = await readRevisions()
			const actor = scenario.actors[actorName] ?? { url: server.url }
			const { error } = await performOperation(row, actor, scenario.ids)
			if (error !== "ok") expect(await readRevisions()).toEqual(revisions)
			outcomes[actorName] = error
		}
		expect(outcomes).toEqual(row.rule)
	},
)

test("a non-member cannot distinguish existing ids from unknown ones", async () => {
	const { actors, ids } = await createPermissionScenario(server)
	const unknownIds = Object.fromEntries(Object.keys(ids).map((name) => [name, randomUUID()]))
	for (const row of TABLE.filter(({ rule }) => rule.outsider === "not_found")) {
		const expected = await performOperation(row, actors.outsider, unknownIds)
		expect(await performOperation(row, actors.outsider, ids)).toEqual(expected)
		expect(await performOperation(row, actors.removed, ids)).toEqual(expected)
	}
})

test.each(["owner", "outsider"])(
	"the %s cannot use the group's ids in another group that they own",
	async (actorName) => {
		const { actors, ids } = await createPermissionScenario(server)
		const otherGroup = await createGroup(actors[actorName], "9B Maths")
		const upload = await callApi(actors.owner, "POST", `/groups/${ids.group}/files`, IMAGE_FORM)
		const mixedIds = { ...ids, group: otherGroup.id }
		const rows = [
			...TABLE.filter(
				(row) => /:userId|:messageId|pin:set/.test(row.operation) && !row.targetsActor,
			),
			{
				operation: "message:send",
				body: { ...createSendPayload(mixedIds), attachmentId: upload.id },
			},
		]
		const revisions = await readRevisions()
		for (const row of rows) {
			const { error } = await performOperation(row, actors[actorName], mixedIds)
			expect(error, row.operation).toBe("not_found")
		}
		expect(await readRevisions()).toEqual(revisions)
	},
)
