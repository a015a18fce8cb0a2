import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { getFailureText } from "../../helpers/failureText"
import { theme } from "../../helpers/theme"
import { useMessageMenu } from "../../hooks/useMessageMenu"
import { useSession } from "../../hooks/useSession"
import type { OutboxEntry } from "../../types/outbox"
import { FileCard } from "../files/FileCard"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Icon } from "../ui/Icon"
import { ProgressBar } from "../ui/ProgressBar"
import { Touchable } from "../ui/Touchable"
import { Bubble, BubbleCaption, BubbleText } from "./Bubble"

function FailureAction({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
	return (
		<>
			<AppText aria-hidden bold size="small" color="danger">
				·
			</AppText>
			<Touchable style={styles.action} onPress={onPress}>
				<AppText bold size="small" color="danger" style={styles.actionLabel}>
					{label}
				</AppText>
			</Touchable>
		</>
	)
}

export const PendingMessageRow = memo(function PendingMessageRow({
	entry,
}: {
	entry: OutboxEntry
}): ReactNode {
	const { clientId, text, file, status, failure } = entry
	const { outbox } = useSession()
	const { showPendingMenu, confirmEntryDeletion } = useMessageMenu()
	const uploadFraction = useStore(outbox.store, (state) => state.uploadProgress[clientId])
	const showMenu = (): void => showPendingMenu(entry)

	function cancelUpload(): void {
		outbox.updateEntry(clientId, {
			status: "failed",
			failure: { reason: "cancelled", details: {} },
		})
	}

	return (
		<View style={styles.row}>
			<Bubble hasOwnStyle hasAttachment={file !== null} onLongPress={showMenu}>
				{text !== null && <BubbleText hasOwnStyle text={text} onLongPress={showMenu} />}
				{file && <FileCard file={file} style={styles.file} />}
				{status === "sending" && <BubbleCaption hasOwnStyle text="sending" />}
			</Bubble>
			{status === "sending" && file && !entry.attachmentId && (
				<View style={styles.statusLine}>
					<ProgressBar label="Uploading" fraction={uploadFraction ?? 0} />
					<Button variant="text" label="Cancel" aria-label="Cancel upload" onPress={cancelUpload} />
				</View>
			)}
			{failure && (
				<AppText size="small" color="danger" style={styles.failure}>
					{getFailureText(failure)}
				</AppText>
			)}
			{status === "failed" && (
				<View role="alert" style={styles.statusLine}>
					<Icon name="alert-circle" size={16} color="danger" />
					<AppText bold size="small" color="danger">
						failed
					</AppText>
					<FailureAction label="Retry" onPress={() => outbox.retryMessage(clientId)} />
					<FailureAction label="Delete" onPress={() => confirmEntryDeletion(clientId)} />
				</View>
			)}
		</View>
	)
})

const styles = StyleSheet.create({
	row: { alignItems: "flex-end", paddingVertical: 4 },
	file: { marginVertical: 4 },
	statusLine: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 6 },
	failure: { maxWidth: "80%", marginTop: theme.spacing.xs, textAlign: "right" },
	action: { alignItems: "center", justifyContent: "center" },
	actionLabel: { textDecorationLine: "underline" },
})
