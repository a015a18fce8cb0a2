import { callApi, createGroup } from "@chalkpost/dev/server/scriptedClient"
import { MAX_MESSAGE_LENGTH } from "@chalkpost/protocol"
import { expect } from "@playwright/test"
import { expectTexts, pressAndConfirm, readClipboard } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { enterChat, expectSheetOptions, longPress } from "./support/chatFlows"
import { readDeviceStorage } from "./support/deviceStorage"
import {
	getButton,
	getField,
	getMessage,
	getVisibleText,
	pressButtons,
	sendText,
} from "./support/flows"
import { checkScreenSizes } from "./support/screenChecks"

test("messages are grouped by the reader's day, and relabelled at midnight", async ({
	server,
	classroom,
	openChat,
}) => {
	for (const [time, text] of [
		["12:50", "Late"],
		["13:10", "Early"],
	]) {
		server.clock.offsetMs = Date.parse(`2026-01-07T${time}Z`) - Date.now()
		await classroom.postTexts(classroom.student, text)
	}
	const page = await openChat(classroom.student, {
		timezoneId: "Australia/Sydney",
		installClock: true,
	})
	// The list is inverted, so the document order is newest first.
	const list = page.getByTestId("message-list")
	await expect(list).toHaveText("Early00:10TodayLate23:50Yesterday")
	await page.clock.fastForward("48:00:00")
	await expect(list).toHaveText("Early00:10Thursday 8 JanuaryLate23:50Wednesday 7 January")
})

test("a message shows its sender's real role, opens links and keeps HTML as text", async ({
	classroom,
	openChat,
}) => {
	const { owner, colleague, student, classmate } = classroom
	const url = `https://school.example/${"worksheet".repeat(8)}?page=2`
	const html = '<b>Bold</b> <img src="x"> &amp;'
	await classroom.postTexts(student, html)
	await classroom.postTexts(owner, `Read ${url}, not ftp://school.example or www.school.example`)
	await classroom.postTexts(classmate, "No homework today")
	const page = await openChat(colleague)
	await expect(getMessage(page, html)).toBeVisible()
	await expect(getMessage(page, html).locator("b, img")).toHaveCount(0)

	await callApi(classmate, "PATCH", "/me", { displayName: owner.user.displayName })
	await expect(getMessage(page, "No homework")).toContainText(owner.user.displayName)
	await expect(getVisibleText(getMessage(page, url), "Admin")).toBeVisible()
	await expect(getVisibleText(page, "Admin")).toHaveCount(1)

	// Replaces `window.open`, so that the browser never requests the URL.
	const openedUrls = await page.evaluateHandle(() => {
		const urls = []
		window.open = (openedUrl) => void urls.push(openedUrl)
		return urls
	})
	await expect(page.getByRole("link")).toHaveText([url])
	await page.getByRole("link").click()
	expect(await openedUrls.jsonValue()).toEqual([url])

	await callApi(student, "DELETE", "/me")
	await expect(getMessage(page, html)).toContainText("Deleted user")
	await checkScreenSizes(page, "chat")
})

test("the composer keeps a draft per group and never cuts a long text", async ({
	classroom,
	openChat,
}) => {
	await createGroup(classroom.owner, "10A Maths")
	const page = await openChat(classroom.owner)
	const composer = getField(page, "Message")
	await composer.fill("Unfinished thought")
	await pressButtons(page, "Back")
	await enterChat(page, "10A Maths")
	await expect(composer).toHaveValue("")
	await checkScreenSizes(page, "empty-chat")
	await composer.fill(" \n ")
	await expect(getButton(page, "Send")).toBeDisabled()
	await expect.poll(() => readDeviceStorage(page)).toContain("Unfinished thought")
	await page.reload()
	await enterChat(page)
	await expect(composer).toHaveValue("Unfinished thought")

	const longestText = `🧪${"w".repeat(MAX_MESSAGE_LENGTH - 1)}`
	await composer.fill(`${longestText}!?`)
	await expectTexts(page, "Too long by 2 characters. A message can have 4,000 characters.")
	await expect(composer).toHaveValue(`${longestText}!?`)
	await expect(getButton(page, "Send")).toBeDisabled()
	await checkScreenSizes(page, "too-long")
	await sendText(page, longestText)
	await expect(composer).toHaveValue("")
	await expect.poll(classroom.fetchMessages).toMatchObject([{ text: longestText }])
})

test("the long-press sheet offers Copy, Pin and Delete by role", async ({
	classroom,
	openChat,
}) => {
	const { owner, student, classmate } = classroom
	await classroom.postTexts(classmate, "Can we work in pairs?")
	await classroom.postTexts(student, "Wrong chat".padEnd(200, "t"))
	const [ownerPage, studentPage] = await Promise.all([openChat(owner), openChat(student)])

	await longPress(getMessage(studentPage, "in pairs"))
	await expectSheetOptions(studentPage, "Copy")
	await pressButtons(studentPage, "Copy")
	await expect.poll(() => readClipboard(studentPage)).toBe("Can we work in pairs?")

	await longPress(getMessage(studentPage, "Wrong chat"))
	await expectSheetOptions(studentPage, "Copy", "Delete")
	await checkScreenSizes(studentPage, "message-sheet")
	await pressButtons(studentPage, "Delete")
	await checkScreenSizes(studentPage, "delete-message")
	await pressButtons(studentPage, "Delete")
	await expect(getMessage(ownerPage, "Message deleted")).toHaveCount(1)

	await longPress(getMessage(ownerPage, "in pairs"))
	await expectSheetOptions(ownerPage, "Copy", "Pin", "Delete")
	await pressAndConfirm(ownerPage, "Delete")
	await expect(getMessage(studentPage, "")).toContainText(["Message deleted", "Message deleted"])
	await expect(studentPage.getByText(/in pairs|Wrong chat/)).toHaveCount(0)
})
