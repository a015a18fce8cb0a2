import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"

interface SpinnerProps {
	size?: "small" | "large"
	color?: ColorName
}

export function Spinner({ size, color = "primary" }: SpinnerProps): ReactNode {
	return <ActivityIndicator aria-label="Loading" size={size} color={theme.colors[color]} />
}
