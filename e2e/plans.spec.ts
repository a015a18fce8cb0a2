import { createGroup, signUp } from "@chalkpost/dev/server/scriptedClient"
import { parseAdminCommand } from "@chalkpost/server/src/admin/commands"
import { expect } from "@playwright/test"
import {
	expectTexts,
	fetchUser,
	pressAndConfirm,
	saveNewGroup,
	selectRows,
} from "./support/accountFlows"
import { test } from "./support/fixtures"
import { getButton, getField, pressButtons, signIn } from "./support/flows"
import { suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

async function createTeacherAtGroupLimit(server) {
	const teacher = await signUp(server, "teacher", "Ms Rivera")
	for (const name of ["7A", "8A", "9A"]) await createGroup(teacher, name)
	return teacher
}

async function buyPro(page, outcome) {
	await page.evaluate((value) => (chalkpostDev.billing.outcome = value), outcome)
	await pressButtons(page, "Buy Pro")
}

test("Acceptance 4: a fourth Standard group opens Upgrade, and no purchase means no group", async ({
	server,
	openApp,
}) => {
	const teacher = await createTeacherAtGroupLimit(server)
	const page = await openApp(teacher)
	await saveNewGroup(page, "10A Maths")
	await expectTexts(page, "Upgrade", /^Standard includes 3 groups/, "Unlimited", "25 MB", "200 MB")
	await checkScreenSizes(page, "upgrade")

	await buyPro(page, "cancel")
	await expectTexts(page, "Purchase cancelled. Your plan hasn’t changed.")
	await buyPro(page, "fail")
	await expectTexts(page, /^Something went wrong. Your plan hasn’t changed/)
	await pressButtons(page, "Restore")
	await expectTexts(page, "We found no Pro plan to restore.")

	await pressButtons(page, "Back")
	await expect(getField(page, "Group name")).toHaveValue("10A Maths")
	expect((await fetchUser(teacher)).plan).toBe("standard")
	expect(await selectRows(server, "groups")).toHaveLength(3)
})

test("Acceptance 11: buying Pro shows the plan and allows a fourth group", async ({
	server,
	openApp,
}) => {
	const page = await openApp(await createTeacherAtGroupLimit(server))
	await saveNewGroup(page, "10A Maths")
	await buyPro(page, "succeed")
	await expectTexts(page, "You’re on Pro")
	await checkScreenSizes(page, "upgrade-confirmation")
	await pressButtons(page, "Continue")
	await expect(getField(page, "Group name")).toHaveValue("10A Maths")
	await pressButtons(page, "Save")
	await expectTexts(page, "1 member", "10A Maths")
	expect(await selectRows(server, "groups")).toHaveLength(4)

	await pressButtons(page, "Back", "Profile")
	await expectTexts(page, "Plan: Pro")
	await expect(getButton(page, /Upgrade/)).toBeHidden()
})

test("Restore completes an interrupted purchase, for one account only", async ({
	server,
	openApp,
}) => {
	const page = await openApp(await signUp(server, "teacher", "Ms Rivera"), { installClock: true })
	await pressButtons(page, "Profile", /Upgrade/)
	const redemption = await suspendRequest(page, "/me/plan")
	await buyPro(page, "succeed")
	await redemption.expire()
	await expectTexts(page, /taking too long.*If you were charged, tap Restore/)

	const restoration = await suspendRequest(page, "/me/plan")
	await pressButtons(page, "Restore")
	await expect(getButton(page, "Restore").getByLabel("Loading")).toBeVisible()
	await expect(getButton(page, "Buy Pro")).toBeDisabled()
	await restoration.resume()
	await pressButtons(page, "Continue")
	await expectTexts(page, "Plan: Pro")

	const colleague = await signUp(server, "teacher", "Mr Osei")
	await pressAndConfirm(page, "Sign out")
	await signIn(page, colleague.recoveryKey)
	await pressButtons(page, "Profile", /Upgrade/, "Restore")
	await expectTexts(page, "This purchase belongs to another Chalkpost account.")
	expect((await fetchUser(colleague)).plan).toBe("standard")
})

test.describe("without a store, as in production", () => {
	test.use({ serverOptions: { dependencies: { receiptVerifier: undefined } } })

	test("the operator sets the plan and Restore picks it up", async ({ server, openApp }) => {
		const teacher = await signUp(server, "teacher", "Ms Rivera")
		const page = await openApp(teacher)
		await pressButtons(page, "Profile", /Upgrade/)
		await buyPro(page, "unavailable")
		await expectTexts(page, /Ask whoever runs your school’s Chalkpost/)
		await checkScreenSizes(page, "upgrade-unavailable")

		const setPlan = parseAdminCommand([
			"set-plan",
			teacher.user.code,
			"pro",
			"--expires-at",
			"2099-08-31",
		])
		await setPlan(server.context.database)
		await pressButtons(page, "Restore", "Continue")
		await expectTexts(page, "Plan: Pro", "Until 31 August 2099")
	})
})
