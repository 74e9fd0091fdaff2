import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import { getLongitudeScale } from "@/domain/map-region"
import type { Site, SiteStyle } from "@/domain/site"

export interface PinAppearance {
  /** Null for the pin that the user drops in the custom site editor. */
  style: SiteStyle | null
  isFilled: boolean
  isCustom: boolean
}

export interface MapPin {
  id: string
  /** Read by screen readers. */
  label: string
  coordinates: Coordinates
  appearance: PinAppearance
}

export const DROPPED_PIN_APPEARANCE: PinAppearance = { style: null, isFilled: true, isCustom: true }

/** Pins that are closer on screen than the width of a pin's head cover each other. */
const OVERLAP_DISTANCE_POINTS = 24

export function createDroppedPin(coordinates: Coordinates): MapPin {
  return { id: "dropped", label: "Dropped pin", coordinates, appearance: DROPPED_PIN_APPEARANCE }
}

/**
 * Returns `pressedSite`, then the sites whose pins overlap its pin, nearest first.
 * `degreesPerPoint` is the map's scale, in degrees of longitude.
 */
export function findOverlappingSites(
  sites: Site[],
  pressedSite: Site,
  degreesPerPoint: number,
): Site[] {
  const maxLongitudeDelta = OVERLAP_DISTANCE_POINTS * degreesPerPoint
  const maxLatitudeDelta = maxLongitudeDelta * getLongitudeScale(pressedSite.latitude)
  const otherSites = sites
    .filter(
      (site) =>
        site.id !== pressedSite.id &&
        Math.abs(site.longitude - pressedSite.longitude) <= maxLongitudeDelta &&
        Math.abs(site.latitude - pressedSite.latitude) <= maxLatitudeDelta,
    )
    .map((site) => ({ site, distanceMiles: getDistanceMiles(pressedSite, site) }))
    .sort((left, right) => left.distanceMiles - right.distanceMiles)
  return [pressedSite, ...otherSites.map(({ site }) => site)]
}
