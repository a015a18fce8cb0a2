import { expect } from "@playwright/test"
import {
	expectTexts,
	LONGEST_GROUP_NAME,
	pressAndConfirm,
	readClipboard,
} from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { enterChat, expectSheetOptions, longPress } from "./support/chatFlows"
import { readDeviceStorage } from "./support/deviceStorage"
import {
	getButton,
	getGroupRow,
	getMessage,
	getVisibleText,
	pressButtons,
	sendText,
	signIn,
} from "./support/flows"
import { pauseClock } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const TIME_PATTERN = /\d\d:\d\d$/

async function setOffline(page, isOffline) {
	await page.context().setOffline(isOffline)
	await expect(getVisibleText(page, "Offline")).toBeVisible({ visible: isOffline })
}

test("Acceptance 12: an offline message fails after 30 s, and Retry delivers it", async ({
	classroom,
	openChat,
}) => {
	const [ownerPage, page] = await Promise.all([
		openChat(classroom.owner),
		openChat(classroom.student, { installClock: true }),
	])
	await setOffline(page, true)
	await pauseClock(page)
	await sendText(page, "Which gate do we meet at?")
	for (const durationMs of [29_000, 1_000]) {
		await expectTexts(page, "sending")
		await page.clock.fastForward(durationMs)
	}
	await expectTexts(page, "failed", "Retry")
	await page.clock.resume()

	// A message within its 30 s sends by itself, and the failed one does not.
	await sendText(page, "Thank you!")
	await expectTexts(page, "sending")
	await setOffline(page, false)
	await expect(getMessage(ownerPage, "")).toHaveText([/Thank you!/])
	await pressButtons(page, "Retry")
	await expect(getMessage(ownerPage, "")).toHaveText([/Which gate/, /Thank you!/])
	await expect(getMessage(page, "")).toHaveText([TIME_PATTERN, TIME_PATTERN])
})

test("a cold start with no server shows the cache and the outbox", async ({
	server,
	classroom,
	openChat,
}) => {
	const [message] = await classroom.postTexts(classroom.owner, "Bring a coat")
	await classroom.pinMessage(message)
	const page = await openChat(classroom.student, { installClock: true })
	await expect(getMessage(page, "Bring a coat")).toContainText("Admin")
	await expect.poll(() => readDeviceStorage(page)).toContain("pinnedMessages")
	await server.close()
	await sendText(page, "And a lunch?")
	await expect.poll(() => readDeviceStorage(page)).toContain("queuedAt")

	await page.reload()
	await expectTexts(page, "Offline")
	await expect(getGroupRow(page, LONGEST_GROUP_NAME)).toContainText("Bring a coat")
	await checkScreenSizes(page, "offline-groups")
	await enterChat(page)
	await page.clock.fastForward(30_000)
	await expectTexts(
		page,
		"Offline",
		"1 pinned · Bring a coat",
		"Bring a coat",
		"And a lunch?",
		"failed",
	)
	await checkScreenSizes(page, "offline-chat")

	await server.restart()
	await pressButtons(page, "Retry")
	// Skips the reconnection delay.
	await page.clock.fastForward(5_000)
	await expect(getMessage(page, "And a lunch?")).toHaveText(TIME_PATTERN)
	expect(await classroom.fetchMessages()).toHaveLength(2)
})

test("a refused send says why and keeps its text until it is deleted", async ({
	classroom,
	openChat,
}) => {
	const page = await openChat(classroom.student)
	await setOffline(page, true)
	await classroom.updateGroup({ adminOnly: true })
	await sendText(page, "My long answer")
	await setOffline(page, false)
	const list = page.getByTestId("message-list")
	await expect(list).toContainText("Only admins can send messages")
	await expect(getButton(page, "Send")).toBeHidden()
	await checkScreenSizes(page, "refused")

	await classroom.updateMember(classroom.student, { muteDuration: "indefinite" })
	await classroom.updateGroup({ adminOnly: false })
	await pressButtons(page, "Retry")
	await expect(list).toContainText("You are muted")
	await longPress(getMessage(page, "My long answer"))
	await expectSheetOptions(page, "Copy", "Delete")
	await pressButtons(page, "Copy")
	await expect.poll(() => readClipboard(page)).toBe("My long answer")
	await pressAndConfirm(page, "Delete")
	await expectTexts(page, "No messages yet")
	expect(await classroom.fetchMessages()).toEqual([])
})

test("a deletion and a removal during an outage are applied on reconnecting", async ({
	classroom,
	openChat,
}) => {
	const [, pin] = await classroom.postTexts(classroom.owner, "Members only", "Test answers")
	await classroom.pinMessage(pin)
	const page = await openChat(classroom.student)
	await expectTexts(page, "1 pinned · Test answers")

	for (const [text, applyChange] of [
		["Test answers", () => classroom.deleteMessage(pin)],
		["Members only", () => classroom.removeMember(classroom.student)],
	]) {
		await expect.poll(() => readDeviceStorage(page)).toContain(text)
		await setOffline(page, true)
		await applyChange()
		await expect(getMessage(page, text)).toBeVisible()
		await setOffline(page, false)
		await expect(page.getByText(text)).toHaveCount(0)
		await expect.poll(() => readDeviceStorage(page)).not.toContain(text)
	}
	await expectTexts(page, /^You’re no longer in/, "No classes yet")
})

test("an uncached list or chat, and a failed change, offer a retry", async ({
	classroom,
	openApp,
}) => {
	await classroom.postTexts(classroom.student, "Good morning")
	const page = await openApp(undefined, { installClock: true })
	let blockedPattern = /\/groups/
	await page.route(/\/groups/, (route) =>
		blockedPattern?.test(route.request().url()) ? route.abort() : route.fallback(),
	)
	await signIn(page, classroom.owner.recoveryKey)
	await expectTexts(page, "Couldn’t load your classes", "Retry")
	await checkScreenSizes(page, "list-failure")

	/** The paused clock prevents the automatic retry. */
	async function retryWith(pattern) {
		await pauseClock(page)
		blockedPattern = pattern
		await pressButtons(page, "Retry")
		await expect(getButton(page, "Retry")).toBeHidden()
		await page.clock.resume()
	}

	await retryWith(/\/groups\//)
	await enterChat(page)
	await page.clock.fastForward(15_000)
	await expectTexts(page, "Couldn’t load this class")
	await checkScreenSizes(page, "chat-failure")
	await retryWith(null)
	await expect(getMessage(page, "Good morning")).toBeVisible()

	blockedPattern = /\/groups/
	await pressButtons(page, "Group info")
	await page.getByRole("switch").click()
	await expectTexts(page, "Couldn’t save the change")
	blockedPattern = null
	await pressButtons(page, "Try again")
	await expect(page.getByRole("switch")).toBeChecked()
})
