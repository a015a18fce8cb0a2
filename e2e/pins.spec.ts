import { expect } from "@playwright/test"
import { expectTexts, pressAndConfirm } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { createNumberedTexts, longPress } from "./support/chatFlows"
import { getButton, getMessage, pressButtons } from "./support/flows"
import { pauseClock } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

test("Acceptance 7: a pin reaches every member's bar, and unpinning removes it", async ({
	classroom,
	openChat,
}) => {
	const { owner, student } = classroom
	await classroom.postTexts(owner, "Lab report is due on Friday")
	const pages = await Promise.all([openChat(owner), openChat(student, { installClock: true })])
	const [ownerPage, studentPage] = pages
	await expectTexts(studentPage, "Admin")
	// No time passes for the student, so the pin cannot depend on a timer or on polling.
	await pauseClock(studentPage)

	await longPress(getMessage(ownerPage, "Lab report"))
	await pressButtons(ownerPage, "Pin")
	for (const page of pages) await expectTexts(page, "1 pinned · Lab report is due on Friday")

	await longPress(getMessage(ownerPage, "Lab report"))
	await pressButtons(ownerPage, "Unpin")
	for (const page of pages) await expect(page.getByTestId("pinned-bar")).toBeHidden()
	await pressButtons(ownerPage, "Group info", "Pinned messages 0")
	await expectTexts(ownerPage, "Nothing pinned yet")
	await checkScreenSizes(ownerPage, "no-pins")
})

test("the 11th pin is refused, and deleting or unpinning makes room", async ({
	classroom,
	openChat,
}) => {
	const messages = await classroom.postTexts(classroom.student, ...createNumberedTexts("Fact", 11))
	for (const message of messages.slice(0, 10)) await classroom.pinMessage(message)
	const page = await openChat(classroom.owner)
	const pins = page.getByTestId("pinned-list").getByTestId("message").filter({ visible: true })
	await expectTexts(page, "10 pinned · Fact 10.")
	await longPress(getMessage(page, "Fact 11."))
	await pressButtons(page, "Pin")
	await expectTexts(page, "A group can have up to 10 pinned messages. Unpin one first.")
	await pressButtons(page, "OK", /10 pinned/)
	await expect(pins).toHaveCount(10)
	await checkScreenSizes(page, "pinned-bar")

	await longPress(pins.first())
	await pressAndConfirm(page, "Delete")
	await pressButtons(page, "9 pinned", "Group info", "Pinned messages 9")
	await checkScreenSizes(page, "pinned-list")
	await getButton(page, "Unpin").first().click()
	await expect(pins).toHaveCount(8)
	await pressButtons(page, "Back", "Back")
	await expectTexts(page, "8 pinned · Fact 8.", "Message deleted")
})
