import {
	CACHED_GROUP,
	CACHED_MESSAGE,
	CREDENTIALS,
	storeCachedGroup,
} from "@chalkpost/dev/testing/nativeSession"
import NetInfo from "@react-native-community/netinfo"
import { act, fireEvent, render, screen, within } from "@testing-library/react-native"
import { Image } from "expo-image"
import * as SecureStore from "expo-secure-store"
import { AppRegistry, DeviceEventEmitter, Platform } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import * as dates from "./helpers/dates"
import { getDownloadDirectory } from "./services/localPaths"
import { nativeAdapters } from "./services/native/nativeAdapters"

jest.mock("expo-secure-store")

// No server can listen on port 0.
const API_URL = "http://127.0.0.1:0"
const registerComponent = jest.spyOn(AppRegistry, "registerComponent")

beforeAll(() => {
	process.env.EXPO_PUBLIC_API_URL = API_URL
	jest.requireActual("./index")
	NetInfo.addEventListener.mockImplementation((listener) => {
		listener({ isConnected: false })
		return jest.fn()
	})
})

async function launchApp() {
	const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === "main")
	const RootComponent = getRootComponent()
	render(<RootComponent />)
	await act(() => Promise.resolve())
}

async function openChat() {
	await launchApp()
	fireEvent.press(await screen.findByText(CACHED_GROUP.name))
	await screen.findByLabelText("Attach")
}

function listImageSources() {
	return screen.UNSAFE_getAllByType(Image).map((image) => image.props.source)
}

describe("signed out", () => {
	test("Welcome renders inside a GestureHandlerRootView", async () => {
		SecureStore.getItemAsync.mockResolvedValue(null)
		await launchApp()

		const rootView = within(screen.UNSAFE_getByType(GestureHandlerRootView))
		expect(await rootView.findByRole("button", { name: "Sign in" })).toBeVisible()
	})

	test("a failed token read shows Welcome and erases nothing", async () => {
		SecureStore.getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"))
		await launchApp()

		expect(await screen.findByText("I already have an account")).toBeVisible()
		expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled()
		expect(SecureStore.setItemAsync).not.toHaveBeenCalled()
	})
})

describe("signed in and offline", () => {
	beforeEach(async () => {
		SecureStore.getItemAsync.mockImplementation(async (key) =>
			key.endsWith(".credentials") ? JSON.stringify(CREDENTIALS) : null,
		)
		await storeCachedGroup(nativeAdapters)
	})

	test("the cached group list renders under the Offline banner", async () => {
		await launchApp()

		expect(await screen.findByText(CACHED_GROUP.name)).toBeVisible()
		expect(screen.getByText("Offline")).toBeVisible()
	})

	test("the cached chat renders, and its thumbnail request carries the token", async () => {
		await openChat()

		expect(screen.getByText(CACHED_MESSAGE.text)).toBeVisible()
		expect(listImageSources()).toEqual([
			{
				uri: `${API_URL}/files/thumbnail`,
				headers: { Authorization: `Bearer ${CREDENTIALS.token}` },
			},
		])
	})

	test("typing re-renders no message row", async () => {
		// Every render of a message row formats its time.
		const formatTime = jest.spyOn(dates, "formatTime")
		await openChat()
		expect(formatTime).toHaveBeenCalledWith(CACHED_MESSAGE.sentAt)
		formatTime.mockClear()

		await act(async () => fireEvent.changeText(screen.getByLabelText("Message"), "Thanks"))
		expect(screen.getByDisplayValue("Thanks")).toBeVisible()
		expect(formatTime).not.toHaveBeenCalled()
	})

	test("a downloaded photo opens from its local file", async () => {
		const { id, groupId, attachment } = CACHED_MESSAGE
		const path = `${getDownloadDirectory(CREDENTIALS.user.id, groupId, id)}/${attachment.fileName}`
		await nativeAdapters.localFiles.appendBytes(path, Uint8Array.of(1))
		await openChat()
		fireEvent.press(screen.getByLabelText(`Open ${attachment.fileName}`))
		await screen.findByRole("button", { name: "Open In", disabled: false })

		expect(listImageSources()).toContainEqual({
			uri: await nativeAdapters.localFiles.getFileUri(path),
		})
	})

	if (Platform.OS === "android") {
		test("Back closes an open sheet first, and the chat second", async () => {
			const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"))
			await openChat()
			fireEvent.press(screen.getByLabelText("Attach"))
			await screen.findByText("Photo library")

			await pressBack()
			expect(screen.queryByText("Photo library")).toBeNull()
			expect(screen.getByLabelText("Attach")).toBeVisible()

			await pressBack()
			expect(screen.queryByLabelText("Attach")).toBeNull()
		})
	}
})
