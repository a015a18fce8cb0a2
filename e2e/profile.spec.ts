import { FAKE_RECEIPT_PREFIX } from "@chalkpost/dev/fakeReceipts"
import { callApi, createGroup, sendRequest, signUp } from "@chalkpost/dev/server/scriptedClient"
import { expect } from "@playwright/test"
import {
	expectTexts,
	fetchUser,
	LONGEST_GROUP_NAME,
	LONGEST_STUDENT_NAME,
	LONGEST_TEACHER_NAME,
	pressAndConfirm,
} from "./support/accountFlows"
import { readDeviceStorage } from "./support/deviceStorage"
import { test } from "./support/fixtures"
import {
	getButton,
	getField,
	getGroupRow,
	getMessage,
	pressButtons,
	sendText,
} from "./support/flows"
import { suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

test("editing the name validates it and asks before discarding it", async ({ server, openApp }) => {
	const student = await signUp(server, "student", "Maya Okafor")
	const page = await openApp(student)
	const nameField = getField(page, "Your name")
	await pressButtons(page, "Profile", "Edit", "Back", "Edit")
	await nameField.fill(`${LONGEST_STUDENT_NAME}x`)
	await expectTexts(page, "Use at most 40 characters.")
	await checkScreenSizes(page, "edit-profile")
	await nameField.fill(" M ")
	await pressButtons(page, "Save")
	await expectTexts(page, "Enter at least 2 characters.")

	await pressButtons(page, "Back")
	await expectTexts(page, "Discard your changes?")
	await pressButtons(page, "Cancel")
	await expect(nameField).toHaveValue(" M ")
	await pressButtons(page, "Back", "Discard", "Edit")
	await expect(nameField).toHaveValue("Maya Okafor")

	await nameField.fill("李明")
	await pressButtons(page, "Save")
	await expectTexts(page, "Profile", "李明")
	expect((await fetchUser(student)).displayName).toBe("李明")
})

test("deleting an account names its groups, retires its code and anonymizes its messages", async ({
	server,
	openApp,
}) => {
	const owner = await signUp(server, "teacher", "Ms Rivera")
	const successor = await signUp(server, "teacher", LONGEST_TEACHER_NAME)
	await callApi(owner, "POST", "/me/plan", { receipt: `${FAKE_RECEIPT_PREFIX}1` })
	const group = await createGroup(owner, LONGEST_GROUP_NAME, [successor])
	await callApi(owner, "PATCH", `/groups/${group.id}/members/${successor.user.id}`, {
		role: "admin",
	})
	await createGroup(owner, "Science club", [successor])
	const successorPage = await openApp(successor)
	const page = await openApp(owner, { installClock: true })
	for (const device of [successorPage, page]) await getGroupRow(device, LONGEST_GROUP_NAME).click()
	await sendText(page, "Goodbye, 9B")
	await expect(getMessage(successorPage, "Goodbye, 9B")).toContainText("Ms Rivera")

	const slowPreview = await suspendRequest(page, "/me/deletion-preview")
	await pressButtons(page, "Back", "Profile", "Delete account")
	await expect(page.getByRole("progressbar")).toBeVisible()
	await slowPreview.expire()
	await expectTexts(page, "Chalkpost is taking too long to answer.")
	await pressButtons(page, "Try again")
	await expectTexts(
		page,
		`${LONGEST_GROUP_NAME} will be handed over to ${LONGEST_TEACHER_NAME}.`,
		"Science club will be deleted for everyone.",
	)
	await checkScreenSizes(page, "deletion-dialog")
	await pressButtons(page, "Cancel")
	await pressAndConfirm(page, "Delete account")

	await expect(getButton(page, "Sign in")).toBeVisible()
	await expect(page.getByRole("alert").or(page.getByRole("dialog"))).toHaveCount(0)
	expect(await readDeviceStorage(page)).not.toContain(owner.user.id)
	expect((await sendRequest(successor, "GET", `/users/by-code/${owner.user.code}`)).status).toBe(
		404,
	)
	await expect(getMessage(successorPage, "Goodbye, 9B")).toContainText("Deleted user")
	await pressButtons(successorPage, "Group info")
	await expect(getButton(successorPage, "Delete group")).toBeVisible()
	await expect(successorPage.getByText(/Science club|Ms Rivera/)).toHaveCount(0)
})
