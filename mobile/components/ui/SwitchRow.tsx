import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { IconName } from "../../types/icons"
import { Icon } from "./Icon"
import { Row } from "./Row"

interface SwitchRowProps {
	icon: IconName
	title: string
	value: boolean
	onChange: (value: boolean) => void
}

/** The whole row is the switch, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ icon, title, value, onChange }: SwitchRowProps): ReactNode {
	return (
		<Row
			role="switch"
			aria-checked={value}
			title={title}
			leading={<Icon name={icon} />}
			trailing={
				<View style={[styles.track, value && styles.activeTrack]}>
					<View style={styles.thumb} />
				</View>
			}
			onPress={() => onChange(!value)}
		/>
	)
}

const styles = StyleSheet.create({
	track: {
		width: 48,
		padding: 3,
		borderRadius: theme.radii.round,
		backgroundColor: theme.colors.control,
	},
	activeTrack: { alignItems: "flex-end", backgroundColor: theme.colors.primary },
	thumb: {
		width: 22,
		height: 22,
		borderRadius: theme.radii.round,
		backgroundColor: theme.colors.surface,
	},
})
