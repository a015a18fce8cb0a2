import { callApi, createGroup, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { expect } from "@playwright/test"
import {
	expectTexts,
	fetchUser,
	getCodeTiles,
	LONGEST_GROUP_NAME,
	LONGEST_STUDENT_NAME,
	LONGEST_TEACHER_NAME,
	pressAndConfirm,
	readClipboard,
} from "./support/accountFlows"
import { test as baseTest } from "./support/fixtures"
import { getButton, getGroupRow, getVisibleText, pressButtons } from "./support/flows"
import { dropResponse, pauseClock } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const test = baseTest.extend({
	async scenario({ server, openApp }, provideFixture) {
		const teacher = await signUp(server, "teacher", LONGEST_TEACHER_NAME)
		const student = await signUp(server, "student", LONGEST_STUDENT_NAME)
		await createGroup(teacher, "Science club", [student])
		await provideFixture({
			teacher,
			student,
			page: await openApp(student, { installClock: true }),
			fetchLookupStatus: async (code) =>
				(await sendRequest(teacher, "GET", `/users/by-code/${code}`)).status,
		})
	},
})

test("Profile copies, disables and replaces the code, and offers a student no upgrade", async ({
	scenario,
}) => {
	const { page, student, fetchLookupStatus } = scenario
	const oldCode = student.user.code
	await pressButtons(page, "Profile")
	await expectTexts(page, "Plan: Free")
	await expect(page.getByText(/Upgrade|\bPro\b/)).toHaveCount(0)
	await expect(getButton(page, /Plan/)).toHaveCount(0)

	const codeSwitch = page.getByRole("switch", { name: "Teachers can add me by code" })
	await codeSwitch.click()
	await expectTexts(page, /^Your code is turned off/)
	await expect(getButton(page, /Copy|Share/)).toHaveCount(0)
	expect(await fetchLookupStatus(oldCode)).toBe(404)
	await checkScreenSizes(page, "code-disabled")
	await pressButtons(page, "Turn it on")
	await expect(codeSwitch).toBeChecked()

	await pressButtons(page, "Get a new code")
	await checkScreenSizes(page, "new-code-dialog")
	await pressButtons(page, "Cancel")
	expect(await fetchLookupStatus(oldCode)).toBe(200)
	await pressAndConfirm(page, "Get a new code")
	await expect(getCodeTiles(page)).not.toHaveText(oldCode)
	expect(await fetchLookupStatus(oldCode)).toBe(404)

	await dropResponse(page, "/me/code")
	await pressAndConfirm(page, "Get a new code")
	await expectTexts(page, "Couldn’t get a new code")
	await pressButtons(page, "Cancel")
	const { code } = await fetchUser(student)
	await expect(getCodeTiles(page)).toHaveText(code)

	await pauseClock(page)
	await pressButtons(page, "Copy")
	await expect(getButton(page, "Copied")).toBeVisible()
	expect(await readClipboard(page)).toBe(code)
	await pressButtons(page, "Share")
	await expectTexts(page, "Message copied, ready to paste")
	await page.clock.resume()
	await pressButtons(page, "Back")
	await expect(getGroupRow(page, "Science club")).toBeVisible()
})

test("a new member sees who added them, and can dismiss, leave, or leave with a new code", async ({
	scenario,
}) => {
	const { page, teacher, student, fetchLookupStatus } = scenario
	const notice = getVisibleText(page, `${LONGEST_TEACHER_NAME} added you. Not your class?`)
	await getGroupRow(page, "Science club").click()
	await expect(notice).toBeVisible()
	await checkScreenSizes(page, "added-by")
	await pressButtons(page, "Dismiss")
	await expect(notice).toBeHidden()
	await pressButtons(page, "Back")

	const group = await createGroup(teacher, LONGEST_GROUP_NAME, [student])
	const groupRow = getGroupRow(page, LONGEST_GROUP_NAME)
	const addStudent = () =>
		callApi(teacher, "POST", `/groups/${group.id}/members`, { codes: [student.user.code] })
	await groupRow.click()
	await pressAndConfirm(page, "Leave")
	await expect(getGroupRow(page, "Science club")).toBeVisible()
	await expect(groupRow).toBeHidden()

	expect(await addStudent()).toMatchObject({ results: [{ status: "added" }] })
	await groupRow.click()
	await pressButtons(page, "Leave")
	await checkScreenSizes(page, "leave-dialog")
	await pressButtons(page, "Leave and get a new code")
	await expect.poll(() => fetchLookupStatus(student.user.code)).toBe(404)
	expect(await addStudent()).toMatchObject({ results: [{ status: "not_found" }] })
	await expect(getGroupRow(page, "Science club")).toBeVisible()
	await expect(groupRow).toBeHidden()
	await pressButtons(page, "Profile")
	await expect(getCodeTiles(page)).toHaveText((await fetchUser(student)).code)
})
