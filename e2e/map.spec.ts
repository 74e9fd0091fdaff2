import { openPreview, pressButton } from "./support/actions"
import { openLocationPicker, pressPin, startCustomSite } from "./support/map-actions"
import { expect, test } from "./support/test"

test("a press on the edge of the next callout brings it into view", async ({ page }) => {
  await openPreview(page, "empty")
  await pressPin(page, "Unity Temple")
  const nextCallout = page.getByRole("button", { name: /, 2 of \d+ here/ })

  await nextCallout.dispatchEvent("click")

  await expect(nextCallout).toBeInViewport({ ratio: 1 })
  await expect(page.locator("[aria-current=true]")).toHaveAccessibleName(/Heurtley House/)
})

test("a pin dropped at the center of the country is in Kansas", async ({ page }) => {
  await openPreview(page, "empty")
  await openLocationPicker(page)

  await page.getByRole("dialog").getByTestId("map").click()
  await pressButton(page, "Use this pin")

  await expect(page.getByRole("button", { name: "State: Kansas" })).toBeVisible()
})

test("scrolling over the editor's map scrolls the form", async ({ page }) => {
  await openPreview(page, "empty")
  await startCustomSite(page)

  await page.getByTestId("map").hover({ force: true })
  await page.mouse.wheel(0, 600)

  await expect(page.getByLabel("Description")).toBeInViewport()
})
