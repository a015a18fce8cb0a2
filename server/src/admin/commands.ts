import { parseArgs } from "node:util"
import { memberCodeSchema } from "@chalkpost/protocol"
import type { Updateable } from "kysely"
import { z } from "zod"
import type { Database, Tables } from "../database/schema"
import { describeError, StartupError } from "../errors"

const USAGE =
	"Usage: npm run admin -- set-plan CODE pro|standard [--expires-at DATE] | verify-teacher CODE | invalidate-caches"

/** Must exceed the number of revisions that any group loses when a backup is restored. */
const CACHE_INVALIDATION_REVISION_STEP = 1_000_000

/** Resolves to the line to print. */
export type AdminCommand = (database: Database) => Promise<string>

function createUsageError(problem: string): StartupError {
	return new StartupError(`${problem}. ${USAGE}`)
}

function parseExpiryDate(rawDate: string): Date {
	if (!z.union([z.iso.date(), z.iso.datetime({ offset: true })]).safeParse(rawDate).success) {
		throw createUsageError(
			`--expires-at "${rawDate}" is not an ISO 8601 date such as 2030-08-31 or 2030-08-31T22:00:00Z`,
		)
	}
	return new Date(rawDate)
}

function createTeacherUpdate(
	rawCode: string | undefined,
	changes: Updateable<Tables["users"]>,
	outcome: string,
): AdminCommand {
	const code = memberCodeSchema.safeParse(rawCode).data
	if (!code) throw createUsageError("CODE is not a well-formed member code")
	return async (database) => {
		const teacher = await database
			.updateTable("users")
			.set(changes)
			.where("code", "=", code)
			.where("role", "=", "teacher")
			.returning("displayName")
			.executeTakeFirst()
		if (!teacher) {
			throw new StartupError(
				"CODE matches no teacher. Use the code on the teacher's Profile screen.",
			)
		}
		return `${teacher.displayName} ${outcome}.`
	}
}

function createSetPlanCommand([code, plan]: string[], rawExpiryDate?: string): AdminCommand {
	if (plan !== "pro" && plan !== "standard") throw createUsageError(`Plan "${plan}" is unknown`)
	if (plan === "standard" && rawExpiryDate !== undefined) {
		throw createUsageError("--expires-at applies only to plan pro")
	}
	const planExpiresAt = rawExpiryDate === undefined ? null : parseExpiryDate(rawExpiryDate)
	const term = planExpiresAt ? ` until ${planExpiresAt.toISOString()}` : ""
	return createTeacherUpdate(code, { plan, planExpiresAt }, `is on plan ${plan}${term}`)
}

/** A client that is far behind a group's revision replaces its cache of that group. */
async function invalidateCaches(database: Database): Promise<string> {
	const { numUpdatedRows } = await database
		.updateTable("groups")
		.set((builder) => ({ revision: builder("revision", "+", CACHE_INVALIDATION_REVISION_STEP) }))
		.executeTakeFirstOrThrow()
	return `Clients will reload ${numUpdatedRows} groups.`
}

export function parseAdminCommand(args: string[]): AdminCommand {
	let parsed
	try {
		parsed = parseArgs({
			args,
			allowPositionals: true,
			options: { "expires-at": { type: "string" } },
		})
	} catch (error) {
		throw createUsageError(describeError(error).replace(/\.\s.*/s, ""))
	}
	const [name, ...operands] = parsed.positionals
	if (name === "set-plan" && operands.length === 2) {
		return createSetPlanCommand(operands, parsed.values["expires-at"])
	}
	if (name === "verify-teacher" && args.length === 2) {
		return createTeacherUpdate(
			operands[0],
			{ verified: true },
			"is exempt from the per-address miss quota",
		)
	}
	if (name === "invalidate-caches" && args.length === 1) return invalidateCaches
	throw createUsageError("The command name or its argument count is invalid")
}
