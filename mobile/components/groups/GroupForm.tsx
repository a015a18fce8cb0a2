import {
	getPlanLimits,
	groupNameSchema,
	subjectSchema,
	type CreateGroupRequest,
	type GroupSummary,
} from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useUser } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import { useTextField } from "../../hooks/useTextField"
import type { SignedInNavigation } from "../../types/navigation"
import { ImageField, type ImageChange } from "../files/ImageField"
import { Card } from "../ui/Card"
import { Header } from "../ui/Header"
import { Screen, ScrollContent } from "../ui/Screen"
import { SubmitButton } from "../ui/SubmitButton"
import { TextField } from "../ui/TextField"

interface GroupFormProps {
	title: string
	summary?: GroupSummary
	/** Resolves to the id of the group whose chat opens next, or to null to keep the form. */
	onSave: (fields: CreateGroupRequest, icon: ImageChange) => Promise<string | null>
}

export function GroupForm({ title, summary, onSave }: GroupFormProps): ReactNode {
	const navigation = useNavigation<SignedInNavigation>()
	const { maxFileBytes } = getPlanLimits(useUser(), new Date())
	const submission = useSubmission()
	const nameField = useTextField(groupNameSchema, summary?.name ?? "")
	const subjectField = useTextField(subjectSchema, summary?.subject ?? "")
	const [icon, setIcon] = useState<ImageChange>()
	const disableGuard = useDiscardGuard(
		nameField.isDirty || subjectField.isDirty || icon !== undefined,
	)

	function saveGroup(): void {
		const name = nameField.validate()
		const subject = subjectField.validate()
		if (name === undefined || subject === undefined) return
		submission.submit(async () => {
			const groupId = await onSave({ name, subject }, icon)
			if (!groupId || !navigation.isFocused()) return
			disableGuard()
			// Replaces the form if the chat is not in the stack.
			navigation.popTo("Chat", { groupId })
		})
	}

	return (
		<Screen
			header={<Header title={title} />}
			footer={<SubmitButton label="Save" submission={submission} onPress={saveGroup} />}
		>
			<ScrollContent>
				<Card>
					<TextField
						label="Group name"
						placeholder="For example, 9B Biology"
						autoFocus={!summary}
						onSubmitEditing={saveGroup}
						{...nameField.inputProps}
					/>
					<TextField
						label="Subject (optional)"
						onSubmitEditing={saveGroup}
						{...subjectField.inputProps}
					/>
				</Card>
				<ImageField
					noun="icon"
					hint="Everyone in the group can see it."
					name={nameField.inputProps.value}
					currentUrl={summary?.iconUrl ?? null}
					maxFileBytes={maxFileBytes}
					change={icon}
					onChange={setIcon}
				/>
			</ScrollContent>
		</Screen>
	)
}
