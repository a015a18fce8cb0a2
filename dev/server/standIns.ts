import type { Clock } from "@chalkpost/server/src/context"
import type { ReceiptVerifier } from "@chalkpost/server/src/plans/actions"
import type { PushNotification, PushSender } from "@chalkpost/server/src/push/pushSender"
import { FAKE_RECEIPT_PREFIX } from "../fakeReceipts"

const FAKE_PURCHASE_TERM_MS = 365 * 86_400_000

/** Runs at the speed of the system clock, with an adjustable offset. */
export interface AdjustableClock extends Clock {
	offsetMs: number
}

export function createAdjustableClock(): AdjustableClock {
	return {
		offsetMs: 0,
		getCurrentTime() {
			return new Date(Date.now() + this.offsetMs)
		},
	}
}

export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
	return {
		verifyReceipt(receipt) {
			const expiresAt = new Date(clock.getCurrentTime().getTime() + FAKE_PURCHASE_TERM_MS)
			const isValid = receipt.startsWith(FAKE_RECEIPT_PREFIX)
			return Promise.resolve(isValid ? { purchaseId: receipt, expiresAt } : null)
		},
	}
}

export interface RecordingPushSender extends PushSender {
	notifications: PushNotification[]
}

export function createRecordingPushSender(): RecordingPushSender {
	return {
		notifications: [],
		sendNotification(notification) {
			this.notifications.push(notification)
			return Promise.resolve()
		},
	}
}
