import { find as findLinks } from "linkifyjs"

export interface TextSegment {
	text: string
	isLink: boolean
}

/** Splits `text` at its http and https URLs. Other schemes and bare domains stay plain text. */
export function splitLinks(text: string): TextSegment[] {
	const segments: TextSegment[] = []
	let index = 0
	for (const { value, start, end } of text.includes("://") ? findLinks(text, "url") : []) {
		if (!/^https?:\/\//i.test(value)) continue
		segments.push({ text: text.slice(index, start), isLink: false }, { text: value, isLink: true })
		index = end
	}
	return [...segments, { text: text.slice(index), isLink: false }]
}
