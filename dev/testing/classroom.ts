// Vitest fixtures: a server per test file, and accounts whose sockets record every event.
import { randomUUID } from "node:crypto"
import type {
	Acknowledgement,
	GroupDetail,
	Message,
	ServerEvent,
	SignInResponse,
	User,
	UserRole,
} from "@chalkpost/protocol"
import type { Socket } from "socket.io-client"
import { afterAll, afterEach, onTestFinished } from "vitest"
import { FAKE_RECEIPT_PREFIX } from "../fakeReceipts"
import {
	callApi,
	connectSocket,
	createGroup,
	emitEvent,
	sendMessage,
	signUp,
	type Account,
	type ApiTarget,
} from "../server/scriptedClient"
import {
	startTestServer,
	UNLIMITED_RATE_LIMITS,
	type TestServer,
	type TestServerOptions,
} from "./testServer"

export interface ConnectedAccount extends Account {
	socket: Socket
	/** The events received since the last `takeEvents`, in order of arrival. */
	events: ServerEvent[]
}

export interface Classroom {
	/** A Standard teacher. */
	owner: ConnectedAccount
	/** A teacher with role `member`. */
	teacher: ConnectedAccount
	student: ConnectedAccount
	classmate: ConnectedAccount
	/** The owner's view after the members were added. */
	group: GroupDetail
	groupPath: string
}

/**
 * Await at the top level of a test file. Rate limits are off unless `options` sets them, and the
 * clock offset is reset after each test.
 */
export async function startSuiteServer(options: TestServerOptions = {}): Promise<TestServer> {
	const config = { rateLimits: UNLIMITED_RATE_LIMITS, ...options.config }
	const server = await startTestServer({ ...options, config })
	afterEach(() => {
		server.clock.offsetMs = 0
	})
	afterAll(() => server.destroy())
	return server
}

/** Call inside a test, whose end closes the socket. */
export async function connectAccount(account: Account): Promise<ConnectedAccount> {
	const socket = await connectSocket(account)
	const events: ServerEvent[] = []
	socket.onAny((name: string, payload: unknown) => events.push({ name, payload } as ServerEvent))
	onTestFinished(() => void socket.disconnect())
	return { ...account, socket, events }
}

/**
 * Removes and returns the recorded events. A socket delivers in order, so after one round trip they
 * include every event that its server process emitted before the call.
 */
export async function takeEvents({ socket, events }: ConnectedAccount): Promise<ServerEvent[]> {
	await emitEvent(socket, "group:join", null)
	return events.splice(0)
}

/** Returns `account` with a new token, as on a second device. */
export async function signInAgain({ url, recoveryKey }: Account): Promise<Account> {
	const response = await callApi<SignInResponse>({ url }, "POST", "/auth/signin", { recoveryKey })
	return { url, recoveryKey, ...response }
}

export function upgradeToPro(teacher: Account): Promise<User> {
	return callApi(teacher, "POST", "/me/plan", { receipt: FAKE_RECEIPT_PREFIX + randomUUID() })
}

/** Unlike `sendMessage`, resolves to the acknowledgement of a refused send too. */
export function attemptSend(
	{ socket }: ConnectedAccount,
	groupId: string,
	fields: object = {},
): Promise<Acknowledgement<{ message: Message }>> {
	const payload = { groupId, clientId: randomUUID(), text: "Hello", ...fields }
	return emitEvent(socket, "message:send", payload)
}

/** Call inside a test. The sockets connect last, so no event is recorded yet. */
export async function createClassroom(server: ApiTarget): Promise<Classroom> {
	const accounts = await Promise.all([
		signUp(server, "teacher", "Ms Okafor"),
		signUp(server, "teacher", "Mr Lindqvist"),
		signUp(server, "student", "Amira Haddad"),
		signUp(server, "student", "Kofi Mensah"),
	])
	const group = await createGroup(accounts[0], "9B Science", accounts.slice(1))
	const [owner, teacher, student, classmate] = await Promise.all([
		connectAccount(accounts[0]),
		connectAccount(accounts[1]),
		connectAccount(accounts[2]),
		connectAccount(accounts[3]),
	])
	return { owner, teacher, student, classmate, group, groupPath: `/groups/${group.id}` }
}

/** Upgrades the owner to Pro and makes `target`, a member, an admin. */
export async function promoteToAdmin(
	{ owner, groupPath }: Pick<Classroom, "groupPath"> & { owner: Account },
	target: Account,
): Promise<void> {
	await upgradeToPro(owner)
	await callApi(owner, "PATCH", `${groupPath}/members/${target.user.id}`, { role: "admin" })
}

export function runConcurrently<Result>(
	count: number,
	runTask: (index: number) => Promise<Result>,
): Promise<Result[]> {
	return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)))
}

export function signUpMany(server: ApiTarget, role: UserRole, count: number): Promise<Account[]> {
	return runConcurrently(count, (index) => signUp(server, role, `${role} ${index}`))
}

/** Sends `count` messages concurrently, and resolves to them in ascending `sequence`. */
export async function sendMessages(
	{ socket }: ConnectedAccount,
	groupId: string,
	count: number,
): Promise<Message[]> {
	const messages = await runConcurrently(count, (index) =>
		sendMessage(socket, groupId, `Message ${index}`),
	)
	return messages.sort((left, right) => left.sequence - right.sequence)
}
