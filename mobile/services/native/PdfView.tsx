import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import Pdf from "react-native-pdf"
import { theme } from "../../helpers/theme"
import type { PdfViewProps } from "../adapters"

export function PdfView({ uri, onError }: PdfViewProps): ReactNode {
	return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />
}

const styles = StyleSheet.create({
	pdf: { flex: 1, backgroundColor: theme.colors.canvas },
})
