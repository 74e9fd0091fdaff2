import type { Coordinates } from "@/domain/distance"

export const CORRIDOR_RADII_MILES = [25, 50, 100] as const
export type CorridorRadiusMiles = (typeof CORRIDOR_RADII_MILES)[number]

export const MAX_TRIP_NAME_CHARACTERS = 80

/** Bounds the time that ordering the stops takes. Every built-in site fits in one trip. */
export const MAX_STOPS_PER_TRIP = 100

/** A copy of a city's or site's name and position, so that it outlives a deleted site. */
export interface TripEndpoint extends Coordinates {
  name: string
}

export interface Trip {
  id: string
  name: string
  origin: TripEndpoint
  /** Null for a round trip. */
  destination: TripEndpoint | null
  corridorRadiusMiles: CorridorRadiusMiles
  /** The stops, in travel order. */
  siteIds: string[]
  createdAt: string
  updatedAt: string
}
