import { createCacheFile } from "@chalkpost/dev/testing/nativeFiles"
import { getDocumentAsync } from "expo-document-picker"
import { ImageManipulator } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import { pickFile } from "./filePicker"
import { localFiles } from "./localFiles"

jest.mock("expo-document-picker")
jest.mock("expo-image-picker")
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}))

const OPTIONS = { localFiles, maxFileBytes: 10 }

function mockPickerResult(result) {
	getDocumentAsync.mockResolvedValue(result)
	ImagePicker.launchCameraAsync.mockResolvedValue(result)
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(result)
}

function mockPickedFile(name, mimeType, sizeBytes = 5) {
	const { uri } = createCacheFile("picked", "x".repeat(sizeBytes))
	mockPickerResult({ canceled: false, assets: [{ uri, name, fileName: name, mimeType }] })
	return uri
}

function mockConversion({ sizeBytes = 8, width = 4032, height = 3024 } = {}) {
	const { uri } = createCacheFile("converted", "x".repeat(sizeBytes))
	const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri })) }
	const context = {
		resize: jest.fn().mockReturnThis(),
		release: jest.fn(),
		renderAsync: jest.fn(async () => image),
	}
	ImageManipulator.manipulate.mockReturnValue(context)
	return { uri, image, context }
}

beforeEach(() => {
	jest.clearAllMocks()
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
})

test.each([
	["library", "IMG_1.HEIC", "image/heic", "IMG_1.jpg"],
	["library", "IMG_1.jpeg", "image/jpeg", "IMG_1.jpg"],
	["document", "IMG_1.heic", undefined, "IMG_1.jpg"],
	["camera", null, undefined, "Photo.jpg"],
])("%s: %s of type %s is converted to %s", async (source, name, mimeType, fileName) => {
	const pickedUri = mockPickedFile(name, mimeType)
	const { uri, image, context } = mockConversion()

	expect(await pickFile(source, OPTIONS)).toEqual({
		uri,
		fileName,
		mimeType: "image/jpeg",
		sizeBytes: 8,
	})
	expect(ImageManipulator.manipulate).toHaveBeenCalledWith(pickedUri)
	expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }))
	expect(context.resize).not.toHaveBeenCalled()
})

test("the limit applies to the size after conversion", async () => {
	mockPickedFile("a.heic", "image/heic", 50)
	mockConversion({ sizeBytes: 10 })
	expect(await pickFile("library", OPTIONS)).toMatchObject({ sizeBytes: 10 })

	mockPickedFile("a.heic", "image/heic", 5)
	mockConversion({ sizeBytes: 11 })
	await expect(pickFile("library", OPTIONS)).rejects.toMatchObject({
		reason: "file_too_large",
		details: { sizeBytes: 11, maxFileBytes: 10 },
	})
})

test.each([
	[16_320, 12_240, { width: 4096 }],
	[6048, 8064, { height: 4096 }],
])(
	"a %i by %i photo is scaled down, and its bitmaps are released",
	async (width, height, expected) => {
		mockPickedFile("a.jpg", "image/jpeg")
		const { image, context } = mockConversion({ width, height })
		await pickFile("library", OPTIONS)

		expect(context.resize).toHaveBeenCalledWith(expected)
		expect(image.release).toHaveBeenCalledTimes(2)
		expect(context.release).toHaveBeenCalledTimes(1)
	},
)

test.each([
	["Diagram.png", "image/png"],
	["Declaração 作业.pdf", "application/pdf"],
	["Essay.doc", "application/msword"],
])("%s is passed on unchanged", async (fileName, mimeType) => {
	const uri = mockPickedFile(fileName, "application/octet-stream")

	expect(await pickFile("document", OPTIONS)).toEqual({ uri, fileName, mimeType, sizeBytes: 5 })
})

test.each(["Slides.pptx", "Corrupt.heic"])("%s is unsupported", async (name) => {
	mockPickedFile(name, "application/octet-stream")
	mockConversion().context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"))

	await expect(pickFile("document", OPTIONS)).rejects.toHaveProperty(
		"reason",
		"unsupported_file_type",
	)
})

test("a denied camera permission opens no camera", async () => {
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

	await expect(pickFile("camera", OPTIONS)).rejects.toHaveProperty("reason", "camera_denied")
	expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})

test("a permission that launchCameraAsync requests itself can be denied", async () => {
	ImagePicker.launchCameraAsync.mockRejectedValue(new Error("User rejected permissions"))

	await expect(pickFile("camera", OPTIONS)).rejects.toHaveProperty("reason", "camera_denied")
})

test.each(["library", "camera", "document"])(
	"a cancelled %s picker yields null",
	async (source) => {
		mockPickerResult({ canceled: true, assets: null })

		expect(await pickFile(source, OPTIONS)).toBeNull()
	},
)
