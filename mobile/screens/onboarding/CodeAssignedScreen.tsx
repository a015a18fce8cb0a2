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
import { useUser } from "../../hooks/useSession"
import type { SignedInScreenProps } from "../../types/navigation"

const HINT_BY_ROLE: Record<UserRole, string> = {
	student: "Give it only to your teachers, so that they can add you to a class.",
	teacher: "Give it to a colleague who wants to add you to their class.",
}

export function CodeAssignedScreen({ navigation }: SignedInScreenProps<"CodeAssigned">): ReactNode {
	const { id, displayName, avatarUrl, role } = useUser()
	return (
		<Screen footer={<Button label="Continue" onPress={() => navigation.replace("Groups")} />}>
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
