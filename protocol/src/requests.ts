import { z } from "zod"
import { userRoleSchema } from "./entities"
import {
	createOpaqueStringSchema,
	displayNameSchema,
	groupNameSchema,
	idFieldSchema,
	memberCodeSchema,
	recoveryKeySchema,
	revisionSchema,
	subjectSchema,
} from "./fields"
import { MAX_CODES_PER_REQUEST, MESSAGE_PAGE_SIZE } from "./limits"
import { MUTE_DURATIONS } from "./mutes"

/** Every field of `shape` is optional, and at least one is required. */
function createPatchSchema<Shape extends z.ZodRawShape>(
	shape: Shape,
): z.ZodObject<{ -readonly [Key in keyof Shape]: z.ZodOptional<Shape[Key]> }> {
	return z
		.object(shape)
		.partial()
		.refine(
			(patch) => Object.keys(patch).length > 0,
			`expected at least one of ${Object.keys(shape).join(", ")}`,
		)
}

export const idParamsSchema = z.object({ id: idFieldSchema })
export const memberParamsSchema = idParamsSchema.extend({ userId: idFieldSchema })
export const messageParamsSchema = idParamsSchema.extend({ messageId: idFieldSchema })
export const codeParamsSchema = z.object({ code: memberCodeSchema })

export const signUpRequestSchema = z.object({
	role: userRoleSchema,
	displayName: displayNameSchema,
})
export type SignUpRequest = z.infer<typeof signUpRequestSchema>

export const signInRequestSchema = z.object({ recoveryKey: recoveryKeySchema })

export const updateProfileRequestSchema = createPatchSchema({
	displayName: displayNameSchema,
	pushEnabled: z.boolean(),
	codeEnabled: z.boolean(),
})
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>

export const pushTokenRequestSchema = z.object({
	token: createOpaqueStringSchema(1_024),
	platform: z.enum(["ios", "android", "web"]),
})
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>

export const receiptRequestSchema = z.object({ receipt: createOpaqueStringSchema(60_000) })

export const codesRequestSchema = z.object({
	codes: z.array(memberCodeSchema).min(1).max(MAX_CODES_PER_REQUEST),
})

export const createGroupRequestSchema = z.object({
	name: groupNameSchema,
	subject: subjectSchema.optional(),
})
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>

export const updateGroupRequestSchema = createPatchSchema({
	name: groupNameSchema,
	subject: subjectSchema,
	adminOnly: z.boolean(),
})
export type UpdateGroupRequest = z.infer<typeof updateGroupRequestSchema>

export const readCursorRequestSchema = z.object({ sequence: revisionSchema })

export const updateMemberRequestSchema = z.union(
	[
		z.strictObject({ muteDuration: z.enum(MUTE_DURATIONS).nullable() }),
		z.strictObject({ role: z.enum(["admin", "member"]) }),
	],
	`expected either muteDuration (${MUTE_DURATIONS.join(", ")} or null) or role (admin or member)`,
)
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>

const queryIntegerSchema = z.string().regex(/^\d+$/).transform(Number)

export const messagePageQuerySchema = z
	.object({
		before: queryIntegerSchema.pipe(revisionSchema).optional(),
		after: queryIntegerSchema.pipe(revisionSchema).optional(),
		limit: queryIntegerSchema
			.pipe(z.int().min(1).max(MESSAGE_PAGE_SIZE))
			.default(MESSAGE_PAGE_SIZE),
	})
	.refine(
		(query) => query.before === undefined || query.after === undefined,
		"before and after are mutually exclusive",
	)
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>
