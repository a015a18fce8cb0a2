import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { Platform } from "react-native"
import BlobUtil from "react-native-blob-util"
import type { LocalFiles } from "../adapters"
import { getUserDirectory } from "../localPaths"

const ROOT_DIRECTORY_NAME = "chalkpost"
/** The cache directories in which the libraries behind `pickFile` store their results. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"]

function getRootDirectory(): Directory {
	return new Directory(Paths.document, ROOT_DIRECTORY_NAME)
}

function getFile(path: string): File {
	return new File(getRootDirectory(), path)
}

/** iOS backs the documents directory up to iCloud. On Android, the app config disables backups. */
async function excludeRootFromBackup(): Promise<void> {
	const rootDirectory = getRootDirectory()
	rootDirectory.create({ idempotent: true })
	await BlobUtil.ios.excludeFromBackupKey(rootDirectory.uri.replace("file://", ""))
}

async function prepareFile(path: string): Promise<File> {
	if (Platform.OS === "ios") await excludeRootFromBackup()
	const file = getFile(path)
	file.parentDirectory.create({ intermediates: true, idempotent: true })
	return file
}

export const localFiles: LocalFiles = {
	importFile: async (sourceUri, path) => new File(sourceUri).copy(await prepareFile(path)),
	async appendBytes(path, bytes) {
		const file = await prepareFile(path)
		if (!file.exists) file.create()
		file.write(bytes, { append: true })
	},
	moveFile: async (sourcePath, destinationPath) =>
		getFile(sourcePath).move(await prepareFile(destinationPath), { overwrite: true }),
	async getFileUri(path) {
		const file = getFile(path)
		return file.exists ? file.uri : null
	},
	getFileSize: async (uri) => new File(uri).size,
	async deletePath(path) {
		// `exists` is false for the one whose kind differs from the entry at `path`.
		const entries = [getFile(path), new Directory(getRootDirectory(), path)]
		// Picked files belong to the signed-in user, although they are outside that user's directory.
		if (path === getUserDirectory(Paths.basename(path))) {
			entries.push(...PICKER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)))
		}
		for (const entry of entries) {
			if (entry.exists) entry.delete()
		}
	},
	// React Native's FormData streams a file from this descriptor in place of a Blob.
	createFormPart: async ({ uri, fileName, mimeType }) =>
		({ uri, name: fileName, type: mimeType }) as unknown as Blob,
	async clearImageCache() {
		await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
	},
}
