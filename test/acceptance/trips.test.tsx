import { screen } from "@testing-library/react-native"

import { pressButton } from "@test/actions/navigation"
import {
  getCorridorLabels,
  getStopNames,
  openOnlyTrip,
  renderNewTrip,
  selectEndpoint,
  selectSearchResult,
  toggleStop,
} from "@test/actions/trips"
import { restartApp } from "@test/render-app"

describe("a trip from Chicago to Pittsburgh", () => {
  it("has 13 sites within 50 miles, in travel order", async () => {
    const { user } = await renderNewTrip()

    await selectEndpoint(user, "Start", "Chicago, Illinois")
    await selectEndpoint(user, "End", "Pittsburgh, Pennsylvania")

    expect(screen.getByText("13 sites on the way")).toBeOnTheScreen()
    expect(getCorridorLabels().slice(9)).toEqual([
      "Weltzheimer/Johnson House, Oberlin, Ohio, 25 mi off route, Tours",
      expect.stringMatching(/^Duncan House/),
      expect.stringMatching(/^Kentuck Knob/),
      "Fallingwater, Mill Run, Pennsylvania, 46 mi off route, Tours",
    ])
  })

  it("is planned with location denied, and survives a restart", async () => {
    const { user, services } = await renderNewTrip()
    services.location.requestPermission.mockResolvedValue({ status: "denied" })
    await pressButton(user, "Choose a start")
    await pressButton(user, "Current location")
    await screen.findByText(/^Location access is off/)

    await selectSearchResult(user, "Chicago, Illinois")
    await selectEndpoint(user, "End", "Pittsburgh, Pennsylvania")
    await toggleStop(user, "Fallingwater")
    await toggleStop(user, "Robie House")
    await toggleStop(user, "Weltzheimer/Johnson House")
    await pressButton(user, "Save trip")
    await restartApp(services)
    await openOnlyTrip(user)

    expect(getStopNames()).toEqual(["Robie House", "Weltzheimer/Johnson House", "Fallingwater"])
  })
})
