import {
  BACKUP_FORMAT,
  MAX_NESTING_DEPTH,
  MAX_RECORD_COUNT,
  MAX_VALUE_LENGTH,
} from "@/backup/format"
import { BackupRejectedError, type RejectionReason } from "@/backup/rejection"
import { estimateImportBytes } from "@/backup/stage-backup"
import { formatFileSize } from "@/domain/file-size"
import { formatInteger } from "@/domain/text"
import { StorageFullError } from "@/services/storage-full-error"

interface FailureMessage {
  title: string
  message: string
}

const FILE_NAME_ADVICE = `A backup’s name starts with “${BACKUP_FORMAT}”.`
const REPAIR_ADVICE = "Export a new backup, or correct the entry below in the file."
const EXPORT_ADVICE = "Export a new backup and import that one."

const REJECTION_MESSAGES: Record<RejectionReason, FailureMessage> = {
  "not-json": {
    title: "This file can’t be read",
    message: `It’s damaged, or it’s another kind of file. ${FILE_NAME_ADVICE}`,
  },
  truncated: {
    title: "This file is incomplete",
    message: "Its download or copy probably didn’t finish. Get the file again, then retry.",
  },
  "other-format": {
    title: "This isn’t a Clerestory backup",
    message: `It may belong to another app. ${FILE_NAME_ADVICE}`,
  },
  "newer-version": {
    title: "Update Clerestory first",
    message: "This backup was made by a newer version. Update the app, then import it again.",
  },
  "value-too-large": {
    title: "Part of this file is too large",
    message: `One photo or entry takes more than ${formatFileSize(MAX_VALUE_LENGTH)}. ${EXPORT_ADVICE}`,
  },
  "nesting-too-deep": {
    title: "This file is nested too deeply",
    message: `It has more than ${MAX_NESTING_DEPTH} levels. ${EXPORT_ADVICE}`,
  },
  "too-many-records": {
    title: "This file has too many entries",
    message: `A backup can hold up to ${formatInteger(MAX_RECORD_COUNT)}. ${EXPORT_ADVICE}`,
  },
  "invalid-value": { title: "This backup has a mistake", message: REPAIR_ADVICE },
  duplicate: { title: "This backup repeats an entry", message: REPAIR_ADVICE },
  "built-in-id": { title: "A site clashes with the guide", message: REPAIR_ADVICE },
  "dangling-reference": { title: "Part of this backup is missing", message: REPAIR_ADVICE },
  "corrupt-photo": {
    title: "A photo is damaged",
    message: "Export a new backup, or remove the photo below from the file.",
  },
}

/** `requiredBytes` is 0 if it is not known. */
function describeFullStorage(requiredBytes: number): FailureMessage {
  const amount = requiredBytes > 0 ? `about ${formatFileSize(requiredBytes)} of` : "more"
  return {
    title: "Not enough space",
    message: `This backup needs ${amount} free space. Free some up, then try again.`,
  }
}

export function describeExportFailure(error: unknown, requiredBytes: number): FailureMessage {
  if (error instanceof StorageFullError) {
    return describeFullStorage(requiredBytes)
  }
  return {
    title: "The backup wasn’t created",
    message: "Something went wrong, but your journal is safe. Please try again.",
  }
}

export function describeImportFailure(
  error: unknown,
  fileByteLength: number | null,
): FailureMessage {
  if (error instanceof BackupRejectedError) {
    return REJECTION_MESSAGES[error.reason]
  }
  if (error instanceof StorageFullError) {
    return describeFullStorage(fileByteLength === null ? 0 : estimateImportBytes(fileByteLength))
  }
  return {
    title: "The import didn’t finish",
    message: "If the file is in a cloud drive, download it to this phone first. Then try again.",
  }
}
