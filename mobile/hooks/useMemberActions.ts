import {
	canChangeMemberRole,
	canMuteMember,
	canRemoveMember,
	isMuted,
	MUTE_DURATIONS,
	type Member,
	type MuteDuration,
	type Permission,
	type UpdateMemberRequest,
} from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { runAction, showDialog, showSheet, type SheetAction } from "../stores/overlays"
import type { GroupState } from "../types/groupState"
import type { SignedInNavigation } from "../types/navigation"
import { useSession } from "./useSession"

const MUTE_LABELS: Record<MuteDuration, string> = {
	hour: "1 hour",
	day: "1 day",
	week: "1 week",
	indefinite: "Until unmuted",
}

/** Returns the actions that the signed-in user can apply to `member` at `now`. */
export function useMemberActions(
	{ summary, detail }: GroupState,
	member: Member,
	now: Date,
): SheetAction[] {
	const { userId, groupActions } = useSession()
	const navigation = useNavigation<SignedInNavigation>()
	const { id: groupId, role } = summary
	if (!detail || member.userId === userId) return []
	const { planLimits } = detail

	function explainProRequirement(): void {
		if (role === "owner") navigation.navigate("Upgrade", { reason: "pro_required" })
		else
			showDialog({
				title: "This is a Pro tool",
				message: "Ask the group’s owner to upgrade to Pro.",
			})
	}

	/** Returns no action if `permission` is refused for a reason other than the plan. */
	function createUpdateAction(
		permission: Permission,
		action: Pick<SheetAction, "label" | "icon">,
		changes: UpdateMemberRequest,
	): SheetAction[] {
		if (!permission.allowed) {
			return permission.reason === "pro_required"
				? [{ ...action, badge: "Pro", onPress: explainProRequirement }]
				: []
		}
		const updateMember = (): Promise<void> =>
			groupActions.updateMember(groupId, member.userId, changes)
		return [{ ...action, onPress: () => runAction("Couldn’t save the change", updateMember) }]
	}

	function confirmRemoval(): void {
		const removeMember = (): Promise<void> => groupActions.removeMember(groupId, member.userId)
		showDialog({
			title: `Remove ${member.displayName}?`,
			message: "They lose access to this group’s messages and files straight away.",
			actions: [
				{
					label: "Remove",
					isDestructive: true,
					onPress: () => runAction("Couldn’t remove this member", removeMember),
				},
			],
		})
	}

	const actions: SheetAction[] = []
	if (isMuted(member.mutedUntil, now)) {
		const permission = canMuteMember(role, member.role, null, planLimits)
		actions.push(
			...createUpdateAction(
				permission,
				{ label: "Unmute", icon: "volume-high-outline" },
				{ muteDuration: null },
			),
		)
	}
	const muteActions = MUTE_DURATIONS.flatMap((muteDuration) =>
		createUpdateAction(
			canMuteMember(role, member.role, muteDuration, planLimits),
			{ label: MUTE_LABELS[muteDuration], icon: "time-outline" },
			{ muteDuration },
		),
	)
	if (muteActions.length > 0) {
		actions.push({
			label: "Mute",
			icon: "volume-mute-outline",
			onPress: () => showSheet({ title: `Mute ${member.displayName}`, actions: muteActions }),
		})
	}
	const newRole = member.role === "admin" ? "member" : "admin"
	actions.push(
		...createUpdateAction(
			canChangeMemberRole(role, member, newRole, planLimits),
			{
				label: newRole === "admin" ? "Make admin" : "Dismiss as admin",
				icon: "shield-checkmark-outline",
			},
			{ role: newRole },
		),
	)
	if (canRemoveMember({ userId, role }, member).allowed) {
		actions.push({
			label: "Remove",
			icon: "person-remove-outline",
			isDestructive: true,
			onPress: confirmRemoval,
		})
	}
	return actions
}
