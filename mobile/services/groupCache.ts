import { groupSummarySchema, MESSAGE_PAGE_SIZE, type Message } from "@chalkpost/protocol"
import { z } from "zod"
import { shallow } from "zustand/vanilla/shallow"
import { ignoreError } from "../helpers/clientError"
import type { GroupDetailFields, GroupsById, GroupState, Timeline } from "../types/groupState"
import type { StorageRow, UserStorage } from "./userStorage"

/** Android cannot read a row over about 2 MB; 25 messages are at most about 0.5 MB. */
const SEQUENCES_PER_CHUNK = 25

interface GroupRow extends Omit<GroupState, "detail" | "timeline">, Omit<Timeline, "messages"> {
	chunkKeys: string[]
}

const groupRowSchema: z.ZodType<GroupRow> = z.object({
	summary: groupSummarySchema,
	isStale: z.boolean(),
	isReadPending: z.boolean(),
	cursor: z.int().nullable(),
	hasOlder: z.boolean(),
	chunkKeys: z.array(z.string()),
})

export interface GroupCache {
	loadGroups(): Promise<GroupsById>
	/** Writes the rows that changed since the last call. An undefined `group` deletes them all. */
	saveGroup(groupId: string, group: GroupState | undefined): void
}

/** Keeps the newest whole chunks that cover one page, so a new message changes only one chunk. */
function serializeGroup({ detail, timeline, ...state }: GroupState): Map<string, unknown> {
	const groupId = state.summary.id
	const getChunkIndex = (message?: Message): number =>
		Math.floor((message?.sequence ?? 0) / SEQUENCES_PER_CHUNK)
	const firstChunkIndex = getChunkIndex(timeline.messages.at(-MESSAGE_PAGE_SIZE))
	const messages = timeline.messages.filter((message) => getChunkIndex(message) >= firstChunkIndex)

	const chunks = new Map<string, Message[]>()
	for (const message of messages) {
		const key = `${groupId}:messages:${getChunkIndex(message)}`
		const chunk = chunks.get(key) ?? []
		chunk.push(message)
		chunks.set(key, chunk)
	}
	const groupRow: GroupRow = {
		...state,
		cursor: timeline.cursor,
		hasOlder: timeline.hasOlder || messages.length < timeline.messages.length,
		chunkKeys: [...chunks.keys()],
	}
	// The group row is last, so an interrupted write never leaves a cursor ahead of its messages.
	return new Map<string, unknown>([
		...chunks,
		[`${groupId}:detail`, detail],
		[`${groupId}:group`, groupRow],
	])
}

/** Members and messages are not validated individually, which would delay the app's start. */
function deserializeGroup(groupRow: GroupRow, rows: Map<string, unknown>): GroupState {
	const { cursor, hasOlder, chunkKeys, ...state } = groupRow
	const detailRow = rows.get(`${state.summary.id}:detail`) as GroupDetailFields | null | undefined
	const detail = Array.isArray(detailRow?.members) ? detailRow : null
	const timeline = chunkKeys.every((key) => Array.isArray(rows.get(key)))
		? { cursor, hasOlder, messages: chunkKeys.flatMap((key) => rows.get(key) as Message[]) }
		: { cursor: null, hasOlder: false, messages: [] }
	return { ...state, detail, timeline, isStale: state.isStale || !detail }
}

export function createGroupCache(storage: UserStorage): GroupCache {
	const storedRowsByGroup = new Map<string, Map<string, unknown>>()
	let evictionCount = storage.getEvictionCount()

	return {
		async loadGroups() {
			const groups: GroupsById = {}
			const rows = await storage.readSection("cache").catch(ignoreError)
			if (!rows) {
				// Rows with unknown keys would outlive the deletion of their messages and groups.
				await storage.clearRows("cache").catch(ignoreError)
				return groups
			}
			for (const [key, value] of rows) {
				const [groupId = "", rowKind] = key.split(":")
				const storedRows = storedRowsByGroup.get(groupId) ?? new Map<string, unknown>()
				storedRowsByGroup.set(groupId, storedRows.set(key, value))
				const groupRow = rowKind === "group" && groupRowSchema.safeParse(value).data
				if (groupRow) groups[groupId] = deserializeGroup(groupRow, rows)
			}
			for (const groupId of storedRowsByGroup.keys()) {
				if (!groups[groupId]) this.saveGroup(groupId, undefined)
			}
			return groups
		},

		saveGroup(groupId, group) {
			if (evictionCount !== storage.getEvictionCount()) {
				evictionCount = storage.getEvictionCount()
				// The keys are kept, because a row written after the eviction must still be deletable.
				for (const storedRows of storedRowsByGroup.values()) {
					for (const key of storedRows.keys()) storedRows.set(key, undefined)
				}
			}
			const storedRows = storedRowsByGroup.get(groupId) ?? new Map<string, unknown>()
			const rows = group ? serializeGroup(group) : new Map<string, unknown>()
			const changedRows = [...new Set([...rows.keys(), ...storedRows.keys()])]
				.filter((key) => !rows.has(key) || !shallow(rows.get(key), storedRows.get(key)))
				.map((key): StorageRow => [key, rows.get(key)])
			storedRowsByGroup.set(groupId, rows)
			storage.writeRows("cache", changedRows).catch(ignoreError)
		},
	}
}
