// Jest setup: replaces the native code that jest-expo does not cover, with the libraries' own
// mocks where they have one.
import { Paths } from "expo-file-system"

jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...jest.requireActual("@gorhom/bottom-sheet/mock"),
}))
jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
	jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
	jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("react-native-blob-util", () => ({ ios: { excludeFromBackupKey: jest.fn() } }))
jest.mock("react-native-pdf", () => "Pdf")
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => ({})) }))
jest.mock("expo-notifications", () => ({
	PermissionStatus: jest.requireActual("expo").PermissionStatus,
	AndroidImportance: { HIGH: 6 },
	getPermissionsAsync: jest.fn(async () => ({ status: "denied", canAskAgain: false })),
	requestPermissionsAsync: jest.fn(),
	getNotificationChannelAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getDevicePushTokenAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(() => null),
	clearLastNotificationResponse: jest.fn(),
	addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}))

// expo-file-system's mock is an in-memory file system.
afterEach(() => {
	for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
})
