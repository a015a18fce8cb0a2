import type { ReactNode } from "react"
import { useStore } from "zustand"
import { useApp } from "../../hooks/useApp"
import { useSubmission } from "../../hooks/useSubmission"
import { Notice } from "../ui/Notice"
import { SubmitButton } from "../ui/SubmitButton"

/** Explains a sign-out that the server caused, and offers the stored recovery key. */
export function ExpiredAccountNotice(): ReactNode {
	const { client } = useApp()
	const account = useStore(client.store, (state) =>
		state.status === "signed_out" ? state.expiredAccount : null,
	)
	const submission = useSubmission()
	if (!account) return null

	const { recoveryKey, user } = account
	if (!recoveryKey || submission.failure?.reason === "unauthorized") {
		return (
			<Notice text="You were signed out, and the key on this phone no longer works. Tap “I already have an account” and enter your newest recovery key." />
		)
	}
	return (
		<>
			<Notice text="You were signed out on this phone." />
			<SubmitButton
				variant="tinted"
				label={`Continue as ${user.displayName}`}
				submission={submission}
				onPress={() => submission.submit(() => client.signIn(recoveryKey))}
			/>
		</>
	)
}
