import { fireEvent, screen } from "@testing-library/react-native"

import type { Visit } from "@/domain/visit"
import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { pressButton, type User } from "@test/actions/navigation"
import { openSite } from "@test/actions/sites"
import { advanceTime, renderApp } from "@test/render-app"

/** Launches the app and opens the card of a visit to Robie House. Its picture is still loading. */
export async function renderVisitCard(overrides?: Partial<Visit>) {
  const visit = buildVisit({ notes: "Late sun.", photos: buildPhotos("photo", 2), ...overrides })
  const app = await renderApp({ data: { visits: [visit] } })
  await openSite(app.user, "Robie House")
  await pressButton(app.user, /^Create card for/)
  return app
}

export async function displayCardImages(images = screen.getAllByTestId("card-image")) {
  for (const image of images) {
    fireEvent(image, "display")
  }
  await advanceTime(0)
}

export async function failCardImage() {
  fireEvent(screen.getByTestId("card-image"), "error", { nativeEvent: { error: "corrupt file" } })
  await advanceTime(0)
}

export async function exportCard(user: User, buttonName: "Save to Photos" | "Share") {
  await displayCardImages()
  await pressButton(user, buttonName)
}
