import type { ReactNode } from "react"
import { useHasElapsed } from "../../hooks/useHasElapsed"
import { useIsOffline, useSession } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import { REQUEST_TIMEOUT_MS } from "../../services/httpClient"
import { Button } from "../ui/Button"
import { EmptyState, LoadingState } from "../ui/EmptyState"

/** Replaces a part of a group that is not cached: a spinner, then a retry. */
export function GroupLoadingState({ groupId }: { groupId: string }): ReactNode {
	const { synchronizer } = useSession()
	const reload = useSubmission()
	const hasTimedOut = useHasElapsed(REQUEST_TIMEOUT_MS)
	if (!useIsOffline() && !hasTimedOut) return <LoadingState />
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title="Couldn’t load this class"
			message="Check your connection."
		>
			<Button
				variant="text"
				label="Retry"
				isPending={reload.isPending}
				onPress={() => reload.submit(() => synchronizer.refreshGroup(groupId))}
			/>
		</EmptyState>
	)
}
