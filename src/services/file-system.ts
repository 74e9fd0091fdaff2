/** A path inside the app's documents or cache directory. */
export type FilePath = `${"documents" | "cache"}/${string}`

export interface FileReader {
  seek: (offset: number) => void
  /** Returns an empty array at the end of the file. */
  read: (maxByteLength: number) => Uint8Array
  close: () => void
}

interface FileWriter {
  write: (bytes: Uint8Array) => void
  close: () => void
}

/** A write creates missing parent directories, and throws StorageFullError on a full disk. */
export interface FileSystem {
  /** Returns a URI for displaying or sharing the file. It is valid until the app exits. */
  getUri: (path: FilePath) => string
  /** Returns null if the platform cannot tell. */
  getAvailableBytes: () => number | null
  /** Returns null if the file does not exist. */
  getByteLength: (path: FilePath) => number | null
  /** Includes subdirectories. Returns an empty array if the directory does not exist. */
  listFileNames: (directoryPath: FilePath) => string[]
  copyFromUri: (sourceUri: string, path: FilePath) => Promise<void>
  moveFromUri: (sourceUri: string, path: FilePath) => Promise<void>
  /** Does nothing if the file does not exist. */
  deleteFile: (path: FilePath) => void
  readBase64: (path: FilePath) => Promise<string>
  writeBase64: (path: FilePath, base64: string) => void
  openReader: (path: FilePath) => FileReader
  openWriter: (path: FilePath) => FileWriter
}
