// Renders the PNG files in mobile/assets from logo.svg: `npx tsx dev/scripts/renderIcons.ts`.
import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { theme } from "@chalkpost/mobile/helpers/theme"
import sharp from "sharp"
import { REPOSITORY_DIRECTORY } from "./expoCli"

interface IconOptions {
	sizePixels: number
	logoPercent: number
	color: string
	background?: string
	radiusPercent?: number
}

const ASSET_DIRECTORY = join(REPOSITORY_DIRECTORY, "mobile/assets")
const { primary, surface } = theme.colors
const OPTIONS_BY_NAME: Record<string, IconOptions> = {
	icon: { sizePixels: 1024, logoPercent: 70, color: surface, background: primary },
	// Android guarantees only a central circle of 61% of the width to be visible.
	"adaptive-icon": { sizePixels: 1024, logoPercent: 46, color: surface },
	"notification-icon": { sizePixels: 96, logoPercent: 96, color: surface },
	splash: {
		sizePixels: 512,
		logoPercent: 62,
		color: primary,
		background: surface,
		radiusPercent: 23,
	},
	favicon: {
		sizePixels: 48,
		logoPercent: 80,
		color: surface,
		background: primary,
		radiusPercent: 23,
	},
}

function composeIcon(
	logoSvg: string,
	{ sizePixels, logoPercent, color, background = "none", radiusPercent = 0 }: IconOptions,
): string {
	const margin = (100 - logoPercent) / 2
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
		<rect width="100" height="100" rx="${radiusPercent}" fill="${background}"/>
		<g color="${color}" transform="translate(${margin} ${margin}) scale(${logoPercent / 100})">${logoSvg}</g>
	</svg>`
}

const logoSvg = await readFile(join(ASSET_DIRECTORY, "logo.svg"), "utf8")
for (const [name, options] of Object.entries(OPTIONS_BY_NAME)) {
	await sharp(Buffer.from(composeIcon(logoSvg, options)))
		.png({ palette: true })
		.toFile(join(ASSET_DIRECTORY, `${name}.png`))
}
