import { existsSync, renameSync } from "node:fs"
import path from "node:path"

import { screen } from "@testing-library/react-native"

import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { pressButton } from "@test/actions/navigation"
import {
  addPhotos,
  createPickedPhotos,
  openVisit,
  selectRating,
  startVisit,
} from "@test/actions/visits"
import { createNodeFileSystem } from "@test/fakes/node-file-system"
import { createTestServices } from "@test/fakes/services"
import { renderApp, restartApp } from "@test/render-app"
import { listPhotoFiles, readStoredData } from "@test/stored-data"
import { createTemporaryDirectory } from "@test/temporary-directory"

async function renderVisitDetail() {
  const app = await renderApp({
    data: { visits: [buildVisit({ photos: buildPhotos("photo", 3) })] },
  })
  await openVisit(app.user, "Robie House")
  return app
}

it("deletes the visit and its photo files after confirmation", async () => {
  const { user, services } = await renderVisitDetail()
  await pressButton(user, "Delete visit")

  await pressButton(user, "Delete")

  expect(screen.getByText(/^None yet/)).toBeOnTheScreen()
  expect(listPhotoFiles(services)).toEqual([])
})

it("keeps the visit when the deletion is canceled", async () => {
  const { user, services } = await renderVisitDetail()
  await pressButton(user, "Delete visit")

  await pressButton(user, "Cancel")

  expect((await readStoredData(services)).visits).toHaveLength(1)
})

it("opens the viewer at the tapped photo", async () => {
  const { user } = await renderVisitDetail()

  await pressButton(user, "View photo 2 of 3")

  expect(screen.getByText("2 of 3")).toBeOnTheScreen()
})

it("steps through photos without gestures", async () => {
  const { user } = await renderVisitDetail()
  await pressButton(user, "View photo 2 of 3")

  await pressButton(user, "Next photo")

  expect(screen.getByText("3 of 3")).toBeOnTheScreen()
})

it("loads photos after the documents directory moves", async () => {
  const oldDirectory = createTemporaryDirectory()
  const newDirectory = path.join(createTemporaryDirectory(), "moved")
  const services = await createTestServices({ fileSystem: createNodeFileSystem(oldDirectory) })
  const { user } = await renderApp({ services })
  await startVisit(user, "Robie House")
  await selectRating(user, 4)
  await addPhotos(user, services, createPickedPhotos(1))
  await pressButton(user, "Save visit")

  renameSync(oldDirectory, newDirectory)
  await restartApp({ ...services, fileSystem: jest.mocked(createNodeFileSystem(newDirectory)) })
  await openVisit(user, "Robie House")

  const [{ uri }] = screen.getByTestId("photo").props.source
  expect(existsSync(new URL(uri))).toBe(true)
})
