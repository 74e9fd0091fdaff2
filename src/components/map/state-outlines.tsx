import { geoPath, type GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { G, Path } from "react-native-svg"

import { STATE_OUTLINES } from "@/catalog/state-outlines"
import type { StateCode } from "@/domain/us-states"

/** A hook, so that React Compiler projects the outlines again only when `projection` changes. */
function useStatePaths(projection: GeoProjection): { stateCode: StateCode; pathData: string }[] {
  const getPathData = geoPath(projection).digits(1)
  return STATE_OUTLINES.flatMap(({ stateCode, geometry }) => {
    const pathData = getPathData(geometry)
    return pathData === null ? [] : [{ stateCode, pathData }]
  })
}

interface StateOutlinesProps {
  projection: GeoProjection
  stroke: string
  getFill: (stateCode: StateCode) => string
}

/** Draws the bundled state outlines inside an `<Svg>`. It needs no map tiles. */
export function StateOutlines({ projection, stroke, getFill }: StateOutlinesProps): ReactElement {
  const statePaths = useStatePaths(projection)
  return (
    <G stroke={stroke} strokeLinejoin="round">
      {statePaths.map(({ stateCode, pathData }) => (
        <Path key={stateCode} d={pathData} fill={getFill(stateCode)} />
      ))}
    </G>
  )
}
