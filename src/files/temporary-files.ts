import { cleanDirectory } from "@/files/cleanup"
import type { FilePath, FileSystem } from "@/services/file-system"

const TEMPORARY_DIRECTORY: FilePath = "cache/temporary"

/** Returns a path for a file that lasts until the next launch at most. */
export function getTemporaryPath(fileName: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${fileName}`
}

/** Runs at launch, because another app may still read a shared file after the share sheet closes. */
export function deleteTemporaryFiles(fileSystem: FileSystem): void {
  cleanDirectory(fileSystem, TEMPORARY_DIRECTORY)
}
