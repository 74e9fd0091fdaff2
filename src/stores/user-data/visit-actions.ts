import { deleteDraft } from "@/db/draft-repository"
import { deleteVisit, upsertVisit } from "@/db/visit-repository"
import type { Badge } from "@/domain/badges"
import { toCalendarDate } from "@/domain/calendar-date"
import { findById, upsertById } from "@/domain/collections"
import type { FieldErrors } from "@/domain/validation"
import type { Visit } from "@/domain/visit"
import { removeDraft, type VisitDraft } from "@/domain/visit-draft"
import { validateDraft, type VisitFields } from "@/domain/visit-validation"
import { discardPhotos } from "@/files/photo-files"
import type { ActionContext } from "@/stores/user-data/action-context"
import { createRecordMetadata } from "@/stores/user-data/record-metadata"

export type SaveVisitResult =
  | { status: "saved"; newBadges: Badge[] }
  | { status: "invalid"; errors: FieldErrors<VisitFields> }

export interface VisitActions {
  /** Validates `draft`, stores it as a visit and deletes the stored draft. */
  saveVisit: (draft: VisitDraft) => Promise<SaveVisitResult>
  deleteVisit: (visitId: string) => Promise<void>
}

export function createVisitActions({
  services,
  getData,
  commitChange,
}: ActionContext): VisitActions {
  return {
    saveVisit: async (draft) => {
      const validation = validateDraft(draft, toCalendarDate(services.getCurrentTime()))
      if (validation.status === "invalid") {
        return validation
      }

      const savedVisit = findById(getData().visits, draft.visitId)
      const visit: Visit = {
        ...createRecordMetadata(services, savedVisit),
        ...validation.fields,
        siteId: draft.siteId,
        photos: draft.photos.map(({ id, fileUri }) => ({ id, fileUri })),
        featureIds: draft.featureIds,
      }
      const newBadges = await commitChange(async (connection, { visits, drafts }) => {
        await upsertVisit(connection, visit)
        await deleteDraft(connection, draft)
        return { visits: upsertById(visits, visit), drafts: removeDraft(drafts, draft) }
      })
      discardPhotos(services.fileSystem, savedVisit?.photos ?? [], visit.photos)
      return { status: "saved", newBadges }
    },

    deleteVisit: async (visitId) => {
      const photos = findById(getData().visits, visitId)?.photos ?? []
      await commitChange(async (connection, { visits, drafts }) => {
        await deleteVisit(connection, visitId)
        return {
          visits: visits.filter((visit) => visit.id !== visitId),
          drafts: drafts.filter((draft) => draft.visitId !== visitId),
        }
      })
      discardPhotos(services.fileSystem, photos)
    },
  }
}
