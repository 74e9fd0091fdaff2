import * as v from "valibot"

import type { BackupRecords, Section } from "@/backup/format"
import { getExcerpt } from "@/backup/rejection"
import { findSite } from "@/catalog/sites"
import { findById } from "@/domain/collections"

const RECORD_LABELS: Record<Section, string> = {
  customSites: "Custom site",
  visits: "Visit",
  visitFeatures: "Feature",
  earnedBadges: "Badge",
  bookmarks: "Bookmark",
  trips: "Trip",
  photos: "Photo",
}

const optionalTextSchema = v.fallback(v.optional(v.string()), undefined)

/** The fields that can identify a record, even an invalid one. */
const identitySchema = v.fallback(
  v.object({ name: optionalTextSchema, siteId: optionalTextSchema, visitId: optionalTextSchema }),
  {},
)

export function isSection(key: string): key is Section {
  return Object.hasOwn(RECORD_LABELS, key)
}

/** "Visit 3 (Robie House)", or "Visit 3" if `value` and the `records` read so far give no name. */
export function getRecordName(
  section: Section,
  index: number,
  value: unknown,
  records: BackupRecords,
): string {
  const identity = v.parse(identitySchema, value)
  const siteId = identity.siteId ?? findById(records.visits, identity.visitId)?.siteId ?? ""
  const name = identity.name?.trim() ?? findSite(siteId, records.customSites)?.name
  const position = `${RECORD_LABELS[section]} ${index + 1}`
  return name ? `${position} (${getExcerpt(name)})` : position
}
