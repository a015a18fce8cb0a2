import type { Page, Request } from "@playwright/test"

const REQUEST_TIMEOUT_MS = 15_000

/** Returns an array that receives every later request whose URL contains `path`. */
export function recordRequests(page: Page, path: string) {
	const requests: Request[] = []
	page.on("request", (request) => {
		if (request.url().includes(path)) requests.push(request)
	})
	return requests
}

/** Suspends the next request to `path` before it reaches the server. */
export async function suspendRequest(page: Page, path: string) {
	let markStarted, markResumed
	let isIntercepted = false
	const started = new Promise<Request>((resolve) => (markStarted = resolve))
	const resumed = new Promise((resolve) => (markResumed = resolve))
	await page.route(`**${path}`, async (route) => {
		if (!isIntercepted) {
			isIntercepted = true
			markStarted(route.request())
			await resumed
		}
		await route.fallback()
	})
	return {
		/** Resolves when the page has received the response. */
		async resume() {
			markResumed()
			const response = await (await started).response()
			await response!.finished()
		},
		/** Advances the page's clock past the request's timeout. Requires `installClock`. */
		async expire() {
			await started
			await page.clock.fastForward(REQUEST_TIMEOUT_MS)
		},
	}
}

/** The server applies the next request to `path`, but the page gets a network error. */
export async function dropResponse(page: Page, path: string) {
	let isIntercepted = false
	await page.route(`**${path}`, async (route) => {
		if (isIntercepted) return route.fallback()
		isIntercepted = true
		await route.fetch()
		await route.abort()
	})
}

/** Stops the page's timers until `page.clock.resume()`, so that a transient state can be checked. */
export async function pauseClock(page: Page) {
	// `pauseAt` rejects a past time, so the time is fixed first.
	const currentTime = await page.evaluate(() => Date.now())
	await page.clock.setFixedTime(currentTime)
	await page.clock.pauseAt(currentTime)
	await page.clock.setSystemTime(currentTime)
}
