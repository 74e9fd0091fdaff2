import { screen } from "@testing-library/react-native"

import { SAMPLE_DATA } from "@dev/scenarios/sample-data"
import { createBackup, pickBackup, shareBackup } from "@test/actions/backup"
import { pressButton } from "@test/actions/navigation"
import { openVisit } from "@test/actions/visits"
import { readPortableData } from "@test/backups"
import { renderApp } from "@test/render-app"

const EARNED_BADGES = [
  { badgeId: "first-visit", earnedAt: "2026-05-03T17:00:00.000Z" },
  { badgeId: "five-sites", earnedAt: "2026-08-09T17:00:00.000Z" },
  { badgeId: "three-styles", earnedAt: "2026-08-09T17:00:00.000Z" },
  // Earned by visits that have since been deleted, so that only the backup can restore it.
  { badgeId: "ten-sites", earnedAt: "2026-09-01T17:00:00.000Z" },
]

/** The second installation has its own database and documents directory. Ends on Settings. */
async function restoreAfterReinstall() {
  const original = await renderApp({ data: { ...SAMPLE_DATA, earnedBadges: EARNED_BADGES } })
  await createBackup(original.user)
  const contents = await shareBackup(original.user, original.services)
  screen.unmount()

  const reinstalled = await renderApp()
  await pickBackup(reinstalled.user, reinstalled.services, contents)
  await pressButton(reinstalled.user, "Import")
  await pressButton(reinstalled.user, "Done")
  return { original, reinstalled }
}

describe("acceptance check 12: export, reinstall, import", () => {
  it("restores every visit, custom site and badge, and every photo byte for byte", async () => {
    const { original, reinstalled } = await restoreAfterReinstall()

    expect(await readPortableData(reinstalled.services)).toEqual(
      await readPortableData(original.services),
    )
  })

  it("shows a restored visit without a restart", async () => {
    const { reinstalled } = await restoreAfterReinstall()

    await openVisit(reinstalled.user, "Fallingwater")

    expect(screen.getByRole("button", { name: "View photo 3 of 3" })).toBeOnTheScreen()
  })
})
