import { isAdminRole, isMuted, type Member } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { formatMuteSuffix } from "../../helpers/dates"
import { ROLE_LABELS } from "../../helpers/formatting"
import { useCurrentTime } from "../../hooks/useCurrentTime"
import { useMemberActions } from "../../hooks/useMemberActions"
import { useSession } from "../../hooks/useSession"
import { showSheet } from "../../stores/overlays"
import type { GroupState } from "../../types/groupState"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Row"

interface MemberRowProps {
	group: GroupState
	member: Member
}

export function MemberRow({ group, member }: MemberRowProps): ReactNode {
	const { userId, displayName, avatarUrl, role, userRole, mutedUntil } = member
	const isSelf = useSession().userId === userId
	const now = useCurrentTime(mutedUntil)
	const actions = useMemberActions(group, member, now)
	const hasActions = actions.length > 0
	return (
		<Row
			testID="member-row"
			title={isSelf ? `${displayName} (you)` : displayName}
			subtitle={ROLE_LABELS[userRole]}
			subtitleAccessory={
				mutedUntil !== null &&
				isMuted(mutedUntil, now) && (
					<Badge tone="warning" text={`Muted${formatMuteSuffix(mutedUntil, now)}`} />
				)
			}
			leading={<Avatar id={userId} name={displayName} imageUrl={avatarUrl} />}
			trailing={
				<>
					{isAdminRole(role) && <Badge text={role === "owner" ? "Owner" : "Admin"} />}
					{hasActions && <Icon name="ellipsis-horizontal" color="secondaryText" />}
				</>
			}
			onPress={hasActions ? () => showSheet({ title: displayName, actions }) : undefined}
		/>
	)
}
