import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import appConfig from "../../app.json"
import { push } from "./push"

const [, { defaultChannel }] = appConfig.expo.plugins.find(
	([name]) => name === "expo-notifications",
)
const EXPECTED_CHANNEL_IDS = Platform.select({ ios: [], android: [defaultChannel] })
const channels = new Map()

/** Returns a remote notification as the library's native code serializes it. */
function createNotification(data) {
	return {
		request: Platform.select({
			ios: { content: { data: null }, trigger: { type: "push", payload: { aps: {}, ...data } } },
			android: { content: { data }, trigger: { type: "push", channelId: null } },
		}),
	}
}

function subscribeToMessages() {
	const messages = []
	const unsubscribe = push.onMessage((message) => messages.push(message))
	const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall
	const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
	return { messages, unsubscribe, emitNotification, emitResponse }
}

beforeEach(() => {
	jest.clearAllMocks()
	channels.clear()
	Notifications.getNotificationChannelAsync.mockImplementation(
		async (id) => channels.get(id) ?? null,
	)
	Notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) =>
		channels.set(id, channel),
	)
})

test.each([
	[{ status: "granted", granted: true, canAskAgain: true }, "granted"],
	[{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
	[{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the permission %j is %s", async (permission, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(permission)

	expect(await push.getPermissionStatus()).toBe(expected)
})

if (Platform.OS === "android") {
	test("Android 13's denied status is undetermined until the prompt was shown", async () => {
		const permission = { status: "denied", granted: false, canAskAgain: true }
		Notifications.getPermissionsAsync.mockResolvedValue(permission)
		Notifications.requestPermissionsAsync.mockResolvedValue(permission)

		expect(await push.getPermissionStatus()).toBe("undetermined")
		expect(await push.requestPermission()).toBe("denied")
		expect(await push.getPermissionStatus()).toBe("denied")
	})
}

test("the Android channel of the app config exists before the prompt", async () => {
	let channelIdsAtPrompt
	Notifications.requestPermissionsAsync.mockImplementation(async () => {
		channelIdsAtPrompt = [...channels.keys()]
		return { status: "granted" }
	})

	expect(await push.requestPermission()).toBe("granted")
	expect(channelIdsAtPrompt).toEqual(EXPECTED_CHANNEL_IDS)
})

test("getToken returns the device token, and creates the Android channel without a prompt", async () => {
	Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "device-token" })

	expect(await push.getToken()).toEqual({ token: "device-token", platform: Platform.OS })
	expect([...channels.keys()]).toEqual(EXPECTED_CHANNEL_IDS)
})

test("getToken returns null in a build without push settings", async () => {
	Notifications.getDevicePushTokenAsync.mockRejectedValue(
		new Error("FirebaseApp is not initialized"),
	)

	expect(await push.getToken()).toBeNull()
})

test("received and tapped notifications are forwarded if they have a groupId", () => {
	const { messages, emitNotification, emitResponse } = subscribeToMessages()
	emitNotification(createNotification({ groupId: "group-1" }))
	emitNotification(createNotification({ groupId: 7 }))
	emitNotification({ request: { content: {}, trigger: null } })
	emitResponse({ notification: createNotification({ groupId: "group-2" }) })

	expect(messages).toEqual([
		{ groupId: "group-1", wasTapped: false },
		{ groupId: "group-2", wasTapped: true },
	])
})

test("the tap that launched the app is forwarded and cleared", () => {
	const notification = createNotification({ groupId: "group-1" })
	Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification })

	expect(subscribeToMessages().messages).toEqual([{ groupId: "group-1", wasTapped: true }])
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test("unsubscribing removes both native subscriptions", () => {
	subscribeToMessages().unsubscribe()

	for (const { mock } of [
		Notifications.addNotificationReceivedListener,
		Notifications.addNotificationResponseReceivedListener,
	]) {
		expect(mock.results[0].value.remove).toHaveBeenCalledTimes(1)
	}
})
