import { useRef, useState } from "react"
import { getFailure, type Failure } from "../helpers/clientError"

export interface Submission {
	isPending: boolean
	failure: Failure | null
	/** Ignored while an earlier `action` is pending, so a double tap submits once. */
	submit: (action: () => Promise<unknown>) => void
}

export function useSubmission(): Submission {
	const isRunningRef = useRef(false)
	const [isPending, setIsPending] = useState(false)
	const [failure, setFailure] = useState<Failure | null>(null)

	function submit(action: () => Promise<unknown>): void {
		if (isRunningRef.current) return
		isRunningRef.current = true
		setIsPending(true)
		setFailure(null)
		void action()
			.catch((error: unknown) => setFailure(getFailure(error)))
			.then(() => {
				isRunningRef.current = false
				setIsPending(false)
			})
	}

	return { isPending, failure, submit }
}
