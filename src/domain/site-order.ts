import { normalizeText } from "@/domain/search-text"
import { getShortName, type Site } from "@/domain/site"
import { compareStrings } from "@/domain/text"

function sortByLabel(sites: Site[], getLabel: (site: Site) => string): Site[] {
  return sites
    .map((site) => ({ site, sortKey: normalizeText(getLabel(site)) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ site }) => site)
}

export function sortByName(sites: Site[]): Site[] {
  return sortByLabel(sites, (site) => site.name)
}

/** Visited sites, then the others. Each group is in the order of its short names. */
export function sortVisitedFirst(sites: Site[], visitedSiteIds: Set<string>): Site[] {
  const sortedSites = sortByLabel(sites, getShortName)
  return [
    ...sortedSites.filter((site) => visitedSiteIds.has(site.id)),
    ...sortedSites.filter((site) => !visitedSiteIds.has(site.id)),
  ]
}
