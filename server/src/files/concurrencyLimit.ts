export type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs at most `maxRunningCount` tasks at once, in order of submission. */
export function createConcurrencyLimit(maxRunningCount: number): TaskRunner {
	const waitQueue: (() => void)[] = []
	let runningCount = 0
	return async (task) => {
		if (runningCount < maxRunningCount) runningCount++
		else await new Promise<void>((resolve) => waitQueue.push(resolve))
		try {
			return await task()
		} finally {
			const startNextTask = waitQueue.shift()
			if (startNextTask) startNextTask()
			else runningCount--
		}
	}
}
