import { use, type PropsWithChildren, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme, type ColorName } from "../../helpers/theme"
import { SessionReactContext } from "../../hooks/useSession"
import { OfflineBanner } from "./OfflineBanner"

interface ScreenProps extends PropsWithChildren {
	header?: ReactNode
	/** Stays visible below the content and above the keyboard. */
	footer?: ReactNode
	/** Also the background of `footer`. */
	bottomInsetColor?: ColorName
}

export function Screen({
	header,
	footer,
	bottomInsetColor = "canvas",
	children,
}: ScreenProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const isSignedIn = use(SessionReactContext) !== null
	return (
		// The keyboard covers the bottom inset, so the offset subtracts it.
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
			{header ?? <View style={{ height: top }} />}
			{isSignedIn && <OfflineBanner />}
			<View style={styles.body}>{children}</View>
			<View style={{ paddingBottom: bottom, backgroundColor: theme.colors[bottomInsetColor] }}>
				{footer ? <View style={styles.footer}>{footer}</View> : null}
			</View>
		</KeyboardAvoidingView>
	)
}

export function ScrollContent({
	centered,
	children,
}: PropsWithChildren<{ centered?: boolean }>): ReactNode {
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, centered && styles.centeredContent]}
		>
			{children}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: theme.colors.canvas },
	body: { flex: 1 },
	footer: { padding: theme.spacing.md, paddingTop: theme.spacing.xs, gap: theme.spacing.xs },
	content: { padding: theme.spacing.md, gap: theme.spacing.md },
	centeredContent: { flexGrow: 1, justifyContent: "center" },
})
