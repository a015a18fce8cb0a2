import { BYTES_PER_MEGABYTE, displayNameSchema, groupNameSchema } from "@chalkpost/protocol"
import { expect, test } from "vitest"
import { getFailureText, getLengthErrorText } from "./failureText"

const maxFileBytes = 10 * BYTES_PER_MEGABYTE

test.each([
	["admin_only", {}, "Only admins can send messages"],
	["pin_limit", {}, "up to 10 pinned messages"],
	["group_full", {}, "up to 1,000 members"],
	["unsupported_file_type", {}, "save it as a PDF"],
	["camera_denied", {}, "use the camera"],
	["rate_limited", {}, "Please wait a moment."],
	["rate_limited", { retryAfterSeconds: 90 }, "Please wait 2 minutes."],
])("the text of %s with %j contains %j", (reason, details, expected) => {
	expect(getFailureText({ reason, details })).toContain(expected)
})

test.each([
	[
		{ maxFileBytes, sizeBytes: 1.5 * maxFileBytes },
		"This file is 15 MB. You can send files up to 10 MB.",
	],
	[
		{ maxFileBytes, sizeBytes: maxFileBytes + 1 },
		"This file is just over 10 MB. You can send files up to 10 MB.",
	],
	[{ maxFileBytes }, "This file is too large. You can send files up to 10 MB."],
	[{ maxFileBytes, maxImagePixels: 1e8 }, "This image is too large. The limit is 100 megapixels."],
	[{}, "This file is too large."],
])("the text of file_too_large with %j is %j", (details, expected) => {
	expect(getFailureText({ reason: "file_too_large", details })).toBe(expected)
})

test("getLengthErrorText names the violated bound", () => {
	const getErrorText = (schema, value) => getLengthErrorText(schema.safeParse(value).error)
	expect(getErrorText(displayNameSchema, "M")).toBe("Enter at least 2 characters.")
	expect(getErrorText(groupNameSchema, " ")).toBe("This can’t be empty.")
	expect(getErrorText(groupNameSchema, "x".repeat(61))).toBe("Use at most 60 characters.")
	expect(getErrorText(groupNameSchema, "🧪".repeat(60))).toBeNull()
})
