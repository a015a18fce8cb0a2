import type { Failure } from "../helpers/clientError"
import type { FileMetadata } from "./files"

/** A message that the server has not acknowledged. This is a stored format. */
export interface OutboxEntry {
	clientId: string
	groupId: string
	text: string | null
	/** The bytes are at `getOutboxFilePath`. */
	file: FileMetadata | null
	/** Set once `file` is uploaded. */
	attachmentId: string | null
	/** Epoch ms; strictly increasing, so it also defines the send order. */
	queuedAt: number
	/** Epoch ms at which "sending" becomes "failed". */
	deadline: number
	status: "sending" | "failed"
	/** Null unless the send was refused. */
	failure: Failure | null
}
