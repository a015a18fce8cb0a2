import { parseCodeInput, parseCodeList, type UserPreview } from "@chalkpost/protocol"
import { useRef, useState, type ReactNode } from "react"
import type { TextInput } from "react-native"
import { CodeField } from "../../components/codes/CodeField"
import { LookupResult } from "../../components/codes/LookupResult"
import { RecentAdditions } from "../../components/codes/RecentAdditions"
import { Button } from "../../components/ui/Button"
import { Header } from "../../components/ui/Header"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { getDisplayedCode, getListProblemText } from "../../helpers/codeText"
import { useAdditions } from "../../hooks/useAdditions"
import { useCodeLookup } from "../../hooks/useCodeLookup"
import { useSession } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import type { GroupScreenProps } from "../../types/navigation"

export function AddMembersScreen({ navigation, group }: GroupScreenProps<"AddMembers">): ReactNode {
	const { id: groupId, name } = group.summary
	const { groupActions } = useSession()
	const inputRef = useRef<TextInput>(null)
	const [rawValue, setRawValue] = useState("")
	const code = getDisplayedCode(rawValue)
	const lookup = useCodeLookup(code, group)
	const { additions, addCode, removeAddition } = useAdditions(groupId)

	function openCodeList(text: string): void {
		const rows = parseCodeList(text)
		if (getListProblemText(rows))
			navigation.navigate("PasteCodeList", { groupId, initialText: text })
		else navigation.navigate("ReviewCodeList", { groupId, rows })
		setRawValue("")
	}

	function changeValue(nextValue: string): void {
		// A list that is being typed opens on Enter, rather than in the middle of its second code.
		const isKeystroke = Math.abs(nextValue.length - rawValue.length) === 1
		if (!isKeystroke && parseCodeInput(nextValue).kind === "list") openCodeList(nextValue)
		else setRawValue(nextValue)
	}

	function replaceValue(nextValue: string): void {
		setRawValue(nextValue)
		inputRef.current?.focus()
	}

	function submitCode(): void {
		if (parseCodeInput(rawValue).kind === "list") return openCodeList(rawValue)
		// A wrong code leaves the field too, or the next code would be appended to it.
		if (code !== "") addCode(code, lookup.getResult)
		replaceValue("")
	}

	function editAddition(failedCode: string): void {
		removeAddition(failedCode)
		replaceValue(failedCode)
	}

	function undoAddition(addedCode: string, user: UserPreview): void {
		runAction(`Couldn’t remove ${user.displayName}`, async () => {
			await groupActions.removeMember(groupId, user.id)
			removeAddition(addedCode)
		})
	}

	return (
		<Screen header={<Header title="Add members" subtitle={name} />}>
			<ScrollContent>
				<CodeField
					inputRef={inputRef}
					rawValue={rawValue}
					code={code}
					onChange={changeValue}
					onSubmit={submitCode}
				/>
				<LookupResult state={lookup.state} onAdd={submitCode} />
				<Button
					variant="text"
					icon="clipboard-outline"
					label="Paste a list of codes"
					onPress={() => navigation.navigate("PasteCodeList", { groupId })}
				/>
				<RecentAdditions additions={additions} onEdit={editAddition} onUndo={undoAddition} />
			</ScrollContent>
		</Screen>
	)
}
