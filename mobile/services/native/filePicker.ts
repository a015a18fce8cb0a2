import { FILE_TYPES, normalizeFileName, splitFileName, type FileType } from "@chalkpost/protocol"
import { getDocumentAsync } from "expo-document-picker"
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator"
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	type ImagePickerOptions,
	type ImagePickerResult,
} from "expo-image-picker"
import { ClientError } from "../../helpers/clientError"
import type { LocalFile } from "../../types/files"
import type { LocalFiles } from "../adapters"

const IMAGE_PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"] }
const JPEG_QUALITY = 0.85
/** Keeps a 12-megapixel photo whole. A 50-megapixel one would exceed a student's file limit. */
const MAX_JPEG_EDGE_PIXELS = 4_096

export type FileSource = "library" | "camera" | "document"

export interface PickOptions {
	localFiles: Pick<LocalFiles, "getFileSize">
	maxFileBytes: number
}

interface PickedAsset {
	uri: string
	name: string
	mimeType?: string
}

async function launchCamera(): Promise<ImagePickerResult> {
	const denial = new ClientError("camera_denied", "The camera permission is denied")
	if (!(await requestCameraPermissionsAsync()).granted) throw denial
	// On Android 9 and earlier, this call also requests the storage permission.
	return launchCameraAsync(IMAGE_PICKER_OPTIONS).catch((error: unknown) => {
		throw /rejected permissions/i.test(String(error)) ? denial : error
	})
}

async function launchPicker(source: FileSource): Promise<PickedAsset | undefined> {
	// Every type can be selected, so that an unsupported one gets an explanation.
	if (source === "document") return (await getDocumentAsync({ base64: false })).assets?.[0]
	const result =
		source === "camera" ? await launchCamera() : await launchImageLibraryAsync(IMAGE_PICKER_OPTIONS)
	const asset = result.assets?.[0]
	return (
		asset && {
			uri: asset.uri,
			name: asset.fileName ?? "Photo",
			mimeType: asset.mimeType ?? "image/*",
		}
	)
}

/** A pre-upload guess; the server decides from the bytes. Every image but a PNG becomes a JPEG. */
function selectFileType({ name, mimeType }: PickedAsset): FileType {
	const extension = splitFileName(name).extension.toLowerCase()
	const fileType = Object.values<FileType>(FILE_TYPES).find(
		(type) => type.mimeType === mimeType || type.extensions.includes(extension),
	)
	if (fileType) return fileType
	if (mimeType?.startsWith("image/") || /^hei[cf]$/.test(extension)) return FILE_TYPES.jpg
	throw new ClientError(
		"unsupported_file_type",
		`Extension "${extension}" with type ${mimeType} is unsupported`,
	)
}

async function convertToJpeg({ uri, name }: PickedAsset): Promise<PickedAsset> {
	const context = ImageManipulator.manipulate(uri)
	let image: ImageRef | undefined
	try {
		image = await context.renderAsync()
		const longerEdge = image.width >= image.height ? "width" : "height"
		if (image[longerEdge] > MAX_JPEG_EDGE_PIXELS) {
			image.release()
			image = await context.resize({ [longerEdge]: MAX_JPEG_EDGE_PIXELS }).renderAsync()
		}
		const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
		return { uri: result.uri, name: splitFileName(name).stem }
	} catch (error) {
		throw new ClientError("unsupported_file_type", `Decoding the image failed: ${String(error)}`)
	} finally {
		// A bitmap takes 4 bytes per pixel, and would otherwise live until a garbage collection.
		image?.release()
		context.release()
	}
}

async function prepareUpload(
	asset: PickedAsset,
	{ localFiles, maxFileBytes }: PickOptions,
): Promise<LocalFile> {
	const fileType = selectFileType(asset)
	// Android returns HEIC under a .jpeg name, so apparent JPEGs are converted too.
	const { uri, name } = fileType === FILE_TYPES.jpg ? await convertToJpeg(asset) : asset
	const sizeBytes = await localFiles.getFileSize(uri)
	if (sizeBytes > maxFileBytes) {
		throw new ClientError(
			"file_too_large",
			`sizeBytes ${sizeBytes} exceeds maxFileBytes ${maxFileBytes}`,
			{ sizeBytes, maxFileBytes },
		)
	}
	return {
		uri,
		sizeBytes,
		fileName: normalizeFileName(name, fileType),
		mimeType: fileType.mimeType,
	}
}

/** Resolves to a file that is ready to upload, or to null if the user cancels. */
export async function pickFile(
	source: FileSource,
	options: PickOptions,
): Promise<LocalFile | null> {
	const asset = await launchPicker(source)
	return asset ? prepareUpload(asset, options) : null
}
