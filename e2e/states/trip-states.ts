import type { Page } from "@playwright/test"

import { pressButton } from "../support/actions"
import {
  openTrips,
  planTrip,
  saveWithAllStops,
  searchForEndpoint,
  selectCities,
  selectRadius,
  startTrip,
} from "../support/trip-actions"
import type { ScreenState } from "./screen-state"

const CHICAGO = "Chicago, Illinois"
const PITTSBURGH = "Pittsburgh, Pennsylvania"
const LONG_NAME = "The long way to Grandma’s for Thanksgiving, with every Usonian we can squeeze in"

type Step = (page: Page) => Promise<unknown>

/** A string among `steps` is the name of a button to press. */
function createState(name: string, scenario: string, ...steps: (Step | string)[]): ScreenState {
  return {
    name,
    scenario,
    open: async (page) => {
      for (const step of steps) {
        await (typeof step === "string" ? pressButton(page, step) : step(page))
      }
    },
  }
}

async function openSampleTrip(page: Page) {
  await openTrips(page)
  await pressButton(page, /^Chicago to Pittsburgh,/)
}

function planPittsburghTrip(page: Page) {
  return planTrip(page, CHICAGO, PITTSBURGH)
}

function planChicagoRoundTrip(page: Page) {
  return planTrip(page, CHICAGO)
}

function planDenverRoundTrip(page: Page) {
  return planTrip(page, "Denver, Colorado")
}

async function planCrossCountryTrip(page: Page) {
  await planTrip(page, "San Francisco, California", "New York City, New York")
  await selectRadius(page, 100)
}

async function scrollDown(page: Page) {
  await page.getByRole("img", { name: /^Map of/ }).hover()
  await page.mouse.wheel(0, 1000)
}

async function renameTrip(page: Page, name: string) {
  await pressButton(page, "Trip options")
  await pressButton(page, "Rename")
  await page.getByRole("textbox", { name: "Trip name" }).fill(name)
  await pressButton(page, "Save name")
}

async function createTripWithoutStops(page: Page) {
  await planTrip(page, "Minneapolis, Minnesota")
  await saveWithAllStops(page)
  await pressButton(page, /^Stop 1, Willey House/)
  await pressButton(page, "Delete site")
  await pressButton(page, "Delete")
  await page.getByText("No stops left").waitFor()
}

const LIST_STATES = [
  createState("trip-list-empty", "empty", openTrips),
  createState(
    "trip-list",
    "some-visits",
    createTripWithoutStops,
    "Back",
    "New trip",
    (page) => selectCities(page, "Madison, Wisconsin"),
    saveWithAllStops,
    "Back",
  ),
]

const SEARCH_STATES = [
  createState("trip-search", "empty", startTrip, (page) => searchForEndpoint(page, "End", "")),
  createState("trip-search-cities", "empty", startTrip, (page) =>
    searchForEndpoint(page, "Start", "springfield"),
  ),
  createState("trip-search-sites", "empty", startTrip, (page) =>
    searchForEndpoint(page, "Start", "oak park il"),
  ),
  createState("trip-search-no-results", "empty", startTrip, (page) =>
    searchForEndpoint(page, "Start", "xyzzy"),
  ),
  createState(
    "trip-search-locating",
    "location-timeout",
    startTrip,
    "Choose a start",
    "Current location",
  ),
  createState(
    "trip-search-denied",
    "location-denied",
    startTrip,
    "Choose a start",
    "Current location",
  ),
]

const EDITOR_STATES = [
  createState("trip-editor-empty", "empty", startTrip),
  createState("trip-editor", "some-visits", openSampleTrip, "Edit"),
  createState("trip-editor-scrolled", "some-visits", openSampleTrip, "Edit", scrollDown),
  createState(
    "trip-editor-round-trip",
    "in-chicago",
    startTrip,
    "Choose a start",
    "Current location",
  ),
  createState("trip-editor-bookmarked", "some-visits", (page) =>
    planTrip(page, "Wichita, Kansas", "Tulsa, Oklahoma"),
  ),
  createState("trip-editor-narrowed", "some-visits", openSampleTrip, "Edit", (page) =>
    selectRadius(page, 25),
  ),
  createState("trip-editor-no-sites", "empty", planDenverRoundTrip),
  createState("trip-editor-no-sites-widest", "empty", planDenverRoundTrip, "Widen to 100 miles"),
  createState("trip-editor-nearest-added", "empty", planDenverRoundTrip, "Add Allen House"),
  createState("trip-editor-too-many", "600-visits", planCrossCountryTrip, "Select all"),
  createState(
    "trip-editor-storage-full",
    "storage-full",
    planPittsburghTrip,
    "Select all",
    "Save trip",
  ),
  createState("trip-editor-discard", "empty", planPittsburghTrip, "Close"),
]

const DETAIL_STATES = [
  createState("trip-detail", "some-visits", openSampleTrip),
  createState("trip-detail-scrolled", "some-visits", openSampleTrip, scrollDown),
  createState("trip-detail-overlapping", "empty", planPittsburghTrip, saveWithAllStops),
  createState("trip-detail-round-trip", "empty", planChicagoRoundTrip, saveWithAllStops),
  createState("trip-detail-cross-country", "empty", planCrossCountryTrip, saveWithAllStops),
  createState("trip-detail-no-stops", "some-visits", createTripWithoutStops),
  createState("trip-detail-long-name", "some-visits", openSampleTrip, (page) =>
    renameTrip(page, LONG_NAME),
  ),
  createState("trip-detail-menu", "some-visits", openSampleTrip, "Trip options"),
  createState("trip-detail-rename-invalid", "some-visits", openSampleTrip, (page) =>
    renameTrip(page, ""),
  ),
  createState("trip-detail-delete", "some-visits", openSampleTrip, "Trip options", "Delete trip"),
]

export const TRIP_STATES = [...LIST_STATES, ...SEARCH_STATES, ...EDITOR_STATES, ...DETAIL_STATES]
