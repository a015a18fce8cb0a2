import { callApi, signUp } from "@chalkpost/dev/server/scriptedClient"
import { createUnissuedCodes } from "@chalkpost/dev/testing/unissuedCodes"
import { expect } from "@playwright/test"
import { expectTexts, getCodeTiles, LONGEST_STUDENT_NAME } from "./support/accountFlows"
import { getButton, getField, getVisibleText, pressButtons } from "./support/flows"
import { getProblemRows, test } from "./support/memberFixtures"
import { dropResponse, recordRequests, suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

test("one paste adds 30 students, and only their codes leave the phone", async ({
	server,
	scenario,
}) => {
	const { page, fetchMemberNames } = scenario
	const students = await Promise.all(
		Array.from({ length: 30 }, (_, index) => signUp(server, "student", `Student ${index}`)),
	)
	const codes = students.map(({ user }) => user.code)
	const lines = codes.map((code) => `"Sharma, Steven";sam234@school.example;${code.toUpperCase()}`)
	await page.evaluate(
		(text) => navigator.clipboard.writeText(text),
		["9B codes", "Name;Email;Code", ...lines].join("\r\n"),
	)
	const requests = recordRequests(page, "/")

	await pressButtons(page, "Paste a list of codes")
	await getField(page, "List of codes").press("ControlOrMeta+v")
	await pressButtons(page, "Check the list")
	await expectTexts(page, "Ready to add · 30", "Skipped · 2", "9B codes", "Name;Email;Code")
	await expect(getVisibleText(page, "No code on this line")).toHaveCount(2)
	await expect(getVisibleText(page, /Need a look/)).toBeHidden()
	await checkScreenSizes(page, "list-ready")
	await pressButtons(page, "Add 30 members")
	await expectTexts(page, "Added 30 members")
	await pressButtons(page, "Done")

	await expectTexts(page, "31 members")
	expect(await fetchMemberNames()).toHaveLength(30)
	expect(requests.flatMap((request) => request.postDataJSON() ?? [])).toEqual([
		{ codes },
		{ codes },
	])
	expect(requests.map((request) => request.url()).join()).not.toMatch(/sharma|steven|sam234/i)
})

test("problems come first, rows can be edited and unticked, and failed rows stay", async ({
	scenario,
}) => {
	const { page, field, studentsByCode, lookups, fetchMemberNames } = scenario
	await field.fill(
		[
			"Name;Code",
			"Lin;",
			"sw52kc",
			"sw52kc",
			"Steven;s3vd8n",
			"Maya;s7k-2mq",
			"Teresa;s9ejr5",
			"Amira s8p0ra",
			"Kofi sb6tq",
			"t4n8wd",
		].join("\n"),
	)
	await expect(page.getByRole("heading", { name: "·" })).toHaveText([
		"Need a look · 6",
		"Skipped · 1",
		"Ready to add · 2",
	])
	await expect(getProblemRows(page)).toContainText([
		/Lin;No code on this line/,
		/Maya;s7k-2mqSplit by a dash/,
		/Teresa;s9ejr5No user with this code/,
		/Amira s8p0ra.*Check the “0”/,
		/Kofi sb6tqToo short/,
	])
	await expectTexts(page, "This is your code")
	await checkScreenSizes(page, "list-problems")

	await pressButtons(page, "Edit Teresa;s9ejr5")
	await page.keyboard.press("Backspace")
	await expect(getCodeTiles(page)).toHaveText("s9ejr")
	await expect(getButton(page, "Save code")).toBeDisabled()
	await checkScreenSizes(page, "list-editor")
	await page.keyboard.type("4\n")
	await expectTexts(page, "Teresa Sharma")
	await pressButtons(page, "Edit Lin;", "Back", "Edit Maya;s7k-2mq", "Save code")
	await expectTexts(page, "Maya Okafor")
	await pressButtons(page, "Back")
	await expectTexts(page, "Discard your changes?")
	await pressButtons(page, "Cancel")
	expect(lookups.map((request) => request.postDataJSON().codes)).toEqual([
		["sw52kc", "s3vd8n", "s9ejr5", "t4n8wd"],
		["s9ejr4"],
		["s7k2mq"],
	])

	const untickedRow = page.getByRole("checkbox", { name: "Steven Park" })
	await untickedRow.click()
	await callApi(studentsByCode.s9ejr4, "PATCH", "/me", { codeEnabled: false })
	await pressButtons(page, "Add 3 members")
	await expectTexts(page, "Added 2 members")
	expect(await fetchMemberNames()).toEqual([LONGEST_STUDENT_NAME, "Maya Okafor"])
	await expect(untickedRow).not.toBeChecked()
	await expect(getProblemRows(page)).toContainText([
		"Lin;",
		/s9ejr4No user with this code/,
		"Amira",
		"Kofi",
	])
	await checkScreenSizes(page, "list-added")
	await pressButtons(page, "Done")
	await expectTexts(page, "Finish without 4 rows?")
	await pressButtons(page, "Finish")
	await expectTexts(page, "3 members")
})

test("a list is refused without a code, above 200 codes, or with too many wrong codes", async ({
	server,
	scenario,
}) => {
	const { page, field, lookups } = scenario
	const listField = getField(page, "List of codes")
	const oversizedList = createUnissuedCodes(201).join("\n")
	await field.fill(oversizedList)
	await pressButtons(page, "Check the list")
	await expectTexts(page, /^This list has 201 codes. You can add up to 200 at a time/)
	await checkScreenSizes(page, "list-too-long")
	await pressButtons(page, "Back", "Cancel")
	await expect(listField).toHaveValue(oversizedList)
	await listField.fill("Steven\nTeresa")
	await expectTexts(page, /^There is no code in this text/)
	expect(lookups).toHaveLength(0)

	await listField.fill(["Maya s7k2mq", ...createUnissuedCodes(51)].join("\n"))
	await pressButtons(page, "Check the list")
	await expectTexts(
		page,
		/^Too many wrong codes. Please wait \d+ minutes.$/,
		"Not checked yet · 52",
	)
	await expect(getButton(page, /^Add|Done/)).toHaveCount(0)
	await checkScreenSizes(page, "list-rate-limited")

	await pressButtons(page, "Back")
	await listField.fill("Maya s7k2mq")
	await pressButtons(page, "Check the list")
	await expectTexts(page, /^Too many wrong codes/)
	server.clock.offsetMs = 3_600_000
	await pressButtons(page, "Retry")
	await expect(getButton(page, "Add 1 member")).toBeVisible()
	expect(lookups).toHaveLength(3)
})

test("a typed list opens on Enter, and a lost response still shows who was added", async ({
	scenario,
}) => {
	const { page, field, fetchMemberNames } = scenario
	// The second review must not wait for the request of the first.
	await suspendRequest(page, "/users/by-code")
	await field.fill("s7k2mq s3vd8n")
	await expectTexts(page, "Not checked yet · 2")
	await pressButtons(page, "Back")
	await field.pressSequentially("s7k2mq s3vd8n\n")
	await dropResponse(page, "/members")
	await pressButtons(page, "Add 2 members")
	await expectTexts(page, "Added 2 members", "Added · 2")
	expect(await fetchMemberNames()).toEqual(["Maya Okafor", "Steven Park"])

	await pressButtons(page, "Back")
	await expect(field).toHaveValue("")
	await field.fill("s7k2mq, s3vd8n; sw52kc")
	await expect(getVisibleText(page, "Already a member")).toHaveCount(2)
	await expect(getButton(page, "Add 1 member")).toBeVisible()
})
