import { screen } from "@testing-library/react-native"

import { buildVisit } from "@dev/scenarios/records"
import { openTab, pressButton } from "@test/actions/navigation"
import {
  getListedSiteNames,
  getSiteRowLabels,
  searchForSite,
  selectSort,
} from "@test/actions/sites"
import { toggleCheckbox } from "@test/actions/visits"
import { CHICAGO_LOOP, CURRENT_TIME } from "@test/fakes/services"
import { advanceTime, renderApp, restartApp, returnToForeground } from "@test/render-app"

async function renderSites(data = {}) {
  const app = await renderApp({ data })
  await openTab(app.user, "Sites")
  return app
}

describe("filters", () => {
  it("combines the selected styles", async () => {
    const { user } = await renderSites()

    await toggleCheckbox(user, "Prairie")
    await toggleCheckbox(user, "Usonian")

    expect(screen.getByText("40 sites")).toBeOnTheScreen()
  })

  it("clears the query together with the styles", async () => {
    const { user } = await renderSites()
    await toggleCheckbox(user, "Prairie")
    await searchForSite(user, "Fallingwater")

    await pressButton(user, "Clear filters")

    expect(screen.getByText("62 sites")).toBeOnTheScreen()
  })

  it.each([
    ["Want to visit", "1 site"],
    ["Visited", "2 sites"],
    ["Not visited", "60 sites"],
  ])("shows %s as %s", async (filterLabel, expectedCount) => {
    const { user } = await renderSites({
      visits: [buildVisit({ siteId: "taliesin" }), buildVisit({ siteId: "samara" })],
      bookmarks: [{ siteId: "graycliff", createdAt: CURRENT_TIME }],
    })

    await pressButton(user, /^Show/)
    await user.press(screen.getByRole("radio", { name: filterLabel }))

    expect(screen.getByText(expectedCount)).toBeOnTheScreen()
  })
})

it("marks a visited site", async () => {
  await renderSites({ visits: [buildVisit({ siteId: "allen-house" })] })

  expect(screen.getByLabelText(/, visited$/)).toHaveTextContent(/Allen House/)
})

describe("sorting", () => {
  it("heads each state with its full name", async () => {
    const { user } = await renderSites()

    await selectSort(user, "State")

    expect(screen.getByRole("heading", { name: "Alabama" })).toBeOnTheScreen()
    expect(getListedSiteNames()[0]).toBe("Rosenbaum House")
  })

  it("keeps the sort after a restart", async () => {
    const { user, services } = await renderSites()
    await selectSort(user, "State")

    await restartApp(services)
    await openTab(user, "Sites")

    expect(screen.getByLabelText("Sort by: State")).toBeOnTheScreen()
  })
})

describe("Near Me", () => {
  it("lists the nearest site first, with its distance", async () => {
    const { user } = await renderSites()

    await selectSort(user, "Near Me")

    expect(getSiteRowLabels()[0]).toMatch(/^Rookery Building Lobby.*0\.5 mi/)
  })

  it("uses the last known position while it waits for a fresh one", async () => {
    const { user, services } = await renderSites()
    services.location.getLastKnownPosition.mockResolvedValue(CHICAGO_LOOP)
    services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}))

    await selectSort(user, "Near Me")

    expect(getListedSiteNames()[0]).toBe("Rookery Building Lobby")
  })

  it("falls back to A–Z after 10 seconds without a position", async () => {
    const { user, services } = await renderSites()
    services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}))
    await selectSort(user, "Near Me")

    await advanceTime(10_000)

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t find your location/)
    expect(screen.getByLabelText("Sort by: A–Z")).toBeOnTheScreen()
  })

  it("says when location services are off", async () => {
    const { user, services } = await renderSites()
    services.location.areServicesEnabled.mockResolvedValue(false)

    await selectSort(user, "Near Me")

    expect(screen.getByRole("alert")).toHaveTextContent(/Location services are turned off/)
  })

  it("says when distances are approximate", async () => {
    const { user, services } = await renderSites()
    services.location.requestPermission.mockResolvedValue({
      status: "granted",
      isApproximate: true,
    })

    await selectSort(user, "Near Me")

    expect(screen.getByRole("alert")).toHaveTextContent(/Distances are approximate/)
  })

  it("resumes when the user returns from granting permission in Settings", async () => {
    const { user, services } = await renderSites()
    services.location.requestPermission.mockResolvedValue({ status: "denied" })
    await selectSort(user, "Near Me")

    services.location.getPermission.mockResolvedValue({ status: "granted", isApproximate: false })
    await returnToForeground()

    expect(getListedSiteNames()[0]).toBe("Rookery Building Lobby")
  })

  it("does not prompt after a restart", async () => {
    const { user, services } = await renderSites()
    await selectSort(user, "Near Me")
    services.location.getPermission.mockResolvedValue({ status: "undetermined" })

    await restartApp(services)
    await openTab(user, "Sites")

    expect(services.location.requestPermission).toHaveBeenCalledTimes(1)
    expect(screen.getByText("Allow location")).toBeOnTheScreen()
  })
})
