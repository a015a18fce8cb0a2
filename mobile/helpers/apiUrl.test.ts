import { expect, test } from "vitest"
import { parseApiUrl } from "./apiUrl"

test.each([
	["https://chalkpost.example", "https://chalkpost.example"],
	[" http://127.0.0.1:3000// ", "http://127.0.0.1:3000"],
	["http://[::1]:3000/", "http://[::1]:3000"],
])("parseApiUrl(%j) is %s", (rawUrl, expected) => {
	expect(parseApiUrl(rawUrl)).toBe(expected)
})

test.each([
	undefined,
	"",
	"chalkpost.example",
	"ftp://chalkpost.example",
	"https://chalkpost.example/api",
	"https://chalkpost.example?school=1",
])("parseApiUrl(%j) throws an error that names the setting and its value", (rawUrl) => {
	expect(() => parseApiUrl(rawUrl)).toThrow(`EXPO_PUBLIC_API_URL is "${rawUrl ?? ""}"`)
})
