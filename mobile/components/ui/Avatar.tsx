import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getInitials } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useImageSource } from "../../hooks/useImageSource"
import { AppText } from "./AppText"

export interface AvatarProps {
	/** Selects the background color. */
	id: string
	name: string
	imageUrl?: string | null
	size?: number
}

export function Avatar({ id, name, imageUrl, size = 42 }: AvatarProps): ReactNode {
	const source = useImageSource(imageUrl)
	const backgroundColor =
		theme.avatarColors[parseInt(id, 16) % theme.avatarColors.length] ?? theme.colors.secondaryText
	return (
		<View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
			<AppText bold color="surface" allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
				{getInitials(name)}
			</AppText>
			{source && (
				<Image source={source} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	avatar: {
		borderRadius: theme.radii.round,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
	},
})
