// A minimal API client for the seed, tests and benchmarks. It shares no code with the app.
import type {
	Acknowledgement,
	GroupDetail,
	Message,
	SignUpResponse,
	UserRole,
} from "@chalkpost/protocol"
import { io, type Socket } from "socket.io-client"

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000

export interface ApiResponse<Body> {
	status: number
	headers: Headers
	/** Parsed JSON, or a Buffer for another content type. */
	body: Body
}

export interface ApiTarget {
	url: string
	token?: string
}

export type Account = ApiTarget & SignUpResponse

/** Resolves for every status. `body` is sent as multipart if it is FormData, else as JSON. */
export async function sendRequest<Body = unknown>(
	{ url, token }: ApiTarget,
	method: string,
	path: string,
	body?: unknown,
	headers: Record<string, string> = {},
): Promise<ApiResponse<Body>> {
	const isJson = body !== undefined && !(body instanceof FormData)
	const response = await fetch(url + path, {
		method,
		headers: {
			...(token && { authorization: `Bearer ${token}` }),
			...(isJson && { "content-type": "application/json" }),
			...headers,
		},
		body: isJson ? JSON.stringify(body) : body,
	})
	const responseBody: unknown = response.headers.get("content-type")?.includes("json")
		? await response.json()
		: Buffer.from(await response.arrayBuffer())
	return { status: response.status, headers: response.headers, body: responseBody as Body }
}

/** Resolves to the response body, and rejects unless the status is 2xx. */
export async function callApi<Body = unknown>(
	target: ApiTarget,
	method: string,
	path: string,
	body?: unknown,
): Promise<Body> {
	const response = await sendRequest<Body>(target, method, path, body)
	if (response.status >= 300) {
		throw new Error(
			`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
		)
	}
	return response.body
}

export async function signUp(
	{ url }: ApiTarget,
	role: UserRole,
	displayName: string,
): Promise<Account> {
	return {
		url,
		...(await callApi<SignUpResponse>({ url }, "POST", "/auth/signup", { role, displayName })),
	}
}

export async function createGroup(
	owner: Account,
	name: string,
	members: Account[] = [],
): Promise<GroupDetail> {
	const { id } = await callApi<GroupDetail>(owner, "POST", "/groups", { name })
	const codes = members.map((member) => member.user.code)
	if (codes.length > 0) await callApi(owner, "POST", `/groups/${id}/members`, { codes })
	return callApi(owner, "GET", `/groups/${id}`)
}

/** Rejects with the `connect_error`. The socket does not reconnect. */
export function connectSocket({ url, token }: ApiTarget): Promise<Socket> {
	const socket = io(url, {
		auth: { token },
		transports: ["websocket"],
		reconnection: false,
		forceNew: true,
	})
	return new Promise((resolve, reject) => {
		socket.once("connect", () => resolve(socket))
		socket.once("connect_error", reject)
	})
}

export function emitEvent<Result = object>(
	socket: Socket,
	eventName: string,
	payload: unknown,
): Promise<Acknowledgement<Result>> {
	return socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload) as Promise<
		Acknowledgement<Result>
	>
}

/** Sends with a new `clientId`, and rejects if the send is refused. */
export async function sendMessage(
	socket: Socket,
	groupId: string,
	text: string | undefined,
	attachmentId?: string,
): Promise<Message> {
	const payload = { groupId, clientId: crypto.randomUUID(), text, attachmentId }
	const acknowledgement = await emitEvent<{ message: Message }>(socket, "message:send", payload)
	if (!acknowledgement.ok) throw new Error(`message:send was refused: ${acknowledgement.reason}`)
	return acknowledgement.message
}

export function createFileForm(bytes: Uint8Array<ArrayBuffer>, fileName: string): FormData {
	const form = new FormData()
	form.append("file", new Blob([bytes]), fileName)
	return form
}
