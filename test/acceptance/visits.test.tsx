import { screen } from "@testing-library/react-native"

import { pressButton } from "@test/actions/navigation"
import { selectDate, selectRating, startVisit } from "@test/actions/visits"
import { renderApp } from "@test/render-app"
import { readStoredData } from "@test/stored-data"

describe("acceptance check 5: a visit dated tomorrow", () => {
  it("is blocked with a date error", async () => {
    const { user, services } = await renderApp()
    await startVisit(user, "Robie House")
    await selectRating(user, 4)
    await selectDate(user, "2027-01-11")

    await pressButton(user, "Save visit")

    expect(screen.getByRole("alert")).toHaveTextContent("The date can’t be in the future.")
    expect((await readStoredData(services)).visits).toEqual([])
  })
})
