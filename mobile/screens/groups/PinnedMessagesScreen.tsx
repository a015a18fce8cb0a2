import { MAX_PINNED_MESSAGES } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { GroupLoadingState } from "../../components/groups/GroupLoadingState"
import { PinnedList } from "../../components/messaging/PinnedBar"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { Screen } from "../../components/ui/Screen"
import { useSession } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import type { GroupScreenProps } from "../../types/navigation"

export function PinnedMessagesScreen({
	group: { summary, detail },
}: GroupScreenProps<"PinnedMessages">): ReactNode {
	const { groupActions } = useSession()

	function renderPins(): ReactNode {
		if (!detail) return <GroupLoadingState groupId={summary.id} />
		if (detail.pinnedMessages.length === 0) {
			return (
				<EmptyState
					icon="pin"
					title="Nothing pinned yet"
					message={`Press and hold a message in the chat to pin it. You can pin up to ${MAX_PINNED_MESSAGES}.`}
				/>
			)
		}
		return (
			<PinnedList
				pinnedMessages={detail.pinnedMessages}
				renderAction={(message) => (
					<Button
						variant="text"
						icon="pin-outline"
						label="Unpin"
						onPress={() =>
							runAction("Couldn’t unpin this message", () => groupActions.setPin(message, false))
						}
					/>
				)}
			/>
		)
	}

	return (
		<Screen header={<Header title="Pinned messages" subtitle={summary.name} />}>
			{renderPins()}
		</Screen>
	)
}
