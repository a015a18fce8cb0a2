import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"

interface ProgressBarProps {
	label: string
	fraction: number
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
	const percentage = Math.round(fraction * 100)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percentage}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percentage}%` }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: {
		minWidth: 100,
		borderRadius: theme.radii.round,
		overflow: "hidden",
		backgroundColor: theme.colors.border,
	},
	fill: { height: 6, backgroundColor: theme.colors.primary },
})
