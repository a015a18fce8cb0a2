import { callApi, createFileForm, sendRequest } from "@chalkpost/dev/server/scriptedClient"
import { createClassroom, startSuiteServer } from "@chalkpost/dev/testing/classroom"
import {
	createBlueImage,
	createPdfOfSize,
	createPhoto,
	METADATA_MARKER,
} from "@chalkpost/dev/testing/fileFixtures"
import { uploadAttachment } from "@chalkpost/dev/testing/uploads"
import sharp from "sharp"
import { expect, test } from "vitest"

const server = await startSuiteServer()

async function getRightCornerColors(bytes) {
	const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true })
	const pixelIndexes = [info.width - 1, info.width * info.height - 1]
	return pixelIndexes.map((index) => (data[index * info.channels] > 128 ? "red" : "blue"))
}

test.each(["jpeg", "png"])(
	"every variant of a %s photo is upright and has no metadata",
	async (format) => {
		const { owner, group, groupPath } = await createClassroom(server)
		const photo = await createPhoto(format)
		expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, xmp: expect.anything() })
		expect(photo.includes(METADATA_MARKER)).toBe(true)

		const { body: attachment } = await uploadAttachment(owner, group.id, photo, "photo")
		const { avatarUrl } = await callApi(owner, "PUT", "/me/avatar", createFileForm(photo, "photo"))
		const { iconUrl } = await callApi(
			owner,
			"PUT",
			`${groupPath}/icon`,
			createFileForm(photo, "photo"),
		)
		expect(attachment).toMatchObject({ kind: "image", mimeType: `image/${format}` })
		expect(await callApi(owner, "GET", attachment.url)).toHaveLength(attachment.sizeBytes)

		for (const [url, expected] of [
			[attachment.url, { format, width: 40, height: 80 }],
			[attachment.thumbnailUrl, { format: "jpeg", width: 40, height: 80 }],
			[avatarUrl, { format: "jpeg", width: 384, height: 384 }],
			[iconUrl, { format: "jpeg", width: 384, height: 384 }],
		]) {
			const { body, headers } = await sendRequest(owner, "GET", url)
			const metadata = await sharp(body).metadata()
			expect(metadata).toMatchObject(expected)
			expect(headers.get("content-type")).toBe(`image/${expected.format}`)
			expect(
				["orientation", "exif", "xmp", "iptc", "icc", "comments"].filter((key) => metadata[key]),
			).toEqual([])
			expect(body.includes(METADATA_MARKER)).toBe(false)
			expect(await getRightCornerColors(body)).toEqual(["red", "blue"])
		}
	},
)

test("100 megapixels are accepted, and one more row is refused", async () => {
	const { student, group } = await createClassroom(server)
	const image = await createBlueImage(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer()
	const { body } = await uploadAttachment(student, group.id, image)
	const thumbnail = await callApi(student, "GET", body.thumbnailUrl)
	expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 640, height: 640 })

	const heightOffset = image.indexOf("ffc0", 0, "hex") + 5
	image.writeUInt16BE(10_001, heightOffset)
	expect(await uploadAttachment(student, group.id, image)).toMatchObject({
		status: 413,
		body: { error: "file_too_large", maxImagePixels: 100_000_000 },
	})
})

test("an avatar or icon must be an image", async () => {
	const { owner, groupPath } = await createClassroom(server)
	for (const path of ["/me/avatar", `${groupPath}/icon`]) {
		const response = await sendRequest(
			owner,
			"PUT",
			path,
			createFileForm(createPdfOfSize(100), "a.jpg"),
		)
		expect(response.status).toBe(415)
	}
})
