import { AxeBuilder } from "@axe-core/playwright"
import type { Page } from "@playwright/test"

import { SCREEN_STATES } from "./states/screen-states"
import { openPreview } from "./support/actions"
import { waitForAnimations } from "./support/device"
import { expect, test } from "./support/test"

const MIN_TARGET_SIZE = 48
const CONTROL_SELECTOR =
  "button, a, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]"

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
}

function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest("[aria-hidden=true]"))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    )
}

for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible`, async ({ page }) => {
    await openPreview(page, state.scenario)
    await state.open(page)
    await waitForAnimations(page)

    expect.soft(await findSmallTargets(page), "small touch targets").toEqual([])
    expect.soft(await findSeriousViolations(page), "light theme").toEqual([])
    await page.emulateMedia({ colorScheme: "dark" })
    await expect(page.locator("html")).toHaveClass(/dark/)
    expect.soft(await findSeriousViolations(page), "dark theme").toEqual([])
  })
}
