import type { ReactNode } from "react"
import { GroupForm } from "../../components/groups/GroupForm"
import { useSession } from "../../hooks/useSession"
import type { GroupScreenProps } from "../../types/navigation"

export function EditGroupScreen({ group: { summary } }: GroupScreenProps<"EditGroup">): ReactNode {
	const { groupActions } = useSession()
	return (
		<GroupForm
			title="Edit group"
			summary={summary}
			onSave={async (fields, icon) => {
				await groupActions.updateGroup(summary.id, fields)
				if (icon !== undefined) await groupActions.setGroupIcon(summary.id, icon)
				return summary.id
			}}
		/>
	)
}
