import { getMaxVisitDate } from "@/backup/clock"
import { DATABASE_RESERVE_BYTES } from "@/backup/decode-photo"
import type { LocalState } from "@/backup/format"
import { assertIntegrity } from "@/backup/integrity"
import { readBackup } from "@/backup/read-backup"
import { createRecordCollector } from "@/backup/record-collector"
import { nestRecords } from "@/backup/records"
import type { Task } from "@/backup/task"
import { type MergePlan, planMerge } from "@/domain/merge"
import type { SiteSort } from "@/domain/site-index"
import type { VisitPhoto } from "@/domain/visit"
import { discardFiles } from "@/files/cleanup"
import { assertFreeSpace } from "@/files/free-space"
import { discardPhotos } from "@/files/photo-files"
import { getTemporaryPath } from "@/files/temporary-files"
import type { PickedDocument } from "@/services/document-picker"
import type { FilePath, FileSystem } from "@/services/file-system"
import type { Services } from "@/services/services"

const DECODED_BYTES_PER_BASE64_BYTE = 3 / 4

/** A valid backup whose photo files are on disk. It must be either committed or discarded. */
export interface StagedBackup extends MergePlan {
  exportedAt: string | undefined
  /** The backup's sort, if it differs from the local one. */
  newSort: SiteSort | undefined
}

/** Reads and validates `document` and plans its merge. A failure leaves no file behind. */
export async function stageBackup(
  services: Services,
  document: PickedDocument,
  local: LocalState,
  task: Task,
): Promise<StagedBackup> {
  const { fileSystem, createId, getCurrentTime } = services
  const path = getTemporaryPath(`import-${createId()}.json`)
  const { records, addRecord } = createRecordCollector(services, local.data.visits)
  let retainedPhotos: VisitPhoto[] = []
  try {
    await cacheDocument(fileSystem, document, path)
    const { exportedAt, settings } = await readBackup(fileSystem, path, addRecord, task)
    assertIntegrity(records, getMaxVisitDate(getCurrentTime(), exportedAt))
    const plan = planMerge(local.data, nestRecords(records))
    retainedPhotos = getStagedPhotos(plan)
    const newSort = settings?.lastSort === local.lastSort ? undefined : settings?.lastSort
    return { ...plan, exportedAt, newSort }
  } finally {
    discardFiles(fileSystem, [path])
    discardPhotos(fileSystem, records.photos, retainedPhotos)
  }
}

export function discardStagedBackup(fileSystem: FileSystem, backup: StagedBackup): void {
  discardPhotos(fileSystem, getStagedPhotos(backup))
}

/** The free space that is enough to import a file of `fileByteLength` onto an empty phone. */
export function estimateImportBytes(fileByteLength: number): number {
  return fileByteLength * (1 + DECODED_BYTES_PER_BASE64_BYTE) + DATABASE_RESERVE_BYTES
}

function getStagedPhotos(plan: MergePlan): VisitPhoto[] {
  return plan.changes.visits.flatMap((visit) => visit.photos)
}

/** Android can close the handle of a content URI in mid-read, so only a cached file is read. */
async function cacheDocument(
  fileSystem: FileSystem,
  document: PickedDocument,
  path: FilePath,
): Promise<void> {
  if (document.isTemporaryCopy) {
    await fileSystem.moveFromUri(document.uri, path)
  } else {
    assertFreeSpace(fileSystem, document.byteLength ?? 0)
    await fileSystem.copyFromUri(document.uri, path)
  }
}
