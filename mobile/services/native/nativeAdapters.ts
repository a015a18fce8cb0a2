import AsyncStorage from "@react-native-async-storage/async-storage"
import type { AppDependencies } from "../adapters"
import { createServerBilling } from "../serverBilling"
import { commonAdapters } from "./commonAdapters"
import { localFiles } from "./localFiles"
import { PdfView } from "./PdfView"
import { push } from "./push"
import { secretStorage } from "./secretStorage"
import { sharing } from "./sharing"

export const nativeAdapters: Omit<AppDependencies, "apiUrl"> = {
	...commonAdapters,
	keyValueStorage: AsyncStorage,
	secretStorage,
	localFiles,
	sharing,
	push,
	createBilling: createServerBilling,
	PdfView,
}
