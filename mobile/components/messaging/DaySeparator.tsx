import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatDayLabel } from "../../helpers/dates"
import { theme } from "../../helpers/theme"
import { useCurrentTime } from "../../hooks/useCurrentTime"
import { AppText } from "../ui/AppText"

export function DaySeparator({ timestamp }: { timestamp: string | number }): ReactNode {
	const now = useCurrentTime()
	return (
		<View style={styles.separator}>
			<AppText bold size="caption" color="secondaryText">
				{formatDayLabel(timestamp, now)}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	separator: {
		alignSelf: "center",
		marginVertical: 6,
		paddingHorizontal: theme.spacing.sm,
		paddingVertical: 4,
		borderRadius: theme.radii.round,
		backgroundColor: theme.colors.surface,
	},
})
