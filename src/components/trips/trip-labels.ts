import { formatDistance } from "@/domain/distance"
import type { Itinerary } from "@/domain/itinerary"
import { formatCount } from "@/domain/text"

/** Returns facts such as ["4 stops", "508 mi"]. */
export function getTripFacts({ stops, totalMiles }: Itinerary): string[] {
  return stops.length === 0
    ? ["No stops"]
    : [formatCount(stops.length, "stop"), formatDistance(totalMiles)]
}

export function formatTripProgress({ stops, doneCount }: Itinerary): string {
  return doneCount === stops.length ? "All done" : `${doneCount} of ${stops.length} done`
}
