import type { Message } from "@chalkpost/protocol"
import { Fragment, useState, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { formatDate } from "../../helpers/dates"
import { getMessagePreview } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"
import { DaySeparator } from "./DaySeparator"
import { MessageRow } from "./MessageRow"

interface PinnedListProps {
	pinnedMessages: Message[]
	renderAction?: (message: Message) => ReactNode
}

/** Displays each pin in full, latest pin first. */
export function PinnedList({ pinnedMessages, renderAction }: PinnedListProps): ReactNode {
	const messages = [...pinnedMessages].reverse()
	const dates = messages.map(({ sentAt }) => formatDate(sentAt))
	return (
		<ScrollView testID="pinned-list" contentContainerStyle={styles.list}>
			{messages.map((message, index) => (
				<Fragment key={message.id}>
					{dates[index] !== dates[index - 1] && <DaySeparator timestamp={message.sentAt} />}
					<MessageRow message={message} />
					{renderAction?.(message)}
				</Fragment>
			))}
		</ScrollView>
	)
}

export function PinnedBar({ pinnedMessages }: { pinnedMessages: Message[] }): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false)
	const latestPin = pinnedMessages.at(-1)
	if (!latestPin) return null
	return (
		<View testID="pinned-bar" style={[styles.bar, isExpanded && styles.expandedBar]}>
			<Touchable
				aria-expanded={isExpanded}
				style={styles.toggle}
				onPress={() => setIsExpanded(!isExpanded)}
			>
				<Icon name="pin" size={18} />
				<AppText size="small" numberOfLines={1} style={styles.summary}>
					<AppText bold size="small">
						{pinnedMessages.length} pinned
					</AppText>
					{isExpanded ? "" : ` · ${getMessagePreview(latestPin)}`}
				</AppText>
				<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} />
			</Touchable>
			{isExpanded && <PinnedList pinnedMessages={pinnedMessages} />}
		</View>
	)
}

const styles = StyleSheet.create({
	bar: { maxHeight: "55%", backgroundColor: theme.colors.primaryTint },
	expandedBar: {
		zIndex: 1,
		paddingBottom: theme.spacing.sm,
		borderBottomWidth: 2,
		borderColor: theme.colors.primary,
		boxShadow: theme.shadows.floating,
	},
	toggle: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
	},
	summary: { flex: 1 },
	list: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
})
