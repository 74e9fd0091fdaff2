import { type CalendarDate, toCalendarDate } from "@/domain/calendar-date"
import { getDistanceMiles } from "@/domain/distance"
import type { Site } from "@/domain/site"
import { getFinalEndpoint, type Trip } from "@/domain/trip"
import type { Visit } from "@/domain/visit"

export interface ItineraryStop {
  site: Site
  /** From 1. */
  stopNumber: number
  /** From the previous stop, or from the origin. */
  legMiles: number
  lastVisitDate: CalendarDate | undefined
  /** A visit from before the day that the trip was created does not complete its stop. */
  isDone: boolean
}

export interface Itinerary {
  trip: Trip
  stops: ItineraryStop[]
  /** From the last stop to the final endpoint. */
  finalLegMiles: number
  totalMiles: number
  doneCount: number
}

/** Returns the date of the latest visit by site id. */
export function getLastVisitDates(visits: Visit[]): Map<string, CalendarDate> {
  const dates = new Map<string, CalendarDate>()
  for (const { siteId, visitDate } of visits) {
    if (visitDate > (dates.get(siteId) ?? "")) {
      dates.set(siteId, visitDate)
    }
  }
  return dates
}

export function createItinerary(
  trip: Trip,
  sitesById: Map<string, Site>,
  lastVisitDates: Map<string, CalendarDate>,
): Itinerary {
  const creationDate = toCalendarDate(new Date(trip.createdAt))
  const sites = trip.siteIds.flatMap((siteId) => sitesById.get(siteId) ?? [])
  const stops = sites.map((site, index) => {
    const lastVisitDate = lastVisitDates.get(site.id)
    return {
      site,
      stopNumber: index + 1,
      legMiles: getDistanceMiles(sites[index - 1] ?? trip.origin, site),
      lastVisitDate,
      isDone: lastVisitDate !== undefined && lastVisitDate >= creationDate,
    }
  })
  const finalLegMiles = getDistanceMiles(sites.at(-1) ?? trip.origin, getFinalEndpoint(trip))

  return {
    trip,
    stops,
    finalLegMiles,
    totalMiles: stops.reduce((sum, stop) => sum + stop.legMiles, finalLegMiles),
    doneCount: stops.filter((stop) => stop.isDone).length,
  }
}
