import { parseCodeList } from "@chalkpost/protocol"
import { useIsFocused } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Header } from "../../components/ui/Header"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { TextField } from "../../components/ui/TextField"
import { getListProblemText } from "../../helpers/codeText"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import type { GroupScreenProps } from "../../types/navigation"

export function PasteCodeListScreen({
	route,
	navigation,
	group,
}: GroupScreenProps<"PasteCodeList">): ReactNode {
	const { groupId, initialText = "" } = route.params
	const [text, setText] = useState(initialText)
	const [isSubmitted, setIsSubmitted] = useState(false)
	const rows = parseCodeList(text)
	const problemText = getListProblemText(rows)
	// A finished review closes this screen from above, without a question.
	useDiscardGuard(useIsFocused() && rows.length > 0)

	function openReview(): void {
		setIsSubmitted(true)
		if (!problemText) navigation.navigate("ReviewCodeList", { groupId, rows })
	}

	return (
		<Screen
			header={<Header title="Paste a list" subtitle={group.summary.name} />}
			footer={<Button label="Check the list" onPress={openReview} />}
		>
			<ScrollContent>
				<Card>
					<TextField
						label="List of codes"
						hint="Paste a spreadsheet column, whole rows with names, or a message full of codes. Only the codes leave your phone."
						errorText={isSubmitted || rows.length > 0 ? problemText : null}
						value={text}
						onChangeText={setText}
						multiline
						autoFocus
						autoCapitalize="none"
						autoCorrect={false}
						textAlignVertical="top"
						style={styles.input}
					/>
				</Card>
			</ScrollContent>
		</Screen>
	)
}

const styles = StyleSheet.create({
	input: { height: 180 },
})
