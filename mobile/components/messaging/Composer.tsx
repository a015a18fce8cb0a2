import {
	countCodePoints,
	getPlanLimits,
	MAX_MESSAGE_LENGTH,
	normalizeMessageText,
} from "@chalkpost/protocol"
import { useRef, useState, type ReactNode } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import { getFailureText } from "../../helpers/failureText"
import { formatCount } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useSession, useUser } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import type { Draft } from "../../stores/drafts"
import { showSheet } from "../../stores/overlays"
import { FileCard } from "../files/FileCard"
import { createPickerActions } from "../files/pickerActions"
import { IconButton } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { INPUT_TEXT_STYLE } from "../ui/TextField"

export function Composer({ groupId }: { groupId: string }): ReactNode {
	const { outbox, drafts, dependencies } = useSession()
	const user = useUser()
	const inputRef = useRef<TextInput>(null)
	const submission = useSubmission()
	const [draft, setDraft] = useState(() => drafts.getDraft(groupId))
	const text = normalizeMessageText(draft.text)
	const excessLength = countCodePoints(text) - MAX_MESSAGE_LENGTH
	const isCopyingFile = submission.isPending && draft.file !== null
	const isSendable = (text !== "" || draft.file !== null) && excessLength <= 0

	function updateDraft(changes: Partial<Draft>): void {
		const nextDraft = { ...drafts.getDraft(groupId), ...changes }
		drafts.saveDraft(groupId, nextDraft)
		setDraft(nextDraft)
	}

	function showAttachSheet(): void {
		const options = {
			localFiles: dependencies.localFiles,
			maxFileBytes: getPlanLimits(user, new Date()).maxFileBytes,
		}
		showSheet({
			title: "Attach",
			message: "Photos, PDFs and Word documents",
			actions: createPickerActions(["library", "camera", "document"], options, (file) =>
				updateDraft({ file }),
			),
		})
	}

	function sendDraft(): void {
		inputRef.current?.focus()
		submission.submit(async () => {
			await outbox.enqueueMessage(groupId, text || null, draft.file)
			// Copying a large file takes time, and text typed meanwhile is not part of the message.
			updateDraft({ file: null, text: drafts.getDraft(groupId).text.replace(draft.text, "") })
		})
	}

	return (
		<>
			{submission.failure && <Notice text={getFailureText(submission.failure)} />}
			{excessLength > 0 && (
				<Notice
					text={`Too long by ${formatCount(excessLength, "character")}. A message can have ${formatCount(MAX_MESSAGE_LENGTH, "character")}.`}
				/>
			)}
			{draft.file && (
				<FileCard
					singleLine
					file={draft.file}
					trailing={
						<IconButton
							icon="close"
							label="Remove attachment"
							disabled={isCopyingFile}
							onPress={() => updateDraft({ file: null })}
						/>
					}
				/>
			)}
			<View style={styles.controls}>
				<IconButton
					icon="attach"
					label="Attach"
					disabled={isCopyingFile}
					style={styles.attachButton}
					onPress={showAttachSheet}
				/>
				<TextInput
					ref={inputRef}
					aria-label="Message"
					placeholder="Message"
					placeholderTextColor={theme.colors.secondaryText}
					multiline
					value={draft.text}
					onChangeText={(value) => updateDraft({ text: value })}
					style={styles.input}
				/>
				<IconButton
					variant="primary"
					icon="send"
					label="Send"
					disabled={!isSendable || isCopyingFile}
					onPress={sendDraft}
				/>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	controls: { flexDirection: "row", alignItems: "flex-end", gap: theme.spacing.xs },
	attachButton: { backgroundColor: theme.colors.canvas },
	input: {
		...INPUT_TEXT_STYLE,
		flex: 1,
		minHeight: theme.touchTargetSize,
		maxHeight: 132,
		paddingHorizontal: theme.spacing.md,
		paddingTop: 11,
		paddingBottom: 11,
		borderRadius: theme.touchTargetSize / 2,
		backgroundColor: theme.colors.canvas,
	},
})
