import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getTintColor, theme, type Tone } from "../../helpers/theme"
import { AppText } from "./AppText"

interface BadgeProps {
	text: string
	tone?: Tone
}

export function Badge({ text, tone = "primary" }: BadgeProps): ReactNode {
	return (
		<View style={[styles.badge, { backgroundColor: getTintColor(tone) }]}>
			<AppText bold size="caption" color={tone}>
				{text}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		maxWidth: "100%",
		paddingHorizontal: theme.spacing.xs,
		paddingVertical: 2,
		borderRadius: theme.radii.button,
	},
})
