import type { ReactNode } from "react"
import { useApp } from "../../hooks/useApp"
import { showSheet } from "../../stores/overlays"
import type { LocalFile } from "../../types/files"
import { Avatar } from "../ui/Avatar"
import { RowCard } from "../ui/Card"
import { IconCircle } from "../ui/Icon"
import { Chevron, Row } from "../ui/Row"
import { createPickerActions } from "./pickerActions"

const PREVIEW_SIZE = 64

/** A new image, null to delete the current one, or undefined to keep it. */
export type ImageChange = LocalFile | null | undefined

export interface ImageFieldProps {
	noun: string
	hint: string
	name: string
	currentUrl: string | null
	maxFileBytes: number
	change: ImageChange
	onChange: (change: ImageChange) => void
}

/** Chooses an optional avatar or group icon. */
export function ImageField({
	noun,
	hint,
	name,
	currentUrl,
	maxFileBytes,
	change,
	onChange,
}: ImageFieldProps): ReactNode {
	const { localFiles } = useApp().dependencies
	const imageUrl = change === undefined ? currentUrl : change?.uri
	const title = imageUrl ? `Change ${noun}` : `Add ${noun} (optional)`

	function showOptions(): void {
		const actions = createPickerActions(
			["library", "camera"],
			{ localFiles, maxFileBytes },
			onChange,
		)
		if (imageUrl) {
			actions.push({
				label: `Remove ${noun}`,
				icon: "trash-outline",
				isDestructive: true,
				onPress: () => onChange(currentUrl ? null : undefined),
			})
		}
		showSheet({ title, message: hint, actions })
	}

	return (
		<RowCard>
			<Row
				title={title}
				subtitle={hint}
				leading={
					imageUrl ? (
						<Avatar id="" name={name} imageUrl={imageUrl} size={PREVIEW_SIZE} />
					) : (
						<IconCircle name="camera" size={PREVIEW_SIZE} />
					)
				}
				trailing={<Chevron />}
				onPress={showOptions}
			/>
		</RowCard>
	)
}
