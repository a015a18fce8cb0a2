import { useEffect, type ReactNode } from "react"
import { AccessibilityInfo, StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import type { ToastOptions } from "../../stores/overlays"
import { AppText } from "./AppText"
import { Touchable } from "./Touchable"

const DURATION_MS = 2_500
const ACTIONABLE_DURATION_MS = 6_000
const HEADER_CLEARANCE = 70

interface ToastProps extends ToastOptions {
	onClose: () => void
}

export function Toast({ text, onPress, onClose }: ToastProps): ReactNode {
	const { top } = useSafeAreaInsets()
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(text)
		const timer = setTimeout(onClose, onPress ? ACTIONABLE_DURATION_MS : DURATION_MS)
		return () => clearTimeout(timer)
	}, [text, onPress, onClose])

	return (
		<Touchable
			style={[styles.toast, { top: top + HEADER_CLEARANCE }]}
			onPress={() => {
				onClose()
				onPress?.()
			}}
		>
			<AppText bold centered size="small" color="surface">
				{text}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	toast: {
		position: "absolute",
		alignSelf: "center",
		maxWidth: "90%",
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radii.card,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadows.floating,
	},
})
