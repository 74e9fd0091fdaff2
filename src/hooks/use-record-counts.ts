import { useShallow } from "zustand/react/shallow"

import { countPhotos, type RecordKind } from "@/domain/merge"
import { useUserData } from "@/hooks/use-stores"

export function useRecordCounts(): Record<RecordKind, number> {
  return useUserData(
    useShallow((state) => ({
      visits: state.visits.length,
      photos: countPhotos(state.visits),
      customSites: state.customSites.length,
      earnedBadges: state.earnedBadges.length,
      bookmarks: state.bookmarks.length,
      trips: state.trips.length,
    })),
  )
}
