import { matchesStatus, matchesStyles } from "@/domain/site-filter"
import {
  createSiteIndex,
  type SiteEntry,
  type SiteSort,
  sortByDistance,
  sortByState,
} from "@/domain/site-index"
import { searchSites } from "@/domain/site-search"
import { useBookmarkedSiteIds, useSites, useVisitedSiteIds } from "@/hooks/use-sites"
import { useFilters, useLocation } from "@/hooks/use-stores"

// Each stage is its own hook, so that React Compiler caches it and a keystroke only searches.

export function useSiteIndex(): SiteEntry[] {
  return createSiteIndex(useSites())
}

function useSortedEntries(sort: SiteSort): SiteEntry[] {
  const index = useSiteIndex()
  const position = useLocation((state) => state.position)
  if (sort === "distance" && position) {
    return sortByDistance(index, position)
  }
  return sort === "state" ? sortByState(index) : index
}

function useFilteredEntries(sort: SiteSort): SiteEntry[] {
  const entries = useSortedEntries(sort)
  const selectedStyles = useFilters((state) => state.selectedStyles)
  const statusFilter = useFilters((state) => state.statusFilter)
  const statuses = {
    visitedSiteIds: useVisitedSiteIds(),
    bookmarkedSiteIds: useBookmarkedSiteIds(),
  }
  return entries.filter(
    ({ site }) =>
      matchesStyles(site, selectedStyles) && matchesStatus(site, statusFilter, statuses),
  )
}

/** Returns the sites that pass the current filters and query, in `sort` order. */
export function useSiteList(sort: SiteSort): SiteEntry[] {
  const entries = useFilteredEntries(sort)
  const query = useFilters((state) => state.query)
  return searchSites(entries, query)
}
