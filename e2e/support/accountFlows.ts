import { callApi, signUp, type Account } from "@chalkpost/dev/server/scriptedClient"
import type { TestServer } from "@chalkpost/dev/testing/testServer"
import { MAX_DISPLAY_NAME_LENGTH, MAX_GROUP_NAME_LENGTH, type User } from "@chalkpost/protocol"
import { expect, type Page } from "@playwright/test"
import { getField, getVisibleText, pressButtons } from "./flows"

export const LONGEST_TEACHER_NAME = "Mme Wolfe".padEnd(MAX_DISPLAY_NAME_LENGTH, "schlegelstein")
export const LONGEST_STUDENT_NAME = "Maximiliana".padEnd(MAX_DISPLAY_NAME_LENGTH, "Wilhelmina")
export const LONGEST_GROUP_NAME = "9B ".padEnd(MAX_GROUP_NAME_LENGTH, "Umweltwissenschaften")

/** Makes the server draw `codes` before it returns to random codes. */
export function queueCodes({ context: { codeGenerator } }: TestServer, codes: string[]) {
	const { generateCode } = codeGenerator
	codeGenerator.generateCode = (role) => codes.shift() ?? generateCode(role)
}

export function signUpWithCode(server: TestServer, code: string, displayName: string) {
	queueCodes(server, [code])
	return signUp(server, code.startsWith("t") ? "teacher" : "student", displayName)
}

export function fetchUser(account: Account) {
	return callApi<User>(account, "GET", "/me")
}

export function selectRows({ context }: TestServer, table: "users" | "groups" | "authTokens") {
	return context.database.selectFrom(table).selectAll().execute()
}

export async function openProfileSetup(page: Page, role: "Teacher" | "Student", name: string) {
	await page.getByRole("radio", { name: role }).click()
	await pressButtons(page, "Sign in")
	await getField(page, "Your name").fill(name)
}

export async function saveNewGroup(page: Page, name: string) {
	await pressButtons(page, "Create group")
	await getField(page, "Group name").fill(name)
	await pressButtons(page, "Save")
}

/** Presses a button, and then the button of the same name in its confirmation dialog. */
export async function pressAndConfirm(page: Page, name: string) {
	await pressButtons(page, name)
	await pressButtons(page.getByRole("dialog"), name)
}

export function getCodeTiles(page: Page) {
	return page.getByTestId("code-tiles").filter({ visible: true })
}

export function readClipboard(page: Page) {
	return page.evaluate(() => navigator.clipboard.readText())
}

export async function expectTexts(page: Page, ...texts: (string | RegExp)[]) {
	for (const text of texts) await expect(getVisibleText(page, text)).toBeVisible()
}
