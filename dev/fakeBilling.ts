import type { Billing } from "@chalkpost/mobile/services/adapters"
import type { Api } from "@chalkpost/mobile/services/api"
import { createServerBilling } from "@chalkpost/mobile/services/serverBilling"
import { FAKE_RECEIPT_PREFIX } from "./fakeReceipts"

/** The state of a fake app store account. Tests and the JavaScript console can modify it. */
export interface FakeBilling {
	/** The result of `buy`. "unavailable" is the production behavior. */
	outcome: "succeed" | "cancel" | "fail" | "unavailable"
	/** The purchase that `restore` redeems. */
	purchaseId: string | null
	createBilling: (api: Api) => Billing
}

export function createFakeBilling(): FakeBilling {
	const fakeBilling: FakeBilling = {
		outcome: "succeed",
		purchaseId: null,
		createBilling(api) {
			const serverBilling = createServerBilling(api)
			return {
				...serverBilling,
				async buy(planId) {
					if (fakeBilling.outcome === "unavailable") return serverBilling.buy(planId)
					if (fakeBilling.outcome === "cancel") return "cancelled"
					if (fakeBilling.outcome === "fail")
						throw new Error(`The fake purchase of ${planId} failed`)
					fakeBilling.purchaseId = `${planId}-${Math.random()}`
					await this.restore()
					return "purchased"
				},
				async restore() {
					if (fakeBilling.purchaseId)
						await api.redeemReceipt(FAKE_RECEIPT_PREFIX + fakeBilling.purchaseId)
					return serverBilling.restore()
				},
			}
		},
	}
	return fakeBilling
}
