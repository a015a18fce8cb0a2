// Builds valid files in memory, for the seed, tests and benchmarks.
import { FILE_TYPES } from "@chalkpost/protocol"
import { strToU8, zipSync } from "fflate"
import { PDFDocument } from "pdf-lib"

/** Returns a one-page PDF of `lines`, enlarged by an unused stream of `paddingBytes`. */
export async function createPdf(lines: string[], paddingBytes = 0): Promise<Buffer<ArrayBuffer>> {
	const document = await PDFDocument.create()
	const page = document.addPage()
	lines.forEach((line, index) => {
		page.drawText(line, { x: 60, y: page.getHeight() - 90 - index * 40, size: index ? 18 : 32 })
	})
	document.context.register(document.context.stream(new Uint8Array(paddingBytes)))
	return Buffer.from(await document.save())
}

/** Returns a one-paragraph .docx whose archive starts with `leadingEntries`. */
export function createDocx(leadingEntries: Record<string, Uint8Array> = {}): Buffer<ArrayBuffer> {
	const namespace = "http://schemas.openxmlformats.org"
	const entries = {
		...leadingEntries,
		"[Content_Types].xml": strToU8(
			`<Types xmlns="${namespace}/package/2006/content-types">
				<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
				<Override PartName="/word/document.xml" ContentType="${FILE_TYPES.docx.mimeType}.main+xml"/>
			</Types>`,
		),
		"_rels/.rels": strToU8(
			`<Relationships xmlns="${namespace}/package/2006/relationships">
				<Relationship Id="r1" Target="word/document.xml"
					Type="${namespace}/officeDocument/2006/relationships/officeDocument"/>
			</Relationships>`,
		),
		"word/document.xml": strToU8(
			`<document xmlns="${namespace}/wordprocessingml/2006/main">
				<body><p><r><t>Aim, method, results, conclusion</t></r></p></body>
			</document>`,
		),
	}
	return Buffer.from(zipSync(entries))
}
