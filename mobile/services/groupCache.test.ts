import { randomUUID } from "node:crypto"
import { createTestDevice } from "@chalkpost/dev/testing/appClient"
import { PLAN_LIMITS } from "@chalkpost/protocol"
import { expect, test, vi } from "vitest"
import { createGroupCache } from "./groupCache"
import { createUserStorage } from "./userStorage"

const GROUP_ID = randomUUID()
const TIMESTAMP = "2027-01-07T08:00:00.000Z"
const KEY_PREFIX = `chalkpost:v1:user-1:cache:${GROUP_ID}:`
const DETAIL = {
	members: [],
	pinnedMessages: [],
	planLimits: PLAN_LIMITS.standard,
	addedByDisplayName: null,
}
const MESSAGES = Array.from({ length: 500 }, (_, index) => ({
	sequence: index + 1,
	text: `Text ${index + 1}`,
}))

function createGroupState(revision) {
	const summary = {
		id: GROUP_ID,
		name: "9B Science",
		subject: null,
		iconUrl: null,
		ownerId: GROUP_ID,
		adminOnly: false,
		pinnedMessageIds: [],
		memberCount: 2,
		createdAt: TIMESTAMP,
		revision,
		latestMessage: null,
		role: "member",
		mutedUntil: null,
		joinedAt: TIMESTAMP,
		lastReadSequence: 0,
		unreadMessageCount: 0,
	}
	const timeline = { messages: MESSAGES.slice(0, revision), cursor: revision, hasOlder: false }
	return { summary, detail: DETAIL, timeline, isStale: false, isReadPending: false }
}

async function createCache(messageCount) {
	const { keyValueStorage, rows } = createTestDevice("")
	const storage = createUserStorage(keyValueStorage, "user-1", new AbortController().signal)
	const cache = createGroupCache(storage)
	// Storage operations run in call order, so a read follows every earlier write.
	const flushWrites = () => storage.readSection("drafts")

	async function saveGroup(group) {
		cache.saveGroup(GROUP_ID, group)
		await flushWrites()
	}

	async function reloadGroup() {
		const groups = await createGroupCache(storage).loadGroups()
		await flushWrites()
		return groups[GROUP_ID]
	}

	await saveGroup(createGroupState(messageCount))
	return { keyValueStorage, rows, storage, saveGroup, reloadGroup }
}

test("only the chunks of the last 200 messages are kept", async () => {
	const { rows, saveGroup, reloadGroup } = await createCache(150)
	expect(await reloadGroup()).toEqual(createGroupState(150))
	await saveGroup(createGroupState(499))

	expect((await reloadGroup()).timeline).toEqual({
		messages: MESSAGES.slice(299, 499),
		cursor: 499,
		hasOlder: true,
	})
	expect([...rows.values()].join().match(/Text/g)).toHaveLength(200)
})

test("a new message rewrites only its own chunk and the group row", async () => {
	const { keyValueStorage, saveGroup } = await createCache(310)
	const multiSet = vi.spyOn(keyValueStorage, "multiSet")
	await saveGroup(createGroupState(311))

	expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([
		`${KEY_PREFIX}messages:12`,
		`${KEY_PREFIX}group`,
	])
})

test("a failed write evicts the cache, never the outbox or the drafts", async () => {
	const { keyValueStorage, rows, storage, saveGroup, reloadGroup } = await createCache(60)
	await storage.writeRows("outbox", [["client-1", "First"]])
	await storage.writeRows("drafts", [[GROUP_ID, "Draft"]])
	vi.spyOn(keyValueStorage, "multiSet").mockRejectedValueOnce(new Error("SQLITE_FULL"))
	await storage.writeRows("outbox", [["client-2", "Second"]])
	expect([...rows.values()]).toEqual(['"First"', '"Draft"', '"Second"'])

	await saveGroup(createGroupState(61))
	expect(await reloadGroup()).toEqual(createGroupState(61))
})

test("a cache write that survives only in part is never loaded as a complete timeline", async () => {
	const { keyValueStorage, saveGroup, reloadGroup } = await createCache(60)
	vi.spyOn(keyValueStorage, "multiSet").mockRejectedValueOnce(new Error("SQLITE_FULL"))
	await saveGroup(createGroupState(61))

	expect(await reloadGroup()).toMatchObject({
		isStale: true,
		timeline: { cursor: null, messages: [] },
	})
})

test.each([
	["messages:1", '[{"text":', { timeline: { cursor: null, messages: [] } }],
	["messages:1", "null", { timeline: { cursor: null, messages: [] } }],
	["detail", "{}", { detail: null, isStale: true }],
])("a corrupt %s row %s marks its part for a refetch", async (key, json, expected) => {
	const { rows, reloadGroup } = await createCache(60)
	rows.set(KEY_PREFIX + key, json)

	expect(await reloadGroup()).toMatchObject(expected)
})

test.each([
	["a corrupt group row", ({ rows }) => rows.set(`${KEY_PREFIX}group`, '{"summary":')],
	[
		"a failed read",
		({ keyValueStorage }) =>
			vi.spyOn(keyValueStorage, "multiGet").mockRejectedValueOnce(new Error("Row too big")),
	],
])("%s leaves no message behind", async (_name, injectFault) => {
	const cache = await createCache(60)
	injectFault(cache)

	expect(await cache.reloadGroup()).toBeUndefined()
	expect(cache.rows.size).toBe(0)
})
