import type { EarnedBadge } from "@/domain/badges"
import type { SavedData } from "@/domain/merge"
import type { CustomSite } from "@/domain/site"
import type { SiteSort } from "@/domain/site-index"
import type { Trip } from "@/domain/trip"
import type { Bookmark } from "@/domain/user-data"
import type { Visit, VisitPhoto } from "@/domain/visit"

// docs/backup-format.md describes the file.

export const BACKUP_FORMAT = "clerestory-backup"
export const BACKUP_MIME_TYPE = "application/json"
export const SCHEMA_VERSION = 1

/** In UTF-16 code units, which for base64 are also bytes. */
export const MAX_VALUE_LENGTH = 16_000_000
export const MAX_NESTING_DEPTH = 64
export const MAX_RECORD_COUNT = 1_000_000

/** The part of the app's state that a backup covers. */
export interface LocalState {
  data: SavedData
  lastSort: SiteSort
}

export interface PhotoRecord {
  id: string
  visitId: string
  order: number
  byteLength: number
  jpegBase64: string
}

/** The in-memory form of each section's records. A photo refers to a file in place of its data. */
export interface SectionRecord {
  customSites: CustomSite
  visits: Omit<Visit, "photos" | "featureIds">
  visitFeatures: { visitId: string; featureId: string }
  earnedBadges: EarnedBadge
  bookmarks: Bookmark
  trips: Trip
  photos: VisitPhoto & Pick<PhotoRecord, "visitId" | "order">
}

export type Section = keyof SectionRecord

export type BackupRecords = { [Name in Section]: SectionRecord[Name][] }

/** Includes the padding. */
export function getBase64Length(byteLength: number): number {
  return 4 * Math.ceil(byteLength / 3)
}
