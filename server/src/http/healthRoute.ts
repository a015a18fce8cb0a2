import { z } from "zod"
import type { ServerContext } from "../context"
import type { HttpApp } from "./httpApp"

export function registerHealthRoute(app: HttpApp, context: ServerContext): void {
	app.get("/health", {
		config: { isPublic: true },
		schema: {
			summary: "Answer 200 while the database answers",
			response: { 200: z.object({ status: z.literal("ok") }) },
		},
		handler: async () => {
			await context.pool.query("SELECT 1")
			return { status: "ok" as const }
		},
	})
}
