import type { Services } from "@/services/services"

export interface RecordMetadata {
  id: string
  createdAt: string
  updatedAt: string
}

/** Returns the id and timestamps for a new record, or for the next version of `savedRecord`. */
export function createRecordMetadata(
  { createId, getCurrentTime }: Services,
  savedRecord: RecordMetadata | undefined,
): RecordMetadata {
  const now = getCurrentTime()
  if (!savedRecord) {
    return { id: createId(), createdAt: now.toISOString(), updatedAt: now.toISOString() }
  }
  // An import keeps the version with the later updatedAt, so an edit must advance it even if the
  // clock is behind the clock that wrote savedRecord.
  const updatedAtMs = Math.max(now.getTime(), Date.parse(savedRecord.updatedAt) + 1)
  const { id, createdAt } = savedRecord
  return { id, createdAt, updatedAt: new Date(updatedAtMs).toISOString() }
}
