import { createClassroom, startSuiteServer, upgradeToPro } from "@chalkpost/dev/testing/classroom"
import { createPdfOfSize } from "@chalkpost/dev/testing/fileFixtures"
import {
	createPartHeader,
	MULTIPART_EPILOGUE,
	startUpload,
	trackNewFiles,
	UNTERMINATED_FILE_PART,
} from "@chalkpost/dev/testing/uploads"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { BYTES_PER_MEGABYTE } from "@chalkpost/protocol"
import { expect, test } from "vitest"

const server = await startSuiteServer()
const STUDENT_LIMIT_BYTES = 10 * BYTES_PER_MEGABYTE

function createSizeRefusal(maxFileBytes) {
	return { status: 413, body: { error: "file_too_large", maxFileBytes } }
}

async function startStudentUpload(headers) {
	const { student, group } = await createClassroom(server)
	return { listNewFiles: trackNewFiles(server), ...startUpload(student, group.id, headers) }
}

test.each([
	["student", 10],
	["teacher", 25],
	["owner", 200],
])("in a Pro owner's group the %s can upload exactly %i MB", async (uploaderName, megabytes) => {
	const classroom = await createClassroom(server)
	await upgradeToPro(classroom.owner)
	const listNewFiles = trackNewFiles(server)
	const pdf = createPdfOfSize(megabytes * BYTES_PER_MEGABYTE)
	const [atLimit, overLimit] = await Promise.all(
		["", "x"].map((extraByte) => {
			const { request, response } = startUpload(classroom[uploaderName], classroom.group.id)
			request.write(createPartHeader("file", "a.pdf"))
			request.write(pdf)
			request.end(extraByte + MULTIPART_EPILOGUE)
			return response
		}),
	)
	expect(atLimit.body.sizeBytes).toBe(pdf.length)
	expect(overLimit).toMatchObject(createSizeRefusal(pdf.length))
	expect(listNewFiles()).toEqual([atLimit.body.id])
})

test("an excessive Content-Length is refused before the body is sent", async () => {
	const { response } = await startStudentUpload({ "content-length": 15 * BYTES_PER_MEGABYTE })
	expect(await response).toMatchObject(createSizeRefusal(STUDENT_LIMIT_BYTES))
})

test.each([
	["file", UNTERMINATED_FILE_PART],
	["text field", createPartHeader("fileName")],
	["preamble", ""],
])("an oversized %s is refused before the body ends", async (_, prefix) => {
	const { request, response, listNewFiles } = await startStudentUpload()
	request.write(prefix.padEnd(STUDENT_LIMIT_BYTES + BYTES_PER_MEGABYTE, "x"))
	expect(await response).toMatchObject(createSizeRefusal(STUDENT_LIMIT_BYTES))
	expect(listNewFiles()).toEqual([])
})

test.each([
	[
		"no boundary parameter",
		UNTERMINATED_FILE_PART + MULTIPART_EPILOGUE,
		{ "content-type": "multipart/form-data" },
	],
	[
		"another boundary",
		UNTERMINATED_FILE_PART + MULTIPART_EPILOGUE,
		{ "content-type": "multipart/form-data; boundary=other" },
	],
	["JSON", "{}", { "content-type": "application/json" }],
	["raw file content", "%PDF-1.7", { "content-type": "application/pdf" }],
	["no part", MULTIPART_EPILOGUE, {}],
	["only a text field", `${createPartHeader("file")}%PDF-1.7${MULTIPART_EPILOGUE}`, {}],
	["another part name", `${createPartHeader("photo", "a.pdf")}%PDF-1.7${MULTIPART_EPILOGUE}`, {}],
	["the part name __proto__", `${createPartHeader("__proto__", "a.pdf")}%PDF-1.7`, {}],
	["a malformed part header", `--boundary\r\n\0: \r\n\r\n%PDF-1.7${MULTIPART_EPILOGUE}`, {}],
	["many fields and no file", `${createPartHeader("a")}b\r\n`.repeat(2_000), {}],
])("a body with %s is refused", async (_, body, headers) => {
	const { request, response, listNewFiles } = await startStudentUpload(headers)
	request.end(body)
	expect(await response).toMatchObject({ status: 400, body: { error: "invalid_request" } })
	expect(listNewFiles()).toEqual([])
})

test("a body truncated at any offset is answered, and stores the whole file or nothing", async () => {
	const { student, group } = await createClassroom(server)
	const prefix = `${createPartHeader("fileName")}a\r\n${UNTERMINATED_FILE_PART}`
	const completeBody = `${prefix}\r\n${UNTERMINATED_FILE_PART}${MULTIPART_EPILOGUE}`
	for (let length = 0; length <= completeBody.length; length++) {
		const listNewFiles = trackNewFiles(server)
		const { request, response } = startUpload(student, group.id)
		request.end(completeBody.slice(0, length))
		const { status, body } = await response
		const isStored = length > prefix.length && status === 200
		expect([status, body.sizeBytes, listNewFiles()], `length ${length}`).toEqual(
			isStored ? [200, 16, [body.id]] : [400, undefined, []],
		)
	}
})

test("an aborted upload leaves no partial file", async () => {
	const { request, response, listNewFiles } = await startStudentUpload()
	request.write(UNTERMINATED_FILE_PART)
	await waitUntil(() => listNewFiles().length === 1)
	request.destroy()
	expect(await response).toBeNull()
	await waitUntil(() => listNewFiles().length === 0)
})
