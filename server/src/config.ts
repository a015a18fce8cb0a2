import { resolve } from "node:path"
import ipaddr from "ipaddr.js"
import { z } from "zod"
import { StartupError } from "./errors"
import { DEFAULT_RATE_LIMITS, type RateLimits } from "./limits/rateLimits"

export interface ServerConfig {
	databaseUrl: string
	host: string
	port: number
	fileStorageDirectory: string
	/** Addresses and CIDR ranges whose `X-Forwarded-For` entries are trusted. */
	trustedProxies: string[] | "direct_peer"
	redisUrl?: string
	pushWebhookUrl?: string
	logLevel: "info" | "warn" | "error" | "silent"
	rateLimits: RateLimits
	/** A database connection without traffic for this long is closed, and its query fails. */
	databaseTimeoutMs: number
	/** How long running requests may continue after a shutdown begins. */
	shutdownGraceMs: number
}

const DATABASE_TIMEOUT_MS = 30_000
// Docker sends SIGKILL 10 seconds after SIGTERM.
const SHUTDOWN_GRACE_MS = 8_000

const PORT_EXPECTATION = "an integer from 0 to 65535"
export const portSchema = z.coerce
	.number(PORT_EXPECTATION)
	.refine((port) => Number.isInteger(port) && port >= 0 && port <= 65_535, PORT_EXPECTATION)

function isProxyRange(entry: string): boolean {
	// ipaddr.js parses a bare integer as an address, and Fastify throws on the prefix length 0.
	if (!/[.:]/.test(entry) || /\/0+$/.test(entry)) return false
	return ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)
}

function hasValidPercentEncoding(url: string): boolean {
	try {
		decodeURIComponent(url)
		return true
	} catch {
		return false
	}
}

function createUrlSchema(protocol: RegExp, expectation: string): z.ZodURL {
	return z
		.url({ protocol, error: expectation })
		.refine(hasValidPercentEncoding, `${expectation} with % written as %25`)
}

const trustProxySchema = z
	.string()
	.transform((value): ServerConfig["trustedProxies"] => {
		if (value === "true" || value === "1") return "direct_peer"
		if (value === "false" || value === "0") return []
		return value.split(",").map((entry) => entry.trim())
	})
	.refine(
		(proxies) => proxies === "direct_peer" || proxies.every(isProxyRange),
		"true, false, or the proxies' comma-separated addresses or CIDR ranges",
	)

const DATABASE_URL_EXPECTATION = "a URL such as postgresql://user:password@localhost:5432/chalkpost"

const environmentSchema = z.object({
	DATABASE_URL: z.string(DATABASE_URL_EXPECTATION).regex(/^postgres(ql)?:\/\//),
	HOST: z.string().default("127.0.0.1"),
	PORT: portSchema.default(3000),
	FILE_STORAGE_DIRECTORY: z.string().default("data/files"),
	TRUST_PROXY: trustProxySchema.default([]),
	REDIS_URL: createUrlSchema(/^rediss?$/, "a redis:// or rediss:// URL").optional(),
	PUSH_WEBHOOK_URL: createUrlSchema(/^https?$/, "an http:// or https:// URL").optional(),
	LOG_LEVEL: z
		.enum(["info", "warn", "error", "silent"], "info, warn, error or silent")
		.default("info"),
})

/** Parses settings by `schema`, whose error messages are noun phrases. Blank values are unset. */
export function parseEnvironment<Settings>(
	schema: z.ZodType<Settings>,
	environment: Record<string, string | undefined>,
): Settings {
	const entries = Object.entries(environment).map(([name, value]) => [
		name,
		value?.trim() || undefined,
	])
	const result = schema.safeParse(Object.fromEntries(entries))
	if (result.success) return result.data
	// Values are omitted because URLs can contain passwords.
	const problems = result.error.issues.map(
		(issue) => `${issue.path.join(".")} is missing or invalid: set it to ${issue.message}.`,
	)
	throw new StartupError(problems.join(" "))
}

export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
	const settings = parseEnvironment(environmentSchema, environment)
	return {
		databaseUrl: settings.DATABASE_URL,
		host: settings.HOST,
		port: settings.PORT,
		fileStorageDirectory: resolve(settings.FILE_STORAGE_DIRECTORY),
		trustedProxies: settings.TRUST_PROXY,
		redisUrl: settings.REDIS_URL,
		pushWebhookUrl: settings.PUSH_WEBHOOK_URL,
		logLevel: settings.LOG_LEVEL,
		rateLimits: DEFAULT_RATE_LIMITS,
		databaseTimeoutMs: DATABASE_TIMEOUT_MS,
		shutdownGraceMs: SHUTDOWN_GRACE_MS,
	}
}
