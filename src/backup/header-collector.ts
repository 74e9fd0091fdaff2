import { BACKUP_FORMAT, SCHEMA_VERSION } from "@/backup/format"
import { parseRecord } from "@/backup/parse-record"
import { isSection } from "@/backup/record-names"
import { BackupRejectedError } from "@/backup/rejection"
import { type BackupHeader, headerSchema } from "@/backup/schemas"

const HEADER_NAME = "The backup’s header"

interface HeaderCollector {
  /** Throws as soon as the members show another format or a newer version. */
  addMember: (key: string, value: unknown) => void
  /** Whether the format's name or one of its sections has appeared. */
  resemblesBackup: () => boolean
  hasFormatAndVersion: () => boolean
  parseHeader: () => BackupHeader
}

/** Collects the members of the top-level object, which may come in any order. */
export function createHeaderCollector(): HeaderCollector {
  const members: Record<string, unknown> = {}

  function addMember(key: string, value: unknown): void {
    if (!Object.hasOwn(headerSchema.entries, key)) {
      return
    }
    // JSON.parse would keep the last one, and silently drop the records of the first.
    if (key in members) {
      const explanation = `“${key}” appears twice.`
      throw new BackupRejectedError("duplicate", { location: HEADER_NAME, explanation })
    }
    members[key] = value
    if ("format" in members) {
      assertSupportedFormat()
    }
  }

  function assertSupportedFormat(): void {
    if (members.format !== BACKUP_FORMAT) {
      throw new BackupRejectedError("other-format")
    }
    if (typeof members.schemaVersion === "number" && members.schemaVersion > SCHEMA_VERSION) {
      throw new BackupRejectedError("newer-version")
    }
  }

  return {
    addMember,
    resemblesBackup: () => "format" in members || Object.keys(members).some(isSection),
    hasFormatAndVersion: () => "format" in members && "schemaVersion" in members,
    parseHeader: () => {
      assertSupportedFormat()
      return parseRecord(headerSchema, members, () => HEADER_NAME)
    },
  }
}
