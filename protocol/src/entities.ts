import { z } from "zod"

const idSchema = z.guid()
const timestampSchema = z.iso.datetime()

export const userRoleSchema = z.enum(["teacher", "student"])
export type UserRole = z.infer<typeof userRoleSchema>

export const memberRoleSchema = z.enum(["owner", "admin", "member"])
export type MemberRole = z.infer<typeof memberRoleSchema>

const planSchema = z.enum(["free", "standard", "pro"])
export type Plan = z.infer<typeof planSchema>

export const planLimitsSchema = z.object({
	plan: planSchema,
	maxOwnedGroups: z.int().nullable(),
	maxFileBytes: z.int(),
	coAdmins: z.boolean(),
	scheduledMute: z.boolean(),
})
export type PlanLimits = z.infer<typeof planLimitsSchema>

/** Contains the member code, so the server sends it only to the user it describes. */
export const userSchema = z.object({
	id: idSchema,
	code: z.string(),
	role: userRoleSchema,
	displayName: z.string(),
	avatarUrl: z.string().nullable(),
	/** The effective plan when the response was built. */
	plan: planSchema,
	planExpiresAt: timestampSchema.nullable(),
	pushEnabled: z.boolean(),
	codeEnabled: z.boolean(),
	createdAt: timestampSchema,
	deletedAt: timestampSchema.nullable(),
})
export type User = z.infer<typeof userSchema>

export const userPreviewSchema = z.object({
	id: idSchema,
	displayName: z.string(),
	role: userRoleSchema,
})
export type UserPreview = z.infer<typeof userPreviewSchema>

export const memberSchema = z.object({
	userId: idSchema,
	displayName: z.string(),
	/** Null unless the caller may download the avatar. */
	avatarUrl: z.string().nullable(),
	userRole: userRoleSchema,
	role: memberRoleSchema,
	joinedAt: timestampSchema,
	/** Null unless the caller is an admin or this member. */
	mutedUntil: timestampSchema.nullable(),
})
export type Member = z.infer<typeof memberSchema>

export const attachmentSchema = z.object({
	id: idSchema,
	kind: z.enum(["image", "pdf", "word", "other"]),
	fileName: z.string(),
	mimeType: z.string(),
	sizeBytes: z.int(),
	url: z.string(),
	thumbnailUrl: z.string().nullable(),
})
export type Attachment = z.infer<typeof attachmentSchema>

export const messageSchema = z.object({
	id: idSchema,
	groupId: idSchema,
	clientId: z.string(),
	/** The group revision that created the message. */
	sequence: z.int(),
	/** Null, like `senderDisplayName`, if the sender's account is deleted. */
	senderId: idSchema.nullable(),
	senderDisplayName: z.string().nullable(),
	text: z.string().nullable(),
	attachment: attachmentSchema.nullable(),
	sentAt: timestampSchema,
	deleted: z.boolean(),
})
export type Message = z.infer<typeof messageSchema>

export const groupSummarySchema = z.object({
	id: idSchema,
	name: z.string(),
	subject: z.string().nullable(),
	iconUrl: z.string().nullable(),
	ownerId: idSchema,
	adminOnly: z.boolean(),
	/** In the order of pinning. */
	pinnedMessageIds: z.array(idSchema),
	memberCount: z.int(),
	createdAt: timestampSchema,
	revision: z.int(),
	/** The message with the highest `sequence`, deleted or not. */
	latestMessage: messageSchema.nullable(),
	// The caller's membership.
	role: memberRoleSchema,
	mutedUntil: timestampSchema.nullable(),
	joinedAt: timestampSchema,
	lastReadSequence: z.int(),
	unreadMessageCount: z.int(),
})
export type GroupSummary = z.infer<typeof groupSummarySchema>

export const groupDetailSchema = groupSummarySchema.extend({
	members: z.array(memberSchema),
	/** In the order of `pinnedMessageIds`. */
	pinnedMessages: z.array(messageSchema),
	/** The limits of the owner's effective plan. */
	planLimits: planLimitsSchema,
	/** Null for the creator, after the caller dismisses the notice, and for a deleted account. */
	addedByDisplayName: z.string().nullable(),
})
export type GroupDetail = z.infer<typeof groupDetailSchema>
