import { text as readText } from "node:stream/consumers"
import { FILE_TYPES, type FileType } from "@chalkpost/protocol"
import { detectCfbf } from "@file-type/cfbf"
import { fileTypeFromFile } from "file-type"
import yauzl from "yauzl"

const MAX_CONTENT_TYPES_BYTES = 1_048_576

/** file-type reports `zip` for a .docx with a large first entry, so the manifest decides. */
async function isWordArchive(path: string): Promise<boolean> {
	const archive = await yauzl.openPromise(path)
	for await (const entry of archive.eachEntry()) {
		if (entry.fileName !== "[Content_Types].xml") continue
		if (entry.uncompressedSize > MAX_CONTENT_TYPES_BYTES) return false
		const manifest = await readText(await archive.openReadStreamPromise(entry))
		return manifest.includes(`${FILE_TYPES.docx.mimeType}.main+xml`)
	}
	return false
}

/** Returns the allowed type of the bytes at `path`, or null if they are another type or corrupt. */
export async function detectFileType(path: string): Promise<FileType | null> {
	try {
		const extension = (await fileTypeFromFile(path, { customDetectors: [detectCfbf] }))?.ext ?? ""
		if (extension === "zip" || extension === "docx") {
			return (await isWordArchive(path)) ? FILE_TYPES.docx : null
		}
		if (extension === "apng") return FILE_TYPES.png
		return extension in FILE_TYPES ? FILE_TYPES[extension as keyof typeof FILE_TYPES] : null
	} catch (error) {
		// The parsers throw on corrupt input. A failed system call is the server's fault instead.
		if ((error as NodeJS.ErrnoException).syscall) throw error
		return null
	}
}
