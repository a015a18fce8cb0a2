import pg from "pg"

// SQLSTATE classes: connection, authorization, missing database, rollback, resources, object
// state, operator intervention and system error. 25006 is a write to a read-only standby.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|40|53|55|57|58|25006)/
const NETWORK_ERROR_CODE_PATTERN = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/
// pg gives these errors no code.
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|is not queryable|trying to connect/

export function isDatabaseUnavailableError(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? "")
	if (!(error instanceof Error)) return false
	const { code = "", syscall } = error as NodeJS.ErrnoException
	return (
		syscall === "connect" ||
		NETWORK_ERROR_CODE_PATTERN.test(code) ||
		DRIVER_MESSAGE_PATTERN.test(error.message)
	)
}

/** Whether `error` is a data exception or an integrity constraint violation. */
export function isRowError(error: unknown): boolean {
	return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? "")
}

export function getViolatedConstraint(error: unknown): string | undefined {
	return error instanceof pg.DatabaseError ? error.constraint : undefined
}
