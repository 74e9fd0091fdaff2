import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import { createSearchText, normalizeText } from "@/domain/search-text"
import type { Site } from "@/domain/site"
import { compareStrings } from "@/domain/text"
import { STATE_NAMES } from "@/domain/us-states"

export const SITE_SORTS = ["name", "state", "distance"] as const
export type SiteSort = (typeof SITE_SORTS)[number]

export interface SiteEntry {
  site: Site
  searchText: string
  sortKey: string
  /** Set only in an index that is sorted by distance. */
  distanceMiles?: number
}

/** Normalizes and sorts by name once, so that a keystroke only has to filter. */
export function createSiteIndex(sites: Site[]): SiteEntry[] {
  return sites.map(createEntry).sort((left, right) => compareStrings(left.sortKey, right.sortKey))
}

function createEntry(site: Site): SiteEntry {
  const otherNames = site.isCustom ? [] : [site.shortName, ...site.alternateNames]
  const fields = [site.name, ...otherNames, site.city, STATE_NAMES[site.stateCode], site.stateCode]
  return { site, searchText: createSearchText(fields.join(" ")), sortKey: normalizeText(site.name) }
}

/** The sort is stable, so sites in one state keep the name order of `index`. */
export function sortByState(index: SiteEntry[]): SiteEntry[] {
  return [...index].sort((left, right) =>
    compareStrings(STATE_NAMES[left.site.stateCode], STATE_NAMES[right.site.stateCode]),
  )
}

/** The sort is stable, so equally distant sites keep the name order of `index`. */
export function sortByDistance(index: SiteEntry[], origin: Coordinates): SiteEntry[] {
  return index
    .map((entry) => ({ ...entry, distanceMiles: getDistanceMiles(origin, entry.site) }))
    .sort((left, right) => left.distanceMiles - right.distanceMiles)
}
