// Steps shared by the tests of the app's stores.
import type { Session } from "@chalkpost/mobile/stores/session"
import type { LocalFile } from "@chalkpost/mobile/types/files"
import type { OutboxEntry } from "@chalkpost/mobile/types/outbox"
import type { Message, MessagePage } from "@chalkpost/protocol"
import { expect, vi, type MockInstance } from "vitest"
import {
	callApi,
	createGroup,
	sendMessage,
	signUp,
	type Account,
	type ApiTarget,
} from "../server/scriptedClient"
import { launchApp, launchSignedInApp, POLL_OPTIONS, type TestDevice } from "./appClient"
import { connectAccount, type ConnectedAccount } from "./classroom"
import { createPdfOfSize } from "./fileFixtures"
import { waitUntil } from "./waitUntil"

export type Phone = Awaited<ReturnType<typeof launchSignedInApp>>

/** A group with a scripted owner, and the phone of its student. */
export interface Chat extends Phone {
	owner: ConnectedAccount
	student: Account
	groupId: string
	groupPath: string
	/** Sends as the owner. */
	postMessage: (text: string, attachmentId?: string) => Promise<Message>
	deleteMessage: (message: Message) => Promise<unknown>
	removeStudent: () => Promise<unknown>
	/** Resolves to the texts of the server's newest page. */
	fetchTexts: () => Promise<(string | null)[]>
}

export async function createChat(server: ApiTarget): Promise<Chat> {
	const [owner, student] = await Promise.all([
		signUp(server, "teacher", "Ms Okafor").then(connectAccount),
		signUp(server, "student", "Amira Haddad"),
	])
	const { id: groupId } = await createGroup(owner, "9B Science", [student])
	const groupPath = `/groups/${groupId}`
	return {
		...(await launchSignedInApp(student)),
		owner,
		student,
		groupId,
		groupPath,
		postMessage: (text, attachmentId) => sendMessage(owner.socket, groupId, text, attachmentId),
		deleteMessage: ({ id }) => callApi(owner, "DELETE", `${groupPath}/messages/${id}`),
		removeStudent: () => callApi(owner, "DELETE", `${groupPath}/members/${student.user.id}`),
		async fetchTexts() {
			const { messages } = await callApi<MessagePage>(owner, "GET", `${groupPath}/messages`)
			return messages.map(({ text }) => text)
		},
	}
}

/** Terminates the app and launches it again on the same storage. */
export async function restartApp({ app, device }: Phone, hasNetwork: boolean): Promise<Phone> {
	app.stop()
	await new Promise(setImmediate)
	device.setNetwork(hasNetwork)
	const restartedApp = await launchApp(device)
	return { app: restartedApp, session: restartedApp.getSession(), device }
}

/** Restores the network and waits for the synchronization that the reconnect starts. */
export async function reconnectPhone({ session, device }: Phone): Promise<void> {
	const synchronizeAll = vi.spyOn(session.synchronizer, "synchronizeAll")
	device.setNetwork(true)
	await waitUntil(() => synchronizeAll.mock.calls.length > 0)
	await synchronizeAll.mock.results[0]?.value
	synchronizeAll.mockRestore()
}

/** A socket delivers in order, so one round trip follows every event emitted before the call. */
export async function flushEvents({ connection }: Session): Promise<void> {
	await expect(connection.emitEvent("group:join", { groupId: "" })).rejects.toMatchObject({
		reason: "invalid_request",
	})
}

/** Discards server events until the returned spy is restored. */
export function dropEvents({ synchronizer }: Session): MockInstance {
	return vi.spyOn(synchronizer, "receiveEvent").mockReturnValue()
}

/** Writes a file as a picker does. The server detects its type from `bytes`. */
export function pickFile(
	{ files }: TestDevice,
	bytes: Uint8Array<ArrayBuffer> = createPdfOfSize(1_000),
): LocalFile {
	const uri = `picker/${crypto.randomUUID()}`
	files.set(uri, new Blob([bytes]))
	return { uri, fileName: "worksheet.pdf", mimeType: "application/pdf", sizeBytes: bytes.length }
}

export function listTexts({ groups }: Session, groupId: string): (string | null)[] | undefined {
	return groups.getGroup(groupId)?.timeline.messages.map(({ text }) => text)
}

export function listEntries({ outbox }: Session): OutboxEntry[] {
	return outbox.store.getState().entries
}

export async function waitForEntries(session: Session, expected: object[]): Promise<void> {
	await expect.poll(() => listEntries(session), POLL_OPTIONS).toMatchObject(expected)
}

/** Lists the files that the app wrote. */
export function listAppFiles({ files }: TestDevice): string[] {
	return [...files.keys()].filter((path) => !path.startsWith("picker/"))
}

/** Returns the groups' state and every stored row as one searchable string. */
export function serializePhone({ session, device }: Phone): string {
	return JSON.stringify([session.groups.store.getState(), ...device.rows])
}
