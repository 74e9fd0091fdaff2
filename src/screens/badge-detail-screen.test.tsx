import { screen } from "@testing-library/react-native"

import { BADGES } from "@/catalog/badges"
import { BUILT_IN_SITES } from "@/catalog/sites"
import { buildCustomSite, buildVisit } from "@dev/scenarios/records"
import { goBack, pressButton } from "@test/actions/navigation"
import { openBadge } from "@test/actions/progress"
import { getListedSiteNames } from "@test/actions/sites"
import { selectRating } from "@test/actions/visits"
import { renderApp } from "@test/render-app"

const EARNED_AT = "2026-05-03T17:00:00.000Z"

const TWO_VISITS = {
  visits: [
    buildVisit({ siteId: "taliesin", visitDate: "2026-05-03", featureIds: ["terrace"] }),
    buildVisit({ siteId: "robie-house", visitDate: "2026-08-09" }),
  ],
  earnedBadges: [{ badgeId: "first-visit", earnedAt: EARNED_AT }],
}

const VISITS_EXCEPT_SAMARA = BUILT_IN_SITES.filter((site) => site.id !== "samara").map((site) =>
  buildVisit({ siteId: site.id }),
)

async function renderBadge(badgeTitle: string, data = {}) {
  const app = await renderApp({ data })
  await openBadge(app.user, badgeTitle)
  return app
}

it("shows a locked badge's rule and count", async () => {
  await renderBadge("Five Sites", TWO_VISITS)

  expect(screen.getByText("Visit 5 different sites.")).toBeOnTheScreen()
  expect(screen.getByText("2 of 5")).toBeOnTheScreen()
})

it("shows an earned badge's date", async () => {
  await renderBadge("First Visit", TWO_VISITS)

  expect(screen.getByText("Earned May 3, 2026")).toBeOnTheScreen()
})

it("shows the sites that count so far, in visit order", async () => {
  await renderBadge("Five Sites", TWO_VISITS)

  expect(getListedSiteNames()).toEqual(["Taliesin", "Robie House"])
})

it.each([
  ["Ten States", "Illinois, Wisconsin"],
  ["Three Styles", "1 / 19"],
  ["Keen Eye", "Terrace"],
])("shows what counts toward %s", async (badgeTitle, expectedText) => {
  await renderBadge(badgeTitle, TWO_VISITS)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it.each([
  ["All Usonian", ["Samara", "Willey House"]],
  ["Grand Tour", ["Samara"]],
])("lists the sites that remain for %s", async (badgeTitle, expectedNames) => {
  const customSites = [buildCustomSite({ name: "Willey House", style: "usonian" })]

  await renderBadge(badgeTitle, { visits: VISITS_EXCEPT_SAMARA, customSites })

  expect(getListedSiteNames()).toEqual(expectedNames)
})

it("is earned on return from logging the last remaining site", async () => {
  const { user } = await renderBadge("All Usonian", { visits: VISITS_EXCEPT_SAMARA })
  await pressButton(user, /^Samara/)
  await pressButton(user, "Log visit")
  await selectRating(user, 5)

  await pressButton(user, "Save visit")
  await goBack(user)

  expect(screen.getByText("Earned January 10, 2027")).toBeOnTheScreen()
})

it("closes when it leads to the Sites tab", async () => {
  const { user } = await renderBadge("Five Sites")

  await pressButton(user, "Find a site")

  expect(screen.getByLabelText("Search sites")).toBeOnTheScreen()
  expect(screen.queryByText("Badge", { includeHiddenElements: true })).not.toBeOnTheScreen()
})

it("returns from the next badge to the earned one", async () => {
  const { user } = await renderBadge("First Visit", TWO_VISITS)
  await pressButton(user, "Three Styles, locked, 2 of 3")

  await goBack(user)

  expect(screen.getByRole("heading", { name: "First Visit" })).toBeOnTheScreen()
})

it("suggests no next badge once all are earned", async () => {
  const earnedBadges = BADGES.map((badge) => ({ badgeId: badge.id, earnedAt: EARNED_AT }))

  await renderBadge("First Visit", { earnedBadges })

  expect(screen.queryByText("Up next")).not.toBeOnTheScreen()
})
