import { isDatabaseUnavailableError } from "../database/errors"

/**
 * Runs the sends of each group one at a time, in order of arrival. The group's row lock would
 * serialize them too, but each waiting send would then occupy a connection that other groups need.
 */
export interface SendQueue {
	enqueueSend<Result>(groupId: string, runSend: () => Promise<Result>): Promise<Result>
}

export function createSendQueue(): SendQueue {
	const lastSendByGroupId = new Map<string, Promise<unknown>>()
	return {
		async enqueueSend(groupId, runSend) {
			const previousSend = lastSendByGroupId.get(groupId) ?? Promise.resolve()
			const send = previousSend.then(runSend, (error: unknown) => {
				// Otherwise each queued send would wait for a timeout of its own.
				if (isDatabaseUnavailableError(error)) throw error
				return runSend()
			})
			lastSendByGroupId.set(groupId, send)
			try {
				return await send
			} finally {
				if (lastSendByGroupId.get(groupId) === send) lastSendByGroupId.delete(groupId)
			}
		},
	}
}
