import {
	CODE_ALPHABET,
	CODE_PATTERN,
	normalizeRecoveryKey,
	RECOVERY_KEY_LENGTH,
} from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import { Card } from "../../components/ui/Card"
import { Header } from "../../components/ui/Header"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { SubmitButton } from "../../components/ui/SubmitButton"
import { TextField } from "../../components/ui/TextField"
import { getFailure } from "../../helpers/clientError"
import { useApp } from "../../hooks/useApp"
import { useSubmission } from "../../hooks/useSubmission"

function getKeyProblemText(rawKey: string): string | null {
	const key = normalizeRecoveryKey(rawKey)
	const lengthText = `A recovery key has ${RECOVERY_KEY_LENGTH} characters.`
	if (CODE_PATTERN.test(key)) return `That is a member code, which can’t sign you in. ${lengthText}`
	const invalidCharacter = Array.from(key).find((character) => !CODE_ALPHABET.includes(character))
	if (invalidCharacter) return `Recovery keys never use “${invalidCharacter}”.`
	return key.length === RECOVERY_KEY_LENGTH ? null : `${lengthText} You entered ${key.length}.`
}

export function RecoverySignInScreen(): ReactNode {
	const { client } = useApp()
	const submission = useSubmission()
	const [rawKey, setRawKey] = useState("")
	const [errorText, setErrorText] = useState<string | null>(null)

	function signIn(): void {
		const problemText = getKeyProblemText(rawKey)
		setErrorText(problemText)
		if (problemText) return
		submission.submit(() =>
			client.signIn(rawKey).catch((error: unknown) => {
				if (getFailure(error).reason !== "unauthorized") throw error
				setErrorText("No account has this key. Check each character, and use your newest key.")
			}),
		)
	}

	return (
		<Screen
			header={<Header title="Welcome back" />}
			footer={<SubmitButton label="Sign in" submission={submission} onPress={signIn} />}
		>
			<ScrollContent>
				<Card>
					<TextField
						label="Recovery key"
						placeholder="xxxx-xxxx-xxxx-xxxx-xxxx"
						hint="You got it when you signed up. A phone that is still signed in shows it in Profile."
						errorText={errorText}
						value={rawKey}
						onChangeText={(value) => {
							setRawKey(value)
							setErrorText(null)
						}}
						onSubmitEditing={signIn}
						autoFocus
						autoCapitalize="none"
						autoComplete="off"
						autoCorrect={false}
						spellCheck={false}
						keyboardType="ascii-capable"
						enterKeyHint="go"
					/>
				</Card>
			</ScrollContent>
		</Screen>
	)
}
