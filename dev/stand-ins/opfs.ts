import type { FileBytes } from "@dev/stand-ins/memory-file-system"

interface OpfsDirectory {
  initialFiles: Map<string, FileBytes>
  /** Deletes the file if `bytes` is null. Writes complete in call order. */
  writeFile: (path: string, bytes: FileBytes | null) => Promise<void>
}

/** Opens a flat directory in the browser's origin private file system. */
export async function openOpfsDirectory(directoryName: string): Promise<OpfsDirectory> {
  const root = await navigator.storage.getDirectory()
  const directory = await root.getDirectoryHandle(directoryName, { create: true })

  const initialFiles = new Map<string, FileBytes>()
  for await (const fileName of directory.keys()) {
    const file = await (await directory.getFileHandle(fileName)).getFile()
    initialFiles.set(decodeURIComponent(fileName), new Uint8Array(await file.arrayBuffer()))
  }

  async function writeFile(path: string, bytes: FileBytes | null): Promise<void> {
    const fileName = encodeURIComponent(path)
    if (!bytes) {
      await directory.removeEntry(fileName)
      return
    }
    const handle = await directory.getFileHandle(fileName, { create: true })
    const stream = await handle.createWritable()
    await stream.write(bytes)
    await stream.close()
  }

  return {
    initialFiles,
    writeFile: (path, bytes) =>
      navigator.locks.request(directoryName, () => writeFile(path, bytes)),
  }
}
