import { useEffect, type ReactNode } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { getTintColor, theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Icon } from "./Icon"

interface NoticeProps {
	text: string
	tone?: "warning" | "success"
	onRetry?: () => void
}

/** An inline message about the outcome of an action. */
export function Notice({ text, tone = "warning", onRetry }: NoticeProps): ReactNode {
	useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])
	return (
		<View role="alert" style={[styles.notice, { backgroundColor: getTintColor(tone) }]}>
			<Icon
				name={tone === "success" ? "checkmark-circle" : "alert-circle"}
				size={20}
				color={tone}
			/>
			<AppText bold size="small" color={tone} style={styles.text}>
				{text}
			</AppText>
			{onRetry && <Button variant="text" label="Retry" onPress={onRetry} />}
		</View>
	)
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.sm,
		borderRadius: theme.radii.button,
	},
	text: { flex: 1, paddingVertical: theme.spacing.sm },
})
