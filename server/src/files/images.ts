import { FILE_TYPES, MAX_IMAGE_PIXELS, type FileType } from "@chalkpost/protocol"
import createConcurrencyLimit from "p-limit"
import sharp, { type ResizeOptions } from "sharp"
import { ApiError } from "../errors"

// The cache would keep deleted uploads open and their pixels in memory.
sharp.cache(false)

// Each encoding occupies one of libuv's four threads, which downloads also need.
const runEncoder = createConcurrencyLimit(2)

const RESIZE_OPTIONS = {
	original: {},
	thumbnail: { width: 640, height: 640, fit: "inside", withoutEnlargement: true },
	avatar: { width: 384, height: 384, fit: "cover" },
} satisfies Record<string, ResizeOptions>

function throwDecodingError(): never {
	throw new ApiError("unsupported_file_type", "file is a corrupt or truncated image")
}

export async function assertPixelCount(path: string, maxFileBytes: number): Promise<void> {
	const { width, height } = await sharp(path, { limitInputPixels: false, failOn: "error" })
		.metadata()
		.catch(throwDecodingError)
	if (width * height > MAX_IMAGE_PIXELS) {
		throw new ApiError(
			"file_too_large",
			`file has ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS}`,
			{ maxFileBytes, maxImagePixels: MAX_IMAGE_PIXELS },
		)
	}
}

/** Re-encodes the image at `path` upright and without metadata, which can include a location. */
export function encodeImage(
	path: string,
	size: keyof typeof RESIZE_OPTIONS,
	outputType: FileType,
): Promise<Buffer> {
	const image = sharp(path, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: "error" })
		.autoOrient()
		.resize(RESIZE_OPTIONS[size])
	const encoder =
		outputType === FILE_TYPES.png
			? image.png()
			: image.flatten({ background: "white" }).jpeg({ quality: 85 })
	return runEncoder(() => encoder.toBuffer()).catch(throwDecodingError)
}
