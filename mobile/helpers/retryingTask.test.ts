import { installFakeTimers } from "@chalkpost/dev/testing/fakeTime"
import { createGate } from "@chalkpost/dev/testing/gate"
import { expect, test, vi } from "vitest"
import { createRetryingTask } from "./retryingTask"

test("a failing task backs off to 15 s and stops at the abort", async () => {
	installFakeTimers()
	const controller = new AbortController()
	const startTime = Date.now()
	const runSeconds = []
	async function failTask() {
		runSeconds.push((Date.now() - startTime) / 1_000)
		throw new Error("The task failed")
	}
	await createRetryingTask(failTask, () => true, controller.signal).run()
	await vi.advanceTimersByTimeAsync(50_000)
	controller.abort()
	await vi.runAllTimersAsync()

	expect(runSeconds).toEqual([0, 1, 3, 7, 15, 30, 45])
})

test("calls during a run share one later run", async () => {
	const gate = createGate()
	const runTask = vi.fn(gate.enter)
	const task = createRetryingTask(runTask, () => false, new AbortController().signal)
	void task.run()
	await gate.entered
	const laterRuns = Promise.all([task.run(), task.run(), task.run()])
	gate.open()
	await laterRuns

	expect(runTask).toHaveBeenCalledTimes(2)
})
