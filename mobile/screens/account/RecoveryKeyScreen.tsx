import { useState, type ReactNode } from "react"
import { useStore } from "zustand"
import { RecoveryKeyText } from "../../components/account/RecoveryKeyText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Headline } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { IconCircle } from "../../components/ui/Icon"
import { Notice } from "../../components/ui/Notice"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { useSession } from "../../hooks/useSession"
import { overlayStore, runAction, showDialog } from "../../stores/overlays"

export function RecoveryKeyScreen(): ReactNode {
	const { account } = useSession()
	const recoveryKey = useStore(account.store, (state) => state.recoveryKey)
	const isReplacing = useStore(overlayStore, (state) => state.runningActionCount > 0)
	const isKeyLost = !recoveryKey && !isReplacing
	const [isRevealed, setIsRevealed] = useState(false)

	function replaceKey(): void {
		runAction("Couldn’t get a new key", async () => {
			await account.replaceRecoveryKey()
			setIsRevealed(true)
		})
	}

	function confirmReplacement(): void {
		showDialog({
			title: "Get a new key?",
			message: "Your old key stops working, and every other device is signed out.",
			actions: [{ label: "Get a new key", onPress: replaceKey }],
		})
	}

	function renderKey(): ReactNode {
		if (isKeyLost)
			return (
				<Notice text="Your new key didn’t arrive, and the old one may no longer work. Get a new key." />
			)
		if (!recoveryKey) return null
		if (!isRevealed)
			return <Button icon="eye-outline" label="Show my key" onPress={() => setIsRevealed(true)} />
		return (
			<Card>
				<RecoveryKeyText recoveryKey={recoveryKey} />
			</Card>
		)
	}

	return (
		<Screen header={<Header title="Recovery key" />}>
			<ScrollContent>
				<Headline
					graphic={<IconCircle name="key" tone="warning" size={80} />}
					title="Keep it secret"
					message="This key is the only way to sign in on a new phone. Anyone who has it can read your classes, so don’t show it to anyone, not even a teacher. Write it down somewhere safe."
				/>
				{renderKey()}
				<Button
					variant={isKeyLost ? "primary" : "text"}
					label="Get a new key"
					onPress={confirmReplacement}
				/>
			</ScrollContent>
		</Screen>
	)
}
