import type { Page } from "@playwright/test"
import sharp from "sharp"

import { openPreview, pressButton } from "./support/actions"
import { openCollectionCard, openVisitCard } from "./support/card-actions"
import { setTextScale } from "./support/device"
import { expect, test } from "./support/test"

const EXPECTED_METADATA = { format: "jpeg", width: 1080, height: 1350 }

async function downloadCard(page: Page) {
  const download = page.waitForEvent("download")
  await pressButton(page, "Share")
  return sharp(await (await download).path())
}

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor })

    test("a visit card is a JPEG of 1080 by 1350 pixels", async ({ page }) => {
      await openPreview(page, "some-visits")
      await openVisitCard(page, "Robie House")

      const card = await downloadCard(page)

      expect(await card.metadata()).toMatchObject(EXPECTED_METADATA)
    })
  })
}

test("the collection card is a JPEG of 1080 by 1350 pixels", async ({ page }) => {
  await openPreview(page, "all-visited")
  await openCollectionCard(page)

  const card = await downloadCard(page)

  expect(await card.metadata()).toMatchObject(EXPECTED_METADATA)
})

test("a card has the same pixels with another theme, text size and screen size", async ({
  page,
}) => {
  await openPreview(page, "some-visits")
  await openVisitCard(page, "Robie House")
  const expectedPixels = await (await downloadCard(page)).raw().toBuffer()

  await page.emulateMedia({ colorScheme: "dark" })
  await setTextScale(page, 2)
  await page.setViewportSize({ width: 320, height: 568 })
  const pixels = await (await downloadCard(page)).raw().toBuffer()

  expect(pixels.equals(expectedPixels)).toBe(true)
})
