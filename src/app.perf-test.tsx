import { cleanup, render, screen, userEvent } from "@testing-library/react-native"
import { configure, measureRenders } from "reassure"

import { App } from "@/app"
import { BADGES } from "@/catalog/badges"
import { generateUserData, TENFOLD_SIZE, USUAL_SIZE } from "@dev/scenarios/generated-data"
import { openTab, type User } from "@test/actions/navigation"
import { logVisit, startVisit, toggleCheckbox } from "@test/actions/visits"
import { createTestServices, CURRENT_TIME } from "@test/fakes/services"
import { advanceTime } from "@test/render-app"
import { seedStoredData } from "@test/stored-data"

// Without a layout, FlashList renders every row. These sizes make it virtualize as on a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 700 }
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 92 }),
  }
})

// Reassure compares toJSON() after every render, which takes minutes for the whole app.
configure({
  testingLibrary: { render: (element) => ({ ...render(element), toJSON: () => null }), cleanup },
})

const SITE_NAME = "Seth Peterson Cottage"
// Already earned, so that a save awards no badge at either size.
const earnedBadges = BADGES.map(({ id }) => ({ badgeId: id, earnedAt: CURRENT_TIME }))

const INTERACTIONS: Record<string, (user: User) => Promise<void>> = {
  "typing in search": async (user) => {
    await openTab(user, "Sites")
    await user.type(screen.getByLabelText("Search sites"), "house")
  },
  "toggling a chip": async (user) => {
    await openTab(user, "Sites")
    await toggleCheckbox(user, "Usonian")
  },
  "typing notes": async (user) => {
    await startVisit(user, SITE_NAME)
    await user.type(screen.getByLabelText("Notes"), "Late sun")
  },
  "saving a visit": (user) => logVisit(user, { siteName: SITE_NAME, rating: 4 }),
  "opening Progress": (user) => openTab(user, "Progress"),
}

async function measureRenderCount(
  size: typeof USUAL_SIZE,
  interact: (user: User) => Promise<void>,
) {
  const services = await createTestServices()
  await seedStoredData(services, { ...generateUserData(size), earnedBadges })
  const { meanCount } = await measureRenders(<App services={services} />, {
    runs: 2,
    writeFile: size === TENFOLD_SIZE,
    // A draft from the previous run would reopen its editor.
    afterEach: async () =>
      (await services.openDatabase()).executeScript("DELETE FROM visit_drafts"),
    scenario: async () => {
      await advanceTime(0)
      await interact(userEvent.setup())
    },
  })
  return meanCount
}

it.each(Object.entries(INTERACTIONS))(
  "%s renders no more often at ten times the data",
  async (_name, interact) => {
    jest.useFakeTimers()

    const usualCount = await measureRenderCount(USUAL_SIZE, interact)
    const tenfoldCount = await measureRenderCount(TENFOLD_SIZE, interact)

    expect(tenfoldCount).toBeLessThanOrEqual(usualCount)
  },
)
