import { splitFileName } from "@chalkpost/protocol"
import { Directory, File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"
import { ClientError, throwStorageError } from "../../helpers/clientError"
import type { Sharing } from "../adapters"

const FLAG_GRANT_READ_URI_PERMISSION = 0x1
/** Without it, `startActivityAsync` stays pending, and rejects later calls, until the viewer closes. */
const FLAG_ACTIVITY_NEW_TASK = 0x10000000

/** Resolves to false if `directory` already has an entry with the name of `file`. */
async function copyUnlessNameExists(file: File, directory: Directory): Promise<boolean> {
	// iOS localizes the error message. On Android, a child's URI cannot be derived from its name.
	if (Platform.OS === "ios" && new File(directory, file.name).exists) return false
	try {
		await file.copy(directory)
		return true
	} catch (error) {
		if (/destination already exists/i.test(String(error))) return false
		throw error
	}
}

/** Copies "a.pdf" as "a (2).pdf" or the next free name if "a.pdf" exists. Overwrites nothing. */
async function copyWithUniqueName(file: File, directory: Directory): Promise<void> {
	if (await copyUnlessNameExists(file, directory)) return
	const { stem, extension } = splitFileName(file.name)
	let copyNumber = 1
	const getNextName = (): string => `${stem} (${++copyNumber}).${extension}`
	// On Android, a copy into a picked directory always has the name of its source.
	const temporaryFile = new File(file.parentDirectory, getNextName())
	try {
		await file.copy(temporaryFile, { overwrite: true })
		while (!(await copyUnlessNameExists(temporaryFile, directory))) {
			await temporaryFile.move(new File(file.parentDirectory, getNextName()), { overwrite: true })
		}
	} finally {
		if (temporaryFile.exists) temporaryFile.delete()
	}
}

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
			flags: FLAG_GRANT_READ_URI_PERMISSION | FLAG_ACTIVITY_NEW_TASK,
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
		await copyWithUniqueName(new File(uri), directory).catch(throwStorageError)
		return "saved"
	},
}
