import { addDays } from "date-fns/addDays"

import { BUILT_IN_SITES } from "@/catalog/sites"
import { toCalendarDate, toLocalNoon } from "@/domain/calendar-date"
import type { UserData } from "@/domain/user-data"
import { createEmptyDraft } from "@/domain/visit-draft"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"

export const SAMPLE_DATA: Partial<UserData> = {
  customSites: [buildCustomSite({ description: "Small, brick, and turned toward its garden." })],
  visits: [
    buildVisit({
      siteId: "robie-house",
      visitDate: "2026-05-03",
      rating: 4,
      notes: "Late sun through the living room glass. Stayed until they locked up.",
      photos: buildPhotos("robie", 2),
      featureIds: ["cantilever", "art-glass", "central-hearth"],
    }),
    buildVisit({
      siteId: "unity-temple",
      visitDate: "2026-05-04",
      rating: 5,
      notes: "A gray box from the street, then three turns and a room full of amber light.",
      featureIds: ["skylight", "clerestory", "compression-release"],
    }),
    buildVisit({
      siteId: "home-and-studio",
      visitDate: "2026-05-04",
      photos: buildPhotos("studio", 1),
    }),
    buildVisit({
      siteId: "jacobs-house",
      visitDate: "2026-08-08",
      rating: 3,
      notes: "Only from the sidewalk.",
    }),
    buildVisit({
      siteId: "taliesin",
      visitDate: "2026-08-09",
      rating: 5,
      notes: "Took the long tour and would do it again. Bring better shoes.",
      photos: buildPhotos("taliesin", 3),
      featureIds: ["natural-materials", "terrace"],
    }),
    buildVisit({
      siteId: "weltzheimer-johnson-house",
      visitDate: "2026-10-11",
      featureIds: ["built-in-furniture", "clerestory"],
    }),
    buildVisit({
      siteId: "fallingwater",
      visitDate: "2026-10-12",
      rating: 5,
      notes: "You hear it long before you see it. The stairs go right down to the stream.",
      photos: buildPhotos("fallingwater", 3),
      featureIds: ["cantilever", "central-hearth"],
    }),
  ],
  bookmarks: [
    { siteId: "taliesin-west", createdAt: "2026-08-10T17:00:00.000Z" },
    { siteId: "allen-house", createdAt: "2026-10-13T17:00:00.000Z" },
  ],
  trips: [buildTrip()],
}

export const SAMPLE_DRAFT: Partial<UserData> = {
  drafts: [
    {
      ...createEmptyDraft("graycliff", "2026-07-18"),
      rating: 4,
      notes: "The lake shows right through the",
    },
  ],
}

const DAYS_BETWEEN_VISITS = 11

export function createCompleteCollection(): Partial<UserData> {
  const firstDate = toLocalNoon("2024-03-02")
  const visits = BUILT_IN_SITES.map((site, index) =>
    buildVisit({
      siteId: site.id,
      visitDate: toCalendarDate(addDays(firstDate, index * DAYS_BETWEEN_VISITS)),
      featureIds: site.typicalFeatureIds,
    }),
  )
  return { visits }
}
