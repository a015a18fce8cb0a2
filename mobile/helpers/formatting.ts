import {
	BYTES_PER_MEGABYTE,
	type Attachment,
	type Message,
	type Plan,
	type UserRole,
} from "@chalkpost/protocol"

export const ROLE_LABELS: Record<UserRole, string> = { teacher: "Teacher", student: "Student" }
export const PLAN_LABELS: Record<Plan, string> = { free: "Free", standard: "Standard", pro: "Pro" }
export const FILE_KIND_LABELS: Record<Attachment["kind"], string> = {
	image: "Photo",
	pdf: "PDF",
	word: "Word",
	other: "File",
}
export const DELETED_USER_LABEL = "Deleted user"

const TITLE_PATTERN = /^(mrs?|ms|mx|miss|dr|prof|sir|coach|frau|herr|mme|sra?)\.?$/i

export function formatCount(count: number, noun: string): string {
	return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`
}

export function formatFileSize(sizeBytes: number): string {
	const kilobytes = Math.ceil(sizeBytes / 1_024)
	if (kilobytes < 1_024) return `${kilobytes} KB`
	return `${Math.round((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`
}

/** Returns "Maya" for "Maya Okafor", and a name with a title, such as "Ms Rivera", unchanged. */
export function getShortName(displayName: string): string {
	const [firstWord = ""] = displayName.split(" ")
	return TITLE_PATTERN.test(firstWord) ? displayName : firstWord
}

/** Returns "MO" for "Maya Okafor", "10A" for "10A Maths" and "AD" for "Art & Design". */
export function getInitials(name: string): string {
	const className = /^\d{1,2}[\p{L}\d](?![\p{L}\d])/u.exec(name)?.[0]
	const letters = name.split(" ").flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
	const initials = letters.length > 0 ? letters.slice(0, 2) : Array.from(name).slice(0, 1)
	return (className ?? initials.join("")).toUpperCase()
}

export function getMessagePreview({ deleted, text, attachment }: Message): string {
	if (deleted) return "Message deleted"
	if (text) return text.replace(/\s+/g, " ")
	return attachment && attachment.kind !== "image" ? attachment.fileName : FILE_KIND_LABELS.image
}
