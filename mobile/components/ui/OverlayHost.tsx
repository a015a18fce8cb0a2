import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { theme } from "../../helpers/theme"
import { useHasElapsed } from "../../hooks/useHasElapsed"
import { overlayStore } from "../../stores/overlays"
import { Card } from "./Card"
import { Dialog } from "./Dialog"
import { Sheet } from "./Sheet"
import { Spinner } from "./Spinner"
import { Toast } from "./Toast"

const SPINNER_DELAY_MS = 300

const closeSheet = (): void => overlayStore.setState({ sheet: null })
const closeDialog = (): void => overlayStore.setState({ dialog: null })
const closeToast = (): void => overlayStore.setState({ toast: null })

/** Blocks input at once, and displays a spinner only if the action is slow. */
function BusyOverlay(): ReactNode {
	const isSlow = useHasElapsed(SPINNER_DELAY_MS)
	return (
		<View style={[StyleSheet.absoluteFill, styles.busyOverlay]} collapsable={false}>
			{isSlow && (
				<Card style={styles.spinnerCard}>
					<Spinner size="large" />
				</Card>
			)}
		</View>
	)
}

/** Renders the state of `overlayStore` above `children`. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
	const { sheet, dialog, toast, runningActionCount } = useStore(overlayStore)
	const isCovered = sheet !== null || dialog !== null
	return (
		<View style={styles.host}>
			<View
				style={styles.host}
				accessibilityElementsHidden={isCovered}
				importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
				collapsable={false}
			>
				{children}
			</View>
			{sheet && <Sheet key={sheet.title} {...sheet} onClose={closeSheet} />}
			{runningActionCount > 0 && <BusyOverlay />}
			{toast && <Toast {...toast} onClose={closeToast} />}
			{dialog && <Dialog {...dialog} onClose={closeDialog} />}
		</View>
	)
}

const styles = StyleSheet.create({
	host: { flex: 1, backgroundColor: theme.colors.canvas },
	busyOverlay: { alignItems: "center", justifyContent: "center" },
	spinnerCard: { padding: theme.spacing.lg, boxShadow: theme.shadows.floating },
})
