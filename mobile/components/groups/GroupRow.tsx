import { MAX_UNREAD_COUNT, type GroupSummary } from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatActivityTime } from "../../helpers/dates"
import { DELETED_USER_LABEL, getMessagePreview, getShortName } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useSession } from "../../hooks/useSession"
import type { SignedInNavigation } from "../../types/navigation"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Row"

interface GroupRowProps {
	summary: GroupSummary
	now: Date
}

function getPreviewText({ latestMessage: message }: GroupSummary, userId: string): string {
	if (!message) return "No messages yet"
	if (message.deleted) return getMessagePreview(message)
	const senderName = message.senderDisplayName
		? getShortName(message.senderDisplayName)
		: DELETED_USER_LABEL
	return `${message.senderId === userId ? "You" : senderName}: ${getMessagePreview(message)}`
}

export const GroupRow = memo(function GroupRow({ summary, now }: GroupRowProps): ReactNode {
	const { id, name, iconUrl, adminOnly, latestMessage, unreadMessageCount } = summary
	const navigation = useNavigation<SignedInNavigation>()
	const previewText = getPreviewText(summary, useSession().userId)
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
