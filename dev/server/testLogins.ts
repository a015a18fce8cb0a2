import { normalizeRecoveryKey, type UserRole } from "@chalkpost/protocol"
import { hashSecret } from "@chalkpost/server/src/accounts/secrets"
import type { Database } from "@chalkpost/server/src/database/schema"

export interface TestLogin {
	displayName: string
	role: UserRole
	recoveryKey: string
	note: string
}

function defineLogin(role: UserRole, displayName: string, keyGroup: string, note = ""): TestLogin {
	return { role, displayName, note, recoveryKey: `test-test-test-test-${keyGroup}` }
}

export const TEST_LOGINS = {
	rivera: defineLogin("teacher", "Ms Rivera", "aaaa", "Standard plan"),
	osei: defineLogin("teacher", "Mr Osei", "bbbb", "Pro plan"),
	maya: defineLogin("student", "Maya Okafor", "cccc"),
	jonas: defineLogin("student", "Jonas Weber", "dddd"),
	lin: defineLogin("student", "Lin Chen", "eeee"),
	priya: defineLogin("student", "Priya Nair", "ffff"),
	amira: defineLogin("student", "Amira Haddad", "gggg", "starts in no class"),
	kofi: defineLogin("student", "Kofi Boateng", "hhhh", "starts in no class"),
	teresa: defineLogin("student", "Teresa Núñez", "jjjj", "starts in no class"),
}

export function getRecoveryKeyHash({ recoveryKey }: TestLogin): string {
	return hashSecret(normalizeRecoveryKey(recoveryKey))
}

/** Returns a table of the test logins that still work, with their current codes. */
export async function formatTestLogins(database: Database): Promise<string> {
	const lines = [`${"Name".padEnd(16)}Role     Code    Recovery key`]
	for (const login of Object.values(TEST_LOGINS)) {
		const user = await database
			.selectFrom("users")
			.select(["displayName", "code"])
			.where("recoveryKeyHash", "=", getRecoveryKeyHash(login))
			.executeTakeFirst()
		if (user)
			lines.push(
				[user.displayName.padEnd(14), login.role, user.code, login.recoveryKey, login.note]
					.join("  ")
					.trim(),
			)
	}
	return lines.join("\n")
}
