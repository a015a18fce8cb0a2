// With the `u` flag, the surrogate range matches unpaired surrogates only.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu
const NAME_CONTROL_PATTERN = /[\p{Cc}\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu
const MESSAGE_CONTROL_PATTERN = /[^\P{Cc}\t\n]/gu
// Hangul fillers and the blank Braille pattern are letters or symbols that draw nothing.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u

export function countCodePoints(text: string): number {
	return Array.from(text).length
}

function trimVisibleText(text: string): string {
	return VISIBLE_CHARACTER_PATTERN.test(text)
		? text.replace(LONE_SURROGATE_PATTERN, "\ufffd").trim()
		: ""
}

/**
 * Returns `rawName` as one trimmed line without control or direction characters. Joiners are
 * kept. Returns "" if `rawName` has no visible character.
 */
export function normalizeName(rawName: string): string {
	return trimVisibleText(
		rawName
			.replace(/[\t-\r]/g, " ")
			.replace(NAME_CONTROL_PATTERN, "")
			.replace(/\s+/g, " "),
	)
}

/**
 * Returns `rawText` trimmed, with LF line ends and no control characters other than tab and LF.
 * Returns "" if `rawText` has no visible character.
 */
export function normalizeMessageText(rawText: string): string {
	return trimVisibleText(
		rawText.replace(/\r\n?|[\v\f\u0085]/g, "\n").replace(MESSAGE_CONTROL_PATTERN, ""),
	)
}

/** Maps full-width ASCII forms to ASCII. `String.normalize("NFKC")` is unsafe on Hermes. */
export function convertFullWidthToAscii(text: string): string {
	return text.replace(/[\uff01-\uff5e]/g, (character) =>
		String.fromCharCode(character.charCodeAt(0) - 0xfee0),
	)
}

/** Unlike `toLowerCase`, never maps a non-ASCII letter such as "İ" to an ASCII one. */
export function lowercaseAscii(text: string): string {
	return text.replace(/[A-Z]/g, (letter) => letter.toLowerCase())
}
