import fc from "fast-check"

import { BADGES } from "@/catalog/badges"
import { FEATURES } from "@/catalog/features"
import { getAllSites } from "@/catalog/sites"
import { findNewBadges } from "@/domain/badges"
import { getProgress } from "@/domain/progress"
import { SITE_STYLES } from "@/domain/site"
import { STATE_CODES } from "@/domain/us-states"
import type { UserData } from "@/domain/user-data"
import { createEmptyDraft } from "@/domain/visit-draft"
import { createStores } from "@/stores/stores"
import type { UserDataState } from "@/stores/user-data/user-data-store"
import { createRandom, type Random } from "@dev/scenarios/random"
import { buildCustomSite } from "@dev/scenarios/records"
import { createTestServices } from "@test/fakes/services"

function saveVisit(state: UserDataState, random: Random) {
  const site = random.pickItem(getAllSites(state.customSites))
  const featureIds = FEATURES.slice(0, random.getInteger(0, 8)).map((feature) => feature.id)
  return state.saveVisit({ ...createEmptyDraft(site.id, "2026-05-03"), rating: 4, featureIds })
}

function deleteVisit(state: UserDataState, random: Random) {
  return state.visits.length > 0 && state.deleteVisit(random.pickItem(state.visits).id)
}

async function saveVisitedCustomSite(state: UserDataState, random: Random) {
  const { site } = await state.saveCustomSite(
    buildCustomSite({
      style: random.pickItem(SITE_STYLES),
      stateCode: random.pickItem(STATE_CODES),
    }),
  )
  return state.saveVisit({ ...createEmptyDraft(site.id, "2026-05-03"), rating: 4 })
}

function deleteCustomSite(state: UserDataState, random: Random) {
  const { customSites } = state
  return customSites.length > 0 && state.deleteCustomSite(random.pickItem(customSites).id)
}

const operationSequences = fc.array(
  fc.constantFrom(saveVisit, deleteVisit, saveVisitedCustomSite, deleteCustomSite),
  { maxLength: 60, size: "max" },
)

/** Runs random operations on a real store, and calls `checkStep` after each one. */
function checkEveryStep(checkStep: (data: UserData, previousData: UserData) => void) {
  const property = fc.asyncProperty(operationSequences, fc.nat(), async (operations, seed) => {
    const { userData } = await createStores(await createTestServices())
    const random = createRandom(seed)
    for (const runOperation of operations) {
      const previousState = userData.getState()
      await runOperation(previousState, random)
      checkStep(userData.getState(), previousState)
    }
  })
  return fc.assert(property, { seed: 1, numRuns: 30 })
}

describe("over any sequence of saves and deletes", () => {
  it("keeps every earned badge", async () => {
    await checkEveryStep((data, previousData) => {
      expect(data.earnedBadges).toEqual(expect.arrayContaining(previousData.earnedBadges))
    })
  })

  it("awards every badge whose rule is met", async () => {
    await checkEveryStep(({ customSites, visits, earnedBadges }) => {
      const progress = getProgress(getAllSites(customSites), visits)

      expect(findNewBadges(BADGES, progress, earnedBadges)).toEqual([])
    })
  })

  it.each(["visitedCount", "totalCount"] as const)(
    "sums the three styles to the overall %s",
    async (field) => {
      await checkEveryStep(({ customSites, visits }) => {
        const { overall, styles } = getProgress(getAllSites(customSites), visits)
        const { prairie, usonian, organic } = styles

        expect(prairie[field] + usonian[field] + organic[field]).toBe(overall[field])
      })
    },
  )
})
