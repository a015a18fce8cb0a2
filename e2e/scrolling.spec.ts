import { expect } from "@playwright/test"
import { expectTexts } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { createNumberedTexts } from "./support/chatFlows"
import { getButton, getMessage, pressButtons, sendText } from "./support/flows"
import { dropResponse } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const SCROLL_THROTTLE_MS = 200

/** Scrolls towards older messages if `distance` is positive, and runs the list's throttle timers. */
async function scrollList(page, distance) {
	await page.getByTestId("message-list").evaluate((list, distance) => {
		const initialOffset = list.scrollTop
		list.scrollTop += distance
		if (list.scrollTop !== initialOffset)
			return new Promise((resolve) => list.addEventListener("scroll", resolve, { once: true }))
	}, distance)
	await page.clock.runFor(SCROLL_THROTTLE_MS)
}

async function scrollUntilRendered(target, distance) {
	await expect(async () => {
		await scrollList(target.page(), distance)
		expect(await target.count()).toBe(1)
	}).toPass({ intervals: [0] })
}

test("a pin older than the cache is shown in full, and scrolling loads older pages", async ({
	classroom,
	openChat,
}) => {
	const rules = "Class rules: be kind, hand in your own work, and ask when you are stuck."
	const [oldestMessage] = await classroom.postTexts(
		classroom.owner,
		rules,
		...createNumberedTexts("Note", 205),
	)
	await classroom.pinMessage(oldestMessage)
	const page = await openChat(classroom.student, { installClock: true })
	await pressButtons(page, /1 pinned/)
	await expect(page.getByTestId("pinned-list").getByText(rules)).toBeInViewport({ ratio: 1 })
	await pressButtons(page, /1 pinned/)

	await dropResponse(page, "/messages?before=*")
	await scrollUntilRendered(getButton(page, "Retry"), 3_000)
	await expectTexts(page, "Couldn’t load older messages.")
	await pressButtons(page, "Retry")
	await scrollUntilRendered(getMessage(page, rules), 3_000)
	await expect(page.getByRole("progressbar")).toHaveCount(0)

	await sendText(page, "Understood")
	await expect(getMessage(page, "Understood")).toBeInViewport()
})

test("new messages do not move a reader, who can scroll or jump down to them", async ({
	classroom,
	openChat,
}) => {
	const { student, classmate } = classroom
	const expectUnreadCount = (unreadMessageCount) =>
		expect.poll(() => classroom.fetchGroup(student)).toMatchObject({ unreadMessageCount })
	await classroom.postTexts(classmate, ...createNumberedTexts("Old", 30))
	const page = await openChat(student, { installClock: true })
	const newMessagesButton = getButton(page, "New messages")
	await expectUnreadCount(0)
	await expect(getMessage(page, "Old 5.")).toBeAttached()
	await scrollList(page, 700)
	await expect(getMessage(page, "Old 18.")).toBeInViewport()
	const initialBox = await getMessage(page, "Old 18.").boundingBox()

	const newTexts = createNumberedTexts("New", 20)
	await classroom.postTexts(classmate, ...newTexts)
	await expect(newMessagesButton).toBeVisible()
	expect(await getMessage(page, "Old 18.").boundingBox()).toEqual(initialBox)
	await expectUnreadCount(20)

	// Each step of four rows must advance by four messages, across the old and the new ones.
	const rowHeight = (await getMessage(page, "Old 19.").boundingBox()).y - initialBox.y
	for (const text of ["Old 22.", "Old 26.", "Old 30.", "New 4.", "New 8.", "New 12."]) {
		await scrollList(page, -4 * rowHeight)
		await expect
			.poll(async () => (await getMessage(page, text).boundingBox()).y, text)
			.toBeCloseTo(initialBox.y, -1)
	}
	await scrollList(page, -8 * rowHeight)
	await expect(getMessage(page, "New 20.")).toBeInViewport()
	await expect(newMessagesButton).toBeHidden()
	await expectUnreadCount(0)

	await scrollList(page, 700)
	await classroom.postTexts(classmate, "One more")
	await expect(newMessagesButton).toBeVisible()
	await checkScreenSizes(page, "new-messages")
	await newMessagesButton.click()
	await expect(getMessage(page, "One more")).toBeInViewport()
	await classroom.postTexts(classmate, "The last one")
	await expect(getMessage(page, "The last one")).toBeInViewport()
})
