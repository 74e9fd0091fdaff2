import type { ReadChunk } from "@/backup/record-reader"
import { BackupRejectedError } from "@/backup/rejection"

/**
 * Decodes UTF-8 and drops a byte order mark. `readBytes` returns an empty array at the end.
 * The decoder is never flushed, so a file that ends inside a character counts as truncated.
 */
export function decodeChunks(readBytes: () => Uint8Array): ReadChunk {
  // Without `fatal`, a file saved in another encoding would import with garbled notes.
  const decoder = new TextDecoder("utf-8", { fatal: true })
  return () => {
    const bytes = readBytes()
    try {
      return bytes.length === 0 ? null : decoder.decode(bytes, { stream: true })
    } catch {
      const explanation = "It isn’t text, or it wasn’t saved as UTF-8."
      throw new BackupRejectedError("not-json", { location: "The file’s encoding", explanation })
    }
  }
}
