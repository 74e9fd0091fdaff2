import { loadCityIndex } from "@/catalog/cities"
import { createPositionEndpoint } from "@/domain/trip-endpoint"

const cityIndex = loadCityIndex()

it.each([
  { area: "a neighborhood", latitude: 41.9, longitude: -87.635, expected: "Near Chicago, IL" },
  { area: "the countryside", latitude: 38.78, longitude: -109.59, expected: "Near Moab, UT" },
  { area: "another country", latitude: 35.68, longitude: 139.77, expected: "Saved location" },
])("names a position in $area", ({ latitude, longitude, expected }) => {
  expect(createPositionEndpoint({ latitude, longitude }, cityIndex).name).toBe(expected)
})

it("does not keep the exact position", () => {
  const endpoint = createPositionEndpoint({ latitude: 41.881832, longitude: -87.623177 }, cityIndex)

  expect(endpoint).toMatchObject({ latitude: 41.88, longitude: -87.62 })
})
