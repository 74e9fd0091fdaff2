import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import type { Site } from "@/domain/site"

export const DUPLICATE_RADIUS_METERS = 50

const METERS_PER_MILE = 1609.344
/** Keeps the radius inclusive despite floating-point error. */
const TOLERANCE_METERS = 0.001

/** Returns the nearest site within the duplicate radius, other than the one being edited. */
export function findPossibleDuplicate(
  sites: Site[],
  coordinates: Coordinates,
  editedSiteId?: string,
): Site | undefined {
  const [nearest] = sites
    .filter((site) => site.id !== editedSiteId)
    .map((site) => ({ site, meters: getDistanceMiles(coordinates, site) * METERS_PER_MILE }))
    .filter(({ meters }) => meters <= DUPLICATE_RADIUS_METERS + TOLERANCE_METERS)
    .sort((left, right) => left.meters - right.meters)
  return nearest?.site
}
