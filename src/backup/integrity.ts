import type { BackupRecords, Section, SectionRecord } from "@/backup/format"
import { getRecordName } from "@/backup/record-names"
import { BackupRejectedError, getExcerpt, type RejectionReason } from "@/backup/rejection"
import { BUILT_IN_SITES, getAllSites } from "@/catalog/sites"
import type { CalendarDate } from "@/domain/calendar-date"
import { groupBy, indexById } from "@/domain/collections"
import { MAX_PHOTOS_PER_VISIT } from "@/domain/visit"

/** Rejects the backup at the first record of `section` for which `explainFault` returns text. */
type CheckSection = <Name extends Section>(
  section: Name,
  explainFault: (record: SectionRecord[Name]) => string | false,
) => void

function createSectionCheck(records: BackupRecords, reason: RejectionReason): CheckSection {
  return (section, explainFault) => {
    for (const [index, record] of records[section].entries()) {
      const explanation = explainFault(record)
      if (explanation !== false) {
        const location = getRecordName(section, index, record, records)
        throw new BackupRejectedError(reason, { location, explanation })
      }
    }
  }
}

/** Checks the rules that no record can be judged by on its own. */
export function assertIntegrity(records: BackupRecords, maxVisitDate: CalendarDate): void {
  assertNoDuplicates(records)
  assertNoBuiltInIds(records)
  assertReferencesExist(records)
  assertVisitLimits(records, maxVisitDate)
}

function assertNoDuplicates(records: BackupRecords): void {
  const checkSection = createSectionCheck(records, "duplicate")

  function checkKey<Name extends Section>(
    section: Name,
    ...fields: (keyof SectionRecord[Name] & string)[]
  ): void {
    const seenKeys = new Set<string>()
    checkSection(section, (record) => {
      const key = JSON.stringify(fields.map((field) => record[field]))
      const isDuplicate = seenKeys.has(key)
      seenKeys.add(key)
      return isDuplicate && `An earlier entry has the same “${fields.join("” and “")}”.`
    })
  }

  checkKey("customSites", "id")
  checkKey("visits", "id")
  checkKey("visitFeatures", "visitId", "featureId")
  checkKey("earnedBadges", "badgeId")
  checkKey("bookmarks", "siteId")
  checkKey("trips", "id")
  checkKey("photos", "id")
  checkKey("photos", "visitId", "order")
}

function assertNoBuiltInIds(records: BackupRecords): void {
  const checkSection = createSectionCheck(records, "built-in-id")
  const sitesById = indexById(BUILT_IN_SITES)
  checkSection(
    "customSites",
    ({ id }) => sitesById.has(id) && `“id” is "${id}", which belongs to a site in the guide.`,
  )
}

function assertReferencesExist(records: BackupRecords): void {
  const checkSection = createSectionCheck(records, "dangling-reference")
  const targets = {
    site: indexById(getAllSites(records.customSites)),
    visit: indexById(records.visits),
  }

  function explainMissing(target: "site" | "visit", field: string, ids: string[]): string | false {
    const missingId = ids.find((id) => !targets[target].has(id))
    return (
      missingId !== undefined &&
      `“${field}” refers to "${getExcerpt(missingId)}", but the backup has no such ${target}.`
    )
  }

  checkSection("visits", ({ siteId }) => explainMissing("site", "siteId", [siteId]))
  checkSection("bookmarks", ({ siteId }) => explainMissing("site", "siteId", [siteId]))
  checkSection("trips", ({ siteIds }) => explainMissing("site", "siteIds", siteIds))
  checkSection("visitFeatures", ({ visitId }) => explainMissing("visit", "visitId", [visitId]))
  checkSection("photos", ({ visitId }) => explainMissing("visit", "visitId", [visitId]))
}

function assertVisitLimits(records: BackupRecords, maxVisitDate: CalendarDate): void {
  const checkSection = createSectionCheck(records, "invalid-value")
  const photosByVisitId = groupBy(records.photos, (photo) => photo.visitId)

  checkSection(
    "visits",
    ({ visitDate }) =>
      visitDate > maxVisitDate && `“visitDate” is "${visitDate}", which is in the future.`,
  )
  checkSection("visits", ({ id }) => {
    const photoCount = photosByVisitId.get(id)?.length ?? 0
    return (
      photoCount > MAX_PHOTOS_PER_VISIT &&
      `It has ${photoCount} photos. A visit can have up to ${MAX_PHOTOS_PER_VISIT}.`
    )
  })
}
