import { expect, type Locator, type Page } from "@playwright/test"

export function getButton(scope: Page | Locator, name: string | RegExp) {
	return scope.getByRole("button", { name, exact: true })
}

/** Ignores the screens below the top of the stack, which stay in the DOM. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
	return scope.getByText(text, { exact: true }).filter({ visible: true })
}

export function getField(page: Page, name: string) {
	return page.getByRole("textbox", { name, exact: true })
}

export async function pressButtons(scope: Page | Locator, ...names: (string | RegExp)[]) {
	for (const name of names) await getButton(scope, name).click()
}

export async function signIn(page: Page, recoveryKey: string) {
	await pressButtons(page, "I already have an account")
	await getField(page, "Recovery key").fill(recoveryKey)
	await pressButtons(page, "Sign in")
	await expect(getButton(page, "Profile")).toBeVisible()
}

export function getGroupRow(page: Page, groupName: string) {
	return page.getByRole("button", { name: `${groupName},` })
}

export function getMessage(page: Page, text: string) {
	return page.getByTestId("message-list").getByTestId("message").filter({ hasText: text })
}

export async function sendText(page: Page, text: string) {
	await getField(page, "Message").fill(text)
	await pressButtons(page, "Send")
}
