import {
	callApi,
	createFileForm,
	sendMessage,
	sendRequest,
} from "@chalkpost/dev/server/scriptedClient"
import { attemptSend, createClassroom, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { trackNewFiles, uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { expect, test } from "vitest"
import { deleteExpiredData } from "../maintenance"

const server = await startSuiteServer()
const photoForm = createFileForm(await createPhoto(), "photo.jpg")
const HOUR_MS = 3_600_000

/** The owner has an avatar, an icon and a sent photo with its thumbnail: four files. */
async function createClassroomWithFiles() {
	const classroom = await createClassroom(server)
	const { owner, group, groupPath } = classroom
	const listNewFiles = trackNewFiles(server)
	const attachment = await callApi(owner, "POST", `${groupPath}/files`, photoForm)
	const message = await sendMessage(owner.socket, group.id, undefined, attachment.id)
	const { avatarUrl } = await callApi(owner, "PUT", "/me/avatar", photoForm)
	const { iconUrl } = await callApi(owner, "PUT", `${groupPath}/icon`, photoForm)
	const purposesByUrl = {
		[attachment.url]: "photo",
		[attachment.thumbnailUrl]: "thumbnail",
		[avatarUrl]: "avatar",
		[iconUrl]: "icon",
	}
	const listStoredPurposes = () =>
		listNewFiles()
			.map((name) => purposesByUrl[`/files/${name.replace(".", "/")}`] ?? "other")
			.sort()
	return { ...classroom, message, listStoredPurposes }
}

test.each([
	[
		"a message",
		({ groupPath, message }) => `${groupPath}/messages/${message.id}`,
		["avatar", "icon"],
	],
	["a group", ({ groupPath }) => groupPath, ["avatar"]],
	["an icon", ({ groupPath }) => `${groupPath}/icon`, ["avatar", "photo", "thumbnail"]],
	["an avatar", () => "/me/avatar", ["icon", "photo", "thumbnail"]],
	["the account of a group's only admin", () => "/me", []],
])("deleting %s removes its bytes and no others", async (_, getPath, expectedPurposes) => {
	const classroom = await createClassroomWithFiles()
	await callApi(classroom.owner, "DELETE", getPath(classroom))
	expect(classroom.listStoredPurposes()).toEqual(expectedPurposes)
})

test("replacing an avatar or icon removes the previous bytes", async () => {
	const { owner, groupPath, listStoredPurposes } = await createClassroomWithFiles()
	await callApi(owner, "PUT", "/me/avatar", photoForm)
	await callApi(owner, "PUT", `${groupPath}/icon`, photoForm)
	expect(listStoredPurposes()).toEqual(["other", "other", "photo", "thumbnail"])
})

test("only an unsent upload is removed after a day", async () => {
	const { student, group, listStoredPurposes } = await createClassroomWithFiles()
	const { body: unsent } = await uploadAttachment(student, group.id)
	server.clock.offsetMs = 23.9 * HOUR_MS
	await deleteExpiredData(server.context)
	expect(listStoredPurposes()).toContain("other")

	server.clock.offsetMs = 24 * HOUR_MS
	await deleteExpiredData(server.context)
	expect(listStoredPurposes()).toEqual(["avatar", "icon", "photo", "thumbnail"])
	expect((await sendRequest(student, "GET", unsent.url)).status).toBe(404)
	expect((await attemptSend(student, group.id, { attachmentId: unsent.id })).reason).toBe(
		"not_found",
	)
})
