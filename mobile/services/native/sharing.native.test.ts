import { createCacheFile } from "@chalkpost/dev/testing/nativeFiles"
import { Directory, File, Paths } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"
import { sharing } from "./sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync")
const outputDirectory = new Directory(Paths.cache, "output")
let file

function readContents(directory) {
	return Object.fromEntries(directory.list().map((entry) => [entry.name, entry.textSync()]))
}

beforeEach(() => {
	file = { uri: createCacheFile("downloads/作业 1.pdf", "new").uri, mimeType: "application/pdf" }
	outputDirectory.create()
	pickDirectory.mockResolvedValue(outputDirectory)
})

test("shareText opens the share sheet", async () => {
	jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction })

	expect(await sharing.shareText("s7k2mq")).toBe("shared")
	expect(Share.share).toHaveBeenCalledWith({ message: "s7k2mq" })
})

if (Platform.OS === "ios") {
	test("Open In uses the share sheet", async () => {
		await sharing.openFile(file)

		expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "application/pdf" })
	})
} else {
	test("Open In starts ACTION_VIEW in a new task, with read access to a content URI", async () => {
		jest.spyOn(File.prototype, "contentUri", "get").mockReturnValue("content://files/1")
		await sharing.openFile(file)

		expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
			data: "content://files/1",
			type: "application/pdf",
			flags: 0x10000001,
		})
	})

	test("Open In reports that no application handles the type", async () => {
		startActivityAsync.mockRejectedValueOnce(new Error("ActivityNotFoundException"))

		await expect(sharing.openFile(file)).rejects.toHaveProperty("reason", "no_application")
	})
}

test("Download copies the file into the picked directory", async () => {
	expect(await sharing.saveFile(file)).toBe("saved")
	expect(readContents(outputDirectory)).toEqual({ "作业 1.pdf": "new" })
})

test("Download numbers its copy if the name exists, and leaves no temporary file", async () => {
	createCacheFile("output/作业 1.pdf", "old")
	await sharing.saveFile(file)
	await sharing.saveFile(file)

	expect(readContents(outputDirectory)).toEqual({
		"作业 1.pdf": "old",
		"作业 1 (2).pdf": "new",
		"作业 1 (3).pdf": "new",
	})
	expect(readContents(new File(file.uri).parentDirectory)).toEqual({ "作业 1.pdf": "new" })
})

test("cancelling the directory picker is not a failure", async () => {
	const message = Platform.select({
		ios: "File picking was cancelled by the user",
		android: "The file picker was cancelled by the user",
	})
	pickDirectory.mockRejectedValue(new Error(message))

	expect(await sharing.saveFile(file)).toBe("cancelled")
})

test("Download reports a failed copy", async () => {
	jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(new Error("ENOSPC"))

	await expect(sharing.saveFile(file)).rejects.toHaveProperty("reason", "storage_failed")
})
