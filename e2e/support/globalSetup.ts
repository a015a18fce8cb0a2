import { serveBrowserApp } from "@chalkpost/dev/testing/browserApp"

export default async function setUpBrowserApp() {
	const app = await serveBrowserApp()
	process.env.CHALKPOST_APP_URL = app.url
	return () => app.close()
}
