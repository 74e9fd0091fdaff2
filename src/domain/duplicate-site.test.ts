import { findPossibleDuplicate } from "@/domain/duplicate-site"
import { buildCustomSite } from "@dev/scenarios/records"

const PIN = { latitude: 45, longitude: -93 }
const METERS_PER_LATITUDE_DEGREE = 111_195.08

function buildSiteAt(distanceMeters: number) {
  const latitude = PIN.latitude + distanceMeters / METERS_PER_LATITUDE_DEGREE
  return buildCustomSite({ ...PIN, latitude, id: `${distanceMeters}m` })
}

it("includes a site at exactly 50 m", () => {
  expect(findPossibleDuplicate([buildSiteAt(50)], PIN)?.id).toBe("50m")
})

it("excludes a site just beyond 50 m", () => {
  expect(findPossibleDuplicate([buildSiteAt(50.01)], PIN)).toBeUndefined()
})

it("returns the nearest of several sites", () => {
  expect(findPossibleDuplicate([40, 10, 20].map(buildSiteAt), PIN)?.id).toBe("10m")
})

it("skips the site being edited", () => {
  expect(findPossibleDuplicate([0, 20].map(buildSiteAt), PIN, "0m")?.id).toBe("20m")
})
