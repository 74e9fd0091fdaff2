import type { FileSystem } from "@/services/file-system"
import { StorageFullError } from "@/services/storage-full-error"

export function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number): void {
  const availableBytes = fileSystem.getAvailableBytes()
  if (availableBytes !== null && requiredBytes > availableBytes) {
    throw new StorageFullError(
      `requiredBytes=${requiredBytes} exceeds availableBytes=${availableBytes}`,
    )
  }
}
