import { getCardGrid } from "@/domain/card-grid"
import { buildCustomSite } from "@dev/scenarios/records"

function buildSites(siteCount: number) {
  return Array.from({ length: siteCount }, (_, index) => buildCustomSite({ id: `site-${index}` }))
}

it.each([
  { siteCount: 62, columnCount: 8, rowCount: 8, omittedCount: 0 },
  { siteCount: 65, columnCount: 9, rowCount: 8, omittedCount: 0 },
  { siteCount: 100, columnCount: 10, rowCount: 10, omittedCount: 0 },
  { siteCount: 101, columnCount: 10, rowCount: 10, omittedCount: 2 },
  { siteCount: 620, columnCount: 10, rowCount: 10, omittedCount: 521 },
])("arranges $siteCount sites in $columnCount by $rowCount cells", ({ siteCount, ...expected }) => {
  expect(getCardGrid(buildSites(siteCount), new Set())).toMatchObject(expected)
})

it("omits unvisited sites before visited ones", () => {
  const grid = getCardGrid(buildSites(620), new Set(["site-619"]))

  expect(grid.sites.map((site) => site.id)).toContain("site-619")
})

it("groups the sites by style", () => {
  const sites = [buildCustomSite({ style: "organic" }), buildCustomSite({ style: "prairie" })]

  const grid = getCardGrid(sites, new Set())

  expect(grid.sites.map((site) => site.style)).toEqual(["prairie", "organic"])
})
