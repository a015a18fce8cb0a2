import { FAKE_RECEIPT_PREFIX } from "@chalkpost/dev/fakeReceipts"
import { callApi, createGroup, signUp } from "@chalkpost/dev/server/scriptedClient"
import {
	createClassroom,
	promoteToAdmin,
	runConcurrently,
	signUpMany,
	startSuiteServer,
	upgradeToPro,
} from "@chalkpost/dev/testing/classroom"
import { attemptRequest, countOccurrences } from "@chalkpost/dev/testing/outcomes"
import { startProductionProcess } from "@chalkpost/dev/testing/productionProcess"
import { describe, expect, test } from "vitest"

const YEAR_MS = 365 * 86_400_000
const MEGABYTE = 1_048_576

const server = await startSuiteServer()

function attemptRedemption(account, receipt) {
	return attemptRequest(account, "POST", "/me/plan", { receipt })
}

async function getPlan(account) {
	return (await callApi(account, "GET", "/me")).plan
}

test("GET /plans lists the limits of each plan", async () => {
	const { plans } = await callApi(await signUp(server, "teacher", "Ms Okafor"), "GET", "/plans")
	const noProFeatures = { coAdmins: false, scheduledMute: false }
	expect(plans).toEqual([
		{ plan: "free", maxOwnedGroups: 0, maxFileBytes: 10 * MEGABYTE, ...noProFeatures },
		{ plan: "standard", maxOwnedGroups: 3, maxFileBytes: 25 * MEGABYTE, ...noProFeatures },
		{
			plan: "pro",
			maxOwnedGroups: null,
			maxFileBytes: 200 * MEGABYTE,
			coAdmins: true,
			scheduledMute: true,
		},
	])
})

describe("receipts", () => {
	test.each([
		["teacher", "forged", "invalid_request"],
		["student", `${FAKE_RECEIPT_PREFIX}student`, "forbidden"],
	])("a %s with receipt %s is refused as %s", async (role, receipt, expected) => {
		const account = await signUp(server, role, "Sam Rivera")
		expect(await attemptRedemption(account, receipt)).toBe(expected)
		expect(await getPlan(account)).toBe(account.user.plan)
	})

	test("one receipt serves one account, also under concurrency, and can be restored", async () => {
		const teachers = await signUpMany(server, "teacher", 6)
		const redeemAll = () =>
			Promise.all(
				teachers.map((teacher) => attemptRedemption(teacher, `${FAKE_RECEIPT_PREFIX}shared`)),
			)
		const outcomes = await redeemAll()
		expect(countOccurrences(outcomes)).toEqual({ ok: 1, forbidden: 5 })
		expect(await redeemAll()).toEqual(outcomes)
		expect(countOccurrences(await Promise.all(teachers.map(getPlan)))).toEqual({
			pro: 1,
			standard: 5,
		})
	})

	test("a receipt extends the current term and never shortens it", async () => {
		const teacher = await signUp(server, "teacher", "Ms Okafor")
		const expiryTimes = []
		for (const offsetMs of [0, YEAR_MS / 2, 0]) {
			server.clock.offsetMs = offsetMs
			expiryTimes.push(Date.parse((await upgradeToPro(teacher)).planExpiresAt))
		}
		expect(expiryTimes[1]).toBeGreaterThanOrEqual(expiryTimes[0] + YEAR_MS / 2)
		expect(expiryTimes[2]).toBe(expiryTimes[1])
	})

	test("production refuses a fake receipt", async () => {
		const teacher = await signUp(await startProductionProcess(server), "teacher", "Ms Okafor")
		expect(await attemptRedemption(teacher, `${FAKE_RECEIPT_PREFIX}production`)).toBe(
			"billing_unavailable",
		)
		expect(await getPlan(teacher)).toBe("standard")
	})
})

test("a lapsed plan keeps groups and co-admins and refuses new Pro actions", async () => {
	const classroom = await createClassroom(server)
	const { owner, teacher, student, groupPath } = classroom
	const candidate = await signUp(server, "teacher", "Mr Novak")
	await callApi(owner, "POST", `${groupPath}/members`, { codes: [candidate.user.code] })
	await promoteToAdmin(classroom, teacher)
	await runConcurrently(3, () => createGroup(owner, "Another class"))
	const attemptProActions = () =>
		Promise.all([
			attemptRequest(owner, "POST", "/groups", { name: "Fifth class" }),
			attemptRequest(owner, "PATCH", `${groupPath}/members/${candidate.user.id}`, {
				role: "admin",
			}),
			attemptRequest(teacher, "PATCH", `${groupPath}/members/${student.user.id}`, {
				muteDuration: "hour",
			}),
		])

	server.clock.offsetMs = YEAR_MS * 0.99
	expect(await getPlan(owner)).toBe("pro")
	server.clock.offsetMs = YEAR_MS
	expect(await getPlan(owner)).toBe("standard")
	expect((await callApi(owner, "GET", "/groups")).groups).toHaveLength(4)
	// The owner's plan decides, not the acting co-admin's.
	await upgradeToPro(teacher)
	expect(await callApi(teacher, "PATCH", groupPath, { adminOnly: true })).toMatchObject({
		role: "admin",
		planLimits: { plan: "standard" },
	})
	expect(await attemptProActions()).toEqual(["group_limit", "pro_required", "pro_required"])
	await upgradeToPro(owner)
	expect(await attemptProActions()).toEqual(["ok", "ok", "ok"])
})
