import { createStore, type StoreApi } from "zustand/vanilla"

import { type CalendarDate, toCalendarDate } from "@/domain/calendar-date"
import { findById, toggleValue } from "@/domain/collections"
import { parseExifDate } from "@/domain/photo"
import type { FieldErrors } from "@/domain/validation"
import type { VisitPhoto } from "@/domain/visit"
import {
  createDraftFromVisit,
  createEmptyDraft,
  type DraftTarget,
  findDraft,
  hasDraftChanged,
  type VisitDraft,
} from "@/domain/visit-draft"
import type { VisitFields } from "@/domain/visit-validation"
import { discardPhotos, storePhoto } from "@/files/photo-files"
import type { PickedPhoto, PickResult } from "@/services/photo-picker"
import type { Services } from "@/services/services"
import type { UserDataStore } from "@/stores/user-data/user-data-store"
import type { SaveVisitResult } from "@/stores/user-data/visit-actions"

export type PhotoSource = "camera" | "library"

interface VisitEditorState {
  draft: VisitDraft
  /** Whether the editor opened with a stored draft. */
  isRestored: boolean
  hasChanges: boolean
  /** Whether the latest write of the draft failed, so that a kill would lose changes. */
  hasAutosaveFailed: boolean
  /** A pick outlasts the system's picker, which closes before it has downloaded cloud photos. */
  pickingSource: PhotoSource | null
  /** Photos that have been picked and are waiting to be resized. */
  pendingPhotoCount: number
  errors: FieldErrors<VisitFields>
  setRating: (rating: number) => void
  setVisitDate: (visitDate: CalendarDate) => void
  setNotes: (notes: string) => void
  toggleFeature: (featureId: string) => void
  /** Stores even an unchanged draft meanwhile, as Android may kill the app behind a picker. */
  runPicker: (source: PhotoSource, openPicker: () => Promise<PickResult>) => Promise<PickResult>
  /** Adds every photo that it can. Resolves to one error for each photo that failed. */
  addPhotos: (pickedPhotos: PickedPhoto[]) => Promise<unknown[]>
  removePhoto: (photo: VisitPhoto) => void
  setCoverPhoto: (photo: VisitPhoto) => void
  saveVisit: () => Promise<SaveVisitResult>
  discardChanges: () => void
}

export type VisitEditorStore = StoreApi<VisitEditorState>

/** Holds one open editor's draft, and writes it to the database on every change. */
export function createVisitEditorStore(
  services: Services,
  userData: UserDataStore,
  target: DraftTarget,
): VisitEditorStore {
  const { visits, drafts, saveDraft, deleteDraft, saveVisit } = userData.getState()
  const savedVisit = findById(visits, target.visitId)
  const originalDraft = savedVisit
    ? createDraftFromVisit(savedVisit)
    : createEmptyDraft(target.siteId, toCalendarDate(services.getCurrentTime()))
  const storedDraft = findDraft(drafts, target)

  return createStore<VisitEditorState>((set, get) => {
    // Set from the start of a save or discard. A late change, such as an autocorrection on blur,
    // would otherwise store the draft again or delete a photo of the saved visit.
    let isClosed = false

    async function updateDraft(update: Partial<VisitDraft>): Promise<void> {
      if (isClosed) {
        return
      }
      const previousPhotos = get().draft.photos
      const draft = { ...get().draft, ...update }
      const hasChanges = hasDraftChanged(draft, originalDraft)
      set({ draft, hasChanges })
      try {
        await (hasChanges ? saveDraft(draft) : deleteDraft(draft))
        // Files go only after the write, because until then the stored draft refers to them.
        discardPhotos(services.fileSystem, previousPhotos, [
          ...draft.photos,
          ...originalDraft.photos,
        ])
        set({ hasAutosaveFailed: false })
      } catch {
        set({ hasAutosaveFailed: true })
      }
    }

    function updateField(field: keyof VisitFields, update: Partial<VisitDraft>): void {
      set({ errors: { ...get().errors, [field]: undefined } })
      void updateDraft(update)
    }

    function getOtherPhotos(photo: VisitPhoto): VisitPhoto[] {
      return get().draft.photos.filter((other) => other.id !== photo.id)
    }

    async function addPhoto({ uri, exifDateTime }: PickedPhoto): Promise<void> {
      if (isClosed) {
        return
      }
      const photo = {
        ...(await storePhoto(services, uri)),
        captureDate: parseExifDate(exifDateTime),
      }
      if (isClosed) {
        discardPhotos(services.fileSystem, [photo])
      } else {
        void updateDraft({ photos: [...get().draft.photos, photo] })
      }
    }

    return {
      draft: storedDraft ?? originalDraft,
      isRestored: storedDraft !== undefined,
      hasChanges: storedDraft !== undefined,
      hasAutosaveFailed: false,
      pickingSource: null,
      pendingPhotoCount: 0,
      errors: {},

      setRating: (rating) => updateField("rating", { rating }),
      setVisitDate: (visitDate) => updateField("visitDate", { visitDate, isDateTouched: true }),
      setNotes: (notes) => updateField("notes", { notes }),
      toggleFeature: (featureId) =>
        void updateDraft({ featureIds: toggleValue(get().draft.featureIds, featureId) }),
      removePhoto: (photo) => void updateDraft({ photos: getOtherPhotos(photo) }),
      setCoverPhoto: (photo) => void updateDraft({ photos: [photo, ...getOtherPhotos(photo)] }),

      runPicker: async (source, openPicker) => {
        set({ pickingSource: source })
        await saveDraft(get().draft).catch(() => set({ hasAutosaveFailed: true }))
        try {
          return await openPicker()
        } finally {
          // Deletes the stored draft again if it has no changes.
          await updateDraft({})
          set({ pickingSource: null })
        }
      },

      addPhotos: async (pickedPhotos) => {
        const errors: unknown[] = []
        set({ pendingPhotoCount: pickedPhotos.length })
        // One at a time: decoding a 50-megapixel photo takes about 200 MB.
        for (const pickedPhoto of pickedPhotos) {
          await addPhoto(pickedPhoto).catch((error: unknown) => errors.push(error))
          set({ pendingPhotoCount: get().pendingPhotoCount - 1 })
        }
        return errors
      },

      saveVisit: async () => {
        isClosed = true
        try {
          const result = await saveVisit(get().draft)
          if (result.status === "invalid") {
            isClosed = false
            set({ errors: result.errors })
          }
          return result
        } catch (error) {
          isClosed = false
          throw error
        }
      },

      discardChanges: () => {
        void updateDraft(originalDraft)
        isClosed = true
      },
    }
  })
}
