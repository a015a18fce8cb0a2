import { FILE_TYPES } from "@chalkpost/protocol"
import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { FILE_KIND_LABELS, formatFileSize } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useImageSource } from "../../hooks/useImageSource"
import type { FileMetadata } from "../../types/files"
import { Icon } from "../ui/Icon"
import { Row, type RowProps } from "../ui/Row"

interface FileCardProps extends Omit<RowProps, "title"> {
	/** An image with a `uri` is previewed. */
	file: FileMetadata & { uri?: string }
}

export function FileCard({ file, style, ...props }: FileCardProps): ReactNode {
	const kind =
		Object.values(FILE_TYPES).find(({ mimeType }) => mimeType === file.mimeType)?.kind ?? "other"
	const previewSource = useImageSource(kind === "image" ? file.uri : null)
	return (
		<Row
			title={file.fileName}
			maxTitleLines={3}
			subtitle={`${FILE_KIND_LABELS[kind]} · ${formatFileSize(file.sizeBytes)}`}
			leading={
				<View aria-hidden style={styles.icon}>
					<Icon name={kind === "image" ? "image" : "document-text"} />
					{previewSource && <Image source={previewSource} style={StyleSheet.absoluteFill} />}
				</View>
			}
			style={[styles.card, style]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	card: {
		paddingHorizontal: theme.spacing.xs,
		paddingVertical: theme.spacing.xs,
		borderWidth: 1,
		borderColor: theme.colors.border,
		borderRadius: theme.radii.button,
		backgroundColor: theme.colors.surface,
	},
	icon: {
		width: 44,
		height: 44,
		overflow: "hidden",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.spacing.xs,
		backgroundColor: theme.colors.canvas,
	},
})
