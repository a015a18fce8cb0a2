import { MAX_SUBJECT_LENGTH } from "@chalkpost/protocol"
import { expect } from "@playwright/test"
import { expectTexts, LONGEST_GROUP_NAME, pressAndConfirm } from "./support/accountFlows"
import { test as chatTest } from "./support/chatFixtures"
import { expectSheetOptions } from "./support/chatFlows"
import { readDeviceStorage } from "./support/deviceStorage"
import { getButton, getField, getMessage, pressButtons, sendText } from "./support/flows"
import { checkScreenSizes } from "./support/screenChecks"

const MINUTE_MS = 60_000

const test = chatTest.extend({
	async openGroupInfo({ openChat }, provideFixture) {
		await provideFixture(async (account, options) => {
			const page = await openChat(account, options)
			await pressButtons(page, "Group info")
			await expect(page.getByTestId("member-row")).toHaveCount(4)
			return page
		})
	},
})

function getMemberRow(page, { user }) {
	return page.getByTestId("member-row").filter({ hasText: user.displayName })
}

async function chooseMemberAction(page, member, ...labels) {
	await getMemberRow(page, member).click()
	await pressButtons(page, ...labels)
}

test("Acceptance 6: admin-only replaces a student's composer and rejects a forced send", async ({
	classroom,
	openChat,
	openGroupInfo,
}) => {
	const { owner, student } = classroom
	const [ownerPage, studentPage] = await Promise.all([openGroupInfo(owner), openChat(student)])
	const lockSwitch = ownerPage.getByRole("switch", { name: "Only admins can send" })
	await getField(studentPage, "Message").fill("Half a question")
	await lockSwitch.click()
	await expect(lockSwitch).toBeChecked()
	await expectTexts(studentPage, "Only admins can send messages")
	await expect(getField(studentPage, "Message")).toBeHidden()
	expect(await classroom.attemptSend(student)).toMatchObject({ ok: false, reason: "admin_only" })

	await pressButtons(ownerPage, "Back")
	await sendText(ownerPage, "The trip leaves at 8:15")
	await expect(getMessage(studentPage, "The trip")).toBeVisible()
	await pressButtons(ownerPage, "Group info")
	await lockSwitch.click()
	await expect(getField(studentPage, "Message")).toHaveValue("Half a question")
})

test("Acceptance 8: a student muted for 1 hour can send again after it", async ({
	server,
	classroom,
	openChat,
	openGroupInfo,
}) => {
	const { owner, student } = classroom
	server.clock.offsetMs = Date.parse("2026-01-07T13:30Z") - Date.now()
	await classroom.upgradeOwner()
	const options = { installClock: true }
	const pages = await Promise.all([openGroupInfo(owner, options), openChat(student, options)])
	const [ownerPage, studentPage] = pages

	async function advanceClocks(minuteCount) {
		server.clock.offsetMs += minuteCount * MINUTE_MS
		for (const page of pages) await page.clock.fastForward(minuteCount * MINUTE_MS)
	}

	await chooseMemberAction(ownerPage, student, "Mute", "1 hour")
	await expectTexts(ownerPage, /^Muted until 14:3\d$/)
	await expectTexts(studentPage, /^You are muted until 14:3\d$/)
	await advanceClocks(55)
	await expect(getField(studentPage, "Message")).toBeHidden()
	expect(await classroom.attemptSend(student)).toMatchObject({ ok: false, reason: "muted" })

	await advanceClocks(6)
	await sendText(studentPage, "Sorry")
	await expect.poll(classroom.fetchMessages).toMatchObject([{ text: "Sorry" }])
	await expect(getMemberRow(ownerPage, student)).not.toContainText("Muted")

	await chooseMemberAction(ownerPage, student, "Mute", "1 day")
	await expectTexts(studentPage, /^You are muted until 8 Jan, 14:3\d$/)
	await chooseMemberAction(ownerPage, student, "Mute", "1 week")
	await expectTexts(ownerPage, /^Muted until 14 Jan, 14:3\d$/)
	await checkScreenSizes(ownerPage, "owner-info")
	await checkScreenSizes(studentPage, "muted")
})

