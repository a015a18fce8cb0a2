import type { GroupSummary } from "./entities"

/** Returns the later of the latest message's time and the caller's join time, in epoch ms. */
function getActivityTime({ latestMessage, joinedAt }: GroupSummary): number {
	return Math.max(Date.parse(latestMessage?.sentAt ?? joinedAt), Date.parse(joinedAt))
}

/** Orders groups by latest activity first, then by id. */
export function compareGroupsByActivity(left: GroupSummary, right: GroupSummary): number {
	return getActivityTime(right) - getActivityTime(left) || (left.id < right.id ? -1 : 1)
}
