import { expect, type Locator, type Page } from "@playwright/test"
import { LONGEST_GROUP_NAME } from "./accountFlows"
import { getButton, getGroupRow, pressButtons } from "./flows"

export interface PickedFile {
	name: string
	buffer: Buffer<ArrayBuffer>
	mimeType?: string
}

/** Returns "<prefix> 1." to "<prefix> <count>.", none of which contains another. */
export function createNumberedTexts(prefix: string, count: number) {
	return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}.`)
}

export async function enterChat(page: Page, groupName = LONGEST_GROUP_NAME) {
	await getGroupRow(page, groupName).click()
	await expect(getButton(page, "Group info")).toBeVisible()
}

/** Holds the pointer on `target` until its sheet opens, however slow the page is. */
export async function longPress(target: Locator) {
	const page = target.page()
	await target.hover()
	await page.mouse.down()
	await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.99 })
	await page.mouse.up()
}

/** Asserts the exact options of the open sheet. */
export async function expectSheetOptions(page: Page, ...labels: string[]) {
	const buttons = page.getByRole("dialog").getByRole("button")
	for (const [index, label] of [...labels, "Cancel"].entries())
		await expect(buttons.nth(index)).toHaveAccessibleName(label)
}

/** Answers the picker that the open sheet's `source` option launches. */
export async function pickFile(page: Page, source: string, file: PickedFile) {
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		pressButtons(page, source),
	])
	await chooser.setFiles({ mimeType: "application/octet-stream", ...file })
}

export async function attachFile(page: Page, file: PickedFile, source = "Document") {
	await pressButtons(page, "Attach")
	await pickFile(page, source, file)
}
