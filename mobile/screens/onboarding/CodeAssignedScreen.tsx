import type { UserRole } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { CodeCard } from "../../components/codes/CodeCard"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { Headline } from "../../components/ui/EmptyState"
import { IconCircle } from "../../components/ui/Icon"
import { Chevron, Row } from "../../components/ui/Row"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { getShortName } from "../../helpers/formatting"
import { useHasElapsed } from "../../hooks/useHasElapsed"
import { useUser } from "../../hooks/useSession"
import type { SignedInScreenProps } from "../../types/navigation"

const DOUBLE_TAP_INTERVAL_MS = 400

const HINT_BY_ROLE: Record<UserRole, string> = {
	student: "Give it only to your teachers, so that they can add you to a class.",
	teacher: "Give it to a colleague who wants to add you to their class.",
}

export function CodeAssignedScreen({ navigation }: SignedInScreenProps<"CodeAssigned">): ReactNode {
	const { id, displayName, avatarUrl, role } = useUser()
	// Continue replaces "Get my code", so a double tap would skip the code and the recovery key.
	const canContinue = useHasElapsed(DOUBLE_TAP_INTERVAL_MS)
	return (
		<Screen
			footer={
				<Button
					label="Continue"
					disabled={!canContinue}
					onPress={() => navigation.replace("Groups")}
				/>
			}
		>
			<ScrollContent centered>
				<Headline
					prominent
					graphic={<Avatar id={id} name={displayName} imageUrl={avatarUrl} size={80} />}
					title={`Welcome, ${getShortName(displayName)}`}
				/>
				<CodeCard hint={HINT_BY_ROLE[role]} />
				<RowCard>
					<Row
						title="Save your recovery key"
						subtitle="It’s secret, and signs you in on a new phone"
						leading={<IconCircle name="key" tone="warning" />}
						trailing={<Chevron />}
						onPress={() => navigation.navigate("RecoveryKey")}
					/>
				</RowCard>
			</ScrollContent>
		</Screen>
	)
}
