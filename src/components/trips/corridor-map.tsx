import type { GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Path, Svg } from "react-native-svg"
import { useStore } from "zustand"

import { BaseMap } from "@/components/trips/base-map"
import { CorridorShape } from "@/components/trips/corridor-shape"
import { EndpointMarkers } from "@/components/trips/endpoint-markers"
import type { Corridor } from "@/domain/corridor"
import {
  createRouteProjection,
  getDotsPathData,
  projectLocation,
  type Size,
} from "@/domain/route-projection"
import type { Site } from "@/domain/site"
import { listEndpoints } from "@/domain/trip"
import { useThemeColor } from "@/lib/theme"
import type { TripEditorStore } from "@/stores/trip-editor-store"

const PADDING = 12
const SITE_DOT_RADIUS = 3
const STOP_DOT_RADIUS = 5.5
const DOT_SIZE = { width: 2 * STOP_DOT_RADIUS, height: 2 * STOP_DOT_RADIUS }

interface CorridorMapProps extends Size {
  editor: TripEditorStore
  corridor: Corridor
  sites: Site[]
}

/** The searched area, with a dot for each of `sites` that is filled once the site is a stop. */
export function CorridorMap({ editor, corridor, sites, ...size }: CorridorMapProps): ReactElement {
  const accentColor = useThemeColor("accent")
  const backgroundColor = useThemeColor("background")
  const projection = createRouteProjection(listEndpoints(corridor), {
    ...size,
    radiusMiles: corridor.corridorRadiusMiles,
    padding: PADDING,
    otherLocations: sites,
  })
  const dots = sites.map((site) => ({ ...projectLocation(projection, site), ...DOT_SIZE }))

  return (
    <>
      <BaseMap {...size} projection={projection} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <CorridorShape corridor={corridor} projection={projection} />
        <Path
          d={getDotsPathData(projection, sites, SITE_DOT_RADIUS)}
          fill={backgroundColor}
          stroke={accentColor}
          strokeWidth={1.5}
        />
        <StopDots editor={editor} sites={sites} projection={projection} />
      </Svg>
      <EndpointMarkers {...size} endpoints={corridor} projection={projection} obstacles={dots} />
    </>
  )
}

interface StopDotsProps extends Pick<CorridorMapProps, "editor" | "sites"> {
  projection: GeoProjection
}

/** The only part of the map that renders again when a stop is toggled. */
function StopDots({ editor, sites, projection }: StopDotsProps): ReactElement {
  const accentColor = useThemeColor("accent")
  const stopIds = new Set(useStore(editor, (state) => state.draft.siteIds))
  const stops = sites.filter((site) => stopIds.has(site.id))
  return <Path d={getDotsPathData(projection, stops, STOP_DOT_RADIUS)} fill={accentColor} />
}
