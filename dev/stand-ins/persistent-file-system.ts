import type { FileSystem } from "@/services/file-system"
import { createMemoryFileSystem } from "@dev/stand-ins/memory-file-system"
import { openOpfsDirectory } from "@dev/stand-ins/opfs"

export async function loadPersistentFileSystem(): Promise<FileSystem> {
  const { initialFiles, writeFile } = await openOpfsDirectory("files")
  return createMemoryFileSystem(initialFiles, (path, bytes) => void writeFile(path, bytes))
}
