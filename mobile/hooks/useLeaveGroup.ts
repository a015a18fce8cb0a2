import type { GroupSummary } from "@chalkpost/protocol"
import { runAction, showDialog, showToast } from "../stores/overlays"
import { useSession } from "./useSession"

/** Returns the function that asks for confirmation and then leaves the group. */
export function useLeaveGroup({ id, name }: GroupSummary): () => void {
	const { groupActions, account } = useSession()

	function leaveGroup(onLeft?: () => void): void {
		runAction("Couldn’t leave the group", () => groupActions.leaveGroup(id).then(onLeft))
	}

	// A separate action after leaving, so that its failure or rate limit never keeps the user in.
	function replaceCode(): void {
		runAction("You left, but your code hasn’t changed", async () => {
			await account.replaceCode()
			showToast({ text: `Your new code is ${account.store.getState().user.code}` })
		})
	}

	return () =>
		showDialog({
			title: `Leave ${name}?`,
			message:
				"Anyone who has your code can add you again. If you don’t know who added you, get a new code too. You keep your other classes.",
			actions: [
				{ label: "Leave", isDestructive: true, onPress: () => leaveGroup() },
				{
					label: "Leave and get a new code",
					isDestructive: true,
					onPress: () => leaveGroup(replaceCode),
				},
			],
		})
}
