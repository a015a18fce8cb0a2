import type { CreateGroupRequest } from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import type { ImageChange } from "../../components/files/ImageField"
import { GroupForm } from "../../components/groups/GroupForm"
import { getFailure } from "../../helpers/clientError"
import { useSession } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import type { SignedInScreenProps } from "../../types/navigation"

export function CreateGroupScreen({ navigation }: SignedInScreenProps<"CreateGroup">): ReactNode {
	const { userId, groups, groupActions } = useSession()
	const [initialGroups] = useState(groups.store.getState().groupsById)

	/** Finds the group of an earlier attempt whose response was lost. */
	function findCreatedGroupId(name: string): string | undefined {
		return Object.values(groups.store.getState().groupsById).find(
			({ summary }) =>
				!initialGroups[summary.id] && summary.ownerId === userId && summary.name === name,
		)?.summary.id
	}

	async function createGroup(
		fields: CreateGroupRequest,
		icon: ImageChange,
	): Promise<string | null> {
		try {
			const groupId = findCreatedGroupId(fields.name) ?? (await groupActions.createGroup(fields))
			if (icon) runAction("Couldn’t save the icon", () => groupActions.setGroupIcon(groupId, icon))
			return groupId
		} catch (error) {
			if (getFailure(error).reason !== "group_limit") throw error
			navigation.navigate("Upgrade", { reason: "group_limit" })
			return null
		}
	}

	return <GroupForm title="New group" onSave={createGroup} />
}
