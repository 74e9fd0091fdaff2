import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { createBackup, openSettingsRow, shareBackup } from "@test/actions/backup"
import { goBack, pressButton } from "@test/actions/navigation"
import { listTemporaryFiles } from "@test/backups"
import { advanceTime, renderApp } from "@test/render-app"

const DATA = { visits: [buildVisit({ photos: buildPhotos("photo", 4) })] }
const FILE_NAME = "clerestory-backup-2027-01-10-130000.json"
const PHOTO_READ_MS = 10_000

async function renderSlowExport() {
  const app = await renderApp({ data: DATA })
  const { readBase64 } = app.services.fileSystem
  jest.spyOn(app.services.fileSystem, "readBase64").mockImplementation(async (path) => {
    await new Promise((resolve) => setTimeout(resolve, PHOTO_READ_MS))
    return readBase64(path)
  })
  await createBackup(app.user)
  return app
}

async function renderFinishedExport() {
  const app = await renderApp({ data: DATA })
  await createBackup(app.user)
  return app
}

it("shows the expected size before it starts", async () => {
  const { user, services } = await renderApp({ data: DATA })
  services.fileSystem.writeBase64("documents/photos/photo-1.jpg", "A".repeat(2_000_000))

  await openSettingsRow(user, "Export a backup")

  expect(await screen.findByLabelText("Expected size, 2 MB")).toBeOnTheScreen()
})

it("shows its progress", async () => {
  await renderSlowExport()

  await advanceTime(PHOTO_READ_MS * 2.5)

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 })
})

it.each(["Cancel", "Back"])("stops and deletes the partial file on %s", async (buttonName) => {
  const { user, services } = await renderSlowExport()

  await pressButton(user, buttonName)
  await advanceTime(PHOTO_READ_MS * 5)

  expect(services.fileSystem.readBase64).toHaveBeenCalledTimes(1)
  expect(listTemporaryFiles(services)).toEqual([])
})

it("says how many photos it left out", async () => {
  const { user, services } = await renderApp({ data: DATA })
  services.fileSystem.deleteFile("documents/photos/photo-3.jpg")

  await createBackup(user)

  expect(screen.getByRole("alert")).toHaveTextContent(/leaves out 1 missing or damaged photo\./)
})

it("says how much space it needs when the phone is full", async () => {
  const { user, services } = await renderApp({ data: DATA })
  services.fileSystem.writeBase64("documents/photos/photo-1.jpg", "A".repeat(2_000_000))
  jest.spyOn(services.fileSystem, "getAvailableBytes").mockReturnValue(1_000_000)

  await createBackup(user)

  expect(screen.getByText(/needs about 2 MB of free space/)).toBeOnTheScreen()
})

it("can be tried again after a failure", async () => {
  const { user, services } = await renderApp({ data: DATA })
  jest.spyOn(services.fileSystem, "readBase64").mockRejectedValueOnce(new Error("EIO"))
  await createBackup(user)

  await pressButton(user, "Try again")

  expect(await screen.findByText("Your backup is ready")).toBeOnTheScreen()
})

it("hands the file to the share sheet and claims no success", async () => {
  const { user, services } = await renderFinishedExport()
  services.haptics.playSuccess.mockClear()

  await shareBackup(user, services)

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringContaining(FILE_NAME),
    "application/json",
  )
  expect(services.haptics.playSuccess).not.toHaveBeenCalled()
})

it("keeps a shared file after leaving, for the app that received it", async () => {
  const { user, services } = await renderFinishedExport()
  await shareBackup(user, services)

  await goBack(user)

  expect(listTemporaryFiles(services)).toEqual([FILE_NAME])
})

it("deletes a file that was never shared on leaving", async () => {
  const { user, services } = await renderFinishedExport()

  await goBack(user)

  expect(listTemporaryFiles(services)).toEqual([])
})

describe("on Android", () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>

  afterEach(() => platform.restore())

  it.each([
    ["saved", "Backup saved"],
    ["name-taken", "That folder already has a file with this name."],
  ] as const)("reports the status %s after Save to folder", async (status, expectedText) => {
    const { user, services } = await renderApp({ data: DATA })
    await openSettingsRow(user, "Export a backup")
    platform = jest.replaceProperty(Platform, "OS", "android")
    await pressButton(user, "Create backup")
    services.documentPicker.saveToDirectory.mockResolvedValue({ status })

    await pressButton(user, "Save to folder")

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })
})
