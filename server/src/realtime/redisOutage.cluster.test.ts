import { callApi, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import { takeEvents } from "@chalkpost/dev/testing/classroom"
import { startTestCluster } from "@chalkpost/dev/testing/testCluster"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { SYNC_REQUIRED_EVENT } from "@chalkpost/protocol"
import { expect, test } from "vitest"

const listMessageTexts = (events) => events.flatMap(({ payload }) => payload?.message.text ?? [])

function waitForLog(serverProcess, text) {
	return waitUntil(() => serverProcess.getOutput().includes(text))
}

// Each function starts an outage and returns the function that ends it.
const OUTAGES = {
	async "Redis is down"({ redis, startRedis }) {
		await redis.stop("SIGKILL")
		return startRedis
	},
	"Redis is unresponsive"({ redis }) {
		redis.child.kill("SIGSTOP")
		return () => redis.child.kill("SIGCONT")
	},
	"only the sender's process is disconnected"({ firstProcess: { redisProxy } }) {
		redisProxy.mode = "refuse"
		redisProxy.closeConnections()
		return () => (redisProxy.mode = "forward")
	},
}

test.each(Object.entries(OUTAGES))(
	"while %s, no broadcast is queued, and clients are then told to catch up",
	async (_, startOutage) => {
		const cluster = await startTestCluster()
		const { owner, student, remoteStudent, group, firstProcess } = cluster
		const endOutage = await startOutage(cluster)
		await sendMessage(owner.socket, group.id, "Before detection")
		await waitForLog(firstProcess, "Redis publishing failed")
		await sendMessage(owner.socket, group.id, "During")
		expect(listMessageTexts(await takeEvents(student))).toEqual(["Before detection", "During"])

		await endOutage()
		await waitUntil(() => remoteStudent.events.some(({ name }) => name === SYNC_REQUIRED_EVENT))
		await waitForLog(firstProcess, "Redis publishing has resumed")
		await sendMessage(owner.socket, group.id, "After")
		await waitUntil(() => listMessageTexts(remoteStudent.events).includes("After"))
		expect(listMessageTexts(remoteStudent.events)).not.toContain("During")
	},
)

test("during an outage a revoked token is disconnected, and SIGTERM exits with 0", async () => {
	const { student, remoteStudent, redis, firstProcess, secondProcess } = await startTestCluster()
	await redis.stop("SIGKILL")
	await callApi(student, "POST", "/auth/signout")
	await waitUntil(() => student.socket.disconnected && remoteStudent.socket.disconnected)
	expect(await Promise.all([firstProcess.stop(), secondProcess.stop()])).toEqual([0, 0])
})

test("an error reply to PUBLISH does not end the process", async () => {
	const { owner, group, redis, startRedis, firstProcess } = await startTestCluster()
	await redis.stop("SIGKILL")
	await startRedis("--rename-command", "PUBLISH", "")
	await waitForLog(firstProcess, "Redis broadcasts have resumed")
	await sendMessage(owner.socket, group.id, "Hello")
	await waitForLog(firstProcess, "Redis publishing failed")
	expect(await firstProcess.stop()).toBe(0)
})
