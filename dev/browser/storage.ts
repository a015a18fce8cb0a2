import type { KeyValueStorage, SecretStorage } from "@chalkpost/mobile/services/adapters"
import { createStore, delMany, getMany, keys as listKeys, setMany } from "idb-keyval"

const rowStore = createStore("chalkpost-rows", "rows")

/** AsyncStorage's web implementation is limited to the 5 MB of `localStorage`. */
export const keyValueStorage: KeyValueStorage = {
	getAllKeys: () => listKeys<string>(rowStore),
	async multiGet(keys) {
		const values = await getMany<string | undefined>([...keys], rowStore)
		return keys.map((key, index) => [key, values[index] ?? null])
	},
	multiSet: (entries) => setMany(entries, rowStore),
	multiRemove: (keys) => delMany([...keys], rowStore),
}

/** Stored per tab, so that two tabs can be two users. */
export const secretStorage: SecretStorage = {
	getSecret: async (key) => sessionStorage.getItem(key),
	setSecret: async (key, value) => sessionStorage.setItem(key, value),
	deleteSecret: async (key) => sessionStorage.removeItem(key),
}
