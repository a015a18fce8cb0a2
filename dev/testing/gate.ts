import { vi } from "vitest"

/** Suspends an operation at a known point, so that a test can order a race. */
export interface Gate {
	/** Called by the operation. Resolves after `open`. */
	enter: () => Promise<void>
	/** Resolves after the first `enter`. */
	entered: Promise<void>
	open: () => void
}

export function createGate(): Gate {
	let markEntered!: () => void
	let open!: () => void
	const entered = new Promise<void>((resolve) => (markEntered = resolve))
	const opened = new Promise<void>((resolve) => (open = resolve))
	return {
		entered,
		open,
		enter() {
			markEntered()
			return opened
		},
	}
}

type AsyncMethod = (...parameters: never[]) => Promise<unknown>

/** Replaces `target[method]` with a spy whose next call starts only when the gate opens. */
export function suspendNextCall<Method extends string>(
	target: Record<Method, AsyncMethod>,
	method: Method,
): Gate {
	const gate = createGate()
	const callMethod: AsyncMethod = target[method]
	target[method] = vi.fn(callMethod).mockImplementationOnce(async (...parameters) => {
		await gate.enter()
		return callMethod(...parameters)
	})
	return gate
}
