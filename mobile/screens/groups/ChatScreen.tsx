import { canManageGroup } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { AddedByNotice } from "../../components/groups/AddedByNotice"
import { GroupLoadingState } from "../../components/groups/GroupLoadingState"
import { ChatFooter } from "../../components/messaging/ChatFooter"
import { MessageList } from "../../components/messaging/MessageList"
import { PinnedBar } from "../../components/messaging/PinnedBar"
import { Avatar } from "../../components/ui/Avatar"
import { Button, IconButton } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { Screen } from "../../components/ui/Screen"
import { formatCount } from "../../helpers/formatting"
import { useSession } from "../../hooks/useSession"
import type { GroupScreenProps } from "../../types/navigation"

export function ChatScreen({
	navigation,
	group: { summary, detail, timeline },
}: GroupScreenProps<"Chat">): ReactNode {
	const { id: groupId, name, iconUrl, memberCount, role } = summary
	const entries = useStore(
		useSession().outbox.store,
		useShallow((state) => state.entries.filter((entry) => entry.groupId === groupId)),
	)

	function renderMessages(): ReactNode {
		if (timeline.messages.length + entries.length > 0)
			return (
				<MessageList
					groupId={groupId}
					timeline={timeline}
					entries={entries}
					hasUnreadMessages={summary.unreadMessageCount > 0}
				/>
			)
		if (summary.latestMessage) return <GroupLoadingState groupId={groupId} />
		const needsMembers = canManageGroup(role).allowed && memberCount === 1
		return (
			<EmptyState
				icon="chatbubble-ellipses-outline"
				title="No messages yet"
				message={
					needsMembers
						? "Add your students by their codes to get started."
						: "Messages to this class appear here."
				}
			>
				{needsMembers && (
					<Button
						icon="person-add"
						label="Add members"
						onPress={() => navigation.navigate("AddMembers", { groupId })}
					/>
				)}
			</EmptyState>
		)
	}

	return (
		<Screen
			bottomInsetColor="surface"
			header={
				<Header
					title={name}
					subtitle={formatCount(memberCount, "member")}
					leading={<Avatar id={groupId} name={name} imageUrl={iconUrl} size={40} />}
				>
					<IconButton
						icon="information-circle-outline"
						label="Group info"
						onPress={() => navigation.navigate("GroupInfo", { groupId })}
					/>
				</Header>
			}
		>
			{detail?.addedByDisplayName && role !== "owner" ? (
				<AddedByNotice summary={summary} addedByDisplayName={detail.addedByDisplayName} />
			) : null}
			{detail && <PinnedBar pinnedMessages={detail.pinnedMessages} />}
			{renderMessages()}
			<ChatFooter summary={summary} />
		</Screen>
	)
}
