import { screen } from "@testing-library/react-native"

import { pressButton } from "@test/actions/navigation"
import {
  renderNewTrip,
  renderSavedTrip,
  searchForEndpoint,
  selectEndpoint,
  selectSearchResult,
} from "@test/actions/trips"
import { CHICAGO_LOOP } from "@test/fakes/services"
import { advanceTime } from "@test/render-app"

it("tells cities of one name apart", async () => {
  const { user } = await renderNewTrip()
  await pressButton(user, "Choose a start")
  await searchForEndpoint(user, "springfield")

  await pressButton(user, "Springfield, Massachusetts")

  expect(screen.getByLabelText("Start: Springfield, MA")).toBeOnTheScreen()
})

it("accepts a site as an endpoint", async () => {
  const { user } = await renderNewTrip()

  await selectEndpoint(user, "End", "Fallingwater")

  expect(screen.getByLabelText("End: Fallingwater")).toBeOnTheScreen()
})

it("says so when no city or site matches", async () => {
  const { user } = await renderNewTrip()
  await pressButton(user, "Choose a start")

  await searchForEndpoint(user, "xyzzy")

  expect(screen.getByText("Nothing matches")).toBeOnTheScreen()
})

it("names the current location after a nearby city", async () => {
  const { user } = await renderNewTrip()
  await pressButton(user, "Choose a start")

  await pressButton(user, "Current location")

  expect(await screen.findByLabelText("Start: Near Chicago, IL")).toBeOnTheScreen()
})

it("ignores a position that arrives after a city was chosen", async () => {
  const { user, services } = await renderNewTrip()
  services.location.getCurrentPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, CHICAGO_LOOP)),
  )
  await pressButton(user, "Choose a start")
  await pressButton(user, "Current location")
  await selectSearchResult(user, "Buffalo, New York")

  await advanceTime(5000)

  expect(screen.getByLabelText("Start: Buffalo, NY")).toBeOnTheScreen()
})

it("swaps the start and the end", async () => {
  const { user } = await renderSavedTrip()
  await pressButton(user, "Edit")

  await pressButton(user, "Swap start and end")

  expect(screen.getByText("Pittsburgh to Chicago")).toBeOnTheScreen()
})

it("makes a round trip when the end is removed", async () => {
  const { user } = await renderSavedTrip()
  await pressButton(user, "Edit")
  await pressButton(user, /^End:/)

  await pressButton(user, "Back at the start")

  expect(screen.getByText("Chicago round trip")).toBeOnTheScreen()
})

it("makes a round trip when the end is the start", async () => {
  const { user } = await renderSavedTrip()
  await pressButton(user, "Edit")

  await selectEndpoint(user, "End", "Chicago, Illinois")

  expect(screen.getByLabelText("End: Back at the start")).toBeOnTheScreen()
})
