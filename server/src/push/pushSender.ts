import type { PushTokenRequest } from "@chalkpost/protocol"

const WEBHOOK_TIMEOUT_MS = 10_000

/** Contains no message text and no sender, because it passes through third parties. */
export interface PushNotification {
	groupId: string
	groupName: string
	tokens: PushTokenRequest[]
}

export interface PushSender {
	sendNotification(notification: PushNotification): Promise<void>
}

/** Credentials in `webhookUrl`, which `fetch` rejects, are sent as Basic authorization. */
export function createWebhookPushSender(webhookUrl: string): PushSender {
	const url = new URL(webhookUrl)
	const headers: Record<string, string> = { "content-type": "application/json" }
	if (url.username || url.password) {
		const credentials = decodeURIComponent(`${url.username}:${url.password}`)
		headers.authorization = `Basic ${Buffer.from(credentials).toString("base64")}`
		url.username = url.password = ""
	}
	return {
		async sendNotification(notification) {
			const response = await fetch(url, {
				method: "POST",
				headers,
				body: JSON.stringify(notification),
				redirect: "error",
				signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
			})
			await response.body?.cancel()
			if (!response.ok) throw new Error(`PUSH_WEBHOOK_URL returned status ${response.status}`)
		},
	}
}
