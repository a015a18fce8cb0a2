import { callApi, createGroup, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { runConcurrently, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { describe, expect, test } from "vitest"
import { parseAdminCommand } from "../admin/commands"
import { deleteExpiredQuotas } from "../limits/quotas"
import { DEFAULT_RATE_LIMITS } from "../limits/rateLimits"

const HOUR_MS = 3_600_000

const server = await startSuiteServer({
	config: { rateLimits: DEFAULT_RATE_LIMITS, trustedProxies: "direct_peer" },
})
const issuedCode = (await signUp(server, "student", "Amira Haddad")).user.code
let addressCount = 0

/** Returns a new `X-Forwarded-For` value in a documentation range. */
function allocateAddress() {
	return `192.0.2.${++addressCount}`
}

/** Signs up a teacher whose requests to the three routes claim to come from `address`. */
async function createLookupClient(address = allocateAddress()) {
	const account = await signUp(server, "teacher", "Ms Okafor")
	const groupPath = `/groups/${(await createGroup(account, "9B Science")).id}`
	const send = (method, path, body) =>
		sendRequest(account, method, path, body, { "x-forwarded-for": client.address })
	const client = {
		account,
		address,
		groupPath,
		lookUpOne: ([code]) => send("GET", `/users/by-code/${code}`),
		lookUpList: (codes) => send("POST", "/users/by-code", { codes }),
		addList: (codes) => send("POST", `${groupPath}/members`, { codes }),
	}
	return client
}

const ROUTES = ["lookUpOne", "lookUpList", "addList"]

/** Looks up one issued code and `missCount` unknown ones, and resolves to the status. */
async function sendMisses(client, missCount) {
	return (await client.lookUpList([issuedCode, ...createUnissuedCodes(missCount)])).status
}

/** Consumes `missCount` points of the quota of `address` through new accounts. */
async function consumeAddressQuota(address, missCount) {
	await runConcurrently(Math.ceil(missCount / 50), async (index) => {
		const client = await createLookupClient(address)
		expect(await sendMisses(client, Math.min(50, missCount - index * 50))).toBe(200)
	})
}

async function expectRemainingMisses(client, missCount) {
	expect(await sendMisses(client, missCount)).toBe(200)
	expect(await sendMisses(client, 0)).toBe(429)
}

describe("the account quota", () => {
	test("200 concurrent guesses over the three routes get exactly 50 answers", async () => {
		const client = await createLookupClient()
		const responses = await Promise.all(
			createUnissuedCodes(200).map((code, index) => client[ROUTES[index % 3]]([code])),
		)
		const statuses = responses.map(({ status }) => (status === 404 ? 200 : status))
		expect(countOccurrences(statuses)).toEqual({ 200: 50, 429: 150 })
	})

	test.each(ROUTES)("%s consumes it, and at zero refuses a valid code too", async (route) => {
		const client = await createLookupClient()
		await sendMisses(client, 49)
		expect((await client[route](createUnissuedCodes(1))).status).not.toBe(429)
		const { body, headers } = await client[route]([issuedCode])
		expect(body.error).toBe("rate_limited")
		expect(body.retryAfterSeconds).toBeCloseTo(3_600, -3)
		expect(headers.get("retry-after")).toBe(`${body.retryAfterSeconds}`)
	})

	test("valid, malformed and repeated codes consume nothing", async () => {
		const client = await createLookupClient()
		for (const route of ROUTES) await Promise.all([[issuedCode], ["s7k2m0"]].map(client[route]))
		await client.lookUpList(Array(100).fill(createUnissuedCodes(1)[0]))
		await expectRemainingMisses(client, 49)
	})

	test("a list that exceeds it adds nobody and consumes the remainder from both quotas", async () => {
		const client = await createLookupClient()
		await sendMisses(client, 20)
		expect((await client.addList([issuedCode, ...createUnissuedCodes(31)])).status).toBe(429)
		expect(await callApi(client.account, "GET", client.groupPath)).toHaveProperty("memberCount", 1)
		expect(await sendMisses(client, 0)).toBe(429)
		// An account at zero consumes nothing more from the address.
		expect(await sendMisses(client, 199)).toBe(429)
		await consumeAddressQuota(client.address, 440)
		await expectRemainingMisses(await createLookupClient(client.address), 10)
	})

	test("it renews after an hour", async () => {
		const client = await createLookupClient()
		await sendMisses(client, 50)
		server.clock.offsetMs = HOUR_MS * 0.9
		await deleteExpiredQuotas(server.context)
		expect(await sendMisses(client, 0)).toBe(429)
		server.clock.offsetMs = HOUR_MS
		await expectRemainingMisses(client, 50)
	})
})

describe("the address quota", () => {
	test("concurrent accounts get exactly 500 misses a day", async () => {
		const address = allocateAddress()
		const clients = await runConcurrently(14, () => createLookupClient(address))
		const statuses = await runConcurrently(70, (index) => sendMisses(clients[index % 14], 10))
		expect(countOccurrences(statuses)).toEqual({ 200: 50, 429: 20 })
		server.clock.offsetMs = 23 * HOUR_MS
		expect(await sendMisses(clients[0], 0)).toBe(429)
		server.clock.offsetMs = 24 * HOUR_MS
		await expectRemainingMisses(clients[0], 50)
	})

	test("at zero it refuses every route and consumes nothing from the account", async () => {
		const client = await createLookupClient()
		await consumeAddressQuota(client.address, 500)
		for (const route of ROUTES) expect((await client[route]([issuedCode])).status).toBe(429)
		// Otherwise the account's remainder would reveal how many of the refused codes exist.
		expect(await sendMisses(client, 20)).toBe(429)
		client.address = allocateAddress()
		await expectRemainingMisses(client, 50)
	})

	test("IPv6 addresses share it per /64", async () => {
		await consumeAddressQuota("2001:db8:0:1::1", 500)
		expect(await sendMisses(await createLookupClient("2001:DB8:0:1:ffff::2"), 0)).toBe(429)
		expect(await sendMisses(await createLookupClient("2001:db8:0:2::1"), 0)).toBe(200)
	})

	test("an IPv6 /48 is limited to 2,000 misses across its /64 prefixes", async () => {
		for (const subnet of [1, 2, 3, 4]) await consumeAddressQuota(`2001:db8:7:${subnet}::1`, 500)
		expect(await sendMisses(await createLookupClient("2001:db8:7:ffff::1"), 0)).toBe(429)
		expect(await sendMisses(await createLookupClient("2001:db8:8:1::1"), 0)).toBe(200)
	})

	test("verify-teacher exempts a teacher from it, but not from the account quota", async () => {
		const client = await createLookupClient()
		await consumeAddressQuota(client.address, 500)
		await parseAdminCommand(["verify-teacher", client.account.user.code])(server.context.database)
		await expectRemainingMisses(client, 50)
	})
})

test("a refusal that consumes nothing does not reveal whether a list holds an issued code", async () => {
	const client = await createLookupClient()
	await sendMisses(client, 50)
	await consumeAddressQuota(client.address, 251)
	// The address has 199 points left: the first list exceeds them, and the second does not.
	const withoutHit = await client.lookUpList(createUnissuedCodes(200))
	const withHit = await client.lookUpList([issuedCode, ...createUnissuedCodes(199)])
	const expected = { ...withHit.body, retryAfterSeconds: expect.closeTo(3_600, -3) }
	expect([withHit.body, withoutHit.body]).toEqual([expected, expected])
})

test("Retry-After names the later renewal when both quotas are at zero", async () => {
	const client = await createLookupClient()
	await sendMisses(client, 50)
	await consumeAddressQuota(client.address, 450)
	expect((await client.lookUpOne([issuedCode])).body.retryAfterSeconds).toBeCloseTo(86_400, -3)
})

test("both quotas survive a restart", async () => {
	const client = await createLookupClient()
	await sendMisses(client, 30)
	await consumeAddressQuota(client.address, 440)
	await server.restart()
	await expectRemainingMisses(client, 20)
	await expectRemainingMisses(await createLookupClient(client.address), 10)
})
