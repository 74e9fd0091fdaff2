import type { CalendarDate } from "@/domain/calendar-date"
import { MIN_VISIT_DATE, type Visit, type VisitPhoto } from "@/domain/visit"

interface DraftPhoto extends VisitPhoto {
  /** From the EXIF data of a photo that was added in this draft. */
  captureDate?: CalendarDate
}

/** What an editor edits. A new visit has no `visitId`. */
export interface DraftTarget {
  siteId: string
  visitId?: string
}

/** The unsaved contents of the visit editor. */
export interface VisitDraft extends DraftTarget {
  visitDate: CalendarDate
  /** The saved visit's date, or the date on which the draft of a new visit was started. */
  initialVisitDate: CalendarDate
  isDateTouched: boolean
  rating: number | null
  notes: string
  photos: DraftPhoto[]
  featureIds: string[]
}

export function getDraftKey({ siteId, visitId }: DraftTarget): string {
  return visitId === undefined ? `site:${siteId}` : `visit:${visitId}`
}

export function findDraft(drafts: VisitDraft[], target: DraftTarget): VisitDraft | undefined {
  return drafts.find((draft) => getDraftKey(draft) === getDraftKey(target))
}

export function removeDraft(drafts: VisitDraft[], target: DraftTarget): VisitDraft[] {
  return drafts.filter((draft) => getDraftKey(draft) !== getDraftKey(target))
}

export function createEmptyDraft(siteId: string, today: CalendarDate): VisitDraft {
  return {
    siteId,
    visitDate: today,
    initialVisitDate: today,
    isDateTouched: false,
    rating: null,
    notes: "",
    photos: [],
    featureIds: [],
  }
}

export function createDraftFromVisit(visit: Visit): VisitDraft {
  const { id, siteId, visitDate, rating, notes, photos, featureIds } = visit
  return { ...createEmptyDraft(siteId, visitDate), visitId: id, rating, notes, photos, featureIds }
}

export function hasDraftChanged(draft: VisitDraft, original: VisitDraft): boolean {
  return (
    draft.visitDate !== original.visitDate ||
    draft.rating !== original.rating ||
    draft.notes !== original.notes ||
    draft.photos.length !== original.photos.length ||
    draft.photos.some((photo, index) => photo.id !== original.photos[index]?.id) ||
    draft.featureIds.length !== original.featureIds.length ||
    draft.featureIds.some((featureId) => !original.featureIds.includes(featureId))
  )
}

/** Returns the date of an earlier photo, to offer for a new visit whose date is untouched. */
export function getSuggestedDate(draft: VisitDraft): CalendarDate | undefined {
  if (draft.visitId !== undefined || draft.isDateTouched) {
    return undefined
  }
  return draft.photos
    .map((photo) => photo.captureDate)
    .find((date) => date !== undefined && date >= MIN_VISIT_DATE && date < draft.visitDate)
}
