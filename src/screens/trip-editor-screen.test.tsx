import { screen } from "@testing-library/react-native"

import { MAX_STOPS_PER_TRIP } from "@/domain/trip"
import { buildCustomSite, buildTrip, buildVisit } from "@dev/scenarios/records"
import { pressButton } from "@test/actions/navigation"
import {
  getCorridorLabels,
  getStopCheckbox,
  getStopNames,
  renderNewTrip,
  renderSavedTrip,
  selectEndpoint,
  selectRadius,
  toggleStop,
} from "@test/actions/trips"
import { readStoredData } from "@test/stored-data"

async function renderEditedTrip() {
  const app = await renderSavedTrip()
  await pressButton(app.user, "Edit")
  return app
}

describe("the list of sites", () => {
  it("includes a custom site, with its visited and bookmarked marks", async () => {
    const site = buildCustomSite()
    const { user } = await renderNewTrip({
      customSites: [site],
      visits: [buildVisit({ siteId: site.id })],
      bookmarks: [{ siteId: site.id, createdAt: site.createdAt }],
    })

    await selectEndpoint(user, "Start", "Minneapolis, Minnesota")

    expect(getCorridorLabels()).toEqual([
      "Willey House, Minneapolis, Minnesota, 3.0 mi away, Added by you, visited, want to visit",
    ])
  })

  it("selects every site at once", async () => {
    const { user } = await renderEditedTrip()

    await pressButton(user, "Select all")

    expect(screen.getByText("13 stops")).toBeOnTheScreen()
  })

  it("refuses more stops than a trip can have", async () => {
    const customSites = Array.from({ length: MAX_STOPS_PER_TRIP + 1 }, (_, index) =>
      buildCustomSite({ id: `site-${index}` }),
    )
    const { user } = await renderNewTrip({ customSites })
    await selectEndpoint(user, "Start", "Edina, Minnesota")

    await user.press(screen.getByText("Select all"))

    expect(screen.getByText("A trip can have up to 100.")).toBeOnTheScreen()
    expect(screen.getByText("Choose stops")).toBeOnTheScreen()
  })
})

describe("an empty corridor", () => {
  it("names the nearest site", async () => {
    const { user } = await renderNewTrip()

    await selectEndpoint(user, "Start", "Salina, Kansas")

    expect(
      screen.getByText("The nearest is Allen House in Wichita, Kansas, 81 mi away."),
    ).toBeOnTheScreen()
  })

  it("offers the next width", async () => {
    const { user } = await renderNewTrip()
    await selectEndpoint(user, "Start", "Salina, Kansas")

    await pressButton(user, "Widen to 100 miles")

    expect(screen.getByText("1 site nearby")).toBeOnTheScreen()
  })

  it("offers the nearest site as a stop", async () => {
    const { user } = await renderNewTrip()
    await selectEndpoint(user, "Start", "Denver, Colorado")

    await pressButton(user, "Add Allen House")

    expect(getStopCheckbox("Allen House")).toBeChecked()
  })
})

describe("a narrower corridor", () => {
  it("keeps the stops that are now outside it", async () => {
    const { user, services } = await renderEditedTrip()

    await selectRadius(user, 25)
    await pressButton(user, "Save trip")

    expect((await readStoredData(services)).trips).toMatchObject([
      { corridorRadiusMiles: 25, siteIds: buildTrip().siteIds },
    ])
  })

  it("still lists an outside stop after it is unchecked", async () => {
    const { user } = await renderEditedTrip()
    await selectRadius(user, 25)

    await toggleStop(user, "Fallingwater")

    expect(screen.getByText("Beyond 25 miles")).toBeOnTheScreen()
    expect(getStopCheckbox("Fallingwater")).not.toBeChecked()
  })
})

describe("saving", () => {
  it("needs a stop", async () => {
    const { user } = await renderEditedTrip()
    await pressButton(user, "Select all")

    await pressButton(user, "Clear")

    expect(screen.getByRole("button", { name: "Save trip" })).toBeDisabled()
  })

  it("orders the stops again for new endpoints", async () => {
    const { user } = await renderEditedTrip()
    await pressButton(user, "Swap start and end")

    await pressButton(user, "Save trip")

    expect(getStopNames()).toEqual([
      "Fallingwater",
      "Weltzheimer/Johnson House",
      "Robie House",
      "Unity Temple",
    ])
  })

  it("keeps the selection when the write fails", async () => {
    const { user, services } = await renderEditedTrip()
    await toggleStop(user, "Kentuck Knob")
    await (await services.openDatabase()).executeScript("PRAGMA query_only = ON")

    await pressButton(user, "Save trip")

    expect(screen.getByRole("alert")).toHaveTextContent(/^Trip not saved/)
    expect(getStopCheckbox("Kentuck Knob")).toBeChecked()
  })
})

describe("closing", () => {
  it("leaves the saved trip as it was after a discard", async () => {
    const { user } = await renderEditedTrip()
    await toggleStop(user, "Fallingwater")

    await pressButton(user, "Close")
    await pressButton(user, "Discard")

    expect(getStopNames()).toContain("Fallingwater")
  })

  it("does not ask about a change that was undone", async () => {
    const { user } = await renderEditedTrip()
    await toggleStop(user, "Robie House")
    await toggleStop(user, "Robie House")

    await pressButton(user, "Close")

    expect(screen.getByText("Your trip")).toBeOnTheScreen()
  })
})
