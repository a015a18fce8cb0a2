// Builds the smallest files that exercise type detection and image processing.
import sharp, { type Sharp } from "sharp"

export const WORD_CLSID = "0609020000000000c000000000000046"
export const EXCEL_CLSID = "2008020000000000c000000000000046"

/** Occurs in the EXIF and XMP data of `createPhoto`. */
export const METADATA_MARKER = "12 Acacia Avenue"

/** Returns a PDF header followed by a non-uniform pattern, `sizeBytes` in all. */
export function createPdfOfSize(sizeBytes: number): Buffer<ArrayBuffer> {
	return Buffer.alloc(sizeBytes, "%PDF-1.7\n0123456789")
}

/** Returns the header and root directory entry of a Compound File Binary (.doc, .xls) file. */
export function createCompoundFile(clsid: string, sectorShift = 9): Buffer<ArrayBuffer> {
	const sectorBytes = 2 ** sectorShift
	const bytes = Buffer.alloc(3 * sectorBytes)
	bytes.write("d0cf11e0a1b11ae1", "hex")
	bytes.writeUInt16LE(sectorShift, 30)
	bytes.writeUInt32LE(1, 48)
	bytes.write("Root Entry", 2 * sectorBytes, "utf16le")
	bytes.write(clsid, 2 * sectorBytes + 80, "hex")
	return bytes
}

export function createHeicHeader(): Buffer<ArrayBuffer> {
	return Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic".padEnd(512, "\0"), "latin1")
}

export function createBlueImage(width: number, height: number): Sharp {
	const create = { width, height, channels: 3, background: "blue" } as const
	return sharp({ create, limitInputPixels: false })
}

/**
 * Returns an image with a location, stored as 80×40 with a red left half. Its EXIF orientation
 * displays it as 40×80 with a red top half.
 */
export function createPhoto(format: "jpeg" | "png" = "jpeg"): Promise<Buffer> {
	return createBlueImage(40, 40)
		.extend({ left: 40, background: "red" })
		.withMetadata({ orientation: 6 })
		.withExifMerge({
			IFD0: { ImageDescription: METADATA_MARKER },
			IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" },
		})
		.withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${METADATA_MARKER}</x:xmpmeta>`)
		.toFormat(format)
		.toBuffer()
}
