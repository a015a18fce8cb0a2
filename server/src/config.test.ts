import { expect, test } from "vitest"
import { readConfig } from "./config"
import { createHttpApp } from "./http/httpApp"

const REQUIRED_SETTINGS = { DATABASE_URL: "postgresql:///chalkpost" }

test("only DATABASE_URL is required, and a blank value is unset", () => {
	expect(readConfig({ ...REQUIRED_SETTINGS, PORT: " ", REDIS_URL: "" })).toMatchObject({
		host: "127.0.0.1",
		port: 3000,
		trustedProxies: [],
		redisUrl: undefined,
	})
})

test.each([
	["DATABASE_URL", "mysql://localhost/a", "a URL such as postgresql://"],
	["PORT", "http", "an integer"],
	["PORT", "65536", "an integer"],
	["TRUST_PROXY", "2", "true, false"],
	["TRUST_PROXY", "0.0.0.0/0", "true, false"],
	["REDIS_URL", "localhost:6379", "a redis://"],
	["REDIS_URL", "redis://:100%@localhost", "a redis://"],
	["PUSH_WEBHOOK_URL", "ftp://localhost", "an http://"],
	["PUSH_WEBHOOK_URL", "https://user:100%@localhost", "an http://"],
	["LOG_LEVEL", "verbose", "info, warn"],
])("%s=%s is refused with the expected form", (name, value, expectedForm) => {
	expect(() => readConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
		`${name} is missing or invalid: set it to ${expectedForm}`,
	)
})

test.each([
	["false", "127.0.0.1"],
	["true", "10.0.0.2"],
	["127.0.0.1, 10.0.0.0/8", "198.51.100.7"],
])("TRUST_PROXY=%s takes %s as the client address", async (TRUST_PROXY, expectedAddress) => {
	const app = createHttpApp(readConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY, LOG_LEVEL: "silent" }))
	app.get("/", (request) => request.ip)
	const response = await app.inject({
		url: "/",
		headers: { "x-forwarded-for": "192.0.2.1, 198.51.100.7, 10.0.0.2" },
	})
	expect(response.body).toBe(expectedAddress)
})
