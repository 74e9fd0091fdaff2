import { sortByName, sortVisitedFirst } from "@/domain/site-order"
import { buildCustomSite } from "@dev/scenarios/records"

const SITES = ["Zeigler", "Éppstein", "adams", "Fasbender"].map((name) =>
  buildCustomSite({ id: name, name }),
)

it("sorts by name, ignoring case and accents", () => {
  const names = sortByName(SITES).map((site) => site.name)

  expect(names).toEqual(["adams", "Éppstein", "Fasbender", "Zeigler"])
})

it("sorts visited sites before the others", () => {
  const names = sortVisitedFirst(SITES, new Set(["Zeigler", "Fasbender"])).map((site) => site.name)

  expect(names).toEqual(["Fasbender", "Zeigler", "adams", "Éppstein"])
})
