import { expect, test } from "vitest"
import { computeMutedUntil, INDEFINITE_MUTE_TIMESTAMP } from "./mutes"
import {
	canChangeMemberRole,
	canCreateGroup,
	canMuteMember,
	canRemoveMember,
	canSendMessage,
} from "./permissions"
import { PLAN_LIMITS } from "./plans"

const NOW = new Date("2027-01-07T12:00:00.000Z")

function getOutcome(permission) {
	return permission.allowed ? "allowed" : permission.reason
}

test.each([
	["member", false, null, "allowed"],
	["member", true, null, "admin_only"],
	["member", false, "2027-01-07T12:00:00.001Z", "muted"],
	["member", false, "2027-01-07T12:00:00.000Z", "allowed"],
	["member", false, INDEFINITE_MUTE_TIMESTAMP, "muted"],
	["admin", true, INDEFINITE_MUTE_TIMESTAMP, "allowed"],
	["owner", true, null, "allowed"],
])(
	"a send by %s with adminOnly %s and mutedUntil %s: %s",
	(role, adminOnly, mutedUntil, expected) => {
		expect(getOutcome(canSendMessage({ role, mutedUntil }, { adminOnly }, NOW))).toBe(expected)
	},
)

test.each([
	["free", 0, "forbidden"],
	["standard", 2, "allowed"],
	["standard", 3, "group_limit"],
	["standard", 5, "group_limit"],
	["pro", 1_000, "allowed"],
])("group creation on plan %s with %i owned groups: %s", (plan, groupCount, expected) => {
	expect(getOutcome(canCreateGroup(PLAN_LIMITS[plan], groupCount))).toBe(expected)
})

test.each([
	["admin", "member", "hour", "pro", "allowed"],
	["owner", "member", "hour", "standard", "pro_required"],
	["owner", "member", "indefinite", "standard", "allowed"],
	["owner", "member", null, "standard", "allowed"],
	["owner", "admin", "indefinite", "pro", "forbidden"],
	["admin", "owner", "indefinite", "pro", "forbidden"],
	["member", "member", null, "pro", "forbidden"],
])("%s mutes %s for %s on plan %s: %s", (actorRole, targetRole, duration, plan, expected) => {
	const permission = canMuteMember(actorRole, targetRole, duration, PLAN_LIMITS[plan])
	expect(getOutcome(permission)).toBe(expected)
})

test.each([
	["hour", "2027-01-07T13:00:00.000Z"],
	["day", "2027-01-08T12:00:00.000Z"],
	["week", "2027-01-14T12:00:00.000Z"],
	["indefinite", INDEFINITE_MUTE_TIMESTAMP],
])("a mute of duration %s ends at %s", (duration, expected) => {
	expect(computeMutedUntil(duration, NOW).toISOString()).toBe(expected)
})

test.each([
	["owner", "teacher", "member", "admin", "pro", "allowed"],
	["owner", "teacher", "member", "admin", "standard", "pro_required"],
	["owner", "teacher", "admin", "member", "standard", "allowed"],
	["owner", "student", "member", "admin", "pro", "forbidden"],
	["owner", "teacher", "owner", "member", "pro", "forbidden"],
	["admin", "teacher", "member", "admin", "pro", "forbidden"],
])(
	"%s changes a %s from %s to %s on plan %s: %s",
	(actorRole, userRole, role, newRole, plan, expected) => {
		const permission = canChangeMemberRole(
			actorRole,
			{ role, userRole },
			newRole,
			PLAN_LIMITS[plan],
		)
		expect(getOutcome(permission)).toBe(expected)
	},
)

test.each([
	["member", "allowed"],
	["admin", "allowed"],
	["owner", "forbidden"],
])("leaving as %s: %s", (role, expected) => {
	const member = { userId: "user", role }
	expect(getOutcome(canRemoveMember(member, member))).toBe(expected)
})
