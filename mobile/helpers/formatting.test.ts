import { BYTES_PER_MEGABYTE } from "@chalkpost/protocol"
import { expect, test } from "vitest"
import {
	formatCount,
	formatFileSize,
	getInitials,
	getMessagePreview,
	getShortName,
} from "./formatting"

test.each([
	[0, "0 members"],
	[1, "1 member"],
	[1_000, "1,000 members"],
])("formatCount(%i) is %s", (count, expected) => {
	expect(formatCount(count, "member")).toBe(expected)
})

test.each([
	[1, "1 KB"],
	[1_023 * 1_024, "1023 KB"],
	[BYTES_PER_MEGABYTE - 1, "1 MB"],
	[2_200_000, "2.1 MB"],
	[15 * BYTES_PER_MEGABYTE, "15 MB"],
])("formatFileSize(%i) is %s", (sizeBytes, expected) => {
	expect(formatFileSize(sizeBytes)).toBe(expected)
})

test.each([
	["Maya Okafor", "Maya"],
	["Ms Rivera", "Ms Rivera"],
	["Dr. Osei", "Dr. Osei"],
	["Missy Clark", "Missy"],
	["李明", "李明"],
])("getShortName(%j) is %s", (displayName, expected) => {
	expect(getShortName(displayName)).toBe(expected)
})

test.each([
	["Maya Okafor", "MO"],
	["9b Biology", "9B"],
	["10A Maths", "10A"],
	["10A: Maths", "10A"],
	["Year 9 notices", "Y9"],
	["Art & Design", "AD"],
	["🧪 Science (club)", "SC"],
	["élodie", "É"],
	["𠮷田", "𠮷"],
	["🧪🔬", "🧪"],
	["?", "?"],
	["", ""],
])("getInitials(%j) is %j", (name, expected) => {
	expect(getInitials(name)).toBe(expected)
})

test.each([
	[{ deleted: true }, "Message deleted"],
	[{ text: "Page 4\n\n and 5" }, "Page 4 and 5"],
	[{ text: "My poster", attachment: { kind: "image" } }, "My poster"],
	[{ attachment: { kind: "image", fileName: "IMG_1.jpg" } }, "Photo"],
	[{ attachment: { kind: "pdf", fileName: "Cells.pdf" } }, "Cells.pdf"],
])("getMessagePreview(%j) is %j", (message, expected) => {
	expect(getMessagePreview(message)).toBe(expected)
})
