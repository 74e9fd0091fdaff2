import { decodePhoto } from "@/backup/decode-photo"
import type { BackupRecords, Section, SectionRecord } from "@/backup/format"
import { parseRecord } from "@/backup/parse-record"
import { getRecordName } from "@/backup/record-names"
import { createEmptyRecords } from "@/backup/records"
import { BackupRejectedError } from "@/backup/rejection"
import { photoSchema, RECORD_SCHEMAS, type TextSection } from "@/backup/schemas"
import { indexById } from "@/domain/collections"
import { isNewer } from "@/domain/merge"
import type { Visit } from "@/domain/visit"
import { createPhotoFileUri, discardPhotos, getPhotoPath } from "@/files/photo-files"
import type { Services } from "@/services/services"

export interface RecordCollector {
  /** `records.photos` lists every file that may have been written, also after a failure. */
  records: BackupRecords
  addRecord: (section: Section, value: unknown) => void
}

/**
 * Validates records as they are read. A photo goes straight to its final path, so that the commit
 * has no file to copy or move. Until a row refers to it, it is an orphan that a launch deletes.
 */
export function createRecordCollector(
  { fileSystem, createId }: Services,
  localVisits: Visit[],
): RecordCollector {
  const records = createEmptyRecords()
  const localVisitsById = indexById(localVisits)
  const unchangedVisitIds = new Set<string>()

  function addTextRecord<Name extends TextSection>(
    section: Name,
    value: unknown,
    getName: () => string,
  ): SectionRecord[Name] {
    const record = parseRecord(RECORD_SCHEMAS[section], value, getName)
    records[section].push(record)
    return record
  }

  function addVisit(value: unknown, getName: () => string): void {
    const visit = addTextRecord("visits", value, getName)
    const localVisit = localVisitsById.get(visit.id)
    if (localVisit && !isNewer(visit, localVisit)) {
      unchangedVisitIds.add(visit.id)
    }
  }

  function addPhoto(value: unknown, getName: () => string): void {
    const record = parseRecord(photoSchema, value, getName)
    const { id, visitId, order } = record
    const photo = { id, visitId, order, fileUri: createPhotoFileUri(createId()) }
    records.photos.push(photo)

    if (!decodePhoto(fileSystem, record, getPhotoPath(photo))) {
      const explanation = "“jpegBase64” isn’t a whole JPEG of the size that “byteLength” gives."
      throw new BackupRejectedError("corrupt-photo", { location: getName(), explanation })
    }
    // At once, so that photos that the phone already has never take up space a second time.
    if (unchangedVisitIds.has(visitId)) {
      discardPhotos(fileSystem, [photo])
    }
  }

  function addRecord(section: Section, value: unknown): void {
    const index = records[section].length
    const getName = (): string => getRecordName(section, index, value, records)
    if (section === "photos") {
      addPhoto(value, getName)
    } else if (section === "visits") {
      addVisit(value, getName)
    } else {
      addTextRecord(section, value, getName)
    }
  }

  return { records, addRecord }
}
