import { errorResponseSchema } from "@chalkpost/protocol"
import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from "axios"
import { ClientError, type FailureReason } from "../helpers/clientError"

/** A request fails after this long without transferring a byte. */
export const REQUEST_TIMEOUT_MS = 15_000
/** Applies after an upload's last byte, while network buffers drain and the server stores it. */
const UPLOAD_RESPONSE_TIMEOUT_MS = 60_000

/** For error responses without a parsed body: downloads, and a proxy's own responses. */
const REASON_BY_STATUS: Record<number, FailureReason> = {
	413: "file_too_large",
	429: "rate_limited",
}

export interface TransferOptions {
	signal?: AbortSignal
	/** `fraction` is between 0 and 1. */
	onProgress?: (fraction: number) => void
}

export type RequestOptions = TransferOptions &
	Pick<AxiosRequestConfig<unknown>, "data" | "params" | "headers" | "responseType">

/** Resolves to the response body, or rejects with a `ClientError`. */
export type SendRequest = <Body = void>(
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE",
	path: string,
	options?: RequestOptions,
) => Promise<Body>

function isJsonResponse({ headers }: AxiosResponse): boolean {
	return String(headers["content-type"]).includes("application/json")
}

/** Only the server's own body yields `unauthorized` or `not_found`, since both delete local data. */
function createResponseError(response: AxiosResponse<unknown>): ClientError {
	const { status, data } = response
	const body = errorResponseSchema.safeParse(data).data
	if (body) {
		const { error, message, ...details } = body
		return new ClientError(error, message, details)
	}
	const isMissingDownload = status === 404 && response.config.responseType === "arraybuffer"
	const reason = isMissingDownload ? "file_missing" : REASON_BY_STATUS[status]
	return new ClientError(reason ?? "service_unavailable", `The response has status ${status}`)
}

/** Aborting `authentication.signal` cancels every running and later request. */
export function createHttpClient(
	baseURL: string,
	authentication?: { token: string; signal?: AbortSignal; onUnauthorized?: () => void },
): SendRequest {
	const client = axios.create({
		baseURL,
		headers: authentication && { Authorization: `Bearer ${authentication.token}` },
		validateStatus: null,
	})

	return async <Body>(method: string, url: string, options: RequestOptions = {}): Promise<Body> => {
		const { signal: requestSignal, onProgress, ...config } = options
		const signals = [requestSignal, authentication?.signal]
		const isCancelled = (): boolean => signals.some((signal) => signal?.aborted)
		// axios's own `timeout` covers the whole call on Android, which would cut off long transfers.
		const controller = new AbortController()
		const abortRequest = (): void => controller.abort()
		let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
		const isUpload = config.data instanceof FormData
		let isSettled = false

		function handleProgress({ progress = 0 }: AxiosProgressEvent): void {
			// axios throttles progress events, so one can still arrive after the response.
			if (isSettled) return
			clearTimeout(timer)
			const isUploaded = isUpload && progress >= 1
			timer = setTimeout(abortRequest, isUploaded ? UPLOAD_RESPONSE_TIMEOUT_MS : REQUEST_TIMEOUT_MS)
			onProgress?.(progress)
		}

		if (isCancelled()) abortRequest()
		for (const signal of signals) signal?.addEventListener("abort", abortRequest)
		const response = await client
			.request<Body>({
				...config,
				method,
				url,
				signal: controller.signal,
				onUploadProgress: isUpload ? handleProgress : undefined,
				onDownloadProgress: isUpload ? undefined : handleProgress,
			})
			.catch((error: unknown) => {
				const abortReason = isCancelled() ? "cancelled" : "timeout"
				throw new ClientError(controller.signal.aborted ? abortReason : "network", String(error))
			})
			.finally(() => {
				isSettled = true
				clearTimeout(timer)
				for (const signal of signals) signal?.removeEventListener("abort", abortRequest)
			})

		if (response.status >= 300) {
			const error = createResponseError(response)
			if (error.reason === "unauthorized") authentication?.onUnauthorized?.()
			throw error
		}
		if (!config.responseType && response.status !== 204 && !isJsonResponse(response)) {
			throw new ClientError(
				"network",
				"The response is not JSON; a captive portal may have sent it",
			)
		}
		return response.data
	}
}