test("Acceptance 9: a removed student loses the open chat, the group and its cache", async ({
	classroom,
	openChat,
	openGroupInfo,
}) => {
	const { owner, student } = classroom
	await classroom.postTexts(owner, "Members only")
	const [ownerPage, studentPage] = await Promise.all([openGroupInfo(owner), openChat(student)])
	await expect.poll(() => readDeviceStorage(studentPage)).toContain("Members only")
	await chooseMemberAction(ownerPage, student, "Remove")
	await checkScreenSizes(ownerPage, "remove-member")
	await pressButtons(ownerPage, "Remove")
	await expect(getMemberRow(ownerPage, student)).toBeHidden()

	await expectTexts(studentPage, `You’re no longer in ${LONGEST_GROUP_NAME}`, "No classes yet")
	await expect(studentPage.getByText("Members only")).toHaveCount(0)
	await checkScreenSizes(studentPage, "removal-notice")
	await expect.poll(() => readDeviceStorage(studentPage)).not.toContain("Members only")
	await expect(classroom.fetchGroup(student)).rejects.toThrow("404")
})

test("a Standard owner sees Pro marks, and mutes until unmuted", async ({
	classroom,
	openChat,
	openGroupInfo,
}) => {
	const { owner, colleague, student } = classroom
	const [page, studentPage] = await Promise.all([openGroupInfo(owner), openChat(student)])
	await chooseMemberAction(page, colleague, "Make admin Pro")
	await expect(getButton(page, /^Buy/)).toBeVisible()
	await pressButtons(page, "Back")

	await chooseMemberAction(page, student, "Mute")
	await expectSheetOptions(page, "1 hour Pro", "1 day Pro", "1 week Pro", "Until unmuted")
	await checkScreenSizes(page, "mute-sheet")
	await pressButtons(page, "Until unmuted")
	await expectTexts(studentPage, "You are muted")
	await expectTexts(page, "Muted")

	await chooseMemberAction(page, student)
	await expectSheetOptions(page, "Unmute", "Mute", "Remove")
	await checkScreenSizes(page, "member-sheet")
	await pressButtons(page, "Unmute")
	await expect(getField(studentPage, "Message")).toBeVisible()
})

test("a teacher gains and loses the admin tools, and leaves", async ({
	classroom,
	openGroupInfo,
}) => {
	const { owner, colleague, student } = classroom
	await classroom.upgradeOwner()
	const [ownerPage, page] = await Promise.all([openGroupInfo(owner), openGroupInfo(colleague)])
	await expect(getButton(ownerPage, "Leave group")).toBeHidden()
	await chooseMemberAction(ownerPage, colleague, "Make admin")
	await expectTexts(page, "Owner", "Admin", "Edit", "Add members", "Only admins can send")
	await expect(getButton(page, "Delete group")).toBeHidden()
	await expect(getMemberRow(page, student)).toHaveRole("button")
	await expect(getMemberRow(page, owner)).not.toHaveRole("button")

	await chooseMemberAction(ownerPage, colleague, "Dismiss as admin")
	await expect(page.getByRole("switch")).toBeHidden()
	await expect(page.getByRole("button")).toHaveCount(2)
	await checkScreenSizes(page, "member-info")
	await pressButtons(page, "Leave group")
	await checkScreenSizes(page, "leave-group")
	await pressButtons(page, "Leave")
	await expectTexts(page, "No classes yet")
	await expect(page.getByRole("dialog")).toBeHidden()
	await expectTexts(ownerPage, "3 members")
})

test("the owner edits and deletes the group for everyone", async ({
	classroom,
	openChat,
	openGroupInfo,
}) => {
	const [page, studentPage] = await Promise.all([
		openGroupInfo(classroom.owner),
		openChat(classroom.student),
	])
	const name = "W".repeat(LONGEST_GROUP_NAME.length)
	const subject = "M".repeat(MAX_SUBJECT_LENGTH)
	await pressButtons(page, "Edit")
	await expect(getField(page, "Group name")).toHaveValue(LONGEST_GROUP_NAME)
	await getField(page, "Group name").fill(" ")
	await getField(page, "Subject (optional)").fill(`${subject}M`)
	await pressButtons(page, "Save")
	await expectTexts(page, "This can’t be empty.", "Use at most 60 characters.")
	await checkScreenSizes(page, "edit-group")

	await getField(page, "Group name").fill(name)
	await getField(page, "Subject (optional)").fill(subject)
	await pressButtons(page, "Back")
	await expectTexts(page, "Discard your changes?")
	await pressButtons(page, "Cancel", "Save", "Group info")
	await expectTexts(studentPage, name)
	await expectTexts(page, name, subject)
	await checkScreenSizes(page, "edited-info")

	await pressButtons(page, "Delete group")
	await checkScreenSizes(page, "delete-group")
	await pressButtons(page, "Cancel")
	await pressAndConfirm(page, "Delete group")
	await expectTexts(page, "No classes yet")
	await expect(page.getByRole("dialog")).toBeHidden()
	await expectTexts(studentPage, `You’re no longer in ${name}`, "No classes yet")
})
