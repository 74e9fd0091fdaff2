import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Polyline, Svg } from "react-native-svg"

import { BaseMap } from "@/components/trips/base-map"
import { EndpointMarkers } from "@/components/trips/endpoint-markers"
import { MapOverlay, StopBadge } from "@/components/trips/route-markers"
import type { Itinerary } from "@/domain/itinerary"
import { layOutStopMarkers } from "@/domain/marker-layout"
import { createRouteProjection, projectLocation, type Size } from "@/domain/route-projection"
import { getFinalEndpoint } from "@/domain/trip"
import { useThemeColor } from "@/lib/theme"

/** Half the width of a marker such as "10–12, 19". */
const PADDING = 44
const MIN_VISIBLE_RADIUS_MILES = 1

interface RouteMapProps extends Size {
  itinerary: Itinerary
}

/** A trip's legs and numbered stops. */
export function RouteMap({ itinerary: { trip, stops }, ...size }: RouteMapProps): ReactElement {
  const routeColor = useThemeColor("accent")
  const locations = [trip.origin, ...stops.map((stop) => stop.site), getFinalEndpoint(trip)]
  const projection = createRouteProjection(locations, {
    ...size,
    radiusMiles: MIN_VISIBLE_RADIUS_MILES,
    padding: PADDING,
  })
  const points = locations.map((location) => projectLocation(projection, location))
  const markers = layOutStopMarkers(
    stops.map((stop) => ({ ...stop, ...projectLocation(projection, stop.site) })),
  )

  return (
    <>
      <BaseMap {...size} projection={projection} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={routeColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <EndpointMarkers {...size} endpoints={trip} projection={projection} obstacles={markers} />
      {markers.map((marker) => (
        <MapOverlay key={marker.stops[0]?.stopNumber} box={marker}>
          <StopBadge text={marker.text} isDone={marker.stops.every((stop) => stop.isDone)} />
        </MapOverlay>
      ))}
    </>
  )
}
