import { callApi, createGroup, emitEvent, sendMessage } from "@chalkpost/dev/server/scriptedClient"
import { launchSignedInApp, POLL_OPTIONS } from "@chalkpost/dev/testing/appClient"
import { listStoredMessages } from "@chalkpost/dev/testing/messageLoad"
import { startTestCluster } from "@chalkpost/dev/testing/testCluster"
import { expect, test } from "vitest"

test("the app's stores converge after a Redis outage, with no further event", async () => {
	const cluster = await startTestCluster()
	const { owner, remoteStudent, group, groupPath } = cluster
	const formerGroup = await createGroup(owner, "Former", [remoteStudent])
	const { id: messageId } = await sendMessage(owner.socket, group.id, "Pinned, then deleted")
	await emitEvent(owner.socket, "pin:set", { groupId: group.id, messageId, pinned: true })
	const accounts = [owner, remoteStudent]
	const apps = await Promise.all(accounts.map((account) => launchSignedInApp(account)))

	await cluster.redis.stop("SIGKILL")
	await sendMessage(owner.socket, group.id, "From the first process")
	await callApi(owner, "DELETE", `${groupPath}/messages/${messageId}`)
	await callApi(owner, "PATCH", groupPath, { name: "Renamed" })
	await callApi(owner, "DELETE", `/groups/${formerGroup.id}/members/${remoteStudent.user.id}`)
	const newGroup = await createGroup(owner, "New", [remoteStudent])
	await sendMessage(remoteStudent.socket, newGroup.id, "From the second process")
	expect(apps[1].session.groups.getGroup(group.id).summary.name).toBe(group.name)

	await cluster.startRedis()
	const messages = await listStoredMessages(cluster)
	for (const [index, { session }] of apps.entries()) {
		const { groups } = await callApi(accounts[index], "GET", "/groups")
		const getGroupsById = () => session.groups.store.getState().groupsById
		const expectedGroups = Object.fromEntries(groups.map((summary) => [summary.id, { summary }]))
		expectedGroups[group.id].timeline = { messages }
		await expect.poll(getGroupsById, POLL_OPTIONS).toMatchObject(expectedGroups)
		expect(Object.keys(getGroupsById())).toHaveLength(groups.length)
	}
})
