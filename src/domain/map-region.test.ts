import { getNearbyRegion } from "@/domain/map-region"

const POSITION = { latitude: 40, longitude: -90 }

function createSitesToTheNorth(latitudeOffsets: number[]) {
  return latitudeOffsets.map((offset) => ({ ...POSITION, latitude: POSITION.latitude + offset }))
}

it.each([
  ["the five nearest sites, with a margin", [9, 0.2, 0.4, 0.6, 0.8, 1], 2.8],
  ["4 miles when the user is at the only site", [0], 0.058],
  ["1,200 miles when every site is far away", [40], 17.368],
])("spans %s", (_description, latitudeOffsets, expectedDelta) => {
  const region = getNearbyRegion(POSITION, createSitesToTheNorth(latitudeOffsets))

  expect(region.latitudeDelta).toBeCloseTo(expectedDelta)
})
