import { signUp } from "@chalkpost/dev/server/scriptedClient"
import { createPhoto } from "@chalkpost/dev/testing/fileFixtures"
import { expect } from "@playwright/test"
import {
	expectTexts,
	getCodeTiles,
	LONGEST_STUDENT_NAME,
	openProfileSetup,
	queueCodes,
	readClipboard,
	saveNewGroup,
	selectRows,
} from "./support/accountFlows"
import { test } from "./support/fixtures"
import {
	getButton,
	getField,
	getGroupRow,
	getMessage,
	getVisibleText,
	pressButtons,
	sendText,
} from "./support/flows"
import { pauseClock, recordRequests, suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

test("Acceptance 1: a new student gets a code that starts with s and can be copied", async ({
	server,
	openApp,
}) => {
	const page = await openApp()
	await pressButtons(page, "Sign in")
	await expectTexts(page, "Choose Teacher or Student first.")
	await checkScreenSizes(page, "welcome")
	await openProfileSetup(page, "Student", LONGEST_STUDENT_NAME)
	await pressButtons(page, "Get my code")

	await expect(getCodeTiles(page)).toHaveText(/^s[2-9a-hjkmnp-z]{5}$/)
	await checkScreenSizes(page, "code-assigned")
	const [{ code }] = await selectRows(server, "users")
	await expect(page.getByRole("img", { name: `Your code: ${[...code].join(", ")}` })).toBeVisible()
	await pressButtons(page, "Copy")
	await expect.poll(() => readClipboard(page)).toBe(code)

	await pressButtons(page, /Save your recovery key/)
	await expect(getButton(page, "Show my key")).toBeVisible()
	await expect(page.getByTestId("recovery-key")).toBeHidden()
	await pressButtons(page, "Show my key")
	await expectTexts(page, "Secret – never share it", /^(\w{4}-){4}\w{4}$/)
	await checkScreenSizes(page, "recovery-key")

	await pressButtons(page, "Back", "Continue")
	await expectTexts(page, "No classes yet", "Share your code with your teacher")
	await expect(getCodeTiles(page)).toHaveText(code)
	await expect(getButton(page, "Create group")).toBeHidden()
})

test("Acceptance 3: a new teacher sees No classes yet and Create group", async ({ openApp }) => {
	const page = await openApp()
	await openProfileSetup(page, "Teacher", "Ms Rivera")
	const fileChooser = page.waitForEvent("filechooser")
	await pressButtons(page, /Add photo/, "Photo library")
	const buffer = await createPhoto("png")
	await (await fileChooser).setFiles({ name: "me.png", mimeType: "image/png", buffer })
	await expectTexts(page, "Change photo")
	await pressButtons(page, "Get my code")
	await expectTexts(page, "Welcome, Ms Rivera")
	await expect(getCodeTiles(page)).toHaveText(/^t\w{5}$/)
	await pressButtons(page, "Continue")

	await expectTexts(page, "No classes yet")
	await expect(getButton(page, "Create group")).toBeVisible()
	await expect(getButton(page, "Profile").locator("img")).toBeVisible()
})

test("a failed sign-up keeps the name, and a double tap creates one account", async ({
	server,
	openApp,
}) => {
	const { user } = await signUp(server, "student", "Lin Chen")
	const page = await openApp(undefined, { installClock: true })
	const signUpRequests = recordRequests(page, "/auth/signup")
	await openProfileSetup(page, "Student", "\u200b\u200b")
	await pressButtons(page, "Get my code")
	await expectTexts(page, "Enter at least 2 characters.")
	await getField(page, "Your name").fill("  Zoë  ")
	await pressButtons(page, "Back", "Cancel")

	const slowRequest = await suspendRequest(page, "/auth/signup")
	await pressButtons(page, "Get my code")
	await expect(getButton(page, "Get my code").getByLabel("Loading")).toBeVisible()
	await slowRequest.expire()
	await expectTexts(page, "Chalkpost is taking too long to answer.")

	queueCodes(server, Array(5).fill(user.code))
	await pressButtons(page, "Try again")
	await expectTexts(page, "We couldn’t make you a code this time.")
	await expect(getField(page, "Your name")).toHaveValue("  Zoë  ")
	await checkScreenSizes(page, "profile-setup")

	await pauseClock(page)
	// Both clicks precede the render that disables the button.
	await getButton(page, "Try again").evaluate((button) => {
		button.click()
		button.click()
	})
	await expectTexts(page, "Welcome, Zoë")
	// A slower second tap lands on Continue.
	await expect(getButton(page, "Continue")).toBeDisabled()
	expect(signUpRequests).toHaveLength(3)
	const users = await selectRows(server, "users")
	expect(users.map(({ displayName }) => displayName).sort()).toEqual(["Lin Chen", "Zoë"])
})

test("two tabs sign up, connect by code, chat, and keep everything after a restart", async ({
	server,
	openApp,
}) => {
	const student = await openApp()
	await openProfileSetup(student, "Student", "Maya Okafor")
	await pressButtons(student, "Get my code", "Continue")
	await expectTexts(student, "No classes yet")
	const code = await getCodeTiles(student).textContent()

	const teacher = await student.context().newPage()
	await teacher.goto(student.url())
	await openProfileSetup(teacher, "Teacher", "Ms Rivera")
	await pressButtons(teacher, "Get my code", "Continue")
	await saveNewGroup(teacher, "9B Biology")
	await pressButtons(student, "Copy")
	await expect.poll(() => readClipboard(teacher)).toBe(code)
	await pressButtons(teacher, "Add members")
	await getField(teacher, "Member code").press("ControlOrMeta+v")
	await pressButtons(teacher, "Add")
	await getGroupRow(student, "9B Biology").click()
	await pressButtons(teacher, "Back")

	await sendText(teacher, "Lab report is due on Friday")
	await expect(getMessage(student, "Lab report is due on Friday")).toBeVisible()
	await sendText(student, "Before lunch?")
	await expect(getMessage(teacher, "Before lunch?")).toBeVisible()

	await server.restart()
	await student.reload()
	await getGroupRow(student, "9B Biology").click()
	await sendText(teacher, "Yes, by noon")
	await expect(getMessage(student, "Yes, by noon")).toBeVisible()
	await teacher.reload()
	await expect(getVisibleText(teacher, "You: Yes, by noon")).toBeVisible()
	await getGroupRow(teacher, "9B Biology").click()
	for (const page of [teacher, student]) {
		for (const text of ["Lab report is due on Friday", "Before lunch?", "Yes, by noon"])
			await expect(getMessage(page, text)).toBeVisible()
	}
})
