import { screen, within } from "@testing-library/react-native"

import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { goBack, pressButton } from "@test/actions/navigation"
import { getVisitRowLabels, openJournal } from "@test/actions/progress"
import { enterNotes } from "@test/actions/visits"
import { sortByListOrder } from "@test/list-order"
import { renderApp } from "@test/render-app"

const VISITS = [
  buildVisit({ siteId: "robie-house", visitDate: "2026-05-03", notes: "Late sun, then a café." }),
  buildVisit({ siteId: "fallingwater", visitDate: "2026-10-12", photos: buildPhotos("falls", 2) }),
  buildVisit({ siteId: "unity-temple", visitDate: "2026-05-04", rating: 5 }),
]

async function renderJournal(visits = VISITS) {
  const app = await renderApp({ data: { visits } })
  await openJournal(app.user)
  return app
}

it("leads a user without visits to the Sites tab", async () => {
  const { user } = await renderJournal([])

  await pressButton(user, "Find a site")

  expect(screen.getByLabelText("Search sites")).toBeOnTheScreen()
})

it("lists every visit, newest first", async () => {
  await renderJournal()

  expect(getVisitRowLabels()).toEqual([
    "Fallingwater, October 12, 2026, 4 stars, 2 photos",
    "Unity Temple, May 4, 2026, 5 stars",
    "Robie House, May 3, 2026, 4 stars, Late sun, then a café.",
  ])
})

it("has one heading for each month", async () => {
  await renderJournal()

  const headings = sortByListOrder(screen.getAllByRole("heading", { name: /2026/ }))

  expect(headings.map((heading) => heading.props.children)).toEqual(["October 2026", "May 2026"])
})

it("uses a visit's first photo as its cover", async () => {
  await renderJournal()

  const cover = within(screen.getByLabelText(/^Fallingwater/)).getByTestId("photo")

  expect(cover).toHaveProp("source", [{ uri: expect.stringContaining("falls-1") }])
})

it("opens Visit detail", async () => {
  const { user } = await renderJournal()

  await pressButton(user, /^Unity Temple/)

  expect(screen.getByRole("heading", { name: "May 4, 2026" })).toBeOnTheScreen()
})

it("drops a month whose only visit is deleted", async () => {
  const { user } = await renderJournal()
  await pressButton(user, /^Fallingwater/)

  await pressButton(user, "Delete visit")
  await pressButton(user, "Delete")

  expect(screen.getByRole("heading", { name: /2026/ })).toHaveTextContent("May 2026")
})

describe("search", () => {
  it.each([
    ["CAFE", /^Robie House/],
    ["unity", /^Unity Temple/],
  ])("finds the one visit for %j", async (query, expectedLabel) => {
    const { user } = await renderJournal()

    await user.type(screen.getByLabelText("Search journal"), query)

    expect(getVisitRowLabels()).toEqual([expect.stringMatching(expectedLabel)])
  })

  it("offers every visit again when nothing matches", async () => {
    const { user } = await renderJournal()
    await user.paste(screen.getByLabelText("Search journal"), "xyzzy")

    await pressButton(user, "Show all visits")

    expect(getVisitRowLabels()).toHaveLength(3)
  })

  it("drops a result whose notes no longer match after an edit", async () => {
    const { user } = await renderJournal()
    await user.paste(screen.getByLabelText("Search journal"), "late sun")
    await pressButton(user, /^Robie House/)
    await pressButton(user, "Edit")
    await enterNotes(user, "Overcast.")

    await pressButton(user, "Save visit")
    await goBack(user)

    expect(screen.getByText("No visits match")).toBeOnTheScreen()
  })
})

it("keeps the query after a look at the collection", async () => {
  const { user } = await renderJournal()
  await user.paste(screen.getByLabelText("Search journal"), "sun")

  await user.press(screen.getByRole("radio", { name: "Collection" }))
  await user.press(screen.getByRole("radio", { name: "Journal" }))

  expect(screen.getByLabelText("Search journal")).toHaveDisplayValue("sun")
})
