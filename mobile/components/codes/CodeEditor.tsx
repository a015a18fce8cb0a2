import { findCodeProblem } from "@chalkpost/protocol"
import { useRef, useState, type ReactNode } from "react"
import { getCodeProblemText, getDisplayedCode } from "../../helpers/codeText"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/Screen"
import { CodeField } from "./CodeField"

interface CodeEditorProps {
	/** The pasted line that the code belongs to. */
	line: string
	initialCode: string
	onSave: (code: string) => void
	onCancel: () => void
}

/** Corrects one code of a pasted list. */
export function CodeEditor({ line, initialCode, onSave, onCancel }: CodeEditorProps): ReactNode {
	const inputRef = useRef(null)
	const [rawValue, setRawValue] = useState(initialCode)
	const code = getDisplayedCode(rawValue)
	const problem = findCodeProblem(code)

	function saveCode(): void {
		if (!problem) onSave(code)
	}

	return (
		<ScrollContent>
			<AppText centered color="secondaryText" numberOfLines={3}>
				From your list: {line}
			</AppText>
			<CodeField
				inputRef={inputRef}
				rawValue={rawValue}
				code={code}
				onChange={setRawValue}
				onSubmit={saveCode}
			/>
			{problem && code !== "" && <Notice text={getCodeProblemText(problem)} />}
			<Button label="Save code" disabled={problem !== null} onPress={saveCode} />
			<Button variant="text" label="Cancel" onPress={onCancel} />
		</ScrollContent>
	)
}
