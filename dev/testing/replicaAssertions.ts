// Compares the app's replica with a fresh fetch.
import type { Session } from "@chalkpost/mobile/stores/session"
import type { GroupDetail, GroupList, Message, MessagePage } from "@chalkpost/protocol"
import { expect, vi } from "vitest"
import { callApi } from "../server/scriptedClient"
import { POLL_OPTIONS } from "./appClient"
import { flushEvents, restartApp, type Phone } from "./appScenario"
import { waitUntil } from "./waitUntil"

export type GroupSnapshot = Partial<GroupDetail> & { messages: Message[]; hasOlder: boolean }
type NormalizeGroup = (group: GroupSnapshot) => GroupSnapshot

async function fetchGroups({ dependencies, token }: Session): Promise<GroupSnapshot[]> {
	const target = { url: dependencies.apiUrl, token }
	const { groups } = await callApi<GroupList>(target, "GET", "/groups")
	const paths = groups.map(({ id }) => `/groups/${id}`).sort()
	return Promise.all(
		paths.map(async (path) => {
			const detail = await callApi<GroupDetail>(target, "GET", path)
			const { messages, hasMore } = await callApi<MessagePage>(target, "GET", `${path}/messages`)
			return { ...detail, messages, hasOlder: hasMore }
		}),
	)
}

function readGroups({ groups }: Session): GroupSnapshot[] {
	return Object.values(groups.store.getState().groupsById)
		.sort((left, right) => (left.summary.id < right.summary.id ? -1 : 1))
		.map(({ summary, detail, timeline: { messages, hasOlder } }) => ({
			...summary,
			...detail,
			messages,
			hasOlder,
		}))
}

/**
 * Asserts that the replica of a connected `phone` converges without a further synchronization, and
 * that a cold start without a network restores it. Stale groups are opened first. Stops the app.
 */
export async function expectFreshReplica(
	phone: Phone,
	normalizeGroup: NormalizeGroup = (group) => group,
): Promise<void> {
	const { session } = phone
	await waitUntil(() => session.connection.store.getState().status === "online")
	await flushEvents(session)
	for (const { summary, isStale } of Object.values(session.groups.store.getState().groupsById)) {
		if (isStale) session.synchronizer.openGroup(summary.id)
	}
	const expected = await vi.waitFor(
		async () => {
			const fetchedGroups = (await fetchGroups(session)).map(normalizeGroup)
			expect(readGroups(session).map(normalizeGroup)).toEqual(fetchedGroups)
			return fetchedGroups
		},
		{ ...POLL_OPTIONS, interval: 100 },
	)
	const restarted = await restartApp(phone, false)
	expect(readGroups(restarted.session).map(normalizeGroup)).toEqual(expected)
	restarted.app.stop()
}
