import type { Plan, PlanLimits, UserRole } from "./entities"
import { BYTES_PER_MEGABYTE } from "./limits"

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
	free: {
		plan: "free",
		maxOwnedGroups: 0,
		maxFileBytes: 10 * BYTES_PER_MEGABYTE,
		coAdmins: false,
		scheduledMute: false,
	},
	standard: {
		plan: "standard",
		maxOwnedGroups: 3,
		maxFileBytes: 25 * BYTES_PER_MEGABYTE,
		coAdmins: false,
		scheduledMute: false,
	},
	pro: {
		plan: "pro",
		maxOwnedGroups: null,
		maxFileBytes: 200 * BYTES_PER_MEGABYTE,
		coAdmins: true,
		scheduledMute: true,
	},
}

export const INITIAL_PLAN_BY_ROLE: Record<UserRole, Plan> = { teacher: "standard", student: "free" }

export interface Subscription {
	plan: Plan
	planExpiresAt: Date | string | null
}

/** Returns the limits in effect at `now`. Pro lapses to Standard at `planExpiresAt`. */
export function getPlanLimits({ plan, planExpiresAt }: Subscription, now: Date): PlanLimits {
	const hasLapsed = plan === "pro" && planExpiresAt !== null && new Date(planExpiresAt) <= now
	return PLAN_LIMITS[hasLapsed ? "standard" : plan]
}
