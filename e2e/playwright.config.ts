import { availableParallelism } from "node:os"
import { findChromium } from "@chalkpost/dev/testing/browserApp"
import { defineConfig } from "@playwright/test"

export default defineConfig({
	globalSetup: "./support/globalSetup.ts",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	// Workers × pool size must stay under PostgreSQL's default of 100 connections.
	workers: Math.min(availableParallelism(), 4),
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 780 },
		locale: "en-GB",
		timezoneId: "UTC",
		permissions: ["clipboard-read", "clipboard-write"],
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
	},
})
