import { expect, test } from "vitest"
import { splitLinks } from "./links"

test.each([
	["", []],
	["Read https://school.example/cells?page=2#top.", ["https://school.example/cells?page=2#top"]],
	["(http://a.example)\nHTTPS://B.example", ["http://a.example", "HTTPS://B.example"]],
	["https://school.example/Cell_(biology), please", ["https://school.example/Cell_(biology)"]],
	["🧪 作业 https://school.example/作业", ["https://school.example/作业"]],
	["www.example.org and maya@example.org", []],
	["example.org, then https://example.org", ["https://example.org"]],
	["javascript:alert(1) ftp://example.org file:///notes.txt chalkpost://chat", []],
	["https:// is a scheme", []],
])("splitLinks(%j) links %j and keeps every character", (text, expectedLinks) => {
	const segments = splitLinks(text)
	expect(segments.filter(({ isLink }) => isLink).map((link) => link.text)).toEqual(expectedLinks)
	expect(segments.map((segment) => segment.text).join("")).toBe(text)
})
