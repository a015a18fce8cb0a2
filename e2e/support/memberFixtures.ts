import { callApi, createGroup, type Account } from "@chalkpost/dev/server/scriptedClient"
import type { GroupDetail } from "@chalkpost/protocol"
import type { Locator, Page, Request } from "@playwright/test"
import {
	LONGEST_GROUP_NAME,
	LONGEST_STUDENT_NAME,
	LONGEST_TEACHER_NAME,
	signUpWithCode,
} from "./accountFlows"
import { test as baseTest } from "./fixtures"
import { getField, getGroupRow, pressButtons } from "./flows"
import { recordRequests } from "./requestControl"

const STUDENT_NAMES_BY_CODE = {
	s7k2mq: "Maya Okafor",
	s3vd8n: "Steven Park",
	s9ejr4: "Teresa Sharma",
	sw52kc: LONGEST_STUDENT_NAME,
}

interface AddMembersScenario {
	page: Page
	field: Locator
	/** Has the code t4n8wd. */
	teacher: Account
	studentsByCode: Record<string, Account>
	groupPath: string
	lookups: Request[]
	/** Resolves to the sorted names of the members other than the teacher. */
	fetchMemberNames: () => Promise<string[]>
}

/** `scenario` is a teacher on the Add Members screen of an empty group. */
export const test = baseTest.extend<{ scenario: AddMembersScenario }>({
	async scenario({ server, openApp }, provideFixture) {
		const teacher = await signUpWithCode(server, "t4n8wd", LONGEST_TEACHER_NAME)
		const studentsByCode: Record<string, Account> = {}
		for (const [code, name] of Object.entries(STUDENT_NAMES_BY_CODE))
			studentsByCode[code] = await signUpWithCode(server, code, name)
		const groupPath = `/groups/${(await createGroup(teacher, LONGEST_GROUP_NAME)).id}`

		const page = await openApp(teacher, { installClock: true })
		await getGroupRow(page, LONGEST_GROUP_NAME).click()
		await pressButtons(page, "Add members")
		await provideFixture({
			page,
			field: getField(page, "Member code"),
			teacher,
			studentsByCode,
			groupPath,
			lookups: recordRequests(page, "/users/by-code"),
			async fetchMemberNames() {
				const { members } = await callApi<GroupDetail>(teacher, "GET", groupPath)
				return members
					.flatMap(({ role, displayName }) => (role === "owner" ? [] : displayName))
					.sort()
			},
		})
	},
})

export function getProblemRows(page: Page) {
	return page.getByTestId("code-problem").filter({ visible: true })
}
