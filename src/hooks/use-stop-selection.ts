import { useStore } from "zustand"

import { MAX_STOPS_PER_TRIP } from "@/domain/trip"
import { useServices } from "@/hooks/use-services"
import { useToasts } from "@/hooks/use-toasts"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface StopSelection {
  /** Whether all of the sites are stops. */
  isSelected: boolean
  toggleSelection: () => void
}

export function useStopSelection(editor: TripEditorStore, siteIds: string[]): StopSelection {
  const { haptics } = useServices()
  const { showError } = useToasts()
  const isSelected = useStore(editor, ({ draft }) =>
    siteIds.every((siteId) => draft.siteIds.includes(siteId)),
  )

  function toggleSelection(): void {
    const { selectSites, deselectSites } = editor.getState()
    haptics.playSelection()
    if (isSelected) {
      deselectSites(siteIds)
    } else if (selectSites(siteIds).status === "too-many") {
      showError("Too many stops", `A trip can have up to ${MAX_STOPS_PER_TRIP}.`)
    }
  }

  return { isSelected, toggleSelection }
}
