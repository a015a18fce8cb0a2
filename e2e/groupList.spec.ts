import { createGroup } from "@chalkpost/dev/server/scriptedClient"
import { expect } from "@playwright/test"
import { expectTexts, LONGEST_GROUP_NAME } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { createNumberedTexts, enterChat } from "./support/chatFlows"
import { getGroupRow, getMessage, pressButtons, sendText } from "./support/flows"
import { checkScreenSizes } from "./support/screenChecks"

test("the list updates its order, preview, unread count and lock live", async ({
	classroom,
	openApp,
}) => {
	const { owner, student, classmate } = classroom
	const page = await openApp(student)
	const row = getGroupRow(page, LONGEST_GROUP_NAME)
	const rows = page.getByRole("button", { name: ", " })
	const expectRowLabel = (label) =>
		expect(row).toHaveAccessibleName(`${LONGEST_GROUP_NAME}, ${label}`)
	await expectRowLabel("No messages yet")
	await createGroup(owner, "10A Maths", [student])
	await expect(rows).toContainText(["10A Maths", LONGEST_GROUP_NAME])

	const messages = await classroom.postTexts(classmate, "Hello", "Wrong chat", "Is it due today?")
	await expectRowLabel("3 unread, Jonas: Is it due today?")
	await expect(rows).toContainText([LONGEST_GROUP_NAME, "10A Maths"])
	await classroom.deleteMessage(messages[1])
	await expectTexts(page, "Jonas: Is it due today?", "2")

	await enterChat(page)
	await sendText(page, "On Friday")
	await expect(getMessage(page, "On Friday")).toContainText(/\d\d:\d\d/)
	await pressButtons(page, "Back")
	await expectRowLabel("You: On Friday")

	await classroom.postTexts(classmate, ...createNumberedTexts("Question", 100))
	await classroom.updateGroup({ adminOnly: true })
	await expectRowLabel("only admins can send, 99+ unread, Jonas: Question 100.")
	await checkScreenSizes(page, "groups")
})
