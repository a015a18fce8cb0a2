import { compareGroupsByActivity } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useStore } from "zustand"
import { CodeCard } from "../../components/codes/CodeCard"
import { GroupRow } from "../../components/groups/GroupRow"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { CardList } from "../../components/ui/CardList"
import { EmptyState, LoadingState } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { Screen } from "../../components/ui/Screen"
import { Touchable } from "../../components/ui/Touchable"
import { getFailureText } from "../../helpers/failureText"
import { useCurrentTime } from "../../hooks/useCurrentTime"
import { useIsOffline, useSession, useUser } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import type { SignedInScreenProps } from "../../types/navigation"

function GroupList({ isTeacher }: { isTeacher: boolean }): ReactNode {
	const { groups, synchronizer } = useSession()
	const { groupsById, isListLoaded, listFailure } = useStore(groups.store)
	const isOffline = useIsOffline()
	const now = useCurrentTime()
	const reload = useSubmission()
	const sortedGroups = Object.values(groupsById).sort((left, right) =>
		compareGroupsByActivity(left.summary, right.summary),
	)

	if (sortedGroups.length > 0) {
		return (
			<CardList
				sections={[{ key: "groups", data: sortedGroups }]}
				getKey={({ summary }) => summary.id}
				renderRow={(group) => <GroupRow group={group} now={now} />}
			/>
		)
	}
	if (isListLoaded) {
		return (
			<EmptyState
				icon="chatbubbles-outline"
				title="No classes yet"
				message={
					isTeacher
						? "Create a group, then add your students by their codes."
						: "Share your code with your teacher"
				}
			>
				{!isTeacher && <CodeCard />}
			</EmptyState>
		)
	}
	if (!listFailure && !isOffline) return <LoadingState />
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title="Couldn’t load your classes"
			message={getFailureText(listFailure ?? { reason: "network", details: {} })}
		>
			<Button
				variant="text"
				label="Retry"
				isPending={reload.isPending}
				onPress={() => reload.submit(() => synchronizer.synchronizeAll())}
			/>
			{!isTeacher && <CodeCard />}
		</EmptyState>
	)
}

export function GroupsScreen({ navigation }: SignedInScreenProps<"Groups">): ReactNode {
	const { id, displayName, avatarUrl, role } = useUser()
	const isTeacher = role === "teacher"
	return (
		<Screen
			header={
				<Header isRoot title="Classes">
					<Touchable
						aria-label="Profile"
						style={styles.profileButton}
						onPress={() => navigation.navigate("Profile")}
					>
						<Avatar id={id} name={displayName} imageUrl={avatarUrl} size={36} />
					</Touchable>
				</Header>
			}
			footer={
				isTeacher && (
					<Button
						icon="add"
						label="Create group"
						onPress={() => navigation.navigate("CreateGroup")}
					/>
				)
			}
		>
			<GroupList isTeacher={isTeacher} />
		</Screen>
	)
}

const styles = StyleSheet.create({
	profileButton: { alignItems: "center", justifyContent: "center" },
})
