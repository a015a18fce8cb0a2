import type { PdfViewProps } from "@chalkpost/mobile/services/adapters"
import { useEffect, useState, type ReactNode } from "react"
import { createTypedUrl } from "./localFiles"

/** Uses the browser's own PDF viewer, which displays its own errors. */
export function PdfView({ uri }: PdfViewProps): ReactNode {
	const [pdfUrl, setPdfUrl] = useState<string>()
	useEffect(() => void createTypedUrl(uri, "application/pdf").then(setPdfUrl), [uri])
	return (
		pdfUrl && (
			<iframe title="PDF" src={`${pdfUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
		)
	)
}
