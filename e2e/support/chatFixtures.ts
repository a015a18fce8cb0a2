import { FAKE_RECEIPT_PREFIX } from "@chalkpost/dev/fakeReceipts"
import {
	callApi,
	connectSocket,
	createFileForm,
	createGroup,
	emitEvent,
	sendMessage,
	signUp,
	type Account,
} from "@chalkpost/dev/server/scriptedClient"
import { UNLIMITED_RATE_LIMITS, type TestServer } from "@chalkpost/dev/testing/testServer"
import type { Attachment, GroupDetail, Message, MessagePage } from "@chalkpost/protocol"
import type { BrowserContextOptions, Page } from "@playwright/test"
import { LONGEST_GROUP_NAME, LONGEST_STUDENT_NAME, LONGEST_TEACHER_NAME } from "./accountFlows"
import { enterChat, type PickedFile } from "./chatFlows"
import { test as baseTest } from "./fixtures"

/** Creates a Standard teacher's group with the longest names, and API calls that act on it. */
async function createClassroom(server: TestServer) {
	const [owner, colleague, student, classmate] = await Promise.all([
		signUp(server, "teacher", LONGEST_TEACHER_NAME),
		signUp(server, "teacher", "Mr Osei"),
		signUp(server, "student", LONGEST_STUDENT_NAME),
		signUp(server, "student", "Jonas Weber"),
	])
	const { id: groupId } = await createGroup(owner, LONGEST_GROUP_NAME, [
		colleague,
		student,
		classmate,
	])
	const groupPath = `/groups/${groupId}`
	const getMemberPath = ({ user }: Account) => `${groupPath}/members/${user.id}`
	await callApi(student, "DELETE", `${groupPath}/added-by`)

	async function runWithSocket<Result>(account: Account, action: (socket) => Promise<Result>) {
		const socket = await connectSocket(account)
		return action(socket).finally(() => socket.close())
	}

	return {
		owner,
		colleague,
		student,
		classmate,
		fetchGroup: (account = owner) => callApi<GroupDetail>(account, "GET", groupPath),
		fetchMessages: async () =>
			(await callApi<MessagePage>(owner, "GET", `${groupPath}/messages`)).messages,
		updateGroup: (changes) => callApi(owner, "PATCH", groupPath, changes),
		updateMember: (member, changes) => callApi(owner, "PATCH", getMemberPath(member), changes),
		removeMember: (member) => callApi(owner, "DELETE", getMemberPath(member)),
		deleteMessage: ({ id }) => callApi(owner, "DELETE", `${groupPath}/messages/${id}`),
		upgradeOwner: () => callApi(owner, "POST", "/me/plan", { receipt: `${FAKE_RECEIPT_PREFIX}1` }),
		pinMessage: ({ id: messageId }) =>
			runWithSocket(owner, (socket) =>
				emitEvent(socket, "pin:set", { groupId, messageId, pinned: true }),
			),
		/** Resolves to the acknowledgement of a send that bypasses the app. */
		attemptSend: (sender) =>
			runWithSocket(sender, (socket) =>
				emitEvent(socket, "message:send", { groupId, clientId: crypto.randomUUID(), text: "Hi" }),
			),
		postTexts: (sender: Account, ...texts: string[]) =>
			runWithSocket(sender, async (socket) => {
				const messages: Message[] = []
				for (const text of texts) messages.push(await sendMessage(socket, groupId, text))
				return messages
			}),
		async postFile(sender: Account, { name, buffer }: PickedFile) {
			const form = createFileForm(buffer, name)
			const { id } = await callApi<Attachment>(sender, "POST", `${groupPath}/files`, form)
			return runWithSocket(sender, (socket) => sendMessage(socket, groupId, undefined, id))
		},
	}
}

interface ChatFixtures {
	classroom: Awaited<ReturnType<typeof createClassroom>>
	/** Opens the classroom's chat on a new device. */
	openChat: (
		account: Account,
		options?: BrowserContextOptions & { installClock?: boolean },
	) => Promise<Page>
}

export const test = baseTest.extend<ChatFixtures>({
	serverOptions: { config: { rateLimits: UNLIMITED_RATE_LIMITS } },

	async classroom({ server }, provideFixture) {
		await provideFixture(await createClassroom(server))
	},

	async openChat({ server, openApp }, provideFixture) {
		await provideFixture(async (account, options) => {
			const page = await openApp(account, options)
			if (options?.installClock) await page.clock.setSystemTime(server.clock.getCurrentTime())
			await enterChat(page)
			return page
		})
	},
})
