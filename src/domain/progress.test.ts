import { BUILT_IN_SITES, getAllSites } from "@/catalog/sites"
import { formatStateNames, getProgress } from "@/domain/progress"
import { buildCustomSite, buildVisit } from "@dev/scenarios/records"

it("counts a site once however often it was visited", () => {
  const visits = [buildVisit({ visitDate: "2019-07-04" }), buildVisit({ visitDate: "2026-05-03" })]

  expect(getProgress(BUILT_IN_SITES, visits).overall.visitedCount).toBe(1)
})

it("counts a visit toward its site's style only", () => {
  const { styles } = getProgress(BUILT_IN_SITES, [buildVisit({ siteId: "fallingwater" })])

  expect(styles).toMatchObject({
    prairie: { visitedCount: 0 },
    usonian: { visitedCount: 0 },
    organic: { visitedCount: 1 },
  })
})

it("adds a custom site to the overall and style totals, but not the built-in total", () => {
  const sites = getAllSites([buildCustomSite({ style: "usonian" })])

  expect(getProgress(sites, [])).toMatchObject({
    overall: { totalCount: 63 },
    builtIn: { totalCount: 62 },
    styles: { usonian: { totalCount: 22 } },
  })
})

it("lists the sites without a visit as remaining", () => {
  const unvisitedSite = buildCustomSite({ id: "unvisited" })
  const sites = [buildCustomSite({ id: "visited" }), unvisitedSite]

  const { overall } = getProgress(sites, [buildVisit({ siteId: "visited" })])

  expect(overall.remainingSites).toEqual([unvisitedSite])
})

it("collects each visited state once", () => {
  const visits = ["robie-house", "unity-temple", "taliesin"].map((siteId) => buildVisit({ siteId }))

  expect(getProgress(BUILT_IN_SITES, visits).visitedStateCodes).toEqual(new Set(["IL", "WI"]))
})

it("formats states in the order of their names", () => {
  expect(formatStateNames(new Set(["WI", "IA", "IL"]))).toBe("Illinois, Iowa, Wisconsin")
})
