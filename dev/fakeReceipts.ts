/** A receipt of `fakeBilling` is this prefix followed by a purchase id. */
export const FAKE_RECEIPT_PREFIX = "fake-receipt:"
