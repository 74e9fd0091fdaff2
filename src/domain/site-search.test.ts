import { BUILT_IN_SITES } from "@/catalog/sites"
import { createSiteIndex } from "@/domain/site-index"
import { searchSites } from "@/domain/site-search"
import { buildCustomSite } from "@dev/scenarios/records"

const index = createSiteIndex([
  ...BUILT_IN_SITES,
  buildCustomSite({ id: "pappas", name: "Pappas House", city: "St. Louis", stateCode: "MO" }),
  buildCustomSite({ id: "ann", name: "Ann’s Café", city: "Saint Paul" }),
  buildCustomSite({ id: "virginia-avenue", name: "Virginia Avenue House", stateCode: "WV" }),
])

function findSiteIds(query: string) {
  return searchSites(index, query).map((entry) => entry.site.id)
}

it.each([
  ["ignores case and extra spaces", "  ROBIE   house ", "robie-house"],
  ["ignores accents in a name", "mantyla", "polymath-park"],
  ["ignores accents in the query", "Róbie", "robie-house"],
  ["treats a straight apostrophe as a curly one", "ann's cafe", "ann"],
  ["ignores a missing apostrophe", "anns cafe", "ann"],
  ["treats a space as a hyphen", "pope leighey", "pope-leighey-house"],
  ["ignores a missing hyphen", "popeleighey", "pope-leighey-house"],
  ["ignores missing periods in initials", "VC Morris", "morris-gift-shop"],
  ["ignores extra periods in initials", "S.C. Johnson", "johnson-wax-headquarters"],
  ["finds St. by Saint", "saint louis", "pappas"],
  ["finds Saint by St.", "St. Paul", "ann"],
  ["matches an alternate name", "honeycomb", "hanna-house"],
  ["matches a long word anywhere", "water", "fallingwater"],
  ["matches words in any order", "chicago robie", "robie-house"],
  ["returns nothing but a state's sites for its name", "Virginia", "pope-leighey-house"],
])("%s", (_description, query, expectedId) => {
  expect(findSiteIds(query)).toEqual([expectedId])
})

it("matches a short word against the state code", () => {
  expect(findSiteIds("oak park il")).toEqual(["heurtley-house", "home-and-studio", "unity-temple"])
})

it("does not match a short word in the middle of a word", () => {
  expect(findSiteIds("bi")).toEqual([])
})

it("requires every word to match", () => {
  expect(findSiteIds("robie wisconsin")).toEqual([])
})

it.each(["", "   ", "(.*)"])("returns every site for %j", (query) => {
  expect(findSiteIds(query)).toHaveLength(index.length)
})
