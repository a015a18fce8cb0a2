// Runs the app's real stores in Node, on in-memory device adapters.
import type {
	ClientDependencies,
	DeviceListener,
	KeyValueStorage,
	LocalFiles,
	SecretStorage,
} from "@chalkpost/mobile/services/adapters"
import { createClient, type Client } from "@chalkpost/mobile/stores/client"
import type { Session } from "@chalkpost/mobile/stores/session"
import { expect, onTestFinished } from "vitest"
import { createFakeBilling } from "../fakeBilling"
import { createFakePush, type FakePush } from "../fakePush"
import type { Account } from "../server/scriptedClient"

export const POLL_OPTIONS = { timeout: 20_000, interval: 20 }

/** A phone whose storage outlives the clients that run on it. */
export interface TestDevice extends ClientDependencies {
	push: FakePush
	rows: Map<string, string>
	secrets: Map<string, string>
	/** A file's URI is its path. */
	files: Map<string, Blob>
	setNetwork(hasNetwork: boolean): void
	setForeground(isForeground: boolean): void
}

function createKeyValueStorage(rows: Map<string, string>): KeyValueStorage {
	return {
		getAllKeys: async () => [...rows.keys()],
		multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
		multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
		multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
	}
}

function createSecretStorage(secrets: Map<string, string>): SecretStorage {
	return {
		getSecret: async (key) => secrets.get(key) ?? null,
		setSecret: async (key, value) => void secrets.set(key, value),
		deleteSecret: async (key) => void secrets.delete(key),
	}
}

function createLocalFiles(files: Map<string, Blob>): LocalFiles {
	function getBlob(path: string): Blob {
		const blob = files.get(path)
		if (!blob) throw new Error(`No file exists at path ${path}`)
		return blob
	}
	return {
		importFile: async (sourceUri, path) => void files.set(path, getBlob(sourceUri)),
		appendBytes: async (path, bytes) =>
			void files.set(path, new Blob([files.get(path) ?? "", bytes])),
		async moveFile(sourcePath, destinationPath) {
			files.set(destinationPath, getBlob(sourcePath)).delete(sourcePath)
		},
		getFileUri: async (path) => (files.has(path) ? path : null),
		getFileSize: async (uri) => getBlob(uri).size,
		async deletePath(path) {
			for (const key of files.keys()) if (`${key}/`.startsWith(`${path}/`)) files.delete(key)
		},
		createFormPart: async ({ uri }) => getBlob(uri),
		clearImageCache: async () => undefined,
	}
}

export function createTestDevice(apiUrl: string): TestDevice {
	const rows = new Map<string, string>()
	const secrets = new Map<string, string>()
	const files = new Map<string, Blob>()
	const listeners = new Set<DeviceListener>()
	let isNetworkAvailable = true
	return {
		apiUrl,
		rows,
		secrets,
		files,
		keyValueStorage: createKeyValueStorage(rows),
		secretStorage: createSecretStorage(secrets),
		localFiles: createLocalFiles(files),
		push: createFakePush(),
		createBilling: createFakeBilling().createBilling,
		generateUuid: () => crypto.randomUUID(),
		subscribeToDevice(listener) {
			listeners.add(listener)
			listener.onNetworkChange(isNetworkAvailable)
			return () => void listeners.delete(listener)
		},
		setNetwork(hasNetwork) {
			isNetworkAvailable = hasNetwork
			listeners.forEach((listener) => listener.onNetworkChange(hasNetwork))
		},
		setForeground: (isForeground) =>
			listeners.forEach((listener) => listener.onForegroundChange(isForeground)),
	}
}

export interface RunningApp extends Client {
	/** Throws unless a user is signed in. */
	getSession(): Session
	/** Terminates the app. Also runs when the test finishes. */
	stop(): void
}

/** Launches the app on `device` and waits until it has read its storage. */
export async function launchApp(device: TestDevice): Promise<RunningApp> {
	const client = createClient(device)
	const stop = client.start()
	onTestFinished(stop)
	await expect.poll(() => client.store.getState().status, POLL_OPTIONS).not.toBe("loading")
	return {
		...client,
		stop,
		getSession() {
			const state = client.store.getState()
			if (state.status !== "signed_in") throw new Error(`The auth status is ${state.status}`)
			return state.session
		},
	}
}

/** Signs `account` in and waits until its groups and their messages are loaded. */
export async function launchSignedInApp(
	account: Account,
	device: TestDevice = createTestDevice(account.url),
): Promise<{ app: RunningApp; session: Session; device: TestDevice }> {
	const app = await launchApp(device)
	const session = await app.signIn(account.recoveryKey)
	await expect.poll(() => session.connection.store.getState().status, POLL_OPTIONS).toBe("online")
	await session.synchronizer.synchronizeAll()
	return { app, session, device }
}
