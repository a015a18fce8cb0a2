import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsOffline } from "../../hooks/useSession"
import { AppText } from "./AppText"
import { Icon } from "./Icon"

export function OfflineBanner(): ReactNode {
	if (!useIsOffline()) return null
	return (
		<View role="status" aria-live="polite" style={styles.banner}>
			<Icon name="cloud-offline-outline" size={18} color="warning" />
			<AppText bold size="small" color="warning">
				Offline
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	banner: {
		backgroundColor: theme.colors.warningTint,
		padding: theme.spacing.xs,
		gap: 6,
		flexDirection: "row",
		justifyContent: "center",
		alignItems: "center",
	},
})
