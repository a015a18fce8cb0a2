import * as SecureStore from "expo-secure-store"
import type { SecretStorage } from "../adapters"

// The default, WHEN_UNLOCKED, fails if iOS launches the app while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
}

export const secretStorage: SecretStorage = {
	getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
