import { openPreview, pressButton, reloadPreview } from "./support/actions"
import { expect, test } from "./support/test"
import { openTrips, planTrip, saveWithAllStops } from "./support/trip-actions"

test.beforeEach(async ({ page }) => {
  await openPreview(page)
  await planTrip(page, "Chicago, Illinois", "Pittsburgh, Pennsylvania")
  await saveWithAllStops(page)
})

test("a trip and its route map survive a reload", async ({ page }) => {
  await reloadPreview(page)
  await openTrips(page)
  await pressButton(page, /^Chicago to Pittsburgh, 13 stops/)

  const map = page.getByRole("img", { name: /^Map of the route/ })
  await expect(map.getByText(/^[\d–]+$/)).toHaveText(["1–9", "10", "11–13"])
})

test("no text on a trip's route map is truncated", async ({ page }) => {
  const texts = page.getByRole("img", { name: /^Map of the route/ }).getByText(/./)
  await texts.first().waitFor()

  const truncatedTexts = await texts.evaluateAll((elements) =>
    elements
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map((element) => element.textContent),
  )

  expect(truncatedTexts).toEqual([])
})
