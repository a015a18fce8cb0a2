import type { PropsWithChildren, ReactNode } from "react"
import { Linking, Pressable, StyleSheet, Text } from "react-native"
import { splitLinks } from "../../helpers/links"
import { theme } from "../../helpers/theme"
import { showToast } from "../../stores/overlays"
import { AppText } from "../ui/AppText"

interface BubbleProps {
	hasOwnStyle: boolean
	onLongPress: () => void
}

export function Bubble({
	hasOwnStyle,
	hasAttachment,
	onLongPress,
	children,
}: PropsWithChildren<BubbleProps & { hasAttachment: boolean }>): ReactNode {
	return (
		<Pressable
			testID="message"
			// An accessible element hides its descendants, and an attachment is a control of its own.
			accessible={!hasAttachment}
			accessibilityActions={[{ name: "longpress", label: "Message options" }]}
			onAccessibilityAction={onLongPress}
			onLongPress={onLongPress}
			style={({ pressed }) => [
				styles.bubble,
				hasOwnStyle && styles.ownBubble,
				hasAttachment && styles.attachmentBubble,
				pressed && styles.pressed,
			]}
		>
			{children}
		</Pressable>
	)
}

function openLink(url: string): void {
	Linking.openURL(url).catch(() => showToast({ text: "Couldn’t open this link" }))
}

export function BubbleText({
	text,
	hasOwnStyle,
	onLongPress,
}: BubbleProps & { text: string }): ReactNode {
	return (
		<AppText color={hasOwnStyle ? "surface" : "text"}>
			{splitLinks(text).map((segment, index) =>
				segment.isLink ? (
					<Text
						key={index}
						role="link"
						style={styles.link}
						onPress={() => openLink(segment.text)}
						onLongPress={onLongPress}
					>
						{segment.text}
					</Text>
				) : (
					segment.text
				),
			)}
		</AppText>
	)
}

export function BubbleCaption({
	text,
	hasOwnStyle,
}: {
	text: string
	hasOwnStyle: boolean
}): ReactNode {
	return (
		<AppText
			size="caption"
			color={hasOwnStyle ? "surface" : "secondaryText"}
			style={styles.caption}
		>
			{text}
		</AppText>
	)
}

const styles = StyleSheet.create({
	bubble: {
		maxWidth: "80%",
		gap: 2,
		paddingHorizontal: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radii.bubble,
		borderWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
		overflow: "hidden",
	},
	ownBubble: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
	attachmentBubble: { width: 264 },
	pressed: { opacity: 0.8 },
	link: { textDecorationLine: "underline" },
	caption: { alignSelf: "flex-end" },
})
