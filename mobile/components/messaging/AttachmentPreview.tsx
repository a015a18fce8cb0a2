import type { Attachment, Message } from "@chalkpost/protocol"
import { useNavigation } from "@react-navigation/native"
import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useImageSource } from "../../hooks/useImageSource"
import type { SignedInNavigation } from "../../types/navigation"
import { FileCard } from "../files/FileCard"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"

interface AttachmentPreviewProps {
	message: Message
	attachment: Attachment
	onLongPress: () => void
}

export function AttachmentPreview({
	message,
	attachment,
	onLongPress,
}: AttachmentPreviewProps): ReactNode {
	const navigation = useNavigation<SignedInNavigation>()
	const thumbnailSource = useImageSource(attachment.thumbnailUrl)
	const controlProps = {
		"aria-label": `Open ${attachment.fileName}`,
		onPress: () =>
			navigation.navigate("FileViewer", {
				groupId: message.groupId,
				messageId: message.id,
				attachment,
			}),
		onLongPress,
	}
	if (!thumbnailSource) return <FileCard file={attachment} style={styles.card} {...controlProps} />
	return (
		<Touchable style={[styles.card, styles.thumbnail]} {...controlProps}>
			<Icon name="image-outline" size={32} color="control" />
			<Image
				source={thumbnailSource}
				accessibilityLabel={attachment.fileName}
				style={StyleSheet.absoluteFill}
			/>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	card: { marginVertical: 4 },
	thumbnail: {
		aspectRatio: 4 / 3,
		backgroundColor: theme.colors.canvas,
		borderRadius: theme.radii.button,
		overflow: "hidden",
		justifyContent: "center",
		alignItems: "center",
	},
})
