import { callApi, createGroup, signUp } from "@chalkpost/dev/server/scriptedClient"
import { expect } from "@playwright/test"
import { expectTexts, getCodeTiles, pressAndConfirm, selectRows } from "./support/accountFlows"
import { readDeviceStorage } from "./support/deviceStorage"
import { test } from "./support/fixtures"
import { getButton, getField, getGroupRow, pressButtons, sendText, signIn } from "./support/flows"
import { dropResponse } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

test("signing out shows the key, which signs back in with any case and spacing", async ({
	server,
	openApp,
}) => {
	const student = await signUp(server, "student", "Maximiliana Wilhelmina Featherstonehaugh")
	const page = await openApp(student)
	await pressButtons(page, "Profile", "Sign out")
	await expect(page.getByTestId("recovery-key")).toHaveText(student.recoveryKey)
	await expect(page.getByText(/unsent/)).toBeHidden()
	await pressButtons(page.getByRole("dialog"), "Sign out")
	// The remaining token belongs to the scripted client.
	await expect.poll(() => selectRows(server, "authTokens")).toHaveLength(1)

	await pressButtons(page, "I already have an account")
	for (const [input, errorText] of [
		[student.user.code, /^That is a member code, which can’t sign you in/],
		["abcd-efgh", "A recovery key has 20 characters. You entered 8."],
		["abcd-efg0", "Recovery keys never use “0”."],
		["2".repeat(20), /^No account has this key/],
	]) {
		await getField(page, "Recovery key").fill(input)
		await page.keyboard.press("Enter")
		await expectTexts(page, errorText)
	}
	await checkScreenSizes(page, "recovery-sign-in")
	await pressButtons(page, "Back")
	await signIn(page, ` ${student.recoveryKey.toUpperCase().replaceAll("-", "  ")} `)
	await expect(getCodeTiles(page)).toHaveText(student.user.code)

	await test.step("the stored key replaces a token that the server has lost", async () => {
		await server.context.database.deleteFrom("authTokens").execute()
		await page.reload()
		await expectTexts(page, "You were signed out on this phone.")
		await checkScreenSizes(page, "welcome-expired")
		await pressButtons(page, `Continue as ${student.user.displayName}`)
		await expect(getCodeTiles(page)).toHaveText(student.user.code)
	})

	await test.step("Welcome offers sign-in if reading the token throws", async () => {
		await page.addInitScript(() => {
			Storage.prototype.getItem = () => {
				throw new Error("Secure storage is unavailable")
			}
		})
		await page.reload()
		await expect(getButton(page, "I already have an account")).toBeVisible()
	})
})

test("a second user of the device sees and sends nothing of the first user's", async ({
	server,
	openApp,
}) => {
	const teacher = await signUp(server, "teacher", "Ms Rivera")
	const firstUser = await signUp(server, "student", "Maya Okafor")
	const secondUser = await signUp(server, "student", "Jonas Weber")
	const sharedGroup = await createGroup(teacher, "9B Biology", [firstUser, secondUser])
	await createGroup(teacher, "Reading support", [firstUser])
	const page = await openApp(firstUser, { installClock: true })
	await getGroupRow(page, "9B Biology").click()
	await server.close()
	await expectTexts(page, "Offline")
	await sendText(page, "Queued by Maya")
	await expect(getField(page, "Message")).toHaveValue("")
	await getField(page, "Message").fill("Drafted by Maya")
	await expect.poll(() => readDeviceStorage(page)).toContain("Queued by Maya")

	await pressButtons(page, "Back", "Profile", "Sign out")
	await expectTexts(page, "2 unsent messages will be deleted.")
	await checkScreenSizes(page, "sign-out-dialog")
	await pressButtons(page.getByRole("dialog"), "Sign out")
	await expect(getButton(page, "Sign in")).toBeVisible()
	const storedText = await readDeviceStorage(page)
	for (const text of ["Maya", "Reading support", firstUser.user.id, firstUser.recoveryKey])
		expect(storedText).not.toContain(text)

	await server.restart()
	await page.clock.fastForward(60_000)
	// The remaining tokens belong to the scripted clients.
	await expect.poll(() => selectRows(server, "authTokens")).toHaveLength(3)
	await signIn(page, secondUser.recoveryKey)
	await getGroupRow(page, "9B Biology").click()
	await expect(getField(page, "Message")).toHaveValue("")
	await sendText(page, "Sent by Jonas")
	await expect
		.poll(() => callApi(teacher, "GET", `/groups/${sharedGroup.id}/messages`))
		.toMatchObject({ messages: [{ text: "Sent by Jonas", senderId: secondUser.user.id }] })
	await expect(page.getByText(/Maya|Reading support/)).toHaveCount(0)
})

test("a new key signs the other device out, and a lost one is replaced before sign-out", async ({
	server,
	openApp,
}) => {
	const student = await signUp(server, "student", "Maya Okafor")
	const otherDevice = await openApp(student)
	const page = await openApp(student)
	const displayedKey = page.getByTestId("recovery-key")
	await pressButtons(page, "Profile", "Recovery key", "Show my key")
	await expect(displayedKey).toHaveText(student.recoveryKey)
	await pressAndConfirm(page, "Get a new key")
	await expectTexts(otherDevice, /^You were signed out/)
	await expect(displayedKey).not.toHaveText(student.recoveryKey)
	const secondKey = await displayedKey.innerText()
	await pressButtons(otherDevice, "Continue as Maya Okafor")
	await expectTexts(otherDevice, /the key on this phone no longer works/)

	await dropResponse(page, "/me/recovery-key")
	await pressAndConfirm(page, "Get a new key")
	await expectTexts(page, "Couldn’t get a new key")
	await expect(displayedKey).toBeHidden()
	await page.reload()
	await pressButtons(page, "Profile", "Recovery key")
	await expectTexts(page, /^Your new key didn’t arrive/)
	await expect(getButton(page, "Show my key")).toBeHidden()
	await checkScreenSizes(page, "recovery-key-lost")

	await pressButtons(page, "Back", "Sign out")
	const latestKey = await displayedKey.innerText()
	expect([student.recoveryKey, secondKey]).not.toContain(latestKey)
	await signIn(otherDevice, latestKey)
})
