import {
	canChangeMemberRole,
	canMuteMember,
	canRemoveMember,
	computeMutedUntil,
	type Member,
	type UpdateMemberRequest,
} from "@chalkpost/protocol"
import { sql } from "kysely"
import type { ServerContext } from "../context"
import { assertAllowed } from "../errors"
import { loadGroupAccess } from "../groups/access"
import { changeGroup } from "../groups/groupTransaction"
import { loadPlanLimits } from "../plans/actions"
import { updateMembership } from "./memberships"
import { loadMember } from "./queries"

export function updateMember(
	context: ServerContext,
	groupId: string,
	actorId: string,
	targetId: string,
	request: UpdateMemberRequest,
): Promise<Member> {
	return changeGroup(context, groupId, actorId, async (change) => {
		const { transaction, recordEvent, group, membership: actor } = change
		const now = context.clock.getCurrentTime()
		const target = await loadMember(transaction, groupId, actor, targetId)
		const ownerLimits = await loadPlanLimits(transaction, group.ownerId, now)
		const roleDescription = `(actor.role ${actor.role}, target.role ${target.role}, target.userRole ${target.userRole})`

		if ("role" in request) {
			const { role } = request
			assertAllowed(
				canChangeMemberRole(actor.role, target, role, ownerLimits),
				`body.role ${role} ${roleDescription}`,
			)
			if (role === target.role) return target
			await updateMembership(transaction, groupId, targetId, {
				role,
				promotedRevision: role === "admin" ? group.revision : null,
				mutedUntil: null,
			})
		} else {
			const { muteDuration } = request
			assertAllowed(
				canMuteMember(actor.role, target.role, muteDuration, ownerLimits),
				`body.muteDuration ${muteDuration} ${roleDescription}`,
			)
			const mutedUntil = muteDuration && computeMutedUntil(muteDuration, now)
			await updateMembership(transaction, groupId, targetId, { mutedUntil })
		}
		// `userIds` is empty so that other members do not learn who was muted.
		await recordEvent(groupId, "member:changed", { changeType: "updated", userIds: [] })
		return loadMember(transaction, groupId, actor, targetId)
	})
}

/** A `targetId` equal to `actorId` leaves the group. */
export function removeMember(
	context: ServerContext,
	groupId: string,
	actorId: string,
	targetId: string,
): Promise<void> {
	return changeGroup(
		context,
		groupId,
		actorId,
		async ({ transaction, recordEvent, membership }) => {
			const target = await loadMember(transaction, groupId, membership, targetId)
			assertAllowed(
				canRemoveMember(membership, target),
				`Removal of role ${target.role} by role ${membership.role}`,
			)
			await updateMembership(transaction, groupId, targetId, { removed: true })
			await recordEvent(groupId, "member:changed", { changeType: "removed", userIds: [targetId] })
		},
	)
}

/** The cursor only moves forward, and never past the group's revision. */
export async function advanceReadCursor(
	{ database }: ServerContext,
	groupId: string,
	userId: string,
	sequence: number,
): Promise<void> {
	const { group } = await loadGroupAccess(database, groupId, userId)
	await updateMembership(database, groupId, userId, {
		lastReadSequence: sql`greatest(last_read_sequence, ${Math.min(sequence, group.revision)})`,
	})
}

export async function dismissAddedByNotice(
	{ database }: ServerContext,
	groupId: string,
	userId: string,
): Promise<void> {
	await loadGroupAccess(database, groupId, userId)
	await updateMembership(database, groupId, userId, { addedByUserId: null })
}
