import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { showDialog } from "../stores/overlays"

/** Asks before the screen closes while `isDirty`. Returns the function that disables the guard. */
export function useDiscardGuard(isDirty: boolean): () => void {
	const navigation = useNavigation()
	const isDisabledRef = useRef(false)
	usePreventRemove(isDirty, ({ data }) => {
		const closeScreen = (): void => navigation.dispatch(data.action)
		if (isDisabledRef.current) return closeScreen()
		showDialog({
			title: "Discard your changes?",
			actions: [{ label: "Discard", isDestructive: true, onPress: closeScreen }],
		})
	})
	return () => {
		isDisabledRef.current = true
	}
}
