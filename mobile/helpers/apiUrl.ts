/** Returns the origin in `rawUrl`. A path is refused, since Socket.IO would read it as a namespace. */
export function parseApiUrl(rawUrl: string | undefined): string {
	const origin = /^(https?:\/\/[^\s/?#]+)\/*$/i.exec(rawUrl?.trim() ?? "")?.[1]
	if (!origin) {
		throw new Error(
			`EXPO_PUBLIC_API_URL is "${rawUrl ?? ""}"; set it to the server's origin, such as https://chalkpost.example`,
		)
	}
	return origin
}
