import { screen } from "@testing-library/react-native"

import { exportCard, renderVisitCard } from "@test/actions/cards"
import { pressButton } from "@test/actions/navigation"

async function saveCardWithoutPermission() {
  const app = await renderVisitCard()
  app.services.photoLibrary.saveImage.mockResolvedValue({ status: "denied" })
  await exportCard(app.user, "Save to Photos")
  return app
}

describe("acceptance check 10: Save to Photos with permission denied", () => {
  it("shows an error toast", async () => {
    await saveCardWithoutPermission()

    expect(screen.getByRole("alert")).toHaveTextContent(/^Photos access is off/)
  })

  it("offers the system settings", async () => {
    const { user, services } = await saveCardWithoutPermission()

    await pressButton(user, "Open Settings")

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  it("leaves the card ready to share", async () => {
    const { user, services } = await saveCardWithoutPermission()

    await pressButton(user, "Share")

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1)
  })
})
