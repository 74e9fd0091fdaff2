import { Paths } from "expo-file-system"

import { StorageFullError } from "@/services/storage-full-error"

/** Android's text for ENOSPC. A failed write through a file handle omits the code itself. */
const FULL_DISK_MESSAGE = "No space left on device"
/** iOS reports a full disk in localized text, so a failed write is judged by the free space. */
const FULL_DISK_THRESHOLD_BYTES = 20_000_000

/** Returns a StorageFullError if a full disk caused `error`, and otherwise `error` itself. */
export function translateWriteError(error: unknown, destination: string): unknown {
  const availableBytes = Paths.availableDiskSpace ?? Infinity
  if (String(error).includes(FULL_DISK_MESSAGE) || availableBytes < FULL_DISK_THRESHOLD_BYTES) {
    const message = `Writing to destination=${destination} failed with availableBytes=${availableBytes}`
    return new StorageFullError(message, { cause: error })
  }
  return error
}
