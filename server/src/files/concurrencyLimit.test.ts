import { expect, test } from "vitest"
import { createConcurrencyLimit } from "./concurrencyLimit"

test("at most maxRunningCount tasks run at once, and a rejection releases its slot", async () => {
	const runTask = createConcurrencyLimit(2)
	const observedCounts = []
	let runningCount = 0
	async function failLater() {
		observedCounts.push(++runningCount)
		await new Promise(setImmediate)
		runningCount--
		throw new Error("Injected failure")
	}
	await Promise.allSettled(Array.from({ length: 4 }, () => runTask(failLater)))
	await expect(runTask(failLater)).rejects.toThrow("Injected failure")
	expect(observedCounts).toEqual([1, 2, 2, 2, 1])
})
