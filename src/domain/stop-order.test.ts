import fc from "fast-check"

import { BUILT_IN_SITES } from "@/catalog/sites"
import { orderStops } from "@/domain/stop-order"

function createEquatorPoint(longitude: number) {
  return { latitude: 0, longitude }
}

it.each([
  { name: "no stops", start: 0, stops: [], end: 5, expected: [] },
  {
    name: "stops between the endpoints",
    start: 0,
    stops: [3, 1, 4, 2],
    end: 5,
    expected: [1, 2, 3, 4],
  },
  { name: "a westward trip", start: 5, stops: [3, 1, 4, 2], end: 0, expected: [4, 3, 2, 1] },
  { name: "a stop behind the start", start: 0, stops: [1, -2, 3], end: 5, expected: [-2, 1, 3] },
  { name: "stops at one position", start: 0, stops: [2, 1, 2], end: 5, expected: [1, 2, 2] },
])("orders $name", ({ start, stops, end, expected }) => {
  const orderedStops = orderStops(
    createEquatorPoint(start),
    stops.map(createEquatorPoint),
    createEquatorPoint(end),
  )

  expect(orderedStops.map((stop) => stop.longitude)).toEqual(expected)
})

it("goes around a square on a round trip, and not across it", () => {
  const start = { latitude: 0, longitude: 0 }
  const oppositeCorner = { latitude: 1, longitude: 1 }
  const stops = [oppositeCorner, { latitude: 0, longitude: 1 }, { latitude: 1, longitude: 0 }]

  expect(orderStops(start, stops, start)[1]).toBe(oppositeCorner)
})

it("returns each stop exactly once", () => {
  const siteArbitrary = fc.constantFrom(...BUILT_IN_SITES)

  fc.assert(
    fc.property(
      siteArbitrary,
      fc.shuffledSubarray(BUILT_IN_SITES),
      siteArbitrary,
      (start, stops, end) => {
        const orderedIds = orderStops(start, stops, end).map((site) => site.id)

        expect(orderedIds.sort()).toEqual(stops.map((site) => site.id).sort())
      },
    ),
    { seed: 1, numRuns: 30 },
  )
})
