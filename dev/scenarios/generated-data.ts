import { subDays } from "date-fns/subDays"

import { FEATURES } from "@/catalog/features"
import { BUILT_IN_SITES, getAllSites } from "@/catalog/sites"
import { toCalendarDate, toLocalNoon } from "@/domain/calendar-date"
import { type CustomSite, type Site, SITE_STYLES } from "@/domain/site"
import { STATE_CODES } from "@/domain/us-states"
import type { UserData } from "@/domain/user-data"
import { MAX_NOTES_CHARACTERS, MAX_PHOTOS_PER_VISIT, RATINGS, type Visit } from "@/domain/visit"
import { createRandom, type Random } from "@dev/scenarios/random"
import { buildCustomSite, buildPhotos, buildVisit } from "@dev/scenarios/records"

interface DataSize {
  /** Including the built-in sites. */
  siteCount: number
  /** Each visit has the maximum number of photos. */
  visitCount: number
}

export const USUAL_SIZE: DataSize = { siteCount: 62, visitCount: 60 }
export const TENFOLD_SIZE: DataSize = { siteCount: 620, visitCount: 600 }

const LATEST_VISIT_DATE = toLocalNoon("2026-12-31")
const HISTORY_DAYS = 20 * 365
const WORDS = BUILT_IN_SITES.flatMap((site) => site.description.split(" "))
const PROPER_NOUNS = WORDS.filter((word) => /^[A-Z][a-z]{4,}$/.test(word))

function generateSite(random: Random, index: number): CustomSite {
  return buildCustomSite({
    id: `site-${index}`,
    name: `${random.pickItem(PROPER_NOUNS)} ${random.pickItem(PROPER_NOUNS)} House`,
    style: random.pickItem(SITE_STYLES),
    city: random.pickItem(BUILT_IN_SITES).city,
    stateCode: random.pickItem(STATE_CODES),
    latitude: random.getNumber(33, 45),
    longitude: random.getNumber(-117, -80),
  })
}

function generateVisit(random: Random, index: number, sites: Site[]): Visit {
  const words = Array.from({ length: random.getInteger(0, 350) }, () => random.pickItem(WORDS))
  return buildVisit({
    id: `visit-${index}`,
    siteId: random.pickItem(sites).id,
    visitDate: toCalendarDate(subDays(LATEST_VISIT_DATE, random.getInteger(0, HISTORY_DAYS))),
    rating: random.pickItem(RATINGS),
    notes: words.join(" ").slice(0, MAX_NOTES_CHARACTERS),
    photos: buildPhotos(`photo-${index}`, MAX_PHOTOS_PER_VISIT),
    featureIds: FEATURES.filter(() => random.getNumber(0, 1) < 0.25).map((feature) => feature.id),
  })
}

export function generateUserData({ siteCount, visitCount }: DataSize, seed = 1): UserData {
  const random = createRandom(seed)
  const customSites = Array.from({ length: siteCount - BUILT_IN_SITES.length }, (_, index) =>
    generateSite(random, index),
  )
  const sites = getAllSites(customSites)
  const visits = Array.from({ length: visitCount }, (_, index) =>
    generateVisit(random, index, sites),
  )
  return { customSites, visits, drafts: [], earnedBadges: [], bookmarks: [], trips: [] }
}
