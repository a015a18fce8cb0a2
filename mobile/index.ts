import { parseApiUrl } from "./helpers/apiUrl"
import { registerApp } from "./registerApp"
import { nativeAdapters } from "./services/native/nativeAdapters"

registerApp({ ...nativeAdapters, apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) })
