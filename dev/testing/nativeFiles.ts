import { File, Paths } from "expo-file-system"

export function createCacheFile(path: string, content = "content"): File {
	const file = new File(Paths.cache, path)
	file.create({ intermediates: true, overwrite: true })
	file.write(content)
	return file
}
