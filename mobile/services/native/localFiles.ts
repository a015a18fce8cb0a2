import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import type { LocalFiles } from "../adapters"

function getFile(path: string): File {
	return new File(Paths.document, path)
}

function prepareFile(path: string): File {
	const file = getFile(path)
	file.parentDirectory.create({ intermediates: true, idempotent: true })
	return file
}

export const localFiles: LocalFiles = {
	importFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path)),
	async appendBytes(path, bytes) {
		const file = prepareFile(path)
		if (!file.exists) file.create()
		file.write(bytes, { append: true })
	},
	moveFile: async (sourcePath, destinationPath) =>
		getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),
	async getFileUri(path) {
		const file = getFile(path)
		return file.exists ? file.uri : null
	},
	getFileSize: async (uri) => new File(uri).size,
	async deletePath(path) {
		for (const entry of [getFile(path), new Directory(Paths.document, path)]) {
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
