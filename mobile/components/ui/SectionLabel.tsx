import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"

interface SectionLabelProps {
	text: string
	centered?: boolean
}

export function SectionLabel({ text, centered }: SectionLabelProps): ReactNode {
	return (
		<AppText
			role="heading"
			bold
			size="small"
			color="primary"
			centered={centered}
			style={styles.label}
		>
			{text}
		</AppText>
	)
}

const styles = StyleSheet.create({
	label: { textTransform: "uppercase", letterSpacing: 0.5, paddingHorizontal: theme.spacing.xs },
})
