import { formatDistance, getDistanceMiles } from "@/domain/distance"

it("measures LAX to JFK as about 2,470 miles", () => {
  const lax = { latitude: 33.9425, longitude: -118.4081 }
  const jfk = { latitude: 40.6397, longitude: -73.7789 }

  expect(getDistanceMiles(lax, jfk)).toBeCloseTo(2470, -1)
})

it("measures antipodes as half the circumference", () => {
  const distanceMiles = getDistanceMiles(
    { latitude: 40, longitude: -90 },
    { latitude: -40, longitude: 90 },
  )

  expect(distanceMiles).toBeCloseTo(12_437, 0)
})

it.each([
  [0, "0.0 mi"],
  [9.94, "9.9 mi"],
  [9.96, "10 mi"],
  [10, "10 mi"],
  [1234.4, "1,234 mi"],
])("formats %d miles as %s", (distanceMiles, expected) => {
  expect(formatDistance(distanceMiles)).toBe(expected)
})
