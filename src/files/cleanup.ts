import type { FilePath, FileSystem } from "@/services/file-system"

/** Deletes files that are no longer needed. Never throws: the next launch retries a failure. */
export function discardFiles(fileSystem: FileSystem, paths: FilePath[]): void {
  for (const path of paths) {
    try {
      fileSystem.deleteFile(path)
    } catch {
      // The operation that made this file obsolete has succeeded, and must not be reported as failed.
    }
  }
}

/** Discards the files in `directoryPath` that are not in `retainedPaths`. Never throws. */
export function cleanDirectory(
  fileSystem: FileSystem,
  directoryPath: FilePath,
  retainedPaths: ReadonlySet<FilePath> = new Set(),
): void {
  try {
    const obsoletePaths = fileSystem
      .listFileNames(directoryPath)
      .map((fileName): FilePath => `${directoryPath}/${fileName}`)
      .filter((path) => !retainedPaths.has(path))
    discardFiles(fileSystem, obsoletePaths)
  } catch {
    // An unreadable directory only wastes space, and must not prevent the launch.
  }
}
