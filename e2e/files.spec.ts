import { readFile } from "node:fs/promises"
import { createDocx, createPdf } from "@chalkpost/dev/server/sampleFiles"
import { createPdfOfSize } from "@chalkpost/dev/testing/fileFixtures"
import { BYTES_PER_MEGABYTE } from "@chalkpost/protocol"
import { expect } from "@playwright/test"
import { expectTexts, pressAndConfirm } from "./support/accountFlows"
import { test } from "./support/chatFixtures"
import { attachFile } from "./support/chatFlows"
import { getButton, getField, getMessage, pressButtons, sendText } from "./support/flows"
import { expectColor } from "./support/pixels"
import { dropResponse, recordRequests, suspendRequest } from "./support/requestControl"
import { checkScreenSizes } from "./support/screenChecks"

const LONGEST_STEM = "Arbeitsblatt".padEnd(200, "Zellbiologie")
const YEAR_MS = 366 * 86_400_000

function createLargeFile(megabytes) {
	return { name: `${LONGEST_STEM}.pdf`, buffer: createPdfOfSize(megabytes * BYTES_PER_MEGABYTE) }
}

test("Acceptance 10: a 15 MB PDF is rejected with its size, and a 2 MB PDF opens", async ({
	classroom,
	openChat,
}) => {
	const [ownerPage, page] = await Promise.all([
		// The PDF's page fills this viewport, so only its text can be black.
		openChat(classroom.owner, { viewport: { width: 390, height: 600 } }),
		openChat(classroom.student),
	])
	const uploads = recordRequests(page, "/files")
	await attachFile(page, createLargeFile(15))
	await expectTexts(page, "This file is 15 MB. You can send files up to 10 MB.")
	await pressButtons(page, "OK")
	expect(uploads).toEqual([])

	const buffer = await createPdf(
		["The plant cell", "1. Label the nucleus and the cell wall."],
		2 * BYTES_PER_MEGABYTE,
	)
	await getField(page, "Message").fill("My report")
	await attachFile(page, { name: "Cell diagram.pdf", buffer })
	await expectTexts(page, "PDF · 2 MB")
	await pressButtons(page, "Send")
	await pressButtons(getMessage(ownerPage, "My report"), "Open Cell diagram.pdf")
	const viewer = ownerPage.getByTitle("PDF")
	await expectColor(viewer, "white", 0.9)
	await expectColor(viewer, "black", 0.000_5)
	await checkScreenSizes(ownerPage, "pdf-viewer")
})

test("a Word file keeps its name and bytes, and other types are explained", async ({
	classroom,
	openChat,
}) => {
	const page = await openChat(classroom.student)
	await pressButtons(page, "Attach")
	await checkScreenSizes(page, "attach-sheet")
	await pressButtons(page, "Cancel")
	await attachFile(page, { name: "Slides.pptx", buffer: Buffer.from("slides") })
	await expectTexts(page, /PDFs and Word documents.*save it as a PDF/)
	await checkScreenSizes(page, "unsupported-type")
	await pressButtons(page, "OK")

	// Only the server can tell that the extension is false.
	await attachFile(page, { name: "Slides.docx", buffer: Buffer.from("slides") })
	await pressButtons(page, "Send")
	await expectTexts(page, /save it as a PDF/, "failed")
	await pressAndConfirm(page, "Delete")

	const file = { name: "Declaração 作业.docx", buffer: createDocx() }
	await attachFile(page, file)
	await pressButtons(page, "Send", `Open ${file.name}`)
	for (const label of ["Download", "Open In"]) {
		const [download] = await Promise.all([page.waitForEvent("download"), pressButtons(page, label)])
		expect(download.suggestedFilename()).toBe(file.name)
		expect(await readFile(await download.path())).toEqual(file.buffer)
	}
	await checkScreenSizes(page, "word-viewer")
})

test("a 413 shows the limit of a plan that lapsed on the server", async ({
	server,
	classroom,
	openChat,
}) => {
	await classroom.upgradeOwner()
	const page = await openChat(classroom.owner)
	await attachFile(page, createLargeFile(26))
	await expectTexts(page, "PDF · 26 MB")
	server.clock.offsetMs = YEAR_MS
	await sendText(page, "The textbook")
	await expectTexts(page, /You can send files up to 25 MB\.$/, "The textbook", "failed")
	await checkScreenSizes(page, "too-large")
	expect(await classroom.fetchMessages()).toEqual([])
})

test("an upload shows progress, can be cancelled, and posts once on Retry", async ({
	classroom,
	openChat,
}) => {
	const page = await openChat(classroom.student)
	await attachFile(page, createLargeFile(1))
	await checkScreenSizes(page, "attachment-preview")
	await pressButtons(page, "Remove attachment")
	await expect(getButton(page, "Send")).toBeDisabled()

	const devTools = await page.context().newCDPSession(page)
	const limitUploadRate = (uploadThroughput) =>
		devTools.send("Network.emulateNetworkConditions", {
			offline: false,
			latency: 0,
			downloadThroughput: -1,
			uploadThroughput,
		})
	await devTools.send("Network.enable")
	await limitUploadRate(50_000)
	const file = createLargeFile(5)
	await attachFile(page, file)
	await pressButtons(page, "Send")
	await expect(page.getByRole("progressbar", { name: "Uploading" })).toHaveAttribute(
		"aria-valuenow",
		/^[1-9]\d?$/,
	)
	await checkScreenSizes(page, "uploading")
	await pressButtons(page, "Cancel upload")
	await expectTexts(page, "Upload cancelled")
	await limitUploadRate(-1)
	expect(await classroom.fetchMessages()).toEqual([])

	await pressButtons(page, "Retry")
	await expect(getButton(page, `Open ${file.name}`)).toBeVisible()
	await expect(getMessage(page, file.name)).toHaveCount(1)
	expect(await classroom.fetchMessages()).toMatchObject([
		{ attachment: { sizeBytes: file.buffer.length } },
	])
})

test("a failed download can be retried, and deleting the file closes the viewer", async ({
	classroom,
	openChat,
}) => {
	const name = `${LONGEST_STEM}.docx`
	const message = await classroom.postFile(classroom.owner, { name, buffer: createDocx() })
	const page = await openChat(classroom.student)
	await dropResponse(page, "/files/*")
	await pressButtons(page, `Open ${name}`)
	await expectTexts(page, /^Download failed/)
	await expect(getButton(page, "Download")).toBeDisabled()
	await checkScreenSizes(page, "download-failure")

	const request = await suspendRequest(page, "/files/*")
	await pressButtons(page, "Retry")
	await expect(page.getByRole("progressbar", { name: "Downloading" })).toBeVisible()
	await request.resume()
	await expect(getButton(page, "Download")).toBeEnabled()

	await classroom.deleteMessage(message)
	await expect(getMessage(page, "Message deleted")).toBeVisible()
	await expect(page.getByText(name)).toHaveCount(0)
})
