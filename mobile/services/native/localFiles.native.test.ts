import { createCacheFile } from "@chalkpost/dev/testing/nativeFiles"
import { File } from "expo-file-system"
import { Image } from "expo-image"
import { Platform } from "react-native"
import BlobUtil from "react-native-blob-util"
import { getDownloadDirectory, getOutboxFilePath, getUserDirectory } from "../localPaths"
import { localFiles } from "./localFiles"

const PATH = getOutboxFilePath("user-1", "client-1")

test("an imported file outlives its source", async () => {
	const source = createCacheFile("picked.pdf", "homework")
	await localFiles.importFile(source.uri, PATH)
	source.delete()

	expect(await new File(await localFiles.getFileUri(PATH)).text()).toBe("homework")
})

test("appended ranges replace a file with a non-ASCII name", async () => {
	const path = "downloads/Declaração 作业.pdf"
	await localFiles.appendBytes(path, Uint8Array.of(9))
	await localFiles.appendBytes("a.part", Uint8Array.of(1, 2))
	await localFiles.appendBytes("a.part", Uint8Array.of(3))
	await localFiles.moveFile("a.part", path)

	const uri = await localFiles.getFileUri(path)
	expect(uri).toContain(encodeURI(path))
	expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3])
	expect(await localFiles.getFileSize(uri)).toBe(3)
	expect(await localFiles.getFileUri("a.part")).toBeNull()
})

test("only iOS excludes the enclosing directory from backups", async () => {
	BlobUtil.ios.excludeFromBackupKey.mockClear()
	await localFiles.appendBytes(PATH, Uint8Array.of(1))

	const rootPath = new URL(await localFiles.getFileUri(PATH)).pathname.replace(`/${PATH}`, "")
	expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
		Platform.select({ ios: [[rootPath]], android: [] }),
	)
})

test.each([PATH, getUserDirectory("user-1")])(
	"deleting %s is idempotent and keeps other files",
	async (path) => {
		const otherPath = getOutboxFilePath("user-2", "client-1")
		for (const filePath of [PATH, otherPath])
			await localFiles.appendBytes(filePath, Uint8Array.of(1))
		await localFiles.deletePath(path)
		await localFiles.deletePath(path)

		expect(await localFiles.getFileUri(PATH)).toBeNull()
		expect(await localFiles.getFileUri(otherPath)).not.toBeNull()
	},
)

test.each(["DocumentPicker", "ImagePicker", "ImageManipulator"])(
	"the copies of %s are deleted with the user's directory, and not before",
	async (directoryName) => {
		const pickedFile = createCacheFile(`${directoryName}/photo.jpg`)

		await localFiles.deletePath(getDownloadDirectory("user-1"))
		expect(pickedFile.exists).toBe(true)
		await localFiles.deletePath(getUserDirectory("user-1"))
		expect(pickedFile.exists).toBe(false)
	},
)

test("a form part is React Native's file descriptor", async () => {
	const file = { uri: "file:///a", fileName: "a.pdf", mimeType: "application/pdf" }

	expect(await localFiles.createFormPart(file)).toEqual({
		uri: "file:///a",
		name: "a.pdf",
		type: "application/pdf",
	})
})

test("clearImageCache clears the memory and disk caches", async () => {
	const spies = ["clearMemoryCache", "clearDiskCache"].map((name) =>
		jest.spyOn(Image, name).mockResolvedValue(true),
	)
	await localFiles.clearImageCache()

	for (const spy of spies) expect(spy).toHaveBeenCalledTimes(1)
})
