import type { Coordinates } from "@/domain/distance"

const US_BOUNDS = {
  contiguousStates: { south: 24.3, north: 49.5, west: -125, east: -66.8 },
  alaska: { south: 51, north: 71.6, west: -180, east: -129.9 },
  westernAleutians: { south: 51, north: 53.2, west: 172, east: 180 },
  hawaii: { south: 18.8, north: 22.4, west: -160.6, east: -154.7 },
}

/** Tests bounding boxes, so it also accepts coastal waters and the edges of Canada and Mexico. */
export function isWithinUsBounds({ latitude, longitude }: Coordinates): boolean {
  return Object.values(US_BOUNDS).some(
    ({ south, north, west, east }) =>
      latitude >= south && latitude <= north && longitude >= west && longitude <= east,
  )
}
