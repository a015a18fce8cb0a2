import { useState, type ReactNode } from "react"
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"

export const INPUT_TEXT_STYLE = {
	fontFamily: theme.fonts.regular,
	fontSize: theme.fontSizes.body,
	color: theme.colors.text,
}

interface TextFieldProps extends TextInputProps {
	label: string
	hint?: string
	errorText?: string | null
}

export function TextField({ label, hint, errorText, style, ...props }: TextFieldProps): ReactNode {
	const [isFocused, setIsFocused] = useState(false)
	return (
		<View style={styles.field}>
			<AppText bold size="small">
				{label}
			</AppText>
			<TextInput
				aria-label={label}
				placeholderTextColor={theme.colors.secondaryText}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={[
					styles.input,
					isFocused && styles.focused,
					Boolean(errorText) && styles.invalid,
					style,
				]}
				{...props}
			/>
			{errorText ? (
				<AppText role="alert" size="small" color="danger">
					{errorText}
				</AppText>
			) : null}
			{hint && !errorText ? (
				<AppText size="small" color="secondaryText">
					{hint}
				</AppText>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	input: {
		...INPUT_TEXT_STYLE,
		minHeight: 48,
		padding: theme.spacing.sm,
		borderRadius: theme.radii.button,
		borderWidth: 2,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.canvas,
	},
	focused: { borderColor: theme.colors.primary },
	invalid: { borderColor: theme.colors.danger },
})
