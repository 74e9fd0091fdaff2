import { createSiteIndex, type SiteEntry, sortByDistance, sortByState } from "@/domain/site-index"
import { buildCustomSite } from "@dev/scenarios/records"

function getNames(entries: SiteEntry[]) {
  return entries.map((entry) => entry.site.name)
}

it("orders names regardless of case and accents", () => {
  const sites = ["Zed", "Élan", "apple"].map((name) => buildCustomSite({ name }))

  expect(getNames(createSiteIndex(sites))).toEqual(["apple", "Élan", "Zed"])
})

it("orders by the state's full name, then by site name", () => {
  const index = createSiteIndex([
    buildCustomSite({ name: "A", stateCode: "IA" }),
    buildCustomSite({ name: "C", stateCode: "IL" }),
    buildCustomSite({ name: "B", stateCode: "IL" }),
  ])

  expect(getNames(sortByState(index))).toEqual(["B", "C", "A"])
})

it("orders by unrounded distance", () => {
  const index = createSiteIndex([
    buildCustomSite({ name: "A", latitude: 41.0001, longitude: -90 }),
    buildCustomSite({ name: "B", latitude: 41, longitude: -90 }),
  ])

  expect(getNames(sortByDistance(index, { latitude: 40, longitude: -90 }))).toEqual(["B", "A"])
})
