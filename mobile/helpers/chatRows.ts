import type { Message } from "@chalkpost/protocol"
import type { OutboxEntry } from "../types/outbox"
import { getNextMidnight } from "./dates"

export type ChatRow =
	| { kind: "day"; key: string; timestamp: string | number }
	| { kind: "message"; key: string; message: Message }
	| { kind: "pending"; key: string; entry: OutboxEntry }

/** Returns the rows newest first, with one separator per calendar day in the device's time zone. */
export function buildChatRows(messages: Message[], entries: OutboxEntry[]): ChatRow[] {
	const rows: ChatRow[] = []
	let dayEndTime = -Infinity

	function appendRow(row: ChatRow, timestamp: string | number): void {
		const date = new Date(timestamp)
		// An unsent entry can be older than the messages above it, and must not repeat its day.
		if (date.getTime() >= dayEndTime) {
			rows.push({ kind: "day", key: `day:${row.key}`, timestamp })
			dayEndTime = getNextMidnight(date).getTime()
		}
		rows.push(row)
	}

	for (const message of messages)
		appendRow({ kind: "message", key: message.id, message }, message.sentAt)
	for (const entry of entries)
		appendRow({ kind: "pending", key: entry.clientId, entry }, entry.queuedAt)
	return rows.reverse()
}
