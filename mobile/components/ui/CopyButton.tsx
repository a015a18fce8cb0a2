import { setStringAsync } from "expo-clipboard"
import { useEffect, useState, type ReactNode } from "react"
import { AccessibilityInfo } from "react-native"
import { Button, type ButtonProps } from "./Button"

const CONFIRMATION_DURATION_MS = 2_000

/** Copies `text` and resolves to the outcome in the user's words. */
export async function copyText(text: string): Promise<string> {
	const isCopied = await setStringAsync(text).catch(() => false)
	return isCopied ? "Copied" : "Couldn’t copy"
}

interface CopyButtonProps extends Pick<ButtonProps, "label" | "style"> {
	text: string
}

export function CopyButton({ text, label, style }: CopyButtonProps): ReactNode {
	const [outcomeText, setOutcomeText] = useState<string | null>(null)
	useEffect(() => {
		if (!outcomeText) return
		AccessibilityInfo.announceForAccessibility(outcomeText)
		const timer = setTimeout(() => setOutcomeText(null), CONFIRMATION_DURATION_MS)
		return () => clearTimeout(timer)
	}, [outcomeText])

	return (
		<Button
			variant="tinted"
			icon="copy-outline"
			label={outcomeText ?? label}
			style={style}
			onPress={() => void copyText(text).then(setOutcomeText)}
		/>
	)
}
