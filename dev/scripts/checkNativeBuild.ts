// The entry point of `npm run check:native`. It needs no Apple or Android SDK.
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { REPOSITORY_DIRECTORY } from "./expoCli"
import { checkBundles } from "./nativeBundles"
import { checkNativeProjects } from "./nativeProjects"

const projectDirectory = join(REPOSITORY_DIRECTORY, "mobile")
const temporaryDirectory = await mkdtemp(join(tmpdir(), "chalkpost-native-"))
try {
	await checkNativeProjects(projectDirectory, join(temporaryDirectory, "prebuild"))
	console.log(
		"The iOS and Android projects have the expected name, permissions and storage settings.",
	)
	await checkBundles(projectDirectory, join(temporaryDirectory, "export"))
	console.log("The iOS and Android bundles contain no file from dev/.")
} finally {
	await rm(temporaryDirectory, { recursive: true })
}
