import { open } from "node:fs/promises"
import { text as readText } from "node:stream/consumers"
import { FILE_TYPES, type FileType } from "@chalkpost/protocol"
import { fileTypeFromFile } from "file-type"
import yauzl from "yauzl"

const MAX_CONTENT_TYPES_BYTES = 1_048_576
/** Listing an entry costs two reads, and 10 MB can hold 200,000 entries. */
const MAX_ARCHIVE_ENTRIES = 10_000

// Byte offsets of the Compound File Binary format: two in its header, one in a directory entry.
const SECTOR_SHIFT_OFFSET = 30
const DIRECTORY_SECTOR_OFFSET = 48
const CLSID_OFFSET = 80
/** The class ids of Word 97–2003 and Word 6–95, in their stored byte order. */
const WORD_CLSIDS = ["0609020000000000c000000000000046", "0009020000000000c000000000000046"]

/**
 * file-type reports `cfb` for .doc and .xls alike, so the root entry's class id decides.
 * `@file-type/cfbf` is unsafe for uploads: it reads as many bytes as the header claims, and a read
 * of 2 GB aborts Node.
 */
async function isWordCompoundFile(path: string): Promise<boolean> {
	const file = await open(path)
	try {
		const { buffer: header } = await file.read({ buffer: Buffer.alloc(512), position: 0 })
		const sectorBytes = 2 ** header.readUInt16LE(SECTOR_SHIFT_OFFSET)
		if (sectorBytes !== 512 && sectorBytes !== 4_096) return false
		const position = (header.readUInt32LE(DIRECTORY_SECTOR_OFFSET) + 1) * sectorBytes
		const { buffer: directory } = await file.read({ buffer: Buffer.alloc(4_096), position })
		const clsid = directory.toString("hex", CLSID_OFFSET, CLSID_OFFSET + 16)
		// The class id is optional.
		if (/^0+$/.test(clsid)) return directory.includes("WordDocument", 0, "utf16le")
		return WORD_CLSIDS.includes(clsid)
	} finally {
		await file.close()
	}
}

/** file-type reports `zip` for a .docx with a large first entry, so the manifest decides. */
async function isWordArchive(path: string): Promise<boolean> {
	const archive = await yauzl.openPromise(path)
	for await (const entry of archive.eachEntry()) {
		if (archive.entryCount > MAX_ARCHIVE_ENTRIES) return false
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
		const extension = (await fileTypeFromFile(path))?.ext ?? ""
		if (extension === "cfb") return (await isWordCompoundFile(path)) ? FILE_TYPES.doc : null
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
