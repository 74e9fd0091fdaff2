import type { Page } from "@playwright/test"
import sharp from "sharp"

import {
  openPreview,
  openVisit,
  pickFiles,
  pressButton,
  reloadPreview,
  startVisit,
} from "./support/actions"
import { expect, test } from "./support/test"

async function addPhoto(page: Page, width: number, height: number) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: "teal" } })
    .png()
    .toBuffer()
  await pickFiles(page, "Library", { name: "photo.png", mimeType: "image/png", buffer })
  await page.getByText("1 of 10").waitFor()
}

test("the preview loads the dev entry and not the phone entry", async ({ request }) => {
  const html = await (await request.get("/")).text()

  expect(html.match(/src="[^"?]+/g)).toEqual(['src="/dev/index.bundle'])
})

test("a visit and its resized photo survive a reload", async ({ page }) => {
  await openPreview(page)
  await startVisit(page, "Robie House")
  await page.getByRole("radio", { name: "4 stars" }).click()
  await page.getByRole("textbox", { name: "Notes" }).fill("Late sun")
  await addPhoto(page, 4000, 3000)
  await pressButton(page, "Save visit")
  await page.getByText("Badge earned").waitFor()

  await reloadPreview(page)
  await openVisit(page, "Robie House")

  await expect(page.getByText("Late sun").filter({ visible: true })).toBeVisible()
  await expect(page.getByLabel("View photo 1 of 1").locator("img")).toHaveJSProperty(
    "naturalWidth",
    2048,
  )
})

test("a swipe in the photo viewer shows the next photo", async ({ page }) => {
  await openPreview(page, "some-visits")
  await openVisit(page, "Fallingwater")
  await pressButton(page, "View photo 1 of 3")
  await page.getByText("1 of 3").waitFor()

  await page.mouse.move(360, 420)
  await page.mouse.down()
  await page.mouse.move(20, 420, { steps: 20 })
  await page.mouse.up()

  await expect(page.getByText("2 of 3")).toBeVisible()
})
