import { openPreview, openVisit, pressButton } from "./support/actions"
import { downloadBackup, pickBackup } from "./support/backup"
import { expect, test } from "./support/test"

test("a downloaded backup restores photos that still display after a reload", async ({ page }) => {
  await openPreview(page, "some-visits")
  const text = await downloadBackup(page)
  await openPreview(page)
  await pickBackup(page, text, "renamed (1).txt")
  await pressButton(page, "Import")
  await page.getByRole("heading", { name: "Import complete" }).waitFor()

  await page.reload()
  await openVisit(page, "Fallingwater")

  await expect(page.getByLabel("View photo 1 of 3").locator("img")).toHaveJSProperty(
    "naturalWidth",
    960,
  )
})
