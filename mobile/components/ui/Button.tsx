import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"
import type { IconName } from "../../types/icons"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Spinner } from "./Spinner"
import { Touchable, type TouchableProps } from "./Touchable"

const COLORS_BY_VARIANT = {
	primary: { foreground: "surface", background: "primary" },
	danger: { foreground: "surface", background: "danger" },
	tinted: { foreground: "primary", background: "primaryTint" },
	text: { foreground: "primary", background: "transparent" },
	dangerText: { foreground: "danger", background: "transparent" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>

export interface ButtonProps extends TouchableProps {
	label: string
	variant?: keyof typeof COLORS_BY_VARIANT
	icon?: IconName
	isPending?: boolean
}

export function Button({
	label,
	variant = "primary",
	icon,
	isPending,
	disabled,
	style,
	...props
}: ButtonProps): ReactNode {
	const { foreground, background } = COLORS_BY_VARIANT[variant]
	return (
		<Touchable
			aria-label={label}
			aria-busy={isPending}
			disabled={disabled || isPending}
			style={[
				styles.button,
				background !== "transparent" && styles.filled,
				{ backgroundColor: theme.colors[background] },
				style,
			]}
			{...props}
		>
			{isPending ? (
				<Spinner color={foreground} />
			) : (
				icon && <Icon name={icon} size={20} color={foreground} />
			)}
			<AppText bold centered color={foreground} style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	)
}

/** A round button whose `label` only assistive technology presents. */
export function IconButton({
	label,
	icon,
	variant = "text",
	style,
	...props
}: Omit<ButtonProps, "isPending"> & { icon: IconName }): ReactNode {
	const { foreground, background } = COLORS_BY_VARIANT[variant]
	return (
		<Touchable
			aria-label={label}
			style={[styles.round, { backgroundColor: theme.colors[background] }, style]}
			{...props}
		>
			<Icon name={icon} size={background === "transparent" ? 26 : 22} color={foreground} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.xs,
		borderRadius: theme.radii.button,
	},
	filled: { minHeight: 48, paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
	label: { flexShrink: 1 },
	round: { alignItems: "center", justifyContent: "center", borderRadius: theme.radii.round },
})
