import type { Site } from "@/domain/site"
import type { Visit } from "@/domain/visit"

export function getSeenFeatureIds(visits: Visit[]): Set<string> {
  return new Set(visits.flatMap((visit) => visit.featureIds))
}

export function filterSitesWithFeature(sites: Site[], featureId: string): Site[] {
  return sites.filter((site) => site.typicalFeatureIds.includes(featureId))
}

/** Orders `featureIds` by the number of `sites` that have each feature, highest first. */
export function sortByFrequency(featureIds: string[], sites: Site[]): string[] {
  return featureIds
    .map((featureId) => ({ featureId, siteCount: filterSitesWithFeature(sites, featureId).length }))
    .sort((left, right) => right.siteCount - left.siteCount)
    .map(({ featureId }) => featureId)
}
