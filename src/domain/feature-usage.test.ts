import { sortByFrequency } from "@/domain/feature-usage"
import { buildCustomSite } from "@dev/scenarios/records"

it("sorts features by the number of sites that have them", () => {
  const sites = [
    buildCustomSite({ typicalFeatureIds: ["terrace", "skylight"] }),
    buildCustomSite({ typicalFeatureIds: ["terrace"] }),
  ]

  const featureIds = sortByFrequency(["cantilever", "skylight", "terrace"], sites)

  expect(featureIds).toEqual(["terrace", "skylight", "cantilever"])
})
