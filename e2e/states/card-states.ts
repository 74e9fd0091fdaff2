import type { Page } from "@playwright/test"

import { pressButton } from "../support/actions"
import { openCollectionCard, openVisitCard } from "../support/card-actions"
import type { ScreenState } from "./screen-state"

async function saveCard(page: Page, expectedText: string) {
  await openVisitCard(page, "Robie House")
  await pressButton(page, "Save to Photos")
  await page.getByText(expectedText).waitFor()
}

export const CARD_STATES: ScreenState[] = [
  {
    name: "card-art-glass",
    scenario: "some-visits",
    open: (page) => openVisitCard(page, "Robie House"),
  },
  {
    name: "card-poster",
    scenario: "some-visits",
    open: (page) => openVisitCard(page, "Fallingwater", "Poster", "Illustration"),
  },
  {
    name: "card-no-photo",
    scenario: "some-visits",
    open: (page) => openVisitCard(page, "Unity Temple"),
  },
  {
    name: "card-notes-off",
    scenario: "some-visits",
    open: async (page) => {
      await openVisitCard(page, "Jacobs House", "Poster", "Illustration")
      await page.getByRole("switch", { name: "Notes" }).click()
    },
  },
  {
    name: "card-long-text",
    scenario: "edge-cases",
    open: (page) => openVisitCard(page, "Usonian Residence"),
  },
  {
    name: "card-minimal",
    scenario: "edge-cases",
    open: (page) => openVisitCard(page, "Organic Hut"),
  },
  {
    name: "card-missing-photo",
    scenario: "edge-cases",
    open: (page) => openVisitCard(page, "Solomon"),
  },
  {
    name: "card-saving",
    scenario: "some-visits,capture-pending",
    open: (page) => saveCard(page, "Saving card…"),
  },
  {
    name: "card-saved",
    scenario: "some-visits",
    open: (page) => saveCard(page, "Saved to Photos"),
  },
  {
    name: "card-photos-denied",
    scenario: "some-visits,photos-denied",
    open: (page) => saveCard(page, "Photos access is off"),
  },
  {
    name: "card-storage-full",
    scenario: "some-visits,storage-full",
    open: (page) => saveCard(page, "Couldn’t save the card"),
  },
  { name: "card-collection-empty", scenario: "empty", open: openCollectionCard },
  { name: "card-collection", scenario: "some-visits", open: openCollectionCard },
  { name: "card-collection-complete", scenario: "all-visited", open: openCollectionCard },
  { name: "card-collection-custom-sites", scenario: "600-visits", open: openCollectionCard },
]
