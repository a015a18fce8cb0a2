import { createBlueImage, createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { expect } from "@playwright/test"
import { expectTexts, openProfileSetup } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { attachFile, pickFile } from "./support/chatFlows"
import { getButton, getField, pressButtons } from "./support/flows"
import { expectColor } from "./support/pixels"
import { pauseClock } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const HALF_RED_PHOTO = { name: "Crystals.jpg", mimeType: "image/jpeg", buffer: await createPhoto() }
const BLUE_IMAGE = {
	name: "Sky.png",
	mimeType: "image/png",
	buffer: await createBlueImage(64, 64).png().toBuffer(),
}

function getImage(page) {
	return page.locator("img").filter({ visible: true })
}

test("a photo has a thumbnail, and zooms on a double tap", async ({ classroom, openChat }) => {
	const page = await openChat(classroom.student, { installClock: true })
	await attachFile(page, HALF_RED_PHOTO, "Camera")
	await expectColor(getImage(page), "red", 0.3)
	await checkScreenSizes(page, "photo-preview")
	await pressButtons(page, "Send")
	const thumbnail = getButton(page, "Open Crystals.jpg")
	await expectColor(thumbnail, "red", 0.3)
	await checkScreenSizes(page, "thumbnail")
	await thumbnail.click()
	await expect(getButton(page, "Download")).toBeEnabled()
	await expectColor(getImage(page), "red", 0.3)
	await checkScreenSizes(page, "image-viewer")

	const { width } = page.viewportSize()
	for (const scale of [2, 1]) {
		// The paused clock keeps both taps within the gesture's time limit.
		await pauseClock(page)
		await page.mouse.dblclick(200, 400)
		await page.clock.resume()
		await expect.poll(() => getImage(page).boundingBox()).toMatchObject({ width: width * scale })
	}
})

test("an avatar is chosen at Profile Setup, then changed and removed in Profile", async ({
	openApp,
}) => {
	const page = await openApp()
	await openProfileSetup(page, "Student", "Maya Okafor")
	await pressButtons(page, /^Add photo/)
	await expect(page.getByRole("dialog")).toContainText(
		"only in classes where you have sent a message",
	)
	await pickFile(page, "Photo library", HALF_RED_PHOTO)
	await expectColor(getImage(page), "red", 0.3)
	await pressButtons(page, "Get my code", "Continue", "Profile")
	await expectColor(getImage(page), "red", 0.3)

	await pressButtons(page, "Edit", /^Change photo/)
	await checkScreenSizes(page, "photo-sheet")
	await pickFile(page, "Photo library", BLUE_IMAGE)
	await expectColor(getImage(page), "blue", 0.6)
	await pressButtons(page, "Save")
	await expectTexts(page, "Sign out")
	await expectColor(getImage(page), "blue", 0.6)

	await pressButtons(page, "Edit", /^Change photo/, "Remove photo", "Save")
	await expectTexts(page, "Sign out", "MO")
	await expect(getImage(page)).toHaveCount(0)
})

test("a group icon is chosen at creation, and removed in Edit Group", async ({
	classroom,
	openApp,
}) => {
	const page = await openApp(classroom.owner)
	await pressButtons(page, "Create group", /^Add icon/)
	await pickFile(page, "Photo library", BLUE_IMAGE)
	await getField(page, "Group name").fill("10A Maths")
	await expectTexts(page, "Change icon")
	await checkScreenSizes(page, "create-group")
	await pressButtons(page, "Save", "Group info")
	await expectColor(getImage(page), "blue", 0.6)
	await pressButtons(page, "Back", "Back")
	await expectColor(getImage(page), "blue", 0.6)

	await pressButtons(
		page,
		/^10A Maths/,
		"Group info",
		"Edit",
		/^Change icon/,
		"Remove icon",
		"Save",
	)
	await expect(getButton(page, "Group info")).toBeVisible()
	await expect(getImage(page)).toHaveCount(0)
	await expectTexts(page, "10A")
})
