import type { StorageUsage } from "@/backup/storage-usage"
import { formatFileSize } from "@/domain/file-size"
import type { StorageMeasurement } from "@/hooks/use-storage-usage"

export function formatMeasuredSize(
  measurement: StorageMeasurement,
  getByteLength: (usage: StorageUsage) => number,
): string {
  switch (measurement.status) {
    case "measuring":
      return "Measuring…"
    case "failed":
      return "Unknown"
    case "measured":
      return formatFileSize(getByteLength(measurement.usage))
  }
}
