import type { Point, Size } from "@/domain/route-projection"

export const MARKER_HEIGHT = 26
const MARKER_PADDING = 14
const LABEL_HEIGHT = 20
/** An upper estimate for the map's font, which has a fixed size. */
const CHARACTER_WIDTH = 8
const MAX_RANGE_COUNT = 2
/** The vertical offsets from its point at which a label is tried, best first. */
const LABEL_OFFSETS = [-20, 20, -28, 28, -36, 36, -44, 44]

/** A rectangle by its center. */
export interface Box extends Point, Size {}

interface MapLabel extends Box {
  text: string
}

interface StopPoint extends Point {
  stopNumber: number
  isDone: boolean
}

interface StopMarker extends MapLabel {
  stops: StopPoint[]
}

/** Returns markers that do not overlap. Stops that would overlap share one, such as "2–5". */
export function layOutStopMarkers(stops: StopPoint[]): StopMarker[] {
  return stops.map((stop) => createMarker([stop])).reduce(addMarker, [])
}

function addMarker(markers: StopMarker[], newMarker: StopMarker): StopMarker[] {
  const overlappingMarker = markers.find((marker) => areOverlapping(marker, newMarker))
  if (!overlappingMarker) {
    return [...markers, newMarker]
  }
  // The merged marker is wider and has moved, so it can overlap another.
  return addMarker(
    markers.filter((marker) => marker !== overlappingMarker),
    createMarker([...overlappingMarker.stops, ...newMarker.stops]),
  )
}

function createMarker(stops: StopPoint[]): StopMarker {
  const text = formatStopNumbers(stops.map((stop) => stop.stopNumber))
  return {
    stops,
    text,
    x: stops.reduce((sum, stop) => sum + stop.x, 0) / stops.length,
    y: stops.reduce((sum, stop) => sum + stop.y, 0) / stops.length,
    width: Math.max(MARKER_HEIGHT, text.length * CHARACTER_WIDTH + MARKER_PADDING),
    height: MARKER_HEIGHT,
  }
}

/** Formats "4", "1–3" or "1–3, 7", and "5 stops" where more ranges would be needed. */
function formatStopNumbers(stopNumbers: number[]): string {
  const numbers = [...stopNumbers].sort((left, right) => left - right)
  const rangeStarts = numbers.filter((number, index) => numbers[index - 1] !== number - 1)
  const rangeEnds = numbers.filter((number, index) => numbers[index + 1] !== number + 1)
  if (rangeStarts.length > MAX_RANGE_COUNT) {
    return `${numbers.length} stops`
  }
  return rangeStarts
    .map((start, index) => (start === rangeEnds[index] ? start : `${start}–${rangeEnds[index]}`))
    .join(", ")
}

/** Puts each text above or below its point, clear of `obstacles`. Omits one that fits nowhere. */
export function layOutLabels(
  anchors: (Point & { text: string })[],
  obstacles: Box[],
  mapSize: Size,
): MapLabel[] {
  const labels: MapLabel[] = []
  for (const anchor of anchors) {
    const { text } = anchor
    const width = text.length * CHARACTER_WIDTH + MARKER_PADDING
    const x = Math.min(Math.max(anchor.x, width / 2), mapSize.width - width / 2)
    const label = LABEL_OFFSETS.map((offset) => anchor.y + offset)
      .filter((y) => y >= LABEL_HEIGHT / 2 && y <= mapSize.height - LABEL_HEIGHT / 2)
      .map((y) => ({ text, x, y, width, height: LABEL_HEIGHT }))
      .find((box) => ![...obstacles, ...labels].some((other) => areOverlapping(box, other)))
    if (label) {
      labels.push(label)
    }
  }
  return labels
}

export function areOverlapping(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2
  )
}
