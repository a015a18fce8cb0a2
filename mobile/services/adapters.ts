// Device capabilities. An entry point passes their implementations to `App`.
import type { Plan, PlanLimits, PushTokenRequest } from "@chalkpost/protocol"
import type { ComponentType } from "react"
import type { LocalFile } from "../types/files"
import type { Api } from "./api"

/** Implemented by AsyncStorage. */
export interface KeyValueStorage {
	getAllKeys(): Promise<readonly string[]>
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
	multiSet(entries: [string, string][]): Promise<void>
	multiRemove(keys: readonly string[]): Promise<void>
}

/** Keys match `[\w.-]+`. Every method can reject. */
export interface SecretStorage {
	getSecret(key: string): Promise<string | null>
	setSecret(key: string, value: string): Promise<void>
	deleteSecret(key: string): Promise<void>
}

/**
 * The app's private, persistent files. A `path` is relative and "/"-separated (see
 * `localPaths.ts`), because the absolute URI of the app's directory changes across iOS updates.
 * Methods that write create missing parent directories.
 */
export interface LocalFiles {
	importFile(sourceUri: string, path: string): Promise<void>
	appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>
	moveFile(sourcePath: string, destinationPath: string): Promise<void>
	/** Resolves to null if no file exists at `path`. */
	getFileUri(path: string): Promise<string | null>
	getFileSize(uri: string): Promise<number>
	/** Deletes the file or directory tree at `path`, if it exists. */
	deletePath(path: string): Promise<void>
	/** Returns the value that the platform's `FormData.append` accepts for `file`. */
	createFormPart(file: LocalFile): Promise<Blob>
	clearImageCache(): Promise<void>
}

export interface DeviceListener {
	onNetworkChange(hasNetwork: boolean): void
	onForegroundChange(isForeground: boolean): void
}

export type PushPermission = "granted" | "denied" | "undetermined"

export interface PushMessage {
	groupId: string
	/** True if the user tapped the notification; false if it arrived in the foreground. */
	wasTapped: boolean
}

export interface Push {
	getPermissionStatus(): Promise<PushPermission>
	requestPermission(): Promise<PushPermission>
	/** Resolves to null if the device cannot receive notifications. */
	getToken(): Promise<PushTokenRequest | null>
	/** Returns the function that unsubscribes `listener`. */
	onMessage(listener: (message: PushMessage) => void): () => void
}

export type PurchaseOutcome = "purchased" | "cancelled" | "unavailable"

/** `buy` and `restore` resolve after the server has recorded the plan, and reject on failure. */
export interface Billing {
	getPlans(): Promise<PlanLimits[]>
	buy(planId: Plan): Promise<PurchaseOutcome>
	restore(): Promise<Plan>
}

export interface Sharing {
	/** Resolves to "copied" if the platform has no share sheet and copied `text` instead. */
	shareText(text: string): Promise<"shared" | "copied">
	/** Opens `file` in another app. */
	openFile(file: LocalFile): Promise<void>
	/** Copies `file` to a location outside the app. */
	saveFile(file: LocalFile): Promise<"saved" | "cancelled">
}

export interface PdfViewProps {
	/** A URI from `LocalFiles.getFileUri`. */
	uri: string
	onError: () => void
}

/** What the stores need. None of it requires React Native, so they also run in Node. */
export interface ClientDependencies {
	apiUrl: string
	keyValueStorage: KeyValueStorage
	secretStorage: SecretStorage
	localFiles: LocalFiles
	push: Push
	createBilling: (api: Api) => Billing
	generateUuid: () => string
	/** Returns the function that unsubscribes `listener`. */
	subscribeToDevice: (listener: DeviceListener) => () => void
}

export interface AppDependencies extends ClientDependencies {
	sharing: Sharing
	PdfView: ComponentType<PdfViewProps>
}
