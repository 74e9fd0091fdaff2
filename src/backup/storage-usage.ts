import { getBase64Length } from "@/backup/format"
import { flattenData } from "@/backup/records"
import type { Task } from "@/backup/task"
import type { SavedData } from "@/domain/merge"
import { getPhotoPath } from "@/files/photo-files"
import type { FileSystem } from "@/services/file-system"

export interface StorageUsage {
  photoBytes: number
  /** The size of the records as JSON, which is close to their size in the database. */
  recordBytes: number
}

/** A task, because every photo's size is a blocking native call. */
export async function measureStorageUsage(
  fileSystem: FileSystem,
  data: SavedData,
  task: Task,
): Promise<StorageUsage> {
  const records = flattenData(data)
  let photoBytes = 0
  for (const [index, photo] of records.photos.entries()) {
    photoBytes += fileSystem.getByteLength(getPhotoPath(photo)) ?? 0
    if (task.shouldYield()) {
      await task.yieldControl(index / records.photos.length)
    }
  }
  return { photoBytes, recordBytes: new TextEncoder().encode(JSON.stringify(records)).length }
}

export function estimateExportBytes({ photoBytes, recordBytes }: StorageUsage): number {
  return getBase64Length(photoBytes) + recordBytes
}
