import type { ClientDependencies } from "@chalkpost/mobile/services/adapters"
import { createGroupCache } from "@chalkpost/mobile/services/groupCache"
import { createUserStorage } from "@chalkpost/mobile/services/userStorage"
import { PLAN_LIMITS } from "@chalkpost/protocol"

const [STUDENT_ID, TEACHER_ID, GROUP_ID, MESSAGE_ID] = Array.from({ length: 4 }, () =>
	crypto.randomUUID(),
)
const TIMESTAMP = "2027-01-07T08:00:00.000Z"

export const CREDENTIALS = {
	token: "stored-token",
	recoveryKey: null,
	user: { id: STUDENT_ID, code: "s7k2mq", role: "student", displayName: "Maya", plan: "free" },
}

export const CACHED_MESSAGE = {
	id: MESSAGE_ID,
	groupId: GROUP_ID,
	clientId: MESSAGE_ID,
	sequence: 1,
	senderId: TEACHER_ID,
	senderDisplayName: "Ms Rivera",
	text: "The lab report is due on Friday.",
	attachment: {
		id: MESSAGE_ID,
		kind: "image",
		fileName: "Cell.jpg",
		mimeType: "image/jpeg",
		sizeBytes: 1,
		url: "/files/original",
		thumbnailUrl: "/files/thumbnail",
	},
	sentAt: TIMESTAMP,
	deleted: false,
}

export const CACHED_GROUP = {
	id: GROUP_ID,
	name: "9B Biology",
	ownerId: TEACHER_ID,
	role: "member",
	memberCount: 2,
	revision: 1,
	lastReadSequence: 1,
	unreadMessageCount: 0,
	latestMessage: CACHED_MESSAGE,
	createdAt: TIMESTAMP,
	joinedAt: TIMESTAMP,
	pinnedMessageIds: [],
	adminOnly: false,
	subject: null,
	iconUrl: null,
	mutedUntil: null,
}

/** Writes the cache that an earlier run of the app would have left for `CREDENTIALS`. */
export async function storeCachedGroup({ keyValueStorage }: ClientDependencies): Promise<void> {
	const storage = createUserStorage(keyValueStorage, STUDENT_ID, new AbortController().signal)
	const cache = createGroupCache(storage)
	cache.saveGroup(GROUP_ID, {
		summary: CACHED_GROUP,
		detail: { members: [], pinnedMessages: [], planLimits: PLAN_LIMITS.standard },
		timeline: { messages: [CACHED_MESSAGE], cursor: 1, hasOlder: false },
		isStale: false,
		isReadPending: false,
	})
	// Storage operations run in call order, so this read waits for the write.
	await cache.loadGroups()
}
