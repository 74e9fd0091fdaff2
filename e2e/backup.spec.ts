import type { Page } from "@playwright/test"

import { openPreview, openVisit, pressButton, reloadPreview } from "./support/actions"
import { downloadBackup, pickBackup } from "./support/backup"
import { expect, test } from "./support/test"

/** Rejects if the browser cannot decode the photo. */
async function getCoverWidth(page: Page) {
  await openVisit(page, "Fallingwater")
  return page
    .getByLabel("View photo 1 of 3")
    .locator("img")
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode()
      return image.naturalWidth
    })
}

test("a downloaded backup restores photos that still display after a reload", async ({ page }) => {
  await openPreview(page, "some-visits")
  const text = await downloadBackup(page)
  const expectedWidth = await getCoverWidth(page)

  await openPreview(page)
  await pickBackup(page, text, "renamed (1).txt")
  await pressButton(page, "Import")
  await page.getByRole("heading", { name: "Import complete" }).waitFor()
  await reloadPreview(page)

  expect(await getCoverWidth(page)).toBe(expectedWidth)
})
