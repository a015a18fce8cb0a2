import { useEffect } from "react"
import { BackHandler, Keyboard, Platform } from "react-native"

/** Hides the keyboard, and makes Android's Back button call `onClose` while mounted. */
export function useModalBehavior(onClose: () => void): void {
	useEffect(() => {
		Keyboard.dismiss()
		if (Platform.OS !== "android") return
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onClose()
			return true
		})
		return () => subscription.remove()
	}, [onClose])
}
