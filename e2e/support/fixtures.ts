import type { Account } from "@chalkpost/dev/server/scriptedClient"
import {
	startTestServer,
	type TestServer,
	type TestServerOptions,
} from "@chalkpost/dev/testing/testServer"
import {
	test as baseTest,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from "@playwright/test"
import { signIn } from "./flows"

// Chromium itself logs every refused or failed request.
const NETWORK_LOG_PATTERN =
	/^Failed to load resource|^WebSocket connection to|socket\.io.*CORS policy/

interface Fixtures {
	serverOptions: TestServerOptions
	server: TestServer
	/** Opens the app on a new device, signed in as `account` if it is given. */
	openApp: (
		account?: Account,
		options?: BrowserContextOptions & { installClock?: boolean },
	) => Promise<Page>
}

/** Each test has its own server and database, and fails on console output or a foreign request. */
export const test = baseTest.extend<Fixtures>({
	serverOptions: [{}, { option: true }],

	async server({ serverOptions }, provideFixture) {
		const server = await startTestServer(serverOptions)
		await provideFixture(server)
		await server.destroy()
	},

	async openApp({ browser, server }, provideFixture) {
		const appUrl = process.env.CHALKPOST_APP_URL!
		const allowedHosts = [appUrl, server.url].map((url) => new URL(url).host)
		const contexts: BrowserContext[] = []
		const problems: string[] = []

		function checkHost(url: string) {
			if (/^(http|ws)/.test(url) && !allowedHosts.includes(new URL(url).host))
				problems.push(`request to ${url}`)
		}

		await provideFixture(async (account, { installClock, ...options } = {}) => {
			const context = await browser.newContext(options)
			contexts.push(context)
			if (installClock) await context.clock.install()
			await context.addInitScript(`globalThis.chalkpostApiUrl = "${server.url}"`)
			context.on("request", (request) => checkHost(request.url()))
			context.on("weberror", (error) => problems.push(String(error.error().stack)))
			context.on("console", (message) => {
				if (!NETWORK_LOG_PATTERN.test(message.text())) problems.push(`console: ${message.text()}`)
			})
			const page = await context.newPage()
			page.on("websocket", (socket) => checkHost(socket.url()))
			await page.goto(appUrl)
			if (account) await signIn(page, account.recoveryKey)
			return page
		})
		await Promise.all(contexts.map((context) => context.close()))
		expect(problems).toEqual([])
	},
})
