import { PLAN_LIMITS, planListSchema, receiptRequestSchema, userSchema } from "@chalkpost/protocol"
import { serializeUser } from "../accounts/users"
import type { ServerContext } from "../context"
import type { HttpApp } from "../http/httpApp"
import { redeemReceipt } from "./actions"

export function registerPlanRoutes(app: HttpApp, context: ServerContext): void {
	app.get("/plans", {
		schema: { summary: "List the plans and their limits", response: { 200: planListSchema } },
		handler: () => ({ plans: Object.values(PLAN_LIMITS) }),
	})

	app.post("/me/plan", {
		schema: {
			summary: "Redeem a purchase receipt for Pro (teachers only)",
			body: receiptRequestSchema,
			response: { 200: userSchema },
		},
		handler: async ({ caller, body }) =>
			serializeUser(await redeemReceipt(context, caller, body.receipt), context.clock),
	})
}
