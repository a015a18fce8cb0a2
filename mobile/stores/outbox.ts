import { createStore, type StoreApi } from "zustand/vanilla"
import { getFailure, ignoreError, throwStorageError } from "../helpers/clientError"
import { createSerialQueue } from "../helpers/serialQueue"
import { getOutboxFilePath } from "../services/localPaths"
import type { LocalFile } from "../types/files"
import type { OutboxEntry } from "../types/outbox"
import type { SessionContext } from "./sessionContext"

const SEND_TIMEOUT_MS = 30_000

export interface OutboxState {
	/** Ascending by `queuedAt`. */
	entries: OutboxEntry[]
	/** The fraction uploaded, by `clientId`, for running uploads. */
	uploadProgress: Record<string, number | undefined>
}

/** The persisted queue of unacknowledged messages. `startOutboxSender` delivers them. */
export interface Outbox {
	store: StoreApi<OutboxState>
	getEntry(clientId: string): OutboxEntry | undefined
	/** Rejects, and queues nothing, only if `file` cannot be copied. */
	enqueueMessage(groupId: string, text: string | null, file?: LocalFile | null): Promise<void>
	retryMessage(clientId: string): void
	/** Also cancels a running upload. */
	removeEntry(clientId: string): void
	updateEntry(clientId: string, changes: Partial<OutboxEntry>): void
	waitUntilPersisted(): Promise<void>
}

function isOutboxEntry(value: unknown): value is OutboxEntry {
	return typeof (value as Partial<OutboxEntry> | null | undefined)?.clientId === "string"
}

export async function loadOutbox({
	userId,
	storage,
	dependencies,
	signal,
}: SessionContext): Promise<Outbox> {
	const { localFiles, generateUuid } = dependencies
	// Each entry is its own row, so entries that cannot be read now are never overwritten.
	const storedEntries = await storage.readSection("outbox").catch(ignoreError)
	const store = createStore<OutboxState>(() => ({
		entries: [...(storedEntries?.values() ?? [])]
			.filter(isOutboxEntry)
			.sort((left, right) => left.queuedAt - right.queuedAt),
		uploadProgress: {},
	}))
	// A message must not overtake an earlier one whose file is still being copied.
	const enqueueTask = createSerialQueue()
	let lastWrite = Promise.resolve()

	function getEntry(clientId: string): OutboxEntry | undefined {
		return store.getState().entries.find((entry) => entry.clientId === clientId)
	}

	function applyChanges(clientId: string, changes: Partial<OutboxEntry>): void {
		store.setState(({ entries }) => ({
			entries: entries.map((entry) =>
				entry.clientId === clientId ? { ...entry, ...changes } : entry,
			),
		}))
	}

	function persistEntry(entry: OutboxEntry): void {
		lastWrite = storage
			.writeRows("outbox", [[entry.clientId, entry]])
			.catch((error: unknown) =>
				applyChanges(entry.clientId, { status: "failed", failure: getFailure(error) }),
			)
	}

	function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
		const entry = getEntry(clientId)
		if (!entry) return
		persistEntry({ ...entry, ...changes })
		applyChanges(clientId, changes)
	}

	function createSendingFields(): Pick<OutboxEntry, "status" | "failure" | "deadline"> {
		return { status: "sending", failure: null, deadline: Date.now() + SEND_TIMEOUT_MS }
	}

	/** The system can purge a picker's cache directory at any time. */
	async function copyFile(file: LocalFile, clientId: string): Promise<void> {
		const path = getOutboxFilePath(userId, clientId)
		try {
			await localFiles.importFile(file.uri, path)
			if (signal.aborted) throw new Error("The session ended during the copy")
		} catch (error) {
			await localFiles.deletePath(path).catch(ignoreError)
			throwStorageError(error)
		}
	}

	async function addEntry(
		groupId: string,
		text: string | null,
		file?: LocalFile | null,
	): Promise<void> {
		const clientId = generateUuid()
		if (file) await copyFile(file, clientId)
		const { entries } = store.getState()
		const entry: OutboxEntry = {
			clientId,
			groupId,
			text,
			file: file
				? { fileName: file.fileName, mimeType: file.mimeType, sizeBytes: file.sizeBytes }
				: null,
			attachmentId: null,
			queuedAt: Math.max(Date.now(), (entries.at(-1)?.queuedAt ?? 0) + 1),
			...createSendingFields(),
		}
		persistEntry(entry)
		store.setState({ entries: [...entries, entry] })
	}

	return {
		store,
		getEntry,
		updateEntry,
		waitUntilPersisted: () => lastWrite,
		retryMessage: (clientId) => updateEntry(clientId, createSendingFields()),
		enqueueMessage: (groupId, text, file) => enqueueTask(() => addEntry(groupId, text, file)),

		removeEntry(clientId) {
			const entry = getEntry(clientId)
			if (!entry) return
			storage
				.writeRows("outbox", [[clientId, undefined]])
				.then(() => entry.file && localFiles.deletePath(getOutboxFilePath(userId, clientId)))
				.catch(ignoreError)
			store.setState(({ entries }) => ({ entries: entries.filter((other) => other !== entry) }))
		},
	}
}
