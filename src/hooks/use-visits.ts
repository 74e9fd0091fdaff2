import { findSite } from "@/catalog/sites"
import { findById } from "@/domain/collections"
import type { Site } from "@/domain/site"
import { sortNewestFirst, type Visit } from "@/domain/visit"
import { useUserData } from "@/hooks/use-stores"

/** Returns undefined once the visit has been deleted. */
export function useVisitWithSite(visitId: string): { visit: Visit; site: Site } | undefined {
  const visits = useUserData((state) => state.visits)
  const customSites = useUserData((state) => state.customSites)
  const visit = findById(visits, visitId)
  const site = visit && findSite(visit.siteId, customSites)
  return visit && site && { visit, site }
}

export function useSiteVisits(siteId: string): Visit[] {
  const visits = useUserData((state) => state.visits)
  return sortNewestFirst(visits.filter((visit) => visit.siteId === siteId))
}
