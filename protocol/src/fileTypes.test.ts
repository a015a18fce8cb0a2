import { expect, test } from "vitest"
import { FILE_TYPES, normalizeFileName } from "./fileTypes"

test.each([
	["Declaração 作业.pdf", "pdf", "Declaração 作业.pdf"],
	["Photo.JPEG", "jpg", "Photo.JPEG"],
	["../../notes.pdf", "pdf", "notes.pdf"],
	["Homework 12/01/2027.pdf", "pdf", "Homework 12-01-2027.pdf"],
	["C:\\Users\\Amira\\essay.docx", "docx", "essay.docx"],
	["homework.exe", "pdf", "homework.exe.pdf"],
	["essay\u202efdp\0.doc", "doc", "essayfdp.doc"],
	["", "png", "file.png"],
])("normalizeFileName maps %j of type %s to %j", (rawName, type, expected) => {
	expect(normalizeFileName(rawName, FILE_TYPES[type])).toBe(expected)
})

test("normalizeFileName truncates the stem by code points and keeps the extension", () => {
	expect(normalizeFileName(`${"😀".repeat(300)}.pdf`, FILE_TYPES.pdf)).toBe(
		`${"😀".repeat(200)}.pdf`,
	)
})
