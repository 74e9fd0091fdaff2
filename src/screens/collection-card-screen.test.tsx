import { screen, within } from "@testing-library/react-native"

import { buildCustomSite, buildVisit } from "@dev/scenarios/records"
import { displayCardImages, exportCard } from "@test/actions/cards"
import { openTab, pressButton } from "@test/actions/navigation"
import { renderApp } from "@test/render-app"

async function renderCollectionCard() {
  const app = await renderApp({
    data: { visits: [buildVisit()], customSites: [buildCustomSite()] },
  })
  await openTab(app.user, "Progress")
  await pressButton(app.user, "Share your collection")
  return app
}

it("prints the visited count out of all sites, custom ones included", async () => {
  await renderCollectionCard()

  const card = within(screen.getByLabelText(/^Card for/))
  expect(card.getByText("1 / 63")).toBeOnTheScreen()
  expect(card.getByText("sites visited, 62 to go")).toBeOnTheScreen()
})

it("describes the three styles to screen readers", async () => {
  await renderCollectionCard()

  expect(screen.getByLabelText(/^Card for/)).toHaveAccessibleName(
    /Prairie 1 of 19 visited, Usonian 0 of 22 visited, Organic 0 of 22 visited$/,
  )
})

it("shares the card as a JPEG", async () => {
  const { user, services } = await renderCollectionCard()

  await exportCard(user, "Share")

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/clerestory-collection-\w+\.jpg$/),
    "image/jpeg",
  )
})

it("does not capture while one illustration is still loading", async () => {
  const { user, services } = await renderCollectionCard()
  await displayCardImages(screen.getAllByTestId("card-image").slice(1))

  await pressButton(user, "Share")

  expect(services.viewCapture.captureJpeg).not.toHaveBeenCalled()
})
