import { callApi, createFileForm, createGroup } from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	createClassroom,
	runConcurrently,
	startSuiteServer,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { startUpload, uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { expect, test } from "vitest"

const server = await startSuiteServer()
const NOT_FOUND = { ok: false, reason: "not_found" }

test("the send rule refuses an upload before any byte of its body is sent", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const memberPath = `${groupPath}/members/${student.user.id}`
	for (const [change, status, error] of [
		[["PATCH", memberPath, { muteDuration: "indefinite" }], 403, "muted"],
		[["PATCH", groupPath, { adminOnly: true }], 403, "admin_only"],
		[["DELETE", memberPath], 404, "not_found"],
	]) {
		await callApi(owner, ...change)
		expect(await startUpload(student, group.id).response).toMatchObject({ status, body: { error } })
	}
	expect((await uploadAttachment(owner, group.id)).status).toBe(200)
})

test("a sent attachment is the same in the event, the history and a retry", async () => {
	const { student, classmate, group, groupPath } = await createClassroom(server)
	const { body: attachment } = await uploadAttachment(
		student,
		group.id,
		undefined,
		"Declaração 作业.pdf",
	)
	const fields = { clientId: "first", text: undefined, attachmentId: attachment.id }
	const { message } = await attemptSend(student, group.id, fields)
	expect(message).toMatchObject({ text: null, attachment })
	expect(await attemptSend(student, group.id, fields)).toEqual({ ok: true, message })
	expect(await takeEvents(classmate)).toMatchObject([{ payload: { message } }])
	expect((await callApi(classmate, "GET", `${groupPath}/messages`)).messages).toEqual([message])
})

test("an attachment can be sent only by its uploader, in its group, once", async () => {
	const { owner, student, group } = await createClassroom(server)
	const otherGroup = await createGroup(owner, "Chess", [student])
	const fields = { attachmentId: (await uploadAttachment(student, group.id)).body.id }
	expect(await attemptSend(owner, group.id, fields)).toEqual(NOT_FOUND)
	expect(await attemptSend(student, otherGroup.id, fields)).toEqual(NOT_FOUND)
	const acknowledgements = await runConcurrently(5, () => attemptSend(student, group.id, fields))
	expect(acknowledgements.filter(({ ok }) => !ok)).toEqual(Array(4).fill(NOT_FOUND))
})

test("an icon cannot be sent as an attachment", async () => {
	const { owner, group, groupPath } = await createClassroom(server)
	const { iconUrl } = await callApi(
		owner,
		"PUT",
		`${groupPath}/icon`,
		createFileForm(await createPhoto(), "a.jpg"),
	)
	expect(await attemptSend(owner, group.id, { attachmentId: iconUrl.split("/").pop() })).toEqual(
		NOT_FOUND,
	)
})
