import {
  type Coordinates,
  EARTH_RADIUS_MILES,
  getDistanceMiles,
  RADIANS_PER_DEGREE,
} from "@/domain/distance"
import type { Site } from "@/domain/site"
import {
  CORRIDOR_RADII_MILES,
  type CorridorRadiusMiles,
  getFinalEndpoint,
  type TripEndpoints,
} from "@/domain/trip"

/** The area within a radius of the great-circle segment between two endpoints. */
export interface Corridor extends TripEndpoints {
  corridorRadiusMiles: CorridorRadiusMiles
}

export interface CorridorEntry {
  site: Site
  /** The distance to the nearest point of the segment. */
  offsetMiles: number
  /** The position along the segment, negative behind the origin. A round trip uses the offset. */
  alongTrackMiles: number
}

/** Both lists are in travel order. */
export interface CorridorSearchResult {
  insideEntries: CorridorEntry[]
  outsideEntries: CorridorEntry[]
}

export function searchCorridor(sites: Site[], corridor: Corridor): CorridorSearchResult {
  const entries = measureSites(sites, corridor.origin, getFinalEndpoint(corridor)).sort(
    (left, right) => left.alongTrackMiles - right.alongTrackMiles,
  )
  return {
    insideEntries: entries.filter((entry) => entry.offsetMiles <= corridor.corridorRadiusMiles),
    outsideEntries: entries.filter((entry) => entry.offsetMiles > corridor.corridorRadiusMiles),
  }
}

/** `entries` must not be empty. */
export function getNearestEntry(entries: CorridorEntry[]): CorridorEntry {
  return entries.reduce((nearest, entry) =>
    entry.offsetMiles < nearest.offsetMiles ? entry : nearest,
  )
}

export function findNextRadius(radiusMiles: CorridorRadiusMiles): CorridorRadiusMiles | undefined {
  return CORRIDOR_RADII_MILES.find((otherRadiusMiles) => otherRadiusMiles > radiusMiles)
}

function measureSites(sites: Site[], start: Coordinates, end: Coordinates): CorridorEntry[] {
  const segmentMiles = getDistanceMiles(start, end)
  const segmentBearing = getBearingRadians(start, end)

  return sites.map((site) => {
    const startMiles = getDistanceMiles(start, site)
    if (segmentMiles === 0) {
      return { site, offsetMiles: startMiles, alongTrackMiles: startMiles }
    }
    // Solves the right spherical triangle whose hypotenuse runs from start to site.
    const hypotenuse = startMiles / EARTH_RADIUS_MILES
    const angle = getBearingRadians(start, site) - segmentBearing
    const crossTrackMiles = EARTH_RADIUS_MILES * Math.asin(Math.sin(hypotenuse) * Math.sin(angle))
    const alongTrackMiles =
      EARTH_RADIUS_MILES * Math.atan2(Math.sin(hypotenuse) * Math.cos(angle), Math.cos(hypotenuse))

    const isBesideSegment = alongTrackMiles >= 0 && alongTrackMiles <= segmentMiles
    const offsetMiles = isBesideSegment
      ? Math.abs(crossTrackMiles)
      : Math.min(startMiles, getDistanceMiles(end, site))
    return { site, offsetMiles, alongTrackMiles }
  })
}

/** The initial direction of the great circle, clockwise from north. */
function getBearingRadians(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE
  const toLatitude = to.latitude * RADIANS_PER_DEGREE
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE
  return Math.atan2(
    Math.sin(longitudeDelta) * Math.cos(toLatitude),
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
      Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta),
  )
}
