import { usePreventRemove } from "@react-navigation/native"
import { useState, type ReactElement, type ReactNode } from "react"
import { CodeEditor } from "../../components/codes/CodeEditor"
import { CodeListReview } from "../../components/codes/CodeListReview"
import { Button } from "../../components/ui/Button"
import { Header } from "../../components/ui/Header"
import { Notice } from "../../components/ui/Notice"
import { Screen } from "../../components/ui/Screen"
import { Spinner } from "../../components/ui/Spinner"
import { SubmitButton } from "../../components/ui/SubmitButton"
import { getLookupFailureText } from "../../helpers/codeText"
import { formatCount } from "../../helpers/formatting"
import { useCodeListReview, type ReviewRow } from "../../hooks/useCodeListReview"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useSubmission } from "../../hooks/useSubmission"
import { showDialog } from "../../stores/overlays"
import type { GroupScreenProps } from "../../types/navigation"

export function ReviewCodeListScreen({
	route,
	navigation,
	group,
}: GroupScreenProps<"ReviewCodeList">): ReactNode {
	const { groupId, rows } = route.params
	const review = useCodeListReview(rows, group)
	const submission = useSubmission()
	const [editedRow, setEditedRow] = useState<ReviewRow | null>(null)
	const { reviewRows, selectedCodes, hasUncheckedCodes, lookupFailure } = review
	const addedCount = reviewRows.filter(({ kind }) => kind === "added").length
	const problemCount = reviewRows.filter(({ kind }) => kind === "problem").length
	const closeEditor = (): void => setEditedRow(null)
	// Back closes the editor rather than the whole list.
	usePreventRemove(editedRow !== null, closeEditor)
	useDiscardGuard(editedRow === null && review.hasUnsavedEdits)

	if (editedRow) {
		return (
			<Screen header={<Header title="Edit code" subtitle={group.summary.name} />}>
				<CodeEditor
					line={editedRow.line}
					initialCode={editedRow.code}
					onCancel={closeEditor}
					onSave={(code) => {
						review.replaceCode(editedRow.index, code)
						closeEditor()
					}}
				/>
			</Screen>
		)
	}

	function finishReview(): void {
		const openChat = (): void => navigation.popTo("Chat", { groupId })
		if (problemCount === 0) return openChat()
		showDialog({
			title: `Finish without ${formatCount(problemCount, "row")}?`,
			message: "Anyone with a wrong or missing code hasn’t been added. You can add them later.",
			actions: [{ label: "Finish", onPress: openChat }],
		})
	}

	function renderStatus(): ReactElement | null {
		if (lookupFailure)
			return <Notice text={getLookupFailureText(lookupFailure)} onRetry={review.retryLookup} />
		if (hasUncheckedCodes) return <Spinner size="large" />
		return null
	}

	function renderAction(): ReactNode {
		if (selectedCodes.length === 0) {
			return !hasUncheckedCodes && <Button label="Done" onPress={finishReview} />
		}
		return (
			<SubmitButton
				label={`Add ${formatCount(selectedCodes.length, "member")}`}
				submission={submission}
				formatFailure={getLookupFailureText}
				onPress={() => submission.submit(review.addSelectedCodes)}
			/>
		)
	}

	return (
		<Screen
			header={<Header title="Check the list" subtitle={group.summary.name} />}
			footer={
				<>
					{addedCount > 0 && (
						<Notice tone="success" text={`Added ${formatCount(addedCount, "member")}`} />
					)}
					{renderAction()}
				</>
			}
		>
			<CodeListReview
				rows={reviewRows}
				header={renderStatus()}
				onEdit={setEditedRow}
				onToggle={review.toggleCode}
			/>
		</Screen>
	)
}
