import { formatDistance } from "@/domain/distance"
import type { Itinerary, ItineraryStop } from "@/domain/itinerary"
import { formatCityAndState, type Site } from "@/domain/site"
import { formatCount } from "@/domain/text"
import { getFinalEndpoint } from "@/domain/trip"

export const STRAIGHT_LINE_NOTE = "Miles are straight-line, so the drive will be longer."

const COORDINATE_DECIMALS = 5

/** Gives the endpoints by name only, because either can be the user's own position. */
export function formatItinerary({ trip, stops, finalLegMiles, totalMiles }: Itinerary): string {
  const paragraphs = [
    [trip.name, `${formatCount(stops.length, "stop")}, ${formatDistance(totalMiles)}`],
    [`Start: ${trip.origin.name}`],
    ...stops.map(formatStop),
    [`End: ${getFinalEndpoint(trip).name} (${formatDistance(finalLegMiles)})`],
    [STRAIGHT_LINE_NOTE],
  ]
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n")
}

function formatStop({ site, stopNumber, legMiles }: ItineraryStop): string[] {
  return [`${stopNumber}. ${site.name} (${formatDistance(legMiles)})`, formatAddress(site)]
}

/** A site without a street address gets its coordinates, which every maps app accepts. */
function formatAddress(site: Site): string {
  if (!site.isCustom && site.streetAddress !== null) {
    return `${site.streetAddress}, ${formatCityAndState(site)}`
  }
  const latitude = site.latitude.toFixed(COORDINATE_DECIMALS)
  const longitude = site.longitude.toFixed(COORDINATE_DECIMALS)
  return `${formatCityAndState(site)} (${latitude}, ${longitude})`
}
