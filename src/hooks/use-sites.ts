import { findSite, getAllSites } from "@/catalog/sites"
import type { Site } from "@/domain/site"
import { getVisitedSiteIds } from "@/domain/visit"
import { useUserData } from "@/hooks/use-stores"

export function useSites(): Site[] {
  return getAllSites(useUserData((state) => state.customSites))
}

/** Returns undefined once a custom site has been deleted. */
export function useSite(siteId: string): Site | undefined {
  const customSites = useUserData((state) => state.customSites)
  return findSite(siteId, customSites)
}

export function useVisitedSiteIds(): Set<string> {
  return getVisitedSiteIds(useUserData((state) => state.visits))
}

export function useBookmarkedSiteIds(): Set<string> {
  const bookmarks = useUserData((state) => state.bookmarks)
  return new Set(bookmarks.map((bookmark) => bookmark.siteId))
}
