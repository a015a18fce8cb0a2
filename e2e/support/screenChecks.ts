import { AxeBuilder } from "@axe-core/playwright"
import { expect, test, type Page } from "@playwright/test"

const MIN_TARGET_SIZE = 44
const PHONE_VIEWPORTS = [
	{ width: 320, height: 568 },
	{ width: 390, height: 780 },
]

/** Runs in the page. Resolves once no element has moved or faded for three frames. */
async function waitForStableLayout() {
	await document.fonts.ready
	let previousSnapshot = ""
	for (let stableFrameCount = 0; stableFrameCount < 3;) {
		await new Promise(requestAnimationFrame)
		const snapshot = JSON.stringify(
			Array.from(document.querySelectorAll("[style]"), (element) => element.getAttribute("style")),
		)
		stableFrameCount = snapshot === previousSnapshot ? stableFrameCount + 1 : 0
		previousSnapshot = snapshot
	}
}

/** Runs in the page. Describes each clipped text or control, and each undersized control. */
function findLayoutDefects(minTargetSize: number) {
	const TOLERANCE = 1
	const CONTROL_SELECTOR =
		"button, input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox]"
	const defects: string[] = []

	function isClipped(box: DOMRect, parent: Element | null) {
		let isScrollable = false
		for (let ancestor = parent; ancestor; ancestor = ancestor.parentElement) {
			const style = getComputedStyle(ancestor)
			const bounds = ancestor.getBoundingClientRect()
			if (style.display === "inline" || style.display === "contents") continue
			// Text with an ellipsis exceeds its element on purpose, but the element itself must fit.
			if (style.textOverflow === "ellipsis") box = bounds
			isScrollable ||= ["auto", "scroll"].includes(style.overflowY)
			if (Math.max(bounds.left - box.left, box.right - bounds.right) > TOLERANCE) return true
			const verticalExcess = Math.max(bounds.top - box.top, box.bottom - bounds.bottom)
			if (!isScrollable && style.overflowY !== "visible" && verticalExcess > TOLERANCE) return true
		}
		return false
	}

	const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
	const range = document.createRange()
	while (walker.nextNode()) {
		const node = walker.currentNode as Text
		if (!node.parentElement?.checkVisibility() || node.parentElement.matches("textarea")) continue
		// Words are measured separately, because a space at the end of a line may overflow.
		const hasClippedWord = [...node.data.matchAll(/\S+/g)].some(({ 0: word, index }) => {
			range.setStart(node, index)
			range.setEnd(node, index + word.length)
			return isClipped(range.getBoundingClientRect(), node.parentElement)
		})
		if (hasClippedWord) defects.push(`clipped text: ${node.data.slice(0, 60)}`)
	}

	for (const control of document.querySelectorAll(CONTROL_SELECTOR)) {
		if (!control.checkVisibility()) continue
		const label = control.getAttribute("aria-label") ?? control.textContent
		const box = control.getBoundingClientRect()
		if (isClipped(box, control.parentElement)) defects.push(`clipped control: ${label}`)
		if (Math.round(Math.min(box.width, box.height)) < minTargetSize)
			defects.push(`control of ${box.width}×${box.height}: ${label}`)
	}
	return defects
}

async function findAccessibilityViolations(page: Page) {
	// The default mode opens a second page for every analysis.
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze()
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

/**
 * Fails on clipped content, an undersized control, or a serious or critical axe violation.
 * Saves `<name>-<viewport width>.png` in the test's output directory.
 */
async function checkScreen(page: Page, name: string) {
	const label = `${name}-${page.viewportSize()?.width}`
	await page.evaluate(waitForStableLayout)
	// A sheet is outside the viewport until it has been measured, so the check is retried.
	await expect.poll(() => page.evaluate(findLayoutDefects, MIN_TARGET_SIZE), label).toEqual([])
	expect(await findAccessibilityViolations(page), label).toEqual([])
	await page.screenshot({ path: test.info().outputPath(`${label}.png`) })
}

/** Runs `checkScreen` at 320 and then at 390 points wide, which is the default viewport. */
export async function checkScreenSizes(page: Page, name: string) {
	for (const viewport of PHONE_VIEWPORTS) {
		await page.setViewportSize(viewport)
		await checkScreen(page, name)
	}
}
