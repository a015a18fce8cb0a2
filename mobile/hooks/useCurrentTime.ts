import { useEffect, useState } from "react"
import { getNextMidnight } from "../helpers/dates"
import { useIsForeground } from "./useSession"

/** Returns a time that is refreshed at local midnight and when `deadline` passes. */
export function useCurrentTime(deadline: string | null = null): Date {
	const [now, setNow] = useState(() => new Date())
	// Timers pause in the background, so the delay is recomputed on every return from it.
	const isForeground = useIsForeground()
	useEffect(() => {
		const deadlineTime = deadline && new Date(deadline) > now ? Date.parse(deadline) : Infinity
		const delayMs = Math.min(getNextMidnight(now).getTime(), deadlineTime) - Date.now()
		const timer = setTimeout(() => setNow(new Date()), Math.max(delayMs, 0))
		return () => clearTimeout(timer)
	}, [deadline, now, isForeground])
	return now
}
