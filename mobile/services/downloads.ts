import { BYTES_PER_MEGABYTE, splitFileName, type Attachment } from "@chalkpost/protocol"
import { ClientError, ignoreError, throwStorageError } from "../helpers/clientError"
import type { LocalFile } from "../types/files"
import type { ClientDependencies } from "./adapters"
import type { Api } from "./api"
import type { TransferOptions } from "./httpClient"

/** axios buffers a whole response, so a file is fetched in ranges of this size. */
const RANGE_BYTES = 4 * BYTES_PER_MEGABYTE
/** 60 code points of up to 4 bytes fit the file systems' limit of 255 bytes. */
const MAX_LOCAL_STEM_LENGTH = 60

/** Replaces the characters that are special in a file URI or invalid on shared storage. */
function getLocalFileName(fileName: string): string {
	const { stem, extension } = splitFileName(fileName.replace(/["#%*/:<>?[\\\]^`{|}]/g, "_"))
	return `${Array.from(stem).slice(0, MAX_LOCAL_STEM_LENGTH).join("")}.${extension}`
}

/** Downloads `attachment` into `directory`, unless a complete copy is already there. */
export async function downloadAttachment(
	api: Api,
	{ localFiles, generateUuid }: ClientDependencies,
	directory: string,
	{ url, mimeType, sizeBytes, ...attachment }: Attachment,
	{ signal, onProgress }: TransferOptions,
): Promise<LocalFile> {
	const fileName = getLocalFileName(attachment.fileName)
	const path = `${directory}/${fileName}`

	async function downloadRanges(temporaryPath: string): Promise<void> {
		for (let start = 0; start < sizeBytes; start += RANGE_BYTES) {
			const length = Math.min(RANGE_BYTES, sizeBytes - start)
			const bytes = await api.downloadRange(url, start, start + length, {
				signal,
				onProgress: (fraction) => onProgress?.((start + fraction * length) / sizeBytes),
			})
			if (bytes.byteLength !== length) {
				throw new ClientError("network", `Expected ${length} bytes, received ${bytes.byteLength}`)
			}
			await localFiles.appendBytes(temporaryPath, new Uint8Array(bytes)).catch(throwStorageError)
		}
		// If `directory` was deleted between two ranges, the file holds only the later ones.
		const temporaryUri = await localFiles.getFileUri(temporaryPath)
		if (!temporaryUri || (await localFiles.getFileSize(temporaryUri)) !== sizeBytes) {
			throw new ClientError("storage_failed", `Download ${attachment.id} was stored incompletely`)
		}
		await localFiles.moveFile(temporaryPath, path).catch(throwStorageError)
	}

	let uri = await localFiles.getFileUri(path)
	if (!uri) {
		const temporaryPath = `${directory}/${generateUuid()}.part`
		await downloadRanges(temporaryPath).finally(() =>
			localFiles.deletePath(temporaryPath).catch(ignoreError),
		)
		uri = await localFiles.getFileUri(path)
	}
	if (!uri) throw new ClientError("file_missing", `Download ${attachment.id} was deleted`)
	return { uri, fileName, mimeType, sizeBytes }
}
