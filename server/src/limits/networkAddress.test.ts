import { attemptRequest } from "@chalkpost/dev/testing/outcomes"
import { startTestServer } from "@chalkpost/dev/testing/testServer"
import { expect, onTestFinished, test } from "vitest"
import { readConfig } from "../config"
import { getNetworkAddress } from "./networkAddress"

test.each([
	["192.0.2.7", "192.0.2.7"],
	["::ffff:192.0.2.7", "192.0.2.7"],
	["2001:DB8:0:1:2:3:4:5", "2001:db8:0:1::/64"],
	["2001:db8::1", "2001:db8::/64"],
	["fe80::1%eth0", "fe80::/64"],
	["not an address", "unknown"],
	[undefined, "unknown"],
])("the quota subject of %s is %s", (clientAddress, expected) => {
	expect(getNetworkAddress(clientAddress)).toBe(expected)
})

// The last value is what a proxy forwards when the client 192.0.2.1 sends its own header.
const FORWARDED_FOR_VALUES = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

test.each([
	["", ["ok", "rate_limited", "rate_limited"]],
	["198.51.100.0/24", ["ok", "rate_limited", "rate_limited"]],
	["true", ["ok", "ok", "rate_limited"]],
	["127.0.0.1", ["ok", "ok", "rate_limited"]],
])("with TRUST_PROXY=%j, one sign-up per address gives %j", async (TRUST_PROXY, expected) => {
	const { trustedProxies, rateLimits } = readConfig({ DATABASE_URL: "postgresql://", TRUST_PROXY })
	const codesIssuedPerAddress = { points: 1, windowSeconds: 3_600 }
	const server = await startTestServer({
		config: { trustedProxies, rateLimits: { ...rateLimits, codesIssuedPerAddress } },
	})
	onTestFinished(() => server.destroy())
	const body = { role: "student", displayName: "Amira Haddad" }
	const outcomes = []
	for (const value of FORWARDED_FOR_VALUES) {
		const headers = { "x-forwarded-for": value }
		outcomes.push(await attemptRequest(server, "POST", "/auth/signup", body, headers))
	}
	expect(outcomes).toEqual(expected)
})
