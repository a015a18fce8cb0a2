import type { Sharing } from "@chalkpost/mobile/services/adapters"
import { createTypedUrl } from "./localFiles"

export const sharing: Sharing = {
	async shareText(text) {
		await navigator.clipboard.writeText(text)
		return "copied"
	},
	async openFile(file) {
		// A browser cannot display a Word file, so it downloads it for another application.
		if (file.mimeType.includes("word")) await this.saveFile(file)
		else window.open(await createTypedUrl(file.uri, file.mimeType))
	},
	async saveFile({ uri, fileName }) {
		Object.assign(document.createElement("a"), { href: uri, download: fileName }).click()
		return "saved"
	},
}
