import type { Trip, TripEndpoint, TripPlan } from "@/domain/trip"

/** A plan whose origin may not have been chosen yet. */
export interface TripDraft extends Omit<TripPlan, "origin"> {
  origin: TripEndpoint | null
}

const EMPTY_DRAFT: TripDraft = {
  origin: null,
  destination: null,
  corridorRadiusMiles: 50,
  siteIds: [],
}

export function createTripDraft(savedTrip: Trip | undefined): TripDraft {
  const { origin, destination, corridorRadiusMiles, siteIds } = savedTrip ?? EMPTY_DRAFT
  return { origin, destination, corridorRadiusMiles, siteIds }
}

export function areTripDraftsEqual(left: TripDraft, right: TripDraft): boolean {
  return (
    areEndpointsEqual(left.origin, right.origin) &&
    areEndpointsEqual(left.destination, right.destination) &&
    left.corridorRadiusMiles === right.corridorRadiusMiles &&
    left.siteIds.length === right.siteIds.length &&
    left.siteIds.every((siteId) => right.siteIds.includes(siteId))
  )
}

/** A trip whose destination is its origin is a round trip. */
export function normalizeRoundTrip(draft: TripDraft): TripDraft {
  return areEndpointsEqual(draft.origin, draft.destination)
    ? { ...draft, destination: null }
    : draft
}

function areEndpointsEqual(left: TripEndpoint | null, right: TripEndpoint | null): boolean {
  return (
    left?.name === right?.name &&
    left?.latitude === right?.latitude &&
    left?.longitude === right?.longitude
  )
}
