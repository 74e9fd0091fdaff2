import { type Site, SITE_STYLES } from "@/domain/site"

/** Beyond 10 by 10 cells, a building is too small to recognize. */
const MAX_CELL_COUNT = 100

export interface CardGrid {
  /** Grouped by style. */
  sites: Site[]
  /** If above zero, one more cell shows this number. */
  omittedCount: number
  columnCount: number
  rowCount: number
}

/** Arranges `sites` for the collection card. If they do not all fit, visited ones have priority. */
export function getCardGrid(sites: Site[], visitedSiteIds: ReadonlySet<string>): CardGrid {
  const includedSites =
    sites.length <= MAX_CELL_COUNT
      ? sites
      : sortVisitedFirst(sites, visitedSiteIds).slice(0, MAX_CELL_COUNT - 1)
  const cellCount = Math.min(sites.length, MAX_CELL_COUNT)
  const columnCount = Math.ceil(Math.sqrt(cellCount))

  return {
    sites: SITE_STYLES.flatMap((style) => includedSites.filter((site) => site.style === style)),
    omittedCount: sites.length - includedSites.length,
    columnCount,
    rowCount: Math.ceil(cellCount / columnCount),
  }
}

function sortVisitedFirst(sites: Site[], visitedSiteIds: ReadonlySet<string>): Site[] {
  return [
    ...sites.filter((site) => visitedSiteIds.has(site.id)),
    ...sites.filter((site) => !visitedSiteIds.has(site.id)),
  ]
}
