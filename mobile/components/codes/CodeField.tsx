import { countCodePoints } from "@chalkpost/protocol"
import { useState, type ReactNode, type RefObject } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { SectionLabel } from "../ui/SectionLabel"
import { CodeTiles } from "./CodeTiles"

interface CodeFieldProps {
	inputRef: RefObject<TextInput | null>
	/** Never rewritten: changing the case of a controlled value duplicates characters on Android. */
	rawValue: string
	/** The normalized value that the tiles display. */
	code: string
	onChange: (rawValue: string) => void
	/** Can be called twice for one press of Enter. */
	onSubmit: () => void
}

/** Six tiles over one invisible text input. */
export function CodeField({
	inputRef,
	rawValue,
	code,
	onChange,
	onSubmit,
}: CodeFieldProps): ReactNode {
	const [isFocused, setIsFocused] = useState(false)
	return (
		<Card>
			<SectionLabel centered text="Member code" />
			<View>
				<CodeTiles code={code} caretIndex={isFocused ? countCodePoints(code) : undefined} />
				<TextInput
					ref={inputRef}
					aria-label="Member code"
					value={rawValue}
					onChangeText={onChange}
					// The caret starts after a prefilled code, and is uncontrolled while the user types.
					selection={isFocused ? undefined : { start: rawValue.length, end: rawValue.length }}
					// A single-line input would remove the line breaks of a pasted list.
					multiline
					submitBehavior="submit"
					onSubmitEditing={onSubmit}
					onKeyPress={(event) => {
						if (event.nativeEvent.key !== "Enter") return
						event.preventDefault()
						onSubmit()
					}}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					autoFocus
					autoCapitalize="none"
					autoComplete="off"
					autoCorrect={false}
					spellCheck={false}
					keyboardType="ascii-capable"
					caretHidden
					enterKeyHint="done"
					style={[StyleSheet.absoluteFill, styles.input]}
				/>
			</View>
			{rawValue !== "" && (
				<Button
					variant="text"
					label="Clear"
					style={styles.clearButton}
					onPress={() => {
						onChange("")
						inputRef.current?.focus()
					}}
				/>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	// iOS ignores touches on a view whose opacity is 0.01 or less. The text is tiny so that a tap on
	// any tile puts the invisible caret at its end.
	input: { opacity: 0.02, color: theme.colors.transparent, fontSize: 1 },
	clearButton: { position: "absolute", top: 3, right: theme.spacing.md },
})
