import { callApi } from "@chalkpost/dev/server/scriptedClient"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { MAX_CODES_PER_REQUEST, MAX_GROUP_MEMBERS } from "@chalkpost/protocol"
import { expect } from "@playwright/test"
import {
	expectTexts,
	getCodeTiles,
	LONGEST_GROUP_NAME,
	LONGEST_STUDENT_NAME,
	readClipboard,
} from "./support/accountFlows"
import { getButton, getGroupRow, getVisibleText, pressButtons } from "./support/flows"
import { getProblemRows, test } from "./support/memberFixtures"
import { suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const MALFORMED_INPUTS = {
	s7k2m: "Type or paste the six characters of their code.",
	s7k2m0: "Codes never use 0, o, 1, l or i. Check the “0”",
	S7K2MI: "Codes never use 0, o, 1, l or i. Check the “i”",
	S7K2Mİ: "Codes never use “İ”",
	"57k2mq": "Codes start with s or t",
	s7k2mqq: "Too long: a code has six characters",
}

test("Acceptance 5: a code previews and adds its student, and an unknown code says so", async ({
	scenario,
	openApp,
}) => {
	const { page, field, studentsByCode } = scenario
	const studentPage = await openApp(studentsByCode.s7k2mq)
	await pressButtons(studentPage, "Share")
	await expect.poll(() => readClipboard(studentPage)).toMatch(/^Add me .* s7k2mq$/)

	await field.fill(await readClipboard(studentPage))
	await expect(getCodeTiles(page)).toHaveText("s7k2mq")
	await expectTexts(page, "Maya Okafor", "Student")
	await pressButtons(page, "Add")
	await expectTexts(page, "Added just now · 1")
	await expect(field).toBeFocused()
	await expect(getGroupRow(studentPage, LONGEST_GROUP_NAME)).toBeVisible()

	await pressButtons(page, "Undo adding Maya Okafor")
	await expectTexts(studentPage, "No classes yet")
	await expect(getVisibleText(page, "Maya Okafor")).toBeHidden()
	await field.fill("s7k2mq")
	await pressButtons(page, "Add")

	for (const [code, text] of [
		["s4hx9e", "No user with this code"],
		["s7k2mq", "Already a member"],
		["t4n8wd", "This is your code"],
	]) {
		await field.fill(code)
		await expectTexts(page, text)
		await expect(getButton(page, "Add")).toBeHidden()
	}
	await pressButtons(page, "Back", "Group info")
	await expect(page.getByTestId("member-row")).toContainText(["(you)", "Maya Okafor"])
})

test("the field explains a malformed code, and looks a complete one up once", async ({
	scenario,
}) => {
	const { page, field, lookups } = scenario
	await expect(field).toBeFocused()
	for (const [input, text] of Object.entries(MALFORMED_INPUTS)) {
		await field.fill(input)
		await expectTexts(page, text)
	}
	await expect(getCodeTiles(page)).toHaveText("s7k2mqq")
	await checkScreenSizes(page, "code-too-long")
	expect(lookups).toHaveLength(0)

	await pressButtons(page, "Clear")
	await page.keyboard.type("S7K")
	// A tap on the first tile must leave the invisible caret at the end.
	await field.click({ position: { x: 14, y: 10 } })
	await page.keyboard.type("2MQ")
	await expectTexts(page, "Maya Okafor")
	await expect(getCodeTiles(page)).toHaveText("s7k2mq")
	await expect(field).toHaveValue("S7K2MQ")
	expect(lookups).toHaveLength(1)

	await field.fill("s4hx9e")
	await expectTexts(page, "No user with this code")
	await page.clock.fastForward(20_000)
	await field.blur()
	await field.focus()
	await page.evaluate(() => {
		for (const type of ["visibilitychange", "focus", "online"])
			document.dispatchEvent(new Event(type, { bubbles: true }))
	})
	await page.clock.fastForward(1_000)
	await field.press("Enter")
	await expect(getProblemRows(page)).toContainText("No user with this code")
	expect(lookups).toHaveLength(2)

	for (const input of ["\u200bS7K2MQ\u00a0", "s7k 2mq", "s7k-2mq", "ｓ７ｋ２ｍｑ"]) {
		await field.fill(input)
		await expectTexts(page, "Maya Okafor")
		await expect(field).toHaveValue(input)
		await field.clear()
	}
})

test("Enter settles each code typed in one run, and a wrong one can be edited", async ({
	scenario,
}) => {
	const { page, field, lookups, fetchMemberNames } = scenario
	const slowLookup = await suspendRequest(page, "/users/by-code/s7k2mq")
	await field.pressSequentially("s7k2mq\ns4hx9e\ns9ejr0\ns3vd8n\n")
	await expectTexts(page, "Added just now · 1", "Not added · 2", "Adding…")
	await slowLookup.resume()
	await expectTexts(page, "Added just now · 2")
	await expect(getProblemRows(page)).toContainText([
		/s9ejr0.*Check the “0”/,
		/s4hx9e.*No user with this code/,
	])
	await expect(field).toBeFocused()
	await expect(field).toHaveValue("")
	expect(lookups).toHaveLength(3)

	await pressButtons(page, "Edit s9ejr0")
	await page.keyboard.press("Backspace")
	await page.keyboard.type("4\ns3vd8n\nt4n8wd\nsw52kc")
	await expectTexts(page, "Added just now · 3", "This is your code", LONGEST_STUDENT_NAME)
	await expect(getButton(page, "Undo adding Steven Park")).toBeVisible()
	expect(await fetchMemberNames()).toEqual(["Maya Okafor", "Steven Park", "Teresa Sharma"])
	await checkScreenSizes(page, "code-preview")
})

test("a slow answer for the previous code is never shown or added", async ({ scenario }) => {
	const { page, field, fetchMemberNames } = scenario
	const slowLookup = await suspendRequest(page, "/users/by-code/s7k2mq")
	await field.fill("s7k2mq")
	await expectTexts(page, "Looking up…")
	await field.fill("s3vd8n")
	await expectTexts(page, "Steven Park")
	await slowLookup.resume()
	await expect(getVisibleText(page, "Maya Okafor")).toBeHidden()
	await field.press("Enter")
	await expect(getButton(page, "Undo adding Steven Park")).toBeVisible()
	expect(await fetchMemberNames()).toEqual(["Steven Park"])

	await test.step("a failure is reported after the screen has closed", async () => {
		const lateLookup = await suspendRequest(page, "/users/by-code/s4hx9e")
		await field.pressSequentially("s4hx9e\n")
		await pressButtons(page, "Back")
		await lateLookup.resume()
		await expectTexts(page, "Not everyone was added")
	})
})

test("a lookup recovers from a timeout, no network and too many wrong codes", async ({
	server,
	scenario,
}) => {
	const { page, field, teacher } = scenario
	const slowLookup = await suspendRequest(page, "/users/by-code/s7k2mq")
	await field.fill("s7k2mq")
	await expect(page.getByRole("progressbar")).toBeVisible()
	await slowLookup.expire()
	await expectTexts(page, "Chalkpost is taking too long to answer.")
	await pressButtons(page, "Retry")
	await expectTexts(page, "Maya Okafor")

	await page.context().setOffline(true)
	await field.fill("s3vd8n")
	await expectTexts(page, "You’re offline. Connect to add members.")
	await page.context().setOffline(false)
	await field.press("Enter")
	await expect(getButton(page, "Undo adding Steven Park")).toBeVisible()

	await callApi(teacher, "POST", "/users/by-code", { codes: createUnissuedCodes(50) })
	await field.fill("s9ejr4")
	await expectTexts(page, /^Too many wrong codes. Please wait (59|60) minutes.$/)
	await checkScreenSizes(page, "code-rate-limited")
	server.clock.offsetMs = 3_600_000
	await pressButtons(page, "Retry")
	await expectTexts(page, "Teresa Sharma")
})

test("a list that does not fit adds nobody, and a full group takes no code", async ({
	server,
	scenario,
}) => {
	const { page, field, teacher, groupPath, fetchMemberNames } = scenario
	const codes = createUnissuedCodes(MAX_GROUP_MEMBERS - 2)
	await server.context.pool.query(
		`WITH issued AS (INSERT INTO member_codes SELECT unnest($1::text[]), now() RETURNING code)
		INSERT INTO users (code, created_at, role, display_name, plan, recovery_key_hash)
		SELECT code, now(), 'student', 'Classmate', 'free', code FROM issued`,
		[codes],
	)
	while (codes.length > 0)
		await callApi(teacher, "POST", `${groupPath}/members`, {
			codes: codes.splice(0, MAX_CODES_PER_REQUEST),
		})
	const groupFullText = "This group is too full. A group can have up to 1,000 members."

	await field.fill("s7k2mq s3vd8n")
	await pressButtons(page, "Add 2 members")
	await expectTexts(page, groupFullText)
	expect(await fetchMemberNames()).not.toContain("Maya Okafor")
	await page.getByRole("checkbox", { name: "Steven Park" }).click()
	await pressButtons(page, "Try again", "Done")
	await expectTexts(page, "1,000 members")

	await pressButtons(page, "Group info", "Add members")
	await field.fill("s3vd8n")
	await expectTexts(page, groupFullText)
	await expect(getButton(page, "Add")).toBeHidden()
})
