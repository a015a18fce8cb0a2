import { vi } from "vitest"

/** Resolves to the first truthy result of `check`. The timeout allows for a loaded machine. */
export function waitUntil<Result>(check: () => Result | Promise<Result>): Promise<Result> {
	return vi.waitUntil(check, { timeout: 30_000, interval: 20 })
}
