import type { Push, PushMessage, PushPermission } from "@chalkpost/mobile/services/adapters"

export const FAKE_PUSH_TOKEN = "fake-push-token"

/** Tests and the JavaScript console can modify the fields and emit messages. */
export interface FakePush extends Push {
	permission: PushPermission
	/** The user's answer to the permission prompt. */
	promptResult: PushPermission
	emitMessage(message: PushMessage): void
}

export function createFakePush(): FakePush {
	const listeners = new Set<(message: PushMessage) => void>()
	return {
		permission: "undetermined",
		promptResult: "granted",
		getPermissionStatus() {
			return Promise.resolve(this.permission)
		},
		requestPermission() {
			this.permission = this.promptResult
			return this.getPermissionStatus()
		},
		getToken: () => Promise.resolve({ token: FAKE_PUSH_TOKEN, platform: "web" }),
		onMessage(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		emitMessage: (message) => listeners.forEach((listener) => listener(message)),
	}
}
