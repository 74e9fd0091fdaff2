import type { Coordinates } from "@/domain/distance"
import { STATE_NAMES, type StateCode } from "@/domain/us-states"

export const SITE_STYLES = ["prairie", "usonian", "organic"] as const
export type SiteStyle = (typeof SITE_STYLES)[number]

export type AccessType = "tours" | "public" | "overnight" | "exterior"

interface SiteFields extends Coordinates {
  id: string
  name: string
  style: SiteStyle
  /** Empty for a custom site that was saved without a city. */
  city: string
  stateCode: StateCode
  yearCompleted: number | null
  description: string
  typicalFeatureIds: string[]
  createdAt: string
  updatedAt: string
}

export interface BuiltInSite extends SiteFields {
  isCustom: false
  shortName: string
  alternateNames: string[]
  streetAddress: string | null
  accessType: AccessType
  accessNote: string | null
  websiteUrl: string | null
  isWorldHeritage: boolean
}

export interface CustomSite extends SiteFields {
  isCustom: true
}

export type Site = BuiltInSite | CustomSite

export function getShortName(site: Site): string {
  return site.isCustom ? site.name : site.shortName
}

export function formatCityAndState({ city, stateCode }: Pick<Site, "city" | "stateCode">): string {
  const stateName = STATE_NAMES[stateCode]
  return city === "" ? stateName : `${city}, ${stateName}`
}
