import type { ImageSource } from "expo-image"
import { use, useMemo } from "react"
import { SessionReactContext } from "./useSession"

/** `url` is a server path, which gets the bearer token, or a local URI, which never does. */
export function useImageSource(url: string | null | undefined): ImageSource | null {
	const session = use(SessionReactContext)
	// expo-image fetches again whenever `source` is a new object.
	return useMemo(() => {
		if (!url) return null
		if (!url.startsWith("/")) return { uri: url }
		return (
			session && {
				uri: session.dependencies.apiUrl + url,
				headers: { Authorization: `Bearer ${session.token}` },
			}
		)
	}, [session, url])
}
