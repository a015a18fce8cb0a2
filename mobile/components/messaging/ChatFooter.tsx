import { canSendMessage, type GroupSummary } from "@chalkpost/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatMuteSuffix } from "../../helpers/dates"
import { ADMIN_ONLY_NOTICE, MUTED_NOTICE } from "../../helpers/failureText"
import { theme } from "../../helpers/theme"
import { useCurrentTime } from "../../hooks/useCurrentTime"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Composer } from "./Composer"

/** The composer, or the reason why the user cannot send. */
export function ChatFooter({ summary }: { summary: GroupSummary }): ReactNode {
	const { mutedUntil } = summary
	const now = useCurrentTime(mutedUntil)
	const permission = canSendMessage(summary, summary, now)
	if (permission.allowed)
		return (
			<View style={styles.footer}>
				<Composer groupId={summary.id} />
			</View>
		)

	const isMuteNotice = permission.reason === "muted" && mutedUntil !== null
	return (
		<View style={[styles.footer, styles.notice]}>
			<Icon name={isMuteNotice ? "volume-mute" : "lock-closed"} size={16} color="secondaryText" />
			<AppText size="small" color="secondaryText" style={styles.noticeText}>
				{isMuteNotice ? MUTED_NOTICE + formatMuteSuffix(mutedUntil, now) : ADMIN_ONLY_NOTICE}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	footer: {
		gap: theme.spacing.xs,
		padding: theme.spacing.sm,
		borderTopWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	notice: { minHeight: 69, flexDirection: "row", alignItems: "center", justifyContent: "center" },
	noticeText: { flexShrink: 1 },
})
