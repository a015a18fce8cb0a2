import { displayNameSchema, getPlanLimits } from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import { ProfileFields } from "../../components/account/ProfileFields"
import type { ImageChange } from "../../components/files/ImageField"
import { Header } from "../../components/ui/Header"
import { Screen } from "../../components/ui/Screen"
import { SubmitButton } from "../../components/ui/SubmitButton"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useSession, useUser } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import { useTextField } from "../../hooks/useTextField"
import type { SignedInScreenProps } from "../../types/navigation"

export function EditProfileScreen({ navigation }: SignedInScreenProps<"EditProfile">): ReactNode {
	const { account } = useSession()
	const user = useUser()
	const submission = useSubmission()
	const nameField = useTextField(displayNameSchema, user.displayName)
	const [avatar, setAvatar] = useState<ImageChange>()
	const disableGuard = useDiscardGuard(nameField.isDirty || avatar !== undefined)
	const { maxFileBytes } = getPlanLimits(user, new Date())

	function saveProfile(): void {
		const displayName = nameField.validate()
		if (displayName === undefined) return
		submission.submit(async () => {
			await account.updateProfile({ displayName })
			if (avatar !== undefined) await account.setAvatar(avatar)
			disableGuard()
			if (navigation.isFocused()) navigation.goBack()
		})
	}

	return (
		<Screen
			header={<Header title="Edit profile" />}
			footer={<SubmitButton label="Save" submission={submission} onPress={saveProfile} />}
		>
			<ProfileFields
				userRole={user.role}
				nameField={nameField}
				avatar={{ currentUrl: user.avatarUrl, maxFileBytes, change: avatar, onChange: setAvatar }}
				onSubmit={saveProfile}
			/>
		</Screen>
	)
}
