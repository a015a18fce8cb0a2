import { throwStorageError } from "../helpers/clientError"
import { createSerialQueue } from "../helpers/serialQueue"
import type { KeyValueStorage } from "./adapters"

/** A new version must migrate the outbox and the drafts. It may drop the cache. */
const STORAGE_VERSION = 1

export type StorageSection = "cache" | "outbox" | "drafts"

/** An undefined value deletes the row. */
export type StorageRow = [key: string, value: unknown]

/** One user's JSON rows. Operations run in call order. */
export interface UserStorage {
	/** The value of a row that is not valid JSON is undefined. */
	readSection(section: StorageSection): Promise<Map<string, unknown>>
	/** If the write fails, evicts the cache and tries once more. Has no effect after the abort. */
	writeRows(section: StorageSection, rows: StorageRow[]): Promise<void>
	/** Deletes `section`, or every section if it is omitted. */
	clearRows(section?: StorageSection): Promise<void>
	/** Increases whenever the cache is evicted. */
	getEvictionCount(): number
}

function parseRow(json: string | null): unknown {
	try {
		return JSON.parse(json ?? "")
	} catch {
		return undefined
	}
}

export function createUserStorage(
	storage: KeyValueStorage,
	userId: string,
	signal: AbortSignal,
): UserStorage {
	const enqueueTask = createSerialQueue()
	let evictionCount = 0

	function getKeyPrefix(section?: StorageSection): string {
		return `chalkpost:v${STORAGE_VERSION}:${userId}:${section ? `${section}:` : ""}`
	}

	async function listKeys(section?: StorageSection): Promise<string[]> {
		const prefix = getKeyPrefix(section)
		return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
	}

	// AsyncStorage rejects empty batches.
	async function removeKeys(keys: string[]): Promise<void> {
		if (keys.length > 0) await storage.multiRemove(keys)
	}

	async function applyRows(section: StorageSection, rows: StorageRow[]): Promise<void> {
		const prefix = getKeyPrefix(section)
		await removeKeys(rows.flatMap(([key, value]) => (value === undefined ? prefix + key : [])))
		const entries = rows
			.filter(([, value]) => value !== undefined)
			.map(([key, value]): [string, string] => [prefix + key, JSON.stringify(value)])
		if (entries.length > 0) await storage.multiSet(entries)
	}

	return {
		readSection: (section) =>
			enqueueTask(async () => {
				const keys = await listKeys(section)
				const rows = keys.length > 0 ? await storage.multiGet(keys) : []
				const prefixLength = getKeyPrefix(section).length
				return new Map(rows.map(([key, json]) => [key.slice(prefixLength), parseRow(json)]))
			}),
		async writeRows(section, rows) {
			if (signal.aborted) return
			await enqueueTask(() =>
				applyRows(section, rows).catch(async () => {
					evictionCount++
					await removeKeys(await listKeys("cache"))
					await applyRows(section, rows)
				}),
			).catch(throwStorageError)
		},
		clearRows: (section) => enqueueTask(async () => removeKeys(await listKeys(section))),
		getEvictionCount: () => evictionCount,
	}
}
