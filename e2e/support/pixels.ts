import { expect, type Locator } from "@playwright/test"

const CHANNELS_BY_COLOR = {
	black: [0, 0, 0],
	white: [255, 255, 255],
	red: [255, 0, 0],
	blue: [0, 0, 255],
}

/** Runs in the page. Returns the fraction of the PNG's pixels that are close to `channels`. */
async function measureColorFraction({ base64, channels }) {
	const TOLERANCE = 16
	const image = await createImageBitmap(
		await (await fetch(`data:image/png;base64,${base64}`)).blob(),
	)
	const context = new OffscreenCanvas(image.width, image.height).getContext("2d")!
	context.drawImage(image, 0, 0)
	const { data } = context.getImageData(0, 0, image.width, image.height)
	let matchCount = 0
	for (let offset = 0; offset < data.length; offset += 4) {
		if (channels.every((value, index) => Math.abs(data[offset + index] - value) < TOLERANCE))
			matchCount++
	}
	return matchCount / (image.width * image.height)
}

/** Waits until `color` covers more than `minFraction` of `target`, excluding its border. */
export async function expectColor(
	target: Locator,
	color: keyof typeof CHANNELS_BY_COLOR,
	minFraction: number,
) {
	const page = target.page()
	const channels = CHANNELS_BY_COLOR[color]
	await expect(async () => {
		const { x, y, width, height } = (await target.boundingBox())!
		const clip = {
			x: x + width * 0.05,
			y: y + height * 0.05,
			width: width * 0.9,
			height: height * 0.9,
		}
		const base64 = (await page.screenshot({ clip })).toString("base64")
		const fraction = await page.evaluate(measureColorFraction, { base64, channels })
		expect(fraction, `fraction of ${color} pixels`).toBeGreaterThan(minFraction)
	}).toPass({ timeout: 30_000 })
}
