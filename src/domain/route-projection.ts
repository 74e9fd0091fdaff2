import {
  geoAzimuthalEquidistant,
  geoCentroid,
  geoCircle,
  geoPath,
  type GeoProjection,
} from "d3-geo"
import type { MultiPoint } from "geojson"

import { type Coordinates, EARTH_RADIUS_MILES, MILES_PER_DEGREE } from "@/domain/distance"

const CIRCLE_STEP_DEGREES = 45
/** Keeps the edges that clipping adds to an outline out of view. */
const CLIP_MARGIN = 2

/** Like every length on a map, in layout points. */
export interface Size {
  width: number
  height: number
}

export interface Point {
  x: number
  y: number
}

interface ProjectionOptions extends Size {
  /** The distance around each location that must be in view. Greater than 0. */
  radiusMiles: number
  padding: number
  /** Also kept in view, without moving the center. */
  otherLocations?: Coordinates[]
}

/**
 * Fits `locations` into a map. The projection is centered on them, so the great circle between two
 * locations is a straight line with a uniform scale.
 */
export function createRouteProjection(
  locations: Coordinates[],
  { width, height, radiusMiles, padding, otherLocations = [] }: ProjectionOptions,
): GeoProjection {
  const [longitude, latitude] = geoCentroid(toMultiPoint(locations))
  const createCircle = geoCircle<Coordinates>()
    .center(toPosition)
    .radius(radiusMiles / MILES_PER_DEGREE)
    .precision(CIRCLE_STEP_DEGREES)
  const circles = locations.map((location) => createCircle(location))

  return geoAzimuthalEquidistant()
    .rotate([-longitude, -latitude])
    .precision(0)
    .fitExtent(
      [
        [padding, padding],
        [width - padding, height - padding],
      ],
      { type: "GeometryCollection", geometries: [...circles, toMultiPoint(otherLocations)] },
    )
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ])
}

export function projectLocation(projection: GeoProjection, location: Coordinates): Point {
  // Only composite projections return null.
  const [x, y] = projection(toPosition(location)) as [number, number]
  return { x, y }
}

export function projectMiles(projection: GeoProjection, distanceMiles: number): number {
  return (distanceMiles / EARTH_RADIUS_MILES) * projection.scale()
}

/** Returns one SVG path with a dot for each location, which costs one native view for them all. */
export function getDotsPathData(
  projection: GeoProjection,
  locations: Coordinates[],
  radius: number,
): string {
  const getPathData = geoPath(projection).pointRadius(radius).digits(1)
  return getPathData(toMultiPoint(locations)) ?? ""
}

function toMultiPoint(locations: Coordinates[]): MultiPoint {
  return { type: "MultiPoint", coordinates: locations.map(toPosition) }
}

function toPosition({ latitude, longitude }: Coordinates): [number, number] {
  return [longitude, latitude]
}
