import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

const directories: string[] = []

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "clerestory-"))
  directories.push(directory)
  return directory
}

export function deleteTemporaryDirectories() {
  for (const directory of directories.splice(0)) {
    rmSync(directory, { recursive: true, force: true })
  }
}
