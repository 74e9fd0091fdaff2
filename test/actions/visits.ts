import { screen } from "@testing-library/react-native"

import type { PickedPhoto } from "@/services/photo-picker"
import { pressButton, type User } from "@test/actions/navigation"
import { openSite } from "@test/actions/sites"
import type { TestServices } from "@test/fakes/services"
import { renderApp } from "@test/render-app"

export async function startVisit(user: User, siteName: string) {
  await openSite(user, siteName)
  await pressButton(user, "Log visit")
}

export async function selectRating(user: User, rating: number) {
  await user.press(screen.getByRole("radio", { name: new RegExp(`^${rating} star`) }))
}

export async function selectDate(user: User, date: string) {
  await user.paste(screen.getByLabelText("Visit date"), date)
}

export async function enterNotes(user: User, notes: string) {
  await user.paste(screen.getByLabelText("Notes"), notes)
}

export async function toggleCheckbox(user: User, name: string) {
  await user.press(screen.getByRole("checkbox", { name }))
}

export function createPickedPhotos(photoCount: number): PickedPhoto[] {
  return Array.from({ length: photoCount }, (_, index) => ({ uri: `file:///picked-${index}.heic` }))
}

export async function addPhotos(user: User, services: TestServices, photos: PickedPhoto[]) {
  services.photoPicker.pickFromLibrary.mockResolvedValueOnce({ status: "picked", photos })
  await pressButton(user, "Library")
}

/** Launches the app and opens a new visit to Robie House, rated 4 stars. */
export async function renderRatedVisit() {
  const app = await renderApp()
  await startVisit(app.user, "Robie House")
  await selectRating(app.user, 4)
  return app
}

/** Ends on Site detail. */
export async function logVisit(
  user: User,
  { siteName, rating }: { siteName: string; rating: number },
) {
  await startVisit(user, siteName)
  await selectRating(user, rating)
  await pressButton(user, "Save visit")
}

/** Opens a site's only visit. */
export async function openVisit(user: User, siteName: string) {
  await openSite(user, siteName)
  await pressButton(user, /^Visit on/)
}

/** Starts and ends on Site detail, which must list one visit. */
export async function deleteOnlyVisit(user: User) {
  await pressButton(user, /^Visit on/)
  await pressButton(user, "Delete visit")
  await pressButton(user, "Delete")
}
