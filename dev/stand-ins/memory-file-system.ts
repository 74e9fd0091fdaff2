import type { FilePath, FileReader, FileSystem } from "@/services/file-system"

export type FileBytes = Uint8Array<ArrayBuffer>

function createReader(bytes: FileBytes): FileReader {
  let offset = 0
  return {
    seek: (newOffset) => {
      offset = newOffset
    },
    read: (maxByteLength) => {
      const chunk = bytes.subarray(offset, offset + maxByteLength)
      offset += chunk.length
      return chunk
    },
    close: () => undefined,
  }
}

function concatenateChunks(chunks: Uint8Array[]): FileBytes {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** Keeps files in `files` and serves them as blob URLs. `onChange` receives null for a deletion. */
export function createMemoryFileSystem(
  files = new Map<string, FileBytes>(),
  onChange?: (path: FilePath, bytes: FileBytes | null) => void,
): FileSystem {
  const uris = new Map<FilePath, string>()

  function readFile(path: FilePath): FileBytes {
    const bytes = files.get(path)
    if (!bytes) {
      throw new Error(`path=${path} does not exist`)
    }
    return bytes
  }

  function writeFile(path: FilePath, bytes: FileBytes): void {
    files.set(path, bytes)
    uris.delete(path)
    onChange?.(path, bytes)
  }

  async function copyFromUri(sourceUri: string, path: FilePath): Promise<void> {
    writeFile(path, await (await fetch(sourceUri)).bytes())
  }

  function createUri(path: FilePath): string {
    const blob = new Blob([files.get(path) ?? ""])
    const uri = `${URL.createObjectURL(blob)}#${path.split("/").at(-1)}`
    uris.set(path, uri)
    return uri
  }

  return {
    getUri: (path) => uris.get(path) ?? createUri(path),
    getAvailableBytes: () => null,
    getByteLength: (path) => files.get(path)?.length ?? null,
    listFileNames: (directoryPath) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    copyFromUri,
    moveFromUri: copyFromUri,
    deleteFile: (path) => {
      if (files.delete(path)) {
        onChange?.(path, null)
      }
    },
    readBase64: async (path) => readFile(path).toBase64(),
    writeBase64: (path, base64) => writeFile(path, Uint8Array.fromBase64(base64)),
    openReader: (path) => createReader(readFile(path)),
    openWriter: (path) => {
      const chunks: Uint8Array[] = []
      return {
        write: (bytes) => chunks.push(bytes),
        close: () => writeFile(path, concatenateChunks(chunks)),
      }
    },
  }
}
