import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { type Corridor, type CorridorSearchResult, searchCorridor } from "@/domain/corridor"
import { useSites } from "@/hooks/use-sites"
import type { TripEditorStore } from "@/stores/trip-editor-store"

/** Returns null until the origin is chosen. Selecting a stop does not change the result. */
export function useCorridor(editor: TripEditorStore): Corridor | null {
  return useStore(
    editor,
    useShallow(({ draft: { origin, destination, corridorRadiusMiles } }) =>
      origin ? { origin, destination, corridorRadiusMiles } : null,
    ),
  )
}

export function useCorridorSearch(corridor: Corridor): CorridorSearchResult {
  return searchCorridor(useSites(), corridor)
}
