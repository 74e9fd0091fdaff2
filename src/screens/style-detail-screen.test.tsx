import { screen } from "@testing-library/react-native"

import { buildCustomSite, buildVisit } from "@dev/scenarios/records"
import { pressButton } from "@test/actions/navigation"
import { openLearnPage } from "@test/actions/progress"
import { getSiteRowLabels } from "@test/actions/sites"
import { renderApp } from "@test/render-app"

async function renderStyle(title: string, data = {}) {
  const app = await renderApp({ data })
  await openLearnPage(app.user, title)
  return app
}

it.each([
  ["Prairie", "The horizontal line"],
  ["Prairie", "A hearth at the center"],
  ["Usonian", "Design for a democracy"],
  ["Organic", "In harmony with the land"],
])("teaches the %s trait %j", async (title, expectedHeading) => {
  await renderStyle(title)

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen()
})

it("lists the style's sites and no others", async () => {
  await renderStyle("Prairie")

  expect(getSiteRowLabels()).toEqual(Array(19).fill(expect.stringContaining(", Prairie, ")))
})

it("shows the user's progress", async () => {
  await renderStyle("Prairie", { visits: [buildVisit({ siteId: "robie-house" })] })

  expect(screen.getByText("1 of 19 visited")).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Robie House, .*, visited$/)).toBeOnTheScreen()
})

it("opens one of the style's features", async () => {
  const { user } = await renderStyle("Usonian")

  await pressButton(user, "Radiant floor")

  expect(screen.getByText("Warmth rising from the slab")).toBeOnTheScreen()
})

it("leaves out another style's feature", async () => {
  await renderStyle("Prairie")

  expect(screen.queryByText("Radiant floor")).not.toBeOnTheScreen()
})

describe("with 200 sites", () => {
  const customSites = Array.from({ length: 181 }, (_, index) =>
    buildCustomSite({ id: `site-${index}`, style: "prairie" }),
  )

  it("opens with only the first 25", async () => {
    await renderStyle("Prairie", { customSites })

    expect(getSiteRowLabels()).toHaveLength(25)
  })

  it("adds the next 25 on request", async () => {
    const { user } = await renderStyle("Prairie", { customSites })

    await pressButton(user, "Show 25 more")

    expect(getSiteRowLabels()).toHaveLength(50)
  })
})
