import type { Attachment, MemberRole, Plan, PushTokenRequest, UserRole } from "@chalkpost/protocol"
import type { Generated, Kysely, Selectable } from "kysely"

/** Kysely's `CamelCasePlugin` maps these names to the snake_case names of the migrations. */
export interface Tables {
	memberCodes: { code: string; issuedAt: Date }
	retiredCodes: { code: string; retiredAt: Date }
	users: {
		id: Generated<string>
		code: string
		codeEnabled: Generated<boolean>
		role: UserRole
		displayName: string
		avatarFileId: string | null
		plan: Plan
		planExpiresAt: Date | null
		pushEnabled: Generated<boolean>
		/** True for a teacher who is exempt from the per-address miss quota. */
		verified: Generated<boolean>
		recoveryKeyHash: string
		createdAt: Date
	}
	authTokens: { tokenHash: string; userId: string; createdAt: Date }
	pushTokens: PushTokenRequest & { authTokenHash: string }
	purchases: { purchaseId: string; userId: string | null }
	groups: {
		id: Generated<string>
		name: string
		subject: string | null
		iconFileId: string | null
		ownerId: string
		adminOnly: Generated<boolean>
		pinnedMessageIds: Generated<string[]>
		/** Incremented by every change, new messages included. */
		revision: Generated<number>
		/** Incremented by every change except a new message. */
		accessVersion: Generated<number>
		createdAt: Date
	}
	memberships: {
		groupId: string
		userId: string
		role: MemberRole
		promotedRevision: number | null
		mutedUntil: Date | null
		removed: Generated<boolean>
		lastReadSequence: Generated<number>
		addedByUserId: string | null
		joinedAt: Date
	}
	messages: {
		id: string
		groupId: string
		sequence: number
		changedRevision: number
		sentAt: Date
		senderId: string | null
		attachmentId: string | null
		deleted: Generated<boolean>
		clientId: string
		text: string | null
	}
	files: {
		id: string
		purpose: "attachment" | "avatar" | "icon"
		groupId: string | null
		uploaderId: string | null
		kind: Attachment["kind"]
		fileName: string
		mimeType: string
		sizeBytes: number
		createdAt: Date
	}
	pendingFileDeletions: { fileId: string; dueAt: Date }
	quotas: { key: string; usedPoints: number; expiresAt: Date }
}

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>
export type UserRow = Omit<Selectable<Tables["users"]>, "recoveryKeyHash">
export type GroupRow = Selectable<Tables["groups"]>
export type FileRow = Selectable<Tables["files"]>
