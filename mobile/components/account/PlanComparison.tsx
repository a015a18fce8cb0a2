import type { PlanLimits } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatFileSize, PLAN_LABELS } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { RowCard } from "../ui/Card"

const FEATURES: { label: string; formatValue: (limits: PlanLimits) => string }[] = [
	{ label: "Plan", formatValue: ({ plan }) => PLAN_LABELS[plan] },
	{
		label: "Groups you own",
		formatValue: ({ maxOwnedGroups }) => String(maxOwnedGroups ?? "Unlimited"),
	},
	{ label: "File size", formatValue: ({ maxFileBytes }) => formatFileSize(maxFileBytes) },
	{ label: "Co-admins", formatValue: ({ coAdmins }) => (coAdmins ? "Yes" : "No") },
	{ label: "Timed mutes", formatValue: ({ scheduledMute }) => (scheduledMute ? "Yes" : "No") },
]

export function PlanComparison({ plans }: { plans: PlanLimits[] }): ReactNode {
	const teacherPlans = plans.filter(({ plan }) => plan !== "free")
	return (
		<RowCard>
			{FEATURES.map(({ label, formatValue }) => (
				<View key={label} accessible style={styles.row}>
					<AppText bold size="small" style={styles.label}>
						{label}
					</AppText>
					{teacherPlans.map((limits) => (
						<AppText
							key={limits.plan}
							centered
							bold={limits.plan === "pro"}
							size="small"
							color={limits.plan === "pro" ? "primary" : "secondaryText"}
							style={styles.value}
						>
							{formatValue(limits)}
						</AppText>
					))}
				</View>
			))}
		</RowCard>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
	},
	label: { flex: 3 },
	value: { flex: 2 },
})
