import { createSerialQueue } from "./serialQueue"

const INITIAL_DELAY_MS = 500
const MAX_DELAY_MS = 15_000

export interface RetryingTask {
	/** Resolves, even on failure, after a run that started later than this call. */
	run(): Promise<void>
	/** Runs the task after a short delay, if it is still required then. */
	schedule(): void
	waitUntilIdle(): Promise<void>
}

/** Runs `task` serially. A failed run is repeated with exponential backoff while it is required. */
export function createRetryingTask(
	task: () => Promise<void>,
	isRequired: () => boolean,
	signal: AbortSignal,
): RetryingTask {
	const enqueueTask = createSerialQueue()
	let queuedRun: Promise<void> | null = null
	let timer: ReturnType<typeof setTimeout> | undefined
	let delayMs = INITIAL_DELAY_MS

	function schedule(): void {
		if (timer !== undefined || signal.aborted || !isRequired()) return
		timer = setTimeout(() => {
			timer = undefined
			if (isRequired()) void run()
		}, delayMs)
	}

	function run(): Promise<void> {
		queuedRun ??= enqueueTask(async () => {
			queuedRun = null
			if (signal.aborted) return
			delayMs = await task().then(
				() => INITIAL_DELAY_MS,
				() => Math.min(delayMs * 2, MAX_DELAY_MS),
			)
			clearTimeout(timer)
			timer = undefined
			schedule()
		})
		return queuedRun
	}

	return { run, schedule, waitUntilIdle: () => enqueueTask(() => Promise.resolve()) }
}
