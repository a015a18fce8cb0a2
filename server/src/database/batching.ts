import { setImmediate as waitForImmediate } from "node:timers/promises"
import type pg from "pg"

const MAX_BATCH_SIZE = 16

interface Batch<Input, Result> {
	inputs: Input[]
	results: Promise<Result[]>
}

/**
 * Returns a function whose calls in one event loop iteration share one call of `runBatch`, and so
 * one round trip and one commit. `runBatch` resolves to one result per input, in order. Only inputs
 * with the same `getBatchKey` share a batch. No call joins a batch that has started, so a result is
 * never older than its call.
 */
export function createBatchedQuery<Input, Result>(
	runBatch: (pool: pg.Pool, inputs: Input[]) => Promise<Result[]>,
	getBatchKey: (input: Input) => string = () => "",
): (pool: pg.Pool, input: Input) => Promise<Result> {
	const openBatchesByPool = new WeakMap<pg.Pool, Map<string, Batch<Input, Result>>>()

	return async (pool, input) => {
		const openBatches = openBatchesByPool.get(pool) ?? new Map<string, Batch<Input, Result>>()
		openBatchesByPool.set(pool, openBatches)
		const key = getBatchKey(input)
		let batch = openBatches.get(key)
		if (!batch || batch.inputs.length === MAX_BATCH_SIZE) {
			const inputs: Input[] = []
			const results = waitForImmediate().then(() => {
				if (openBatches.get(key)?.inputs === inputs) openBatches.delete(key)
				return runBatch(pool, inputs)
			})
			batch = { inputs, results }
			openBatches.set(key, batch)
		}
		const index = batch.inputs.push(input) - 1
		return (await batch.results)[index] as Result
	}
}
