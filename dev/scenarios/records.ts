import type { CustomSite } from "@/domain/site"
import type { Trip } from "@/domain/trip"
import type { Visit, VisitPhoto } from "@/domain/visit"
import { createPhotoFileUri } from "@/files/photo-files"

// Valid records with defaults, for scenarios, tests and benchmarks.

const TIMESTAMP = "2026-06-01T15:00:00.000Z"

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { siteId = "robie-house", visitDate = "2026-05-03" } = overrides
  const timestamp = `${visitDate}T17:00:00.000Z`
  return {
    id: `${siteId}-${visitDate}`,
    siteId,
    visitDate,
    rating: 4,
    notes: "",
    photos: [],
    featureIds: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  }
}

export function buildPhotos(idPrefix: string, photoCount: number): VisitPhoto[] {
  return Array.from({ length: photoCount }, (_, index) => {
    const id = `${idPrefix}-${index + 1}`
    return { id, fileUri: createPhotoFileUri(id) }
  })
}

export function buildCustomSite(overrides: Partial<CustomSite> = {}): CustomSite {
  return {
    id: "custom-site",
    name: "Willey House",
    style: "usonian",
    city: "Minneapolis",
    stateCode: "MN",
    latitude: 44.9604,
    longitude: -93.2086,
    yearCompleted: 1934,
    description: "",
    typicalFeatureIds: [],
    isCustom: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  }
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: "trip",
    name: "Chicago to Pittsburgh",
    origin: { name: "Chicago, IL", latitude: 41.85, longitude: -87.65 },
    destination: { name: "Pittsburgh, PA", latitude: 40.441, longitude: -79.996 },
    corridorRadiusMiles: 50,
    siteIds: ["unity-temple", "robie-house", "weltzheimer-johnson-house", "fallingwater"],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  }
}
