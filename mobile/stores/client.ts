import {
	formatRecoveryKey,
	normalizeRecoveryKey,
	type SignInResponse,
	type SignUpRequest,
	type SignUpResponse,
} from "@chalkpost/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"
import { getFailure, ignoreError, isTransientFailure } from "../helpers/clientError"
import { createRetryingTask } from "../helpers/retryingTask"
import { createSerialQueue } from "../helpers/serialQueue"
import type { ClientDependencies } from "../services/adapters"
import { createCredentialStorage, type Credentials } from "../services/credentialStorage"
import { createHttpClient } from "../services/httpClient"
import type { AccountState } from "./account"
import { openSession, type Session } from "./session"

const REVOCATION_RETRY_INTERVAL_MS = 60_000

export type AuthState =
	| { status: "loading" }
	| {
			status: "signed_out"
			/**
			 * The account whose token the server refused. Its key is kept because this device may hold
			 * the only copy, and a restored database refuses tokens whose keys are still valid.
			 */
			expiredAccount: AccountState | null
	  }
	| {
			status: "signed_in"
			session: Session
			isNewAccount: boolean
			/** False if secure storage refused the credentials, so a restart signs the user out. */
			isPersisted: boolean
	  }

/** The app without its user interface. */
export interface Client {
	store: StoreApi<AuthState>
	/** Restores the stored session. Returns the function that stops all activity. */
	start(): () => void
	signUp(request: SignUpRequest): Promise<Session>
	signIn(rawRecoveryKey: string): Promise<Session>
	signOut(): Promise<void>
	deleteAccount(): Promise<void>
}

export function createClient(dependencies: ClientDependencies): Client {
	const store = createStore<AuthState>(() => ({ status: "loading" }))
	const credentialStorage = createCredentialStorage(dependencies)
	const sendRequest = createHttpClient(dependencies.apiUrl)
	// Changes of the auth state never interleave, so a slow one cannot overwrite a later one.
	const enqueueTransition = createSerialQueue()
	/** Resolves to whether the server may have applied a deletion request of the session. */
	const deletionOutcomes = new WeakMap<Session, Promise<boolean>>()

	function getSession(): Session | undefined {
		const state = store.getState()
		return state.status === "signed_in" ? state.session : undefined
	}

	async function endSession(session: Session, expiredAccount: AccountState | null): Promise<void> {
		session.close()
		await credentialStorage
			.writeCredentials(expiredAccount && { ...expiredAccount, token: null })
			.catch(ignoreError)
		await session.deleteLocalData(expiredAccount ? "cache" : "all")
		store.setState({ status: "signed_out", expiredAccount }, true)
	}

	/** Account deletion revokes the token before it responds, and its response can be lost. */
	async function expireSession(session: Session): Promise<void> {
		const isDeleted = await deletionOutcomes.get(session)
		await enqueueTransition(async () => {
			if (getSession() !== session) return
			await endSession(session, isDeleted ? null : session.account.store.getState())
		})
	}

	/** Discards `outcome` once the account proves to exist, so that a later 401 keeps the outbox. */
	function verifyDeletionOutcome(session: Session, outcome: Promise<boolean>): void {
		const isCurrent = (): boolean => deletionOutcomes.get(session) === outcome
		async function probeAccount(): Promise<void> {
			await session.api.getUser()
			if (isCurrent()) deletionOutcomes.delete(session)
		}
		createRetryingTask(probeAccount, isCurrent, session.signal).schedule()
	}

	async function startSession(
		credentials: Credentials & { token: string },
		flags: { isNewAccount: boolean; isPersisted: boolean },
	): Promise<Session> {
		getSession()?.close()
		const session: Session = await openSession(dependencies, credentialStorage, credentials, () => {
			void expireSession(session)
		})
		store.setState({ status: "signed_in", session, ...flags }, true)
		return session
	}

	function acceptCredentials(credentials: SignUpResponse, isNewAccount: boolean): Promise<Session> {
		return enqueueTransition(async () => {
			const isPersisted = await credentialStorage.writeCredentials(credentials).then(
				() => true,
				() => false,
			)
			return startSession(credentials, { isNewAccount, isPersisted })
		})
	}

	async function restoreSession(): Promise<void> {
		// A failed read erases nothing, so the next launch can still succeed.
		const credentials = (await credentialStorage.readCredentials().catch(ignoreError)) ?? null
		if (credentials?.token) {
			await startSession(
				{ ...credentials, token: credentials.token },
				{ isNewAccount: false, isPersisted: true },
			)
		} else {
			store.setState({ status: "signed_out", expiredAccount: credentials }, true)
		}
	}

	return {
		store,

		start() {
			const retryRevocations = (): void => void credentialStorage.retryRevocations()
			const retryTimer = setInterval(retryRevocations, REVOCATION_RETRY_INTERVAL_MS)
			const unsubscribe = dependencies.subscribeToDevice({
				onNetworkChange: retryRevocations,
				onForegroundChange: retryRevocations,
			})
			void enqueueTransition(restoreSession).then(retryRevocations)
			return () => {
				clearInterval(retryTimer)
				unsubscribe()
				void enqueueTransition(() => Promise.resolve(getSession()?.close()))
			}
		},

		signUp: async (data) =>
			acceptCredentials(await sendRequest("POST", "/auth/signup", { data }), true),

		async signIn(rawRecoveryKey) {
			const recoveryKey = formatRecoveryKey(normalizeRecoveryKey(rawRecoveryKey))
			const response = await sendRequest<SignInResponse>("POST", "/auth/signin", {
				data: { recoveryKey },
			})
			return acceptCredentials({ ...response, recoveryKey }, false)
		},

		async signOut() {
			const state = store.getState()
			if (state.status !== "signed_in") return
			const { session, isPersisted } = state
			await enqueueTransition(async () => {
				// If stored credentials cannot be deleted, the user stays signed in and sees the error.
				if (isPersisted) await credentialStorage.writeCredentials(null)
				session.close()
				await credentialStorage.revokeToken(session.token)
				await endSession(session, null)
			})
		},

		async deleteAccount() {
			const session = getSession()
			if (!session) return
			const previousOutcome = deletionOutcomes.get(session) ?? false
			if (previousOutcome === false) session.connection.assertReachable("deleteAccount")
			const request = session.api.deleteUser()
			const outcome = request.then(
				() => true,
				(error: unknown) => isTransientFailure(getFailure(error)) || previousOutcome,
			)
			deletionOutcomes.set(session, outcome)
			await request.catch(async (error: unknown) => {
				// A repeated request finds the token revoked if only the previous response was lost.
				const isRevoked = session.signal.aborted || getFailure(error).reason === "unauthorized"
				if (isRevoked && (await previousOutcome)) return
				verifyDeletionOutcome(session, outcome)
				throw error
			})
			await expireSession(session)
		},
	}
}
