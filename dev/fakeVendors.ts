import type { AppDependencies } from "@chalkpost/mobile/services/adapters"
import { createFakeBilling, type FakeBilling } from "./fakeBilling"
import { createFakePush, type FakePush } from "./fakePush"

declare global {
	var chalkpostDev: { billing: FakeBilling; push: FakePush }
}

/** Creates the fake vendors, and exposes them to the JavaScript console as `chalkpostDev`. */
export function installFakeVendors(): Pick<AppDependencies, "createBilling" | "push"> {
	const billing = createFakeBilling()
	const push = createFakePush()
	globalThis.chalkpostDev = { billing, push }
	return { createBilling: billing.createBilling, push }
}
