import { screen } from "@testing-library/react-native"

import { buildVisit } from "@dev/scenarios/records"
import { failCardImage, renderVisitCard } from "@test/actions/cards"
import { pressButton } from "@test/actions/navigation"
import { openVisit } from "@test/actions/visits"
import { renderApp } from "@test/render-app"

it("opens from Visit detail", async () => {
  const { user } = await renderApp({ data: { visits: [buildVisit()] } })
  await openVisit(user, "Robie House")

  await pressButton(user, "Create card")

  expect(screen.getByRole("img", { name: /^Card for Robie House/ })).toBeOnTheScreen()
})

it("describes the card to screen readers", async () => {
  await renderVisitCard()

  expect(screen.getByLabelText(/^Card for/)).toHaveAccessibleName(
    "Card for Robie House, Chicago, Illinois, May 3, 2026, 4 stars, Late sun.",
  )
})

it.each(["Art glass", "Poster"])("prints the visit in the %s layout", async (layoutName) => {
  const { user } = await renderVisitCard()

  await user.press(screen.getByRole("radio", { name: layoutName }))

  expect(screen.getByText("Robie House")).toBeOnTheScreen()
  expect(screen.getByText("Chicago, Illinois")).toBeOnTheScreen()
  expect(screen.getByText("May 3, 2026")).toBeOnTheScreen()
  expect(screen.getByText("Late sun.")).toBeOnTheScreen()
})

it("ignores the system's text size", async () => {
  await renderVisitCard()

  expect(screen.getByText("Robie House")).toHaveProp("allowFontScaling", false)
})

describe("notes", () => {
  it("are left off by the switch", async () => {
    const { user } = await renderVisitCard()

    await user.press(screen.getByRole("switch", { name: "Notes" }))

    expect(screen.queryByText("Late sun.")).not.toBeOnTheScreen()
  })

  it("have no switch when the visit has none", async () => {
    await renderVisitCard({ notes: "" })

    expect(screen.queryByRole("switch")).not.toBeOnTheScreen()
  })
})

describe("the picture", () => {
  it("defaults to the cover photo", async () => {
    await renderVisitCard()

    expect(screen.getByRole("radio", { name: "Photo 1" })).toBeChecked()
  })

  it("defaults to the ornament when the visit has no photo", async () => {
    await renderVisitCard({ photos: [] })

    expect(screen.getByRole("radio", { name: "Ornament" })).toBeChecked()
  })

  it("changes to the selected photo", async () => {
    const { user } = await renderVisitCard()

    await user.press(screen.getByRole("radio", { name: "Photo 2" }))

    expect(screen.getByTestId("card-image").props.source[0].uri).toMatch(/photo-2\.jpg$/)
  })

  it("changes to the next photo, with a notice, when one fails to load", async () => {
    await renderVisitCard()

    await failCardImage()

    expect(screen.getByRole("radio", { name: "Photo 2" })).toBeChecked()
    expect(screen.getByRole("alert")).toHaveTextContent("1 photo couldn’t be opened.")
  })
})
