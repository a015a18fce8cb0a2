import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getTintColor, theme, type ColorName, type Tone } from "../../helpers/theme"
import type { IconName } from "../../types/icons"

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 22, color = "primary" }: IconProps): ReactNode {
	return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />
}

interface IconCircleProps {
	name: IconName
	size?: number
	tone?: Tone
	/** Draws a white icon on this color instead of `tone` on its tint. */
	fillColor?: ColorName
}

export function IconCircle({
	name,
	size = 42,
	tone = "primary",
	fillColor,
}: IconCircleProps): ReactNode {
	const backgroundColor = fillColor ? theme.colors[fillColor] : getTintColor(tone)
	return (
		<View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
			<Icon name={name} size={size / 2} color={fillColor ? "surface" : tone} />
		</View>
	)
}

const styles = StyleSheet.create({
	circle: { borderRadius: theme.radii.round, alignItems: "center", justifyContent: "center" },
})
