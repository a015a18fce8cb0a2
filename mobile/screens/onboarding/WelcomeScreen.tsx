import type { UserRole } from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { ExpiredAccountNotice } from "../../components/account/ExpiredAccountNotice"
import { Button } from "../../components/ui/Button"
import { Card, RowCard } from "../../components/ui/Card"
import { Headline } from "../../components/ui/EmptyState"
import { Icon, IconCircle } from "../../components/ui/Icon"
import { Notice } from "../../components/ui/Notice"
import { Row } from "../../components/ui/Row"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { ROLE_LABELS } from "../../helpers/formatting"
import { theme, type ColorName } from "../../helpers/theme"
import type { IconName } from "../../types/icons"
import type { SignedOutScreenProps } from "../../types/navigation"

/** In a shorter window the graphics shrink, so that both roles are visible without scrolling. */
const MIN_REGULAR_HEIGHT = 700

const ROLE_OPTIONS: { role: UserRole; description: string; icon: IconName; color: ColorName }[] = [
	{ role: "teacher", description: "Set up and run classes", icon: "school", color: "primary" },
	{ role: "student", description: "Keep up with homework. Free.", icon: "book", color: "accent" },
]

export function WelcomeScreen({ navigation }: SignedOutScreenProps<"Welcome">): ReactNode {
	// The role is permanent, so none is preselected.
	const [selectedRole, setSelectedRole] = useState<UserRole | null>(null)
	const [isSubmitted, setIsSubmitted] = useState(false)
	const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT

	function openProfileSetup(): void {
		setIsSubmitted(true)
		if (selectedRole) navigation.navigate("ProfileSetup", { role: selectedRole })
	}

	return (
		<Screen
			footer={
				<>
					{isSubmitted && !selectedRole && <Notice text="Choose Teacher or Student first." />}
					<Button label="Sign in" onPress={openProfileSetup} />
					<Button
						variant="text"
						label="I already have an account"
						onPress={() => navigation.navigate("RecoverySignIn")}
					/>
				</>
			}
		>
			<ScrollContent centered>
				<Headline
					prominent
					graphic={
						<Card style={isCompact ? styles.compactLogo : styles.logo}>
							<Icon name="chatbubbles" size={isCompact ? 36 : 56} />
						</Card>
					}
					title="Chalkpost"
					message={"Class messages, with no phone number\nand no email address."}
				/>
				<ExpiredAccountNotice />
				<View
					role="radiogroup"
					aria-label="Your role"
					style={[styles.roles, !isCompact && styles.spacedRoles]}
				>
					{ROLE_OPTIONS.map(({ role, description, icon, color }) => {
						const isSelected = role === selectedRole
						return (
							<RowCard key={role}>
								<Row
									role="radio"
									aria-checked={isSelected}
									title={ROLE_LABELS[role]}
									subtitle={description}
									leading={<IconCircle name={icon} fillColor={color} size={isCompact ? 42 : 56} />}
									trailing={
										<Icon
											name={isSelected ? "checkmark-circle" : "ellipse-outline"}
											size={26}
											color={isSelected ? "primary" : "control"}
										/>
									}
									style={[styles.role, isSelected && styles.selectedRole]}
									onPress={() => setSelectedRole(role)}
								/>
							</RowCard>
						)
					})}
				</View>
			</ScrollContent>
		</Screen>
	)
}

const styles = StyleSheet.create({
	logo: { padding: theme.spacing.lg },
	compactLogo: { padding: theme.spacing.sm },
	roles: { gap: theme.spacing.sm },
	spacedRoles: { marginTop: theme.spacing.md },
	role: {
		paddingVertical: 14,
		borderWidth: 2,
		borderColor: theme.colors.transparent,
		borderRadius: theme.radii.card,
	},
	selectedRole: { borderColor: theme.colors.primary },
})
