import { callApi, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, signInAgain, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import {
	MULTIPART_EPILOGUE,
	startUpload,
	trackNewFiles,
	UNTERMINATED_FILE_PART,
} from "@chalkpost/dev/testing/uploads"
import { expect, test } from "vitest"

const authenticatedHeaders = new Set()
const server = await startSuiteServer({
	dependencies: {
		async registerPlugins(app) {
			app.addHook(
				"preParsing",
				async ({ headers }) => void authenticatedHeaders.add(headers.authorization),
			)
		},
	},
})

async function revokeAfterAuthentication(account, secondDevice) {
	await expect
		.poll(() => authenticatedHeaders, { timeout: 20_000 })
		.toContain(`Bearer ${secondDevice.token}`)
	await callApi(account, "POST", "/me/recovery-key")
}

test("a token that is revoked while a JSON body arrives changes nothing", async () => {
	const { owner, group, groupPath } = await createClassroom(server)
	const secondDevice = await signInAgain(owner)
	const { readable, writable } = new TextEncoderStream()
	const writer = writable.getWriter()
	const response = fetch(server.url + groupPath, {
		method: "PATCH",
		headers: { authorization: `Bearer ${secondDevice.token}`, "content-type": "application/json" },
		body: readable,
		duplex: "half",
	})
	await writer.write('{"name":')
	await revokeAfterAuthentication(owner, secondDevice)
	await writer.write('"Renamed"}')
	await writer.close()
	expect((await response).status).toBe(401)
	expect((await callApi(owner, "GET", groupPath)).name).toBe(group.name)
})

test("a token that is revoked during an upload stores no file", async () => {
	const { owner, group } = await createClassroom(server)
	const secondDevice = await signInAgain(owner)
	const listNewFiles = trackNewFiles(server)
	const { request, response } = startUpload(secondDevice, group.id)
	request.write(UNTERMINATED_FILE_PART)
	await revokeAfterAuthentication(owner, secondDevice)
	request.end(MULTIPART_EPILOGUE)
	expect((await response).status).toBe(401)
	expect(listNewFiles()).toEqual([])
})

test.each(["application/json", "application/x-www-form-urlencoded"])(
	"a request with Content-Type %s and no body is served",
	async (contentType) => {
		const { student, classmate } = await createClassroom(server)
		const headers = { "content-type": contentType }
		expect((await sendRequest(student, "POST", "/auth/signout", undefined, headers)).status).toBe(
			204,
		)
		expect((await sendRequest(classmate, "PATCH", "/me", undefined, headers)).status).toBe(400)
		expect((await sendRequest(classmate, "DELETE", "/me", undefined, headers)).status).toBe(204)
	},
)
