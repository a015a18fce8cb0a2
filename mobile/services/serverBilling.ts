import type { Billing } from "./adapters"
import type { Api } from "./api"

/** Billing without a store: the operator sets plans, and `restore` reads the result. */
export function createServerBilling(api: Api): Billing {
	return {
		getPlans: async () => (await api.listPlans()).plans,
		buy: () => Promise.resolve("unavailable"),
		restore: async () => (await api.getUser()).plan,
	}
}
