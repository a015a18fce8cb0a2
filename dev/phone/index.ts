import { parseApiUrl } from "@chalkpost/mobile/helpers/apiUrl"
import { registerApp } from "@chalkpost/mobile/registerApp"
import { nativeAdapters } from "@chalkpost/mobile/services/native/nativeAdapters"
import { installFakeVendors } from "../fakeVendors"

registerApp({
	...nativeAdapters,
	...installFakeVendors(),
	apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
})
