import { MAX_RECORD_COUNT, MAX_VALUE_LENGTH } from "@/backup/format"
import { createHeaderCollector } from "@/backup/header-collector"
import type { RecordCollector } from "@/backup/record-collector"
import { isSection } from "@/backup/record-names"
import { readRecords } from "@/backup/record-reader"
import { BackupRejectedError } from "@/backup/rejection"
import type { BackupHeader } from "@/backup/schemas"
import type { Task } from "@/backup/task"
import { decodeChunks } from "@/backup/text-chunks"
import type { FilePath, FileSystem } from "@/services/file-system"

const CHUNK_BYTE_LENGTH = 64 * 1024

/** Streams the file's records into `addRecord`, and returns its header. */
export async function readBackup(
  fileSystem: FileSystem,
  path: FilePath,
  addRecord: RecordCollector["addRecord"],
  task: Task,
): Promise<BackupHeader> {
  const header = createHeaderCollector()
  const fileByteLength = fileSystem.getByteLength(path) ?? 0
  const reader = fileSystem.openReader(path)
  let offset = 0
  let recordCount = 0
  // Held back until the format and version are known, since either would be the real cause.
  let recordError: unknown

  function readBytes(): Uint8Array {
    // Another app's large JSON file is not worth reading to its end.
    if (offset >= MAX_VALUE_LENGTH && !header.resemblesBackup()) {
      throw new BackupRejectedError("other-format")
    }
    const bytes = reader.read(CHUNK_BYTE_LENGTH)
    offset += bytes.length
    return bytes
  }

  function addElement(key: string, value: unknown): void {
    recordCount += 1
    if (recordCount > MAX_RECORD_COUNT) {
      throw new BackupRejectedError(header.resemblesBackup() ? "too-many-records" : "other-format")
    }
    if (recordError === undefined && isSection(key)) {
      try {
        addRecord(key, value)
      } catch (error) {
        recordError = error
      }
    }
  }

  try {
    for (const { key, index, value } of readRecords(decodeChunks(readBytes))) {
      if (index === undefined) {
        header.addMember(key, value)
      } else {
        addElement(key, value)
      }
      if (recordError !== undefined && header.hasFormatAndVersion()) {
        throw recordError
      }
      if (task.shouldYield()) {
        await task.yieldControl(offset / fileByteLength)
      }
    }
    return header.parseHeader()
  } finally {
    reader.close()
  }
}
