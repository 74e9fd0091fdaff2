import { screen } from "@testing-library/react-native"

import { buildTrip, buildVisit } from "@dev/scenarios/records"
import { goBack, pressButton } from "@test/actions/navigation"
import { openTrips, renderNewTrip, selectEndpoint, toggleStop } from "@test/actions/trips"
import { sortByListOrder } from "@test/list-order"
import { renderApp } from "@test/render-app"

function getTripLabels() {
  const rows = sortByListOrder(screen.getAllByHintText("Opens the trip"))
  return rows.map((row) => row.props.accessibilityLabel)
}

it("lists each trip's length and progress, newest first", async () => {
  const trips = [
    buildTrip(),
    buildTrip({ id: "newer", name: "Someday", siteIds: [], createdAt: "2026-12-01T12:00:00.000Z" }),
  ]
  const { user } = await renderApp({
    data: { trips, visits: [buildVisit({ visitDate: "2026-07-04" })] },
  })

  await openTrips(user)

  expect(getTripLabels()).toEqual([
    "Someday, No stops",
    "Chicago to Pittsburgh, 4 stops, 520 mi, 1 of 4 done",
  ])
})

it("lists a new trip after going back from its detail", async () => {
  const { user } = await renderNewTrip()
  await selectEndpoint(user, "Start", "Chicago, Illinois")
  await toggleStop(user, "Robie House")
  await pressButton(user, "Save trip")

  await goBack(user)

  expect(getTripLabels()).toEqual(["Chicago round trip, 1 stop, 10 mi, 0 of 1 done"])
})
