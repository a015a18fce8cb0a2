import type { ReactNode } from "react"
import { Text, type TextProps } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"

interface AppTextProps extends TextProps {
	size?: keyof typeof theme.fontSizes
	color?: ColorName
	bold?: boolean
	centered?: boolean
}

export function AppText({
	size = "body",
	color = "text",
	bold,
	centered,
	style,
	...props
}: AppTextProps): ReactNode {
	const textStyle = {
		fontFamily: bold ? theme.fonts.bold : theme.fonts.regular,
		fontSize: theme.fontSizes[size],
		color: theme.colors[color],
		minWidth: 0,
		textAlign: centered ? "center" : undefined,
	} as const
	return <Text {...props} style={[textStyle, style]} />
}
