import {
	callApi,
	connectSocket,
	sendMessage,
	sendRequest,
} from "@chalkpost/dev/server/scriptedClient"
import {
	attemptSend,
	connectAccount,
	runConcurrently,
	takeEvents,
} from "@chalkpost/dev/testing/classroom"
import { createPdfOfSize } from "@chalkpost/dev/testing/fileFixtures"
import { startTestCluster } from "@chalkpost/dev/testing/testCluster"
import { uploadAttachment } from "@chalkpost/dev/testing/uploads"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { expect, test } from "vitest"

test("concurrent sends on both processes reach both, once each", async () => {
	const { owner, remoteStudent, group } = await startTestCluster()
	const accounts = [owner, remoteStudent]
	await runConcurrently(40, (index) => sendMessage(accounts[index % 2].socket, group.id, "Hello"))
	for (const account of accounts) {
		await waitUntil(() => account.events.length >= 40)
		const revisions = (await takeEvents(account)).map(({ payload }) => payload.revision)
		expect(revisions.sort((left, right) => left - right)).toEqual(
			Array.from({ length: 40 }, (_, index) => group.revision + 1 + index),
		)
	}
})

test("a removal on one process ends sending and delivery on the other", async () => {
	const { owner, classmate, remoteStudent, group, groupPath } = await startTestCluster()
	const remoteClassmate = await connectAccount({ ...classmate, url: remoteStudent.url })
	await sendMessage(remoteStudent.socket, group.id, "Fills the send access cache")
	await callApi(owner, "DELETE", `${groupPath}/members/${remoteStudent.user.id}`)
	expect((await attemptSend(remoteStudent, group.id)).reason).toBe("not_found")
	await sendMessage(owner.socket, group.id, "From the first process")
	await sendMessage(remoteClassmate.socket, group.id, "From the second process")
	await waitUntil(() => remoteClassmate.events.length === 4)
	expect(await takeEvents(remoteStudent)).toMatchObject([
		{ name: "message:new" },
		{ name: "member:changed", payload: { changeType: "removed" } },
	])
})

test("signing out on one process disconnects the token on the other", async () => {
	const { owner, student, remoteStudent, group } = await startTestCluster()
	await callApi(student, "POST", "/auth/signout")
	await sendMessage(owner.socket, group.id, "After the revocation")
	await waitUntil(() => remoteStudent.socket.disconnected)
	expect(remoteStudent.events).toEqual([])
	await expect(connectSocket(remoteStudent)).rejects.toThrow("unauthorized")
})

test("a file uploaded to one process is sent, served and deleted by the other", async () => {
	const { student, remoteStudent, group, groupPath } = await startTestCluster()
	const pdf = createPdfOfSize(2_000)
	const { body: attachment } = await uploadAttachment(student, group.id, pdf)
	const message = await sendMessage(remoteStudent.socket, group.id, undefined, attachment.id)
	expect(await callApi(remoteStudent, "GET", attachment.url)).toEqual(pdf)
	await callApi(remoteStudent, "DELETE", `${groupPath}/messages/${message.id}`)
	expect((await sendRequest(student, "GET", attachment.url)).status).toBe(404)
})

test("both processes consume one miss quota", async () => {
	const { owner, secondProcess } = await startTestCluster()
	const targets = [owner, { ...owner, url: secondProcess.url }]
	// The generator issues no code without a digit.
	const responses = await runConcurrently(80, (index) =>
		sendRequest(targets[index % 2], "GET", "/users/by-code/szzzzz"),
	)
	expect(responses.map(({ status }) => status).sort()).toEqual([
		...Array(50).fill(404),
		...Array(30).fill(429),
	])
})
