import { expect, test } from "vitest"
import { getPlanLimits } from "./plans"

const NOW = new Date("2027-01-07T12:00:00.000Z")

test.each([
	["pro", null, "pro"],
	["pro", "2027-01-07T12:00:00.001Z", "pro"],
	["pro", "2027-01-07T12:00:00.000Z", "standard"],
	["standard", null, "standard"],
	["free", null, "free"],
])("plan %s with planExpiresAt %s has the limits of %s", (plan, planExpiresAt, expected) => {
	expect(getPlanLimits({ plan, planExpiresAt }, NOW).plan).toBe(expected)
})
