import { screen } from "@testing-library/react-native"

import { buildVisit } from "@dev/scenarios/records"
import { openTab } from "@test/actions/navigation"
import { renderApp } from "@test/render-app"

const VISITS = [
  buildVisit({ siteId: "robie-house", featureIds: ["cantilever", "art-glass"] }),
  buildVisit({ siteId: "fallingwater", featureIds: ["cantilever"] }),
]

beforeEach(async () => {
  const { user } = await renderApp({ data: { visits: VISITS } })
  await openTab(user, "Learn")
})

it("lists the three styles with the user's progress", () => {
  expect(screen.getByLabelText(/^Prairie, .*, 1 of 19 visited$/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Usonian, .*, 0 of 21 visited$/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Organic, .*, 1 of 22 visited$/)).toBeOnTheScreen()
})

it("lists the 16 features", () => {
  expect(screen.getAllByHintText("Opens the feature")).toHaveLength(16)
})

it("marks the features that the user has seen", () => {
  const seenRows = screen.getAllByLabelText(/, seen$/)

  expect(seenRows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Cantilever/),
    expect.stringMatching(/^Art glass/),
  ])
})

it("counts a feature once however often it was seen", () => {
  expect(screen.getByText("2 of 16 seen")).toBeOnTheScreen()
})
