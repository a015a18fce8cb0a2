export interface FileMetadata {
	fileName: string
	mimeType: string
	sizeBytes: number
}

export interface LocalFile extends FileMetadata {
	uri: string
}
