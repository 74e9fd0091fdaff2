import { geoInterpolate } from "d3-geo"
import fc from "fast-check"

import { BUILT_IN_SITES } from "@/catalog/sites"
import { type Corridor, findNextRadius, getNearestEntry, searchCorridor } from "@/domain/corridor"
import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import { buildCustomSite, buildTrip } from "@dev/scenarios/records"

const CHICAGO_TO_PITTSBURGH = buildTrip()
const SAMPLE_COUNT = 2000

const endpointArbitrary = fc.record({
  name: fc.constant("Endpoint"),
  latitude: fc.integer({ min: 25_000, max: 49_000 }).map((value) => value / 1000),
  longitude: fc.integer({ min: -124_000, max: -67_000 }).map((value) => value / 1000),
})

function measureOffsetMiles(position: Coordinates, corridor: Corridor) {
  const { insideEntries, outsideEntries } = searchCorridor([buildCustomSite(position)], corridor)
  return getNearestEntry([...insideEntries, ...outsideEntries]).offsetMiles
}

function sampleOffsetMiles(position: Coordinates, start: Coordinates, end: Coordinates) {
  const interpolate = geoInterpolate(
    [start.longitude, start.latitude],
    [end.longitude, end.latitude],
  )
  const distances = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const [longitude, latitude] = interpolate(index / SAMPLE_COUNT)
    return getDistanceMiles(position, { latitude, longitude })
  })
  return Math.min(...distances)
}

function findInsideIds(corridor: Corridor) {
  return searchCorridor(BUILT_IN_SITES, corridor).insideEntries.map((entry) => entry.site.id)
}

it("leaves Bradley House out of the 50-mile corridor from Chicago to Pittsburgh", () => {
  const { outsideEntries } = searchCorridor(BUILT_IN_SITES, CHICAGO_TO_PITTSBURGH)

  expect(getNearestEntry(outsideEntries)).toMatchObject({
    site: { id: "bradley-house" },
    offsetMiles: expect.closeTo(52, 0),
  })
})

it("reverses the order when the endpoints are swapped", () => {
  const { origin, destination } = CHICAGO_TO_PITTSBURGH
  const returnTrip = buildTrip({ origin: destination ?? origin, destination: origin })

  expect(findInsideIds(returnTrip)).toEqual(findInsideIds(CHICAGO_TO_PITTSBURGH).reverse())
})

it("lists the sites of a round trip nearest first", () => {
  const siteIds = findInsideIds(buildTrip({ destination: null }))

  expect([siteIds[0], siteIds.at(-1)]).toEqual(["rookery-lobby", "fabyan-villa"])
})

it("measures the offset within a mile of sampling the segment", () => {
  fc.assert(
    fc.property(
      endpointArbitrary,
      endpointArbitrary,
      endpointArbitrary,
      (origin, destination, position) => {
        const offsetMiles = measureOffsetMiles(position, buildTrip({ origin, destination }))

        expect(
          Math.abs(offsetMiles - sampleOffsetMiles(position, origin, destination)),
        ).toBeLessThan(1)
      },
    ),
    { seed: 1 },
  )
})

it("measures across the antimeridian", () => {
  const corridor = buildTrip({
    origin: { name: "West", latitude: 0, longitude: 179 },
    destination: { name: "East", latitude: 0, longitude: -179 },
  })

  expect(measureOffsetMiles({ latitude: 1, longitude: 180 }, corridor)).toBeCloseTo(69.1, 1)
})

it.each([
  [25, 50],
  [50, 100],
  [100, undefined],
] as const)("follows a radius of %s with %s", (radiusMiles, expectedMiles) => {
  expect(findNextRadius(radiusMiles)).toBe(expectedMiles)
})
