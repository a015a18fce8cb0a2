import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"

export interface RowProps extends Omit<TouchableProps, "children"> {
	title: string
	titleColor?: ColorName
	/** Truncates the title after this many lines. */
	maxTitleLines?: number
	/** Displayed after the title. */
	titleAccessory?: ReactNode
	subtitle?: string
	/** Displayed after the subtitle, or below it if the line is full. */
	subtitleAccessory?: ReactNode
	/** Truncates the title and the subtitle instead of wrapping them. */
	singleLine?: boolean
	leading?: ReactNode
	trailing?: ReactNode
}

/** A control if `onPress` is given, and static content otherwise. */
export function Row({
	title,
	titleColor,
	maxTitleLines,
	titleAccessory,
	subtitle,
	subtitleAccessory,
	singleLine,
	leading,
	trailing,
	style,
	...props
}: RowProps): ReactNode {
	const numberOfLines = singleLine ? 1 : undefined
	const content = (
		<>
			{leading}
			<View style={styles.texts}>
				<View style={styles.line}>
					<AppText
						bold
						color={titleColor}
						numberOfLines={numberOfLines ?? maxTitleLines}
						style={styles.text}
					>
						{title}
					</AppText>
					{titleAccessory}
				</View>
				{subtitle ? (
					<View style={[styles.line, !singleLine && styles.wrappingLine]}>
						<AppText
							size="small"
							color="secondaryText"
							numberOfLines={numberOfLines}
							style={styles.text}
						>
							{subtitle}
						</AppText>
						{subtitleAccessory}
					</View>
				) : null}
			</View>
			{trailing}
		</>
	)
	if (!props.onPress)
		return (
			<View testID={props.testID} style={[styles.row, style]}>
				{content}
			</View>
		)
	return (
		<Touchable style={[styles.row, style]} {...props}>
			{content}
		</Touchable>
	)
}

export function Chevron(): ReactNode {
	return <Icon name="chevron-forward" size={20} color="secondaryText" />
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		minHeight: 54,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: 10,
	},
	texts: { flex: 1, gap: 2 },
	line: { flexDirection: "row", alignItems: "center", columnGap: 6 },
	wrappingLine: { flexWrap: "wrap" },
	text: { flexShrink: 1, maxWidth: "100%" },
})
