import type { Site, SiteStyle } from "@/domain/site"

export type StatusFilter = "all" | "bookmarked" | "unvisited" | "visited"

export interface SiteStatuses {
  visitedSiteIds: Set<string>
  bookmarkedSiteIds: Set<string>
}

/** An empty `selectedStyles` matches every site. */
export function matchesStyles(site: Site, selectedStyles: SiteStyle[]): boolean {
  return selectedStyles.length === 0 || selectedStyles.includes(site.style)
}

export function matchesStatus(site: Site, filter: StatusFilter, statuses: SiteStatuses): boolean {
  switch (filter) {
    case "all":
      return true
    case "bookmarked":
      return statuses.bookmarkedSiteIds.has(site.id)
    case "unvisited":
      return !statuses.visitedSiteIds.has(site.id)
    case "visited":
      return statuses.visitedSiteIds.has(site.id)
  }
}
