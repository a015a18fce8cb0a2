import { parseCodeInput, parseCodeList, type UserPreview } from "@chalkpost/protocol"
import { useRef, useState, type ReactNode } from "react"
import type { TextInput } from "react-native"
import { CodeField } from "../../components/codes/CodeField"
import { LookupResult } from "../../components/codes/LookupResult"
import { RecentAdditions } from "../../components/codes/RecentAdditions"
import { Button } from "../../components/ui/Button"
import { Header } from "../../components/ui/Header"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { getListProblemText } from "../../helpers/codeText"
import { useAdditions } from "../../hooks/useAdditions"
import { useCodeLookup } from "../../hooks/useCodeLookup"
import { useSession } from "../../hooks/useSession"
import { runAction } from "../../stores/overlays"
import type { GroupScreenProps } from "../../types/navigation"

export function AddMembersScreen({ navigation, group }: GroupScreenProps<"AddMembers">): ReactNode {
	const { id: groupId, name } = group.summary
	const { groupActions } = useSession()
	const inputRef = useRef<TextInput>(null)
	const [field, setField] = useState({ rawValue: "", code: "" })
	const lookup = useCodeLookup(field.code, group)
	const { additions, addCode, removeAddition } = useAdditions(groupId)

	function changeValue(rawValue: string): void {
		const input = parseCodeInput(rawValue)
		if (input.kind !== "list") return setField({ rawValue, code: input.code })
		const rows = parseCodeList(rawValue)
		if (getListProblemText(rows))
			navigation.navigate("PasteCodeList", { groupId, initialText: rawValue })
		else navigation.navigate("ReviewCodeList", { groupId, rows })
		changeValue("")
	}

	function replaceValue(rawValue: string): void {
		changeValue(rawValue)
		inputRef.current?.focus()
	}

	function submitCode(): void {
		if (lookup.state.kind !== "addable" && lookup.state.kind !== "pending") return
		addCode(field.code, lookup.getResult())
		replaceValue("")
	}

	function editAddition(code: string): void {
		removeAddition(code)
		replaceValue(code)
	}

	function undoAddition(code: string, user: UserPreview): void {
		runAction(`Couldn’t remove ${user.displayName}`, async () => {
			await groupActions.removeMember(groupId, user.id)
			removeAddition(code)
		})
	}

	return (
		<Screen header={<Header title="Add members" subtitle={name} />}>
			<ScrollContent>
				<CodeField inputRef={inputRef} {...field} onChange={changeValue} onSubmit={submitCode} />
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
