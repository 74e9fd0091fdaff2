import type { GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { Circle, Line } from "react-native-svg"

import type { Corridor } from "@/domain/corridor"
import { projectLocation, projectMiles } from "@/domain/route-projection"
import { useThemeColor } from "@/lib/theme"

const OPACITY = 0.14

interface CorridorShapeProps {
  corridor: Corridor
  projection: GeoProjection
}

/** Shades the corridor inside an `<Svg>`. */
export function CorridorShape({ corridor, projection }: CorridorShapeProps): ReactElement {
  const color = useThemeColor("accent")
  const radius = projectMiles(projection, corridor.corridorRadiusMiles)
  const start = projectLocation(projection, corridor.origin)
  if (!corridor.destination) {
    return <Circle cx={start.x} cy={start.y} r={radius} fill={color} opacity={OPACITY} />
  }

  const end = projectLocation(projection, corridor.destination)
  const line = { x1: start.x, y1: start.y, x2: end.x, y2: end.y, stroke: color }
  return (
    <>
      <Line {...line} strokeWidth={2 * radius} strokeLinecap="round" strokeOpacity={OPACITY} />
      <Line {...line} strokeWidth={1.5} strokeDasharray="4 4" />
    </>
  )
}
