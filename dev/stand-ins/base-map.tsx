import { geoGraticule, geoPath, type GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { Path, Svg } from "react-native-svg"

import cityRows from "@/assets/data/us-cities.json"
import { getPinSize } from "@/components/map/pin-geometry"
import { StateOutlines } from "@/components/map/state-outlines"
import type { MapPin } from "@/domain/map-pin"
import { useIsDarkTheme } from "@/lib/theme"
import { NEIGHBORING_LAND } from "@dev/stand-ins/neighboring-land"
import { projectCoordinates, type Size } from "@dev/stand-ins/use-map-camera"

const LIGHT_COLORS = {
  water: "#cfe0ea",
  land: "#f5f2e9",
  foreignLand: "#e6e5dc",
  border: "#d6d0be",
  label: "#68655f",
}
const DARK_COLORS = {
  water: "#1d3042",
  land: "#393b38",
  foreignLand: "#2e312f",
  border: "#53554f",
  label: "#bdbbb5",
}

const GRID_STEP_DEGREES: Position = [0.016, 0.012]
/** In points per radian. */
const MIN_GRID_SCALE = 80_000
const LABEL_CANDIDATE_COUNT = 40
const LABEL_OFFSET = 13
const LABEL_SIZE = { width: 96, height: 44 }

type Position = [longitude: number, latitude: number]
type CityRow = [name: string, stateCode: string, latitude: number, longitude: number]

interface CityLabel {
  name: string
  x: number
  y: number
}

/** Returns the southwest and northeast corners of the view, inset by `margin` points. */
function getBounds(
  projection: GeoProjection,
  { width, height }: Size,
  margin = 0,
): [Position, Position] {
  return [
    projection.invert?.([margin, height - margin]) ?? [0, 0],
    projection.invert?.([width - margin, margin]) ?? [0, 0],
  ]
}

/** At the scale of a city no outline is in view, so a grid shows that the map moves. */
function getGridPath(projection: GeoProjection, size: Size): string {
  if (projection.scale() < MIN_GRID_SCALE) {
    return ""
  }
  const grid = geoGraticule().extent(getBounds(projection, size)).step(GRID_STEP_DEGREES)
  return geoPath(projection)(grid()) ?? ""
}

/** Returns the most populous cities in view, without those whose labels would collide. */
function layOutLabels(projection: GeoProjection, size: Size): CityLabel[] {
  const [[west, south], [east, north]] = getBounds(projection, size, LABEL_SIZE.height / 2)
  const candidates = (cityRows as CityRow[])
    .filter((row) => row[2] > south && row[2] < north && row[3] > west && row[3] < east)
    .slice(0, LABEL_CANDIDATE_COUNT)

  const labels: CityLabel[] = []
  for (const [name, , latitude, longitude] of candidates) {
    const { x, y } = projectCoordinates(projection, { latitude, longitude })
    const hasCollision = labels.some(
      (label) =>
        Math.abs(label.x - x) < LABEL_SIZE.width && Math.abs(label.y - y) < LABEL_SIZE.height,
    )
    if (!hasCollision) {
      labels.push({ name, x, y })
    }
  }
  return labels
}

function removeCoveredLabels(
  labels: CityLabel[],
  projection: GeoProjection,
  pins: MapPin[],
): CityLabel[] {
  const { width, height } = getPinSize(true)
  const pinTips = pins.map(({ coordinates }) => projectCoordinates(projection, coordinates))
  return labels.filter(({ x, y }) =>
    pinTips.every(
      (tip) => Math.abs(tip.x - x) > width || tip.y < y + LABEL_OFFSET / 2 || tip.y > y + height,
    ),
  )
}

interface BaseMapProps {
  projection: GeoProjection
  size: Size
  pins?: MapPin[]
}

/** Land, water and city names from the bundled data, in place of map tiles. */
export function BaseMap({ projection, size, pins = [] }: BaseMapProps): ReactElement {
  const colors = useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS
  const labels = removeCoveredLabels(layOutLabels(projection, size), projection, pins)
  const foreignLandPath = NEIGHBORING_LAND.map(
    (ring) => `M${ring.map(projection).join("L")}z`,
  ).join("")
  return (
    <Svg aria-hidden {...size} style={{ backgroundColor: colors.water }}>
      <Path d={foreignLandPath} fill={colors.foreignLand} />
      <StateOutlines projection={projection} stroke={colors.border} getFill={() => colors.land} />
      <Path d={getGridPath(projection, size)} fill="none" stroke={colors.border} opacity={0.4} />
      {labels.map(({ name, x, y }) => (
        <g key={`${x},${y}`} transform={`translate(${x} ${y})`} fill={colors.label}>
          <circle r={1.5} />
          <text y={LABEL_OFFSET} textAnchor="middle" fontFamily="system-ui" fontSize={10}>
            {name}
          </text>
        </g>
      ))}
    </Svg>
  )
}
