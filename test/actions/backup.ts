import { readFileSync } from "node:fs"

import { screen } from "@testing-library/react-native"

import { openTab, pressButton, type User } from "@test/actions/navigation"
import { createDocument } from "@test/backups"
import type { TestServices } from "@test/fakes/services"
import { advanceTime } from "@test/render-app"

export async function openSettingsRow(user: User, title: string) {
  await openTab(user, "Settings")
  await pressButton(user, new RegExp(`^${title}`))
}

export async function createBackup(user: User) {
  await openSettingsRow(user, "Export a backup")
  await pressButton(user, "Create backup")
  await advanceTime(0)
}

/** Returns the contents of the file that the share sheet received. */
export async function shareBackup(user: User, services: TestServices) {
  await screen.findByText("Your backup is ready")
  await pressButton(user, /share$/i)
  const [fileUri] = services.sharing.shareFile.mock.lastCall ?? []
  return readFileSync(new URL(String(fileUri)))
}

export async function pickBackup(user: User, services: TestServices, contents: string | Buffer) {
  await openSettingsRow(user, "Import a backup")
  services.documentPicker.pickDocument.mockResolvedValueOnce(createDocument(contents))
  await pressButton(user, "Choose a file")
  await advanceTime(0)
}
