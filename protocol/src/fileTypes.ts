import type { Attachment } from "./entities"
import { normalizeName } from "./text"

export interface FileType {
	kind: Attachment["kind"]
	mimeType: string
	/** Lowercase; the first is the canonical one. */
	extensions: readonly [string, ...string[]]
}

export const FILE_TYPES = {
	jpg: { kind: "image", mimeType: "image/jpeg", extensions: ["jpg", "jpeg"] },
	png: { kind: "image", mimeType: "image/png", extensions: ["png"] },
	pdf: { kind: "pdf", mimeType: "application/pdf", extensions: ["pdf"] },
	doc: { kind: "word", mimeType: "application/msword", extensions: ["doc"] },
	docx: {
		kind: "word",
		mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
		extensions: ["docx"],
	},
} as const satisfies Record<string, FileType>

const MAX_FILE_STEM_LENGTH = 200
const DIRECTORY_PATTERN = /^(\w:|\.*)[/\\](.*[/\\])?/

/** `extension` excludes the dot, and is "" if `fileName` has none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
	const dotIndex = fileName.lastIndexOf(".")
	return dotIndex < 0
		? { stem: fileName, extension: "" }
		: { stem: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1) }
}

/** Returns `rawName` without a directory, bounded in length, with an extension of `fileType`. */
export function normalizeFileName(rawName: string, fileType: FileType): string {
	// In a name that is not a path, such as "Homework 12/01.pdf", a slash becomes a hyphen.
	const baseName = normalizeName(rawName.replace(DIRECTORY_PATTERN, "").replace(/[/\\]/g, "-"))
	const parts = splitFileName(baseName)
	const { stem, extension } = fileType.extensions.includes(parts.extension.toLowerCase())
		? parts
		: { stem: baseName, extension: fileType.extensions[0] }
	return `${Array.from(stem).slice(0, MAX_FILE_STEM_LENGTH).join("") || "file"}.${extension}`
}
