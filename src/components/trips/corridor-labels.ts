import type { Corridor } from "@/domain/corridor"
import { formatDistance } from "@/domain/distance"

/** Formats "25 mi off route", or "25 mi away" for a round trip. */
export function formatOffset(offsetMiles: number, { destination }: Corridor): string {
  return `${formatDistance(offsetMiles)} ${destination ? "off route" : "away"}`
}

export function describeCorridor({ destination, corridorRadiusMiles }: Corridor): string {
  return destination
    ? `Within ${corridorRadiusMiles} miles of a straight line from start to end`
    : `Within ${corridorRadiusMiles} straight-line miles of the start`
}
