import type { UserPreview } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { ROLE_LABELS } from "../../helpers/formatting"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { IconCircle } from "../ui/Icon"
import { Row, type RowProps } from "../ui/Row"

interface UserPreviewRowProps extends Omit<RowProps, "title"> {
	user: UserPreview
}

export function UserPreviewRow({ user, ...props }: UserPreviewRowProps): ReactNode {
	return (
		<Row
			title={user.displayName}
			subtitle={ROLE_LABELS[user.role]}
			leading={<Avatar id={user.id} name={user.displayName} />}
			{...props}
		/>
	)
}

interface EditCodeButtonProps {
	title: string
	onEdit: () => void
}

export function EditCodeButton({ title, onEdit }: EditCodeButtonProps): ReactNode {
	return <Button variant="text" label="Edit" aria-label={`Edit ${title}`} onPress={onEdit} />
}

interface CodeProblemRowProps extends EditCodeButtonProps {
	problemText: string
}

export function CodeProblemRow({ title, problemText, onEdit }: CodeProblemRowProps): ReactNode {
	return (
		<Row
			testID="code-problem"
			title={title}
			subtitle={problemText}
			leading={<IconCircle name="alert" />}
			trailing={<EditCodeButton title={title} onEdit={onEdit} />}
		/>
	)
}
