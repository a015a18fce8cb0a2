import { useEffect, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { FileCard } from "../../components/files/FileCard"
import { ZoomableImage } from "../../components/files/ZoomableImage"
import { AppText } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Header } from "../../components/ui/Header"
import { Notice } from "../../components/ui/Notice"
import { ProgressBar } from "../../components/ui/ProgressBar"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { getFailureText } from "../../helpers/failureText"
import { formatFileSize } from "../../helpers/formatting"
import { theme } from "../../helpers/theme"
import { useApp } from "../../hooks/useApp"
import { useDownload } from "../../hooks/useDownload"
import { useSession } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import { showToast } from "../../stores/overlays"
import type { LocalFile } from "../../types/files"
import type { GroupScreenProps } from "../../types/navigation"

export function FileViewerScreen({ route, navigation }: GroupScreenProps<"FileViewer">): ReactNode {
	const { groupId, messageId, attachment } = route.params
	const { sharing, PdfView } = useApp().dependencies
	const [download, retryDownload] = useDownload(groupId, messageId, attachment)
	const [hasRenderError, setHasRenderError] = useState(false)
	const fileExport = useSubmission()
	const file = download.status === "complete" ? download.file : null

	const { groups } = useSession()
	const isDeleted = useStore(groups.store, () => groups.isMessageDeleted(groupId, messageId))
	useEffect(() => {
		if (!isDeleted) return
		navigation.goBack()
		showToast({ text: "This file was deleted" })
	}, [isDeleted, navigation])

	async function saveFile(localFile: LocalFile): Promise<void> {
		if ((await sharing.saveFile(localFile)) === "saved") showToast({ text: "Saved" })
	}

	function renderContent(): ReactNode {
		if (file && !hasRenderError) {
			const viewProps = { uri: file.uri, onError: () => setHasRenderError(true) }
			if (attachment.kind === "image")
				return <ZoomableImage label={attachment.fileName} {...viewProps} />
			if (attachment.kind === "pdf") return <PdfView {...viewProps} />
		}
		return (
			<ScrollContent centered>
				<Card>
					<FileCard file={attachment} maxTitleLines={undefined} />
					{download.status === "downloading" && (
						<ProgressBar label="Downloading" fraction={download.fraction} />
					)}
					{download.status === "failed" && (
						<Notice
							text={`Download failed. ${getFailureText(download.failure)}`}
							onRetry={retryDownload}
						/>
					)}
					{hasRenderError && (
						<Notice text="This file can’t be shown here. It may be damaged or need a password." />
					)}
					{file && (
						<AppText centered size="small" color="secondaryText">
							Open it in another app, or download a copy.
						</AppText>
					)}
				</Card>
			</ScrollContent>
		)
	}

	return (
		<Screen
			bottomInsetColor="surface"
			header={
				<Header title={attachment.fileName} subtitle={formatFileSize(attachment.sizeBytes)} />
			}
			footer={
				<>
					{fileExport.failure && <Notice text={getFailureText(fileExport.failure)} />}
					<View style={styles.buttons}>
						<Button
							variant="tinted"
							icon="download-outline"
							label="Download"
							disabled={!file}
							style={styles.button}
							onPress={() => file && fileExport.submit(() => saveFile(file))}
						/>
						<Button
							icon="open-outline"
							label="Open In"
							disabled={!file}
							style={styles.button}
							onPress={() => file && fileExport.submit(() => sharing.openFile(file))}
						/>
					</View>
				</>
			}
		>
			{renderContent()}
		</Screen>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: theme.spacing.xs, marginTop: 4 },
	button: { flex: 1 },
})
