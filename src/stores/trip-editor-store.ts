import { createStore, type StoreApi } from "zustand/vanilla"

import type { Corridor } from "@/domain/corridor"
import { MAX_STOPS_PER_TRIP, type Trip } from "@/domain/trip"
import {
  areTripDraftsEqual,
  createTripDraft,
  normalizeRoundTrip,
  type TripDraft,
} from "@/domain/trip-draft"

interface TripEditorState {
  draft: TripDraft
  hasChanges: boolean
  /**
   * The sites to list even outside the corridor: those that were selected when it last changed.
   * Deselecting one leaves it listed, so that it can be selected again.
   */
  retainedSiteIds: Set<string>
  /** Never changes the selection. */
  updateCorridor: (update: Partial<Corridor>) => void
  /** Lists every selected site, wherever it is. */
  retainSelection: () => void
  /** Selects all of `siteIds` or none. */
  selectSites: (siteIds: string[]) => { status: "selected" | "too-many" }
  deselectSites: (siteIds: string[]) => void
}

export type TripEditorStore = StoreApi<TripEditorState>

/** Holds one open editor's draft. Each row subscribes to it, so a toggle renders only that row. */
export function createTripEditorStore(savedTrip: Trip | undefined): TripEditorStore {
  const originalDraft = createTripDraft(savedTrip)

  return createStore<TripEditorState>((set, get) => {
    function updateDraft(update: Partial<TripDraft>): void {
      const draft = normalizeRoundTrip({ ...get().draft, ...update })
      set({ draft, hasChanges: !areTripDraftsEqual(draft, originalDraft) })
    }

    function retainSelection(): void {
      set({ retainedSiteIds: new Set(get().draft.siteIds) })
    }

    return {
      draft: originalDraft,
      hasChanges: false,
      retainedSiteIds: new Set(originalDraft.siteIds),
      retainSelection,

      updateCorridor: (update) => {
        updateDraft(update)
        retainSelection()
      },

      selectSites: (addedSiteIds) => {
        const siteIds = [...new Set([...get().draft.siteIds, ...addedSiteIds])]
        if (siteIds.length > MAX_STOPS_PER_TRIP) {
          return { status: "too-many" }
        }
        updateDraft({ siteIds })
        return { status: "selected" }
      },

      deselectSites: (removedSiteIds) =>
        updateDraft({ siteIds: get().draft.siteIds.filter((id) => !removedSiteIds.includes(id)) }),
    }
  })
}
