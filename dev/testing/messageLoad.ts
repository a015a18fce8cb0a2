import { randomUUID } from "node:crypto"
import type { Acknowledgement, Message, MessagePage } from "@chalkpost/protocol"
import { expect } from "vitest"
import { callApi } from "../server/scriptedClient"
import {
	attemptSend,
	connectAccount,
	runConcurrently,
	type Classroom,
	type ConnectedAccount,
} from "./classroom"

// With their retries, 4 × 6 sends per account stay within the production rate limit.
const CONCURRENT_SENDS_PER_ACCOUNT = 4
const SEQUENTIAL_SEND_COUNT = 6
const SEND_COUNT_BEFORE_FAULT = 40

export interface SendAttempt {
	sender: ConnectedAccount
	clientId: string
	/** Undefined if the connection closed first. */
	acknowledgement?: Acknowledgement<{ message: Message }>
}

/** Sends from every member, and calls `injectFault` while sends are in flight. */
export async function sendMessagesDuringFault(
	{ owner, teacher, student, classmate, group }: Classroom,
	injectFault: () => unknown,
): Promise<SendAttempt[]> {
	const attempts: SendAttempt[] = []
	let faultResult: unknown

	async function sendSequentially(sender: ConnectedAccount): Promise<void> {
		for (let index = 0; index < SEQUENTIAL_SEND_COUNT && sender.socket.connected; index++) {
			const clientId = randomUUID()
			const attempt: SendAttempt = { sender, clientId }
			if (attempts.push(attempt) === SEND_COUNT_BEFORE_FAULT) faultResult = injectFault()
			attempt.acknowledgement = await attemptSend(sender, group.id, { clientId }).catch(
				() => undefined,
			)
		}
	}

	await Promise.all(
		[owner, teacher, student, classmate].map((sender) =>
			runConcurrently(CONCURRENT_SENDS_PER_ACCOUNT, () => sendSequentially(sender)),
		),
	)
	await faultResult
	return attempts
}

export function listAcknowledgedMessages(attempts: SendAttempt[]): Message[] {
	return attempts
		.flatMap(({ acknowledgement }) => (acknowledgement?.ok ? acknowledgement.message : []))
		.sort((left, right) => left.sequence - right.sequence)
}

export async function listStoredMessages({ owner, groupPath }: Classroom): Promise<Message[]> {
	return (await callApi<MessagePage>(owner, "GET", `${groupPath}/messages`)).messages
}

/** Asserts that no acknowledged message is lost, and that retrying every attempt duplicates none. */
export async function expectExactlyOnceStorage(
	classroom: Classroom,
	attempts: SendAttempt[],
): Promise<void> {
	const acknowledgedMessages = listAcknowledgedMessages(attempts)
	expect(acknowledgedMessages).not.toEqual([])
	expect(await listStoredMessages(classroom)).toEqual(expect.arrayContaining(acknowledgedMessages))

	const retries: SendAttempt[] = []
	for (const account of new Set(attempts.map(({ sender }) => sender))) {
		const sender = await connectAccount(account)
		for (const { clientId } of attempts.filter((attempt) => attempt.sender === account)) {
			const acknowledgement = await attemptSend(sender, classroom.group.id, { clientId })
			retries.push({ sender, clientId, acknowledgement })
		}
	}
	const storedMessages = await listStoredMessages(classroom)
	expect(storedMessages).toHaveLength(attempts.length)
	expect(storedMessages).toEqual(listAcknowledgedMessages(retries))
}
