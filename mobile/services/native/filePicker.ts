import { FILE_TYPES, normalizeFileName, splitFileName, type FileType } from "@chalkpost/protocol"
import { getDocumentAsync } from "expo-document-picker"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker"
import { ClientError } from "../../helpers/clientError"
import type { LocalFile } from "../../types/files"
import type { LocalFiles } from "../adapters"

const JPEG_QUALITY = 0.85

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

async function launchPicker(source: FileSource): Promise<PickedAsset | undefined> {
	// Every type can be selected, so that an unsupported one gets an explanation.
	if (source === "document") return (await getDocumentAsync({ base64: false })).assets?.[0]
	if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
		throw new ClientError("camera_denied", "The camera permission is denied")
	}
	const launchImagePicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync
	const asset = (await launchImagePicker({ mediaTypes: ["images"] })).assets?.[0]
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
	try {
		const image = await ImageManipulator.manipulate(uri).renderAsync()
		const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
		return { uri: result.uri, name: splitFileName(name).stem }
	} catch (error) {
		throw new ClientError("unsupported_file_type", `Decoding the image failed: ${String(error)}`)
	}
}

/** Resolves to a file that is ready to upload, or to null if the user cancels. */
export async function pickFile(
	source: FileSource,
	{ localFiles, maxFileBytes }: PickOptions,
): Promise<LocalFile | null> {
	const asset = await launchPicker(source)
	if (!asset) return null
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
