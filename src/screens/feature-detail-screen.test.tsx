import { screen } from "@testing-library/react-native"

import { buildVisit } from "@dev/scenarios/records"
import { goBack, pressButton } from "@test/actions/navigation"
import { getVisitRowLabels, openLearnPage } from "@test/actions/progress"
import { getListedSiteNames } from "@test/actions/sites"
import { renderApp } from "@test/render-app"

async function renderCantilever(data = {}) {
  const app = await renderApp({ data })
  await openLearnPage(app.user, "Cantilever")
  return app
}

it("opens a related style", async () => {
  const { user } = await renderCantilever()

  await user.press(screen.getByLabelText("Organic"))

  expect(screen.getByText("In harmony with the land")).toBeOnTheScreen()
})

it("lists only the sites that have the feature", async () => {
  await renderCantilever()

  expect(getListedSiteNames()).toContain("Fallingwater")
  expect(getListedSiteNames()).not.toContain("Ennis House")
})

it("says so when the user has not seen the feature", async () => {
  await renderCantilever({ visits: [buildVisit({ featureIds: ["art-glass"] })] })

  expect(screen.getByText(/^Not yet/)).toBeOnTheScreen()
})

it("lists the visits on which the user saw the feature, newest first", async () => {
  const visits = [
    buildVisit({ siteId: "robie-house", visitDate: "2026-05-03", featureIds: ["cantilever"] }),
    buildVisit({ siteId: "taliesin", visitDate: "2026-08-09", featureIds: ["terrace"] }),
    buildVisit({ siteId: "fallingwater", visitDate: "2026-10-12", featureIds: ["cantilever"] }),
  ]

  await renderCantilever({ visits })

  expect(getVisitRowLabels()).toEqual([
    "Fallingwater, October 12, 2026, 4 stars",
    "Robie House, May 3, 2026, 4 stars",
  ])
})

it("retraces a cycle of links with Back", async () => {
  const { user } = await renderCantilever()
  await pressButton(user, /^Fallingwater,/)
  await pressButton(user, "Cantilever")
  await pressButton(user, /^Robie House,/)

  await goBack(user)
  await goBack(user)

  expect(screen.getByRole("heading", { name: "Fallingwater" })).toBeOnTheScreen()
})
