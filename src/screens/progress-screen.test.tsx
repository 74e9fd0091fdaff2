import { screen } from "@testing-library/react-native"

import { buildCustomSite, buildVisit } from "@dev/scenarios/records"
import { openTab, pressButton } from "@test/actions/navigation"
import { getSiteRowLabels } from "@test/actions/sites"
import { renderApp } from "@test/render-app"

const VISITS = ["taliesin", "robie-house", "unity-temple"].map((siteId) => buildVisit({ siteId }))

async function renderCollection(data = {}) {
  const app = await renderApp({ data })
  await openTab(app.user, "Progress")
  return app
}

it("leads a user without visits to the Sites tab", async () => {
  const { user } = await renderCollection()

  await pressButton(user, "Find a site")

  expect(screen.getByLabelText("Search sites")).toBeOnTheScreen()
})

it("drops the invitation after the first visit", async () => {
  await renderCollection({ visits: [buildVisit()] })

  expect(screen.queryByText("Start your collection")).not.toBeOnTheScreen()
})

it("counts the visited sites and their states", async () => {
  await renderCollection({ visits: VISITS })

  expect(screen.getByLabelText("3 of 62 sites visited, in 2 states")).toBeOnTheScreen()
})

it("puts visited sites first in the grid", async () => {
  await renderCollection({ visits: VISITS })

  expect(getSiteRowLabels().slice(0, 4)).toEqual([
    "Robie House, visited",
    "Taliesin, visited",
    "Unity Temple, visited",
    "Affleck House, not visited",
  ])
})

it.each([
  ["AK", "Alaska"],
  ["HI", "Hawaii"],
  ["DC", "none yet"],
] as const)("describes a visit in %s on the map as %j", async (stateCode, expectedNames) => {
  const site = buildCustomSite({ stateCode })

  await renderCollection({ customSites: [site], visits: [buildVisit({ siteId: site.id })] })

  expect(screen.getByLabelText(`Map of visited states: ${expectedNames}`)).toBeOnTheScreen()
})

it("opens Site detail from a tile", async () => {
  const { user } = await renderCollection()

  await user.press(screen.getByText("Fallingwater"))

  expect(screen.getByRole("heading", { name: "Fallingwater" })).toBeOnTheScreen()
})

it("opens a style's page from its bar", async () => {
  const { user } = await renderCollection()

  await user.press(screen.getByText("Usonian"))

  expect(screen.getByText("Design for a democracy")).toBeOnTheScreen()
})

it("opens the collection card from the header", async () => {
  const { user } = await renderCollection({ visits: VISITS })

  await user.press(screen.getByLabelText("Share your collection"))

  expect(screen.getByRole("heading", { name: "Collection card" })).toBeOnTheScreen()
})

describe("the badge shelf", () => {
  it("holds all 12 badges", async () => {
    await renderCollection()

    expect(screen.getAllByHintText("Opens the badge")).toHaveLength(12)
  })

  it("shows how far along a locked badge is", async () => {
    await renderCollection({ visits: VISITS })

    expect(screen.getByLabelText(/^Ten Sites, locked/)).toHaveTextContent(/3 of 10/)
  })

  it("dates an earned badge in the local time zone", async () => {
    setTimeZone("America/Los_Angeles")
    const earnedBadges = [{ badgeId: "first-visit", earnedAt: "2026-05-04T03:00:00.000Z" }]

    await renderCollection({ earnedBadges })

    expect(screen.getByLabelText(/^First Visit, earned/)).toHaveTextContent(/May 3, 2026/)
  })
})
