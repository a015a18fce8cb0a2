import {
	callApi,
	createFileForm,
	createGroup,
	sendMessage,
	sendRequest,
	signUp,
} from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { createPdfOfSize, createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { parse as parseContentDisposition } from "content-disposition"
import { expect, test } from "vitest"

const server = await startSuiteServer()
const pdf = createPdfOfSize(1_000)
const photoForm = createFileForm(await createPhoto("png"), "photo.png")

async function uploadAndDownload(form, headers = {}) {
	const { student, groupPath } = await createClassroom(server)
	const attachment = await callApi(student, "POST", `${groupPath}/files`, form)
	return { attachment, ...(await sendRequest(student, "GET", attachment.url, undefined, headers)) }
}

function getStatuses(url, accounts) {
	return Promise.all(
		accounts.map(async (account) => (await sendRequest(account, "GET", url)).status),
	)
}

test("a download has its type and length, and is neither sniffed nor cached", async () => {
	const { headers } = await uploadAndDownload(createFileForm(pdf, "a.pdf"))
	expect(Object.fromEntries(headers)).toMatchObject({
		"content-type": "application/pdf",
		"content-length": "1000",
		"accept-ranges": "bytes",
		"x-content-type-options": "nosniff",
		"cache-control": "no-store",
	})
})

test.each([
	["0-0", 0, 0],
	["100-199", 100, 199],
	["900-", 900, 999],
	["-50", 950, 999],
	["-5000", 0, 999],
	["990-5000", 990, 999],
])("Range %s returns bytes %i to %i", async (range, first, last) => {
	const response = await uploadAndDownload(createFileForm(pdf, "a.pdf"), {
		range: `bytes=${range}`,
	})
	expect(response.status).toBe(206)
	expect(response.headers.get("content-range")).toBe(`bytes ${first}-${last}/1000`)
	expect(response.body).toEqual(pdf.subarray(first, last + 1))
})

test.each(["url", "thumbnailUrl"])(
	"a Range past the end of %s reports that variant's size",
	async (field) => {
		const { student, groupPath } = await createClassroom(server)
		const { [field]: url } = await callApi(student, "POST", `${groupPath}/files`, photoForm)
		const { length } = await callApi(student, "GET", url)
		const response = await sendRequest(student, "GET", url, undefined, {
			range: `bytes=${length}-`,
		})
		expect(response).toMatchObject({ status: 416, body: { error: "invalid_request" } })
		expect(response.headers.get("content-range")).toBe(`bytes */${length}`)
	},
)

test.each(["Declaração 作业.pdf", "Déjà vu.pdf"])(
	"the part's file name %s is kept",
	async (fileName) => {
		const { attachment, headers } = await uploadAndDownload(createFileForm(pdf, fileName))
		expect(attachment.fileName).toBe(fileName)
		expect(headers.get("content-disposition")).toContain(
			`filename*=UTF-8''${encodeURIComponent(fileName)}`,
		)
		expect(headers.get("content-disposition")).toMatch(/^[ -~]+$/)
	},
)

test.each([
	["Declaração 作业.pdf", "Declaração 作业.pdf"],
	['50% "done"; 🎉.PDF', '50% "done"; 🎉.PDF'],
	["../..\\notes.pdf", "notes.pdf"],
	["a\r\nb\0\u202e.pdf", "a b.pdf"],
	["notes.exe", "notes.exe.pdf"],
	["\u200b", "file.pdf"],
	[`${"作".repeat(300)}.pdf`, `${"作".repeat(200)}.pdf`],
])("the fileName field has priority and is sanitized (%#)", async (rawName, expectedName) => {
	const form = new FormData()
	form.append("fileName", rawName)
	form.append("file", new Blob([pdf]), "percent%20encoded.pdf")
	const { attachment, headers } = await uploadAndDownload(form)
	expect(attachment.fileName).toBe(expectedName)
	expect(parseContentDisposition(headers.get("content-disposition"))).toMatchObject({
		type: "attachment",
		parameters: { filename: expectedName },
	})
})

test("attachments, thumbnails and icons are served to current members only", async () => {
	const { owner, student, classmate, group, groupPath } = await createClassroom(server)
	const nonMember = await signUp(server, "teacher", "Mr Other")
	const { body: attachment } = await uploadAttachment(student, group.id, await createPhoto())
	await sendMessage(student.socket, group.id, undefined, attachment.id)
	const { iconUrl } = await callApi(owner, "PUT", `${groupPath}/icon`, photoForm)
	await callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`)
	for (const url of [attachment.url, attachment.thumbnailUrl, iconUrl]) {
		expect(await getStatuses(url, [classmate, student, nonMember, server])).toEqual([
			200, 404, 404, 401,
		])
	}
})

test("a teacher's avatar is served to people who share a group", async () => {
	const { teacher, student } = await createClassroom(server)
	const nonMember = await signUp(server, "teacher", "Mr Other")
	const { avatarUrl } = await callApi(teacher, "PUT", "/me/avatar", photoForm)
	expect(await getStatuses(avatarUrl, [teacher, student, nonMember])).toEqual([200, 200, 404])
})

test("a student's avatar is served only in a current group where they have posted", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const otherOwner = await signUp(server, "teacher", "Mr Other")
	await createGroup(otherOwner, "Chess", [student])
	const { avatarUrl } = await callApi(student, "PUT", "/me/avatar", photoForm)
	const viewers = [student, owner, otherOwner]
	expect(await getStatuses(avatarUrl, viewers)).toEqual([200, 404, 404])
	await sendMessage(student.socket, group.id, "Hello")
	expect(await getStatuses(avatarUrl, viewers)).toEqual([200, 200, 404])
	await callApi(student, "DELETE", `${groupPath}/members/${student.user.id}`)
	expect(await getStatuses(avatarUrl, viewers)).toEqual([200, 404, 404])
})
