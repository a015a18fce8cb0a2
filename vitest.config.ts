import { defineConfig } from "vitest/config"

export default defineConfig({
	test: {
		include: ["{protocol,server,mobile,dev}/**/*.test.ts"],
		// Jest runs `*.native.test.*`; `npm run test:cluster` runs `*.cluster.test.ts`.
		exclude: ["**/node_modules/**", "**/*.native.test.ts", "**/*.cluster.test.ts"],
		// Workers × pool size must stay under PostgreSQL's default of 100 connections.
		maxWorkers: 3,
		testTimeout: 60_000,
		hookTimeout: 60_000,
	},
})
