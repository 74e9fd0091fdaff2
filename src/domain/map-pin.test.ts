import { findOverlappingSites } from "@/domain/map-pin"
import { buildCustomSite } from "@dev/scenarios/records"

const PRESSED_SITE = buildCustomSite({ id: "pressed", latitude: 42, longitude: -88 })
const SITES = [
  buildCustomSite({ id: "far", latitude: 42, longitude: -87 }),
  buildCustomSite({ id: "near", latitude: 42.1, longitude: -88 }),
  { ...PRESSED_SITE, id: "colocated" },
  PRESSED_SITE,
]

it.each([
  [0.1, ["pressed", "colocated", "near", "far"]],
  [0.01, ["pressed", "colocated", "near"]],
  [0.000001, ["pressed", "colocated"]],
])("at %d degrees per point, finds %j", (degreesPerPoint, expectedIds) => {
  const sites = findOverlappingSites(SITES, PRESSED_SITE, degreesPerPoint)

  expect(sites.map((site) => site.id)).toEqual(expectedIds)
})
