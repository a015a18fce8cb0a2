import type { ReactNode } from "react"
import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native"
import { theme } from "../../helpers/theme"

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
	style?: StyleProp<ViewStyle>
	children?: ReactNode
}

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
	return (
		<Pressable
			role="button"
			{...props}
			style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
		/>
	)
}

const styles = StyleSheet.create({
	target: { minWidth: theme.touchTargetSize, minHeight: theme.touchTargetSize },
	dimmed: { opacity: 0.55 },
})
