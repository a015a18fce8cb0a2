import { randomBytes } from "node:crypto"
import { createDocx, createPdf } from "@chalkpost/dev/server/sampleFiles"
import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import {
	createBlueImage,
	createCompoundFile,
	createHeicHeader,
	createPhoto,
	EXCEL_CLSID,
	WORD_CLSID,
} from "@chalkpost/dev/testing/fileFixtures"
import { trackNewFiles, uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { BYTES_PER_MEGABYTE, FILE_TYPES } from "@chalkpost/protocol"
import { strToU8, zipSync } from "fflate"
import { expect, test } from "vitest"

const server = await startSuiteServer()

function replaceUInt32(bytes, offset, value) {
	const copy = Buffer.from(bytes)
	copy.writeUInt32LE(value, offset)
	return copy
}

function createArchiveOfType(contentType) {
	return zipSync({
		"[Content_Types].xml": strToU8(
			`<Override ContentType="application/vnd.${contentType}.main+xml"/>`,
		),
	})
}

test.each([
	["a PDF", "pdf", await createPdf(["Homework"])],
	["a .doc", "doc", createCompoundFile(WORD_CLSID)],
	["a .doc with 4096-byte sectors", "doc", createCompoundFile(WORD_CLSID, 12)],
	[
		"a .doc without a class id",
		"doc",
		Buffer.concat([createCompoundFile("0".repeat(32)), Buffer.from("WordDocument", "utf16le")]),
	],
	["a .docx", "docx", createDocx()],
	[
		"a .docx whose first entry is a 3 MB image",
		"docx",
		createDocx({ "word/media/image1.png": randomBytes(3 * BYTES_PER_MEGABYTE) }),
	],
])("%s named .png is typed by its bytes and kept byte for byte", async (_, extension, bytes) => {
	const { student, group } = await createClassroom(server)
	const { body } = await uploadAttachment(student, group.id, bytes, "a.png")
	const { kind, mimeType } = FILE_TYPES[extension]
	expect(body).toMatchObject({
		kind,
		mimeType,
		fileName: `a.png.${extension}`,
		sizeBytes: bytes.length,
		thumbnailUrl: null,
	})
	expect(bytes.equals(await callApi(student, "GET", body.url))).toBe(true)
})

test.each([
	["a plain zip", "a.docx", zipSync({ "notes.txt": strToU8("notes") })],
	["an .xlsx", "a.docx", createArchiveOfType("openxmlformats-officedocument.spreadsheetml.sheet")],
	["a .docm", "a.docx", createArchiveOfType("ms-word.document.macroEnabled")],
	["a truncated .docx", "a.docx", createDocx().subarray(0, -30)],
	[
		"a zip with over 10,000 entries",
		"a.docx",
		createDocx({ ...Array(10_000).fill(new Uint8Array()) }),
	],
	["an .xls", "a.doc", createCompoundFile(EXCEL_CLSID)],
	[
		"a .doc whose directory offset is 2.5 GB",
		"a.doc",
		replaceUInt32(createCompoundFile(WORD_CLSID), 48, 0x50_0000),
	],
	["a HEIC image", "a.jpg", createHeicHeader()],
	["a GIF", "a.png", await createBlueImage(8, 8).gif().toBuffer()],
	[
		"an SVG",
		"a.png",
		Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
	],
	[
		"a truncated JPEG",
		"a.jpg",
		(await createBlueImage(800, 800).jpeg().toBuffer()).subarray(0, 1_000),
	],
	["HTML", "a.pdf", Buffer.from("<html>%PDF-1.7</html>")],
	["an empty file", "a.pdf", Buffer.alloc(0)],
])("%s named %s is refused and not stored", async (_, fileName, bytes) => {
	const { student, group } = await createClassroom(server)
	const listNewFiles = trackNewFiles(server)
	expect(await uploadAttachment(student, group.id, bytes, fileName)).toMatchObject({
		status: 415,
		body: { error: "unsupported_file_type" },
	})
	expect(listNewFiles()).toEqual([])
})

test.each([
	["doc", createCompoundFile(WORD_CLSID)],
	["docx", createDocx()],
	["jpg", await createPhoto()],
	["png", await createPhoto("png")],
])("a huge integer anywhere in a .%s header causes no server error", async (_, bytes) => {
	const { student, group } = await createClassroom(server)
	for (let offset = 4; offset <= 52; offset += 2) {
		const { status } = await uploadAttachment(
			student,
			group.id,
			replaceUInt32(bytes, offset, 0xf000_00f0),
		)
		expect([200, 413, 415], `offset ${offset}`).toContain(status)
	}
})
