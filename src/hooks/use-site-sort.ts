import type { SiteSort } from "@/domain/site-index"
import { useForegroundListener } from "@/hooks/use-foreground-listener"
import { useLocation, useSettings } from "@/hooks/use-stores"
import type { LocationFailure } from "@/stores/location-store"

export interface SiteSortState {
  /** The user's choice, or "name" while Near Me is unavailable. */
  sort: SiteSort
  selectSort: (sort: SiteSort) => void
  nearMeFailure: LocationFailure | null
  isAwaitingPosition: boolean
  isApproximate: boolean
}

export function useSiteSort(): SiteSortState {
  const lastSort = useSettings((state) => state.lastSort)
  const setLastSort = useSettings((state) => state.setLastSort)
  const { permission, position, failure, locateUser } = useLocation((state) => state)
  const isNearMe = lastSort === "distance"

  useForegroundListener(isNearMe, () => void locateUser({ mayPrompt: false }))

  function selectSort(sort: SiteSort): void {
    if (sort === "distance") {
      void locateUser({ mayPrompt: true })
    }
    setLastSort(sort)
  }

  const nearMeFailure = isNearMe ? failure : null
  return {
    sort: nearMeFailure ? "name" : lastSort,
    selectSort,
    nearMeFailure,
    isAwaitingPosition: isNearMe && !position && !failure,
    isApproximate:
      isNearMe && !failure && permission.status === "granted" && permission.isApproximate,
  }
}
