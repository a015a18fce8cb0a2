import { once } from "node:events"
import { readdirSync } from "node:fs"
import { request as createRequest, type ClientRequest, type IncomingMessage } from "node:http"
import { json as readJson } from "node:stream/consumers"
import type { Attachment } from "@chalkpost/protocol"
import { onTestFinished } from "vitest"
import {
	createFileForm,
	sendRequest,
	type ApiResponse,
	type ApiTarget,
} from "../server/scriptedClient"
import { createPdfOfSize } from "./fileFixtures"
import type { TestServer } from "./testServer"

export const MULTIPART_EPILOGUE = "\r\n--boundary--\r\n"

export function createPartHeader(name: string, fileName?: string): string {
	const parameters = `name="${name}"${fileName ? `; filename="${fileName}"` : ""}`
	return `--boundary\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n`
}

/** A file part without its closing boundary. */
export const UNTERMINATED_FILE_PART = `${createPartHeader("file", "a.pdf")}%PDF-1.7 content`

export function uploadAttachment(
	uploader: ApiTarget,
	groupId: string,
	bytes: Uint8Array<ArrayBuffer> = createPdfOfSize(1_000),
	fileName = "worksheet.pdf",
): Promise<ApiResponse<Attachment>> {
	return sendRequest(uploader, "POST", `/groups/${groupId}/files`, createFileForm(bytes, fileName))
}

export interface StreamingUpload {
	request: ClientRequest
	/** Resolves to null if the connection closes without a response. */
	response: Promise<{ status?: number; body: unknown } | null>
}

/** Sends the headers of an upload; the caller writes the body. Call inside a test. */
export function startUpload(
	{ url, token }: ApiTarget,
	groupId: string,
	headers: Record<string, string | number> = {},
): StreamingUpload {
	const request = createRequest(`${url}/groups/${groupId}/files`, {
		method: "POST",
		headers: {
			authorization: `Bearer ${token}`,
			"content-type": "multipart/form-data; boundary=boundary",
			...headers,
		},
	})
	request.on("error", () => undefined).flushHeaders()
	onTestFinished(() => void request.destroy())
	const response = (once(request, "response") as Promise<[IncomingMessage]>).then(
		async ([message]) => ({ status: message.statusCode, body: await readJson(message) }),
		() => null,
	)
	return { request, response }
}

/** Returns a function that lists the stored files that did not exist at the time of this call. */
export function trackNewFiles({ context }: TestServer): () => string[] {
	const directory = context.config.fileStorageDirectory
	const previousNames = new Set(readdirSync(directory))
	return () => readdirSync(directory).filter((name) => !previousNames.has(name))
}
