import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, type ComponentType, type ReactNode } from "react"
import { useStore } from "zustand"
import { useSession } from "../hooks/useSession"
import type {
	GroupRouteName,
	GroupScreenProps,
	SignedInNavigation,
	SignedInScreenProps,
} from "../types/navigation"

/** Passes the route's group to `GroupScreen`, keeps it current, and closes the screen on removal. */
export function withGroup<Name extends GroupRouteName>(
	GroupScreen: ComponentType<GroupScreenProps<Name>>,
): ComponentType<SignedInScreenProps<Name>> {
	return function GroupRoute(props): ReactNode {
		const { groupId } = props.route.params as { groupId: string }
		const { groups, synchronizer } = useSession()
		const navigation = useNavigation<SignedInNavigation>()
		const group = useStore(groups.store, (state) => state.groupsById[groupId])
		const mustClose = useIsFocused() && !group

		useEffect(() => synchronizer.openGroup(groupId), [synchronizer, groupId])
		useEffect(() => {
			if (mustClose) navigation.popToTop()
		}, [mustClose, navigation])

		return group && <GroupScreen key={groupId} {...props} group={group} />
	}
}
