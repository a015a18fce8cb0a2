import type { GroupDetail, GroupSummary, Message } from "@chalkpost/protocol"

export interface Timeline {
	/** Ascending by `sequence`. */
	messages: Message[]
	/** The revision up to which every change is applied; null until a page is loaded. */
	cursor: number | null
	hasOlder: boolean
}

export type GroupDetailFields = Omit<GroupDetail, keyof GroupSummary>

export interface GroupState {
	summary: GroupSummary
	detail: GroupDetailFields | null
	timeline: Timeline
	/** Whether `detail`, or the membership fields of `summary`, can predate `summary.revision`. */
	isStale: boolean
	/** Whether the server has yet to confirm `summary.lastReadSequence`. */
	isReadPending: boolean
}

export type GroupsById = Record<string, GroupState>
