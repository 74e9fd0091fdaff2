import { Directory, File, FileMode, Paths } from "expo-file-system"

import type { FilePath, FileSystem } from "@/services/file-system"
import { translateWriteError } from "@/services/native/write-error"

// Both end with a slash.
const DOCUMENTS_URI = Paths.document.uri
const CACHE_URI = Paths.cache.uri

// Every photo calls this as it renders, and Paths.join would parse the URL in JavaScript each time.
function getUri(path: FilePath): string {
  const [rootName, ...segments] = path.split("/")
  const rootUri = rootName === "documents" ? DOCUMENTS_URI : CACHE_URI
  return rootUri + segments.map(encodeURIComponent).join("/")
}

function prepareDestination(path: FilePath): File {
  const file = new File(getUri(path))
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

function runWrite<Result>(path: FilePath, write: () => Result): Result {
  try {
    return write()
  } catch (error) {
    throw translateWriteError(error, path)
  }
}

async function transferFile(
  method: "copy" | "move",
  sourceUri: string,
  path: FilePath,
): Promise<void> {
  try {
    await new File(sourceUri)[method](prepareDestination(path), { overwrite: true })
  } catch (error) {
    throw translateWriteError(error, path)
  }
}

export const fileSystem: FileSystem = {
  getUri,

  getAvailableBytes: () => Paths.availableDiskSpace ?? null,

  getByteLength: (path) => {
    const file = new File(getUri(path))
    return file.exists ? file.size : null
  },

  // Directory.list() parses two URLs for each name, which takes seconds for thousands of photos.
  listFileNames: (directoryPath) => new Directory(getUri(directoryPath)).info().files ?? [],

  copyFromUri: (sourceUri, path) => transferFile("copy", sourceUri, path),

  moveFromUri: (sourceUri, path) => transferFile("move", sourceUri, path),

  deleteFile: (path) => {
    const file = new File(getUri(path))
    if (file.exists) {
      file.delete()
    }
  },

  readBase64: (path) => new File(getUri(path)).base64(),

  writeBase64: (path, base64) =>
    runWrite(path, () => prepareDestination(path).write(base64, { encoding: "base64" })),

  openReader: (path) => {
    const handle = new File(getUri(path)).open(FileMode.ReadOnly)
    return {
      seek: (offset) => {
        handle.offset = offset
      },
      read: (maxByteLength) => handle.readBytes(maxByteLength),
      close: () => handle.close(),
    }
  },

  // A handle, because appending with File.write raises an uncatchable exception on a full iOS disk.
  openWriter: (path) => {
    const handle = runWrite(path, () => {
      const file = prepareDestination(path)
      file.create({ overwrite: true })
      return file.open(FileMode.WriteOnly)
    })
    return {
      write: (bytes) => runWrite(path, () => handle.writeBytes(bytes)),
      close: () => handle.close(),
    }
  },
}
