import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

import { fillRequiredFields, renderSiteEditor } from "@test/actions/custom-sites"
import { getPinLabels } from "@test/actions/map"
import { goBack, openTab, pressButton } from "@test/actions/navigation"
import { getListedSiteNames, searchForSite } from "@test/actions/sites"
import { restartApp } from "@test/render-app"

/** Ends on the new site's detail screen. */
async function renderAddedSite(name: string) {
  const app = await renderSiteEditor()
  await fillRequiredFields(app.user, name)
  await pressButton(app.user, "Save site")
  return app
}

describe("acceptance check 8: a custom Organic site, added by dropping a pin", () => {
  it("makes the total 63", async () => {
    const { user } = await renderAddedSite("Test House")

    await goBack(user)

    expect(screen.getByText("63 sites")).toBeOnTheScreen()
  })

  it("has a pin on the map", async () => {
    const { user } = await renderAddedSite("Test House")

    await goBack(user)
    await openTab(user, "Map")

    expect(getPinLabels()).toContain("Test House, Organic, added by you")
  })
})

describe("a name with punctuation stays plain text", () => {
  const name = `Tom & Ann's (1952) 100% "Usonia"`

  it("is displayed as typed", async () => {
    await renderAddedSite(name)

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
  })

  it("is found by a search after a restart", async () => {
    const { user, services } = await renderAddedSite(name)
    await restartApp(services)
    await openTab(user, "Sites")

    await searchForSite(user, name)

    expect(getListedSiteNames()).toEqual([name])
  })

  it("is escaped in the directions URL", async () => {
    const { user, services } = await renderAddedSite(name)

    await pressButton(user, "Directions")

    expect(services.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: "maps:?daddr=41.5868,-93.625",
        android: "geo:0,0?q=41.5868,-93.625(Tom%20%26%20Ann's%201952%20100%25%20%22Usonia%22)",
      }),
    )
  })
})
