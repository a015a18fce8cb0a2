import { callApi, sendMessage, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, sendMessages, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { expect, test } from "vitest"

const server = await startSuiteServer()

async function createHistory(messageCount) {
	const classroom = await createClassroom(server)
	const { owner, student, group, groupPath } = classroom
	return {
		...classroom,
		messages: await sendMessages(student, group.id, messageCount),
		fetchPage: async (query) =>
			(await sendRequest(owner, "GET", `${groupPath}/messages?${query}`)).body,
	}
}

test("the newest page holds 200 messages, and before returns the older ones", async () => {
	const { messages, fetchPage } = await createHistory(204)
	const revision = messages.at(-1).sequence
	for (const [query, expected, hasMore] of [
		["", messages.slice(4), true],
		[`before=${messages[4].sequence}&limit=2`, messages.slice(2, 4), true],
		[`before=${messages[2].sequence}&limit=2`, messages.slice(0, 2), false],
		[`before=${messages[0].sequence}`, [], false],
	]) {
		expect(await fetchPage(query)).toEqual({ messages: expected, revision, hasMore })
	}
})

test("after returns created and deleted messages once each, with the next cursor", async () => {
	const { owner, groupPath, messages, fetchPage } = await createHistory(4)
	await callApi(owner, "DELETE", `${groupPath}/messages/${messages[0].id}`)
	const { revision } = await callApi(owner, "PATCH", groupPath, { adminOnly: true })

	const firstPage = await fetchPage(`after=${messages[0].sequence}&limit=2`)
	expect(firstPage).toMatchObject({ messages: messages.slice(1, 3), hasMore: true })
	expect(await fetchPage(`after=${firstPage.revision}&limit=2`)).toEqual({
		messages: [{ ...messages[0], deleted: true, text: null }, messages[3]],
		revision,
		hasMore: false,
	})
	expect(await fetchPage(`after=${revision}`)).toEqual({ messages: [], revision, hasMore: false })
})

test("a page exceeds its limit rather than split a revision", async () => {
	const { owner, student, group, messages, fetchPage } = await createHistory(5)
	// Account deletion changes all five messages in one revision.
	await callApi(student, "DELETE", "/me")
	const laterMessage = await sendMessage(owner.socket, group.id, "Later")

	const page = await fetchPage(`after=${messages.at(-1).sequence}&limit=2`)
	expect(page).toMatchObject({ messages: messages.map(({ id }) => ({ id })), hasMore: true })
	expect(await fetchPage(`after=${page.revision}&limit=2`)).toMatchObject({
		messages: [laterMessage],
		hasMore: false,
	})
})

test("catch-up during concurrent sends misses and repeats nothing", async () => {
	const { student, group, fetchPage } = await createHistory(0)
	const messageCount = 60

	async function collectPages(after) {
		if (after === group.revision + messageCount) return []
		const page = await fetchPage(`after=${after}&limit=7`)
		return [...page.messages, ...(await collectPages(page.revision))]
	}

	async function sendInBatches() {
		const sent = []
		while (sent.length < messageCount) sent.push(...(await sendMessages(student, group.id, 3)))
		return sent
	}

	const [received, sent] = await Promise.all([collectPages(group.revision), sendInBatches()])
	expect(received).toEqual(sent)
})

test("an invalid query is refused", async () => {
	const { fetchPage } = await createHistory(0)
	for (const query of [
		"limit=0",
		"limit=201",
		"after=",
		"after=-1",
		"before=2147483648",
		"before=2&after=1",
	]) {
		expect(await fetchPage(query)).toHaveProperty("error", "invalid_request")
	}
})
