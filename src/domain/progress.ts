import type { Site, SiteStyle } from "@/domain/site"
import { STATE_CODES, STATE_NAMES, type StateCode } from "@/domain/us-states"
import { getVisitedSiteIds, type Visit } from "@/domain/visit"

export interface Completion {
  visitedCount: number
  totalCount: number
  remainingSites: Site[]
}

export interface Progress {
  overall: Completion
  builtIn: Completion
  styles: Record<SiteStyle, Completion>
  /** Without DC, which is not a state. */
  visitedStateCodes: Set<StateCode>
  /** The number of (visit, feature) pairs. */
  observationCount: number
}

export function getProgress(sites: Site[], visits: Visit[]): Progress {
  const visitedSiteIds = getVisitedSiteIds(visits)

  function getCompletion(isInSet: (site: Site) => boolean): Completion {
    const sitesInSet = sites.filter(isInSet)
    const remainingSites = sitesInSet.filter((site) => !visitedSiteIds.has(site.id))
    const totalCount = sitesInSet.length
    return { visitedCount: totalCount - remainingSites.length, totalCount, remainingSites }
  }

  const visitedStateCodes = sites
    .filter((site) => visitedSiteIds.has(site.id) && site.stateCode !== "DC")
    .map((site) => site.stateCode)

  return {
    overall: getCompletion(() => true),
    builtIn: getCompletion((site) => !site.isCustom),
    styles: {
      prairie: getCompletion((site) => site.style === "prairie"),
      usonian: getCompletion((site) => site.style === "usonian"),
      organic: getCompletion((site) => site.style === "organic"),
    },
    visitedStateCodes: new Set(visitedStateCodes),
    observationCount: visits.reduce((sum, visit) => sum + visit.featureIds.length, 0),
  }
}

/** "3 of 19 visited" */
export function formatCompletion({ visitedCount, totalCount }: Completion): string {
  return `${visitedCount} of ${totalCount} visited`
}

/** "Illinois, Ohio, Wisconsin" */
export function formatStateNames(stateCodes: Set<StateCode>): string {
  return STATE_CODES.filter((stateCode) => stateCodes.has(stateCode))
    .map((stateCode) => STATE_NAMES[stateCode])
    .join(", ")
}
