import { screen } from "@testing-library/react-native"

import { rejectAddressLookup } from "@/services/address-lookup"
import type { Services } from "@/services/services"
import {
  DES_MOINES,
  fillField,
  openLocationPicker,
  renderSiteEditor,
} from "@test/actions/custom-sites"
import { dragPin, getMapProps, pressMap } from "@test/actions/map"
import { pressButton, type User } from "@test/actions/navigation"
import { KNOWN_ADDRESS, KNOWN_ADDRESS_MATCH, TIMEOUT_ADDRESS } from "@test/fakes/address-lookup"
import { CHICAGO_LOOP, createTestServices } from "@test/fakes/services"
import { advanceTime } from "@test/render-app"

async function renderPicker(overrides?: Partial<Services>) {
  const app = await renderSiteEditor({ services: await createTestServices(overrides) })
  await openLocationPicker(app.user)
  return app
}

async function searchForLocation(user: User, query: string) {
  await fillField(user, "Search for a location", query)
}

async function lookUpAddress(user: User, query: string) {
  await searchForLocation(user, query)
  await pressButton(user, /^Look up as an address/)
}

function getPinCoordinates() {
  return getMapProps().activePin?.coordinates
}

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(resolve, delayMs, value))
}

describe("the map", () => {
  it("moves the pin to the end of a drag", async () => {
    await renderPicker()
    pressMap(DES_MOINES)

    dragPin(CHICAGO_LOOP)

    expect(getPinCoordinates()).toEqual(CHICAGO_LOOP)
  })

  it("is not needed to set a location", async () => {
    const { user } = await renderPicker({ MapView: null })

    await pressButton(user, "Use my location")
    await pressButton(user, "Use this pin")

    expect(screen.getByText("41.88180° N, 87.62320° W")).toBeOnTheScreen()
  })
})

describe("Use my location", () => {
  it("moves the map and the pin to the user", async () => {
    const { user } = await renderPicker()

    await pressButton(user, "Use my location")

    expect(getMapProps()).toMatchObject({
      targetRegion: CHICAGO_LOOP,
      activePin: { coordinates: CHICAGO_LOOP },
    })
  })

  it("explains a denied permission", async () => {
    const { user, services } = await renderPicker()
    services.location.requestPermission.mockResolvedValue({ status: "denied" })

    await pressButton(user, "Use my location")

    expect(screen.getByRole("alert")).toHaveTextContent(/Location access is off/)
  })

  it("does not move a pin that was dropped while it waited", async () => {
    const { user, services } = await renderPicker()
    services.location.getCurrentPosition.mockReturnValue(resolveAfter(5000, CHICAGO_LOOP))
    await pressButton(user, "Use my location")

    pressMap(DES_MOINES)
    await advanceTime(5000)

    expect(getPinCoordinates()).toEqual(DES_MOINES)
  })
})

describe("the city search", () => {
  it("moves the map to the city", async () => {
    const { user } = await renderPicker()
    await searchForLocation(user, "oak park il")

    await pressButton(user, "Oak Park, Illinois")

    expect(getMapProps().targetRegion).toMatchObject({
      latitude: expect.closeTo(41.89, 1),
      longitude: expect.closeTo(-87.79, 1),
    })
  })

  it("fills in the city and the state", async () => {
    const { user } = await renderPicker()
    await searchForLocation(user, "oak park il")
    await pressButton(user, "Oak Park, Illinois")

    await pressButton(user, "Use this pin")

    expect(screen.getByLabelText("City")).toHaveDisplayValue("Oak Park")
    expect(screen.getByLabelText("State: Illinois")).toBeOnTheScreen()
  })
})

describe("pasted coordinates", () => {
  it("place the pin", async () => {
    const { user } = await renderPicker()
    await searchForLocation(user, "41.5868, -93.625")

    await pressButton(user, /^Use these coordinates/)

    expect(getPinCoordinates()).toEqual(DES_MOINES)
  })

  it("get a message that names a missing minus sign", async () => {
    const { user } = await renderPicker()

    await searchForLocation(user, "41.5868, 93.625")

    expect(screen.getByRole("alert")).toHaveTextContent(/missing its minus sign/)
  })

  it("can be corrected when they are swapped", async () => {
    const { user } = await renderPicker()
    await searchForLocation(user, "-93.625, 41.5868")

    await pressButton(user, /^Use the corrected coordinates/)

    expect(getPinCoordinates()).toEqual(DES_MOINES)
  })
})

describe("the address lookup", () => {
  it("moves the pin to an address that it finds", async () => {
    const { user } = await renderPicker()

    await lookUpAddress(user, KNOWN_ADDRESS)

    expect(getPinCoordinates()).toEqual({
      latitude: KNOWN_ADDRESS_MATCH.lat,
      longitude: KNOWN_ADDRESS_MATCH.lon,
    })
  })

  it("says when it finds nothing", async () => {
    const { user } = await renderPicker()

    await lookUpAddress(user, "1 Nowhere Rd")

    expect(screen.getByRole("alert")).toHaveTextContent(/address wasn’t found/)
  })

  it("is unavailable by default, and points to the city search", async () => {
    const { user } = await renderPicker({ lookupAddress: rejectAddressLookup })

    await lookUpAddress(user, KNOWN_ADDRESS)

    expect(screen.getByRole("alert")).toHaveTextContent(/unavailable. Search for the city/)
  })

  it("times out after 8 seconds", async () => {
    const { user } = await renderPicker({
      lookupAddress: () => resolveAfter(8001, KNOWN_ADDRESS_MATCH),
    })
    await lookUpAddress(user, KNOWN_ADDRESS)

    await advanceTime(8000)

    expect(screen.getByRole("alert")).toHaveTextContent(/took too long/)
  })

  it("keeps the dropped pin when it fails", async () => {
    const { user } = await renderPicker()
    pressMap(DES_MOINES)
    await lookUpAddress(user, TIMEOUT_ADDRESS)

    await searchForLocation(user, "")

    expect(getPinCoordinates()).toEqual(DES_MOINES)
  })

  it("ignores the response to an earlier query", async () => {
    const { user } = await renderPicker({
      lookupAddress: () => resolveAfter(5000, KNOWN_ADDRESS_MATCH),
    })
    await lookUpAddress(user, KNOWN_ADDRESS)

    await searchForLocation(user, "1 Nowhere Rd")
    await advanceTime(5000)
    await searchForLocation(user, "")

    expect(getPinCoordinates()).toBeUndefined()
  })
})
