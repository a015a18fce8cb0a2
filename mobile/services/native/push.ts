import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import type { Push, PushPermission } from "../adapters"

/** Equal to `defaultChannel` in the app config. */
const CHANNEL_ID = "messages"

async function createChannel(): Promise<void> {
	if (Platform.OS !== "android") return
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Class messages",
		importance: Notifications.AndroidImportance.HIGH,
	})
}

async function convertPermission({
	status,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PushPermission> {
	if (Platform.OS !== "android" || status !== Notifications.PermissionStatus.DENIED) return status
	// Android 13 reports the same values before the first prompt and after one refusal. The channel
	// distinguishes them, because it is created with the prompt.
	const isUnprompted = canAskAgain && !(await Notifications.getNotificationChannelAsync(CHANNEL_ID))
	return isUnprompted ? "undetermined" : "denied"
}

/** FCM's `data` arrives in `content.data`, but the top-level APNs keys only in `trigger.payload`. */
function getGroupId({ content, trigger }: Notifications.NotificationRequest): unknown {
	const payload = trigger && "payload" in trigger ? trigger.payload : undefined
	return payload?.groupId ?? content.data?.groupId
}

// No notification handler is set, so the system displays nothing while the app is in the
// foreground. The app displays its own banner then, unless that chat is open.
export const push: Push = {
	getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),

	async requestPermission() {
		// Android prompts only once a channel exists.
		await createChannel()
		return convertPermission(await Notifications.requestPermissionsAsync())
	},

	async getToken() {
		// Android 12 and earlier grant the permission without `requestPermission`.
		await createChannel()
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
			const groupId = getGroupId(request)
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
