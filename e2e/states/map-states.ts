import type { Page } from "@playwright/test"

import { openSite, pressButton } from "../support/actions"
import { waitForAnimations } from "../support/device"
import {
  openLocationPicker,
  pressPin,
  searchForLocation,
  startCustomSite,
} from "../support/map-actions"
import type { ScreenState } from "./screen-state"

const STREET_ADDRESS = "255 Bedford St SE, Minneapolis, MN 55414"

async function zoomToGreatLakes(page: Page) {
  const pinTip = { x: 24, y: 47 }
  await page.getByRole("button", { name: "Robie House," }).hover({ force: true, position: pinTip })
  await page.mouse.wheel(0, -1250)
  await waitForAnimations(page)
}

async function editWilleyHouse(page: Page) {
  await openSite(page, "Willey House")
  await pressButton(page, "Edit site")
}

async function lookUpAddress(page: Page) {
  await searchForLocation(page, STREET_ADDRESS)
  await pressButton(page, /^Look up as an address/)
}

export const MAP_STATES: ScreenState[] = [
  { name: "map-country", scenario: "empty", open: (page) => page.getByTestId("map").waitFor() },
  {
    name: "map-nearby",
    scenario: "some-visits,in-chicago",
    open: (page) => page.getByLabel("Your location").waitFor(),
  },
  {
    name: "map-callout",
    scenario: "some-visits",
    open: async (page) => {
      await zoomToGreatLakes(page)
      await pressPin(page, "Robie House")
    },
  },
  {
    name: "map-filtered",
    scenario: "some-visits",
    open: async (page) => {
      await page.getByRole("checkbox", { name: "Usonian" }).click()
      await pressPin(page, "Rosenbaum House")
    },
  },
  {
    name: "map-location-denied",
    scenario: "location-denied",
    open: (page) => pressButton(page, "Show my location"),
  },
  {
    name: "map-locating",
    scenario: "location-timeout",
    open: (page) => pressButton(page, "Show my location"),
  },
  {
    name: "map-unavailable",
    scenario: "no-maps-key",
    open: (page) => page.getByText("Browse sites").waitFor(),
  },
  { name: "map-editor-new", scenario: "empty", open: startCustomSite },
  { name: "map-editor-filled", scenario: "some-visits", open: editWilleyHouse },
  {
    name: "map-editor-errors",
    scenario: "empty",
    open: async (page) => {
      await startCustomSite(page)
      await pressButton(page, "Save site")
    },
  },
  {
    name: "map-editor-year-error",
    scenario: "some-visits",
    open: async (page) => {
      await editWilleyHouse(page)
      await page.getByLabel("Year completed").fill("1999")
      await pressButton(page, "Save site")
    },
  },
  {
    name: "map-editor-duplicate",
    scenario: "empty",
    open: async (page) => {
      await searchForLocation(page, "41.7898, -87.5960")
      await pressButton(page, /^Use these coordinates/)
      await pressButton(page, "Use this pin")
    },
  },
  {
    name: "map-editor-states",
    scenario: "some-visits",
    open: async (page) => {
      await editWilleyHouse(page)
      await pressButton(page, /^State/)
      await page.getByLabel("Search states").fill("m")
    },
  },
  {
    name: "map-editor-delete",
    scenario: "some-visits",
    open: async (page) => {
      await openSite(page, "Willey House")
      await pressButton(page, "Delete site")
    },
  },
  { name: "map-picker-empty", scenario: "empty", open: openLocationPicker },
  {
    name: "map-picker-cities",
    scenario: "empty",
    open: (page) => searchForLocation(page, "Oak Park"),
  },
  {
    name: "map-picker-pin",
    scenario: "empty",
    open: async (page) => {
      await searchForLocation(page, "Oak Park")
      await pressButton(page, "Oak Park, Illinois")
    },
  },
  {
    name: "map-picker-swapped",
    scenario: "empty",
    open: (page) => searchForLocation(page, "-87.5960, 41.7898"),
  },
  { name: "map-picker-looking-up", scenario: "lookup-timeout", open: lookUpAddress },
  { name: "map-picker-lookup-unavailable", scenario: "empty", open: lookUpAddress },
  {
    name: "map-picker-location-off",
    scenario: "location-off",
    open: async (page) => {
      await openLocationPicker(page)
      await pressButton(page, "Use my location")
    },
  },
  { name: "map-picker-no-map", scenario: "no-maps-key", open: openLocationPicker },
]
