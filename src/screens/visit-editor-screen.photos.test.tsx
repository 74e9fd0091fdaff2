import { screen } from "@testing-library/react-native"

import { StorageFullError } from "@/services/storage-full-error"
import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { pressButton } from "@test/actions/navigation"
import {
  addPhotos,
  createPickedPhotos,
  enterNotes,
  openVisit,
  renderRatedVisit,
} from "@test/actions/visits"
import { createJpegFile } from "@test/fakes/jpeg"
import { renderApp } from "@test/render-app"
import { listPhotoFiles, readStoredData } from "@test/stored-data"

async function editVisitWithPhotos(photoCount: number) {
  const app = await renderApp({
    data: { visits: [buildVisit({ photos: buildPhotos("photo", photoCount) })] },
  })
  await openVisit(app.user, "Robie House")
  await pressButton(app.user, "Edit")
  return app
}

it("adds a photo from the camera", async () => {
  const { user, services } = await renderRatedVisit()
  services.photoPicker.takePhoto.mockResolvedValue({
    status: "picked",
    photos: createPickedPhotos(1),
  })

  await pressButton(user, "Camera")

  expect(screen.getByLabelText("Photo 1, cover")).toBeOnTheScreen()
})

it("offers Settings when camera access is denied", async () => {
  const { user, services } = await renderRatedVisit()
  services.photoPicker.takePhoto.mockResolvedValue({ status: "denied" })
  await pressButton(user, "Camera")

  await pressButton(user, "Open Settings")

  expect(services.openSystemSettings).toHaveBeenCalled()
})

it("shows progress and holds back Save while photos are resized", async () => {
  const { user, services } = await renderRatedVisit()
  services.imageEncoder.encodeJpeg
    .mockResolvedValueOnce(createJpegFile())
    .mockReturnValue(new Promise(() => {}))

  await addPhotos(user, services, createPickedPhotos(3))

  expect(screen.getByText("2 to go")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Save visit" })).toBeDisabled()
})

it("asks the library for no more photos than fit", async () => {
  const { user, services } = await editVisitWithPhotos(7)

  await pressButton(user, "Library")

  expect(services.photoPicker.pickFromLibrary).toHaveBeenCalledWith(3)
})

it("stops at 10 photos when the picker returns more", async () => {
  const { user, services } = await renderRatedVisit()

  await addPhotos(user, services, createPickedPhotos(12))

  expect(screen.getByText("10 of 10")).toBeOnTheScreen()
  expect(screen.getByText("2 photos not added")).toBeOnTheScreen()
  expect(screen.queryByText("Library")).not.toBeOnTheScreen()
})

it("adds the other photos when one is unreadable", async () => {
  const { user, services } = await renderRatedVisit()
  services.imageEncoder.encodeJpeg.mockRejectedValueOnce(new Error("Could not decode"))

  await addPhotos(user, services, createPickedPhotos(3))

  expect(screen.getByText("2 of 10")).toBeOnTheScreen()
  expect(screen.getByText("1 photo not added")).toBeOnTheScreen()
})

it("saves a new cover first", async () => {
  const { user, services } = await editVisitWithPhotos(3)
  await pressButton(user, "Photo 3")
  await pressButton(user, "Make cover photo")

  await pressButton(user, "Save visit")

  const [visit] = (await readStoredData(services)).visits
  expect(visit?.photos.map((photo) => photo.id)).toEqual(["photo-3", "photo-1", "photo-2"])
})

it("deletes a removed photo's file on Save", async () => {
  const { user, services } = await editVisitWithPhotos(2)
  await pressButton(user, "Remove photo 1")

  await pressButton(user, "Save visit")

  expect(listPhotoFiles(services)).toEqual(["photo-2.jpg"])
})

it("leaves the saved photos as they were when an edit is discarded", async () => {
  const { user, services } = await editVisitWithPhotos(2)
  await pressButton(user, "Remove photo 1")
  await addPhotos(user, services, createPickedPhotos(1))

  await pressButton(user, "Close")
  await pressButton(user, "Discard")

  expect(screen.getAllByLabelText(/^View photo/)).toHaveLength(2)
  expect(listPhotoFiles(services)).toEqual(["photo-1.jpg", "photo-2.jpg"])
})

it("offers an earlier photo's date", async () => {
  const { user, services } = await renderRatedVisit()
  await addPhotos(user, services, [
    { uri: "file:///old.heic", exifDateTime: "2019:07:04 15:30:00" },
  ])

  await pressButton(user, "Use that date")

  expect(screen.getByText("Jul 4, 2019")).toBeOnTheScreen()
})

describe("a full disk during the photo write", () => {
  async function addPhotoOnFullDisk() {
    const { user, services } = await renderRatedVisit()
    await enterNotes(user, "Late sun")
    await addPhotos(user, services, createPickedPhotos(1))
    jest.spyOn(services.fileSystem, "moveFromUri").mockRejectedValue(new StorageFullError("ENOSPC"))
    await addPhotos(user, services, createPickedPhotos(1))
    return services
  }

  it("says that the phone is out of space", async () => {
    await addPhotoOnFullDisk()

    expect(screen.getByRole("alert")).toHaveTextContent(/1 photo not added.*out of space/)
  })

  it("leaves everything in the editor", async () => {
    await addPhotoOnFullDisk()

    expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked()
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Late sun")
    expect(screen.getByText("1 of 10")).toBeOnTheScreen()
  })

  it("stores no visit", async () => {
    const services = await addPhotoOnFullDisk()

    expect((await readStoredData(services)).visits).toEqual([])
  })
})
