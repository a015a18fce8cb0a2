import type { UserRole } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import type { TextFieldState } from "../../hooks/useTextField"
import { ImageField, type ImageFieldProps } from "../files/ImageField"
import { Card } from "../ui/Card"
import { ScrollContent } from "../ui/Screen"
import { TextField } from "../ui/TextField"

const TEXTS_BY_ROLE: Record<UserRole, { photoHint: string; nameHint: string }> = {
	teacher: {
		photoHint: "Everyone in your classes can see your photo.",
		nameHint: "Use the name your students know you by.",
	},
	student: {
		photoHint: "Your photo is shown only in classes where you have sent a message.",
		nameHint: "Use the name your teachers know you by.",
	},
}

interface ProfileFieldsProps {
	userRole: UserRole
	nameField: TextFieldState<string>
	avatar: Omit<ImageFieldProps, "noun" | "hint" | "name">
	onSubmit: () => void
}

export function ProfileFields({
	userRole,
	nameField,
	avatar,
	onSubmit,
}: ProfileFieldsProps): ReactNode {
	const { photoHint, nameHint } = TEXTS_BY_ROLE[userRole]
	return (
		<ScrollContent>
			<Card>
				<TextField
					label="Your name"
					hint={nameHint}
					autoFocus={nameField.inputProps.value === ""}
					autoCapitalize="words"
					autoCorrect={false}
					enterKeyHint="done"
					onSubmitEditing={onSubmit}
					{...nameField.inputProps}
				/>
			</Card>
			<ImageField noun="photo" hint={photoHint} name={nameField.inputProps.value} {...avatar} />
		</ScrollContent>
	)
}
