import { getBase64Length, type PhotoRecord } from "@/backup/format"
import { assertFreeSpace } from "@/files/free-space"
import { isCompleteJpeg } from "@/files/jpeg"
import type { FilePath, FileSystem } from "@/services/file-system"

/** Left free for the transaction that follows the photos. */
export const DATABASE_RESERVE_BYTES = 10_000_000
const INVALID_BASE64_PATTERN = /[^A-Za-z0-9+/=]|=[^=]|===/

/** Writes the photo's bytes to `path`. Returns false if they are not the whole JPEG file. */
export function decodePhoto(
  fileSystem: FileSystem,
  { byteLength, jpegBase64 }: PhotoRecord,
  path: FilePath,
): boolean {
  if (jpegBase64.length !== getBase64Length(byteLength)) {
    return false
  }
  assertFreeSpace(fileSystem, byteLength + DATABASE_RESERVE_BYTES)

  // Matching every photo against the pattern is slow without a JIT, and is not needed: a decoder
  // either throws at an invalid character, or skips it and writes too few bytes.
  try {
    fileSystem.writeBase64(path, jpegBase64)
  } catch (error) {
    if (INVALID_BASE64_PATTERN.test(jpegBase64)) {
      return false
    }
    throw error
  }
  return fileSystem.getByteLength(path) === byteLength && isCompleteJpeg(fileSystem, path)
}
