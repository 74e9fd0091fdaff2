import { geoMercator, type GeoProjection } from "d3-geo"
import { type DOMAttributes, type MouseEvent, useRef, useState } from "react"

import type { Coordinates } from "@/domain/distance"
import { getLongitudeScale, type MapRegion } from "@/domain/map-region"

export interface Size {
  width: number
  height: number
}

type Point = [x: number, y: number]

/** Both scales are in points per radian. */
const MIN_SCALE = 150
const MAX_SCALE = 20_000_000
const WHEEL_DELTA_PER_DOUBLING = 250
const DRAG_THRESHOLD_POINTS = 4

function fitRegion(region: MapRegion, { width, height }: Size): GeoProjection {
  const pointsPerDegree = Math.min(
    width / region.longitudeDelta,
    (height / region.latitudeDelta) * getLongitudeScale(region.latitude),
  )
  return geoMercator()
    .center([region.longitude, region.latitude])
    .scale((pointsPerDegree * 180) / Math.PI)
    .translate([width / 2, height / 2])
}

/** Scales `projection` by `zoomFactor`, and moves what was at `from` to `to`. */
function moveProjection(
  projection: GeoProjection,
  from: Point,
  to: Point,
  zoomFactor = 1,
): GeoProjection {
  return geoMercator()
    .center(projection.invert?.(from) ?? projection.center())
    .scale(Math.min(Math.max(projection.scale() * zoomFactor, MIN_SCALE), MAX_SCALE))
    .translate(to)
}

export function projectCoordinates(
  projection: GeoProjection,
  { latitude, longitude }: Coordinates,
): { x: number; y: number } {
  const [x, y] = projection([longitude, latitude]) ?? [0, 0]
  return { x, y }
}

export function getEventPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect()
  return [clientX - left, clientY - top]
}

/** Starts at `targetRegion`. A drag pans, and the wheel or a trackpad zooms. */
export function useMapCamera(
  targetRegion: MapRegion,
  size: Size,
): { projection: GeoProjection; gestureHandlers: DOMAttributes<HTMLElement> } {
  const [camera, setCamera] = useState<{ targetRegion: MapRegion; projection: GeoProjection }>()
  const dragRef = useRef<{ start: Point; projection: GeoProjection; hasMoved: boolean }>(null)
  const projection =
    camera?.targetRegion === targetRegion ? camera.projection : fitRegion(targetRegion, size)

  const gestureHandlers: DOMAttributes<HTMLElement> = {
    onPointerDown: (event) => {
      dragRef.current = { start: getEventPoint(event), projection, hasMoved: false }
    },
    onPointerMove: (event) => {
      const drag = dragRef.current
      if (!drag || event.buttons === 0) {
        return
      }
      const [x, y] = getEventPoint(event)
      if (
        drag.hasMoved ||
        Math.hypot(x - drag.start[0], y - drag.start[1]) > DRAG_THRESHOLD_POINTS
      ) {
        dragRef.current = { ...drag, hasMoved: true }
        event.currentTarget.setPointerCapture(event.pointerId)
        setCamera({ targetRegion, projection: moveProjection(drag.projection, drag.start, [x, y]) })
      }
    },
    // A browser ends a drag with a click.
    onClickCapture: (event) => {
      if (dragRef.current?.hasMoved) {
        event.stopPropagation()
      }
      dragRef.current = null
    },
    onWheel: (event) => {
      const point = getEventPoint(event)
      const zoomFactor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING)
      setCamera({ targetRegion, projection: moveProjection(projection, point, point, zoomFactor) })
    },
  }

  return { projection, gestureHandlers }
}
