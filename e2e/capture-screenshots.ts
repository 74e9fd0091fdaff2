import { test } from "@playwright/test"

import { SCREEN_STATES } from "./states/screen-states"
import { openPreview } from "./support/actions"
import { setSafeAreaInsets, setTextScale, waitForAnimations } from "./support/device"

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } }

const DEVICES = [
  { name: "390x844", ...REGULAR_PHONE, textScale: 1 },
  { name: "320x568", ...SMALL_PHONE, textScale: 1 },
  { name: "large-text", ...REGULAR_PHONE, textScale: 2 },
]

for (const state of SCREEN_STATES) {
  for (const device of DEVICES) {
    test(`${state.name} ${device.name}`, async ({ page }) => {
      await page.setViewportSize(device.viewport)
      await setSafeAreaInsets(page, device.insets)
      await openPreview(page, state.scenario)
      await setTextScale(page, device.textScale)
      await state.open(page)

      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme })
        await waitForAnimations(page)
        await page.screenshot({
          path: `screenshots/${device.name}/${state.name}.${colorScheme}.png`,
        })
      }
    })
  }
}
