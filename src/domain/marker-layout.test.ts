import fc from "fast-check"

import { areOverlapping, layOutLabels, layOutStopMarkers } from "@/domain/marker-layout"
import type { Point } from "@/domain/route-projection"

const MAP_SIZE = { width: 300, height: 200 }
const ANCHOR = { text: "Chicago", x: 150, y: 100 }

const pointsArbitrary = fc.array(
  fc.record({ x: fc.nat(MAP_SIZE.width), y: fc.nat(MAP_SIZE.height) }),
  { maxLength: 100, size: "max" },
)

function layOutPoints(points: Point[]) {
  return layOutStopMarkers(
    points.map((point, index) => ({ ...point, stopNumber: index + 1, isDone: false })),
  )
}

it.each([
  { xValues: [0, 100], expectedTexts: ["1", "2"] },
  { xValues: [0, 1, 2, 100], expectedTexts: ["1–3", "4"] },
  { xValues: [0, 1, 100, 2], expectedTexts: ["3", "1–2, 4"] },
  { xValues: [0, 100, 1, 200, 2], expectedTexts: ["2", "4", "3 stops"] },
])("marks stops at $xValues as $expectedTexts", ({ xValues, expectedTexts }) => {
  const markers = layOutPoints(xValues.map((x) => ({ x, y: 0 })))

  expect(markers.map((marker) => marker.text)).toEqual(expectedTexts)
})

it("never overlaps two markers", () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const markers = layOutPoints(points)

      expect(
        markers.filter((marker) =>
          markers.some((other) => other !== marker && areOverlapping(marker, other)),
        ),
      ).toEqual([])
    }),
    { seed: 1 },
  )
})

it("gives every stop a marker", () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(layOutPoints(points).flatMap((marker) => marker.stops)).toHaveLength(points.length)
    }),
    { seed: 1 },
  )
})

it("moves a label below its point when a marker is above it", () => {
  const [label] = layOutLabels([ANCHOR], [{ x: 150, y: 80, width: 26, height: 26 }], MAP_SIZE)

  expect(label?.y).toBeGreaterThan(ANCHOR.y)
})

it("keeps a label inside the map", () => {
  const labels = layOutLabels([{ ...ANCHOR, x: 0 }], [], MAP_SIZE)

  expect(labels.map((label) => label.x - label.width / 2)).toEqual([0])
})

it("omits a label that would cover a marker", () => {
  expect(layOutLabels([ANCHOR], [{ ...ANCHOR, ...MAP_SIZE }], MAP_SIZE)).toEqual([])
})
