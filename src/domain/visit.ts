import type { CalendarDate } from "@/domain/calendar-date"
import { compareStrings } from "@/domain/text"

export const MIN_VISIT_DATE: CalendarDate = "1900-01-01"
export const RATINGS = [1, 2, 3, 4, 5]
export const MAX_NOTES_CHARACTERS = 2000
export const MAX_PHOTOS_PER_VISIT = 10

export interface VisitPhoto {
  id: string
  /** Relative to the documents directory, whose absolute path changes when iOS updates the app. */
  fileUri: string
}

export interface Visit {
  id: string
  siteId: string
  visitDate: CalendarDate
  rating: number
  notes: string
  /** In display order. The first is the cover. */
  photos: VisitPhoto[]
  featureIds: string[]
  createdAt: string
  updatedAt: string
}

export function sortNewestFirst(visits: Visit[]): Visit[] {
  return [...visits].sort(
    (left, right) =>
      compareStrings(right.visitDate, left.visitDate) ||
      compareStrings(right.createdAt, left.createdAt),
  )
}

export function getVisitedSiteIds(visits: Visit[]): Set<string> {
  return new Set(visits.map((visit) => visit.siteId))
}
