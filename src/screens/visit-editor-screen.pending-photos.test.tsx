import { screen } from "@testing-library/react-native"

import { pressButton } from "@test/actions/navigation"
import { addPhotos, createPickedPhotos, renderRatedVisit, startVisit } from "@test/actions/visits"
import { createJpegFile } from "@test/fakes/jpeg"
import { advanceTime, renderApp } from "@test/render-app"
import { listPhotoFiles, readStoredData } from "@test/stored-data"

const DELAY_MS = 60_000

function resolveAfterDelay<Value>(value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), DELAY_MS))
}

describe("while the picker downloads the chosen photos", () => {
  async function startSlowPick() {
    const app = await renderApp()
    await startVisit(app.user, "Robie House")
    app.services.photoPicker.pickFromLibrary.mockImplementation(() =>
      resolveAfterDelay({ status: "picked", photos: createPickedPhotos(2) }),
    )
    await pressButton(app.user, "Library")
    return app
  }

  it("the Library button is busy", async () => {
    await startSlowPick()

    expect(screen.getByRole("button", { name: "Library" })).toBeBusy()
  })

  it("Save is disabled", async () => {
    await startSlowPick()

    expect(screen.getByRole("button", { name: "Save visit" })).toBeDisabled()
  })

  it("leaving stores no draft for the photos that arrive later", async () => {
    const { user, services } = await startSlowPick()
    await pressButton(user, "Close")
    await pressButton(user, "Discard")

    await advanceTime(DELAY_MS)

    expect((await readStoredData(services)).drafts).toEqual([])
  })
})

it("enables Save again after the picker fails", async () => {
  const { user, services } = await renderRatedVisit()
  services.photoPicker.pickFromLibrary.mockRejectedValue(new Error("Cannot load representation"))

  await pressButton(user, "Library")

  expect(screen.getByRole("button", { name: "Save visit" })).toBeEnabled()
})

describe("Discard during a resize", () => {
  async function discardDuringFirstResize() {
    const { user, services } = await renderRatedVisit()
    services.imageEncoder.encodeJpeg.mockImplementationOnce(() =>
      resolveAfterDelay(createJpegFile()),
    )
    await addPhotos(user, services, createPickedPhotos(3))
    await pressButton(user, "Close")
    await pressButton(user, "Discard")
    await advanceTime(DELAY_MS)
    return services
  }

  it("deletes the photo that was being resized", async () => {
    const services = await discardDuringFirstResize()

    expect(listPhotoFiles(services)).toEqual([])
  })

  it("skips the remaining photos", async () => {
    const services = await discardDuringFirstResize()

    expect(services.imageEncoder.encodeJpeg).toHaveBeenCalledTimes(1)
  })
})
