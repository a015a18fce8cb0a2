import type { Page } from "@playwright/test"

/** Serializes the tab's secrets, cache, outbox and drafts, so that a test can search them. */
export async function readDeviceStorage(page: Page) {
	const secrets = await page.evaluate(() => Object.values(sessionStorage))
	return JSON.stringify([secrets, await page.context().storageState({ indexedDB: true })])
}
