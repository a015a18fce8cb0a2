import { parseApiUrl } from "@chalkpost/mobile/helpers/apiUrl"
import { registerApp } from "@chalkpost/mobile/registerApp"
import { commonAdapters } from "@chalkpost/mobile/services/native/commonAdapters"
import { installFakeVendors } from "../fakeVendors"
import { localFiles } from "./localFiles"
import { PdfView } from "./PdfView"
import { sharing } from "./sharing"
import { keyValueStorage, secretStorage } from "./storage"

declare global {
	/** Set by browser tests, which share one export between servers on different ports. */
	var chalkpostApiUrl: string | undefined
}

registerApp({
	...commonAdapters,
	...installFakeVendors(),
	apiUrl: parseApiUrl(globalThis.chalkpostApiUrl ?? process.env.EXPO_PUBLIC_API_URL),
	keyValueStorage,
	secretStorage,
	localFiles,
	sharing,
	PdfView,
})
