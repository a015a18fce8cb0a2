import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import type { Push, PushPermission } from "../adapters"

/** Equal to `defaultChannel` in the app config. */
const CHANNEL_ID = "messages"

function convertPermission({
	granted,
	status,
}: Notifications.NotificationPermissionsStatus): PushPermission {
	if (granted) return "granted"
	return status === Notifications.PermissionStatus.UNDETERMINED ? "undetermined" : "denied"
}

// No notification handler is set, so the system displays nothing while the app is in the
// foreground. The app displays its own banner then, unless that chat is open.
export const push: Push = {
	getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),

	async requestPermission() {
		// Android prompts only once a channel exists.
		if (Platform.OS === "android") {
			await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
				name: "Class messages",
				importance: Notifications.AndroidImportance.HIGH,
			})
		}
		return convertPermission(await Notifications.requestPermissionsAsync())
	},

	async getToken() {
		// This rejects on Android if the build has no Firebase settings.
		const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null)
		return (
			deviceToken && {
				token: String(deviceToken.data),
				platform: Platform.OS === "ios" ? "ios" : "android",
			}
		)
	},

	onMessage(listener) {
		function forwardNotification(
			{ request }: Notifications.Notification,
			wasTapped: boolean,
		): void {
			const groupId = request.content.data?.groupId
			if (typeof groupId === "string") listener({ groupId, wasTapped })
		}

		function forwardResponse(response: Notifications.NotificationResponse | null): void {
			if (!response) return
			Notifications.clearLastNotificationResponse()
			forwardNotification(response.notification, true)
		}

		const subscriptions = [
			Notifications.addNotificationReceivedListener((notification) =>
				forwardNotification(notification, false),
			),
			Notifications.addNotificationResponseReceivedListener(forwardResponse),
		]
		// The tap that launched the app precedes the subscription.
		forwardResponse(Notifications.getLastNotificationResponse())
		return () => subscriptions.forEach((subscription) => subscription.remove())
	},
}
