import sites from "@/assets/data/sites.json"
import { indexById } from "@/domain/collections"
import type { BuiltInSite, CustomSite, Site } from "@/domain/site"

export const BUILT_IN_SITES = sites as BuiltInSite[]

const BUILT_IN_SITES_BY_ID = indexById(BUILT_IN_SITES)

export function getAllSites(customSites: CustomSite[]): Site[] {
  return [...BUILT_IN_SITES, ...customSites]
}

export function findSite(siteId: string, customSites: CustomSite[]): Site | undefined {
  return BUILT_IN_SITES_BY_ID.get(siteId) ?? customSites.find((site) => site.id === siteId)
}
