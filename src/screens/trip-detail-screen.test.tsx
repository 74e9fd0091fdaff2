import { fireEvent, screen, within } from "@testing-library/react-native"

import { buildCustomSite, buildTrip, buildVisit } from "@dev/scenarios/records"
import { pressButton, type User } from "@test/actions/navigation"
import { renderSavedTrip } from "@test/actions/trips"
import { selectRating } from "@test/actions/visits"
import { readStoredData } from "@test/stored-data"

async function renameTrip(user: User, name: string) {
  await pressButton(user, "Trip options")
  await pressButton(user, "Rename")
  await user.paste(screen.getByLabelText("Trip name"), name)
  await pressButton(user, "Save name")
}

it("shows each leg and the total as straight-line miles", async () => {
  await renderSavedTrip({ trips: [buildTrip({ siteIds: ["fallingwater"] })] })

  expect(screen.getAllByText(/^\d+ mi$/).map((leg) => leg.props.children)).toEqual([
    "448 mi",
    "46 mi",
  ])
  expect(screen.getByText("1 stop · 494 mi")).toBeOnTheScreen()
  expect(screen.getByText(/^Miles are straight-line/)).toBeOnTheScreen()
})

it("gives stops that overlap on the map one marker", async () => {
  await renderSavedTrip()
  const map = screen.getByLabelText(/^Map of the route/)

  fireEvent(map, "layout", { nativeEvent: { layout: { width: 358 } } })

  expect(within(map).getByText("1–2")).toBeOnTheScreen()
})

it("opens directions to a stop", async () => {
  const { user, services } = await renderSavedTrip()

  await pressButton(user, "Directions to Fallingwater")

  expect(services.openUrl).toHaveBeenCalledWith(expect.stringMatching(/=39\.9\d*,-79\.4\d*/))
})

it("marks a stop done once its visit is logged", async () => {
  const { user } = await renderSavedTrip()

  await pressButton(user, "Log visit to Robie House")
  await selectRating(user, 5)
  await pressButton(user, "Save visit")

  expect(screen.getByLabelText(/^Stop 2, Robie House, .*, done$/)).toBeOnTheScreen()
  expect(screen.getByText("1 of 4 done")).toBeOnTheScreen()
})

it("mentions a visit from before the trip without counting it", async () => {
  await renderSavedTrip({ visits: [buildVisit({ visitDate: "2019-07-04" })] })

  expect(screen.getByText(/Jul 4, 2019$/)).toBeOnTheScreen()
  expect(screen.getByText("0 of 4 done")).toBeOnTheScreen()
})

it("shares the itinerary as text", async () => {
  const { user, services } = await renderSavedTrip()

  await pressButton(user, "Share itinerary")

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("4. Fallingwater"),
  )
})

it("stores a new name without its outer spaces", async () => {
  const { user, services } = await renderSavedTrip()

  await renameTrip(user, "  Mom's 70th 🎂 ")

  expect(screen.getByRole("heading", { name: "Mom's 70th 🎂" })).toBeOnTheScreen()
  expect((await readStoredData(services)).trips).toMatchObject([{ name: "Mom's 70th 🎂" }])
})

it.each([
  ["a blank", "   ", "Give the trip a name."],
  ["an overlong", "a".repeat(81), "A trip’s name can be up to 80 characters."],
])("rejects %s name", async (_, name, expectedMessage) => {
  const { user, services } = await renderSavedTrip()

  await renameTrip(user, name)

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage)
  expect((await readStoredData(services)).trips).toEqual([buildTrip()])
})

it("deletes the trip and keeps its visits", async () => {
  const visits = [buildVisit()]
  const { user, services } = await renderSavedTrip({ visits })

  await pressButton(user, "Trip options")
  await pressButton(user, "Delete trip")
  await pressButton(user, "Delete")

  expect(screen.getByText("No trips yet")).toBeOnTheScreen()
  expect(await readStoredData(services)).toMatchObject({ trips: [], visits })
})

it("offers to choose stops after the only stop's site is deleted", async () => {
  const site = buildCustomSite()
  const { user } = await renderSavedTrip({
    customSites: [site],
    trips: [buildTrip({ siteIds: [site.id] })],
  })
  await pressButton(user, /^Stop 1, Willey House/)
  await pressButton(user, "Delete site")
  await pressButton(user, "Delete")

  await pressButton(user, "Choose stops")

  expect(screen.getByText("13 sites on the way")).toBeOnTheScreen()
})
