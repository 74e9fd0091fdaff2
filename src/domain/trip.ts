import type { Coordinates } from "@/domain/distance"
import { compareStrings } from "@/domain/text"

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

export type TripEndpoints = Pick<Trip, "origin" | "destination">

/** What the user chooses in the editor. Its `siteIds` are in no particular order. */
export type TripPlan = Pick<Trip, "origin" | "destination" | "corridorRadiusMiles" | "siteIds">

export function getFinalEndpoint({ origin, destination }: TripEndpoints): TripEndpoint {
  return destination ?? origin
}

/** Returns one endpoint for a round trip, and two otherwise. */
export function listEndpoints({ origin, destination }: TripEndpoints): TripEndpoint[] {
  return destination ? [origin, destination] : [origin]
}

export function sortTripsNewestFirst(trips: Trip[]): Trip[] {
  return [...trips].sort((left, right) => compareStrings(right.createdAt, left.createdAt))
}
