import fs from "node:fs"
import { syncBuiltinESMExports } from "node:module"
import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import { createPdfOfSize, createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import {
	MULTIPART_EPILOGUE,
	startUpload,
	trackNewFiles,
	UNTERMINATED_FILE_PART,
	uploadAttachment,
} from "@chalkpost/dev/testing/uploads"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { afterEach, expect, test, vi } from "vitest"

const server = await startSuiteServer({ config: { logLevel: "silent" } })
const diskFullError = Object.assign(new Error("ENOSPC: no space left on device"), {
	code: "ENOSPC",
	syscall: "write",
})

function failCallbackFunctions(...names) {
	for (const name of names) {
		vi.spyOn(fs, name).mockImplementation((...callArguments) =>
			setImmediate(callArguments.at(-1), diskFullError),
		)
	}
}

function failThumbnailWrite() {
	const { writeFile } = fs.promises
	vi.spyOn(fs.promises, "writeFile").mockImplementation(async (path, bytes) => {
		await writeFile(path, bytes)
		if (path.endsWith(".thumbnail")) throw diskFullError
	})
	syncBuiltinESMExports()
}

function restoreFileSystem() {
	vi.restoreAllMocks()
	syncBuiltinESMExports()
}

afterEach(restoreFileSystem)

test.each([
	[
		"writing a document",
		() => failCallbackFunctions("write", "writev"),
		createPdfOfSize(5_000_000),
	],
	["flushing a document", () => failCallbackFunctions("fsync"), createPdfOfSize(1_000)],
	["writing a thumbnail", failThumbnailWrite, await createPhoto()],
])("ENOSPC while %s is reported and leaves no file", async (_, injectFault, bytes) => {
	const { student, group } = await createClassroom(server)
	const listNewFiles = trackNewFiles(server)
	injectFault()
	expect(await uploadAttachment(student, group.id, bytes)).toMatchObject({
		status: 503,
		body: { error: "service_unavailable", message: "FILE_STORAGE_DIRECTORY is full (ENOSPC)" },
	})
	expect(listNewFiles()).toEqual([])
	restoreFileSystem()
	expect((await uploadAttachment(student, group.id, bytes)).status).toBe(200)
})

test("an upload locks nothing while it streams, and is discarded if its uploader is removed", async () => {
	const { owner, student, group, groupPath } = await createClassroom(server)
	const listNewFiles = trackNewFiles(server)
	const { request, response } = startUpload(student, group.id)
	request.write(UNTERMINATED_FILE_PART)
	await waitUntil(() => listNewFiles().length === 1)
	await callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`)
	request.end(MULTIPART_EPILOGUE)
	expect((await response).status).toBe(404)
	expect(listNewFiles()).toEqual([])
})
