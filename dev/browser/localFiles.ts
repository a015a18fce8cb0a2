import type { LocalFiles } from "@chalkpost/mobile/services/adapters"
import { createStore, del, delMany, get, keys as listKeys, set, update } from "idb-keyval"

const fileStore = createStore("chalkpost-files", "files")

async function readBlob(uri: string): Promise<Blob> {
	return (await fetch(uri)).blob()
}

/** Returns an object URL of the same bytes, which the browser displays as `mimeType`. */
export async function createTypedUrl(uri: string, mimeType: string): Promise<string> {
	return URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }))
}

/** Files are blobs in IndexedDB, keyed by path. Their URIs are object URLs. */
export const localFiles: LocalFiles = {
	importFile: async (sourceUri, path) => set(path, await readBlob(sourceUri), fileStore),
	appendBytes: (path, bytes) =>
		update<Blob>(path, (blob) => new Blob([blob ?? "", bytes]), fileStore),
	async moveFile(sourcePath, destinationPath) {
		await set(destinationPath, await get(sourcePath, fileStore), fileStore)
		await del(sourcePath, fileStore)
	},
	async getFileUri(path) {
		const blob = await get<Blob>(path, fileStore)
		return blob ? URL.createObjectURL(blob) : null
	},
	getFileSize: async (uri) => (await readBlob(uri)).size,
	async deletePath(path) {
		const paths = await listKeys<string>(fileStore)
		await delMany(
			paths.filter((storedPath) => `${storedPath}/`.startsWith(`${path}/`)),
			fileStore,
		)
	},
	createFormPart: ({ uri }) => readBlob(uri),
	// The browser caches no image, because the server sends `Cache-Control: no-store`.
	clearImageCache: () => Promise.resolve(),
}
