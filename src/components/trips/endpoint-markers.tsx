import type { GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { View } from "react-native"

import { MapText } from "@/components/trips/map-text"
import { ENDPOINT_DOT_SIZE, EndpointDot, MapOverlay } from "@/components/trips/route-markers"
import { type Box, layOutLabels } from "@/domain/marker-layout"
import { projectLocation, type Size } from "@/domain/route-projection"
import { listEndpoints, type TripEndpoints } from "@/domain/trip"
import { abbreviateEndpointName } from "@/domain/trip-endpoint"

const MAX_LABEL_CHARACTERS = 18

interface EndpointMarkersProps extends Size {
  endpoints: TripEndpoints
  projection: GeoProjection
  /** The areas that the names must not cover. */
  obstacles?: Box[]
}

export function EndpointMarkers({
  endpoints,
  projection,
  obstacles = [],
  width,
  height,
}: EndpointMarkersProps): ReactElement {
  const dots = listEndpoints(endpoints).map((endpoint) => ({
    ...projectLocation(projection, endpoint),
    ...ENDPOINT_DOT_SIZE,
    text: abbreviateEndpointName(endpoint, MAX_LABEL_CHARACTERS),
    id: endpoint === endpoints.origin ? "origin" : "destination",
  }))
  const labels = layOutLabels(dots, [...obstacles, ...dots], { width, height })

  return (
    <>
      {dots.map((dot) => (
        <MapOverlay key={dot.id} box={dot}>
          <EndpointDot />
        </MapOverlay>
      ))}
      {labels.map((label) => (
        <MapOverlay key={`${label.x},${label.y}`} box={label}>
          <View className="self-center rounded-md bg-background px-1.5 py-0.5">
            <MapText>{label.text}</MapText>
          </View>
        </MapOverlay>
      ))}
    </>
  )
}
