import { displayNameSchema, INITIAL_PLAN_BY_ROLE, PLAN_LIMITS } from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import { ProfileFields } from "../../components/account/ProfileFields"
import type { ImageChange } from "../../components/files/ImageField"
import { Header } from "../../components/ui/Header"
import { Screen } from "../../components/ui/Screen"
import { SubmitButton } from "../../components/ui/SubmitButton"
import { ROLE_LABELS } from "../../helpers/formatting"
import { useApp } from "../../hooks/useApp"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useSubmission } from "../../hooks/useSubmission"
import { useTextField } from "../../hooks/useTextField"
import { runAction } from "../../stores/overlays"
import type { SignedOutScreenProps } from "../../types/navigation"

export function ProfileSetupScreen({ route }: SignedOutScreenProps<"ProfileSetup">): ReactNode {
	const { role } = route.params
	const { client } = useApp()
	const submission = useSubmission()
	const nameField = useTextField(displayNameSchema, "")
	const [avatar, setAvatar] = useState<ImageChange>()
	const { maxFileBytes } = PLAN_LIMITS[INITIAL_PLAN_BY_ROLE[role]]
	useDiscardGuard(nameField.isDirty || avatar !== undefined)

	function createAccount(): void {
		const displayName = nameField.validate()
		if (displayName === undefined) return
		submission.submit(async () => {
			const { account } = await client.signUp({ role, displayName })
			// A separate action, so that retrying the upload does not create a second account.
			if (avatar) runAction("Couldn’t save your photo", () => account.setAvatar(avatar))
		})
	}

	return (
		<Screen
			header={<Header title="Set up your profile" subtitle={ROLE_LABELS[role]} />}
			footer={<SubmitButton label="Get my code" submission={submission} onPress={createAccount} />}
		>
			<ProfileFields
				userRole={role}
				nameField={nameField}
				avatar={{ currentUrl: null, maxFileBytes, change: avatar, onChange: setAvatar }}
				onSubmit={createAccount}
			/>
		</Screen>
	)
}
