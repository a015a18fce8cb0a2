// The server enforces these rules, and the app uses them to hide controls. Every membership
// argument is a current one: a removed member gets `not_found` before any rule is evaluated.
import type { MemberRole, PlanLimits, UserRole } from "./entities"
import type { ErrorReason } from "./errors"
import { MAX_PINNED_MESSAGES } from "./limits"
import { isMuted, type MuteDuration } from "./mutes"

export type Permission<Reason extends ErrorReason = ErrorReason> =
	{ allowed: true } | { allowed: false; reason: Reason }

export interface MemberIdentity {
	userId: string
	role: MemberRole
}

const ALLOWED = { allowed: true } as const
const FORBIDDEN = { allowed: false, reason: "forbidden" } as const

function allowIf<Reason extends ErrorReason>(
	condition: boolean,
	reason: Reason,
): Permission<Reason> {
	return condition ? ALLOWED : { allowed: false, reason }
}

export function isAdminRole(role: MemberRole): boolean {
	return role !== "member"
}

export function canLookUpCodes(userRole: UserRole): Permission<"forbidden"> {
	return allowIf(userRole === "teacher", "forbidden")
}

export function canCreateGroup(
	{ maxOwnedGroups }: PlanLimits,
	ownedGroupCount: number,
): Permission<"forbidden" | "group_limit"> {
	if (maxOwnedGroups === 0) return FORBIDDEN
	return allowIf(maxOwnedGroups === null || ownedGroupCount < maxOwnedGroups, "group_limit")
}

/** Covers editing and locking the group and adding members. */
export function canManageGroup(actorRole: MemberRole): Permission<"forbidden"> {
	return allowIf(isAdminRole(actorRole), "forbidden")
}

export function canDeleteGroup(actorRole: MemberRole): Permission<"forbidden"> {
	return allowIf(actorRole === "owner", "forbidden")
}

export function canSendMessage(
	sender: { role: MemberRole; mutedUntil: Date | string | null },
	group: { adminOnly: boolean },
	now: Date,
): Permission<"admin_only" | "muted"> {
	if (isAdminRole(sender.role)) return ALLOWED
	if (group.adminOnly) return { allowed: false, reason: "admin_only" }
	return allowIf(!isMuted(sender.mutedUntil, now), "muted")
}

export function canDeleteMessage(
	actor: MemberIdentity,
	senderId: string | null,
): Permission<"forbidden"> {
	return allowIf(isAdminRole(actor.role) || actor.userId === senderId, "forbidden")
}

/** `resultingPinCount` is the number of pinned messages after the change. */
export function canChangePins(
	actorRole: MemberRole,
	resultingPinCount: number,
): Permission<"forbidden" | "pin_limit"> {
	if (!isAdminRole(actorRole)) return FORBIDDEN
	return allowIf(resultingPinCount <= MAX_PINNED_MESSAGES, "pin_limit")
}

/** A null `duration` unmutes. */
export function canMuteMember(
	actorRole: MemberRole,
	targetRole: MemberRole,
	duration: MuteDuration | null,
	ownerLimits: PlanLimits,
): Permission<"forbidden" | "pro_required"> {
	if (!isAdminRole(actorRole) || isAdminRole(targetRole)) return FORBIDDEN
	const isTimed = duration !== null && duration !== "indefinite"
	return allowIf(!isTimed || ownerLimits.scheduledMute, "pro_required")
}

export function canChangeMemberRole(
	actorRole: MemberRole,
	target: { role: MemberRole; userRole: UserRole },
	newRole: Exclude<MemberRole, "owner">,
	ownerLimits: PlanLimits,
): Permission<"forbidden" | "pro_required"> {
	if (actorRole !== "owner" || target.role === "owner") return FORBIDDEN
	if (newRole === "member" || target.role === "admin") return ALLOWED
	if (target.userRole !== "teacher") return FORBIDDEN
	return allowIf(ownerLimits.coAdmins, "pro_required")
}

/** A `target` equal to `actor` leaves the group. */
export function canRemoveMember(
	actor: MemberIdentity,
	target: MemberIdentity,
): Permission<"forbidden"> {
	if (target.role === "owner") return FORBIDDEN
	return allowIf(isAdminRole(actor.role) || actor.userId === target.userId, "forbidden")
}
