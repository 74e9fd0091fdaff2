import { loadCityIndex } from "@/catalog/cities"
import { searchCities } from "@/domain/city-search"

const cityIndex = loadCityIndex()

function findCityLabels(query: string) {
  return searchCities(cityIndex, query).map((city) => `${city.name}, ${city.stateCode}`)
}

it.each([
  ["st louis", "St. Louis, MO"],
  ["Saint Louis, MO", "St. Louis, MO"],
  ["new york", "New York City, NY"],
  ["springfield il", "Springfield, IL"],
  ["Springfield, Ohio", "Springfield, OH"],
  ["Washington, D.C.", "Washington, DC"],
  ["spring green", "Spring Green, WI"],
  ["Vista, CA", "Vista, CA"],
  ["canon city", "Cañon City, CO"],
])("ranks the answer to %j first", (query, expectedLabel) => {
  expect(findCityLabels(query)[0]).toBe(expectedLabel)
})

it("ranks cities of one name by population", () => {
  expect(findCityLabels("springfield").slice(0, 3)).toEqual([
    "Springfield, MO",
    "Springfield, MA",
    "Springfield, IL",
  ])
})

it.each(["", "xyzzy"])("finds nothing for %j", (query) => {
  expect(findCityLabels(query)).toEqual([])
})
