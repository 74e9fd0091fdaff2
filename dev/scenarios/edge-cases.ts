import { STYLES } from "@/catalog/styles"
import { type CustomSite, SITE_STYLES, type SiteStyle } from "@/domain/site"
import { MAX_NOTES_CHARACTERS, MAX_PHOTOS_PER_VISIT, type Visit } from "@/domain/visit"
import { discardPhotos } from "@/files/photo-files"
import type { Services } from "@/services/services"
import { buildCustomSite, buildPhotos, buildVisit } from "@dev/scenarios/records"
import { seedUserData } from "@dev/scenarios/seed-user-data"

/** 80 characters once a style's title precedes it. */
const LONG_NAME = "Residence, Studio and Gardener’s Cottage of Wilhelmina Montgomery-Whitby"
const LONG_NOTES = "".padEnd(
  MAX_NOTES_CHARACTERS,
  "We waited out the rain under the eaves, and the guide told us how the roof stays up. ",
)
/** The 140th character is an emoji of seven code points. */
const MULTILINE_NOTES = [
  "Three things to remember:",
  "",
  "the low door,",
  "the long hall,",
  "the light on the ceiling at six.",
  "",
  "Next summer we are coming back with all the family 👨‍👩‍👧‍👦 and a picnic.",
].join("\n")

function buildSites(style: SiteStyle): CustomSite[] {
  const { title } = STYLES[style]
  return [
    buildCustomSite({
      id: `${style}-long`,
      style,
      name: `${title} ${LONG_NAME}`,
      city: "Manchester-by-the-Sea",
      stateCode: "MA",
    }),
    buildCustomSite({ id: `${style}-minimal`, style, name: `${title} Hut`, city: "" }),
    buildCustomSite({ id: `${style}-symbols`, style, name: `${title} Café / “Él & Co.” #2` }),
  ]
}

/** Of each visit's photos, the second is a portrait and the fourth is a panorama. */
function buildVisits(style: SiteStyle): Visit[] {
  return [
    buildVisit({
      siteId: `${style}-long`,
      visitDate: "2026-09-30",
      notes: LONG_NOTES,
      photos: buildPhotos(`${style}-long`, MAX_PHOTOS_PER_VISIT),
    }),
    buildVisit({ siteId: `${style}-minimal`, rating: 1 }),
    buildVisit({
      siteId: `${style}-symbols`,
      notes: MULTILINE_NOTES,
      photos: buildPhotos(`${style}-symbols`, 4),
    }),
  ]
}

/** Seeds the extremes of a site and a visit in each style, and a visit whose photo file is missing. */
export async function seedEdgeCases(services: Services): Promise<Services> {
  const missingPhotos = buildPhotos("missing", 1)
  await seedUserData(services, {
    customSites: SITE_STYLES.flatMap(buildSites),
    visits: [
      ...SITE_STYLES.flatMap(buildVisits),
      buildVisit({ siteId: "guggenheim-museum", photos: missingPhotos }),
    ],
  })
  discardPhotos(services.fileSystem, missingPhotos)
  return services
}
