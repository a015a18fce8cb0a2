import type { Attachment } from "@chalkpost/protocol"
import { useEffect, useState } from "react"
import { getFailure, type Failure } from "../helpers/clientError"
import type { LocalFile } from "../types/files"
import { useSession } from "./useSession"

type DownloadState =
	| { status: "downloading"; fraction: number }
	| { status: "failed"; failure: Failure }
	| { status: "complete"; file: LocalFile }

const INITIAL_STATE: DownloadState = { status: "downloading", fraction: 0 }

/** Downloads `attachment` while the component is mounted. Also returns the function that retries. */
export function useDownload(
	groupId: string,
	messageId: string,
	attachment: Attachment,
): [DownloadState, () => void] {
	const session = useSession()
	const [state, setState] = useState(INITIAL_STATE)
	const [attemptIndex, setAttemptIndex] = useState(0)

	useEffect(() => {
		const controller = new AbortController()
		const { signal } = controller

		function updateState(nextState: DownloadState): void {
			// axios throttles progress events, so one can still arrive after the result.
			if (!signal.aborted)
				setState((current) => (current.status === "downloading" ? nextState : current))
		}

		const onProgress = (fraction: number): void => updateState({ status: "downloading", fraction })
		session.downloadAttachment(groupId, messageId, attachment, { signal, onProgress }).then(
			(file) => updateState({ status: "complete", file }),
			(error: unknown) => updateState({ status: "failed", failure: getFailure(error) }),
		)
		return () => controller.abort()
	}, [session, groupId, messageId, attachment, attemptIndex])

	function retryDownload(): void {
		setState(INITIAL_STATE)
		setAttemptIndex(attemptIndex + 1)
	}

	return [state, retryDownload]
}
