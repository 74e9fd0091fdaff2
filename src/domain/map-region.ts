import {
  type Coordinates,
  getDistanceMiles,
  MILES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from "@/domain/distance"

/** A center, and the degrees that the region spans from edge to edge. */
export interface MapRegion extends Coordinates {
  latitudeDelta: number
  longitudeDelta: number
}

export const CONTINENTAL_US_REGION: MapRegion = {
  latitude: 38,
  longitude: -96,
  latitudeDelta: 28,
  longitudeDelta: 62,
}

const NEARBY_SITE_COUNT = 5
const NEARBY_MARGIN_FACTOR = 1.4
const MIN_RADIUS_MILES = 2
const MAX_RADIUS_MILES = 600

/** The length of a degree of longitude at `latitude`, as a fraction of a degree of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos(latitude * RADIANS_PER_DEGREE)
}

function getRegionAround(center: Coordinates, radiusMiles: number): MapRegion {
  const { latitude, longitude } = center
  const latitudeDelta = (2 * radiusMiles) / MILES_PER_DEGREE
  const longitudeDelta = latitudeDelta / getLongitudeScale(latitude)
  return { latitude, longitude, latitudeDelta, longitudeDelta: Math.min(longitudeDelta, 180) }
}

/** Returns a region that is centered on `position` and wide enough to show the nearest sites. */
export function getNearbyRegion(position: Coordinates, sites: Coordinates[]): MapRegion {
  const nearestDistances = sites
    .map((site) => getDistanceMiles(position, site) * NEARBY_MARGIN_FACTOR)
    .sort((left, right) => left - right)
    .slice(0, NEARBY_SITE_COUNT)
  const radiusMiles = Math.max(MIN_RADIUS_MILES, ...nearestDistances)
  return getRegionAround(position, Math.min(radiusMiles, MAX_RADIUS_MILES))
}

/** Returns the neighborhood of a dropped pin, or the continental US while there is no pin. */
export function getPinRegion(coordinates: Coordinates | null): MapRegion {
  return coordinates ? getRegionAround(coordinates, MIN_RADIUS_MILES) : CONTINENTAL_US_REGION
}
