import { getFailure } from "../../helpers/clientError"
import { getFailureText } from "../../helpers/failureText"
import { pickFile, type FileSource, type PickOptions } from "../../services/native/filePicker"
import { showDialog, type SheetAction } from "../../stores/overlays"
import type { LocalFile } from "../../types/files"

const ACTION_BY_SOURCE: Record<FileSource, Pick<SheetAction, "label" | "icon">> = {
	library: { label: "Photo library", icon: "images-outline" },
	camera: { label: "Camera", icon: "camera-outline" },
	document: { label: "Document", icon: "document-text-outline" },
}

/** Returns one sheet action per source. Each opens its picker and explains a refused file. */
export function createPickerActions(
	sources: FileSource[],
	options: PickOptions,
	onPick: (file: LocalFile) => void,
): SheetAction[] {
	return sources.map((source) => ({
		...ACTION_BY_SOURCE[source],
		onPress() {
			pickFile(source, options).then(
				(file) => file && onPick(file),
				(error: unknown) =>
					showDialog({
						title: "Couldn’t add this file",
						message: getFailureText(getFailure(error)),
					}),
			)
		},
	}))
}
