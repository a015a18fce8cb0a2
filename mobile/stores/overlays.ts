import type { ReactNode } from "react"
import { createStore } from "zustand/vanilla"
import { getFailure, isTransientFailure } from "../helpers/clientError"
import { getFailureText } from "../helpers/failureText"
import type { IconName } from "../types/icons"

export interface OverlayAction {
	label: string
	isDestructive?: boolean
	/** Called after the overlay has closed. */
	onPress: () => void
}

export interface SheetAction extends OverlayAction {
	icon: IconName
	badge?: string
}

export interface SheetOptions {
	title: string
	message?: string
	actions: SheetAction[]
}

export interface DialogOptions {
	title: string
	message?: string
	content?: ReactNode
	/** A dismiss button is always added. */
	actions?: OverlayAction[]
}

export interface ToastOptions {
	text: string
	onPress?: () => void
}

interface OverlayState {
	sheet: SheetOptions | null
	dialog: DialogOptions | null
	toast: ToastOptions | null
	runningActionCount: number
}

export const overlayStore = createStore<OverlayState>(() => ({
	sheet: null,
	dialog: null,
	toast: null,
	runningActionCount: 0,
}))

export function showSheet(sheet: SheetOptions): void {
	overlayStore.setState({ sheet })
}

export function showDialog(dialog: DialogOptions): void {
	overlayStore.setState({ dialog })
}

export function showToast(toast: ToastOptions): void {
	overlayStore.setState({ toast })
}

export function closeOverlays(): void {
	overlayStore.setState({ sheet: null, dialog: null, toast: null })
}

function addRunningActions(count: number): void {
	overlayStore.setState((state) => ({ runningActionCount: state.runningActionCount + count }))
}

/** Runs `action` behind a spinner. A failure opens a dialog, with Retry if retrying can help. */
export function runAction(failureTitle: string, action: () => Promise<unknown>): void {
	addRunningActions(1)
	action()
		.finally(() => addRunningActions(-1))
		.catch((error: unknown) => {
			const failure = getFailure(error)
			const isRetryable = isTransientFailure(failure) || failure.reason === "code_unavailable"
			showDialog({
				title: failureTitle,
				message: getFailureText(failure),
				actions: isRetryable
					? [{ label: "Try again", onPress: () => runAction(failureTitle, action) }]
					: [],
			})
		})
}
