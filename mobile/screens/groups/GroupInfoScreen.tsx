import { canDeleteGroup, canManageGroup, memberRoleSchema, type Member } from "@chalkpost/protocol"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useMemo, type ReactNode } from "react"
import { GroupLoadingState } from "../../components/groups/GroupLoadingState"
import { MemberRow } from "../../components/groups/MemberRow"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { CardList } from "../../components/ui/CardList"
import { Headline } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { Icon, IconCircle } from "../../components/ui/Icon"
import { Chevron, Row } from "../../components/ui/Row"
import { Screen } from "../../components/ui/Screen"
import { SwitchRow } from "../../components/ui/SwitchRow"
import { formatCount } from "../../helpers/formatting"
import { useLeaveGroup } from "../../hooks/useLeaveGroup"
import { useSession } from "../../hooks/useSession"
import { runAction, showDialog } from "../../stores/overlays"
import type { GroupScreenProps } from "../../types/navigation"

const ADD_MEMBERS_ROW = "add_members"
const nameCollator = new Intl.Collator()

function compareMembers(left: Member, right: Member): number {
	const roles = memberRoleSchema.options
	return (
		roles.indexOf(left.role) - roles.indexOf(right.role) ||
		nameCollator.compare(left.displayName, right.displayName)
	)
}

export function GroupInfoScreen({ navigation, group }: GroupScreenProps<"GroupInfo">): ReactNode {
	const { summary, detail } = group
	const { id: groupId, name, role } = summary
	const { groupActions, synchronizer } = useSession()
	const confirmLeave = useLeaveGroup(summary)
	const isAdmin = canManageGroup(role).allowed
	const members = useMemo(
		() => [...(detail?.members ?? [])].sort(compareMembers),
		[detail?.members],
	)

	// A change of the owner's plan emits no event.
	useFocusEffect(
		useCallback(() => void synchronizer.refreshGroup(groupId), [synchronizer, groupId]),
	)

	function confirmDeletion(): void {
		showDialog({
			title: `Delete ${name}?`,
			message: "All its messages and files are deleted for everyone. This can’t be undone.",
			actions: [
				{
					label: "Delete group",
					isDestructive: true,
					onPress: () =>
						runAction("Couldn’t delete the group", () => groupActions.deleteGroup(groupId)),
				},
			],
		})
	}

	const adminSettings = (
		<RowCard>
			<SwitchRow
				icon="lock-closed-outline"
				title="Only admins can send"
				value={summary.adminOnly}
				onChange={(adminOnly) =>
					runAction("Couldn’t save the change", () =>
						groupActions.updateGroup(groupId, { adminOnly }),
					)
				}
			/>
			<Row
				title="Pinned messages"
				leading={<Icon name="pin" />}
				trailing={
					<>
						<AppText size="small" color="secondaryText">
							{summary.pinnedMessageIds.length}
						</AppText>
						<Chevron />
					</>
				}
				onPress={() => navigation.navigate("PinnedMessages", { groupId })}
			/>
		</RowCard>
	)

	return (
		<Screen
			header={
				<Header title="Group info">
					{isAdmin && (
						<Button
							variant="text"
							label="Edit"
							onPress={() => navigation.navigate("EditGroup", { groupId })}
						/>
					)}
				</Header>
			}
		>
			<CardList<Member | typeof ADD_MEMBERS_ROW>
				header={
					<>
						<Headline
							graphic={<Avatar id={groupId} name={name} imageUrl={summary.iconUrl} size={64} />}
							title={name}
							message={summary.subject}
						/>
						{isAdmin && adminSettings}
					</>
				}
				sections={[
					{
						key: "members",
						title: formatCount(summary.memberCount, "member"),
						data: isAdmin ? [ADD_MEMBERS_ROW, ...members] : members,
					},
				]}
				getKey={(item) => (item === ADD_MEMBERS_ROW ? item : item.userId)}
				renderRow={(item) =>
					item === ADD_MEMBERS_ROW ? (
						<Row
							title="Add members"
							titleColor="primary"
							leading={<IconCircle name="person-add" />}
							onPress={() => navigation.navigate("AddMembers", { groupId })}
						/>
					) : (
						<MemberRow group={group} member={item} />
					)
				}
				footer={
					<>
						{!detail && <GroupLoadingState groupId={groupId} />}
						{canDeleteGroup(role).allowed ? (
							<Button
								variant="dangerText"
								icon="trash-outline"
								label="Delete group"
								onPress={confirmDeletion}
							/>
						) : (
							<Button
								variant="dangerText"
								icon="exit-outline"
								label="Leave group"
								onPress={confirmLeave}
							/>
						)}
					</>
				}
			/>
		</Screen>
	)
}
