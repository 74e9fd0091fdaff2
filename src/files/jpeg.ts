import type { FilePath, FileReader, FileSystem } from "@/services/file-system"

const MARKER_BYTE_LENGTH = 2
const MARKER_PREFIX = 0xff
const START_OF_IMAGE = 0xd8
const END_OF_IMAGE = 0xd9

/** Checks the start and end markers, which detects a missing, truncated or non-JPEG file. */
export function isCompleteJpeg(fileSystem: FileSystem, path: FilePath): boolean {
  const byteLength = fileSystem.getByteLength(path) ?? 0
  if (byteLength < 2 * MARKER_BYTE_LENGTH) {
    return false
  }
  const reader = fileSystem.openReader(path)
  try {
    return (
      hasMarker(reader, 0, START_OF_IMAGE) &&
      hasMarker(reader, byteLength - MARKER_BYTE_LENGTH, END_OF_IMAGE)
    )
  } finally {
    reader.close()
  }
}

function hasMarker(reader: FileReader, offset: number, marker: number): boolean {
  reader.seek(offset)
  const bytes = reader.read(MARKER_BYTE_LENGTH)
  return bytes[0] === MARKER_PREFIX && bytes[1] === marker
}
