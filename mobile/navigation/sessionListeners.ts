import type { NavigationContainerRef } from "@react-navigation/native"
import { closeOverlays, showDialog, showToast } from "../stores/overlays"
import type { Session } from "../stores/session"
import type { SignedInStackParams } from "../types/navigation"

type Navigator = NavigationContainerRef<SignedInStackParams>

function getOpenGroupId(navigator: Navigator): string | undefined {
	return (navigator.getCurrentRoute()?.params as { groupId?: string } | undefined)?.groupId
}

/** Explains why an open group closes. Returns the function that unsubscribes. */
export function subscribeToRemovalNotices(
	{ groups, groupActions }: Session,
	navigator: Navigator,
): () => void {
	return groups.subscribeToRemovals(({ id, name }) => {
		if (getOpenGroupId(navigator) !== id || groupActions.isExitingGroup(id)) return
		closeOverlays()
		showDialog({
			title: `You’re no longer in ${name}`,
			message: "You were removed, or the group was deleted.",
		})
	})
}

/** Displays foreground notifications and opens tapped ones. Returns the function that unsubscribes. */
export function subscribeToPushMessages(
	{ dependencies, groups, synchronizer, signal }: Session,
	navigator: Navigator,
): () => void {
	async function handleMessage(groupId: string, wasTapped: boolean): Promise<void> {
		if (navigator.getCurrentRoute()?.name === "Chat" && getOpenGroupId(navigator) === groupId)
			return
		if (!groups.getGroup(groupId)) await synchronizer.synchronizeAll()
		// A notification for the device's previous user matches none of this user's groups.
		const group = groups.getGroup(groupId)
		if (!group || signal.aborted) return
		if (!wasTapped) {
			return showToast({
				text: `New message in ${group.summary.name}`,
				onPress: () => void handleMessage(groupId, true),
			})
		}
		closeOverlays()
		navigator.reset({
			index: 1,
			routes: [{ name: "Groups" }, { name: "Chat", params: { groupId } }],
		})
	}

	return dependencies.push.onMessage(
		({ groupId, wasTapped }) => void handleMessage(groupId, wasTapped),
	)
}
