import fs from "node:fs"
import nodePath from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import type { FilePath, FileReader, FileSystem } from "@/services/file-system"

function openReader(absolutePath: string): FileReader {
  const descriptor = fs.openSync(absolutePath, "r")
  let offset = 0
  return {
    seek: (newOffset) => {
      offset = newOffset
    },
    read: (maxByteLength) => {
      const buffer = new Uint8Array(maxByteLength)
      const byteLength = fs.readSync(descriptor, buffer, 0, maxByteLength, offset)
      offset += byteLength
      return buffer.subarray(0, byteLength)
    },
    close: () => fs.closeSync(descriptor),
  }
}

/** Real files, in `rootDirectory`/documents and `rootDirectory`/cache. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function resolvePath(path: FilePath) {
    return nodePath.join(rootDirectory, path)
  }

  function prepareDestination(path: FilePath) {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true })
    return resolvePath(path)
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getAvailableBytes: () => 100e9,
    getByteLength: (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    listFileNames: (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    copyFromUri: async (uri, path) => fs.copyFileSync(fileURLToPath(uri), prepareDestination(path)),
    moveFromUri: async (uri, path) => fs.renameSync(fileURLToPath(uri), prepareDestination(path)),
    deleteFile: (path) => fs.rmSync(resolvePath(path), { force: true }),
    readBase64: async (path) => fs.readFileSync(resolvePath(path), "base64"),
    writeBase64: (path, base64) => fs.writeFileSync(prepareDestination(path), base64, "base64"),
    openReader: (path) => openReader(resolvePath(path)),
    openWriter: (path) => {
      const descriptor = fs.openSync(prepareDestination(path), "w")
      return {
        write: (bytes) => fs.writeFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      }
    },
  }
}
