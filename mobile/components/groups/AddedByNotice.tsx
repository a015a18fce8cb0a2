import type { GroupSummary } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLeaveGroup } from "../../hooks/useLeaveGroup"
import { useSession } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import { AppText } from "../ui/AppText"
import { Button, IconButton } from "../ui/Button"

interface AddedByNoticeProps {
	summary: GroupSummary
	addedByDisplayName: string
}

export function AddedByNotice({ summary, addedByDisplayName }: AddedByNoticeProps): ReactNode {
	const { groupActions } = useSession()
	const confirmLeave = useLeaveGroup(summary)
	return (
		<View style={styles.notice}>
			<AppText size="small" style={styles.text}>
				<AppText bold size="small">
					{addedByDisplayName}
				</AppText>{" "}
				added you. Not your class?
			</AppText>
			<Button variant="text" label="Leave" onPress={confirmLeave} />
			<IconButton
				icon="close"
				label="Dismiss"
				onPress={() =>
					runAction("Couldn’t dismiss this notice", () =>
						groupActions.dismissAddedByNotice(summary.id),
					)
				}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: theme.spacing.md,
		paddingRight: theme.spacing.sm,
		gap: theme.spacing.xs,
		borderBottomWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	text: { flex: 1, minWidth: 0, paddingVertical: theme.spacing.xs },
})
