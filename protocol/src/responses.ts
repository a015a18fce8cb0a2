import { z } from "zod"
import {
	groupSummarySchema,
	messageSchema,
	planLimitsSchema,
	userPreviewSchema,
	userSchema,
} from "./entities"

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema })
export type SignInResponse = z.infer<typeof signInResponseSchema>

/** `recoveryKey` has the form that `formatRecoveryKey` returns. */
export const recoveryKeyResponseSchema = z.object({ recoveryKey: z.string() })
export type RecoveryKeyResponse = z.infer<typeof recoveryKeyResponseSchema>

export const signUpResponseSchema = signInResponseSchema.extend(recoveryKeyResponseSchema.shape)
export type SignUpResponse = z.infer<typeof signUpResponseSchema>

/** The caller's owned groups. A null `successorDisplayName` means that the group is deleted. */
export const deletionPreviewSchema = z.object({
	groups: z.array(
		z.object({ id: z.guid(), name: z.string(), successorDisplayName: z.string().nullable() }),
	),
})
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>

export const planListSchema = z.object({ plans: z.array(planLimitsSchema) })
export type PlanList = z.infer<typeof planListSchema>

const codeLookupResultSchema = z.object({ code: z.string(), user: userPreviewSchema.nullable() })
export type CodeLookupResult = z.infer<typeof codeLookupResultSchema>

export const codeLookupResponseSchema = z.object({ results: z.array(codeLookupResultSchema) })
export type CodeLookupResponse = z.infer<typeof codeLookupResponseSchema>

const addMemberResultSchema = codeLookupResultSchema.extend({
	status: z.enum(["added", "already_member", "own_code", "not_found"]),
})
export type AddMemberResult = z.infer<typeof addMemberResultSchema>

export const addMembersResponseSchema = z.object({ results: z.array(addMemberResultSchema) })
export type AddMembersResponse = z.infer<typeof addMembersResponseSchema>

export const groupListSchema = z.object({ groups: z.array(groupSummarySchema) })
export type GroupList = z.infer<typeof groupListSchema>

export const messagePageSchema = z.object({
	/** Ascending by `sequence`. */
	messages: z.array(messageSchema),
	/** The value of `after` for the next catch-up request. */
	revision: z.int(),
	hasMore: z.boolean(),
})
export type MessagePage = z.infer<typeof messagePageSchema>
