import type { Attachment } from "@chalkpost/protocol"
import { ignoreError } from "../helpers/clientError"
import type { Billing, ClientDependencies } from "../services/adapters"
import { createApi } from "../services/api"
import { createConnection } from "../services/connection"
import type { Credentials, CredentialStorage } from "../services/credentialStorage"
import { createGroupCache } from "../services/groupCache"
import { createHttpClient, type TransferOptions } from "../services/httpClient"
import { getDownloadDirectory, getUserDirectory } from "../services/localPaths"
import { createUserStorage } from "../services/userStorage"
import type { LocalFile } from "../types/files"
import { createAccount, type Account } from "./account"
import { downloadMessageAttachment } from "./attachmentDownload"
import { deleteFilesOfGroup, deleteLocalCopies } from "./downloadCleanup"
import { EMPTY_DRAFT, loadDrafts, type Drafts } from "./drafts"
import { createGroupActions, type GroupActions } from "./groupActions"
import { loadGroups } from "./groups"
import { loadOutbox, type Outbox } from "./outbox"
import { startOutboxSender } from "./outboxSender"
import { startPushRegistration, type PushPermissionStore } from "./pushRegistration"
import type { SessionContext } from "./sessionContext"
import { createSynchronizer, type Synchronizer } from "./synchronizer"

/** Everything that belongs to one signed-in user. No state is shared between sessions. */
export interface Session extends SessionContext {
	token: string
	account: Account
	synchronizer: Synchronizer
	groupActions: GroupActions
	outbox: Outbox
	drafts: Drafts
	pushPermissionStore: PushPermissionStore
	billing: Billing
	downloadAttachment(
		groupId: string,
		messageId: string,
		attachment: Attachment,
		options: TransferOptions,
	): Promise<LocalFile>
	/** Closes the socket and stops every request, timer and storage write. */
	close(): void
	/** "cache" keeps the outbox and the drafts. */
	deleteLocalData(scope: "cache" | "all"): Promise<void>
}

export async function openSession(
	dependencies: ClientDependencies,
	credentialStorage: CredentialStorage,
	credentials: Credentials & { token: string },
	onUnauthorized: () => void,
): Promise<Session> {
	const { token } = credentials
	const { localFiles } = dependencies
	const userId = credentials.user.id
	const controller = new AbortController()
	const { signal } = controller

	function handleUnauthorized(): void {
		if (!signal.aborted) onUnauthorized()
	}

	const api = createApi(
		createHttpClient(dependencies.apiUrl, { token, signal, onUnauthorized: handleUnauthorized }),
		localFiles,
	)
	const connection = createConnection(dependencies, token, signal)
	const storage = createUserStorage(dependencies.keyValueStorage, userId, signal)
	const groups = await loadGroups(userId, createGroupCache(storage))
	const context: SessionContext = { userId, dependencies, api, connection, storage, groups, signal }

	const outbox = await loadOutbox(context)
	const drafts = await loadDrafts(context)
	const account = createAccount(context, credentialStorage, credentials)
	const synchronizer = createSynchronizer(context)
	const pushPermissionStore = startPushRegistration(context, account)
	startOutboxSender(context, outbox, synchronizer)

	groups.subscribeToRemovals(({ id }) => {
		drafts.saveDraft(id, EMPTY_DRAFT)
		deleteFilesOfGroup(context, id)
	})
	// `planLimits` follows the owner's plan, whose change raises no revision.
	account.store.subscribe(({ user }, previousState) => {
		if (user.plan === previousState.user.plan) return
		for (const { summary } of Object.values(groups.store.getState().groupsById)) {
			if (summary.ownerId === userId) void synchronizer.refreshGroup(summary.id)
		}
	})
	connection.open({
		onEvent: (event) => synchronizer.receiveEvent(event),
		onUnauthorized: handleUnauthorized,
		onSyncRequired() {
			void synchronizer.synchronizeAll()
			account.refreshUser().catch(ignoreError)
		},
	})

	return {
		...context,
		token,
		account,
		synchronizer,
		outbox,
		drafts,
		pushPermissionStore,
		groupActions: createGroupActions(context, synchronizer),
		billing: dependencies.createBilling(api),
		downloadAttachment: (...parameters) => downloadMessageAttachment(context, ...parameters),
		close: () => controller.abort(),
		async deleteLocalData(scope) {
			await storage.clearRows(scope === "all" ? undefined : "cache").catch(ignoreError)
			await deleteLocalCopies(
				localFiles,
				scope === "all" ? getUserDirectory(userId) : getDownloadDirectory(userId),
			)
		},
	}
}
