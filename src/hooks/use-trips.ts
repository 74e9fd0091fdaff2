import type { CalendarDate } from "@/domain/calendar-date"
import { findById, indexById } from "@/domain/collections"
import { createItinerary, getLastVisitDates, type Itinerary } from "@/domain/itinerary"
import type { Site } from "@/domain/site"
import { sortTripsNewestFirst } from "@/domain/trip"
import { useSites } from "@/hooks/use-sites"
import { useUserData } from "@/hooks/use-stores"

function useSitesById(): Map<string, Site> {
  return indexById(useSites())
}

function useLastVisitDates(): Map<string, CalendarDate> {
  return getLastVisitDates(useUserData((state) => state.visits))
}

/** Returns every trip's itinerary, newest first. */
export function useItineraries(): Itinerary[] {
  const trips = useUserData((state) => state.trips)
  const sitesById = useSitesById()
  const lastVisitDates = useLastVisitDates()
  return sortTripsNewestFirst(trips).map((trip) => createItinerary(trip, sitesById, lastVisitDates))
}

/** Returns undefined once the trip has been deleted. */
export function useItinerary(tripId: string): Itinerary | undefined {
  const trip = useUserData((state) => findById(state.trips, tripId))
  const sitesById = useSitesById()
  const lastVisitDates = useLastVisitDates()
  return trip && createItinerary(trip, sitesById, lastVisitDates)
}
