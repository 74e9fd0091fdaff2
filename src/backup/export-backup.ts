import { format } from "date-fns/format"

import { getExportTime } from "@/backup/clock"
import {
  BACKUP_FORMAT,
  type BackupRecords,
  getBase64Length,
  type LocalState,
  MAX_VALUE_LENGTH,
  SCHEMA_VERSION,
  type SectionRecord,
} from "@/backup/format"
import { flattenData } from "@/backup/records"
import type { Task } from "@/backup/task"
import { discardFiles } from "@/files/cleanup"
import { isCompleteJpeg } from "@/files/jpeg"
import { getPhotoPath } from "@/files/photo-files"
import { getTemporaryPath } from "@/files/temporary-files"
import type { FilePath, FileSystem } from "@/services/file-system"
import type { Services } from "@/services/services"
import { StorageFullError } from "@/services/storage-full-error"

const PHOTO_SUFFIX = '"}'

export interface ExportedBackup {
  fileName: string
  path: FilePath
  byteLength: number
  /** Photos that were left out because an import would reject them. */
  skippedPhotoCount: number
}

type WriteText = (text: string) => void

/** Writes a backup into the temporary directory. A failure leaves no file behind. */
export async function exportBackup(
  { fileSystem, getCurrentTime }: Services,
  { data, lastSort }: LocalState,
  task: Task,
): Promise<ExportedBackup> {
  const now = getCurrentTime()
  // With the time, because saving to an Android directory fails if the name is taken.
  const fileName = `${BACKUP_FORMAT}-${format(now, "yyyy-MM-dd-HHmmss")}.json`
  const path = getTemporaryPath(fileName)
  const { photos, ...textSections } = flattenData(data)
  const members = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: getExportTime(now, data.visits).toISOString(),
    settings: { lastSort },
    ...textSections,
  }

  let writtenPhotoCount = 0
  try {
    const byteLength = await writeTextFile(fileSystem, path, async (writeText) => {
      writeText(`${stringifyUnclosed(members)},"photos":[`)
      writtenPhotoCount = await writePhotos(fileSystem, photos, writeText, task)
      writeText("\n]}\n")
    })
    return { fileName, path, byteLength, skippedPhotoCount: photos.length - writtenPhotoCount }
  } catch (error) {
    discardFiles(fileSystem, [path])
    throw error
  }
}

/** Leaves off the closing brace, so that one more member can follow. */
function stringifyUnclosed(members: object): string {
  return JSON.stringify(members).slice(0, -1)
}

/** Returns the number of photos written. */
async function writePhotos(
  fileSystem: FileSystem,
  photos: BackupRecords["photos"],
  writeText: WriteText,
  task: Task,
): Promise<number> {
  let writtenCount = 0
  for (const [index, photo] of photos.entries()) {
    const separator = writtenCount === 0 ? "\n" : ",\n"
    if (await writePhoto(fileSystem, photo, separator, writeText)) {
      writtenCount += 1
    }
    if (task.shouldYield()) {
      await task.yieldControl((index + 1) / photos.length)
    }
  }
  return writtenCount
}

/**
 * Returns false, and writes nothing, if an import would reject the photo. As a separate call, this
 * releases each photo's base64 before the next is read; a loop's frame would keep it alive.
 */
async function writePhoto(
  fileSystem: FileSystem,
  photo: SectionRecord["photos"],
  separator: string,
  writeText: WriteText,
): Promise<boolean> {
  const { id, visitId, order } = photo
  const path = getPhotoPath(photo)
  const byteLength = fileSystem.getByteLength(path) ?? 0
  const prefix = `${stringifyUnclosed({ id, visitId, order, byteLength })},"jpegBase64":"`
  const recordLength = prefix.length + getBase64Length(byteLength) + PHOTO_SUFFIX.length
  if (recordLength > MAX_VALUE_LENGTH || !isCompleteJpeg(fileSystem, path)) {
    return false
  }

  writeText(`${separator}${prefix}`)
  // Base64 needs no escaping, so it is neither stringified nor concatenated.
  writeText(await fileSystem.readBase64(path))
  writeText(PHOTO_SUFFIX)
  return true
}

/** Returns the length of the file in bytes. */
async function writeTextFile(
  fileSystem: FileSystem,
  path: FilePath,
  writeContents: (writeText: WriteText) => Promise<void>,
): Promise<number> {
  const encoder = new TextEncoder()
  const writer = fileSystem.openWriter(path)
  let byteLength = 0
  try {
    await writeContents((text) => {
      const bytes = encoder.encode(text)
      writer.write(bytes)
      byteLength += bytes.length
    })
  } finally {
    writer.close()
  }
  // A write that fills the disk can be partial without throwing.
  if (fileSystem.getByteLength(path) !== byteLength) {
    throw new StorageFullError(`path=${path} is shorter than byteLength=${byteLength}`)
  }
  return byteLength
}
