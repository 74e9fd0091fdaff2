import { screen } from "@testing-library/react-native"

import type { Coordinates } from "@/domain/distance"
import { pressMap } from "@test/actions/map"
import { openTab, pressButton, type User } from "@test/actions/navigation"
import { renderApp } from "@test/render-app"

export const DES_MOINES = { latitude: 41.5868, longitude: -93.625 }

/** Launches the app and opens the editor for a new site. */
export async function renderSiteEditor(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  await openTab(app.user, "Sites")
  await pressButton(app.user, "Add a site")
  return app
}

export async function fillField(user: User, label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text)
}

export async function openLocationPicker(user: User) {
  await pressButton(user, /^(Drop a|Move the) pin/)
}

export async function dropPin(user: User, coordinates: Coordinates) {
  await openLocationPicker(user)
  pressMap(coordinates)
  await pressButton(user, "Use this pin")
}

/** Describes an Organic site in Des Moines. */
export async function fillRequiredFields(user: User, name = "Test House") {
  await fillField(user, "Name", name)
  await user.press(screen.getByRole("radio", { name: "Organic" }))
  await dropPin(user, DES_MOINES)
}
