import type { Page } from "@playwright/test"

import { openVisit, pressButton, startVisit } from "../support/actions"
import type { ScreenState } from "./screen-state"

async function pressInNewVisit(page: Page, buttonName: string) {
  await startVisit(page, "Fallingwater")
  await pressButton(page, buttonName)
}

async function pressInRatedVisit(page: Page, buttonName: string) {
  await startVisit(page, "Robie House")
  await page.getByRole("radio", { name: "4 stars" }).click()
  await pressButton(page, buttonName)
}

async function pressInVisitDetail(page: Page, buttonName: string) {
  await openVisit(page, "Fallingwater")
  await pressButton(page, buttonName)
}

export const VISIT_STATES: ScreenState[] = [
  {
    name: "visit-editor-draft",
    scenario: "draft",
    open: (page) => page.getByText("Draft restored").waitFor(),
  },
  {
    name: "visit-editor-picking",
    scenario: "pick-pending",
    open: (page) => pressInNewVisit(page, "Library"),
  },
  {
    name: "visit-editor-empty",
    scenario: "empty",
    open: (page) => startVisit(page, "Fallingwater"),
  },
  {
    name: "visit-editor",
    scenario: "some-visits",
    open: (page) => pressInVisitDetail(page, "Edit"),
  },
  {
    name: "visit-editor-invalid",
    scenario: "empty",
    open: (page) => pressInNewVisit(page, "Save visit"),
  },
  {
    name: "visit-editor-feature",
    scenario: "empty",
    open: (page) => pressInNewVisit(page, "About Cantilever"),
  },
  {
    name: "visit-editor-camera-denied",
    scenario: "camera-denied",
    open: (page) => pressInNewVisit(page, "Camera"),
  },
  {
    name: "visit-editor-storage-full",
    scenario: "storage-full",
    open: (page) => pressInRatedVisit(page, "Save visit"),
  },
  {
    name: "visit-editor-discard",
    scenario: "empty",
    open: (page) => pressInRatedVisit(page, "Close"),
  },
  { name: "visit-saved", scenario: "empty", open: (page) => pressInRatedVisit(page, "Save visit") },
  {
    name: "visit-detail",
    scenario: "some-visits",
    open: (page) => openVisit(page, "Fallingwater"),
  },
  {
    name: "visit-detail-no-photos",
    scenario: "some-visits",
    open: (page) => openVisit(page, "Unity Temple"),
  },
  {
    name: "visit-detail-delete",
    scenario: "some-visits",
    open: (page) => pressInVisitDetail(page, "Delete visit"),
  },
  {
    name: "visit-photo-viewer",
    scenario: "some-visits",
    open: (page) => pressInVisitDetail(page, "View photo 2 of 3"),
  },
]
