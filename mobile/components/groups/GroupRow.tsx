import { MAX_UNREAD_COUNT, type Member, type Message } from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatActivityTime } from "../../helpers/dates"
import { DELETED_USER_LABEL, getMessagePreview, getShortName } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useSession } from "../../hooks/useSession"
import type { GroupState } from "../../types/groupState"
import type { SignedInNavigation } from "../../types/navigation"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Row"

interface GroupRowProps {
	group: GroupState
	now: Date
}

/** A student is shown by first word only, so one named "Ms Rivera" cannot pass as the teacher. */
function getSenderLabel({ senderId, senderDisplayName }: Message, members: Member[] = []): string {
	if (!senderDisplayName) return DELETED_USER_LABEL
	const isTeacher = members.some(
		({ userId, userRole }) => userId === senderId && userRole === "teacher",
	)
	return isTeacher ? getShortName(senderDisplayName) : senderDisplayName.replace(/ .*/, "")
}

function getPreviewText(
	{ summary: { latestMessage: message }, detail }: GroupState,
	userId: string,
): string {
	if (!message) return "No messages yet"
	if (message.deleted) return getMessagePreview(message)
	const senderLabel = message.senderId === userId ? "You" : getSenderLabel(message, detail?.members)
	return `${senderLabel}: ${getMessagePreview(message)}`
}

export const GroupRow = memo(function GroupRow({ group, now }: GroupRowProps): ReactNode {
	const { id, name, iconUrl, adminOnly, latestMessage, unreadMessageCount } = group.summary
	const navigation = useNavigation<SignedInNavigation>()
	const previewText = getPreviewText(group, useSession().userId)
	const unreadText =
		unreadMessageCount < MAX_UNREAD_COUNT ? String(unreadMessageCount) : `${MAX_UNREAD_COUNT - 1}+`
	const labelParts = [
		name,
		adminOnly && "only admins can send",
		unreadMessageCount > 0 && `${unreadText} unread`,
		previewText,
	]
	return (
		<Row
			singleLine
			aria-label={labelParts.filter(Boolean).join(", ")}
			title={name}
			titleAccessory={adminOnly && <Icon name="lock-closed" size={14} color="secondaryText" />}
			subtitle={previewText}
			leading={<Avatar id={id} name={name} imageUrl={iconUrl} size={48} />}
			trailing={
				<View style={styles.activity}>
					{latestMessage && (
						<AppText size="caption" color="secondaryText">
							{formatActivityTime(latestMessage.sentAt, now)}
						</AppText>
					)}
					{unreadMessageCount > 0 && (
						<View style={styles.unreadCount}>
							<AppText bold centered size="caption" color="surface">
								{unreadText}
							</AppText>
						</View>
					)}
				</View>
			}
			style={styles.row}
			onPress={() => navigation.navigate("Chat", { groupId: id })}
		/>
	)
})

const styles = StyleSheet.create({
	row: { paddingVertical: theme.spacing.sm },
	activity: { alignSelf: "stretch", alignItems: "flex-end", gap: 4, paddingTop: 4 },
	unreadCount: {
		minWidth: 20,
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: theme.radii.round,
		backgroundColor: theme.colors.primary,
	},
})
