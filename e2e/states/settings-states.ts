import { readFileSync } from "node:fs"

import type { Page } from "@playwright/test"

import { openTab, pressButton } from "../support/actions"
import { downloadBackup, openSettingsRow, pickBackup, startExport } from "../support/backup"
import type { ScreenState } from "./screen-state"

const BACKUP_TEXT = readFileSync("test/fixtures/version-1-backup.json", "utf8")
/** A later edit of the sample visit to Fallingwater, with one photo in place of its three. */
const EDITED_BACKUP_TEXT = BACKUP_TEXT.replaceAll("visit-1", "fallingwater-2026-10-12")

/** The preview encodes photos with toBase64. This slows the first five and stalls the sixth. */
async function startStalledExport(page: Page) {
  await page.evaluate(() => {
    const delaysMs = [100, 100, 100, 100, 100]
    Object.assign(Uint8Array.prototype, {
      toBase64: () => new Promise((resolve) => setTimeout(resolve, delaysMs.pop() ?? 600_000, "")),
    })
  })
  await startExport(page)
  await page.getByText("56%").waitFor()
}

/** The preview copies a picked file with fetch. */
async function startStalledImport(page: Page) {
  await page.evaluate(() => {
    window.fetch = () => new Promise(() => undefined)
  })
  await pickBackup(page, BACKUP_TEXT)
}

async function confirmImport(page: Page, text: string) {
  await pickBackup(page, text)
  await pressButton(page, "Import")
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: "settings-export-skipped", scenario: "edge-cases", open: startExport },
  { name: "settings", scenario: "some-visits", open: (page) => openTab(page, "Settings") },
  { name: "settings-empty", scenario: "empty", open: (page) => openTab(page, "Settings") },
  { name: "settings-privacy", scenario: "empty", open: (page) => openSettingsRow(page, "Privacy") },
  {
    name: "settings-privacy-end",
    scenario: "empty",
    open: async (page) => {
      await openSettingsRow(page, "Privacy")
      await page.getByText("own privacy policies").scrollIntoViewIfNeeded()
    },
  },
  { name: "settings-about", scenario: "empty", open: (page) => openSettingsRow(page, "About") },
  {
    name: "settings-export",
    scenario: "some-visits",
    open: (page) => openSettingsRow(page, "Export a backup"),
  },
  { name: "settings-export-progress", scenario: "some-visits", open: startStalledExport },
  { name: "settings-export-ready", scenario: "some-visits", open: startExport },
  { name: "settings-export-storage-full", scenario: "some-visits,storage-full", open: startExport },
  {
    name: "settings-import",
    scenario: "empty",
    open: (page) => openSettingsRow(page, "Import a backup"),
  },
  { name: "settings-import-progress", scenario: "empty", open: startStalledImport },
  {
    name: "settings-import-review",
    scenario: "empty",
    open: (page) => pickBackup(page, BACKUP_TEXT),
  },
  {
    name: "settings-import-merge",
    scenario: "some-visits",
    open: (page) => pickBackup(page, EDITED_BACKUP_TEXT),
  },
  {
    name: "settings-import-removal",
    scenario: "some-visits",
    open: (page) => confirmImport(page, EDITED_BACKUP_TEXT),
  },
  {
    name: "settings-import-complete",
    scenario: "empty",
    open: (page) => confirmImport(page, BACKUP_TEXT),
  },
  {
    name: "settings-import-up-to-date",
    scenario: "some-visits",
    open: async (page) => pickBackup(page, await downloadBackup(page)),
  },
  {
    name: "settings-import-invalid",
    scenario: "empty",
    open: (page) => pickBackup(page, BACKUP_TEXT.replace('"rating":5', '"rating":7')),
  },
  {
    name: "settings-import-truncated",
    scenario: "empty",
    open: (page) => pickBackup(page, BACKUP_TEXT.slice(0, -100), `${"Copy of ".repeat(12)}backup`),
  },
  {
    name: "settings-import-storage-full",
    scenario: "storage-full",
    open: (page) => pickBackup(page, BACKUP_TEXT),
  },
]
