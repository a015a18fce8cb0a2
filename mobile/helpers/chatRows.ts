import type { Message } from "@chalkpost/protocol"
import type { OutboxEntry } from "../types/outbox"

export type ChatRow =
	| { kind: "day"; key: string; timestamp: string | number }
	| { kind: "message"; key: string; message: Message }
	| { kind: "pending"; key: string; entry: OutboxEntry }

/** Returns the rows newest first, with one separator per calendar day in the device's time zone. */
export function buildChatRows(messages: Message[], entries: OutboxEntry[]): ChatRow[] {
	const rows: ChatRow[] = []
	let currentDay: string | undefined

	function appendRow(row: ChatRow, timestamp: string | number): void {
		const day = new Date(timestamp).toDateString()
		if (day !== currentDay) rows.push({ kind: "day", key: `day:${row.key}`, timestamp })
		currentDay = day
		rows.push(row)
	}

	for (const message of messages)
		appendRow({ kind: "message", key: message.id, message }, message.sentAt)
	for (const entry of entries)
		appendRow({ kind: "pending", key: entry.clientId, entry }, entry.queuedAt)
	return rows.reverse()
}
