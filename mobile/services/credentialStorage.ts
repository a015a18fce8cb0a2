import type { User } from "@chalkpost/protocol"
import { getFailure, ignoreError, throwStorageError } from "../helpers/clientError"
import { createSerialQueue } from "../helpers/serialQueue"
import type { ClientDependencies } from "./adapters"
import { createHttpClient } from "./httpClient"

const CREDENTIALS_KEY = "chalkpost.v1.credentials"
const PENDING_REVOCATIONS_KEY = "chalkpost.v1.pending-revocations"

/** A stored format. It is one secret, so its fields are always written together. */
export interface Credentials {
	/** Null after the server refused it. */
	token: string | null
	/** Null while the device cannot know whether its key is still valid. */
	recoveryKey: string | null
	user: User
}

export interface CredentialStorage {
	readCredentials(): Promise<Credentials | null>
	/** Null deletes them. */
	writeCredentials(credentials: Credentials | null): Promise<void>
	/** Stores `token` until the server confirms its revocation. Resolves once it is stored. */
	revokeToken(token: string): Promise<void>
	retryRevocations(): Promise<void>
}

export function createCredentialStorage({
	secretStorage,
	apiUrl,
}: ClientDependencies): CredentialStorage {
	const enqueueTask = createSerialQueue()

	async function readSecret<Value>(key: string): Promise<Value | null> {
		return JSON.parse((await secretStorage.getSecret(key)) ?? "null") as Value | null
	}

	function writeSecret(key: string, value: unknown): Promise<void> {
		return value
			? secretStorage.setSecret(key, JSON.stringify(value))
			: secretStorage.deleteSecret(key)
	}

	function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
		return enqueueTask(async () => {
			const tokens = update((await readSecret<string[]>(PENDING_REVOCATIONS_KEY)) ?? [])
			await writeSecret(PENDING_REVOCATIONS_KEY, tokens.length > 0 ? tokens : null)
		}).catch(ignoreError)
	}

	async function sendRevocation(token: string): Promise<void> {
		try {
			await createHttpClient(apiUrl, { token })("POST", "/auth/signout")
		} catch (error) {
			if (getFailure(error).reason !== "unauthorized") return
		}
		await updatePendingTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token))
	}

	return {
		async readCredentials() {
			const value = await enqueueTask(() => readSecret<Partial<Credentials>>(CREDENTIALS_KEY))
			return value?.user?.id ? (value as Credentials) : null
		},
		writeCredentials: (credentials) =>
			enqueueTask(() => writeSecret(CREDENTIALS_KEY, credentials)).catch(throwStorageError),
		async revokeToken(token) {
			await updatePendingTokens((tokens) => [...tokens, token])
			void sendRevocation(token)
		},
		async retryRevocations() {
			const tokens = await readSecret<string[]>(PENDING_REVOCATIONS_KEY).catch(ignoreError)
			await Promise.all((tokens ?? []).map(sendRevocation))
		},
	}
}
