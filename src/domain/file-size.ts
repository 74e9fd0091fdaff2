const UNITS = ["KB", "MB", "GB"]
/** Decimal, as in the storage settings of iOS and Android. */
const UNIT_FACTOR = 1000
const DECIMAL_THRESHOLD = 10

/** "0.4 KB", "8.2 MB" or "187 MB". */
export function formatFileSize(byteLength: number): string {
  let size = byteLength / UNIT_FACTOR
  let unitIndex = 0
  // Round before comparing, so that 999.6 KB formats as "1 MB" and not "1000 KB".
  while (Math.round(size) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    size /= UNIT_FACTOR
    unitIndex += 1
  }
  const roundedSize = size < DECIMAL_THRESHOLD ? Math.round(size * 10) / 10 : Math.round(size)
  return `${roundedSize} ${UNITS[unitIndex]}`
}
