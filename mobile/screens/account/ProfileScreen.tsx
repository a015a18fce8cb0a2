import { getPlanLimits, type UpdateProfileRequest } from "@chalkpost/protocol"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, type ReactNode } from "react"
import { Linking } from "react-native"
import { useStore } from "zustand"
import { CodeCard } from "../../components/codes/CodeCard"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { Header } from "../../components/ui/Header"
import { Icon } from "../../components/ui/Icon"
import { Chevron, Row } from "../../components/ui/Row"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { SwitchRow } from "../../components/ui/SwitchRow"
import { ignoreError } from "../../helpers/clientError"
import { formatDate } from "../../helpers/dates"
import { PLAN_LABELS, ROLE_LABELS } from "../../helpers/formatting"
import { useAccountDialogs } from "../../hooks/useAccountDialogs"
import { useCurrentTime } from "../../hooks/useCurrentTime"
import { useSession, useUser } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import type { SignedInScreenProps } from "../../types/navigation"

export function ProfileScreen({ navigation }: SignedInScreenProps<"Profile">): ReactNode {
	const { account, pushPermissionStore } = useSession()
	const user = useUser()
	const { permission } = useStore(pushPermissionStore)
	const { plan } = getPlanLimits(user, useCurrentTime(user.planExpiresAt))
	const dialogs = useAccountDialogs()
	const isUpgradable = plan === "standard"

	// Another device can replace the code, and the operator can change the plan.
	useFocusEffect(useCallback(() => void account.refreshUser().catch(ignoreError), [account]))

	function updateProfile(changes: UpdateProfileRequest): void {
		runAction("Couldn’t save the change", () => account.updateProfile(changes))
	}

	return (
		<Screen header={<Header title="Profile" />}>
			<ScrollContent>
				<RowCard>
					<Row
						title={user.displayName}
						subtitle={ROLE_LABELS[user.role]}
						leading={
							<Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={56} />
						}
						trailing={
							<Button
								variant="text"
								label="Edit"
								onPress={() => navigation.navigate("EditProfile")}
							/>
						}
					/>
				</RowCard>
				<CodeCard>
					<Button variant="text" label="Get a new code" onPress={dialogs.confirmCodeReplacement} />
				</CodeCard>
				<RowCard>
					<SwitchRow
						icon="keypad-outline"
						title="Teachers can add me by code"
						value={user.codeEnabled}
						onChange={(codeEnabled) => updateProfile({ codeEnabled })}
					/>
					<Row
						title={`Plan: ${PLAN_LABELS[plan]}`}
						subtitle={
							plan === "pro" && user.planExpiresAt
								? `Until ${formatDate(user.planExpiresAt)}`
								: undefined
						}
						leading={<Icon name="star-outline" />}
						trailing={
							isUpgradable && (
								<AppText bold color="primary">
									Upgrade
								</AppText>
							)
						}
						onPress={isUpgradable ? () => navigation.navigate("Upgrade") : undefined}
					/>
					<SwitchRow
						icon="notifications-outline"
						title="Notifications"
						value={user.pushEnabled}
						onChange={(pushEnabled) => updateProfile({ pushEnabled })}
					/>
					{permission === "denied" && (
						<Row
							title="Notifications off – enable in Settings"
							titleColor="warning"
							leading={<Icon name="notifications-off-outline" color="warning" />}
							trailing={<Chevron />}
							onPress={() =>
								runAction("Couldn’t open Settings", async () => Linking.openSettings())
							}
						/>
					)}
					<Row
						title="Recovery key"
						leading={<Icon name="key-outline" />}
						trailing={<Chevron />}
						onPress={() => navigation.navigate("RecoveryKey")}
					/>
					<Row
						title="Sign out"
						leading={<Icon name="log-out-outline" />}
						onPress={dialogs.confirmSignOut}
					/>
				</RowCard>
				<Button
					variant="dangerText"
					icon="trash-outline"
					label="Delete account"
					onPress={dialogs.confirmAccountDeletion}
				/>
			</ScrollContent>
		</Screen>
	)
}
