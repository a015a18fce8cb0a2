import { onTestFinished, vi } from "vitest"

/** Moves `Date` forward without running a timer, as in the background, until the test ends. */
export function advanceClock(durationMs: number): void {
	vi.setSystemTime(Date.now() + durationMs)
	onTestFinished(() => void vi.useRealTimers())
}

/** Fakes `Date` and `setTimeout` until the test ends. */
export function installFakeTimers(): void {
	vi.useFakeTimers({ toFake: ["Date", "setTimeout", "clearTimeout"] })
	onTestFinished(() => void vi.useRealTimers())
}
