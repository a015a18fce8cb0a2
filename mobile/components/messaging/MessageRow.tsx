import { isAdminRole, type Member, type Message } from "@chalkpost/protocol"
import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { formatTime } from "../../helpers/dates"
import { DELETED_USER_LABEL, getMessagePreview } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useMessageMenu } from "../../hooks/useMessageMenu"
import { useSession } from "../../hooks/useSession"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Icon } from "../ui/Icon"
import { AttachmentPreview } from "./AttachmentPreview"
import { Bubble, BubbleCaption, BubbleText } from "./Bubble"

const memberIndexes = new WeakMap<Member[], Map<string, Member>>()

/** Every row calls this on every store change, so each `members` array is indexed once. */
function findMember(members: Member[] | undefined, userId: string | null): Member | undefined {
	if (!members || !userId) return undefined
	let membersById = memberIndexes.get(members)
	if (!membersById) {
		membersById = new Map(members.map((member) => [member.userId, member]))
		memberIndexes.set(members, membersById)
	}
	return membersById.get(userId)
}

export const MessageRow = memo(function MessageRow({ message }: { message: Message }): ReactNode {
	const { groupId, senderId, text, attachment, deleted } = message
	const { userId, groups } = useSession()
	const { showMessageMenu } = useMessageMenu()
	const sender = useStore(
		groups.store,
		useShallow(({ groupsById }) => findMember(groupsById[groupId]?.detail?.members, senderId)),
	)
	const senderName = sender?.displayName ?? message.senderDisplayName ?? DELETED_USER_LABEL
	const isOwnMessage = senderId === userId
	const hasOwnStyle = isOwnMessage && !deleted
	const showMenu = (): void => showMessageMenu(message)

	return (
		<View style={[styles.row, isOwnMessage && styles.ownRow]}>
			{!isOwnMessage && (
				<Avatar
					id={senderId ?? ""}
					name={senderId ? senderName : "?"}
					imageUrl={sender?.avatarUrl}
					size={32}
				/>
			)}
			<Bubble hasOwnStyle={hasOwnStyle} hasAttachment={attachment !== null} onLongPress={showMenu}>
				{!isOwnMessage && (
					<View style={styles.line}>
						<AppText bold size="small" numberOfLines={1} style={styles.senderName}>
							{senderName}
						</AppText>
						{sender && isAdminRole(sender.role) && <Badge text="Admin" />}
					</View>
				)}
				{deleted && (
					<View style={styles.line}>
						<Icon name="ban-outline" size={16} color="secondaryText" />
						<AppText color="secondaryText">{getMessagePreview(message)}</AppText>
					</View>
				)}
				{text !== null && (
					<BubbleText text={text} hasOwnStyle={hasOwnStyle} onLongPress={showMenu} />
				)}
				{attachment && (
					<AttachmentPreview message={message} attachment={attachment} onLongPress={showMenu} />
				)}
				<BubbleCaption text={formatTime(message.sentAt)} hasOwnStyle={hasOwnStyle} />
			</Bubble>
		</View>
	)
})

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "flex-start",
		gap: theme.spacing.xs,
		paddingVertical: 4,
	},
	ownRow: { justifyContent: "flex-end" },
	line: { flexDirection: "row", alignItems: "center", gap: 6 },
	senderName: { flexShrink: 1 },
})
