import { Directory, File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"
import { ClientError, throwStorageError } from "../../helpers/clientError"
import type { Sharing } from "../adapters"

const FLAG_GRANT_READ_URI_PERMISSION = 1

export const sharing: Sharing = {
	async shareText(message) {
		await Share.share({ message })
		return "shared"
	},

	async openFile({ uri, mimeType }) {
		if (Platform.OS !== "android") return shareAsync(uri, { mimeType })
		// Android's share sheet sends a file rather than opening it.
		await startActivityAsync("android.intent.action.VIEW", {
			data: new File(uri).contentUri,
			type: mimeType,
			flags: FLAG_GRANT_READ_URI_PERMISSION,
		}).catch((error: unknown) => {
			throw new ClientError(
				"no_application",
				`ACTION_VIEW failed for ${mimeType}: ${String(error)}`,
			)
		})
	},

	async saveFile({ uri }) {
		const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
			if (/cancel/i.test(String(error))) return null
			throw error
		})
		if (!directory) return "cancelled"
		await new File(uri).copy(directory).catch(throwStorageError)
		return "saved"
	},
}
