import { createEmptyDraft } from "@/domain/visit-draft"
import { getTemporaryPath } from "@/files/temporary-files"
import { createStores } from "@/stores/stores"
import { generateUserData, USUAL_SIZE } from "@dev/scenarios/generated-data"
import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import { createTestServices } from "@test/fakes/services"
import { listPhotoFiles, seedStoredData } from "@test/stored-data"

jest.mock("@/assets/data/us-cities.json", () => {
  throw new Error("The gazetteer must not load at startup")
})

it("starts without loading the gazetteer", async () => {
  const stores = await createStores(await createTestServices())

  expect(stores.cities.getState().cityIndex).toEqual([])
})

it.each([
  ["no visits", {}],
  ["60 visits", generateUserData(USUAL_SIZE)],
])("loads %s in 10 queries", async (_description, data) => {
  const services = await createTestServices()
  await seedStoredData(services, data)
  const selectRows = jest.spyOn(await services.openDatabase(), "selectRows")

  await createStores(services)

  expect(selectRows).toHaveBeenCalledTimes(10)
})

it("deletes only the photo files that no visit or draft refers to", async () => {
  const services = await createTestServices()
  await seedStoredData(services, {
    visits: [buildVisit({ photos: buildPhotos("saved", 1) })],
    drafts: [{ ...createEmptyDraft("taliesin", "2027-01-10"), photos: buildPhotos("draft", 1) }],
  })
  services.fileSystem.writeBase64("documents/photos/orphan.jpg", "AAAA")

  await createStores(services)

  expect(listPhotoFiles(services)).toEqual(["draft-1.jpg", "saved-1.jpg"])
})

it("deletes no photo when a read fails", async () => {
  const services = await createTestServices()
  await seedStoredData(services, { visits: [buildVisit({ photos: buildPhotos("saved", 1) })] })
  await (await services.openDatabase()).executeScript("DROP TABLE visit_photos")

  await expect(createStores(services)).rejects.toThrow("no such table")

  expect(listPhotoFiles(services)).toEqual(["saved-1.jpg"])
})

it("leaves the rest of the documents directory alone", async () => {
  const services = await createTestServices()
  services.fileSystem.writeBase64("documents/SQLite/clerestory.db", "AAAA")

  await createStores(services)

  expect(services.fileSystem.getByteLength("documents/SQLite/clerestory.db")).toBe(3)
})

it("deletes the previous launch's temporary files", async () => {
  const services = await createTestServices()
  services.fileSystem.writeBase64(getTemporaryPath("card.jpg"), "AAAA")

  await createStores(services)

  expect(services.fileSystem.getByteLength(getTemporaryPath("card.jpg"))).toBeNull()
})

it.each([
  ["deletes the picker's originals when no draft is stored", [], []],
  [
    "keeps the picker's originals for a stored draft",
    [createEmptyDraft("taliesin", "2027-01-10")],
    ["original.heic"],
  ],
])("%s", async (_description, drafts, expectedFileNames) => {
  const services = await createTestServices()
  await seedStoredData(services, { drafts })
  services.fileSystem.writeBase64("cache/ImagePicker/original.heic", "AAAA")

  await createStores(services)

  expect(services.fileSystem.listFileNames("cache/ImagePicker")).toEqual(expectedFileNames)
})
