import { getFailure, isTransientFailure, type Failure } from "../helpers/clientError"
import type { OutboxEntry } from "../types/outbox"
import { updateTimeline } from "./groupFetches"
import type { Outbox } from "./outbox"
import { uploadEntryFile } from "./outboxUpload"
import type { SessionContext } from "./sessionContext"
import type { Synchronizer } from "./synchronizer"
import { mergeMessages } from "./timeline"

const RETRY_DELAY_MS = 2_000

/** Sends the outbox in order per group, and fails entries at their deadline, until the abort. */
export function startOutboxSender(
	context: SessionContext,
	outbox: Outbox,
	synchronizer: Synchronizer,
): void {
	const { userId, connection, groups, signal } = context
	const busyGroupIds = new Set<string>()
	const retriedUploadIds = new Set<string>()
	let deadlineTimer: ReturnType<typeof setTimeout> | undefined

	function listSendingEntries(): OutboxEntry[] {
		return outbox.store.getState().entries.filter((entry) => entry.status === "sending")
	}

	/**
	 * Allows one automatic retry of an interrupted upload. Android reports a refusal during a long
	 * upload as a network error, and progress pauses the deadline that would otherwise end retries.
	 */
	function consumeUploadRetry(clientId: string, { reason }: Failure): boolean {
		if (retriedUploadIds.delete(clientId) || (reason !== "network" && reason !== "timeout"))
			return false
		retriedUploadIds.add(clientId)
		return true
	}

	async function attemptSend(entry: OutboxEntry): Promise<void> {
		const { clientId, groupId, text, file } = entry
		let { attachmentId } = entry
		try {
			if (file) attachmentId ??= await uploadEntryFile(context, outbox, entry, file)
			if (outbox.getEntry(clientId)?.status !== "sending") return
			const { message } = await connection.emitEvent("message:send", {
				groupId,
				clientId,
				text,
				attachmentId,
			})
			updateTimeline(groups, groupId, (timeline) => mergeMessages(timeline, [message]))
			groups.recordRevision(groupId, message.sequence)
			synchronizer.scheduleRefresh(groupId)
			outbox.removeEntry(clientId)
		} catch (error) {
			const failure = getFailure(error)
			const { reason } = failure
			if (signal.aborted || reason === "cancelled") return
			// The server deletes an unsent upload after a day.
			if (reason === "not_found" && entry.attachmentId)
				return outbox.updateEntry(clientId, { attachmentId: null })
			const isRetryable =
				file && !attachmentId
					? consumeUploadRetry(clientId, failure)
					: reason === "rate_limited" || isTransientFailure(failure)
			if (isRetryable) return new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
			outbox.updateEntry(clientId, { status: "failed", failure })
			void synchronizer.refreshGroup(groupId)
		}
	}

	async function sendEntry({ clientId, groupId }: OutboxEntry): Promise<void> {
		busyGroupIds.add(groupId)
		await outbox.waitUntilPersisted()
		const entry = outbox.getEntry(clientId)
		if (entry?.status === "sending") await attemptSend(entry)
		busyGroupIds.delete(groupId)
		processEntries()
	}

	/** Timers pause in the background, so deadlines are compared with the clock before any send. */
	function processEntries(): void {
		clearTimeout(deadlineTimer)
		const entries = signal.aborted ? [] : listSendingEntries()
		if (entries.length === 0) return
		const expiredEntry = entries.find((entry) => entry.deadline <= Date.now())
		// The update calls this function again through the subscription.
		if (expiredEntry) return outbox.updateEntry(expiredEntry.clientId, { status: "failed" })
		deadlineTimer = setTimeout(
			processEntries,
			Math.min(...entries.map((entry) => entry.deadline)) - Date.now(),
		)
		if (connection.store.getState().status !== "online") return
		for (const entry of entries) {
			if (!busyGroupIds.has(entry.groupId)) void sendEntry(entry)
		}
	}

	/** An entry whose acknowledgement was lost is delivered once its message is in the timeline. */
	function removeObsoleteEntries(): void {
		const { groupsById, isListLoaded } = groups.store.getState()
		for (const { clientId, groupId } of signal.aborted ? [] : outbox.store.getState().entries) {
			const messages = groupsById[groupId]?.timeline.messages
			const isDelivered = messages?.some(
				(message) => message.clientId === clientId && message.senderId === userId,
			)
			if (isDelivered || (!messages && isListLoaded)) outbox.removeEntry(clientId)
		}
	}

	outbox.store.subscribe(processEntries)
	connection.store.subscribe(processEntries)
	groups.store.subscribe(removeObsoleteEntries)
	signal.addEventListener("abort", processEntries)
	removeObsoleteEntries()
	processEntries()
}
