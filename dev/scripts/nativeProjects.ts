import assert from "node:assert/strict"
import { cp, readFile, symlink } from "node:fs/promises"
import { join } from "node:path"
import configPlugins from "expo/config-plugins.js"
import { REPOSITORY_DIRECTORY, runExpo } from "./expoCli"

const { Manifest } = configPlugins.AndroidConfig

const APP_NAME = "Chalkpost"
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"]
/** 20 full groups take up to 48 MB. */
const MIN_STORAGE_MEGABYTES = 64
const IOS_PERMISSIONS = [
	"NSCameraUsageDescription",
	"NSPhotoLibraryAddUsageDescription",
	"NSPhotoLibraryUsageDescription",
]
/** expo-dev-client adds this key, and a build phase that deletes it from release builds. */
const IOS_DEBUG_PERMISSION = "NSLocalNetworkUsageDescription"
/** Gradle later merges the libraries' manifests, which add CAMERA and POST_NOTIFICATIONS. */
const ANDROID_PERMISSIONS = [
	"android.permission.ACCESS_NETWORK_STATE",
	"android.permission.INTERNET",
	"android.permission.VIBRATE",
	// expo-image-picker requires it for the camera on Android 9 and earlier.
	"android.permission.WRITE_EXTERNAL_STORAGE",
]

async function checkIosProject(directory: string): Promise<void> {
	const plist = await readFile(join(directory, APP_NAME, "Info.plist"), "utf8")
	const entries = plist.matchAll(/<key>(\w+)<\/key>\s*<string>([^<]*)/g)
	const values = new Map(Array.from(entries, ([, key = "", value]) => [key, value]))
	assert.equal(values.get("CFBundleDisplayName"), APP_NAME)
	assert.deepEqual(
		[...values.keys()].filter((key) => key.endsWith("UsageDescription")).sort(),
		[...IOS_PERMISSIONS, IOS_DEBUG_PERMISSION].sort(),
	)
	for (const key of IOS_PERMISSIONS) {
		const text = values.get(key)
		assert.ok(text?.startsWith(APP_NAME), `${key} is "${text}"; expected the app's own text`)
	}
}

async function checkAndroidProject(directory: string): Promise<void> {
	const strings = await readFile(join(directory, "app/src/main/res/values/strings.xml"), "utf8")
	assert.equal(/name="app_name">([^<]*)/.exec(strings)?.[1], APP_NAME)

	const document = await Manifest.readAndroidManifestAsync(
		join(directory, "app/src/main/AndroidManifest.xml"),
	)
	const listPermissions = (isBlocked: boolean): string[] =>
		(document.manifest["uses-permission"] ?? [])
			.filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
			.map(({ $ }) => $["android:name"])
	assert.deepEqual(listPermissions(false).sort(), ANDROID_PERMISSIONS)
	assert.ok(
		listPermissions(true).includes("android.permission.RECORD_AUDIO"),
		"RECORD_AUDIO is not blocked",
	)
	const allowBackup = Manifest.getMainApplicationOrThrow(document).$["android:allowBackup"]
	assert.equal(allowBackup, "false", `android:allowBackup is ${allowBackup}; expected false`)

	const properties = await readFile(join(directory, "gradle.properties"), "utf8")
	const sizeMegabytes = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1]
	assert.ok(
		Number(sizeMegabytes) >= MIN_STORAGE_MEGABYTES,
		`AsyncStorage_db_size_in_MB is ${sizeMegabytes}; expected at least ${MIN_STORAGE_MEGABYTES}`,
	)
}

/** Generates the native projects in a copy, because `expo prebuild` rewrites package.json. */
export async function checkNativeProjects(
	projectDirectory: string,
	outputDirectory: string,
): Promise<void> {
	for (const name of PREBUILD_INPUTS) {
		await cp(join(projectDirectory, name), join(outputDirectory, name), { recursive: true })
	}
	await symlink(join(REPOSITORY_DIRECTORY, "node_modules"), join(outputDirectory, "node_modules"))
	await runExpo({ projectDirectory: outputDirectory, args: ["prebuild", "--no-install"] })
	await checkAndroidProject(join(outputDirectory, "android"))
	await checkIosProject(join(outputDirectory, "ios"))
}
