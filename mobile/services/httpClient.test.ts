import { EventEmitter, once } from "node:events"
import { installFakeTimers } from "@chalkpost/dev/testing/fakeTime"
import { startStubServer } from "@chalkpost/dev/testing/stubServer"
import { expect, test, vi } from "vitest"
import { createHttpClient } from "./httpClient"

/** Sends a request under fake timers, and resolves once the server has received its headers. */
async function startRequest(method, options) {
	const events = new EventEmitter()
	const url = await startStubServer((request, response) =>
		events.emit("request", request, response),
	)
	installFakeTimers()
	const onProgress = (fraction) => events.emit(fraction < 1 ? "progress" : "complete")
	const completion = once(events, "complete")
	const outcome = createHttpClient(url)(method, "/", { ...options, onProgress }).catch(
		({ reason }) => reason,
	)
	const [request, response] = await once(events, "request")
	request.resume()
	return { events, response, outcome, completion }
}

test("a request without a response times out after 15 s", async () => {
	const { outcome } = await startRequest("GET")
	vi.advanceTimersByTime(15_000)

	expect(await outcome).toBe("timeout")
})

test.each([
	[14_999, "abcd"],
	[15_000, "timeout"],
])("a slow download whose longest pause is %i ms yields %s", async (finalPauseMs, expected) => {
	const { events, response, outcome } = await startRequest("GET", { responseType: "arraybuffer" })
	response.writeHead(206, { "content-length": 4 })
	for (const byte of "abc") {
		vi.advanceTimersByTime(14_000)
		response.write(byte)
		await once(events, "progress")
	}
	vi.advanceTimersByTime(finalPauseMs)
	response.end("d")

	expect(String(await outcome)).toBe(expected)
})

test.each([
	[59_000, { id: 1 }],
	[60_000, "timeout"],
])("a response %i ms after an upload's last byte yields %o", async (delayMs, expected) => {
	const data = new FormData()
	data.append("file", new Blob(["%PDF-1.7"]))
	const { response, outcome, completion } = await startRequest("POST", { data })
	await completion
	vi.advanceTimersByTime(delayMs)
	response.writeHead(200, { "content-type": "application/json" }).end('{"id":1}')

	expect(await outcome).toEqual(expected)
})

test.each([
	[200, "network"],
	[401, "service_unavailable"],
	[404, "service_unavailable"],
	[413, "file_too_large"],
	[429, "rate_limited"],
])("a proxy's HTML response with status %i yields %s", async (status, reason) => {
	const url = await startStubServer((_request, response) =>
		response.writeHead(status, { "content-type": "text/html" }).end("<h1>Proxy</h1>"),
	)
	const onUnauthorized = vi.fn()

	await expect(
		createHttpClient(url, { token: "token-1", onUnauthorized })("GET", "/me"),
	).rejects.toMatchObject({ reason })
	expect(onUnauthorized).not.toHaveBeenCalled()
})
