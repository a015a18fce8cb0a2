import { FAKE_PUSH_TOKEN } from "@chalkpost/dev/fakePush"
import { callApi, createGroup, signUp } from "@chalkpost/dev/server/scriptedClient"
import { createTestDevice, launchSignedInApp, POLL_OPTIONS } from "@chalkpost/dev/testing/appClient"
import { restartApp } from "@chalkpost/dev/testing/appScenario"
import { createClassroom, promoteToAdmin, signInAgain } from "@chalkpost/dev/testing/classroom"
import { startInterceptedServer } from "@chalkpost/dev/testing/interceptedServer"
import { waitUntil } from "@chalkpost/dev/testing/waitUntil"
import { describe, expect, test, vi } from "vitest"

const server = await startInterceptedServer()

const getAccountState = ({ session }) => session.account.store.getState()

async function launchStudentApp(device) {
	const student = await signUp(server, "student", "Amira Haddad")
	return { student, ...(await launchSignedInApp(student, device)) }
}

describe("recovery key", () => {
	test("a lost response never leaves the revoked key, and the next replacement stores a valid one", async () => {
		const phone = await launchStudentApp()
		server.dropResponse(phone.session, /recovery-key/)
		await expect(phone.session.account.replaceRecoveryKey()).rejects.toMatchObject({
			reason: "network",
		})
		expect(getAccountState(phone).recoveryKey).toBeNull()
		const restarted = await restartApp(phone, true)
		expect(getAccountState(restarted).recoveryKey).toBeNull()

		await restarted.session.account.replaceRecoveryKey()

		const { recoveryKey } = getAccountState(await restartApp(restarted, false))
		expect((await signInAgain({ ...phone.student, recoveryKey })).user).toEqual(phone.student.user)
	})

	test.each([
		["network", ({ device }) => device.setNetwork(false)],
		[
			"storage_failed",
			({ device }) => vi.spyOn(device.secretStorage, "setSecret").mockRejectedValue(new Error()),
		],
		[
			"rate_limited",
			({ session }) =>
				server.replaceResponse(session, /recovery-key/, 429, {
					error: "rate_limited",
					message: "",
				}),
		],
	])("a %s failure that cannot have revoked the key keeps it", async (reason, injectFault) => {
		const phone = await launchStudentApp()
		injectFault(phone)

		await expect(phone.session.account.replaceRecoveryKey()).rejects.toMatchObject({ reason })
		expect(getAccountState(phone).recoveryKey).toBe(phone.student.recoveryKey)
		expect(getAccountState(await restartApp(phone, false))).toEqual(getAccountState(phone))
	})
})

describe("profile", () => {
	test.each([
		["this device", ({ session }) => session.account.replaceCode()],
		[
			"another device",
			({ session, student }) =>
				callApi(student, "POST", "/me/code").then(session.account.refreshUser),
		],
	])("a slow response cannot bring back a code that %s replaced", async (_name, replaceCode) => {
		const phone = await launchStudentApp()
		await phone.session.account.refreshUser()
		const gate = server.holdResponse(phone.session, /GET \/me/)
		const slowRefresh = phone.session.account.refreshUser()
		await gate.entered
		await replaceCode(phone)
		gate.open()
		await slowRefresh

		expect(getAccountState(phone).user).toEqual(await callApi(phone.student, "GET", "/me"))
	})

	test("a code replacement whose response is lost still shows the new code", async () => {
		const phone = await launchStudentApp()
		server.dropResponse(phone.session, /\/me\/code/)
		await expect(phone.session.account.replaceCode()).rejects.toThrow()

		await expect
			.poll(() => getAccountState(phone).user.code, POLL_OPTIONS)
			.not.toBe(phone.student.user.code)
	})
})

describe("a group's plan limits", () => {
	const pollPlan = ({ groups }, { id }) =>
		expect.poll(() => groups.getGroup(id).detail.planLimits.plan, POLL_OPTIONS)

	test("follow the owner's purchase", async () => {
		const { owner, group } = await createClassroom(server)
		const { session } = await launchSignedInApp(owner)
		await session.billing.buy("pro")
		await session.account.refreshUser()

		await pollPlan(session, group).toBe("pro")
	})

	test("follow a lapse when a co-admin opens the group", async () => {
		const classroom = await createClassroom(server)
		await promoteToAdmin(classroom, classroom.teacher)
		const { session } = await launchSignedInApp(classroom.teacher)
		server.clock.offsetMs = 400 * 86_400_000
		session.synchronizer.openGroup(classroom.group.id)

		await pollPlan(session, classroom.group).toBe("standard")
	})
})

describe("push registration", () => {
	async function listPushTokens({ userId }) {
		const { rows } = await server.context.pool.query(
			"SELECT token FROM push_tokens JOIN auth_tokens ON token_hash = auth_token_hash WHERE user_id = $1",
			[userId],
		)
		return rows.map(({ token }) => token)
	}

	async function joinClass({ student, session }) {
		const { id } = await createGroup(await signUp(server, "teacher", "Ms Okafor"), "9B", [student])
		await waitUntil(() => session.groups.getGroup(id))
	}

	test("the permission is requested once the user has a class, and the token is registered", async () => {
		const device = createTestDevice(server.url)
		const requestPermission = vi.spyOn(device.push, "requestPermission")
		const phone = await launchStudentApp(device)
		expect(requestPermission).not.toHaveBeenCalled()

		await joinClass(phone)
		await expect.poll(() => listPushTokens(phone.session), POLL_OPTIONS).toEqual([FAKE_PUSH_TOKEN])
		await joinClass(phone)
		expect(requestPermission).toHaveBeenCalledOnce()
	})

	test("a denied permission registers nothing until it is granted in the settings", async () => {
		const phone = await launchStudentApp()
		const { session, device } = phone
		device.push.promptResult = "denied"
		await joinClass(phone)
		await waitUntil(() => session.pushPermissionStore.getState().permission === "denied")
		expect(await listPushTokens(session)).toEqual([])

		device.push.permission = "granted"
		device.setForeground(true)
		await expect.poll(() => listPushTokens(session), POLL_OPTIONS).toEqual([FAKE_PUSH_TOKEN])
	})
})
