import { access, constants, mkdir, open, rm } from "node:fs/promises"
import { join } from "node:path"
import { describeError, StartupError } from "../errors"

/** `upload` holds the request's bytes until they are validated. */
const SUFFIX_BY_VARIANT = { content: "", thumbnail: ".thumbnail", upload: ".upload" }
export type FileVariant = keyof typeof SUFFIX_BY_VARIANT

export function getStorageName(fileId: string, variant: FileVariant): string {
	return fileId + SUFFIX_BY_VARIANT[variant]
}

export function getStoragePath(directory: string, fileId: string, variant: FileVariant): string {
	return join(directory, getStorageName(fileId, variant))
}

export async function prepareStorageDirectory(directory: string): Promise<void> {
	try {
		await mkdir(directory, { recursive: true, mode: 0o700 })
		await access(directory, constants.W_OK)
	} catch (error) {
		throw new StartupError(
			`FILE_STORAGE_DIRECTORY is unusable (${describeError(error)}). Set it to a writable directory.`,
		)
	}
}

/** Makes the directory's entries durable; flushing a file covers only its contents. */
export async function flushDirectory(directory: string): Promise<void> {
	const handle = await open(directory)
	try {
		await handle.sync()
	} finally {
		await handle.close()
	}
}

export async function deleteStoredBytes(directory: string, fileId: string): Promise<void> {
	await Promise.all(
		Object.values(SUFFIX_BY_VARIANT).map((suffix) =>
			rm(join(directory, fileId + suffix), { force: true }),
		),
	)
}
