import assert from "node:assert"

import { screen } from "@testing-library/react-native"

import type { UserData } from "@/domain/user-data"
import { buildTrip } from "@dev/scenarios/records"
import { openTab, pressButton, type User } from "@test/actions/navigation"
import { sortByListOrder } from "@test/list-order"
import { renderApp } from "@test/render-app"

export async function openTrips(user: User) {
  await openTab(user, "Sites")
  await pressButton(user, "Trips")
}

export async function openOnlyTrip(user: User) {
  await openTrips(user)
  await user.press(screen.getByHintText("Opens the trip"))
}

/** Launches the app and opens an empty trip editor. */
export async function renderNewTrip(data?: Partial<UserData>) {
  const app = await renderApp({ data })
  await openTrips(app.user)
  await pressButton(app.user, "New trip")
  return app
}

/** Launches the app and opens its only trip, which by default goes from Chicago to Pittsburgh. */
export async function renderSavedTrip(data?: Partial<UserData>) {
  const app = await renderApp({ data: { trips: [buildTrip()], ...data } })
  await openOnlyTrip(app.user)
  return app
}

export async function searchForEndpoint(user: User, query: string) {
  await user.paste(screen.getByLabelText("Search cities and sites"), query)
}

/** Picks the first result with `title`, such as "Chicago, Illinois", in the open sheet. */
export async function selectSearchResult(user: User, title: string) {
  await searchForEndpoint(user, title)
  const [firstResult] = sortByListOrder(screen.getAllByText(title))
  assert(firstResult)
  await user.press(firstResult)
}

export async function selectEndpoint(user: User, fieldLabel: "Start" | "End", title: string) {
  await pressButton(user, new RegExp(`^${fieldLabel}:`))
  await selectSearchResult(user, title)
}

export async function selectRadius(user: User, radiusMiles: number) {
  await user.press(screen.getByRole("radio", { name: `${radiusMiles} mi` }))
}

export function getStopCheckbox(siteName: string) {
  return screen.getByRole("checkbox", { name: new RegExp(`^${siteName},`) })
}

export async function toggleStop(user: User, siteName: string) {
  await user.press(getStopCheckbox(siteName))
}

/** Returns the accessibility label of each site in the editor, from top to bottom. */
export function getCorridorLabels(): string[] {
  return sortByListOrder(screen.queryAllByRole("checkbox")).map(
    (row) => row.props.accessibilityLabel,
  )
}

/** Returns the site names on Trip detail, from top to bottom. */
export function getStopNames(): string[] {
  const rows = sortByListOrder(screen.queryAllByLabelText(/^Stop \d+,/))
  return rows.map((row) => row.props.accessibilityLabel.split(", ")[1])
}
