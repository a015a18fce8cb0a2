import NetInfo from "@react-native-community/netinfo"
import { render, screen } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { AppState } from "react-native"
import { nativeAdapters } from "./nativeAdapters"

jest.mock("expo-secure-store", () => ({
	...jest.createMockFromModule("expo-secure-store"),
	AFTER_FIRST_UNLOCK: 0,
}))

const { secretStorage, subscribeToDevice, PdfView } = nativeAdapters

test("secrets are accessible after the first unlock", async () => {
	const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }
	SecureStore.getItemAsync.mockResolvedValue("value")
	await secretStorage.setSecret("key", "value")
	expect(await secretStorage.getSecret("key")).toBe("value")
	await secretStorage.deleteSecret("key")

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", options)
	expect(SecureStore.getItemAsync).toHaveBeenCalledWith("key", options)
	expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", options)
})

test("the PDF view gets a local file and does not trust all certificates", () => {
	const onError = jest.fn()
	render(<PdfView uri="file:///a%20b.pdf" onError={onError} />)

	expect(screen.root.props).toMatchObject({
		source: { uri: "file:///a%20b.pdf" },
		trustAllCerts: false,
		onError,
	})
})

test("NetInfo polls no reachability URL", () => {
	const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall

	expect(reachabilityShouldRun()).toBe(false)
})

test.each([
	[true, true],
	[null, true],
	[false, false],
])("isConnected %s is reported as hasNetwork %s", (isConnected, expected) => {
	const onNetworkChange = jest.fn()
	subscribeToDevice({ onNetworkChange })
	NetInfo.addEventListener.mock.lastCall[0]({ isConnected })

	expect(onNetworkChange).toHaveBeenCalledWith(expected)
})

test.each([
	["active", true],
	["inactive", false],
	["background", false],
])("the app state %s is reported as isForeground %s", (state, expected) => {
	const onForegroundChange = jest.fn()
	subscribeToDevice({ onForegroundChange })
	AppState.addEventListener.mock.lastCall[1](state)

	expect(onForegroundChange).toHaveBeenCalledWith(expected)
})
