import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getCodeShareText, spellCharacters } from "../../helpers/codeText"
import { theme } from "../../helpers/theme"
import { useApp } from "../../hooks/useApp"
import { useSession, useUser } from "../../hooks/useSession"
import { runAction, showToast } from "../../stores/overlays"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { CopyButton } from "../ui/CopyButton"
import { Notice } from "../ui/Notice"
import { SectionLabel } from "../ui/SectionLabel"
import { CodeTiles } from "./CodeTiles"

/** The signed-in user's own code. `children` are further controls. */
export function CodeCard({ hint, children }: PropsWithChildren<{ hint?: string }>): ReactNode {
	const { code, codeEnabled } = useUser()
	const { account } = useSession()
	const { sharing } = useApp().dependencies

	function shareCode(): void {
		sharing.shareText(getCodeShareText(code)).then(
			(outcome) => outcome === "copied" && showToast({ text: "Message copied, ready to paste" }),
			() => showToast({ text: "Couldn’t share. Use Copy instead." }),
		)
	}

	function enableCode(): void {
		runAction("Couldn’t turn your code on", () => account.updateProfile({ codeEnabled: true }))
	}

	return (
		<Card>
			<SectionLabel centered text="Your code" />
			<View accessible role="img" aria-label={`Your code: ${spellCharacters(code)}`}>
				<CodeTiles code={code} isDisabled={!codeEnabled} />
			</View>
			{hint ? (
				<AppText centered size="small" color="secondaryText">
					{hint}
				</AppText>
			) : null}
			{codeEnabled ? (
				<View style={styles.buttons}>
					<CopyButton label="Copy" text={code} style={styles.button} />
					<Button
						variant="tinted"
						icon="share-outline"
						label="Share"
						style={styles.button}
						onPress={shareCode}
					/>
				</View>
			) : (
				<>
					<Notice text="Your code is turned off, so nobody can add you to a class." />
					<Button variant="tinted" label="Turn it on" onPress={enableCode} />
				</>
			)}
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: theme.spacing.sm },
	button: { flex: 1 },
})
