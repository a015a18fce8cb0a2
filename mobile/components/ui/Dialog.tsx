import type { ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useModalBehavior } from "../../hooks/useModalBehavior"
import type { DialogOptions } from "../../stores/overlays"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Card } from "./Card"

interface DialogProps extends DialogOptions {
	onClose: () => void
}

/** Not a `Modal`, which iOS never presents if a picker or a share sheet is open at the time. */
export function Dialog({ title, message, content, actions = [], onClose }: DialogProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	useModalBehavior(onClose)
	return (
		<View
			role="dialog"
			aria-modal
			aria-label={title}
			style={StyleSheet.absoluteFill}
			onAccessibilityEscape={onClose}
		>
			<ScrollView
				style={styles.backdrop}
				contentContainerStyle={styles.content}
				keyboardShouldPersistTaps="handled"
			>
				<Card style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
					<AppText role="heading" bold size="heading">
						{title}
					</AppText>
					{message ? <AppText color="secondaryText">{message}</AppText> : null}
					{content}
					{actions.map(({ label, isDestructive, onPress }) => (
						<Button
							key={label}
							label={label}
							variant={isDestructive ? "danger" : "primary"}
							onPress={() => {
								onClose()
								onPress()
							}}
						/>
					))}
					<Button variant="tinted" label={actions.length > 0 ? "Cancel" : "OK"} onPress={onClose} />
				</Card>
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: theme.colors.backdrop },
	content: {
		flexGrow: 1,
		justifyContent: "center",
		alignItems: "center",
		padding: theme.spacing.md,
	},
	card: { width: "100%", maxWidth: 360, padding: 20 },
})
